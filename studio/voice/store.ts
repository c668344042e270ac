import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import * as v from "valibot";

import { integer } from "../../therapy/schemas";
import type { Language } from "../../therapy/vocabulary";
import { ASSETS, CACHE, writeWhole } from "./paths";

export const clipFile = (key: string) => path.join(CACHE, "clips", `${key}.m4a`);
export const hasClip = (key: string) => existsSync(clipFile(key));
export const packFile = (language: Language) => path.join(ASSETS, `${language}.json`);
export const audioPackFile = (name: string) => path.join(ASSETS, "audio", `${name}.clips`);

/** Only the parts that the studio reuses, so that a pack from before a schema change still reads. */
const packedSchema = v.object({
  words: v.array(v.object({ image: v.string() })),
  clips: v.record(v.string(), v.strictTuple([v.string(), integer, integer])),
});

export const readPacked = (language: Language): v.InferOutput<typeof packedSchema> =>
  existsSync(packFile(language))
    ? v.parse(packedSchema, JSON.parse(readFileSync(packFile(language), "utf8")))
    : { words: [], clips: {} };

/** Fills the cache from the committed packs, so that a new machine makes only what changed. */
export function restoreClips(language: Language) {
  const places = Object.entries(readPacked(language).clips);
  const packs = new Map<string, Buffer>();
  for (const [key, [name, offset, length]] of places) {
    if (hasClip(key)) {
      continue;
    }
    const pack = packs.get(name) ?? readFileSync(audioPackFile(name));
    packs.set(name, pack);
    writeWhole(clipFile(key), pack.subarray(offset, offset + length));
  }
}
