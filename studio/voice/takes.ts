import type { Voice } from "../../content/bank";
import type { Line } from "../../content/lines";
import type { Script, Speak } from "./kokoro";
import { CUTS } from "./sounds";
import { evened, finished, followed, lifted, recited, say, unfinished } from "./speech";

type Take = (phonemes: string, voice: Voice) => Script;

const unstressed = (phonemes: string) => phonemes.replace(/[ˈˌ]/g, "");

/** The ways to say a line. The listening check tries the later ones when the first is misheard. */
export const TAKES: Take[] = [
  (phonemes, { speed, tail }) => finished(phonemes, speed, tail),
  (phonemes, { speed, carrier }) => followed(phonemes, speed * 0.8, carrier.sequel),
  (phonemes, { speed, tail }) => lifted(finished(phonemes, speed * 1.1, tail)),
  (phonemes, { speed }) => recited(evened(finished(phonemes, speed, 0))),
  (phonemes, { speed, tail }) => finished(unstressed(phonemes), speed, tail),
  (phonemes, { speed, tail }) => recited(finished(phonemes, speed, tail)),
  (phonemes, { speed }) => evened(finished(unstressed(phonemes), speed, 0)),
];

/** The takes after these suit only a single word. */
export const SENTENCE_TAKES = 3;

export interface Order extends Pick<Line, "kind" | "keep"> {
  voice: Voice;
  /** The voice's passage and the line, both in Kokoro's symbols. */
  passage: string;
  phonemes: string;
  take: number;
}

export async function perform(speak: Speak, { voice, kind, keep, phonemes, take }: Order) {
  const whole = TAKES[take](phonemes, voice);
  const script =
    kind === "leadIn" ? unfinished(phonemes, whole.speed, voice.carrier.sequel) : whole;
  const speech = await say(speak, script, voice.carrier);
  return keep ? CUTS[keep](speech) : speech.samples;
}
