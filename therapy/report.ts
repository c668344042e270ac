import { pick } from "es-toolkit/object/pick";

import type { Session, Trial } from "./session";
import { COMMON_TEST_ITEMS, CUE_LEVELS } from "./vocabulary";

/** Level 0 is "no cue". */
export const SUPPORT_LEVELS = [0, ...CUE_LEVELS] as const;
export type SupportLevel = (typeof SUPPORT_LEVELS)[number];

export interface Score {
  scored: number;
  correct: number;
  /** Null when nothing was scored. */
  percent: number | null;
}

export interface Report
  extends
    Score,
    Pick<
      Session,
      "id" | "part" | "language" | "status" | "startedAt" | "lastActiveAt" | "activeMilliseconds"
    > {
  total: number;
  /** Correct trials by their highest cue. Each of these arrays is indexed by support level. */
  byCueLevel: number[];
  /** Trials in which each cue was used, scored or not. */
  cueUses: number[];
  /** Scored trials in which each cue was used. */
  cueTries: number[];
}

export const percentOf = (part: number, whole: number): number | null =>
  whole === 0 ? null : Math.round((part * 100) / whole);

export const minutesOf = (milliseconds: number): number => Math.ceil(milliseconds / 60_000);

const isScored = ({ outcome }: Trial): boolean => outcome !== "unscored";
const isCorrect = ({ outcome }: Trial): boolean => outcome === "correct";
export const isMissed = (trial: Trial): boolean => isScored(trial) && !isCorrect(trial);

export const isIncompleteTest = ({ part, status }: Pick<Session, "part" | "status">): boolean =>
  part === "test" && status !== "complete";

export function scoreOf(trials: Trial[]): Score {
  const scored = trials.filter(isScored).length;
  const correct = trials.filter(isCorrect).length;
  return { scored, correct, percent: percentOf(correct, scored) };
}

const countUses = (trials: Trial[]): number[] =>
  SUPPORT_LEVELS.map(
    (level) =>
      trials.filter(({ cuesUsed }) =>
        level === 0 ? cuesUsed.length === 0 : cuesUsed.includes(level)
      ).length
  );

export function reportOf(session: Session): Report {
  const scored = isIncompleteTest(session) ? [] : session.trials.filter(isScored);
  const correct = scored.filter(isCorrect);
  return {
    ...pick(session, [
      "id",
      "part",
      "language",
      "status",
      "startedAt",
      "lastActiveAt",
      "activeMilliseconds",
    ]),
    ...scoreOf(scored),
    total: session.trials.length,
    byCueLevel: SUPPORT_LEVELS.map(
      (level) => correct.filter(({ highestCue }) => highestCue === level).length
    ),
    cueUses: countUses(session.trials),
    cueTries: countUses(scored),
  };
}

export const TEST_HALVES = ["common", "lessCommon"] as const;

export function testHalf(trials: Trial[], half: (typeof TEST_HALVES)[number]): Trial[] {
  return trials.filter(({ index }) => index < COMMON_TEST_ITEMS === (half === "common"));
}
