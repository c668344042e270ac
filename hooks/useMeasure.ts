import { useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import type { LayoutChangeEvent, LayoutRectangle, View } from "react-native";

/** A value that follows a view's box, and the props that measure it. */
export function useMeasure<Value>(
  follow: (box: LayoutRectangle, known?: Value) => Value | undefined
) {
  const ref = useRef<View>(null);
  const [value, setValue] = useState<Value>();
  function measure(box: LayoutRectangle | undefined): void {
    if (box?.width) {
      setValue((known) => follow(box, known));
    }
  }
  // Waiting for onLayout would paint a wrong frame first.
  const measureNow = useEffectEvent(() => measure(ref.current?.getBoundingClientRect()));
  useLayoutEffect(() => measureNow(), []);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => measure(nativeEvent.layout);
  return [value, { ref, onLayout }] as const;
}
