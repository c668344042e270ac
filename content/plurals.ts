import type { Language } from "../therapy/vocabulary";

// oxfmt-ignore
const PLURALS: Record<Language, [singular: RegExp, plural: string][]> = {
  en: [[/$/, "s"], [/(?<=[sxzho])$/, "es"], [/y$/, "ies"]],
  es: [[/$/, "s"], [/(?<![aeo])$/, "es"], [/z$/, "ces"]],
  pt: [[/$/, "s"], [/(?<=[rsz])$/, "es"], [/ao$/, "oes"], [/ao$/, "aes"], [/i?l$/, "is"], [/m$/, "ns"]],
  it: [
    [/i?o$|e$|(?<=ist|m)a$/, "i"], [/a$/, "e"], [/(?<=[cg])o$/, "hi"], [/(?<=[cg])a$/, "he"],
    [/(?<=[cg])ia$/, "e"], [/(?<=^(uov|bracci|dit|labbr|ginocchi|lenzuol|oss|.*cigli))o$/, "a"],
    [/^uomo$/, "uomini"], [/^orecchio$/, "orecchie"],
  ],
  fr: [[/$/, "s"], [/u$/, "ux"], [/ai?l$/, "aux"], [/^oeil$/, "yeux"]],
};

/** A word in plain letters, and whatever its plural could be. */
export const formsOf = (word: string, language: Language) => [
  word,
  ...PLURALS[language].map((rule) => word.replace(...rule)),
];

export const areSameWord = (one: string, other: string, language: Language) =>
  formsOf(one, language).includes(other) || formsOf(other, language).includes(one);
