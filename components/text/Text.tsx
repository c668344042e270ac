import type { TextProps } from "react-native";
import styled from "styled-components/native";

import type { Tone } from "../../constants/theme";
import { TYPE, type TypeVariant } from "../../constants/type";

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = "body", tone = "text", centered = false, ...props }: Props) {
  return (
    <Face
      $variant={variant}
      $tone={tone}
      $centered={centered}
      maxFontSizeMultiplier={TYPE[variant].mostScale}
      {...props}
    />
  );
}

const Face = styled.Text<{ $variant: TypeVariant; $tone: Tone; $centered: boolean }>`
  flex-shrink: 1;
  max-width: 100%;
  font-family: ${({ $variant }) => TYPE[$variant].family};
  font-size: ${({ $variant }) => TYPE[$variant].size}px;
  line-height: ${({ $variant }) => TYPE[$variant].lineHeight}px;
  text-align: ${({ $centered }) => ($centered ? "center" : "left")};
  color: ${({ theme, $tone }) => theme.colors[$tone]};
`;
