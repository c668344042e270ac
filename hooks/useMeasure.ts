import { useLayoutEffect, useReducer, useRef } from "react";
import type { LayoutChangeEvent, LayoutRectangle, View } from "react-native";

/** A view's box, and the props that measure it. `isSame` says when a new box changes nothing. */
export function useMeasure(isSame: (known: LayoutRectangle, found: LayoutRectangle) => boolean) {
  const ref = useRef<View>(null);
  const [box, measure] = useReducer(
    (known: LayoutRectangle | undefined, found: LayoutRectangle | undefined) =>
      !found?.width || (known && isSame(known, found)) ? known : found,
    undefined
  );
  // Waiting for onLayout would paint an empty frame first.
  useLayoutEffect(() => measure(ref.current?.getBoundingClientRect()), []);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => measure(nativeEvent.layout);
  return [box, { ref, onLayout }] as const;
}
