import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { isEqual, uniqWith } from "es-toolkit";
import { parse } from "yaml";
import * as v from "valibot";

import { completeRecord, integer, positiveInteger } from "../therapy/schemas";
import {
  CATEGORIES,
  type Category,
  type Language,
  MEANING_PROMPTS,
  PROMPTS,
  SENTENCE_PROMPTS,
  TEST_LENGTH,
  type WordType,
} from "../therapy/vocabulary";

const text = v.pipe(v.string(), v.trim(), v.nonEmpty());
const concept = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/));

const wordSchema = v.strictObject({
  text: v.optional(text),
  accepted: v.optional(v.array(text), []),
  syllables: positiveInteger,
  phonemes: v.optional(text),
});

const nounSchema = v.pipe(
  v.strictObject({
    ...wordSchema.entries,
    gender: v.optional(v.picklist(["m", "f"])),
    article: v.optional(text),
    firstSound: text,
    lastSound: text,
    rhyme: v.optional(text),
    nearRhyme: v.optional(text),
    describe: text,
    sentence: text,
    phrase: text,
    answers: v.record(v.picklist(MEANING_PROMPTS), text),
    person: v.optional(v.literal(true)),
  }),
  v.check((noun) => !(noun.rhyme && noun.nearRhyme), "Give a rhyme or a nearRhyme, not both")
);

const soundSchema = v.strictObject({
  shown: text,
  phonemes: text,
  /** Which part of the spoken `phonemes` is the sound. Left out, all of it is. */
  keep: v.optional(
    v.picklist(["hiss", "hum", "buzz", "held", "stretched", "clipped", "release", "vowel"])
  ),
});
const soundsSchema = v.record(
  text,
  v.union([
    v.strictObject({ first: soundSchema, last: soundSchema }),
    v.pipe(
      soundSchema,
      v.transform((sound) => ({ first: sound, last: sound }))
    ),
  ])
);

const promptsSchema = v.strictObject({
  questions: completeRecord(PROMPTS, text),
  personQuestions: v.record(v.picklist(PROMPTS), text),
  sentenceQuestions: completeRecord(SENTENCE_PROMPTS, text),
  syllables: v.array(text),
  noRhyme: text,
});

const voiceSchema = v.strictObject({
  edition: integer,
  speakers: v.record(text, v.number()),
  speed: v.pipe(v.number(), v.gtValue(0)),
  espeak: text,
  passage: text,
  carrier: v.strictObject({ phonemes: text, pause: positiveInteger, sequel: text }),
  tail: integer,
  rewrites: v.optional(v.array(v.strictTuple([v.string(), v.string()])), []),
  respellings: v.optional(v.record(text, text), {}),
});

const recordingsSchema = v.record(
  text,
  v.strictObject({ file: text, author: text, license: text })
);

type Written =
  | ({ type: "noun" } & v.InferOutput<typeof nounSchema>)
  | ({ type: "verb" | "adjective" } & v.InferOutput<typeof wordSchema>);
export type Entry = Written & { id: string; text: string; category: Category; file: string };
export type Noun = Extract<Entry, { type: "noun" }>;
export type Sound = v.InferOutput<typeof soundSchema>;
export type Voice = v.InferOutput<typeof voiceSchema>;
export type Bank = ReturnType<typeof readBank>;

const wordId = (type: WordType, key: string) => `${type[0]}_${key.replaceAll("-", "_")}`;

function readYaml<Value>(file: string, schema: v.GenericSchema<unknown, Value>): Value {
  try {
    return v.parse(schema, parse(readFileSync(file, "utf8")));
  } catch (error) {
    const reason = v.isValiError(error) ? v.summarize(error.issues) : String(error);
    throw new Error(`${file}\n${reason}`, { cause: error });
  }
}

function readTheme(file: string, category: Category): Record<string, Written> {
  const type = category === "actions" ? "verb" : category === "qualities" ? "adjective" : "noun";
  const schema: v.GenericSchema<unknown, Written> =
    type === "noun"
      ? v.pipe(
          nounSchema,
          v.transform((noun): Written => ({ ...noun, type }))
        )
      : v.pipe(
          wordSchema,
          v.transform((word): Written => ({ ...word, type }))
        );
  return readYaml(file, v.record(concept, schema));
}

function readCategory(folder: string, category: Category): Entry[] {
  if (!existsSync(path.join(folder, category))) {
    return [];
  }
  const themes = readdirSync(path.join(folder, category)).filter((name) => name.endsWith(".yaml"));
  return themes.toSorted().flatMap((theme) => {
    const file = `${category}/${theme}`;
    return Object.entries(readTheme(path.join(folder, file), category)).map(([key, written]) => ({
      ...written,
      id: wordId(written.type, key),
      text: written.text ?? key.replaceAll("-", " "),
      category,
      file,
    }));
  });
}

/** People's recordings, by the text that each one says, and who to credit for them. */
function readRecordings(folder: string) {
  const list = path.join(folder, "credits.yaml");
  const recordings = existsSync(list) ? Object.entries(readYaml(list, recordingsSchema)) : [];
  return {
    recordings: new Map(recordings.map(([said, { file }]) => [said, path.join(folder, file)])),
    speakers: uniqWith(
      recordings.map(([, { author, license }]) => ({ author, license })),
      isEqual
    ),
  };
}

/** Everything written for one language. Entries are in pack order: category, file, entry. */
export function readBank(content: string, language: Language) {
  const folder = path.join(content, language);
  const test = readYaml(
    path.join(folder, "test.yaml"),
    v.pipe(v.array(concept), v.length(TEST_LENGTH))
  );
  return {
    language,
    entries: CATEGORIES.flatMap((category) => readCategory(folder, category)),
    test: test.map((key) => wordId("noun", key)),
    sounds: readYaml(path.join(folder, "sounds.yaml"), soundsSchema),
    prompts: readYaml(path.join(folder, "prompts.yaml"), promptsSchema),
    voice: readYaml(path.join(folder, "voice.yaml"), voiceSchema),
    ...readRecordings(path.join(folder, "recordings")),
  };
}
