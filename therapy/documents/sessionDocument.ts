import { compact } from "es-toolkit/array/compact";
import type { TFunction } from "i18next";

import type { History } from "../history";
import { minutesOf, type Report, reportOf, SUPPORT_LEVELS, TEST_HALVES, testHalf } from "../report";
import type { Session, Trial } from "../session";
import { type Document, fileNameFor } from "./document";
import { resultLines, sequencePhrase, syllablesLabel, trialPhrases } from "./phrases";

function settingLines(t: TFunction, { part, settings }: Session): string[] {
  if (part === "test") {
    return [];
  }
  const filters = [
    settings.categories.map((category) => t(`categories.${category}`)).join(", "),
    t("report.syllableRange", {
      from: syllablesLabel(settings.syllableMin),
      to: syllablesLabel(settings.syllableMax),
    }),
  ];
  const words = compact([
    t(`sources.${settings.source}`),
    ...(settings.source === "list" ? [] : filters),
  ]);
  const practice = [
    t("report.cuesOffered", { cues: sequencePhrase(t, settings.cueSequence) }),
    settings.autoCueSeconds > 0 && t("report.timedCues", { seconds: settings.autoCueSeconds }),
    settings.hidePicture && t("report.pictureHidden"),
  ];
  return compact([
    t("report.wordsFrom", { words: words.join(" · ") }),
    part === "describe" &&
      t("report.promptsOffered", { prompts: t(`promptGroups.${settings.prompts}`) }),
    ...(part === "practice" ? practice : []),
  ]);
}

/** Correct answers by cue level or, where nothing was scored, how often each cue was used. */
export function cueCounts(t: TFunction, report: Report): { heading: string; counts: number[] } {
  return report.percent === null
    ? { heading: t("report.cuesUsed"), counts: report.cueUses }
    : { heading: t("report.byCueLevel"), counts: report.byCueLevel };
}

export function itemGroups(
  t: TFunction,
  { part, trials }: Session
): { heading: string; trials: Trial[] }[] {
  const groups =
    part === "test"
      ? TEST_HALVES.map((half) => ({
          heading: t(`report.${half}`),
          trials: testHalf(trials, half),
        }))
      : [{ heading: t("report.items"), trials }];
  return groups.filter((group) => group.trials.length > 0);
}

export function sessionDocument(
  t: TFunction,
  session: Session,
  history: History,
  clientName: string
): Document {
  const report = reportOf(session);
  const date = new Date(session.startedAt);
  const part = t(`parts.${session.part}`);
  const [headline, ...results] = resultLines(t, session, history);
  const { heading, counts } = cueCounts(t, report);
  return {
    title: session.part === "test" ? t("report.testTitle") : t("report.title", { part }),
    subject: t("report.subject", { part, date }),
    fileName: fileNameFor(part, date),
    facts: [
      t("report.client", { name: clientName }),
      t("report.date", { date, minutes: minutesOf(session.activeMilliseconds) }),
      t("report.language", { language: t(`languages.${session.language}`) }),
      ...settingLines(t, session),
    ],
    sections: [
      {
        heading: t("report.results"),
        lines: [report.percent === null ? headline : t("report.score", { ...report }), ...results],
      },
      {
        heading,
        lines: (session.part === "practice" ? SUPPORT_LEVELS : []).map((level) =>
          t("report.levelCount", { level, cue: t(`cues.${level}`), total: counts[level] })
        ),
      },
      ...itemGroups(t, session).map((group) => ({
        heading: group.heading,
        lines: group.trials.map((trial) =>
          t("progress.line", {
            label: `${trial.index + 1}. ${trial.text}`,
            value: trialPhrases(t, session, history, trial).join(". "),
          })
        ),
      })),
    ],
    footnote: t(`report.footnotes.${session.part}`),
  };
}
