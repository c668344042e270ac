import { isEqual, mapValues, memoize, omit, pick, pickBy } from "es-toolkit";
import { z } from "zod";

import type { ClientId } from "./client";
import { estimateSyllables } from "./syllables";
import { spelling, typedText } from "./text";
import {
  CATEGORIES,
  CUE_KINDS,
  CUE_LEVELS,
  type Language,
  LANGUAGES,
  type Part,
  PARTS,
  PROMPTS,
  SOUND_PROMPTS,
  WORD_TYPES,
} from "./vocabulary";
import { cueOf, type Customization, isWordItself, type Word } from "./word";

export const WORD_LIMIT = 40;
export const CUE_LIMIT = 100;
export const ANSWER_LIMIT = 50;
export const MOST_SYLLABLES = 8;

export const USUAL_CATEGORIES = { noun: "home", verb: "actions", adjective: "qualities" } as const;

const choices = {
  /** Empty until the user picks one. A built-in word then keeps its own picture. */
  photo: z.string(),
  /** Format 1 had English alone, and did not say so. */
  language: z.enum(LANGUAGES).default("en"),
  type: z.enum(WORD_TYPES),
  category: z.enum(CATEGORIES),
  syllables: z.int().min(1).max(MOST_SYLLABLES),
  parts: z.array(z.enum(PARTS)),
  ownerId: z.string().nullable(),
};

const texts = (word: z.ZodString, cue: z.ZodString, answer: z.ZodString) => ({
  text: word,
  cues: z.record(z.enum(Object.values(CUE_KINDS)), cue),
  /** A prompt is picked when it has a text, even an empty one. */
  answers: z.partialRecord(z.enum(PROMPTS), answer),
});

/** The form as it stands, finished or not. */
export const wordDraftSchema = z.object({
  ...choices,
  ...texts(z.string(), z.string(), z.string()),
});
export type WordForm = z.infer<typeof wordDraftSchema>;

/** The parts that a word of this type, with these prompts, can appear in. */
export function possibleParts({ type, answers }: Pick<WordForm, "type" | "answers">): Part[] {
  if (type !== "noun") {
    return ["flashcards"];
  }
  return Object.keys(answers).length > 0
    ? ["practice", "describe", "flashcards"]
    : ["practice", "flashcards"];
}

export const wordFormSchema = memoize((needsPhoto: boolean) =>
  z
    .object({
      ...choices,
      ...texts(
        typedText(WORD_LIMIT).min(1, "required"),
        typedText(CUE_LIMIT),
        typedText(ANSWER_LIMIT).min(1, "answerRequired")
      ),
      photo: z.string().min(needsPhoto ? 1 : 0, "photoRequired"),
    })
    .overwrite((form) => ({
      ...form,
      parts: possibleParts(form).filter((part) => form.parts.includes(part)),
    }))
    .refine(({ parts }) => parts.length > 0, { path: ["parts"], error: "partRequired" })
);

function cueTexts(word?: Word): WordForm["cues"] {
  const entries = CUE_LEVELS.map((level) => {
    const text = (word && cueOf(word, level)?.text) ?? "";
    return [CUE_KINDS[level], isWordItself(level) && text === word?.text ? "" : text];
  });
  return Object.fromEntries(entries);
}

export function blankForm(ownerId: ClientId, language: Language): WordForm {
  return {
    language,
    photo: "",
    text: "",
    type: "noun",
    category: USUAL_CATEGORIES.noun,
    syllables: 1,
    parts: ["practice", "describe", "flashcards"],
    ownerId,
    cues: cueTexts(),
    answers: {},
  };
}

export function toForm(word: Word): WordForm {
  const parts = word.parts.filter((part) => part !== "test");
  return {
    ...pick(word, ["language", "text", "type", "category", "syllables"]),
    photo: word.photo ?? "",
    // A noun joins Describe with its first prompt.
    parts: word.type === "noun" && word.prompts.length === 0 ? [...parts, "describe"] : parts,
    ownerId: word.ownerId ?? null,
    cues: cueTexts(word),
    answers: Object.fromEntries(word.prompts.map(({ id, answer }) => [id, answer])),
  };
}

type Sounds = Pick<WordForm, "cues" | "answers">;

const SOUND_CUES = ["phrase", "firstSound"] as const;

/** Takes out the phrase and sounds that came with `wording`, but none typed since. */
function withoutSoundsOf(wording: Sounds, { cues, answers }: Sounds): Sounds {
  const stale = pick(
    cues,
    SOUND_CUES.filter((kind) => cues[kind] === wording.cues[kind])
  );
  return {
    cues: { ...cues, ...mapValues(stale, () => "") },
    answers: omit(
      answers,
      SOUND_PROMPTS.filter((id) => answers[id] === wording.answers[id])
    ),
  };
}

function withSoundsOf(wording: Sounds, { cues, answers }: Sounds): Sounds {
  return {
    cues: {
      ...cues,
      ...pick(
        wording.cues,
        SOUND_CUES.filter((kind) => !cues[kind])
      ),
    },
    answers: { ...pick(wording.answers, SOUND_PROMPTS), ...answers },
  };
}

/**
 * What else changes when the word is retyped. The syllables are estimated anew. `wordings` are a
 * built-in word's, as saved and as shipped: their phrase and sounds would mislead for another word,
 * so they go when the text leaves them, and come back if it does.
 */
export function afterRetyping(
  form: WordForm,
  text: string,
  wordings: WordForm[]
): Partial<WordForm> {
  if (spelling(text) === spelling(form.text)) {
    return {};
  }
  const [left, reached] = [form.text, text].map((typed) =>
    wordings.find((wording) => spelling(wording.text) === spelling(typed))
  );
  const cleared = left ? withoutSoundsOf(left, form) : pick(form, ["cues", "answers"]);
  return {
    ...(reached ? withSoundsOf(reached, cleared) : cleared),
    syllables:
      reached?.syllables ?? Math.min(estimateSyllables(text, form.language), MOST_SYLLABLES),
  };
}

const changes = <Fields extends object>(before: Fields, after: Fields): Partial<Fields> =>
  pickBy(after, (value, key) => !isEqual(value, before[key as keyof Fields]));

/** What has changed of the fields that a built-in word shares between languages. */
export const sharedChanges = (before: WordForm, after: WordForm) =>
  changes(before, pick(after, ["photo", "category", "parts"]));

/** The overlay that turns `original` into `form`, or undefined where nothing differs. */
export function toCustomization(
  original: Word,
  form: WordForm,
  earlier?: Customization
): Customization | undefined {
  const builtIn = toForm(original);
  const placing = sharedChanges(builtIn, form);
  const reworded = changes(
    { ...pick(builtIn, ["text", "syllables"]), cues: {}, answers: {} },
    {
      ...pick(form, ["text", "syllables"]),
      cues: changes(builtIn.cues, form.cues),
      answers: changes(builtIn.answers, {
        ...mapValues(builtIn.answers, () => ""),
        ...form.answers,
      }),
    }
  );
  const wording = pickBy(
    { ...earlier?.wording, [original.language]: reworded },
    (change) => !isEqual(change, {})
  );
  const customization = { ...placing, wording };
  return isEqual(customization, { wording: {} }) ? undefined : customization;
}
