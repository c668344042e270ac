import { countGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

export const tidy = (text: string): string => text.normalize("NFC").replace(/\s+/g, " ").trim();

/** The form in which texts are searched and compared: no case, accents or stray spaces. */
export const fold = (text: string): string =>
  tidy(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/’/g, "'")
    .toLowerCase();

/** Typed text, tidied, of at most `limit` characters as people see them. */
export const typedText = (limit: number) =>
  z
    .string()
    .overwrite(tidy)
    .refine((text) => countGraphemes(text) <= limit, "tooLong");
