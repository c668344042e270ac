import type { Bank } from "../../content/bank";
import { clipKey, type Line } from "../../content/lines";
import { audioOf, questionRecords, wordRecord } from "../../content/records";

/** What a clip is for, most needed first. One that serves twice takes the earlier role. */
export const ROLES = ["sound", "question", "word", "cue", "answer"] as const;

export interface Clip {
  key: string;
  line: Line;
  role: (typeof ROLES)[number];
}

/** A bank's records, and each distinct clip that they play, in order of role. */
export function catalog(bank: Bank) {
  const lines = new Map<string, Line>();
  const keyOf = (line: Line) => {
    const key = clipKey(bank, line);
    lines.set(key, line);
    return key;
  };
  const questions = questionRecords(bank, keyOf);
  const asked = new Set(lines.keys());
  const words = bank.entries.map((entry) => wordRecord(bank, entry, keyOf));
  const named = new Set(audioOf(words));
  const cued = new Set(words.flatMap((word) => audioOf(word.cues)));

  const roleOf = (key: string, line: Line): Clip["role"] => {
    if (line.kind === "sound") {
      return "sound";
    }
    if (asked.has(key)) {
      return "question";
    }
    if (named.has(key)) {
      return "word";
    }
    return cued.has(key) ? "cue" : "answer";
  };
  const clips = Array.from(lines, ([key, line]): Clip => ({ key, line, role: roleOf(key, line) }));
  return {
    words,
    questions,
    clips: ROLES.flatMap((role) => clips.filter((clip) => clip.role === role)),
  };
}
