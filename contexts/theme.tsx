import type { ReactNode } from "react";
import { Platform, useColorScheme, useWindowDimensions } from "react-native";
import { ThemeProvider } from "styled-components/native";

import type { Hue } from "../constants/colors";
import { createTheme, layoutFor } from "../constants/theme";

// A browser gives its setting of font size only as the size of the root's text.
const BROWSER_TEXT_SCALE =
  Platform.OS === "web"
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
    : undefined;

/** Follows the system's scheme and text size, and the window. A part nests one to take its own hue. */
export function Themed({ hue = "practice", children }: { hue?: Hue; children: ReactNode }) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const { width, height, fontScale } = useWindowDimensions();
  const layout = layoutFor(width, height, BROWSER_TEXT_SCALE ?? fontScale);
  return <ThemeProvider theme={createTheme(scheme, hue, layout)}>{children}</ThemeProvider>;
}
