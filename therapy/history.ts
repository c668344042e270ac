import { orderBy } from "es-toolkit";

import { type Report, reportOf } from "./report";
import { afterTrial, type WordRecords } from "./schedule";
import type { Session, Trial } from "./session";

/** One client's sessions, boiled down to what lists, progress and the schedule need. */
export interface History {
  /** Newest first. */
  reports: Report[];
  words: WordRecords;
  /** When each word was first met outside the test. */
  firstPracticed: Record<string, string | undefined>;
}

export const NO_HISTORY: History = { reports: [], words: {}, firstPracticed: {} };

/** Adds sessions that all started after those already in `history`. */
export function withSessions(history: History, sessions: Session[]): History {
  const words = { ...history.words };
  const firstPracticed = { ...history.firstPracticed };
  const oldestFirst = orderBy(sessions, ["startedAt"], ["asc"]);
  for (const { part, trials } of oldestFirst.filter((session) => session.part !== "test")) {
    for (const trial of trials) {
      firstPracticed[trial.wordId] ??= trial.at;
      if (part === "practice") {
        words[trial.wordId] = afterTrial(words[trial.wordId], trial);
      }
    }
  }
  return {
    reports: [...oldestFirst.map(reportOf).reverse(), ...history.reports],
    words,
    firstPracticed,
  };
}

/** The last scored report of the same part and language, before this session. */
export function previousReport({ reports }: History, session: Session): Report | undefined {
  return reports.find(
    ({ part, language, percent, startedAt }) =>
      part === session.part &&
      language === session.language &&
      percent !== null &&
      startedAt < session.startedAt
  );
}

export function wasPracticedBefore(history: History, session: Session, { wordId }: Trial): boolean {
  const first = history.firstPracticed[wordId];
  return first !== undefined && first < session.startedAt;
}
