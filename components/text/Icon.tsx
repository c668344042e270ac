import styled from "styled-components/native";

import { GLYPHS, type IconName } from "../../constants/glyphs";
import type { Tone } from "../../constants/theme";

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 26, tone = "text" }: Props) {
  return (
    <Glyph $size={size} $tone={tone} allowFontScaling={false} selectable={false} aria-hidden>
      {String.fromCodePoint(GLYPHS[name])}
    </Glyph>
  );
}

const Glyph = styled.Text<{ $size: number; $tone: Tone }>`
  width: ${({ $size }) => $size}px;
  font-family: SayableIcons;
  font-size: ${({ $size }) => $size}px;
  line-height: ${({ $size }) => $size}px;
  color: ${({ theme, $tone }) => theme.colors[$tone]};
`;
