import { wordsOf } from "../../content/lines";
import { LANGUAGES } from "../../therapy/vocabulary";
import { bankOf, faults, nounsOf, shared, WRITTEN_CUES } from "./banks";
import { giveaways } from "./giveaways";
import { RULES } from "./languages";

const MOST_WORDS = { describe: 12, sentence: 12, phrase: 8 };
const length = (text: string) => text.split(" ").length;

describe.each(LANGUAGES)("%s", (language) => {
  const { canFollow, wrongPunctuation } = RULES[language];
  const nouns = () => nounsOf(language);

  test("no cue or answer holds its word, or a form or telling part of it", () => {
    const found = faults(nouns(), (noun) =>
      [...WRITTEN_CUES.map((cue) => noun[cue]), ...Object.values(noun.answers)].flatMap((text) =>
        giveaways(language, text, noun.text, noun.accepted).map((word) => `'${word}' in '${text}'`)
      )
    );
    expect(found).toEqual([]);
  });

  describe.each(WRITTEN_CUES)("every %s cue", (cue) => {
    test(`has at most ${MOST_WORDS[cue]} words`, () => {
      expect(faults(nouns(), (noun) => length(noun[cue]) > MOST_WORDS[cue] && noun[cue])).toEqual(
        []
      );
    });

    test("ends in … only if it is a phrase to complete", () => {
      const form = cue === "phrase" ? /^[^…]*[^….\s]…$/ : /^[^…]*[^….][.?!]["”]?$/;
      expect(faults(nouns(), (noun) => !form.test(noun[cue]) && noun[cue])).toEqual([]);
    });

    test("belongs to one word", () => {
      expect(shared(nouns(), (noun) => wordsOf(noun[cue]).join(" "))).toEqual([]);
    });

    test("shares its first three words with at most 3% of the others", () => {
      const openings = shared(
        nouns(),
        (noun) => wordsOf(noun[cue]).slice(0, 3).join(" "),
        0.03 * nouns().length
      );
      expect(openings).toEqual([]);
    });
  });

  test("cues and questions are punctuated in the language's own way", () => {
    const { questions, personQuestions, sentenceQuestions } = bankOf(language).prompts;
    const texts = [
      ...nouns().flatMap((noun) => WRITTEN_CUES.map((cue) => noun[cue])),
      ...[questions, personQuestions, sentenceQuestions].flatMap(Object.values),
    ];
    expect(texts.filter((text) => wrongPunctuation?.test(text))).toEqual([]);
  });

  test("a phrase's last word agrees with the word that completes it, with no elision or liaison", () => {
    const found = faults(nouns(), (noun) => {
      const isRight =
        !/['’]…$/.test(noun.phrase) &&
        canFollow(wordsOf(noun.phrase).at(-1)?.split("'").at(-1) ?? "", noun);
      return !isRight && `${noun.phrase} ${noun.text}`;
    });
    expect(found).toEqual([]);
  });

  describe("meaning answers", () => {
    test("number 4 to 6, of at most 5 words each", () => {
      const found = faults(nouns(), (noun) => {
        const answers = Object.values(noun.answers);
        return [
          (answers.length < 4 || answers.length > 6) && `${answers.length} answers`,
          ...answers.filter((answer) => length(answer) > 5),
        ];
      });
      expect(found).toEqual([]);
    });

    test("are never all the same for two words", () => {
      expect(shared(nouns(), (noun) => Object.values(noun.answers).toSorted().join("; "))).toEqual(
        []
      );
    });
  });
});
