import { intersection, once, uniq } from "es-toolkit";

import type { Entry } from "../../content/bank";
import { LANGUAGES } from "../../therapy/vocabulary";
import { bankOf, faults, nounsOf } from "./banks";
import { RULES } from "./languages";
import type { Reading } from "./languages/rules";

describe.each(LANGUAGES)("%s", (language) => {
  const source = once(() =>
    RULES[language].pronounce([
      ...bankOf(language).entries.map(({ text }) => text),
      ...nounsOf(language).flatMap(({ rhyme }) => rhyme ?? []),
    ])
  );
  const isListed = ({ text }: { text: string }) => source()[text].readings.length > 0;
  const endings = (text: string) => source()[text].readings.flatMap((reading) => reading.endings);

  /** A fault if the source has the word, and no way of saying it gives what is written. */
  function disagreement(entry: Entry & Partial<Reading>, field: keyof Reading) {
    const listed = uniq(source()[entry.text].readings.map((reading) => reading[field]));
    return (
      isListed(entry) &&
      !listed.includes(entry[field]) &&
      `${entry[field]}, not ${listed.join(" or ")}`
    );
  }

  test("the pronunciation source has at least 99% of the words", () => {
    const { entries } = bankOf(language);
    const unlisted = faults(entries, (entry) => !isListed(entry) && "not listed");
    expect(unlisted.length > 0.01 * entries.length ? unlisted : []).toEqual([]);
  });

  test("syllables agree with the pronunciation source", () => {
    const entries = bankOf(language).entries.filter(isListed);
    const plain = entries.filter(({ text, syllables }) =>
      source()[text].plainSyllables.includes(syllables)
    );
    const found = faults(entries, (entry) => disagreement(entry, "syllables"));
    console.info(
      `${language}: of ${entries.length} stored syllable counts, ${plain.length} agree with the ` +
        `plain source, and ${entries.length - found.length} after our rules and corrections.`
    );
    expect(found).toEqual([]);
  });

  test.each(["firstSound", "lastSound"] as const)(
    "every %s is in sounds.yaml and agrees with the pronunciation source",
    (end) => {
      const found = faults(nounsOf(language), (noun) => [
        !(noun[end] in bankOf(language).sounds) && `no sound ${noun[end]}`,
        disagreement(noun, end),
      ]);
      expect(found).toEqual([]);
    }
  );

  test("a rhyme matches from the stressed vowel, unless it is marked as near", () => {
    const found = faults(
      nounsOf(language).filter(isListed),
      ({ text, rhyme }) =>
        rhyme &&
        intersection(endings(text), endings(rhyme)).length === 0 &&
        `${rhyme} is at best a nearRhyme (${endings(text)[0]}, ${endings(rhyme)[0]})`
    );
    expect(found).toEqual([]);
  });

  test("no rhyme contains its word", () => {
    const found = faults(nounsOf(language), ({ text, rhyme, nearRhyme }) =>
      [rhyme, nearRhyme].filter((answer) => answer?.toLowerCase().includes(text.toLowerCase()))
    );
    expect(found).toEqual([]);
  });
});
