import { sumBy } from "es-toolkit/math/sumBy";

import { spelling } from "../text";
import type { Language } from "../vocabulary";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";
import { pt } from "./pt";

/** Each takes one word, in lower-case Latin letters with their accents. */
const ESTIMATES: Record<Language, (word: string) => number> = { en, es, pt, it, fr };

/** A first guess from the spelling, which the Word Editor lets the user correct. */
export function estimateSyllables(text: string, language: Language): number {
  const words = spelling(text).split(/[ -]/).filter(Boolean);
  const estimate = (word: string) =>
    Math.max(1, ESTIMATES[language](word.replace(/[^a-zà-ž]/g, "")));
  return Math.max(1, sumBy(words, estimate));
}
