import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { range } from "es-toolkit";
import { InferenceSession, Tensor } from "onnxruntime-node";
import * as v from "valibot";

import type { Voice } from "../../content/bank";
import { integer } from "../../therapy/schemas";
import { extractGraph, findTensors } from "./graph";
import { SOURCES, STUDIO } from "./paths";

/** Samples in one frame, the unit of Kokoro's durations. Pitch has two values a frame. */
export const FRAME = 600;
const STYLE_SIZE = 256;
const LONGEST_UTTERANCE = 510;

const MODEL = path.join(SOURCES, "kokoro");
const SPEAKERS = path.join(STUDIO, "node_modules/kokoro-js/voices");
const DURATIONS = "/encoder/Clip_output_0";
const TOKEN_FEATURES = [
  "/encoder/Transpose_output_0",
  "/encoder/text_encoder/Transpose_2_output_0",
];
const FRAME_FEATURES = "/encoder/MatMul_1_output_0";
const PITCH = "/encoder/Reshape_output_0";
const ENERGY = "/encoder/Reshape_1_output_0";
const PROSODY = [FRAME_FEATURES, PITCH, ENERGY];
const STATISTICS = /^\/decoder\/.*\/ReduceMean/;

/** What to say, and the changes to make between the model's stages. */
export interface Script {
  phonemes: string;
  speed: number;
  /** Changes durations in place. Index 0 is the first phoneme. */
  retime?: (frames: Float32Array) => void;
  /** Changes pitch, in hertz, in place. `starts` holds each phoneme's first frame, then the end. */
  retune?: (pitch: Float32Array, starts: number[]) => void;
  /** The frames to turn into sound, which is nine tenths of the work. */
  frames: (starts: number[]) => number[];
}

export interface Speech {
  samples: Float32Array;
  /** Each phoneme's first sample by the model's own timing, then the end. */
  starts: number[];
}
export type Speak = (script: Script) => Promise<Speech>;

function pickFrames(tensor: Tensor, steps: number[]): Tensor {
  const length = tensor.dims[tensor.dims.length - 1];
  const rows = range(0, tensor.size, length);
  const data = rows.flatMap((row) => steps.map((step) => Number(tensor.data[row + step])));
  return new Tensor(Float32Array.from(data), tensor.dims.with(-1, steps.length));
}

/** A speaker's file has one style for each length of utterance. A pattern's matches share its weight. */
function blendStyles(speakers: Voice["speakers"]): Float32Array {
  const styles = new Float32Array(STYLE_SIZE * LONGEST_UTTERANCE);
  for (const [pattern, weight] of Object.entries(speakers)) {
    const names = readdirSync(SPEAKERS).filter((name) => name.match(`^${pattern}\\.bin$`));
    if (names.length === 0) {
      throw new Error(`Kokoro has no speaker "${pattern}"`);
    }
    for (const file of names.map((name) => readFileSync(path.join(SPEAKERS, name)))) {
      styles.forEach((_, at) => (styles[at] += (weight / names.length) * file.readFloatLE(4 * at)));
    }
  }
  return styles;
}

/**
 * Loads Kokoro as three stages (timing, prosody, sound), so that a script can step in between.
 * The last stage normalizes each layer over the whole utterance, which makes it invent sounds to
 * fill out a short one. So it is given the statistics of a long `passage` in place of its own.
 */
export async function loadKokoro(speakers: Voice["speakers"], passage: string): Promise<Speak> {
  const { vocab } = v.parse(
    v.object({ model: v.object({ vocab: v.record(v.string(), integer) }) }),
    JSON.parse(readFileSync(path.join(MODEL, "tokenizer.json"), "utf8"))
  ).model;
  const file = readFileSync(path.join(MODEL, "onnx/model.onnx"));
  const stage = (inputs: string[], outputs: string[]) =>
    InferenceSession.create(extractGraph(file, inputs, outputs), { intraOpNumThreads: 1 });
  const statistics = findTensors(file, STATISTICS);
  const timer = await stage(["input_ids", "style", "speed"], [DURATIONS, ...TOKEN_FEATURES]);
  const tuner = await stage(["style", DURATIONS, ...TOKEN_FEATURES], PROSODY);
  const styles = blendStyles(speakers);

  async function plan(script: Omit<Script, "frames">) {
    const tokens = Array.from(script.phonemes, (symbol) => {
      if (symbol in vocab) {
        return vocab[symbol];
      }
      throw new Error(`Kokoro has no phoneme "${symbol}", in "${script.phonemes}"`);
    });
    const row = tokens.length * STYLE_SIZE;
    const style = new Tensor(styles.slice(row, row + STYLE_SIZE), [1, STYLE_SIZE]);
    const timing = await timer.run({
      input_ids: new Tensor(BigInt64Array.from([0, ...tokens, 0], BigInt), [1, tokens.length + 2]),
      style,
      speed: new Tensor(Float32Array.of(script.speed)),
    });
    const durations = timing[DURATIONS].data as Float32Array;
    script.retime?.(durations.subarray(1));
    let total = 0;
    const starts = Array.from(durations, (frames) => (total += frames)).slice(0, -1);

    const prosody = await tuner.run({ ...timing, style });
    script.retune?.(prosody[PITCH].data as Float32Array, starts);
    return { style, prosody, starts, total };
  }

  const typical = await plan({ phonemes: passage, speed: 1 });
  const surveyor = await stage(["style", ...PROSODY], statistics);
  const surveyed = await surveyor.run({ ...typical.prosody, style: typical.style });
  await surveyor.release();
  const decoder = await stage(["style", ...PROSODY, ...statistics], ["waveform"]);

  return async (script) => {
    const { prosody, starts, total } = await plan(script);
    const frames = script.frames(starts).filter((frame) => frame >= 0 && frame < total);
    const halfFrames = frames.flatMap((frame) => [2 * frame, 2 * frame + 1]);
    const { waveform } = await decoder.run({
      ...surveyed,
      style: typical.style,
      [FRAME_FEATURES]: pickFrames(prosody[FRAME_FEATURES], frames),
      [PITCH]: pickFrames(prosody[PITCH], halfFrames),
      [ENERGY]: pickFrames(prosody[ENERGY], halfFrames),
    });
    return {
      samples: waveform.data as Float32Array,
      starts: starts.map((start) => frames.filter((frame) => frame < start).length * FRAME),
    };
  };
}
