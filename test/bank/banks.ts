import path from "node:path";

import { groupBy, memoize } from "es-toolkit";

import { type Entry, type Noun, readBank } from "../../content/bank";
import type { Language } from "../../therapy/vocabulary";

export const CONTENT = path.join(__dirname, "../../content");

/** Call it within a test, so that a broken file fails only the tests of its own language. */
export const bankOf = memoize((language: Language) => readBank(CONTENT, language));
export const nounsOf = (language: Language) =>
  bankOf(language).entries.filter((entry): entry is Noun => entry.type === "noun");
export const WRITTEN_CUES = ["describe", "sentence", "phrase"] as const;

type Fault = string | false | undefined;

/** One line for each fault that `check` finds, naming the word and its file. */
export const faults = <Checked extends Entry>(
  entries: Checked[],
  check: (entry: Checked) => Fault | Fault[]
) =>
  entries.flatMap((entry) =>
    [check(entry)]
      .flat()
      .filter(Boolean)
      .map((fault) => `${entry.file} ${entry.text}: ${fault}`)
  );

/** One line for each value that more than `limit` entries have. */
export const shared = <Checked extends Entry>(
  entries: Checked[],
  valueOf: (entry: Checked) => string,
  limit = 1
) =>
  Object.entries(groupBy(entries, valueOf))
    .filter(([, group]) => group.length > limit)
    .map(([value, group]) => `${value} (${group.length}): ${group.map(({ id }) => id).join(", ")}`);
