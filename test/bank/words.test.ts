import { readFileSync } from "node:fs";
import path from "node:path";

import { countBy } from "es-toolkit";
import { parse } from "yaml";

import { LANGUAGES, MEANING_PROMPTS } from "../../therapy/vocabulary";
import { bankOf, CONTENT, faults, nounsOf, shared, WRITTEN_CUES } from "./banks";
import { RULES } from "./languages";

const ENGLISH_FLOORS = { word: 750, noun: 640, verb: 75, adjective: 35 };
const FLOORS = { word: 720, noun: 600, verb: 65, adjective: 30 };

describe.each(LANGUAGES)("%s", (language) => {
  test("no word comes twice", () => {
    const { entries } = bankOf(language);
    expect(shared(entries, ({ id }) => id)).toEqual([]);
    expect(shared(entries, ({ text }) => text.toLowerCase())).toEqual([]);
  });

  test("there are enough words of each type, and more than 50 foods", () => {
    const { entries } = bankOf(language);
    const floors = language === "en" ? ENGLISH_FLOORS : FLOORS;
    const types = countBy(entries, ({ type }) => type);
    expect(entries.length).toBeGreaterThanOrEqual(floors.word);
    expect(types.noun).toBeGreaterThanOrEqual(floors.noun);
    expect(types.verb).toBeGreaterThanOrEqual(floors.verb);
    expect(types.adjective).toBeGreaterThanOrEqual(floors.adjective);
    expect(countBy(entries, ({ category }) => category).food).toBeGreaterThan(50);
  });

  test("nouns run from one syllable to five", () => {
    const lengths = nounsOf(language).map(({ syllables }) => syllables);
    expect(lengths).toEqual(expect.arrayContaining([1, 2, 3, 4, 5]));
  });

  test("a noun's article suits its gender and the way that it starts", () => {
    const found = faults(
      nounsOf(language),
      (noun) =>
        !RULES[language].hasRightArticle(noun) && `article ${noun.article}, gender ${noun.gender}`
    );
    expect(found).toEqual([]);
  });

  test("the Naming Test's items are different nouns of the bank", () => {
    const items = bankOf(language).test;
    const ids = nounsOf(language).map(({ id }) => id);
    expect([...new Set(items)].filter((id) => ids.includes(id))).toEqual(items);
  });

  test("no question calls a person 'it'", () => {
    const { personQuestions } = bankOf(language).prompts;
    const found = faults(
      nounsOf(language).filter(({ person }) => person),
      ({ answers }) =>
        MEANING_PROMPTS.filter((id) => answers[id] && !personQuestions[id]).map(
          (id) => `prompts.yaml has no personQuestions.${id}`
        )
    );
    expect(found).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== "en"))("%s", (language) => {
  test("every word is a concept of the English bank, in the same file", () => {
    const files = new Map(bankOf("en").entries.map(({ id, file }) => [id, file]));
    const found = faults(bankOf(language).entries, ({ id, file }) => files.get(id) !== file && id);
    expect(found).toEqual([]);
  });

  test("no word falls back on its English key for want of a text", () => {
    const found = faults(bankOf(language).entries, ({ id, text, file }) => {
      const key = id.slice(2).replaceAll("_", "-");
      const written = () => parse(readFileSync(path.join(CONTENT, language, file), "utf8"))[key];
      return text.replaceAll(" ", "-") === key && !written().text && "no text";
    });
    expect(found).toEqual([]);
  });

  test("no cue or list of answers is left in English", () => {
    const originals = new Map(nounsOf("en").map((noun) => [noun.id, noun]));
    const found = faults(nounsOf(language), (noun) => {
      const english = originals.get(noun.id);
      const answers = Object.values(english?.answers ?? {});
      return [
        ...WRITTEN_CUES.filter((cue) => noun[cue] === english?.[cue]),
        Object.values(noun.answers).every((answer) => answers.includes(answer)) && "answers",
      ];
    });
    expect(found).toEqual([]);
  });
});
