import Tinypool from "tinypool";

import type { Bank } from "../../content/bank";
import type { Line } from "../../content/lines";
import type { Clip } from "./catalog";
import { phonemize } from "./phonemes";
import { decode, encode, master, samplesOf } from "./signal";
import type { Order } from "./takes";

/** Words and sounds are copied by the listener, so they keep the high frequencies of /s/ and /f/. */
const KILOBITS: Record<Clip["role"], number> = {
  sound: 48,
  word: 32,
  question: 22,
  cue: 22,
  answer: 22,
};

/** In dBFS RMS. Breath alone, made as loud as a vowel, would be harsh. */
const levelOf = ({ keep }: Line) => (keep === "hiss" || keep === "release" ? -26 : -20);

/**
 * A pool of single-threaded processes, which make more clips a minute than threads of one do. They
 * are too large to fork quickly, so espeak and ffmpeg are started from here.
 */
export function openBooth({ voice, recordings }: Bank, jobs: number) {
  const pool = new Tinypool({
    filename: new URL("worker.ts", import.meta.url).href,
    runtime: "child_process",
    execArgv: process.execArgv,
    minThreads: jobs,
    maxThreads: jobs,
  });
  const passage = phonemize({ text: voice.passage }, voice);

  async function say(line: Line, take: number): Promise<Float32Array> {
    const order: Order = { ...line, voice, passage, phonemes: phonemize(line, voice), take };
    return samplesOf(Buffer.from(await pool.run(order), "base64"));
  }

  return {
    async make({ line, role }: Clip, take = 0): Promise<Buffer> {
      const recording = recordings.get(line.text);
      const samples = recording ? decode(recording) : await say(line, take);
      return encode(master(samples, levelOf(line)), KILOBITS[role]);
    },
    close: () => pool.destroy(),
  };
}
