import type { Voice } from "../../content/bank";
import type { Line } from "../../content/lines";
import type { Speak } from "./kokoro";
import { CUTS } from "./sounds";
import { finished, say, unfinished } from "./speech";

/** The pace of each take. The listening check tries the later ones when the first is misheard. */
export const TAKES = [1, 0.88, 1.12];

export interface Order extends Pick<Line, "kind" | "keep"> {
  voice: Voice;
  /** The voice's passage and the line, both in Kokoro's symbols. */
  passage: string;
  phonemes: string;
  take: number;
}

export async function perform(speak: Speak, { voice, kind, keep, phonemes, take }: Order) {
  const speed = voice.speed * TAKES[take];
  const script =
    kind === "leadIn"
      ? unfinished(phonemes, speed, voice.carrier.sequel)
      : finished(phonemes, speed, voice.tail);
  const speech = await say(speak, script, voice.carrier);
  return keep ? CUTS[keep](speech) : speech.samples;
}
