import * as v from "valibot";

import { type ContentPack, contentPackSchema, type PackWord } from "../therapy/contentPack";
import { CUE_KINDS, CUE_LEVELS, MEANING_PROMPTS, PARTS, PROMPTS } from "../therapy/vocabulary";
import { imageOf } from "../therapy/word";
import type { Bank, Entry, Noun } from "./bank";
import type { Line } from "./lines";

/** Gives the key of a line's clip. */
export type KeyOf = (line: Line) => string;

function soundOf(bank: Bank, noun: Noun, end: "first" | "last", keyOf: KeyOf) {
  const name = noun[`${end}Sound`];
  if (!(name in bank.sounds)) {
    throw new Error(`${noun.id}: sounds.yaml has no "${name}"`);
  }
  const { shown, phonemes, keep } = bank.sounds[name][end];
  return { text: shown, audio: keyOf({ kind: "sound", text: `/${shown}/`, phonemes, keep }) };
}

function cuesOf(bank: Bank, noun: Noun, wordAudio: string, keyOf: KeyOf): PackWord["cues"] {
  const spoken = (kind: Line["kind"], text: string) => ({ text, audio: keyOf({ kind, text }) });
  const cues = {
    1: spoken("sentence", noun.describe),
    2: spoken("sentence", noun.sentence),
    3: spoken("leadIn", noun.phrase),
    4: soundOf(bank, noun, "first", keyOf),
    5: { text: noun.text },
    6: { text: noun.text, audio: wordAudio },
  };
  return CUE_LEVELS.map((level) => ({ level, kind: CUE_KINDS[level], ...cues[level] }));
}

function promptsOf(bank: Bank, noun: Noun, keyOf: KeyOf): PackWord["prompts"] {
  const spoken = (answer: string) => ({
    answer,
    audio: keyOf({ kind: answer.includes(" ") ? "sentence" : "word", text: answer }),
  });
  const sound = (end: "first" | "last") => {
    const { text, audio } = soundOf(bank, noun, end, keyOf);
    return { answer: text, audio };
  };
  return [
    ...MEANING_PROMPTS.flatMap((id) => {
      const answer = noun.answers[id];
      return answer ? [{ id, ...spoken(answer) }] : [];
    }),
    { id: "firstSound", ...sound("first") },
    { id: "lastSound", ...sound("last") },
    {
      id: "rhyme",
      ...spoken(noun.rhyme ?? noun.nearRhyme ?? bank.prompts.noRhyme),
      ...(noun.nearRhyme ? { near: true } : {}),
    },
    { id: "syllables", ...spoken(bank.prompts.syllables[noun.syllables - 1]) },
  ];
}

/** A written entry in the shape that the app reads. */
export function wordRecord(bank: Bank, entry: Entry, keyOf: KeyOf): PackWord {
  const { id, text, accepted, type, category, syllables, phonemes } = entry;
  const audio = keyOf({ kind: "word", text, phonemes });
  const word = { id, text, accepted, type, category, syllables, image: imageOf(id), audio };
  if (entry.type !== "noun") {
    return { ...word, parts: ["flashcards"], cues: [], prompts: [] };
  }
  return {
    ...word,
    parts: PARTS.filter((part) => part !== "test" || bank.test.includes(id)),
    ...(entry.person && { person: true }),
    cues: cuesOf(bank, entry, audio, keyOf),
    prompts: promptsOf(bank, entry, keyOf),
  };
}

export function questionRecords(
  { prompts }: Bank,
  keyOf: KeyOf
): Pick<ContentPack, "questions" | "sentenceQuestions"> {
  const ask = (text: string) => ({ text, audio: keyOf({ kind: "sentence", text }) });
  const questions = PROMPTS.map((id) => {
    const person = prompts.personQuestions[id];
    return [id, { ...ask(prompts.questions[id]), person: person && ask(person) }];
  });
  const sentenceQuestions = Object.entries(prompts.sentenceQuestions);
  return v.parse(v.pick(contentPackSchema, ["questions", "sentenceQuestions"]), {
    questions: Object.fromEntries(questions),
    sentenceQuestions: Object.fromEntries(sentenceQuestions.map(([id, text]) => [id, ask(text)])),
  });
}

/** The clips that some cues or answers play. */
export const audioOf = (items: { audio?: string }[]) => items.flatMap(({ audio }) => audio ?? []);
