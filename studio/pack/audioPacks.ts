import { readFileSync } from "node:fs";

import { sumBy } from "es-toolkit";

import type { ContentPack } from "../../therapy/contentPack";
import { clipFile } from "../voice/store";

/** A browser fetches a whole pack to play one clip. */
const LARGEST_PACK = 2_900_000;

/** Lays each group's clips end to end, in as few packs of about equal size as will hold them. */
export function layOutClips(groups: Record<string, string[]>) {
  const places: ContentPack["clips"] = {};
  const packs = new Map<string, Buffer[]>();
  for (const [group, keys] of Object.entries(groups)) {
    const clips = keys.map((key) => ({ key, bytes: readFileSync(clipFile(key)) }));
    const total = sumBy(clips, ({ bytes }) => bytes.length);
    const share = total / Math.ceil(total / LARGEST_PACK);
    let laid = 0;
    for (const { key, bytes } of clips) {
      const name = `${group}_${Math.floor(laid / share) + 1}`;
      const pack = packs.get(name) ?? [];
      places[key] = [name, sumBy(pack, ({ length }) => length), bytes.length];
      packs.set(name, [...pack, bytes]);
      laid += bytes.length;
    }
  }
  return { places, packs };
}
