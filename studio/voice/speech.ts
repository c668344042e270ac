import { clamp, median, range } from "es-toolkit";

import type { Voice } from "../../content/bank";
import { FRAME, type Script, type Speak, type Speech } from "./kokoro";
import { fade, milliseconds } from "./signal";

/** Every utterance opens with silence. */
const SILENT_FRAMES = [0, 1];
/** Sound runs a phoneme ahead of the model's timing, so the space before a line holds its onset. */
const ONSET = 4;
const OPENING_VOWEL = /^[ˈˌ]?[aeiouyæɐɑɔəɛɜɪøœʊʌAIOWY]/;
const MARK = /[ˈˌ\p{Mark}]/u;
const LEAST_LAST_PHONEME = 5;
const DRAWL = 1.3;
const LOWEST_VOICED_HERTZ = 60;
const RISE_SEMITONES = 2;
const RISE_STEPS = milliseconds(300) / (FRAME / 2);

const withStop = (phonemes: string) => (/[.?!]$/.test(phonemes) ? phonemes : `${phonemes}.`);
const isVoiced = (hertz: number) => hertz > LOWEST_VOICED_HERTZ;
const medianPitch = (pitch: Float32Array) => median([...pitch].filter(isVoiced));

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
  // The carrier's voicing, left in its closure, would turn a /p/ into a /b/.
  const isVoiceless = /^[ptk]/.test(script.phonemes);
  const { samples, starts } = await speak({
    phonemes: `${carrier.phonemes} ${script.phonemes}`,
    speed: script.speed,
    retime(frames) {
      frames.set([carrier.pause, ONSET], space - 1);
      script.retime?.(frames.subarray(first));
    },
    retune(pitch, all) {
      script.retune?.(pitch, all.slice(first));
      if (isVoiceless) {
        pitch.fill(0, 2 * all[space], 2 * all[first]);
      }
    },
    frames: (all) => [...SILENT_FRAMES, ...script.frames(all.slice(first))],
  });
  const cut = starts[space] + (isVoiceless ? (ONSET / 2) * FRAME : 0);
  // A vowel that starts abruptly is heard as having a stop before it.
  const rise = OPENING_VOWEL.test(script.phonemes) ? ONSET * FRAME : FRAME;
  return {
    samples: fade(samples.subarray(cut), rise, milliseconds(60)),
    starts: starts.slice(first).map((start) => start - cut),
  };
}

export const finished = (phonemes: string, speed: number, tail: number): Script => ({
  phonemes: withStop(phonemes),
  speed,
  frames(starts) {
    const [last, stop] = starts.slice(-3);
    return range(starts[0] - ONSET, Math.max(stop + tail, last + LEAST_LAST_PHONEME));
  },
});

/** With a sequel that is never voiced, the last syllable stays crisp. */
export const followed = (phonemes: string, speed: number, sequel: string): Script => ({
  phonemes: `${withStop(phonemes)} ${sequel}`,
  speed,
  frames: (starts) => range(starts[0] - ONSET, starts[withStop(phonemes).length - 1] + 1),
});

/** Halves every fall below the median pitch, since a low ending creaks. */
export const lifted = (script: Script): Script => ({
  ...script,
  retune(pitch) {
    const middle = medianPitch(pitch);
    pitch.set(
      pitch.map((hertz) => (isVoiced(hertz) ? Math.max(hertz, (hertz + middle) / 2) : hertz))
    );
  },
});

/** One slow fall that stays above the median pitch, like a word read from a list. */
export const recited = (script: Script): Script => ({
  ...script,
  retune(pitch, starts) {
    const middle = medianPitch(pitch);
    const [from, to] = [starts[0], starts[starts.length - 2]].map((frame) => 2 * frame);
    const fallen = (step: number) => clamp((step - from) / (to - from), 0, 1);
    pitch.set(
      pitch.map((hertz, step) => (isVoiced(hertz) ? middle * (1.3 - 0.27 * fallen(step)) : hertz))
    );
  },
});

/** Gives every phoneme the same time, so that none is swallowed and none drawn out into two. */
export const evened = (script: Script): Script => ({
  ...script,
  retime(frames) {
    const lengths = Array.from(script.phonemes.slice(0, -2), (symbol) =>
      MARK.test(symbol) ? 2 : 3
    );
    frames.set([...lengths, LEAST_LAST_PHONEME]);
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
      const middle = medianPitch(pitch.subarray(2 * starts[0], 2 * starts[pause]));
      const rise = 2 * starts[lastWord];
      for (let step = rise; step < pitch.length; step++) {
        const semitones = RISE_SEMITONES * Math.min(1, (step - rise) / RISE_STEPS);
        if (isVoiced(pitch[step])) {
          pitch[step] = middle * 2 ** (semitones / 12);
        }
      }
    },
  };
}
