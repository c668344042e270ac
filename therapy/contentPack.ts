import { z } from "zod";

import {
  CATEGORIES,
  CUE_KINDS,
  CUE_LEVELS,
  LANGUAGES,
  PARTS,
  PROMPTS,
  SENTENCE_PROMPTS,
  TEST_LENGTH,
  WORD_TYPES,
} from "./vocabulary";

/** A key of `clips`: the hash of what is said and of the voice that says it. */
const clipKey = z.string().min(1);

const question = z.strictObject({ text: z.string().min(1), audio: clipKey });

const packWord = z.strictObject({
  id: z.string().regex(/^[nva]_[a-z0-9_]+$/),
  text: z.string().min(1),
  accepted: z.array(z.string()),
  type: z.enum(WORD_TYPES),
  category: z.enum(CATEGORIES),
  syllables: z.int().min(1),
  /** Relative to the pack's own file. */
  image: z.string().min(1),
  audio: clipKey,
  parts: z.array(z.enum(PARTS)),
  /** Its questions say "they", not "it". */
  person: z.literal(true).optional(),
  /** All six for a noun, and none otherwise. The written word alone has no audio. */
  cues: z.array(
    z.strictObject({
      level: z.literal(CUE_LEVELS),
      kind: z.enum(Object.values(CUE_KINDS)),
      text: z.string().min(1),
      audio: clipKey.optional(),
    })
  ),
  /** Meaning prompts, then the four sound prompts. */
  prompts: z.array(
    z.strictObject({
      id: z.enum(PROMPTS),
      answer: z.string().min(1),
      audio: clipKey,
      /** The answer only nearly rhymes. */
      near: z.literal(true).optional(),
    })
  ),
});

/** The shape of `assets/content/<language>.json`. The studio and the tests validate with it. */
export const contentPackSchema = z.strictObject({
  language: z.enum(LANGUAGES),
  words: z.array(packWord),
  test: z.array(z.string()).length(TEST_LENGTH),
  questions: z.record(z.enum(PROMPTS), question.extend({ person: question.optional() })),
  sentenceQuestions: z.record(z.enum(SENTENCE_PROMPTS), question),
  /** The people whose recordings replace made clips. */
  speakers: z.array(z.strictObject({ author: z.string(), license: z.string() })),
  /** Where each clip lies: its audio pack's name, then its offset and length in bytes. */
  clips: z.record(clipKey, z.tuple([z.string(), z.int().min(0), z.int().min(1)])),
});

export type ContentPack = z.infer<typeof contentPackSchema>;
export type PackWord = z.infer<typeof packWord>;
export type Question = z.infer<typeof question>;
