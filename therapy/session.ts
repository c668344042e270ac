import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { union } from "es-toolkit/array/union";
import { clamp } from "es-toolkit/math/clamp";
import * as v from "valibot";

import { integer } from "./schemas";
import { cueSequenceSchema, setupSchema } from "./setup";
import { typedText } from "./text";
import {
  CUE_LEVELS,
  type CueLevel,
  LANGUAGES,
  PARTS,
  type PromptId,
  PROMPTS,
  SENTENCE_PROMPTS,
  type SentencePromptId,
} from "./vocabulary";
import type { Word } from "./word";

export const NOTE_LIMIT = 200;
export const noteSchema = typedText(NOTE_LIMIT);

const trialSchema = v.object({
  wordId: v.string(),
  /** The word as it read that day, whatever becomes of it later. */
  text: v.string(),
  index: integer,
  /** In the order first tapped. A flashcard logs its printed word as 5 and its spoken word as 6. */
  cuesUsed: cueSequenceSchema,
  highestCue: v.picklist([0, ...CUE_LEVELS]),
  outcome: v.picklist(["correct", "incorrect", "noResponse", "unscored"]),
  answerShown: v.boolean(),
  promptsAsked: v.array(v.picklist(PROMPTS)),
  promptsRevealed: v.array(v.picklist(PROMPTS)),
  sentencePrompts: v.array(v.picklist(SENTENCE_PROMPTS)),
  note: v.string(),
  /** When it was last worked on. */
  at: v.string(),
});
export type Trial = v.InferOutput<typeof trialSchema>;
export type Outcome = Trial["outcome"];

export const sessionSchema = v.object({
  id: v.string(),
  clientId: v.nullable(v.string()),
  part: v.picklist(PARTS),
  language: v.picklist(LANGUAGES),
  status: v.picklist(["active", "complete", "abandoned"]),
  startedAt: v.string(),
  lastActiveAt: v.string(),
  endedAt: v.nullable(v.string()),
  activeMilliseconds: v.number(),
  settings: v.object({
    ...setupSchema.entries,
    cueSequence: cueSequenceSchema,
    autoCueSeconds: integer,
  }),
  /** While it is active, one for every item drawn. Once it has ended, only those that count. */
  trials: v.array(trialSchema),
  position: integer,
  /** The furthest item seen. */
  reached: integer,
  verbsOnly: v.boolean(),
});
export type Session = v.InferOutput<typeof sessionSchema>;

export type Item = Pick<Word, "id" | "text">;

/** Everything that can happen during a session. */
export type Step =
  | { kind: "cue"; level: CueLevel }
  | { kind: "score"; outcome: Outcome }
  | { kind: "showAnswer" }
  | { kind: "ask" | "reveal"; prompt: PromptId }
  | { kind: "askSentence"; prompt: SentencePromptId }
  | { kind: "note"; note: string }
  | { kind: "move"; by: -1 | 1 }
  | { kind: "switchDeck"; items: Item[] };

function newTrials(items: Item[], firstIndex: number, at: string): Trial[] {
  return items.map(({ id, text }, offset) => ({
    wordId: id,
    text,
    index: firstIndex + offset,
    cuesUsed: [],
    highestCue: 0,
    outcome: "unscored",
    answerShown: false,
    promptsAsked: [],
    promptsRevealed: [],
    sentencePrompts: [],
    note: "",
    at,
  }));
}

export function startSession(
  about: Pick<Session, "id" | "clientId" | "part" | "language" | "settings">,
  items: Item[],
  at: string
): Session {
  return {
    ...about,
    status: "active",
    startedAt: at,
    lastActiveAt: at,
    endedAt: null,
    activeMilliseconds: 0,
    trials: newTrials(items, 0, at),
    position: 0,
    reached: 0,
    verbsOnly: false,
  };
}

function trialChange(trial: Trial, step: Step): Partial<Trial> {
  switch (step.kind) {
    case "cue":
      // Correct freezes the level: a cue heard afterwards did not lead to the answer.
      return trial.outcome === "correct"
        ? {}
        : {
            cuesUsed: union(trial.cuesUsed, [step.level]),
            highestCue: step.level > trial.highestCue ? step.level : trial.highestCue,
          };
    case "score":
      return { outcome: step.outcome };
    case "showAnswer":
      return { answerShown: true };
    case "ask":
      return { promptsAsked: union(trial.promptsAsked, [step.prompt]) };
    case "reveal":
      return { promptsRevealed: union(trial.promptsRevealed, [step.prompt]) };
    case "askSentence":
      return { sentencePrompts: union(trial.sentencePrompts, [step.prompt]) };
    case "note":
      return { note: step.note };
    default:
      return {};
  }
}

/** A longer gap between two taps is a break, and is not counted as practice time. */
const LONGEST_PAUSE = 3 * 60_000;

export function takeStep(session: Session, step: Step, at: string): Session {
  let { position, verbsOnly } = session;
  let trials = session.trials.map((trial) =>
    trial.index === position ? { ...trial, ...trialChange(trial, step), at } : trial
  );
  if (step.kind === "move") {
    position += step.by;
  } else if (step.kind === "switchDeck") {
    position = session.reached + 1;
    trials = [...trials.slice(0, position), ...newTrials(step.items, position, at)];
    verbsOnly = !verbsOnly;
  }
  const pause = clamp(differenceInMilliseconds(at, session.lastActiveAt), 0, LONGEST_PAUSE);
  const stepped: Session = {
    ...session,
    trials,
    verbsOnly,
    position: Math.max(0, position),
    reached: Math.max(session.reached, position),
    lastActiveAt: at,
    activeMilliseconds: session.activeMilliseconds + pause,
  };
  return position < trials.length ? stepped : endSession(stepped, "complete");
}

export const isFullyMarked = ({ trials }: Session): boolean =>
  trials.every(({ outcome }) => outcome !== "unscored");

/** Leaves out the items never seen, and the current one unless something was done with it. */
export function endSession(session: Session, status: "complete" | "abandoned"): Session {
  const isLookingEnough = session.part === "flashcards" || session.part === "describe";
  const trials = session.trials.filter(
    ({ index, outcome, cuesUsed, note }) =>
      index < session.position ||
      outcome !== "unscored" ||
      cuesUsed.length > 0 ||
      note !== "" ||
      (isLookingEnough && index <= session.reached)
  );
  const testStatus = isFullyMarked(session) ? "complete" : "abandoned";
  return {
    ...session,
    status: session.part === "test" ? testStatus : status,
    trials,
    endedAt: session.lastActiveAt,
  };
}

/** A test is kept even if nothing was marked, as a record that it was left. */
export const isWorthKeeping = ({ part, trials }: Session): boolean =>
  part === "test" || trials.length > 0;
