import type { Noun } from "../../../content/bank";

/** One way of saying a text. Its endings run from the stressed vowel. */
export interface Reading {
  syllables: number;
  firstSound: string;
  lastSound: string;
  endings: string[];
}

export interface Pronounced {
  /** The syllable counts that the source gives, untouched by any rule or correction of ours. */
  plainSyllables: number[];
  /** Each way of saying the text that counts as right. None, if the source lacks it. */
  readings: Reading[];
}

/** What the checks need to know about a language. */
export interface Rules {
  pronounce: (texts: string[]) => Record<string, Pronounced>;
  /** The words of `text` that are the target, or a form or telling part of it. */
  hints: (text: string, target: string) => string[];
  /** Whether the noun is grammatical straight after this word. */
  canFollow: (word: string, noun: Noun) => boolean;
  hasRightArticle: (noun: Noun) => boolean;
  wrongPunctuation?: RegExp;
}
