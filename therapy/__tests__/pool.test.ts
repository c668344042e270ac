import fc from "fast-check";

import { makeWord } from "../../test/fakes/therapy";
import { drawWords, eligibleWords } from "../pool";
import { DEFAULT_SETUPS, ORDERS, SETUP_PARTS } from "../setup";
import { WORD_TYPES } from "../vocabulary";

const ANYONE = { language: "en", clientId: null, wordList: [], enabledOverrides: {} };

const eligible = (words, setup = {}, audience = {}, part = "practice") =>
  eligibleWords(words, part, { ...DEFAULT_SETUPS[part], ...setup }, { ...ANYONE, ...audience }).map(
    ({ id }) => id
  );

it("draws only eligible words, each once, capped at the pool", () => {
  const anyWords = fc
    .array(
      fc.record({
        type: fc.constantFrom(...WORD_TYPES),
        category: fc.constantFrom("food", "tools", "home"),
        syllables: fc.integer({ min: 1, max: 8 }),
        parts: fc.subarray([...SETUP_PARTS]),
        on: fc.boolean(),
      }),
      { maxLength: 200, size: "max" }
    )
    .map((words) => words.map((word, index) => makeWord(`w${index}`, word)));
  const anySetup = fc.record({
    categories: fc.subarray(["food", "tools"]),
    syllableMin: fc.integer({ min: 1, max: 3 }),
    syllableMax: fc.integer({ min: 3, max: 5 }),
    count: fc.integer({ min: 5, max: 50 }),
    order: fc.constantFrom(...ORDERS),
  });
  fc.assert(
    fc.property(anyWords, anySetup, fc.constantFrom(...SETUP_PARTS), (words, choices, part) => {
      const setup = { ...DEFAULT_SETUPS[part], types: [...WORD_TYPES], ...choices };
      const enabledOverrides = Object.fromEntries(words.map(({ id, on }) => [id, on]));
      const pool = eligibleWords(words, part, setup, { ...ANYONE, enabledOverrides });
      const expected = words
        .filter(
          ({ on, parts, type }) =>
            on && parts.includes(part) && (part === "flashcards" || type === "noun")
        )
        .filter(
          ({ category }) => setup.categories.length === 0 || setup.categories.includes(category)
        )
        .filter(
          ({ syllables }) =>
            syllables >= setup.syllableMin &&
            (setup.syllableMax === 5 || syllables <= setup.syllableMax)
        );
      expect(pool.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));

      const drawn = drawWords(pool, setup, {}, new Date());
      expect(new Set(drawn).size).toBe(Math.min(setup.count, pool.length));
      expect(drawn.every((word) => pool.includes(word))).toBe(true);
    })
  );
});

it("draws in pack order when the order is fixed", () => {
  const words = ["c", "a", "b"].map((text) => makeWord(text));
  expect(drawWords(words, { order: "fixed", count: 2 }, {}, new Date())).toEqual(words.slice(0, 2));
});

describe("a custom word", () => {
  const builtIn = makeWord("kettle");
  const own = makeWord(" Kettle", { id: "c_1", source: "custom", ownerId: "ann" });

  it("takes the place of the built-in word that it repeats, while both are eligible", () => {
    expect(eligible([builtIn, own], {}, { clientId: "ann" })).toEqual(["c_1"]);
    expect(
      eligible([builtIn, own], {}, { clientId: "ann", enabledOverrides: { c_1: false } })
    ).toEqual(["n_kettle"]);
  });

  it("never turns up for another client, even from their list", () => {
    expect(eligible([own], {}, { clientId: "bob" })).toEqual([]);
    expect(eligible([own], { source: "list" }, { wordList: ["c_1"] })).toEqual([]);
  });

  it("is drawn only in its own language", () => {
    expect(eligible([{ ...own, language: "es" }], {}, { clientId: "ann" })).toEqual([]);
  });

  it("is all that My words draws", () => {
    expect(eligible([makeWord("pear"), own], { source: "mine" }, { clientId: "ann" })).toEqual([
      "c_1",
    ]);
  });
});

it("keeps a word list whole under the filters, but honors the switches", () => {
  const words = ["a", "b", "c"].map((text) => makeWord(text));
  const audience = { wordList: ["n_a", "n_b"], enabledOverrides: { n_b: false } };
  expect(eligible(words, { source: "list", categories: ["tools"] }, audience)).toEqual(["n_a"]);
});

it("leaves a word out of Describe when it has none of the chosen prompts", () => {
  const word = makeWord("a", { prompts: [{ id: "color", answer: "red" }] });
  expect(eligible([word], { prompts: "sound" }, {}, "describe")).toEqual([]);
  expect(eligible([word], { prompts: "meaning" }, {}, "describe")).toEqual(["n_a"]);
});
