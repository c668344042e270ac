import type { Noun } from "../../../content/bank";
import { wordsOf } from "../../../content/lines";
import type { Rules } from "../languages/rules";

/** Nouns of one gender, number and onset, and the determiners and contractions that they take. */
interface NounClass {
  article: string;
  gender: Noun["gender"];
  onset?: (text: string) => boolean;
  takes: string;
}

export function agreement(classes: NounClass[]): Pick<Rules, "canFollow" | "hasRightArticle"> {
  const determinersOf = ({ article, takes }: NounClass) => [article, ...wordsOf(takes)];
  const determiners = new Set(classes.flatMap(determinersOf));
  const classesOf = (noun: Noun) =>
    classes.filter(
      ({ article, gender, onset }) =>
        article === noun.article && gender === noun.gender && (onset?.(noun.text) ?? true)
    );
  return {
    hasRightArticle: (noun) => classesOf(noun).length > 0,
    canFollow: (word, noun) =>
      !determiners.has(word) || classesOf(noun).flatMap(determinersOf).includes(word),
  };
}
