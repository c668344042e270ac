import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { isEqual, uniqWith } from "es-toolkit";
import { parse } from "yaml";
import { z } from "zod";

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

const text = z.string().trim().min(1);
const concept = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

const wordSchema = z.strictObject({
  text: text.optional(),
  accepted: z.array(text).default([]),
  syllables: z.int().min(1),
  phonemes: text.optional(),
});

const nounSchema = wordSchema
  .extend({
    gender: z.enum(["m", "f"]).optional(),
    article: text.optional(),
    firstSound: text,
    lastSound: text,
    rhyme: text.optional(),
    nearRhyme: text.optional(),
    describe: text,
    sentence: text,
    phrase: text,
    answers: z.partialRecord(z.enum(MEANING_PROMPTS), text),
    person: z.literal(true).optional(),
  })
  .refine((noun) => !(noun.rhyme && noun.nearRhyme), "Give a rhyme or a nearRhyme, not both");

const soundSchema = z.strictObject({
  shown: text,
  phonemes: text,
  /** Which part of the spoken `phonemes` is the sound. Left out, all of it is. */
  keep: z
    .enum(["hiss", "hum", "buzz", "held", "stretched", "clipped", "release", "vowel"])
    .optional(),
});
const soundsSchema = z.record(
  text,
  z.union([
    z.strictObject({ first: soundSchema, last: soundSchema }),
    soundSchema.transform((sound) => ({ first: sound, last: sound })),
  ])
);

const promptsSchema = z.strictObject({
  questions: z.record(z.enum(PROMPTS), text),
  personQuestions: z.partialRecord(z.enum(PROMPTS), text),
  sentenceQuestions: z.record(z.enum(SENTENCE_PROMPTS), text),
  syllables: z.array(text),
  noRhyme: text,
});

const voiceSchema = z.strictObject({
  edition: z.int(),
  speakers: z.record(text, z.number()),
  speed: z.number().positive(),
  espeak: text,
  passage: text,
  carrier: z.strictObject({ phonemes: text, pause: z.int().positive(), sequel: text }),
  tail: z.int(),
  rewrites: z.array(z.tuple([z.string(), z.string()])).default([]),
  respellings: z.record(text, text).default({}),
});

const recordingsSchema = z.record(
  text,
  z.strictObject({ file: text, author: text, license: text })
);

type Written =
  | ({ type: "noun" } & z.infer<typeof nounSchema>)
  | ({ type: "verb" | "adjective" } & z.infer<typeof wordSchema>);
export type Entry = Written & { id: string; text: string; category: Category; file: string };
export type Noun = Extract<Entry, { type: "noun" }>;
export type Sound = z.infer<typeof soundSchema>;
export type Voice = z.infer<typeof voiceSchema>;
export type Bank = ReturnType<typeof readBank>;

const wordId = (type: WordType, key: string) => `${type[0]}_${key.replaceAll("-", "_")}`;

function readYaml<Value>(file: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(parse(readFileSync(file, "utf8")));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${file}\n${reason}`, { cause: error });
  }
}

function readTheme(file: string, category: Category): Record<string, Written> {
  const type = category === "actions" ? "verb" : category === "qualities" ? "adjective" : "noun";
  const schema: z.ZodType<Written> =
    type === "noun"
      ? nounSchema.transform((noun): Written => ({ ...noun, type }))
      : wordSchema.transform((word): Written => ({ ...word, type }));
  return readYaml(file, z.record(concept, schema));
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
  const test = readYaml(path.join(folder, "test.yaml"), z.array(concept).length(TEST_LENGTH));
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
