import { shuffle } from "es-toolkit/array/shuffle";

import type { ClientId } from "./client";
import { drawByNeed, type WordRecords } from "./schedule";
import { OPEN_SYLLABLES, type Setup, type SetupPart } from "./setup";
import { spelling } from "./text";
import { type Language, type PromptId, SOUND_PROMPTS } from "./vocabulary";
import { isFor, type Prompt, type Word } from "./word";

/** Whose session it is, and which words the device has switched off. */
export interface Audience {
  language: Language;
  clientId: ClientId;
  wordList: string[];
  enabledOverrides: Record<string, boolean>;
}

/** The choices of a setup that decide which words it may draw. */
export const FILTERS = [
  "source",
  "types",
  "categories",
  "syllableMin",
  "syllableMax",
  "prompts",
] as const;
export type Filters = Pick<Setup, (typeof FILTERS)[number]>;

export const isSoundPrompt = (id: PromptId): boolean => SOUND_PROMPTS.some((sound) => sound === id);

export function promptsIn(word: Word, group: Setup["prompts"]): Prompt[] {
  return word.prompts.filter(
    ({ id }) => group === "both" || isSoundPrompt(id) === (group === "sound")
  );
}

/** Whether this client's sessions of this part may show the word at all. */
export function isAvailable(word: Word, part: SetupPart, audience: Audience): boolean {
  return (
    audience.enabledOverrides[word.id] !== false &&
    word.language === audience.language &&
    isFor(word, audience.clientId) &&
    word.parts.includes(part) &&
    (word.type === "noun" || part === "flashcards")
  );
}

function passesFilters(word: Word, setup: Filters): boolean {
  return (
    (setup.source === "all" || word.source === "custom") &&
    setup.types.includes(word.type) &&
    (setup.categories.length === 0 || setup.categories.includes(word.category)) &&
    word.syllables >= setup.syllableMin &&
    Math.min(word.syllables, OPEN_SYLLABLES) <= setup.syllableMax
  );
}

/** The words that a session may draw, in pack order. */
export function eligibleWords(
  words: Word[],
  part: SetupPart,
  setup: Filters,
  audience: Audience
): Word[] {
  const listed = new Set(audience.wordList);
  const eligible = words.filter(
    (word) =>
      // A word list was picked word by word, so the filters do not thin it.
      (setup.source === "list" ? listed.has(word.id) : passesFilters(word, setup)) &&
      isAvailable(word, part, audience) &&
      (part !== "describe" || promptsIn(word, setup.prompts).length > 0)
  );
  const identity = (word: Word): string => `${word.type} ${spelling(word.text)}`;
  const own = new Set(eligible.filter(({ source }) => source === "custom").map(identity));
  if (own.size === 0) {
    return eligible;
  }
  return eligible.filter((word) => word.source === "custom" || !own.has(identity(word)));
}

export function drawWords(
  pool: Word[],
  { order, count }: Setup,
  records: WordRecords,
  now: Date
): Word[] {
  if (order === "need") {
    return drawByNeed(shuffle(pool), count, records, now);
  }
  return (order === "random" ? shuffle(pool) : pool).slice(0, count);
}
