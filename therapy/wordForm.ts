import { intersection } from "es-toolkit/array/intersection";
import { memoize } from "es-toolkit/function/memoize";
import { mapValues } from "es-toolkit/object/mapValues";
import { omit } from "es-toolkit/object/omit";
import { pick } from "es-toolkit/object/pick";
import { pickBy } from "es-toolkit/object/pickBy";
import { isEqual } from "es-toolkit/predicate/isEqual";
import * as v from "valibot";

import type { ClientId } from "./client";
import { completeRecord, positiveInteger } from "./schemas";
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
  photo: v.string(),
  /** Format 1 had English alone, and did not say so. */
  language: v.optional(v.picklist(LANGUAGES), "en"),
  type: v.picklist(WORD_TYPES),
  category: v.picklist(CATEGORIES),
  syllables: v.pipe(positiveInteger, v.maxValue(MOST_SYLLABLES)),
  parts: v.array(v.picklist(PARTS)),
  ownerId: v.nullable(v.string()),
};

type TextSchema = v.GenericSchema<string>;

const texts = (word: TextSchema, cue: TextSchema, answer: TextSchema) => ({
  text: word,
  cues: completeRecord(Object.values(CUE_KINDS), cue),
  /** A prompt is picked when it has a text, even an empty one. */
  answers: v.record(v.picklist(PROMPTS), answer),
});

/** The form as it stands, finished or not. */
export const wordDraftSchema = v.object({
  ...choices,
  ...texts(v.string(), v.string(), v.string()),
});
export type WordForm = v.InferOutput<typeof wordDraftSchema>;

/** The parts that a word of this type, with these prompts, can appear in. */
export function possibleParts({ type, answers }: Pick<WordForm, "type" | "answers">): Part[] {
  if (type !== "noun") {
    return ["flashcards"];
  }
  return Object.keys(answers).length > 0
    ? ["practice", "describe", "flashcards"]
    : ["practice", "flashcards"];
}

const chosenParts = (form: WordForm): Part[] => intersection(possibleParts(form), form.parts);

export const wordFormSchema = memoize((needsPhoto: boolean) =>
  v.pipe(
    v.object({
      ...choices,
      ...texts(
        v.pipe(typedText(WORD_LIMIT), v.nonEmpty("required")),
        typedText(CUE_LIMIT),
        v.pipe(typedText(ANSWER_LIMIT), v.nonEmpty("answerRequired"))
      ),
      photo: v.pipe(v.string(), v.minLength(needsPhoto ? 1 : 0, "photoRequired")),
    }),
    v.forward(
      v.check((form) => chosenParts(form).length > 0, "partRequired"),
      ["parts"]
    ),
    v.transform((form) => ({ ...form, parts: chosenParts(form) }))
  )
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
