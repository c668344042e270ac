import { difference, uniq } from "es-toolkit";

import { wordsOf } from "../../content/lines";
import { estimateSyllables } from "../../therapy/syllables";
import { type Language, LANGUAGES } from "../../therapy/vocabulary";
import { bankOf, nounsOf, WRITTEN_CUES } from "./banks";
import { RULES } from "./languages";

// oxfmt-ignore
const EXAMPLES: Record<Language, Record<string, number>> = {
  en: { "  CAKE ": 1, Café: 2, "ice-cream cone": 3 },
  es: { " PAÍS ": 2, aire: 2, queso: 2, pingüino: 3, buey: 1, aéreo: 4, "cepillo de dientes": 6 },
  pt: { " PÃO ": 1, queijo: 2, rainha: 3, saúde: 3, rádio: 2, melancia: 4, "guarda-chuva": 4 },
  it: { " CAFFÈ ": 2, zio: 2, aiuola: 3, aereo: 4, ciliegia: 3, libreria: 4, "ferro da stiro": 5 },
  fr: { " ŒUF ": 1, pomme: 1, langue: 1, maïs: 2, tablier: 3, casserole: 2, "arc-en-ciel": 3 },
};

const wordsIn = (texts: string[]) =>
  uniq(wordsOf(texts.join(" ").replace(/['’]/g, " "))).filter((word) => /^\p{L}{2,}$/u.test(word));

describe.each(LANGUAGES)("%s", (language) => {
  it("estimates the syllables of 93% of everyday words outside the bank", () => {
    // The cues are written in common words, so their vocabulary serves as the everyday words.
    const vocabulary = difference(
      wordsIn(nounsOf(language).flatMap((noun) => WRITTEN_CUES.map((cue) => noun[cue]))),
      wordsIn(bankOf(language).entries.map(({ text }) => text))
    );
    const everyday = Object.entries(RULES[language].pronounce(vocabulary))
      .map(([word, said]) => ({ ...said, estimate: estimateSyllables(word, language) }))
      .filter(({ readings }) => readings.length > 0);
    const plain = everyday.filter(({ plainSyllables, estimate }) =>
      plainSyllables.includes(estimate)
    );
    const right = everyday.filter(({ readings, estimate }) =>
      readings.some(({ syllables }) => syllables === estimate)
    );
    console.info(
      `${language}: of ${everyday.length} estimates, ${plain.length} agree with the plain ` +
        `source, and ${right.length} after our rules and corrections.`
    );
    expect(everyday.length).toBeGreaterThan(1500);
    expect(right.length / everyday.length).toBeGreaterThanOrEqual(0.93);
  });

  it.each(Object.entries({ ...EXAMPLES[language], 犬: 1, "": 1 }))(
    "counts '%s' as %i, however its accents are encoded",
    (text, syllables) => {
      expect(estimateSyllables(text, language)).toBe(syllables);
      expect(estimateSyllables(text.normalize("NFD"), language)).toBe(syllables);
    }
  );
});
