import { maxBy, mean, range } from "es-toolkit";

import type { Sound } from "../../content/bank";
import type { Speech } from "./kokoro";
import { fade, loudest, loudness, milliseconds, quietest } from "./signal";

const GRAIN = milliseconds(24);
const HOP = GRAIN / 2;
const HELD = milliseconds(450);

const taper = (at: number) => Math.sin((Math.PI * at) / GRAIN);
const swell = (samples: Float32Array) => fade(samples, milliseconds(60), milliseconds(110));

/** Lengthens noise with grains from random places, since a loop would buzz. */
function scatter(noise: Float32Array, length: number): Float32Array {
  const result = new Float32Array(length + GRAIN);
  for (const to of range(0, length, HOP)) {
    const from = Math.floor(Math.random() * (noise.length - GRAIN));
    const gain = loudness(noise) / loudness(noise.subarray(from, from + GRAIN));
    for (let at = 0; at < GRAIN; at++) {
      result[to + at] += gain * noise[from + at] * taper(at);
    }
  }
  return result;
}

/** Replays a voiced sound at the pace that `source` sets, joining its grains in phase. */
function stretch(samples: Float32Array, length: number, source: (at: number) => number) {
  const grain = (middle: number) => samples.subarray(middle - HOP, middle + HOP);
  const reach = milliseconds(6);
  const result = new Float32Array(length + GRAIN);
  let middle = Math.round(source(0));
  for (const to of range(0, length, HOP)) {
    const natural = grain(middle + HOP);
    const likeness = (place: number) =>
      grain(place).reduce((sum, sample, at) => sum + sample * natural[at], 0) /
      loudness(grain(place));
    const wanted = Math.max(HOP + reach, Math.round(source(to)));
    middle = maxBy(range(wanted - reach, wanted + reach), likeness) ?? wanted;
    grain(middle).forEach((sample, at) => (result[to + at] += sample * taper(at) ** 2));
  }
  return result;
}

// Sound runs a phoneme ahead of Kokoro's timing: a consonant's listed start is where it opens.
const hiss = ({ samples, starts: [vowel] }: Speech) =>
  swell(scatter(samples.subarray(vowel - milliseconds(95), vowel - milliseconds(20)), HELD));

const hum = ({ samples, starts: [vowel] }: Speech) =>
  swell(stretch(samples, HELD, (at) => vowel - milliseconds(70 - (35 * at) / HELD)));

export const CUTS: Record<NonNullable<Sound["keep"]>, (speech: Speech) => Float32Array> = {
  hiss,
  hum,

  held({ samples }) {
    const { at: peak } = loudest(samples);
    return swell(stretch(samples, HELD, (at) => peak + milliseconds((30 * at) / HELD - 15)));
  },

  buzz({ samples, starts }) {
    const reach = milliseconds(0.5);
    const voicing = samples.map((_, at) =>
      mean([...samples.subarray(Math.max(0, at - reach), at + reach)])
    );
    const noise = hiss({ samples: samples.map((sample, at) => sample - voicing[at]), starts });
    return hum({ samples: voicing, starts }).map((sample, at) => sample + noise[at]);
  },

  stretched({ samples, starts: [vowel] }) {
    const onset = milliseconds(300);
    const source = (at: number) => vowel + (at - onset) / (at < onset ? 3 : 1);
    const early = (at: number) => source(at) - milliseconds(20);
    return swell(stretch(samples, onset + milliseconds(150), early));
  },

  clipped: ({ samples, starts: [vowel] }) =>
    fade(samples.subarray(0, vowel + milliseconds(60)), 1, milliseconds(60)),

  vowel: ({ samples, starts: [, closure] }) =>
    fade(samples.subarray(0, closure - milliseconds(20)), 1, milliseconds(60)),

  release: ({ samples, starts }) => {
    const [closure, opening] = starts.slice(-4);
    return samples.subarray(quietest(samples, closure, opening).at);
  },
};
