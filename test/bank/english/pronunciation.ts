import { dictionary as published } from "cmu-pronouncing-dictionary";

import { wordsOf } from "../../../content/lines";
import type { Reading } from "../languages/rules";

/** ARPAbet phones. A vowel ends in its stress: 1 main, 2 lesser, 0 none. */
type Phones = string[];

// oxfmt-ignore
const SOUNDS: Record<string, string> = {
  AA: "ɑ", AE: "æ", AH: "ʌ", AH0: "ə", AO: "ɔ", AW: "aʊ", AY: "aɪ", EH: "ɛ", ER: "ɚ", EY: "eɪ",
  IH: "ɪ", IY: "i", OW: "oʊ", OY: "ɔɪ", UH: "ʊ", UW: "u",
  CH: "tʃ", DH: "ð", HH: "h", JH: "dʒ", NG: "ŋ", SH: "ʃ", TH: "θ", Y: "j", ZH: "ʒ",
};

/** Model-labelled: everyday rhymes that the dictionary lacks, and lesser stresses that it omits. */
const dictionary: Record<string, string> = {
  ...published,
  bunion: "B AH1 N Y AH0 N",
  rumpus: "R AH1 M P AH0 S",
  terrarium: "T ER0 EH1 R IY0 AH0 M",
  wreckers: "R EH1 K ER0 Z",
  cucumber: "K Y UW1 K AH2 M B ER0",
  drumstick: "D R AH1 M S T IH2 K",
  mushroom: "M AH1 SH R UW2 M",
};

export const isVowel = (phone: string) => /\d$/.test(phone);
const soundOf = (phone: string) =>
  SOUNDS[phone] ?? SOUNDS[phone.replace(/\d/, "")] ?? phone.toLowerCase();

const listed = (word: string): Phones[] =>
  ["", "(1)", "(2)", "(3)"]
    .filter((variant) => Object.hasOwn(dictionary, word + variant))
    .map((variant) => dictionary[word + variant].replace(/ #.*/, "").split(" "));

const joined = (heads: Phones[], tails: Phones[]) =>
  heads.flatMap((head) => tails.map((tail) => [...head, ...tail]));

/** Every way to cut a word into two parts of three letters or more. */
export const halves = (word: string) =>
  Array.from({ length: word.length - 5 }, (_, at) => [word.slice(0, at + 3), word.slice(at + 3)]);

function lookUp(word: string): Phones[] {
  const whole = listed(word);
  if (whole.length > 0) {
    return whole;
  }
  return halves(word).flatMap(([head, tail]) => joined(listed(head), listed(tail)));
}

/** Each way that the dictionary says a text. An unlisted compound is said as its two parts. */
export const pronunciations = (text: string) => wordsOf(text).map(lookUp).reduce(joined, [[]]);

/** Drops what most Americans do not tell apart: weak vowels, cot and caught, metal and medal. */
export const byEar = (phones: Phones) =>
  phones
    .join(" ")
    .replace(/(?<=[\dR] )T(?= \w+0)/g, "D")
    .replace(/IH0|AH\d/g, "ə")
    .replace(/\d/g, "")
    .replace(/AO(?! R)/g, "AA")
    .replaceAll("IY R", "IH R");

export const readings = (text: string): Reading[] =>
  pronunciations(text).map((phones) => ({
    syllables: phones.filter(isVowel).length,
    firstSound: soundOf(phones[0]),
    lastSound: soundOf(phones[phones.length - 1]),
    // The dictionary marks lesser stress unevenly, so an ending may start at either kind.
    endings: [/1/, /[12]/].map((stress) =>
      byEar(phones.slice(phones.findLastIndex((phone) => stress.test(phone))))
    ),
  }));
