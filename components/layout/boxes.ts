import styled from "styled-components/native";

import { RADIUS } from "../../constants/theme";

interface Spacing {
  $gap?: number;
}

export const Column = styled.View<Spacing>`
  gap: ${({ $gap = 8 }) => $gap}px;
`;

/** A column that takes the space left over. */
export const Fill = styled.View<Spacing>`
  flex: 1;
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Row = styled.View<Spacing>`
  flex-direction: row;
  align-items: center;
  gap: ${({ $gap = 8 }) => $gap}px;
`;

export const Card = styled.View<Spacing>`
  gap: ${({ $gap = 12 }) => $gap}px;
  padding: ${({ theme }) => (theme.layout.isTight ? 12 : 16)}px;
  border-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export const Inset = styled.View`
  gap: 12px;
  padding: 12px ${({ theme }) => (theme.layout.isTight ? 6 : 12)}px;
`;
