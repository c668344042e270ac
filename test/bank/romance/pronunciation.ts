import { execFileSync } from "node:child_process";
import path from "node:path";

import { uniq, zipObject } from "es-toolkit";

import { wordsOf } from "../../../content/lines";
import type { Reading, Rules } from "../languages/rules";

/** Changes some sounds, in every text or only in those with a certain spelling. */
type Rewrite = [sounds: RegExp, replacement: string, spelling?: RegExp];

interface Accent {
  voice: string;
  /** From eSpeak's notation and habits to the standard pronunciation, in the keys of sounds.yaml. */
  rewrites: Rewrite[];
  /** Where speakers differ, or eSpeak cannot tell from the spelling. Both ways count as right. */
  variants: Rewrite[];
  /** Sounds that go by another key at the end of a word. */
  finals?: Record<string, string>;
  /** Model-labelled: words that eSpeak misreads, and how they are said. */
  corrections: Record<string, string>;
}

const VOWEL = /[aeiouyæɐɑɒɔəɛɜɪʊʌøœ]/g;
const SOUND = /t[ʃs]|d[ʒz]|\p{Ll}\u0303?/gu;

/** eSpeak only guesses whether e and o are open, unless they end the word. */
export const LEVEL_MID_VOWELS: Rewrite[] = [
  [/ɛ(?!$)/g, "e"],
  [/ɔ(?!$)/g, "o"],
];
export const OPEN_FIRST_VOWEL: Rewrite[] = [
  [/(?<=^ˈ?)e(?!\u0303)/, "ɛ", /^h?[eèéêa]/],
  [/(?<=^ˈ?)o(?!\u0303)/, "ɔ", /^h?[oòóôa]/],
];

const NOTATION: Rewrite[] = [
  [/(?<=[^_ˈˌ ])ɪ/g, "j"],
  [/(?<=[^_ˈˌ ])ʊ\u0303?/g, "w"],
  [new RegExp(`(?<=${VOWEL.source})ː|[_ˌ-]`, "g"), ""],
  [/ɡ/g, "g"],
  [/ɪ/g, "i"],
  [/ʊ/g, "u"],
];

function transcribe(voice: string, texts: string[]): Record<string, string> {
  const output = execFileSync(process.execPath, [path.join(__dirname, "espeak.mjs"), voice], {
    input: texts.join("\n"),
    encoding: "utf8",
  });
  // A switch of language, for a loanword, is marked in brackets.
  return zipObject(texts, output.replace(/\([a-z-]+\)/g, "").split("\n"));
}

function waysOfSaying(text: string, phones: string, accent: Accent): string[] {
  const apply = (said: string, [sounds, replacement, spelling]: Rewrite) =>
    (spelling?.test(text) ?? true) ? said.replace(sounds, replacement) : said;
  return accent.variants.reduce(
    (ways, variant) => uniq([...ways, ...ways.map((way) => apply(way, variant))]),
    [[...NOTATION, ...accent.rewrites].reduce(apply, phones.normalize("NFD"))]
  );
}

function readingOf(said: string, { finals = {} }: Accent): Reading {
  const sounds = (said.match(SOUND) ?? []).map((sound) => sound.normalize("NFC"));
  const final = Object.keys(finals).find((ending) => said.normalize("NFC").endsWith(ending));
  return {
    syllables: said.match(VOWEL)?.length ?? 0,
    firstSound: sounds[0],
    lastSound: final ? finals[final] : sounds[sounds.length - 1],
    endings: [said.slice(said.lastIndexOf("ˈ"))],
  };
}

/** Words are read one by one, since eSpeak runs their vowels together as in quick speech. */
export function pronouncer(accent: Accent): Rules["pronounce"] {
  const corrections = new Map(Object.entries(accent.corrections));
  return (texts) => {
    const phones = transcribe(accent.voice, uniq(texts.flatMap(wordsOf)));
    return zipObject(
      texts,
      texts.map((text) => {
        const plain = wordsOf(text).flatMap((word) => phones[word].split(/[_ ]/));
        const corrected = wordsOf(text).map((word) => corrections.get(word) ?? phones[word]);
        const ways = waysOfSaying(text, corrected.join(" "), accent);
        return {
          plainSyllables: [plain.filter((phone) => phone.match(VOWEL)).length],
          readings: ways.map((said) => readingOf(said, accent)),
        };
      })
    );
  };
}
