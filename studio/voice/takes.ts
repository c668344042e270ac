import type { Voice } from "../../content/bank";
import type { Line } from "../../content/lines";
import type { Speak } from "./kokoro";
import { phonemize } from "./phonemes";
import { CUTS } from "./sounds";
import { sayLeadIn, saySentence, sayWord } from "./speech";

/** The ways to say a line. The listening check tries the later ones when the first is misheard. */
export const TAKES = [
  { pace: 1, carrier: false },
  { pace: 0.88, carrier: true },
  { pace: 1.12, carrier: true },
];

export async function perform(speak: Speak, voice: Voice, line: Line, take: number) {
  const { pace, carrier } = TAKES[take];
  const phonemes = phonemize(line, voice);
  const speed = voice.speed * pace;
  if (line.kind === "leadIn") {
    return (await sayLeadIn(speak, phonemes, speed, voice.carrier)).samples;
  }
  if (line.kind === "sentence" && !carrier) {
    return (await saySentence(speak, phonemes, speed)).samples;
  }
  const speech = await sayWord(speak, phonemes, speed, voice.carrier);
  return line.keep ? CUTS[line.keep](speech) : speech.samples;
}
