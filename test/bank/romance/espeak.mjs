// Prints eSpeak NG's phones for each line of its input. It is a process of its own because Jest
// cannot load the package, an ES module that reads its data through import.meta.
import { readFileSync } from "node:fs";

import load from "@echogarden/espeak-ng-emscripten";

const espeak = await load();
const worker = new espeak.eSpeakNGWorker();
worker.set_voice(process.argv[2]);

function phonesOf(text) {
  const { ptr: start } = worker.convert_to_phonemes(text, true);
  return new TextDecoder().decode(espeak.HEAPU8.subarray(start, espeak.HEAPU8.indexOf(0, start)));
}

console.log(readFileSync(0, "utf8").split("\n").map(phonesOf).join("\n"));
