import fc from "fast-check";

import { PROMPTS, SOUND_PROMPTS } from "../../../therapy/vocabulary";
import { promptPages, ringLayout } from "../ringLayout";

const SLACK = 0.01;
const overlaps = (one, other) =>
  Math.min(one.left + one.width, other.left + other.width) - Math.max(one.left, other.left) >
    SLACK &&
  Math.min(one.top + one.height, other.top + other.height) - Math.max(one.top, other.top) > SLACK;

it("fits any prompts round the picture at full size, in any space from a small phone's up", () => {
  const anySpace = fc.record({
    width: fc.integer({ min: 300, max: 1400 }),
    height: fc.integer({ min: 276, max: 1200 }),
  });
  fc.assert(
    fc.property(anySpace, fc.subarray([...PROMPTS], { minLength: 1 }), (space, prompts) => {
      const pages = promptPages(prompts);
      expect(pages.flat().toSorted()).toEqual(prompts.toSorted());
      for (const page of pages) {
        const { picture, tiles, pageTurner } = ringLayout(space, 4, page);
        const middle = {
          left: (space.width - picture) / 2,
          top: (space.height - picture) / 2,
          width: picture,
          height: picture,
        };
        const boxes = [middle, pageTurner, ...tiles.map(({ box }) => box)];
        expect(
          boxes.filter((box) => boxes.some((other) => other !== box && overlaps(box, other)))
        ).toEqual([]);
        for (const { left, top, width, height } of boxes) {
          expect(
            Math.min(
              left,
              top,
              space.width - left - width,
              space.height - top - height,
              width - 64,
              height - 64
            )
          ).toBeGreaterThan(-SLACK);
        }
      }
    }),
    { seed: 7 }
  );
});

it("keeps each sound prompt in one place, whatever else the word has", () => {
  const soundsWith = (meanings) =>
    ringLayout({ width: 374, height: 500 }, 6, [
      ...PROMPTS.slice(0, meanings),
      ...SOUND_PROMPTS,
    ]).tiles.slice(-4);
  expect(soundsWith(6)).toEqual(soundsWith(0));
});
