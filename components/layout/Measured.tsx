import { type ReactNode, useLayoutEffect, useReducer, useRef } from "react";
import type { View } from "react-native";
import styled from "styled-components/native";

import type { Size } from "../../therapy/crop";

/** An empty or unchanged measurement is no reason to draw again. */
function resized(space: Size | undefined, measured: Size | undefined): Size | undefined {
  const [width, height] = [measured?.width ?? 0, measured?.height ?? 0].map(Math.round);
  return width === 0 || (width === space?.width && height === space.height)
    ? space
    : { width, height };
}

/** Takes the space that is left, and centres in it whatever is drawn for that size. */
export function Measured({ children }: { children: (space: Size) => ReactNode }) {
  const view = useRef<View>(null);
  const [space, measure] = useReducer(resized, undefined);
  // Waiting for onLayout would paint an empty frame first.
  useLayoutEffect(() => measure(view.current?.getBoundingClientRect()), []);
  return (
    <Space ref={view} onLayout={({ nativeEvent }) => measure(nativeEvent.layout)}>
      {space && <Centre>{children(space)}</Centre>}
    </Space>
  );
}

const Space = styled.View`
  flex: 1;
  align-self: stretch;
`;

export const Centre = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  align-items: center;
  justify-content: center;
`;
