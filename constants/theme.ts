import { clamp } from "es-toolkit/math/clamp";

import { COLORS, type Hue, HUES, type Scheme } from "./colors";

/** The least width and height of anything that can be tapped. */
export const TARGET = 64;
export const RADIUS = 16;

export function layoutFor(width: number, height: number, fontScale: number) {
  // Any larger, and one long word would not fit the width of a small phone.
  const textScale = clamp(Math.min(fontScale, width / 215), 1, 2);
  const isTablet = Math.min(width, height) >= 600;
  const isTight = width < 360 || height < 640;
  return {
    width,
    height,
    /** How much larger than usual the user has asked text to be. */
    textScale,
    isTablet,
    isTight,
    isWide: width > height,
    /** A phone on its side. */
    isShort: width > height && height < 500,
    /** Room for two columns of cards. */
    isRoomy: width / Math.sqrt(textScale) >= 720,
    /** Too little room for a row to hold both a text and its buttons. */
    isNarrow: width / textScale < 340,
    gutter: isTight ? 12 : 20,
    /** Between the controls of a therapy screen. */
    gap: isTablet ? 12 : isTight ? 4 : 6,
  };
}

export function createTheme(scheme: Scheme, hue: Hue, layout: ReturnType<typeof layoutFor>) {
  return {
    scheme,
    layout,
    colors: { ...COLORS[scheme], ...HUES[hue][scheme], deep: HUES[hue].gradient[0] },
  };
}

export type Theme = ReturnType<typeof createTheme>;
export type Tone = keyof Theme["colors"];

declare module "styled-components/native" {
  export interface DefaultTheme extends Theme {}
}
