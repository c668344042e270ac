import { memoize } from "es-toolkit/function/memoize";
import { mapValues } from "es-toolkit/object/mapValues";
import { createInstance } from "i18next";

import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";
import { pt } from "./pt";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TEXTS = { en, es, pt, it, fr };

export const i18n = createInstance();

// React and the report's HTML each escape text themselves.
void i18n.init({
  lng: "en",
  fallbackLng: false,
  resources: mapValues(TEXTS, (translation) => ({ translation })),
  initAsync: false,
  interpolation: { escapeValue: false },
});

const dateFormat = memoize(
  ({ language, ...styles }: Intl.DateTimeFormatOptions & { language?: string }) =>
    new Intl.DateTimeFormat(language, styles),
  { getCacheKey: JSON.stringify }
);

// i18next's own makes a format for every date that it is given, and keeps them all.
i18n.services.formatter?.add("datetime", (date, language, { dateStyle, timeStyle }) =>
  dateFormat({ language, dateStyle, timeStyle }).format(date)
);
