import type { CueLevel } from "./vocabulary";
import { cueOf, type Word } from "./word";

/** The one-tap sequences: the whole hierarchy either way round, and the five therapy targets. */
export const CUE_PRESETS = {
  leastFirst: [1, 2, 3, 4, 5, 6],
  mostFirst: [6, 5, 4, 3, 2, 1],
  confrontation: [],
  responsive: [1],
  completion: [3],
  reading: [5],
  repetition: [6],
} satisfies Record<string, CueLevel[]>;
export type CuePreset = keyof typeof CUE_PRESETS;

/** The cue to suggest: the first that the word has, beyond the furthest one used. */
export function nextCue(word: Word, sequence: CueLevel[], used: CueLevel[]): CueLevel | undefined {
  const furthest = Math.max(-1, ...used.map((level) => sequence.indexOf(level)));
  return sequence.slice(furthest + 1).find((level) => cueOf(word, level));
}

/** The picture may be hidden only while a definition can stand in for it. */
export const canHidePicture = (sequence: CueLevel[]): boolean => sequence.includes(1);

export function moveCue(sequence: CueLevel[], level: CueLevel, step: -1 | 1): CueLevel[] {
  const moved = sequence.filter((other) => other !== level);
  moved.splice(Math.max(0, sequence.indexOf(level) + step), 0, level);
  return moved;
}

/** Takes a cue out, or puts it back at its place in the hierarchy, whichever way that runs. */
export function toggleCue(sequence: CueLevel[], level: CueLevel): CueLevel[] {
  if (sequence.includes(level)) {
    return sequence.filter((other) => other !== level);
  }
  const isFalling = sequence[0] > sequence[sequence.length - 1];
  const place = sequence.findIndex((other) => (isFalling ? other < level : other > level));
  return place < 0
    ? [...sequence, level]
    : [...sequence.slice(0, place), level, ...sequence.slice(place)];
}
