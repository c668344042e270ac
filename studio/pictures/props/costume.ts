/** Hats and trimmings for people at work. A hat's origin is between the wearer's eyes. */
import {
  ball,
  ease,
  group,
  lathe,
  matte,
  type Part,
  part,
  point,
  type Surface,
  times,
  warp,
} from "../kit";
import { frontOf } from "../people";

/** Sets a round hat, modelled with a band of radius 0.09 on the origin, onto the head. */
export const worn = (...pieces: (Part | Part[])[]): Part =>
  group(...pieces)
    .size(1, 1, 1.2)
    .turn(-8)
    .at(0, 0.052, -0.072);

/** A wide hat. `curl` lifts the sides of its brim and dents its crown. */
export function brimmedHat(surface: Surface, curl: number): Part {
  const blocked = warp(
    lathe(".085,0 .13,-.002 .19,-.006 .19,.002 .11,.008 .094,.02 .086,.09 .065,.115 0,.118"),
    ({ x, y, z }) =>
      point(
        x,
        y +
          curl *
            (ease(Math.abs(x), 0.09, 0.22) -
              ease(y, 0.07, 0.12) * ease(Math.abs(x), 0.05, 0) * 0.35),
        z * (1 - 0.12 * ease(Math.abs(z), 0.1, 0.2))
      )
  );
  return worn(
    part(blocked, surface),
    part(lathe(".099,.01 .096,.022 .093,.035"), matte("#4a2a1c"))
  );
}

export const buttons = (model: Part, aside: number, surface: Surface, radius = 0.008): Part[] =>
  times(4, (index) =>
    part(ball(radius, radius, radius / 2, 12), surface).at(
      frontOf(model, point(aside, 1.36 - index * 0.075), 0.002)
    )
  );

const WAIST = 1.12;

/** A full skirt, from its "radius,height" outline up to the waist. */
export const pleatedSkirt = (outline: string, color: string): Part =>
  part(lathe(outline, 120), {
    color,
    roughness: 0.5,
    bump: ({ x, y, z }) => Math.sin(Math.atan2(x, z) * 17) * 0.02 * (WAIST - y),
  })
    .size(1, 1, 0.9)
    .at(0, 0, 0.03);
