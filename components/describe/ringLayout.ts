import { chunk } from "es-toolkit/array/chunk";
import { partition } from "es-toolkit/array/partition";
import { clamp } from "es-toolkit/math/clamp";
import { range } from "es-toolkit/math/range";

import { TARGET } from "../../constants/theme";
import type { Size } from "../../therapy/crop";
import { isSoundPrompt } from "../../therapy/pool";
import { type PromptId, SOUND_PROMPTS } from "../../therapy/vocabulary";

const PER_PAGE = 10;
const MOST_ABOVE = 4;

/** Ten prompts a page. The sound prompts are always on the first. */
export const promptPages = (prompts: PromptId[]): PromptId[][] =>
  chunk(partition(prompts, isSoundPrompt).flat(), PER_PAGE);

/**
 * Places a page of prompts round the picture: meaning in the upper half, and each sound in its own
 * place in the lower half, with the first sound on the left and the last on the right.
 */
export function ringLayout({ width, height }: Size, gap: number, page: PromptId[]) {
  const tileWidth = clamp(Math.min(width * 0.18, height * 0.22), TARGET + 4, 124);
  const picture = Math.min(
    width - 2 * (tileWidth + gap),
    height - 2 * (clamp(height * 0.16, TARGET, 104) + gap)
  );
  const tileHeight = clamp(
    Math.min((height - picture) / 2 - gap, (picture - gap) / 2),
    TARGET,
    tileWidth + 6
  );

  const box = (x: number, y: number) => ({
    left: (width - tileWidth) / 2 + x,
    top: (height - tileHeight) / 2 + y,
    width: tileWidth,
    height: tileHeight,
  });
  const [beside, beyond] = [(picture + tileWidth) / 2 + gap, (picture + tileHeight) / 2 + gap];
  const offCentre = Math.max((tileHeight + gap) / 2, picture / 4);
  const sides = (y: number) => [box(-beside, y), box(beside, y)];
  const row = (count: number, y: number) => {
    const stride = Math.max(tileWidth + gap, Math.min(picture / 2.4, beside / 1.5));
    return range(count).map((index) => box((index - (count - 1) / 2) * stride, y));
  };

  const [sounds, meanings] = partition(page, isSoundPrompt);
  const soundBoxes = [...sides(offCentre), ...row(2, beyond)];
  const [left, right] = sides(-offCentre);
  const upperBoxes =
    meanings.length < 3
      ? row(meanings.length, -beyond)
      : [left, ...row(Math.min(meanings.length - 2, MOST_ABOVE), -beyond), right];
  const meaningBoxes = [
    ...upperBoxes,
    ...soundBoxes.filter((_, index) => !sounds.includes(SOUND_PROMPTS[index])),
  ];
  return {
    picture,
    tiles: [
      ...meanings.map((id, index) => ({ id, box: meaningBoxes[index] })),
      ...SOUND_PROMPTS.map((id, index) => ({ id, box: soundBoxes[index] })).filter(({ id }) =>
        sounds.includes(id)
      ),
    ],
    pageTurner: box(beside, beyond),
  };
}
