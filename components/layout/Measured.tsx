import { type ReactNode, useState } from "react";
import styled from "styled-components/native";

import type { Size } from "../../therapy/crop";

/** Takes the space that is left, and centres in it whatever is drawn for that size. */
export function Measured({ children }: { children: (space: Size) => ReactNode }) {
  const [space, setSpace] = useState<Size>();
  return (
    <Space onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}>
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
