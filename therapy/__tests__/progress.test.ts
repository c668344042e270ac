import { addHours } from "date-fns/addHours";
import { range, sumBy } from "es-toolkit";
import fc from "fast-check";

import { anyAttempt, cue, NOON, playAttempts, score } from "../../test/fakes/therapy";
import { NO_HISTORY, previousReport, withSessions } from "../history";
import { progressOf } from "../progress";
import { minutesOf, reportOf } from "../report";

const at = (time, about = {}) =>
  playAttempts([[score("correct")]], { at: new Date(time).toISOString(), ...about });

it("has totals that equal the sum of the reports, with tests kept apart", () => {
  const anySessions = fc
    .array(
      fc.tuple(
        fc.array(anyAttempt, { minLength: 1 }),
        fc.constantFrom("practice", "practice", "test"),
        fc.nat(1e6)
      ),
      { maxLength: 60, size: "max" }
    )
    .map((entries) =>
      entries.map(([attempts, part, activeMilliseconds], index) => ({
        ...playAttempts(attempts, { part, at: addHours(NOON, index * 19).toISOString() }),
        activeMilliseconds,
      }))
    );
  fc.assert(
    fc.property(anySessions, (sessions) => {
      const history = withSessions(NO_HISTORY, sessions);
      expect(
        sessions.reduce((grown, session) => withSessions(grown, [session]), NO_HISTORY)
      ).toEqual(history);

      const progress = progressOf(history, "en", "all", new Date());
      const reports = sessions.filter(({ part }) => part === "practice").map(reportOf);
      expect(progress.sessions).toBe(reports.length);
      expect(progress.minutes).toBe(
        sumBy(reports, (report) => minutesOf(report.activeMilliseconds))
      );
      for (const figure of ["scored", "correct"]) {
        expect(progress.accuracy[figure]).toBe(sumBy(reports, (report) => report[figure]));
        expect(sumBy(progress.timeline, (point) => point[figure])).toBe(progress.accuracy[figure]);
      }
      expect(progress.accuracy.unaided + sumBy(progress.cues, (help) => help.correct)).toBe(
        progress.accuracy.correct
      );
    }),
    { numRuns: 50 }
  );
});

it("counts local days, and a week as today and the six days before", () => {
  const history = withSessions(
    NO_HISTORY,
    ["2027-03-08T23:55", "2027-03-09T00:05", "2027-03-14T00:30", "2027-03-14T23:30"].map((time) =>
      at(time)
    )
  );
  const now = new Date("2027-03-15T00:10");
  expect(progressOf(history, "en", "all", now)).toMatchObject({ days: 3, sessions: 4 });
  expect(progressOf(history, "en", "week", now)).toMatchObject({ days: 2, sessions: 3 });
});

it("names the hint that works most often, and never the answer itself", () => {
  const attempts = range(5).flatMap(() => [
    [cue(1), cue(4), score("correct")],
    [cue(4), cue(6), score("correct")],
  ]);
  const { bestCue } = progressOf(
    withSessions(NO_HISTORY, [playAttempts(attempts)]),
    "en",
    "all",
    new Date()
  );
  expect(bestCue).toMatchObject({ level: 4, correct: 5, scored: 10 });
});

it("compares a test with the last one in the same language", () => {
  const [english, spanish, practice, latest] = [
    at("2027-01-01", { id: "first", part: "test" }),
    at("2027-01-02", { part: "test", language: "es" }),
    at("2027-01-03"),
    at("2027-01-04", { part: "test" }),
  ];
  expect(
    previousReport(withSessions(NO_HISTORY, [english, spanish, practice, latest]), latest).id
  ).toBe("first");
});
