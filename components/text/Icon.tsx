import { weakMapMemoize } from "@reduxjs/toolkit";
import { StyleSheet, Text } from "react-native";
import { useTheme } from "styled-components/native";

import { GLYPHS, type IconName } from "../../constants/glyphs";
import type { Tone } from "../../constants/theme";

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

const stylesFor = weakMapMemoize((size: number, color: string) =>
  StyleSheet.create({
    glyph: { width: size, fontFamily: "SayableIcons", fontSize: size, lineHeight: size, color },
  })
);

export function Icon({ name, size = 26, tone = "text" }: Props) {
  const { glyph } = stylesFor(size, useTheme().colors[tone]);
  return (
    <Text style={glyph} allowFontScaling={false} selectable={false} aria-hidden>
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
