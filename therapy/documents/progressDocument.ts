import { isSameDay } from "date-fns/isSameDay";
import { compact } from "es-toolkit/array/compact";
import type { TFunction } from "i18next";

import type { Period, Progress, TimelinePoint } from "../progress";
import type { WordRecord } from "../schedule";
import { type Document, fileNameFor } from "./document";

const MOST_WORDS = 40;

export function pointPhrase(t: TFunction, { from, to, ...accuracy }: TimelinePoint): string {
  const days = isSameDay(from, to) ? [from] : [from, to];
  return t("progress.point", {
    ...accuracy,
    days: days.map((day) => t("dates.day", { date: new Date(day) })).join(" – "),
  });
}

export function recentPhrase(t: TFunction, { recent }: WordRecord): string {
  return recent
    .map((level) => t(level === "missed" ? "practice.notYet" : `cues.${level}`))
    .join(", ");
}

export function bestCuePhrase(t: TFunction, { bestCue }: Progress): string {
  return bestCue
    ? t("progress.bestCue", { ...bestCue, cue: t(`cues.${bestCue.level}`) })
    : t("progress.noBestCue");
}

export function progressDocument(
  t: TFunction,
  progress: Progress,
  period: Period,
  clientName: string,
  date: Date
): Document {
  const { accuracy, words } = progress;
  const unaided = { ...accuracy, correct: accuracy.unaided, percent: accuracy.unaidedPercent };
  const line = (label: string, value: string | number): string =>
    t("progress.line", { label, value });
  return {
    title: t("report.title", { part: t("progress.title") }),
    subject: t("report.subject", { part: t("progress.title"), date }),
    fileName: fileNameFor(t("progress.title"), date),
    facts: [
      t("report.client", { name: clientName }),
      t("progress.period", { period: t(`periods.${period}`), date }),
      t("report.language", { language: t(`languages.${progress.language}`) }),
    ],
    sections: [
      {
        heading: t("progress.amount"),
        lines: (["days", "minutes", "sessions"] as const).map((figure) =>
          line(t(`progress.${figure}`), progress[figure])
        ),
      },
      {
        heading: t("progress.accuracy"),
        lines:
          accuracy.scored === 0
            ? []
            : [
                line(t("progress.withCues"), t("report.score", { ...accuracy })),
                line(t("progress.unaided"), t("report.score", unaided)),
                ...progress.timeline.map((point) => pointPhrase(t, point)),
              ],
      },
      {
        heading: t("progress.cues"),
        lines: [
          bestCuePhrase(t, progress),
          ...progress.cues
            .filter(({ scored }) => scored > 0)
            .map((cue) => line(t(`cues.${cue.level}`), t("report.score", { ...cue }))),
        ],
      },
      {
        heading: t("progress.tests"),
        lines: progress.tests.map((test) =>
          line(t("dates.day", { date: new Date(test.startedAt) }), t("report.score", { ...test }))
        ),
      },
      {
        heading: t("progress.wordsInReport"),
        lines: compact([
          ...words.slice(0, MOST_WORDS).map((word) => line(word.text, recentPhrase(t, word))),
          words.length > MOST_WORDS &&
            t("progress.moreWords", { count: words.length - MOST_WORDS }),
        ]),
      },
    ],
    footnote: t("report.footnotes.practice"),
  };
}
