import { weakMapMemoize } from "@reduxjs/toolkit";
import { Text as PlainText, StyleSheet, type TextProps } from "react-native";
import { useTheme } from "styled-components/native";

import type { Tone } from "../../constants/theme";
import { BOXED_SCALE, TYPE, type TypeVariant } from "../../constants/type";
import { useLanguage } from "../../contexts/texts";

interface Props extends TextProps {
  variant?: TypeVariant;
  tone?: Tone;
  centered?: boolean;
  /** It lies in a space that cannot grow with it. */
  boxed?: boolean;
}

const stylesFor = weakMapMemoize(
  (variant: TypeVariant, scale: number, color: string, centered: boolean) =>
    StyleSheet.create({
      face: {
        flexShrink: 1,
        maxWidth: "100%",
        fontFamily: TYPE[variant].family,
        fontSize: TYPE[variant].size * scale,
        lineHeight: TYPE[variant].lineHeight * scale,
        textAlign: centered ? "center" : "left",
        color,
      },
    })
);

export function Text({
  variant = "body",
  tone = "text",
  centered = false,
  boxed = false,
  style,
  ...props
}: Props) {
  const language = useLanguage();
  const { colors, layout } = useTheme();
  const limit = Math.min(TYPE[variant].mostScale, boxed ? BOXED_SCALE : Infinity);
  const scale = layout.isTight && limit <= BOXED_SCALE ? 1 : Math.min(layout.textScale, limit);
  const { face } = stylesFor(variant, scale, colors[tone], centered);
  return (
    <PlainText
      accessibilityLanguage={language}
      allowFontScaling={false}
      style={[face, style]}
      {...props}
    />
  );
}
