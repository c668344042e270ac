import { orderBy } from "es-toolkit/array/orderBy";
import { uniq } from "es-toolkit/array/uniq";
import { mapValues } from "es-toolkit/object/mapValues";

import { type Report, reportOf } from "./report";
import { afterTrial, type WordRecords } from "./schedule";
import type { Session, Trial } from "./session";
import type { Language } from "./vocabulary";

/** One client's sessions, boiled down to what lists, progress and the schedule need. */
export interface History {
  /** Newest first. */
  reports: Report[];
  /** A word that has come back in one language may still be lost in another. */
  wordsIn: Partial<Record<Language, WordRecords>>;
  /** When each word was first met outside the test, in any language. */
  firstPracticed: Record<string, string | undefined>;
}

export const NO_HISTORY: History = { reports: [], wordsIn: {}, firstPracticed: {} };

export const wordRecords = ({ wordsIn }: History, language: Language): WordRecords =>
  wordsIn[language] ?? {};

/** The languages that a client has worked in, latest first. */
export const languagesOf = ({ reports }: History): Language[] =>
  uniq(reports.map(({ language }) => language));

/** Adds sessions that all started after those already in `history`. */
export function withSessions(history: History, sessions: Session[]): History {
  const wordsIn: History["wordsIn"] = mapValues(history.wordsIn, (words) => ({ ...words }));
  const firstPracticed = { ...history.firstPracticed };
  const oldestFirst = orderBy(sessions, ["startedAt"], ["asc"]);
  for (const { part, language, trials } of oldestFirst.filter(
    (session) => session.part !== "test"
  )) {
    for (const trial of trials) {
      firstPracticed[trial.wordId] ??= trial.at;
      if (part === "practice") {
        const words = (wordsIn[language] ??= {});
        words[trial.wordId] = afterTrial(words[trial.wordId], trial);
      }
    }
  }
  return {
    reports: [...oldestFirst.map(reportOf).reverse(), ...history.reports],
    wordsIn,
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
