import { countBy } from "es-toolkit";

import { MEANING_PROMPTS } from "../../therapy/vocabulary";
import { bank, faults, nouns, shared } from "./english";

test("no word comes twice", () => {
  expect(shared(bank.entries, ({ id }) => id)).toEqual([]);
  expect(shared(bank.entries, ({ text }) => text.toLowerCase())).toEqual([]);
});

test("there are enough words of each type, and more than 50 foods", () => {
  const types = countBy(bank.entries, ({ type }) => type);
  expect(bank.entries.length).toBeGreaterThanOrEqual(750);
  expect(types.noun).toBeGreaterThanOrEqual(640);
  expect(types.verb).toBeGreaterThanOrEqual(75);
  expect(types.adjective).toBeGreaterThanOrEqual(35);
  expect(countBy(nouns, ({ category }) => category).food).toBeGreaterThan(50);
});

test("nouns run from one syllable to five", () => {
  expect(nouns.map(({ syllables }) => syllables)).toEqual(expect.arrayContaining([1, 2, 3, 4, 5]));
});

test("the Naming Test's items are different nouns of the bank", () => {
  const known = [...new Set(bank.test)].filter((id) => nouns.some((noun) => noun.id === id));
  expect(known).toEqual(bank.test);
});

test("no question calls a person 'it'", () => {
  const found = faults(
    nouns.filter(({ person }) => person),
    ({ answers }) =>
      MEANING_PROMPTS.filter((id) => answers[id] && !bank.prompts.personQuestions[id]).map(
        (id) => `prompts.yaml has no personQuestions.${id}`
      )
  );
  expect(found).toEqual([]);
});
