import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { isEqual, memoize, xor } from "es-toolkit";
import * as v from "valibot";

import { clipKey } from "../../content/lines";
import { type KeyOf, questionRecords, wordRecord } from "../../content/records";
import { type ContentPack, contentPackSchema } from "../../therapy/contentPack";
import { type Language, LANGUAGES } from "../../therapy/vocabulary";
import { bankOf, faults } from "./banks";

// A failure here is mended in studio/, with `npm run voice` and then `npm run pack`.

const ASSETS = path.join(__dirname, "../../assets/content");
const read = memoize((file: string) => readFileSync(path.join(ASSETS, file)));

const builtAndWritten = memoize((language: Language) => {
  const pack = v.parse(contentPackSchema, JSON.parse(read(`${language}.json`).toString()));
  const bank = bankOf(language);
  const written = new Map<string, string>();
  const keyOf: KeyOf = (line) => {
    const key = clipKey(bank, line);
    written.set(key, line.text);
    return key;
  };
  const questions = questionRecords(bank, keyOf);
  const records = new Map(bank.entries.map((entry) => [entry.id, wordRecord(bank, entry, keyOf)]));
  return { bank, pack, written, questions, records };
});

describe.each(LANGUAGES)("%s", (language) => {
  test("the pack has the written words, in order", () => {
    const { pack, records } = builtAndWritten(language);
    const ids = pack.words.map(({ id }) => id);
    expect(xor(ids, [...records.keys()])).toEqual([]);
    expect(ids).toEqual([...records.keys()]);
  });

  test("each word is packed as it is written, with the clips of its present text", () => {
    const { bank, pack, records } = builtAndWritten(language);
    const stale = faults(bank.entries, ({ id }) => {
      const packed = pack.words.find((word) => word.id === id);
      return packed && !isEqual(packed, records.get(id)) && "changed since it was packed";
    });
    expect(stale).toEqual([]);
  });

  test("the pack has the written questions and test items", () => {
    const { bank, pack, questions } = builtAndWritten(language);
    expect(pack.questions).toEqual(questions.questions);
    expect(pack.sentenceQuestions).toEqual(questions.sentenceQuestions);
    expect(pack.test).toEqual(bank.test);
  });

  test("the pack has a clip for every line, and no others", () => {
    const { pack, written } = builtAndWritten(language);
    const unmatched = xor([...written.keys()], Object.keys(pack.clips));
    expect(unmatched.map((key) => written.get(key) ?? key)).toEqual([]);
  });

  test("every clip is a whole m4a file within its audio pack", () => {
    const { pack } = builtAndWritten(language);
    const broken = Object.entries(pack.clips).filter(([, [name, offset, length]]) => {
      const clip = read(`audio/${name}.clips`).subarray(offset, offset + length);
      const sound = clip.indexOf("mdat") - 4;
      const isWhole = sound > 0 && sound + clip.readUInt32BE(sound) === clip.length;
      return clip.toString("ascii", 4, 8) !== "ftyp" || !isWhole;
    });
    expect(broken).toEqual([]);
  });

  test.each([
    ["pictures.ts", (pack: ContentPack) => pack.words.map(({ image }) => image)],
    [
      `${language}.ts`,
      (pack: ContentPack) => Object.values(pack.clips).map(([name]) => `audio/${name}.clips`),
    ],
  ])("%s bundles every file that the pack names, and each one exists", (module, filesOf) => {
    const files = filesOf(builtAndWritten(language).pack);
    const missing = [...new Set(files)].filter(
      (file) => !existsSync(path.join(ASSETS, file)) || !read(module).includes(`("./${file}")`)
    );
    expect(missing).toEqual([]);
  });
});
