import { memoize } from "es-toolkit";

import { wordsOf } from "../../../content/lines";
import { byEar, halves, pronunciations } from "./pronunciation";

const SMALL_WORDS = new Set(["a", "an", "and", "the", "of", "on", "in", "to", "for", "her", "you"]);
const IRREGULAR = new Map([
  ["teeth", "tooth"],
  ["feet", "foot"],
  ["mice", "mouse"],
  ["geese", "goose"],
  ["men", "man"],
  ["women", "woman"],
  ["children", "child"],
]);
const ENDINGS: [RegExp, string][] = [
  [/'?s$/, ""],
  [/(?<=[sxzho])es$/, ""],
  [/i(es|ed|er)$/, "y"],
  [/ves$/, "f"],
  [/ves$/, "fe"],
  [/(ing|ed|er|or|y)s?$/, ""],
  [/(ing|ed|er|or|y)s?$/, "e"],
  [/(.)\1(ing|ed|er|y)s?$/, "$1"],
];

const sounds = (word: string) => pronunciations(word).map(byEar);
/** Sound tells a real part from a chance run of letters: "toast" in toaster, not "pap" in paper. */
const isHeardIn = (word: string, part: string) =>
  sounds(part).some((inner) =>
    sounds(word).some((outer) => `${outer} ${outer.replace(/V Z$/, "F")}`.includes(inner))
  );

/** A word, and the words that it could be a form of. */
const stems = memoize((word: string): string[] => {
  const regular = ENDINGS.map(([ending, replacement]) => word.replace(ending, replacement)).filter(
    (stem) => stem !== word && stem.length > 2 && isHeardIn(word, stem)
  );
  return [word, IRREGULAR.get(word) ?? word, ...regular];
});

const compoundParts = memoize((word: string) =>
  halves(word)
    .filter((parts) => parts.every((part) => isHeardIn(word, part)))
    .flat()
);

const areRelated = (one: string, other: string) =>
  stems(one).some((stem) => stems(other).includes(stem));

/** The words of `text` that are the target, or a form or part of it. */
export function hints(text: string, target: string): string[] {
  const whole = wordsOf(target);
  const telling = [...whole, ...whole.flatMap(compoundParts)];
  return wordsOf(text).filter(
    (word) =>
      !SMALL_WORDS.has(word) &&
      (telling.some((part) => areRelated(word, part)) ||
        compoundParts(word).some((part) => areRelated(part, target)))
  );
}
