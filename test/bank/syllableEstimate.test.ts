import { dictionary } from "cmu-pronouncing-dictionary";
import { difference, uniq } from "es-toolkit";

import { estimateSyllables } from "../../therapy/syllables";
import { bank, nouns, WRITTEN_CUES } from "./english";
import { isVowel, pronunciations } from "./pronunciation";

const wordsIn = (texts) =>
  uniq(
    texts
      .join(" ")
      .toLowerCase()
      .match(/[a-z]{2,}/g)
  );

it("estimates the syllables of 93% of everyday words outside the bank", () => {
  // The cues are written in common words, so their vocabulary serves as the everyday words.
  const everyday = difference(
    wordsIn(nouns.flatMap((noun) => WRITTEN_CUES.map((cue) => noun[cue]))),
    wordsIn(bank.entries.map(({ text }) => text))
  ).filter((word) => Object.hasOwn(dictionary, word));
  const right = everyday.filter((word) =>
    pronunciations(word).some((phones) => phones.filter(isVowel).length === estimateSyllables(word))
  );
  console.info(`The estimate is right for ${right.length} of ${everyday.length} words.`);
  expect(everyday.length).toBeGreaterThan(1500);
  expect(right.length / everyday.length).toBeGreaterThanOrEqual(0.93);
});

it("takes any case, accents, several words and any script", () => {
  expect(["  CAKE ", "Café", "ice-cream cone", "犬", ""].map(estimateSyllables)).toEqual([
    1, 2, 3, 1, 1,
  ]);
});
