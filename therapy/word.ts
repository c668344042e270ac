import * as v from "valibot";

import type { PackWord } from "./contentPack";
import { integer } from "./schemas";
import {
  CATEGORIES,
  type Category,
  CUE_KINDS,
  CUE_LEVELS,
  type CueLevel,
  type Language,
  LANGUAGES,
  type Part,
  PARTS,
  type PromptId,
  PROMPTS,
  WORD_TYPES,
  type WordType,
} from "./vocabulary";

export interface Cue {
  level: CueLevel;
  text: string;
  audio?: string;
}

export interface Prompt {
  id: PromptId;
  answer: string;
  audio?: string;
  near?: boolean;
}

/** A word as the screens use it, whether built in, customized or the user's own. */
export interface Word {
  id: string;
  source: "builtin" | "customized" | "custom";
  language: Language;
  text: string;
  accepted: string[];
  type: WordType;
  category: Category;
  syllables: number;
  parts: Part[];
  /** A bundled picture. The user's `photo`, a file name, takes its place. */
  image?: string;
  photo?: string;
  audio?: string;
  person?: boolean;
  /** The one client whose sessions may draw it. */
  ownerId?: string | null;
  cues: Cue[];
  prompts: Prompt[];
}

const cueTextsSchema = v.record(v.picklist(Object.values(CUE_KINDS)), v.string());
const answersSchema = v.record(v.picklist(PROMPTS), v.string());

const wordingSchema = v.object({
  text: v.string(),
  syllables: integer,
  cues: cueTextsSchema,
  answers: answersSchema,
});
const placingSchema = v.object({
  photo: v.string(),
  category: v.picklist(CATEGORIES),
  parts: v.array(v.picklist(PARTS)),
});

export const customWordSchema = v.object({
  ...wordingSchema.entries,
  ...placingSchema.entries,
  id: v.string(),
  language: v.picklist(LANGUAGES),
  type: v.picklist(WORD_TYPES),
  ownerId: v.nullable(v.string()),
  createdAt: v.string(),
});
export type CustomWord = v.InferOutput<typeof customWordSchema>;

/** Only what differs from the built-in word. An empty text removes that cue or prompt. */
export const customizationSchema = v.object({
  ...v.partial(placingSchema).entries,
  wording: v.record(v.picklist(LANGUAGES), v.partial(wordingSchema)),
});
export type Customization = v.InferOutput<typeof customizationSchema>;

type Wording = Partial<v.InferOutput<typeof wordingSchema>>;

/** Levels 5 and 6 are the word itself, unless the user wrote something else for them. */
export const isWordItself = (level: CueLevel): boolean => level >= 5;

/** Lays the user's texts over a word. A changed text has no voice, so it drops its audio. */
function reword(
  word: Word,
  { text = word.text, syllables = word.syllables, cues, answers }: Wording
): Word {
  const isRenamed = text !== word.text;
  return {
    ...word,
    ...(isRenamed && { audio: undefined, accepted: [] }),
    text,
    syllables,
    cues: CUE_LEVELS.flatMap((level) => {
      const written = cues?.[CUE_KINDS[level]];
      const original = word.cues.filter((cue) => cue.level === level);
      if (written) {
        return { level, text: written };
      }
      if (isWordItself(level)) {
        return isRenamed ? { level, text } : original;
      }
      return written === "" ? [] : original;
    }),
    prompts: PROMPTS.flatMap((id) => {
      const answer = answers?.[id];
      if (answer === undefined) {
        const isRecounted = id === "syllables" && syllables !== word.syllables;
        return word.prompts
          .filter((prompt) => prompt.id === id)
          .map((prompt) => (isRecounted ? { id, answer: String(syllables) } : prompt));
      }
      return answer ? { id, answer } : [];
    }),
  };
}

export const fromPack = (word: PackWord, language: Language): Word => ({
  ...word,
  language,
  source: "builtin",
});

export function customize(word: Word, { wording, ...placing }: Customization): Word {
  const reworded = wording[word.language];
  if (!reworded && Object.keys(placing).length === 0) {
    return word;
  }
  return reword({ ...word, ...placing, source: "customized" }, reworded ?? {});
}

const BLANK = {
  source: "custom",
  text: "",
  accepted: [],
  syllables: 1,
  cues: [],
  prompts: [],
} satisfies Partial<Word>;

export function fromCustom({ text, syllables, cues, answers, ...rest }: CustomWord): Word {
  return reword({ ...BLANK, ...rest }, { text, syllables, cues, answers });
}

export const isBuiltInId = (id: string): boolean => /^[nva]_/.test(id);

export const imageOf = (id: string): string => `img/${id}.webp`;

/** Stands for a word that was deleted, or that the present language lacks. */
export function fromSnapshot(id: string, text: string, language: Language): Word {
  const image = isBuiltInId(id) ? imageOf(id) : undefined;
  return reword(
    { ...BLANK, id, image, language, type: "noun", category: "home", parts: [] },
    { text }
  );
}

export const cueOf = (word: Word, level: CueLevel): Cue | undefined =>
  word.cues.find((cue) => cue.level === level);

export const pictureOf = ({ photo, image }: Pick<Word, "photo" | "image">): string =>
  photo || image || "";

/** A client's own word is shown to nobody else. */
export const isFor = ({ ownerId }: Pick<Word, "ownerId">, clientId: string | null): boolean =>
  !ownerId || ownerId === clientId;
