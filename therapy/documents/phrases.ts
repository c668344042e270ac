import { compact } from "es-toolkit/array/compact";
import type { TFunction } from "i18next";

import { type History, previousReport, wasPracticedBefore } from "../history";
import { isIncompleteTest, reportOf, scoreOf, TEST_HALVES, testHalf } from "../report";
import type { Session, Trial } from "../session";
import { OPEN_SYLLABLES } from "../setup";
import { type CueLevel, TEST_LENGTH } from "../vocabulary";

export function sequencePhrase(t: TFunction, levels: CueLevel[]): string {
  return levels.length > 0
    ? levels.map((level) => t(`cues.${level}`)).join(", ")
    : t("report.noCues");
}

export const syllablesLabel = (count: number): string =>
  count === OPEN_SYLLABLES ? `${count}+` : `${count}`;

function practiceResult(t: TFunction, { outcome, highestCue, cuesUsed }: Trial): string[] {
  const cues = t("report.cuesUsedList", { cues: sequencePhrase(t, cuesUsed) });
  if (outcome !== "correct") {
    return compact([
      t(outcome === "unscored" ? "outcomes.unscored" : "practice.notYet"),
      highestCue > 0 && cues,
    ]);
  }
  if (highestCue === 0) {
    return [t("report.correctUnaided")];
  }
  return compact([
    t("report.correctAfter", { cue: t(`cues.${highestCue}`) }),
    cuesUsed.length > 1 && cues,
  ]);
}

/** What happened with one item. The screen and the sent report both say it this way. */
export function trialPhrases(
  t: TFunction,
  session: Session,
  history: History,
  trial: Trial
): string[] {
  if (session.part === "practice") {
    return practiceResult(t, trial);
  }
  if (session.part === "test") {
    return compact([
      t(`outcomes.${trial.outcome}`),
      wasPracticedBefore(history, session, trial) && t("report.practicedBefore"),
      trial.note && t("report.note", { note: trial.note }),
    ]);
  }
  const used = compact([
    ...trial.promptsAsked.map((id) => t(`prompts.${id}`)),
    trial.cuesUsed.includes(6) && t("report.heard"),
    (trial.cuesUsed.includes(5) || trial.answerShown) && t("report.shown"),
    ...trial.sentencePrompts.map((id) => t(`sentencePrompts.${id}`)),
  ]);
  return [used.join(", ") || t("report.pictureOnly")];
}

/** The totals of a session, most telling first. */
export function resultLines(t: TFunction, session: Session, history: History): string[] {
  const { trials, part } = session;
  const report = reportOf(session);
  if (isIncompleteTest(session)) {
    return [
      t("report.incomplete"),
      t("report.marked", { marked: scoreOf(trials).scored, total: TEST_LENGTH }),
    ];
  }
  const pictures = t("report.pictures", { count: report.total });
  if (part === "describe") {
    return [
      pictures,
      t("report.promptsUsed", { total: trials.flatMap((trial) => trial.promptsAsked).length }),
    ];
  }
  if (part === "flashcards") {
    return [
      pictures,
      t("report.wordsHeard", { total: report.cueUses[6] }),
      t("report.wordsShown", { total: report.cueUses[5] }),
    ];
  }
  if (report.percent === null) {
    return [pictures, t(session.settings.scoring ? "report.nothingScored" : "report.scoringOff")];
  }
  const practiced = trials.filter((trial) => wasPracticedBefore(history, session, trial)).length;
  const details =
    part === "test"
      ? [
          ...TEST_HALVES.map((half) =>
            t("report.halfScore", { half: t(`report.${half}`), ...scoreOf(testHalf(trials, half)) })
          ),
          t("report.practicedItems", { count: practiced }),
        ]
      : [
          t("report.unaided", { total: report.byCueLevel[0] }),
          report.total > report.scored &&
            t("report.unscored", { total: report.total - report.scored }),
        ];
  const previous = previousReport(history, session);
  return compact([
    t("report.fraction", { ...report }),
    ...details,
    previous &&
      t(part === "test" ? "report.lastTest" : "report.lastTime", {
        ...previous,
        date: new Date(previous.startedAt),
      }),
  ]);
}
