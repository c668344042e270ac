import { range } from "es-toolkit";

import type { Voice } from "../../content/bank";
import { FRAME, type Script, type Speak, type Speech } from "./kokoro";
import { fade, milliseconds } from "./signal";

/** Every utterance opens with silence. */
const SILENT_FRAMES = [0, 1];
/** Sound runs a phoneme ahead of the model's timing, so the space before a line holds its onset. */
const ONSET = 4;
const OPENING_VOWEL = /^[ˈˌ]?[aeiouyæɐɑɔəɛɜɪøœʊʌAIOWY]/;
const LEAST_LAST_PHONEME = 5;
const DRAWL = 1.3;
const LOWEST_VOICED_HERTZ = 60;
const RISE_SEMITONES = 2;
const RISE_STEPS = milliseconds(300) / (FRAME / 2);

/**
 * Kokoro slurs the first sound of an utterance. So a line is planned after a carrier, and silence
 * is decoded in the carrier's place. The script and the result know nothing of it.
 */
export async function say(
  speak: Speak,
  script: Script,
  carrier: Voice["carrier"]
): Promise<Speech> {
  const space = carrier.phonemes.length;
  const first = space + 1;
  const { samples, starts } = await speak({
    phonemes: `${carrier.phonemes} ${script.phonemes}`,
    speed: script.speed,
    retime(frames) {
      frames.set([carrier.pause, ONSET], space - 1);
      script.retime?.(frames.subarray(first));
    },
    retune: (pitch, all) => script.retune?.(pitch, all.slice(first)),
    frames: (all) => [...SILENT_FRAMES, ...script.frames(all.slice(first))],
  });
  const cut = starts[space];
  // A vowel that starts abruptly is heard as having a stop before it.
  const rise = OPENING_VOWEL.test(script.phonemes) ? ONSET * FRAME : FRAME;
  return {
    samples: fade(samples.subarray(cut), rise, milliseconds(60)),
    starts: starts.slice(first).map((start) => start - cut),
  };
}

export const finished = (phonemes: string, speed: number, tail: number): Script => ({
  phonemes: /[.?!]$/.test(phonemes) ? phonemes : `${phonemes}.`,
  speed,
  frames(starts) {
    const [last, stop] = starts.slice(-3);
    return range(starts[0] - ONSET, Math.max(stop + tail, last + LEAST_LAST_PHONEME));
  },
});

/**
 * Kokoro lets every ending fall and creak, as before a period. So a lead-in is planned as the first
 * half of a sentence whose sequel is never voiced, and its last word is drawn out and made to rise.
 */
export function unfinished(phonemes: string, speed: number, sequel: string): Script {
  const pause = phonemes.length - 1;
  const lastWord = Math.max(0, phonemes.lastIndexOf(" "));
  return {
    phonemes: `${phonemes.slice(0, pause)}, ${sequel}`,
    speed,
    retime: (frames) =>
      range(lastWord, pause).forEach((at) => (frames[at] = Math.round(frames[at] * DRAWL))),
    frames: (starts) => range(starts[0] - ONSET, starts[pause]),
    retune(pitch, starts) {
      const spoken = pitch.subarray(2 * starts[0], 2 * starts[pause]);
      const voiced = spoken.filter((hertz) => hertz > LOWEST_VOICED_HERTZ).toSorted();
      const median = voiced[Math.floor(voiced.length / 2)];
      const rise = 2 * starts[lastWord];
      for (let step = rise; step < pitch.length; step++) {
        const semitones = RISE_SEMITONES * Math.min(1, (step - rise) / RISE_STEPS);
        if (pitch[step] > LOWEST_VOICED_HERTZ) {
          pitch[step] = median * 2 ** (semitones / 12);
        }
      }
    },
  };
}
