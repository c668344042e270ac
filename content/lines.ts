import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

import { fold } from "../therapy/text";
import type { Bank, Sound } from "./bank";

/** Something that the app says. A lead-in is a phrase that must sound unfinished. */
export interface Line {
  kind: "word" | "sentence" | "leadIn" | "sound";
  text: string;
  phonemes?: string;
  keep?: Sound["keep"];
}

export const wordsOf = (text: string): string[] =>
  text
    .toLowerCase()
    .replaceAll("’", "'")
    .match(/[\p{L}\d]+('\p{L}+)?/gu) ?? [];

/** With no accents, and with an elided article as a word of its own. */
export const plainWords = (text: string): string[] => wordsOf(fold(text).replaceAll("'", " "));

export const digest = (data: string | Uint8Array) =>
  createHash("sha256").update(data).digest("hex").slice(0, 12);

/** The text as the voice reads it, with the words that it would get wrong spelled by ear. */
export function respell(text: string, respellings: Record<string, string>): string {
  return Object.entries(respellings).reduce(
    (result, [pattern, spelling]) =>
      result.replace(new RegExp(`(?<!\\p{L})(?:${pattern})(?!\\p{L})`, "giu"), spelling),
    text
  );
}

/** A hash of what is said and of the voice that says it, so that stale audio cannot ship. */
export function clipKey({ voice, recordings }: Bank, line: Line): string {
  const recording = recordings.get(line.text);
  if (recording) {
    return digest(line.text + digest(readFileSync(recording)));
  }
  const said = [line.kind, respell(line.text, voice.respellings), line.phonemes, line.keep];
  return digest(JSON.stringify([said, voice.edition, voice.speakers, voice.speed, voice.espeak]));
}
