import { wordsOf } from "../../content/lines";
import { faults, nouns, shared, WRITTEN_CUES } from "./english";
import { giveaways } from "./giveaways";
import { isVowel, pronunciations } from "./pronunciation";

const MOST_WORDS = { describe: 12, sentence: 12, phrase: 8 };
const length = (text: string) => text.split(" ").length;

describe("giving the word away", () => {
  test.each([
    ["It cleans your teeth.", "toothbrush", ["teeth"]],
    ["They sharpen knives.", "knife", ["knives"]],
    ["It makes toast.", "toaster", ["toast"]],
    ["Pour it from a teapot.", "tea", ["teapot"]],
    ["A creamy treat.", "ice cream", ["creamy"]],
    ["You take care of it.", "car", []],
  ])("%s, for %s", (text, target, found) => {
    expect(giveaways(text, target)).toEqual(found);
  });

  test("no cue or answer holds its word, or a form or telling part of it", () => {
    const found = faults(nouns, (noun) =>
      [...WRITTEN_CUES.map((cue) => noun[cue]), ...Object.values(noun.answers)].flatMap((text) =>
        giveaways(text, noun.text, noun.accepted).map((word) => `'${word}' in '${text}'`)
      )
    );
    expect(found).toEqual([]);
  });
});

describe.each(WRITTEN_CUES)("every %s cue", (cue) => {
  test(`has at most ${MOST_WORDS[cue]} words`, () => {
    expect(faults(nouns, (noun) => length(noun[cue]) > MOST_WORDS[cue] && noun[cue])).toEqual([]);
  });

  test("ends in … only if it is a phrase to complete", () => {
    const form = cue === "phrase" ? /^[^…]*[^….\s]…$/ : /^[^…]*[^….][.?!]["”]?$/;
    expect(faults(nouns, (noun) => !form.test(noun[cue]) && noun[cue])).toEqual([]);
  });

  test("belongs to one word", () => {
    expect(shared(nouns, (noun) => wordsOf(noun[cue]).join(" "))).toEqual([]);
  });

  test("shares its first three words with at most 3% of the others", () => {
    const openings = shared(
      nouns,
      (noun) => wordsOf(noun[cue]).slice(0, 3).join(" "),
      0.03 * nouns.length
    );
    expect(openings).toEqual([]);
  });
});

test("a phrase's last word agrees with the word that completes it", () => {
  const found = faults(nouns, ({ phrase, text }) => {
    const last = wordsOf(phrase).at(-1) ?? "";
    const [phones] = pronunciations(text);
    const wrongArticle = phones && (isVowel(phones[0]) ? "a" : "an");
    const isPlural = /[^suio]s$/.test(text) && pronunciations(text.slice(0, -1)).length > 0;
    const wrongNumber = isPlural ? ["a", "an", "one", "this", "each"] : ["these", "those", "many"];
    return [wrongArticle, ...wrongNumber].includes(last) && `${phrase} ${text}`;
  });
  expect(found).toEqual([]);
});

describe("meaning answers", () => {
  test("number 4 to 6, of at most 5 words each", () => {
    const found = faults(nouns, (noun) => {
      const answers = Object.values(noun.answers);
      return [
        (answers.length < 4 || answers.length > 6) && `${answers.length} answers`,
        ...answers.filter((answer) => length(answer) > 5),
      ];
    });
    expect(found).toEqual([]);
  });

  test("are never all the same for two words", () => {
    expect(shared(nouns, (noun) => Object.values(noun.answers).toSorted().join("; "))).toEqual([]);
  });
});
