/** Cuts the Material Symbols font down to the icons that the app uses. */
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import subsetFont from "subset-font";

import { GLYPHS } from "../../constants/glyphs";

const WHOLE = "@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf";

writeFileSync(
  join(import.meta.dirname, "../../assets/icons.ttf"),
  await subsetFont(
    readFileSync(new URL(import.meta.resolve(WHOLE))),
    String.fromCodePoint(...Object.values(GLYPHS))
  )
);
