import fc from "fast-check";

import { startSession, takeStep } from "../../therapy/session";
import { DEFAULT_SETUPS } from "../../therapy/setup";
import { CUE_KINDS, CUE_LEVELS } from "../../therapy/vocabulary";

fc.configureGlobal({ seed: 20270108, numRuns: 200 });

export const NOON = "2027-03-01T17:00:00.000Z";

export const makeWord = (text, changes = {}) => ({
  id: `n_${text}`,
  source: "builtin",
  language: "en",
  text,
  accepted: [],
  type: "noun",
  category: "food",
  syllables: 2,
  parts: ["practice", "describe", "flashcards"],
  image: `img/n_${text}.webp`,
  audio: `say-${text}`,
  cues: CUE_LEVELS.map((level) => ({
    level,
    kind: CUE_KINDS[level],
    text: level >= 5 ? text : `cue ${level}`,
    ...(level !== 5 && { audio: `cue-${level}` }),
  })),
  prompts: ["color", "taste", "firstSound", "rhyme"].map((id) => ({
    id,
    answer: `its ${id}`,
    audio: `answer-${id}`,
  })),
  ...changes,
});

export const cue = (level) => ({ kind: "cue", level });
export const score = (outcome) => ({ kind: "score", outcome });
export const NEXT = { kind: "move", by: 1 };

export function makeSession(texts, steps = [], { at = NOON, ...about } = {}) {
  const settings = { ...DEFAULT_SETUPS.practice, cueSequence: [...CUE_LEVELS], autoCueSeconds: 0 };
  const started = startSession(
    { id: "session", clientId: null, part: "practice", language: "en", settings, ...about },
    texts.map((text) => makeWord(text)),
    at
  );
  return steps.reduce((session, step) => takeStep(session, step, at), started);
}

/** Any taps at all on one picture. */
export const anyAttempt = fc.array(
  fc.oneof(
    fc.constantFrom(...CUE_LEVELS).map(cue),
    fc.constantFrom("correct", "incorrect").map(score)
  ),
  { maxLength: 6 }
);

export const playAttempts = (attempts, about?) =>
  makeSession(
    attempts.map((_, index) => `word${index}`),
    attempts.flatMap((steps) => [...steps, NEXT]),
    about
  );
