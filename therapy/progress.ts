import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { chunk } from "es-toolkit/array/chunk";
import { groupBy } from "es-toolkit/array/groupBy";
import { maxBy } from "es-toolkit/array/maxBy";
import { orderBy } from "es-toolkit/array/orderBy";
import { sumBy } from "es-toolkit/math/sumBy";

import { type History, wordRecords } from "./history";
import { minutesOf, percentOf, type Report, type Score } from "./report";
import type { WordRecord } from "./schedule";
import { CUE_LEVELS, type CueLevel, type Language } from "./vocabulary";
import { isWordItself } from "./word";

export const PERIODS = ["week", "month", "all"] as const;
export type Period = (typeof PERIODS)[number];

const PERIOD_DAYS = { week: 7, month: 30 };
const MOST_POINTS = 30;
const FEWEST_TRIES_TO_JUDGE = 5;

export interface Accuracy extends Score {
  unaided: number;
  unaidedPercent: number | null;
}

export interface TimelinePoint extends Accuracy {
  from: string;
  to: string;
}

export interface CueHelp extends Score {
  level: CueLevel;
}

export interface Progress {
  language: Language;
  sessions: number;
  days: number;
  minutes: number;
  /** Self-scored Naming Practice. Tests are kept apart, in `tests`. */
  accuracy: Accuracy;
  /** Oldest first: a point a day, or a point for every few days of a long history. */
  timeline: TimelinePoint[];
  cues: CueHelp[];
  bestCue?: CueHelp;
  tests: Report[];
  /** Neediest first. */
  words: (WordRecord & { id: string })[];
}

function accuracyOf(reports: Report[]): Accuracy {
  const scored = sumBy(reports, (report) => report.scored);
  const correct = sumBy(reports, (report) => report.correct);
  const unaided = sumBy(reports, (report) => report.byCueLevel[0]);
  return {
    scored,
    correct,
    unaided,
    percent: percentOf(correct, scored),
    unaidedPercent: percentOf(unaided, scored),
  };
}

const localDay = (time: string): string => new Date(time).toDateString();

function timelineOf(newestFirst: Report[]): TimelinePoint[] {
  const days = Object.values(
    groupBy([...newestFirst].reverse(), ({ startedAt }) => localDay(startedAt))
  );
  return chunk(days, Math.max(1, Math.ceil(days.length / MOST_POINTS))).map((span) => {
    const reports = span.flat();
    return {
      ...accuracyOf(reports),
      from: reports[0].startedAt,
      to: reports[reports.length - 1].startedAt,
    };
  });
}

function helpOf(reports: Report[], level: CueLevel): CueHelp {
  const scored = sumBy(reports, ({ cueTries }) => cueTries[level]);
  const correct = sumBy(reports, ({ byCueLevel }) => byCueLevel[level]);
  return { level, scored, correct, percent: percentOf(correct, scored) };
}

/** Of one language, since scores in two cannot be compared. */
export function progressOf(
  history: History,
  language: Language,
  period: Period,
  now: Date
): Progress {
  const since =
    period === "all" ? "" : startOfDay(subDays(now, PERIOD_DAYS[period] - 1)).toISOString();
  const reports = history.reports.filter(
    (report) => report.language === language && report.lastActiveAt >= since
  );
  const therapy = reports.filter(({ part }) => part !== "test");
  const scored = therapy.filter((report) => report.scored > 0);
  const cues = CUE_LEVELS.map((level) => helpOf(scored, level));
  // The written and spoken word give the answer away, so they would always win.
  const hints = cues.filter(
    (cue) => !isWordItself(cue.level) && cue.scored >= FEWEST_TRIES_TO_JUDGE && cue.correct > 0
  );
  const words = Object.entries(wordRecords(history, language)).flatMap(([id, record]) =>
    record && record.recent.length > 0 && record.lastSeenAt >= since ? { ...record, id } : []
  );
  return {
    language,
    sessions: therapy.length,
    days: new Set(
      therapy.flatMap((report) => [localDay(report.startedAt), localDay(report.lastActiveAt)])
    ).size,
    minutes: sumBy(therapy, (report) => minutesOf(report.activeMilliseconds)),
    accuracy: accuracyOf(scored),
    timeline: timelineOf(scored),
    cues,
    bestCue: maxBy(hints, (cue) => cue.correct / cue.scored),
    tests: reports.filter(({ part, percent }) => part === "test" && percent !== null),
    words: orderBy(words, ["box", "lastSeenAt"], ["asc", "desc"]),
  };
}
