import { clamp } from "es-toolkit/math/clamp";
import { useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { TARGET } from "../../constants/theme";
import { useStillness } from "../../hooks/motion";

export type Paging = ReturnType<typeof usePaging>;

/** Lets buttons do the scrolling, so that nobody has to drag. */
export function usePaging(scrollTo: (offset: number, animated: boolean) => void) {
  const isStill = useStillness();
  const extent = useRef({ offset: 0, window: 0, content: 0 });
  const [canGoUp, setCanGoUp] = useState(false);
  const [canGoDown, setCanGoDown] = useState(false);

  function measure(change: Partial<typeof extent.current>): void {
    const { offset, window, content } = Object.assign(extent.current, change);
    setCanGoUp(offset > 1);
    setCanGoDown(window > 0 && offset + window < content - 1);
  }

  return {
    canGoUp,
    canGoDown,
    measure,
    turn(direction: -1 | 1): void {
      const { offset, window, content } = extent.current;
      // Pages overlap by a control's height, so each control is whole on at least one of them.
      const stride = Math.max(TARGET, window - TARGET * 1.25);
      scrollTo(clamp(offset + direction * stride, 0, content - window), !isStill);
    },
    scrollProps: {
      scrollEventThrottle: 32,
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        measure({ window: nativeEvent.layout.height }),
      onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
        measure({ offset: nativeEvent.contentOffset.y, content: nativeEvent.contentSize.height }),
    },
  };
}
