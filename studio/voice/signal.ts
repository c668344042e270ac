import { execFileSync } from "node:child_process";
import { readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const SAMPLE_RATE = 24_000;
const PEAK_DB = -1;
const RAW = ["-f", "f32le", "-ar", String(SAMPLE_RATE), "-ac", "1"];

export const milliseconds = (time: number) => Math.round((time * SAMPLE_RATE) / 1000);
const decibels = (level: number) => 10 ** (level / 20);

export const loudness = (samples: Float32Array) =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

/** Overlapping 15 ms slices, 5 ms apart, each with its middle sample's position and its level. */
function slices(samples: Float32Array, from = 0, to = samples.length) {
  const half = milliseconds(7.5);
  const found = [];
  for (let at = from + half; at + half <= Math.min(to, samples.length); at += milliseconds(5)) {
    const slice = samples.subarray(at - half, at + half);
    found.push({ at, slice, level: loudness(slice) });
  }
  return found;
}

export const quietest = (samples: Float32Array, from: number, to: number) =>
  slices(samples, from, to).reduce((best, next) => (next.level < best.level ? next : best));

export const loudest = (samples: Float32Array) =>
  slices(samples).reduce((best, next) => (next.level > best.level ? next : best));

export const fade = (samples: Float32Array, rise: number, fall = rise) =>
  samples.map((sample, at) => sample * Math.min(1, at / rise, (samples.length - 1 - at) / fall));

/** Drops the silence at both ends. The threshold is low enough to keep a faint /f/ or /θ/. */
function trim(samples: Float32Array): Float32Array {
  const threshold = loudest(samples).level * decibels(-44);
  const heard = slices(samples).filter(({ level }) => level > threshold);
  if (heard.length === 0) {
    throw new Error("The clip is silent");
  }
  const margin = milliseconds(20);
  return samples.subarray(Math.max(0, heard[0].at - margin), heard[heard.length - 1].at + margin);
}

/** Lifts faint sounds, such as a last /s/, by a fifth of their distance below the loudest. */
function compress(samples: Float32Array): Float32Array {
  const smooth = (values: Float32Array) => {
    let mean = 0;
    return values.map((value) => (mean += (value - mean) / milliseconds(10))).toReversed();
  };
  const power = smooth(smooth(samples.map((sample) => sample * sample)));
  const floor = loudest(samples).level * decibels(-35);
  return samples.map((sample, at) => sample / Math.max(floor, Math.sqrt(power[at])) ** 0.2);
}

/** Trims and levels a clip, and pads it because Bluetooth swallows the ends of short sounds. */
export function master(samples: Float32Array, level: number): Float32Array {
  const speech = fade(compress(trim(samples)), milliseconds(8));
  const peak = speech.reduce((highest, sample) => Math.max(highest, Math.abs(sample)), 0);
  const gain = Math.min(decibels(level) / loudness(speech), decibels(PEAK_DB) / peak);
  const padding = milliseconds(80);
  const padded = new Float32Array(speech.length + 2 * padding);
  padded.set(speech, padding);
  return padded.map((sample) => sample * gain);
}

/** Samples as a whole m4a file. ffmpeg must seek to finish one, so it cannot write to a pipe. */
export function encode(samples: Float32Array, kilobits: number): Buffer {
  const file = path.join(tmpdir(), `sayable-${process.pid}.m4a`);
  const format = ["-c:a", "aac", "-b:a", `${kilobits}k`, "-bitexact", "-movflags", "+faststart"];
  execFileSync("ffmpeg", ["-v", "error", "-y", ...RAW, "-i", "-", ...format, file], {
    input: samples,
  });
  const bytes = readFileSync(file);
  rmSync(file);
  return bytes;
}

export const samplesOf = (bytes: Buffer) => new Float32Array(new Uint8Array(bytes).buffer);

export function decode(file: string): Float32Array {
  const bytes = execFileSync("ffmpeg", ["-v", "error", "-i", file, ...RAW, "-"], {
    maxBuffer: Infinity,
  });
  return samplesOf(bytes);
}
