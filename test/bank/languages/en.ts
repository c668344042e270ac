import { hints } from "../english/hints";
import { isVowel, pronunciations, readings } from "../english/pronunciation";
import type { Rules } from "./rules";

export const en: Rules = {
  pronounce: (texts) =>
    Object.fromEntries(
      texts.map((text) => {
        const listed = readings(text);
        return [
          text,
          { plainSyllables: listed.map(({ syllables }) => syllables), readings: listed },
        ];
      })
    ),
  hints,
  canFollow(word, { text }) {
    const [phones] = pronunciations(text);
    const wrongArticle = phones && (isVowel(phones[0]) ? "a" : "an");
    const isPlural = /[^suio]s$/.test(text) && pronunciations(text.slice(0, -1)).length > 0;
    const wrongNumber = isPlural ? ["a", "an", "one", "this", "each"] : ["these", "those", "many"];
    return ![wrongArticle, ...wrongNumber].includes(word);
  },
  hasRightArticle: ({ article, gender }) => !article && !gender,
};
