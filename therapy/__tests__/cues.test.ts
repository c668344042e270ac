import fc from "fast-check";

import { makeWord } from "../../test/fakes/therapy";
import { moveCue, nextCue, toggleCue } from "../cues";
import { CUE_LEVELS } from "../vocabulary";

const apple = makeWord("apple");
const anySequence = fc.shuffledSubarray([...CUE_LEVELS]);

it("suggests each cue of any sequence once, in order", () => {
  fc.assert(
    fc.property(anySequence, (sequence) => {
      const used = [];
      for (
        let level = nextCue(apple, sequence, used);
        level;
        level = nextCue(apple, sequence, used)
      ) {
        used.push(level);
      }
      expect(used).toEqual(sequence);
    })
  );
});

it("never suggests going back, or a cue that the word lacks", () => {
  expect(nextCue(apple, [...CUE_LEVELS], [3, 1])).toBe(4);
  expect(nextCue({ ...apple, cues: apple.cues.slice(4) }, [...CUE_LEVELS], [])).toBe(5);
});

it("moves a cue without losing any", () => {
  expect(moveCue([1, 2, 3], 3, -1)).toEqual([1, 3, 2]);
  fc.assert(
    fc.property(anySequence, fc.constantFrom(-1, 1), (sequence, step) => {
      for (const level of sequence) {
        expect(moveCue(sequence, level, step).toSorted()).toEqual(sequence.toSorted());
      }
    })
  );
});

it("puts a trimmed cue back in its place, in either direction", () => {
  expect(toggleCue([1, 2, 3], 2)).toEqual([1, 3]);
  expect(toggleCue([1, 3], 2)).toEqual([1, 2, 3]);
  expect(toggleCue([6, 4, 1], 5)).toEqual([6, 5, 4, 1]);
});
