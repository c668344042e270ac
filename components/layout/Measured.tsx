import { isEqual } from "es-toolkit/predicate/isEqual";
import type { ReactNode } from "react";
import styled from "styled-components/native";

import { useMeasure } from "../../hooks/useMeasure";
import type { Size } from "../../therapy/crop";

const rounded = ({ width, height }: Size): Size => ({
  width: Math.round(width),
  height: Math.round(height),
});

/** Takes the space that is left, and centres in it whatever is drawn for that size. */
export function Measured({ children }: { children: (space: Size) => ReactNode }) {
  const [space, measuring] = useMeasure<Size>((box, known) =>
    isEqual(known, rounded(box)) ? known : rounded(box)
  );
  return <Space {...measuring}>{space && <Centre>{children(space)}</Centre>}</Space>;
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
