import type { Voice } from "../../content/bank";
import type { Line } from "../../content/lines";
import type { Speak } from "./kokoro";
import { CUTS } from "./sounds";
import { finished, followed, lifted, say, unfinished } from "./speech";

/** The ways to say a line. The listening check tries the later ones when the first is misheard. */
export const TAKES = [
  { pace: 1, ending: "plain" },
  { pace: 0.8, ending: "followed" },
  { pace: 1.1, ending: "lifted" },
] as const;

export interface Order extends Pick<Line, "kind" | "keep"> {
  voice: Voice;
  /** The voice's passage and the line, both in Kokoro's symbols. */
  passage: string;
  phonemes: string;
  take: number;
}

export async function perform(speak: Speak, { voice, kind, keep, phonemes, take }: Order) {
  const { pace, ending } = TAKES[take];
  const speed = voice.speed * pace;
  const plain = finished(phonemes, speed, voice.tail);
  const script = {
    plain,
    lifted: lifted(plain),
    followed: followed(phonemes, speed, voice.carrier.sequel),
    leadIn: unfinished(phonemes, speed, voice.carrier.sequel),
  }[kind === "leadIn" ? kind : ending];
  const speech = await say(speak, script, voice.carrier);
  return keep ? CUTS[keep](speech) : speech.samples;
}
