import * as v from "valibot";

import { completeRecord, integer, positiveInteger } from "./schemas";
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

const text = v.pipe(v.string(), v.nonEmpty());

/** A key of `clips`: the hash of what is said and of the voice that says it. */
const clipKey = text;

const question = v.strictObject({ text, audio: clipKey });

const packWord = v.strictObject({
  id: v.pipe(text, v.regex(/^[nva]_[a-z0-9_]+$/)),
  text,
  accepted: v.array(v.string()),
  type: v.picklist(WORD_TYPES),
  category: v.picklist(CATEGORIES),
  syllables: positiveInteger,
  /** Relative to the pack's own file. */
  image: text,
  audio: clipKey,
  parts: v.array(v.picklist(PARTS)),
  /** Its questions say "they", not "it". */
  person: v.optional(v.literal(true)),
  /** All six for a noun, and none otherwise. The written word alone has no audio. */
  cues: v.array(
    v.strictObject({
      level: v.picklist(CUE_LEVELS),
      kind: v.picklist(Object.values(CUE_KINDS)),
      text,
      audio: v.optional(clipKey),
    })
  ),
  /** Meaning prompts, then the four sound prompts. */
  prompts: v.array(
    v.strictObject({
      id: v.picklist(PROMPTS),
      answer: text,
      audio: clipKey,
      /** The answer only nearly rhymes. */
      near: v.optional(v.literal(true)),
    })
  ),
});

/** The shape of `assets/content/<language>.json`. The studio and the tests validate with it. */
export const contentPackSchema = v.strictObject({
  language: v.picklist(LANGUAGES),
  words: v.array(packWord),
  test: v.pipe(v.array(text), v.length(TEST_LENGTH)),
  questions: completeRecord(
    PROMPTS,
    v.strictObject({ ...question.entries, person: v.optional(question) })
  ),
  sentenceQuestions: completeRecord(SENTENCE_PROMPTS, question),
  /** The people whose recordings replace made clips. */
  speakers: v.array(v.strictObject({ author: v.string(), license: v.string() })),
  /** Where each clip lies: its audio pack's name, then its offset and length in bytes. */
  clips: v.record(
    clipKey,
    v.strictTuple([v.string(), v.pipe(integer, v.minValue(0)), positiveInteger])
  ),
});

export type ContentPack = v.InferOutput<typeof contentPackSchema>;
export type PackWord = v.InferOutput<typeof packWord>;
export type Question = v.InferOutput<typeof question>;
