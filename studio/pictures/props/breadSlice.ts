import { ease, group, mix, noise, type Part, part, puffed, refine, slab } from "../kit";
import { baked, spongy } from "./foodSurfaces";

const LOAF_OUTLINE =
  "M-.8,0 H.8 Q.95,0 .96,.15 L.97,1.22 C1.32,1.5 1.1,2.08 0,2.1 C-1.1,2.08 -1.32,1.5 -.97,1.22 L-.96,.15 Q-.95,0 -.8,0";

export const whiteCrumb = spongy("#f5e8c8", "#d3b985");

/** A slice, or a whole loaf, standing with its cut side to the front. */
export function breadSlice(thickness: number, crumb = whiteCrumb, detail = 100): Part {
  const crust = part(refine(slab(LOAF_OUTLINE, thickness, 0.04), 0.14), {
    ...baked(),
    color: (at) =>
      mix("#dca85c", "#93480f", ease(at.y, 0.9, 1.8) * 0.75 + 0.25 + noise(at, 2) * 0.3),
    bump: undefined,
  });
  return group(crust, part(puffed(LOAF_OUTLINE, 0.06, 30, detail), crumb).at(0, 0, thickness / 2));
}
