import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";
import { partition } from "es-toolkit/array/partition";
import { sortBy } from "es-toolkit/array/sortBy";

import { isMissed, type SupportLevel } from "./report";
import type { Item, Trial } from "./session";

/** What one client's trials say about one word. */
export interface WordRecord {
  text: string;
  box: number;
  lastSeenAt: string;
  /** The different days on which it was named with no cue, since it last needed one. */
  unaidedDays: number;
  lastUnaidedAt?: string;
  /** The latest scored tries, oldest first. */
  recent: (SupportLevel | "missed")[];
}
export type WordRecords = Record<string, WordRecord | undefined>;

/** Boxes: missed or heavily cued; lightly cued; then named unaided on one, two and three days. */
const DAYS_UNTIL_DUE = [0, 1, 2, 4, 14];
const LEARNED_BOX = DAYS_UNTIL_DUE.length - 1;
const HEAVY_CUE = 4;
const RECENT_TRIES = 5;

export const isLearned = ({ box }: WordRecord): boolean => box === LEARNED_BOX;

export function afterTrial(earlier: WordRecord | undefined, trial: Trial): WordRecord {
  const record: WordRecord = {
    box: 1,
    unaidedDays: 0,
    recent: [],
    ...earlier,
    text: trial.text,
    lastSeenAt: trial.at,
  };
  if (trial.outcome !== "unscored") {
    record.recent = [
      ...record.recent,
      isMissed(trial) ? ("missed" as const) : trial.highestCue,
    ].slice(-RECENT_TRIES);
  }
  if (isMissed(trial) || trial.highestCue > 0) {
    const box = isMissed(trial) || trial.highestCue >= HEAVY_CUE ? 0 : 1;
    return { ...record, box, unaidedDays: 0, lastUnaidedAt: undefined };
  }
  if (
    trial.outcome === "correct" &&
    !(record.lastUnaidedAt && isSameDay(record.lastUnaidedAt, trial.at))
  ) {
    const unaidedDays = record.unaidedDays + 1;
    return {
      ...record,
      box: Math.min(1 + unaidedDays, LEARNED_BOX),
      unaidedDays,
      lastUnaidedAt: trial.at,
    };
  }
  return record;
}

/**
 * Due words, neediest first, then new words, then those due soonest. So that a few hard words
 * cannot crowd out the rest for ever, a fifth of the places go to the due words that have waited
 * longest, and a fifth to new ones.
 */
export function drawByNeed<Drawn extends Item>(
  pool: Drawn[],
  count: number,
  records: WordRecords,
  now: Date
): Drawn[] {
  const fresh = pool.filter(({ id }) => !records[id]);
  const seen = pool.flatMap((word) => {
    const record = records[word.id];
    if (!record) {
      return [];
    }
    return {
      ...record,
      word,
      dueIn: DAYS_UNTIL_DUE[record.box] - differenceInCalendarDays(now, record.lastSeenAt),
    };
  });
  const [due, resting] = partition(seen, ({ dueIn }) => dueIn <= 0);
  const wordsOf = (entries: typeof seen): Drawn[] => entries.map(({ word }) => word);

  const byNeed = [
    ...wordsOf(sortBy(due, ["box", "lastSeenAt"])),
    ...fresh,
    ...wordsOf(sortBy(resting, ["dueIn", "lastSeenAt"])),
  ];
  const share = Math.ceil(count / 5);
  const reserved = [
    ...wordsOf(sortBy(due, ["lastSeenAt"])).slice(0, share),
    ...fresh.slice(0, share),
  ];
  const chosen = new Set([...new Set([...reserved, ...byNeed])].slice(0, count));
  return byNeed.filter((word) => chosen.has(word));
}
