import { execFileSync } from "node:child_process";

import type { Voice } from "../../content/bank";
import { type Line, respell } from "../../content/lines";

/** Kokoro has one symbol for each of these pairs. */
const TIED: Record<string, string> = {
  "a^ɪ": "I",
  "a^ʊ": "W",
  "d^z": "ʣ",
  "d^ʒ": "ʤ",
  "e^ɪ": "A",
  "o^ʊ": "O",
  "ə^ʊ": "Q",
  "s^s": "S",
  "t^s": "ʦ",
  "t^ʃ": "ʧ",
  "ɔ^ɪ": "Y",
};
/** Between [[ and ]], commas and colons are espeak's marks of stress and length. */
const PUNCTUATION = /([,.;:!?…—]+ *)(?![^[]*\]\])/;

/** One line of phonemes for each clause. */
export function espeak(words: string, voice: Voice): string {
  const options = ["-q", "--ipa", "--tie=^", "-v", voice.espeak, "--", words];
  return execFileSync("espeak-ng", options, { encoding: "utf8" })
    .replace(/.\^./gu, (pair) => TIED[pair] ?? pair)
    .replace(/\(.*?\)|[-^]/g, "")
    .trim();
}

/** A line in Kokoro's symbols. espeak drops punctuation, so it reads one clause at a time. */
export function phonemize(line: Pick<Line, "text" | "phonemes">, voice: Voice): string {
  const phonemes =
    line.phonemes ??
    respell(line.text, voice.respellings)
      .replace(/["“”¡¿]/g, "")
      .split(PUNCTUATION)
      .map((part) => (!part || PUNCTUATION.test(part) ? part : espeak(part, voice)))
      .join("")
      .replace(/\s+/g, " ");
  return voice.rewrites.reduce(
    (result, [pattern, symbols]) => result.replace(new RegExp(pattern, "gu"), symbols),
    phonemes
  );
}
