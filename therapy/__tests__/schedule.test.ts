import { addHours } from "date-fns/addHours";
import { range } from "es-toolkit";
import fc from "fast-check";

import {
  anyAttempt,
  cue,
  makeSession,
  makeWord,
  NEXT,
  NOON,
  playAttempts,
  score,
} from "../../test/fakes/therapy";
import { NO_HISTORY, withSessions } from "../history";
import { drawByNeed, isLearned } from "../schedule";

const namedAt = (...times) =>
  withSessions(
    NO_HISTORY,
    times.map((time) =>
      makeSession(["a"], [score("correct"), NEXT], { at: new Date(time).toISOString() })
    )
  );

it("moves a word to occasional review after three different local days", () => {
  expect(
    isLearned(namedAt("2027-03-01T08:00", "2027-03-01T23:30", "2027-03-02T09:00").wordsIn.en.n_a)
  ).toBe(false);
  expect(
    isLearned(namedAt("2027-03-01T23:59", "2027-03-02T00:01", "2027-03-03T00:01").wordsIn.en.n_a)
  ).toBe(true);
});

it("follows the calendar when the clocks change", () => {
  // In the tests' zone, November 7 has 25 hours and March 14 has 23.
  expect(new Date("2027-11-08T00:00") - new Date("2027-11-07T00:00")).toBe(25 * 3_600_000);
  expect(namedAt("2027-11-07T00:10", "2027-11-07T23:50").wordsIn.en.n_a.unaidedDays).toBe(1);
  expect(namedAt("2027-03-14T00:30", "2027-03-15T00:10").wordsIn.en.n_a.unaidedDays).toBe(2);
});

it("starts again when a learned word needs a cue", () => {
  const learned = namedAt("2027-02-01T09:00", "2027-02-02T09:00", "2027-02-03T09:00");
  const after = withSessions(learned, [makeSession(["a"], [cue(1), score("correct"), NEXT])]);
  expect(after.wordsIn.en.n_a).toMatchObject({ box: 1, unaidedDays: 0, recent: [0, 0, 0, 1] });
});

it("puts missed and heavily cued words first, and words just named last", () => {
  const session = playAttempts([
    [score("correct")],
    [cue(1), score("correct")],
    [cue(5), score("correct")],
    [score("incorrect")],
  ]);
  const pool = range(5).map((index) => makeWord(`word${index}`));
  const drawn = drawByNeed(
    pool,
    5,
    withSessions(NO_HISTORY, [session]).wordsIn.en,
    addHours(NOON, 24)
  );
  expect(drawn.map(({ text }) => text)).toEqual(["word2", "word3", "word1", "word4", "word0"]);
});

it("never draws outside the pool, and never starves a due word behind ones that are always missed", () => {
  fc.assert(
    fc.property(
      fc.array(anyAttempt, { minLength: 1, maxLength: 40, size: "max" }),
      fc.integer({ min: 5, max: 12 }),
      fc.integer({ min: 6, max: 45 }),
      (attempts, count, size) => {
        const pool = range(3, size).map((index) => makeWord(`word${index}`));
        const waiting = new Set(pool);
        let history = withSessions(NO_HISTORY, [playAttempts(attempts)]);
        // After three weeks every word is due.
        for (const round of range(Math.ceil(pool.length / Math.ceil(count / 5)))) {
          const now = addHours(NOON, 21 * 24 + round);
          const drawn = drawByNeed(pool, count, history.wordsIn.en, now);
          expect(drawn.filter((word) => pool.includes(word))).toHaveLength(
            Math.min(count, pool.length)
          );
          drawn.forEach((word) => waiting.delete(word));
          const missed = makeSession(
            drawn.map(({ text }) => text),
            drawn.flatMap(() => [score("incorrect"), NEXT]),
            { at: now.toISOString() }
          );
          history = withSessions(history, [missed]);
        }
        expect(waiting.size).toBe(0);
      }
    )
  );
});
