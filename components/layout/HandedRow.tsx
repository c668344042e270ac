import type { ViewProps } from "react-native";
import styled from "styled-components/native";

import { useAppSelector } from "../../hooks/useStore";
import { selectIsLeftHanded } from "../../store/selectors";

/** A row whose last child sits on the side that the user reaches and sees best. */
export function HandedRow({ gap = 8, ...props }: ViewProps & { gap?: number }) {
  const isLeft = useAppSelector(selectIsLeftHanded);
  return <Line $gap={gap} $reversed={isLeft} {...props} />;
}

const Line = styled.View<{ $gap: number; $reversed: boolean }>`
  flex-direction: ${({ $reversed }) => ($reversed ? "row-reverse" : "row")};
  gap: ${({ $gap }) => $gap}px;
`;

export const HandedFill = styled(HandedRow)`
  flex: 1;
`;
