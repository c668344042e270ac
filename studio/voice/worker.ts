import type { Voice } from "../../content/bank";
import type { Line } from "../../content/lines";
import { loadKokoro, type Speak } from "./kokoro";
import { decode, encode, master } from "./signal";
import { perform } from "./takes";

export interface Order {
  voice: Voice;
  line: Line;
  take: number;
  recording?: string;
}

/** Words and sounds are copied by the listener, so they keep the high frequencies of /s/ and /f/. */
const KILOBITS: Record<Line["kind"], number> = { word: 32, sound: 48, sentence: 24, leadIn: 24 };

/** In dBFS RMS. Breath alone, made as loud as a vowel, would be harsh. */
const levelOf = ({ keep }: Line) => (keep === "hiss" || keep === "release" ? -26 : -20);

let speak: Speak | undefined;

/** Makes one clip, in a process of the pool. */
export default async function makeClip({ voice, line, take, recording }: Order): Promise<string> {
  const samples = recording
    ? decode(recording)
    : await perform((speak ??= await loadKokoro(voice)), voice, line, take);
  return encode(master(samples, levelOf(line)), KILOBITS[line.kind]).toString("base64");
}
