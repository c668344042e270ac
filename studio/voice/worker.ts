import { loadKokoro, type Speak } from "./kokoro";
import { type Order, perform } from "./takes";

let speak: Speak | undefined;

/** Says one line, in a process of the pool, and answers with its samples. */
export default async function sayLine(order: Order): Promise<string> {
  speak ??= await loadKokoro(order.voice.speakers, order.passage);
  return Buffer.copyBytesFrom(await perform(speak, order)).toString("base64");
}
