import type { ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { ThemeProvider } from "styled-components/native";

import type { Hue } from "../constants/colors";
import { createTheme, layoutFor } from "../constants/theme";

/** Follows the system's scheme and the window's size. A part nests one to take its own hue. */
export function Themed({ hue = "practice", children }: { hue?: Hue; children: ReactNode }) {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const { width, height } = useWindowDimensions();
  return (
    <ThemeProvider theme={createTheme(scheme, hue, layoutFor(width, height))}>
      {children}
    </ThemeProvider>
  );
}
