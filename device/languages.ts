import { once } from "es-toolkit/function/once";
import { getLocales } from "expo-localization";

import { firstSpoken } from "../therapy/vocabulary";
import { loadContent } from "./content";
import type { Languages } from "./devices";

export const bundledLanguages: Languages = {
  preferred: once(() => firstSpoken(getLocales().map(({ languageCode }) => languageCode))),
  load: loadContent,
};
