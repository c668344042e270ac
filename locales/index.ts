// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import { mapValues } from "es-toolkit";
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
