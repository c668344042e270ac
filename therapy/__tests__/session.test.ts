import { sum } from "es-toolkit";
import fc from "fast-check";
import * as v from "valibot";

import { anyAttempt, cue, makeSession, NEXT, playAttempts, score } from "../../test/fakes/therapy";
import { reportOf } from "../report";
import { endSession, sessionSchema, takeStep } from "../session";

const firstTrial = (...steps) => makeSession(["apple", "pear"], steps).trials[0];

describe("a trial", () => {
  it("keeps cues in tap order, and the largest as the highest", () => {
    expect(firstTrial(cue(4), cue(1), cue(4), score("correct"))).toMatchObject({
      cuesUsed: [4, 1],
      highestCue: 4,
    });
  });

  it("freezes its level at Correct", () => {
    expect(firstTrial(cue(1), score("correct"), cue(6))).toMatchObject({
      cuesUsed: [1],
      highestCue: 1,
    });
  });

  it("is overwritten when more cues turn Not yet into Correct", () => {
    const session = makeSession(["apple"], [score("incorrect"), cue(3), score("correct"), NEXT]);
    expect(session.trials).toMatchObject([{ outcome: "correct", highestCue: 3 }]);
  });

  it("counts cues again once a mistaken Correct is changed", () => {
    expect(
      firstTrial(score("correct"), score("incorrect"), cue(2), score("correct")).highestCue
    ).toBe(2);
  });

  it("takes Show answer for no cue, and Next for no score", () => {
    expect(firstTrial({ kind: "showAnswer" }, NEXT)).toMatchObject({
      highestCue: 0,
      outcome: "unscored",
    });
  });
});

describe("ending early", () => {
  const kept = (steps, about?) =>
    endSession(makeSession(["a", "b", "c"], steps, about), "complete").trials.map(
      ({ text }) => text
    );

  it("keeps the current item only if it was scored or cued", () => {
    expect(kept([NEXT])).toEqual(["a"]);
    expect(kept([NEXT, cue(1)])).toEqual(["a", "b"]);
    expect(kept([NEXT, score("incorrect")])).toEqual(["a", "b"]);
  });

  it("keeps every flashcard that was seen, even after going back", () => {
    expect(kept([NEXT, { kind: "move", by: -1 }], { part: "flashcards" })).toEqual(["a", "b"]);
  });

  it("leaves a test incomplete and unscored", () => {
    const test = endSession(
      makeSession(["a", "b"], [score("correct"), NEXT], { part: "test" }),
      "complete"
    );
    expect(reportOf(test)).toMatchObject({ status: "abandoned", percent: null, correct: 0 });
  });

  it("scores a fully marked test however it ends, counting No response", () => {
    const test = endSession(
      makeSession(["a", "b"], [score("correct"), NEXT, score("noResponse")], { part: "test" }),
      "abandoned"
    );
    expect(reportOf(test)).toMatchObject({ status: "complete", scored: 2, percent: 50 });
  });
});

it("does not count a night's break as practice", () => {
  const resumed = takeStep(makeSession(["a", "b"]), NEXT, "2027-03-02T17:00:00.000Z");
  expect(resumed.activeMilliseconds).toBe(180_000);
});

it("replaces only the unseen cards when the deck is switched", () => {
  const session = makeSession(
    ["a", "b", "c"],
    [NEXT, { kind: "switchDeck", items: [{ id: "v_run", text: "running" }] }]
  );
  expect(session.trials.map(({ index, text }) => [index, text])).toEqual([
    [0, "a"],
    [1, "b"],
    [2, "running"],
  ]);
  expect(session).toMatchObject({ position: 2, verbsOnly: true });
});

describe("a report", () => {
  it("rounds the percent and leaves unscored trials out", () => {
    const report = reportOf(
      playAttempts([[score("correct")], [cue(3), score("correct")], [score("incorrect")], [cue(1)]])
    );
    expect(report).toMatchObject({
      total: 4,
      scored: 3,
      correct: 2,
      percent: 67,
      byCueLevel: [1, 0, 0, 1, 0, 0, 0],
    });
  });

  it("has no percent with nothing scored, and lists the cues used", () => {
    expect(reportOf(playAttempts([[cue(1), cue(2)], [cue(1)], []]))).toMatchObject({
      percent: null,
      cueUses: [1, 2, 1, 0, 0, 0, 0],
    });
  });

  it("agrees with the taps, whatever they were", () => {
    fc.assert(
      fc.property(fc.array(anyAttempt, { minLength: 1, maxLength: 30 }), (attempts) => {
        const session = playAttempts(attempts);
        const report = reportOf(session);
        const lastScores = attempts
          .map((steps) => steps.findLast(({ kind }) => kind === "score")?.outcome)
          .filter(Boolean);
        expect(report.scored).toBe(lastScores.length);
        expect(report.correct).toBe(lastScores.filter((outcome) => outcome === "correct").length);
        expect(sum(report.byCueLevel)).toBe(report.correct);
        expect(session.trials.map((trial) => trial.highestCue)).toEqual(
          session.trials.map((trial) => Math.max(0, ...trial.cuesUsed))
        );
        expect(v.parse(sessionSchema, JSON.parse(JSON.stringify(session)))).toEqual(session);
      })
    );
  });
});
