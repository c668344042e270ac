import type { Voice } from "../../content/bank";
import { FRAME, type Script, type Speak, type Speech } from "./kokoro";
import { milliseconds, quietest } from "./signal";

/** Sound starts up to this many frames before the model's own timing says that it does. */
const HEAD_START = 9;
const LEAD_IN_TAIL = 9;
const LOWEST_VOICED_HERTZ = 60;
const RISE_SEMITONES = 2;
const RISE_STEPS = milliseconds(300) / (FRAME / 2);

/** Skips the silence that Kokoro puts first, and the closing punctuation, which is silence too. */
const spokenFrames: Script["window"] = (starts) => [
  starts[0] - HEAD_START,
  starts[starts.length - 2] + 2,
];

export async function saySentence(speak: Speak, phonemes: string, speed: number) {
  const finished = /[.?!]$/.test(phonemes) ? phonemes : `${phonemes}.`;
  return speak({ phonemes: finished, speed, window: spokenFrames });
}

/**
 * Kokoro lets every ending fall and creak, as before a period. So a lead-in is planned as the first
 * half of a sentence whose sequel is never voiced, and its last word's pitch is redrawn to rise.
 */
export async function sayLeadIn(
  speak: Speak,
  phonemes: string,
  speed: number,
  carrier: Voice["carrier"]
) {
  const pause = phonemes.length - 1;
  return speak({
    phonemes: `${phonemes.slice(0, pause)}, ${carrier.sequel}`,
    speed,
    retime: (frames) => frames.set([2 * LEAD_IN_TAIL], pause),
    window: (starts) => [starts[0] - HEAD_START, starts[pause] + LEAD_IN_TAIL],
    retune(pitch, starts) {
      const spoken = pitch.subarray(0, 2 * starts[pause]);
      const voiced = spoken.filter((hertz) => hertz > LOWEST_VOICED_HERTZ).toSorted();
      const median = voiced[Math.floor(voiced.length / 2)];
      const lastWord = 2 * starts[Math.max(0, phonemes.lastIndexOf(" "))];
      for (let step = lastWord; step < pitch.length; step++) {
        const semitones = RISE_SEMITONES * Math.min(1, (step - lastWord) / RISE_STEPS);
        if (pitch[step] > LOWEST_VOICED_HERTZ) {
          pitch[step] = median * 2 ** (semitones / 12);
        }
      }
    },
  });
}

/** Said bare, a word gains a trailing sound, so it is said after a carrier and cut from that. */
export async function sayWord(
  speak: Speak,
  phonemes: string,
  speed: number,
  carrier: Voice["carrier"]
): Promise<Speech> {
  const pause = carrier.phonemes.length - 1;
  const { samples, starts } = await saySentence(
    (script) => speak({ ...script, retime: (frames) => frames.set([carrier.pause], pause) }),
    `${carrier.phonemes} ${phonemes}`,
    speed
  );
  const cut = quietest(samples, starts[pause], starts[pause + 1]).at;
  return {
    samples: samples.subarray(cut),
    starts: starts.slice(pause + 2).map((start) => start - cut),
  };
}
