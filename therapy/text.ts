import { deburr } from "es-toolkit/string/deburr";
import { countGraphemes } from "unicode-segmenter/grapheme";
import * as v from "valibot";

export const tidy = (text: string): string => text.normalize("NFC").replace(/\s+/g, " ").trim();

/** What tells one word from another. Accents do: Portuguese avó is grandmother, and avô grandfather. */
export const spelling = (text: string): string => tidy(text).replace(/’/g, "'").toLowerCase();

/** The form in which texts are searched and sorted: no case, accents or stray spaces. */
export const fold = (text: string): string => deburr(spelling(text).normalize("NFD"));

/** Typed text, tidied, of at most `limit` characters as people see them. */
export const typedText = (limit: number) =>
  v.pipe(
    v.string(),
    v.transform(tidy),
    v.check((text) => countGraphemes(text) <= limit, "tooLong")
  );
