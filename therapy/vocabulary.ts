/** The fixed terms that the word bank, the stored data and the screens all share. */

export const LANGUAGES = ["en", "es", "pt", "it", "fr"] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of a device's languages that Sayable speaks. */
export const firstSpoken = (codes: (string | null)[]): Language =>
  codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? "en";

export const PARTS = ["practice", "describe", "test", "flashcards"] as const;
export type Part = (typeof PARTS)[number];

export const WORD_TYPES = ["noun", "verb", "adjective"] as const;
export type WordType = (typeof WORD_TYPES)[number];

export const NOUN_CATEGORIES = [
  "food",
  "drinks",
  "kitchen",
  "home",
  "care",
  "health",
  "body",
  "clothes",
  "people",
  "places",
  "transport",
  "nature",
  "animals",
  "leisure",
  "tools",
  "office",
] as const;
export const CATEGORIES = [...NOUN_CATEGORIES, "actions", "qualities"] as const;
export type Category = (typeof CATEGORIES)[number];

/** From least to most support. A level belongs to a kind, wherever a sequence puts it. */
export const CUE_LEVELS = [1, 2, 3, 4, 5, 6] as const;
export type CueLevel = (typeof CUE_LEVELS)[number];
export const CUE_KINDS = {
  1: "semantic",
  2: "sentence",
  3: "phrase",
  4: "firstSound",
  5: "written",
  6: "model",
} as const satisfies Record<CueLevel, string>;

export const MEANING_PROMPTS = [
  "category",
  "function",
  "appearance",
  "color",
  "shape",
  "size",
  "taste",
  "location",
  "material",
  "parts",
  "feel",
  "noise",
  "smell",
  "action",
  "who",
  "when",
  "goesWith",
  "source",
  "prepare",
  "wear",
  "happens",
] as const;
export const SOUND_PROMPTS = ["firstSound", "lastSound", "rhyme", "syllables"] as const;
export const PROMPTS = [...MEANING_PROMPTS, ...SOUND_PROMPTS] as const;
export type PromptId = (typeof PROMPTS)[number];

/** Asked of a verb's picture, to build a sentence and then extend it. */
export const SENTENCE_PROMPTS = ["who", "doing", "where", "why", "more"] as const;
export type SentencePromptId = (typeof SENTENCE_PROMPTS)[number];

/** The Naming Test opens with its common items; the rest are less common. */
export const TEST_LENGTH = 30;
export const COMMON_TEST_ITEMS = 15;
