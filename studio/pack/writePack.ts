import { existsSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";

import { groupBy, uniq } from "es-toolkit";
import * as v from "valibot";

import type { Bank } from "../../content/bank";
import { audioOf } from "../../content/records";
import { contentPackSchema, type PackWord } from "../../therapy/contentPack";
import { type Category, LANGUAGES } from "../../therapy/vocabulary";
import { catalog } from "../voice/catalog";
import { ASSETS, writeWhole } from "../voice/paths";
import { audioPackFile, hasClip, packFile, readPacked } from "../voice/store";
import { layOutClips } from "./audioPacks";
import { languageModule, packJson, picturesModule } from "./output";

/** Categories too small to fill an audio pack go in with a neighbor. */
const PACKED_WITH: Partial<Record<Category, string>> = {
  drinks: "food",
  care: "health",
  people: "places",
  actions: "shared",
  qualities: "shared",
};

/** What can ship of a word: all of it, all but Describe, or nothing. */
function finished(word: PackWord): PackWord[] {
  if (!existsSync(path.join(ASSETS, word.image))) {
    console.warn(`Left out ${word.id}: no picture`);
    return [];
  }
  if (!audioOf([word, ...word.cues]).every(hasClip)) {
    console.warn(`Left out ${word.id}: clips are missing`);
    return [];
  }
  if (!audioOf(word.prompts).every(hasClip)) {
    console.warn(`Left ${word.id} out of Describe: clips are missing`);
    return [{ ...word, parts: word.parts.filter((part) => part !== "describe"), prompts: [] }];
  }
  return [word];
}

function writeAudioPacks(language: string, packs: Map<string, Buffer[]>) {
  packs.forEach((clips, name) => writeWhole(audioPackFile(name), Buffer.concat(clips)));
  readdirSync(path.join(ASSETS, "audio"))
    .map((file) => path.basename(file, ".clips"))
    .filter((name) => name.startsWith(`${language}_`) && !packs.has(name))
    .forEach((name) => rmSync(audioPackFile(name), { force: true }));
}

/** Writes a language's finished words and their audio into assets/content. */
export function writePack(bank: Bank) {
  const { language, test, speakers } = bank;
  const { clips, questions, words: written } = catalog(bank);
  const words = written.flatMap(finished);
  const common = clips.filter(({ role }) => role === "sound" || role === "question");
  const unready = [
    ...test.filter((id) => !words.some((word) => word.id === id)),
    ...common.filter(({ key }) => !hasClip(key)).map(({ line }) => line.text),
  ];
  if (unready.length > 0) {
    throw new Error(`A pack needs every test item, sound and question: ${unready.join(", ")}`);
  }

  const homes = new Map(common.map(({ key }) => [key, "shared"]));
  for (const word of words) {
    const home = PACKED_WITH[word.category] ?? word.category;
    for (const key of audioOf([word, ...word.cues, ...word.prompts])) {
      homes.set(key, (homes.get(key) ?? home) === home ? home : "shared");
    }
  }
  const { places, packs } = layOutClips(
    groupBy([...homes.keys()], (key) => `${language}_${homes.get(key)}`)
  );
  const pack = v.parse(contentPackSchema, {
    language,
    words,
    test,
    ...questions,
    speakers,
    clips: places,
  });

  writeAudioPacks(language, packs);
  writeWhole(packFile(language), packJson(pack));
  writeWhole(path.join(ASSETS, `${language}.ts`), languageModule(language, [...packs.keys()]));
  const images = LANGUAGES.flatMap((other) => readPacked(other).words.map(({ image }) => image));
  writeWhole(path.join(ASSETS, "pictures.ts"), picturesModule(uniq(images).toSorted()));
  console.log(`Packed ${words.length} of ${written.length} words, with ${homes.size} clips`);
}
