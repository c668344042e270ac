import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

import { diffArrays } from "diff";
import * as v from "valibot";

import type { Bank, Voice } from "../../content/bank";
import { wordsOf } from "../../content/lines";
import { integer } from "../../therapy/schemas";
import { PYTHON } from "../pictures/paths";
import { SOURCES } from "./paths";
import { espeak } from "./phonemes";

export interface Listener {
  model: "whisper-base" | "whisper-small";
  /** The most clips heard in a row. Company helps a recognizer, so 1 is the hardest test. */
  together: number;
}

const transcriptSchema = v.object({ clips: integer, text: v.string() });

/** Each word as a string of sounds, so that "pair" counts for "pear". */
function soundsOf(words: string[], voice: Voice): string[] {
  if (words.length === 0) {
    return [];
  }
  return espeak(words.join("\n\n"), voice)
    .replace(/[ˈˌː ]/g, "")
    .replace(/[ɐᵻ]/g, "ə")
    .split(/\n+/);
}

/** Whether each written word was heard. "Tea pot" counts for "teapot", and the other way round. */
function compare(written: string[], heard: string[], voice: Voice): boolean[] {
  const [writtenSounds, heardSounds] = [written, heard].map((words) => soundsOf(words, voice));
  const inPlace = diffArrays(writtenSounds, heardSounds).flatMap(({ added, removed, value }) =>
    added ? [] : value.map(() => !removed)
  );
  const pairs = (words: string[]) => words.slice(1).map((word, at) => words[at] + word);
  const isRespaced = (said: string[], found: string[], at: number) =>
    pairs(found).includes(said[at]) || [at - 1, at].some((to) => found.includes(pairs(said)[to]));
  return written.map(
    (_, at) =>
      inPlace[at] || isRespaced(written, heard, at) || isRespaced(writtenSounds, heardSounds, at)
  );
}

/** The words of each clip that a recognizer, which is never shown the text, fails to hear. */
export async function missedWords(
  { language, voice }: Bank,
  { model, together }: Listener,
  clips: { file: string; text: string }[]
): Promise<string[][]> {
  const { stdout } = await promisify(execFile)(PYTHON, [
    path.join(import.meta.dirname, "recognize.py"),
    path.join(SOURCES, model),
    language,
    String(together),
    ...clips.map(({ file }) => file),
  ]);
  const waiting = clips.map(({ text }) => wordsOf(text));
  return stdout
    .trim()
    .split("\n")
    .flatMap((row) => {
      const transcript = v.parse(transcriptSchema, JSON.parse(row));
      const group = waiting.splice(0, transcript.clips);
      const verdicts = compare(group.flat(), wordsOf(transcript.text), voice);
      return group.map((words) => words.filter(() => !verdicts.shift()));
    });
}
