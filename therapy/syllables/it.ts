import { count } from "./count";

/** An i or u with no accent shares the syllable of a vowel beside it: piano, uovo, zaino. */
const NUCLEUS = /[iuy]*[aeoàèéìòóù][iuy]?|[iuy]+/g;

/** Where it has a beat of its own, which the spelling hides: zio, due, libreria, paura, riempire. */
const HIATUS =
  /^(?:[dmvz]|sp)i[aeo]$|^[bdst]u[aeo]$|(?:[^s]er|log|erg|graf|mac|ttor|oliz|ivan)i[ae]$|^[bp]au[lr]|^t?ri[aeu]/g;

export const it = (word: string): number => count(word, NUCLEUS) + count(word, HIATUS);
