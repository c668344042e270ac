import { count } from "./count";

/** An i or u with no accent shares the syllable of a vowel beside it: aire, queso, ciudad. */
const NUCLEUS = /[iuü]*[aeoáéíóú](?:[iu]|y$)?|[iuü]+y?|y$/g;

export const es = (word: string): number => count(word, NUCLEUS);
