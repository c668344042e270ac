import { readFileSync } from "node:fs";
import path from "node:path";

import { InferenceSession, Tensor } from "onnxruntime-node";
import { z } from "zod";

import type { Voice } from "../../content/bank";
import { extractGraph } from "./graph";
import { SOURCES, STUDIO } from "./paths";

/** Samples in one frame, the unit of Kokoro's durations. Pitch has two values a frame. */
export const FRAME = 600;
const STYLE_SIZE = 256;

const MODEL = path.join(SOURCES, "kokoro");
const DURATIONS = "/encoder/Clip_output_0";
const TOKEN_FEATURES = [
  "/encoder/Transpose_output_0",
  "/encoder/text_encoder/Transpose_2_output_0",
];
const FRAME_FEATURES = "/encoder/MatMul_1_output_0";
const PITCH = "/encoder/Reshape_output_0";
const ENERGY = "/encoder/Reshape_1_output_0";
const PROSODY = [FRAME_FEATURES, PITCH, ENERGY];

/** What to say, and the changes to make between the model's stages. */
export interface Script {
  phonemes: string;
  speed: number;
  /** Changes durations in place. Index 0 is the first phoneme. */
  retime?: (frames: Float32Array) => void;
  /** Changes pitch, in hertz, in place. `starts` holds each phoneme's first frame, then the end. */
  retune?: (pitch: Float32Array, starts: number[]) => void;
  /** The frames to turn into sound, which is nine tenths of the work. */
  window: (starts: number[]) => [from: number, to: number];
}

export interface Speech {
  samples: Float32Array;
  /** Each phoneme's first sample by the model's own timing, then the end. */
  starts: number[];
}
export type Speak = (script: Script) => Promise<Speech>;

function sliceTime(tensor: Tensor, from: number, to: number): Tensor {
  const length = tensor.dims[tensor.dims.length - 1];
  const rows = tensor.size / length;
  const data = new Float32Array(rows * (to - from));
  for (let row = 0; row < rows; row++) {
    const values = (tensor.data as Float32Array).subarray(row * length + from, row * length + to);
    data.set(values, row * (to - from));
  }
  return new Tensor(data, tensor.dims.with(-1, to - from));
}

/** A speaker's file has one style for each length of utterance. */
function blendStyle(speakers: Voice["speakers"], tokenCount: number): Tensor {
  const style = new Float32Array(STYLE_SIZE);
  for (const [name, weight] of Object.entries(speakers)) {
    const file = readFileSync(path.join(STUDIO, `node_modules/kokoro-js/voices/${name}.bin`));
    for (let index = 0; index < STYLE_SIZE; index++) {
      style[index] += weight * file.readFloatLE(4 * (tokenCount * STYLE_SIZE + index));
    }
  }
  return new Tensor(style, [1, STYLE_SIZE]);
}

/** Loads Kokoro as three stages (timing, prosody, sound), so that a script can step in between. */
export async function loadKokoro(voice: Voice): Promise<Speak> {
  const { vocab } = z
    .object({ model: z.object({ vocab: z.record(z.string(), z.int()) }) })
    .parse(JSON.parse(readFileSync(path.join(MODEL, "tokenizer.json"), "utf8"))).model;
  const file = readFileSync(path.join(MODEL, "onnx/model.onnx"));
  const stage = (inputs: string[], outputs: string[]) =>
    InferenceSession.create(extractGraph(file, inputs, outputs), { intraOpNumThreads: 1 });
  const timer = await stage(["input_ids", "style", "speed"], [DURATIONS, ...TOKEN_FEATURES]);
  const tuner = await stage(["style", DURATIONS, ...TOKEN_FEATURES], PROSODY);
  const decoder = await stage(["style", ...PROSODY], ["waveform"]);

  return async (script) => {
    const tokens = Array.from(script.phonemes, (symbol) => {
      if (symbol in vocab) {
        return vocab[symbol];
      }
      throw new Error(`Kokoro has no phoneme "${symbol}", in "${script.phonemes}"`);
    });
    const style = blendStyle(voice.speakers, tokens.length);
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

    const [from, to] = script.window(starts).map((frame) => Math.min(Math.max(frame, 0), total));
    const { waveform } = await decoder.run({
      style,
      [FRAME_FEATURES]: sliceTime(prosody[FRAME_FEATURES], from, to),
      [PITCH]: sliceTime(prosody[PITCH], 2 * from, 2 * to),
      [ENERGY]: sliceTime(prosody[ENERGY], 2 * from, 2 * to),
    });
    return {
      samples: waveform.data as Float32Array,
      starts: starts.map((frame) => (frame - from) * FRAME),
    };
  };
}
