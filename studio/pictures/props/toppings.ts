import {
  ball,
  ease,
  fabric,
  group,
  lathe,
  mix,
  noise,
  type Part,
  part,
  pick,
  pipe,
  plastic,
  type Point,
  point,
  random,
  type Shape,
  sheet,
  stone,
  times,
  tube,
  TURN,
  warp,
} from "../kit";
import { bearing, block, polar } from "./foodShapes";
import { organic, sauce } from "./foodSurfaces";

export const CANDY_COLORS = [
  "#e0202a",
  "#f7c91a",
  "#2f9e3c",
  "#f57f17",
  "#2f7fd6",
  "#faf6ee",
  "#8a3ab0",
];

export const sprinkle = (): Part =>
  part(pipe("-.06,0,0 .06,0,0", 0.022, 0, 6), plastic(pick(CANDY_COLORS)));

export const sesameSeed = (): Part =>
  part(ball(0.045, 0.016, 0.024, 8), plastic("#f5e5b8")).turn(0, random(0, 180));

/** The pleated paper round a muffin, 1 high and about 1 in radius. */
export function paperLiner(color: string): Part {
  const pleats = sheet(
    (across, along) =>
      polar(
        0.72 + along * 0.28 + Math.abs(Math.sin(across * TURN * 18)) * 0.045,
        across * TURN,
        along
      ),
    216,
    4
  );
  return part(pleats, { ...fabric(color, 5), roughness: 0.6 });
}

/** A piped swirl of cream or frosting, of radius 1. */
export function swirl(): Shape {
  const path = times(60, (_, share) =>
    polar(
      0.68 * (1 - share ** 1.3),
      share * TURN * 3.2 + 2.5,
      0.14 + share * 0.95 + ease(share, 0.9, 1.05) * 0.35
    )
  );
  const star = (along: number, angle: number): number =>
    0.33 *
    (1 + Math.cos(angle * 7 + along * 22) * 0.14) *
    (ease(along, 1.01, 0.92) * ease(along, -0.01, 0.04)) ** 0.6;
  return tube(path, star, 220, 56);
}

/** Grated cheese or shredded lettuce. */
export const shred = (color: string, length = 0.4, radius = 0.028): Part =>
  part(
    tube(
      [point(-length / 2), point(0, random(0, 0.06), random(-0.06, 0.06)), point(length / 2)],
      radius,
      5,
      5
    ),
    plastic(color)
  );

export const chunk = (size: number, light: string, dark = light): Part =>
  part(
    block(size, size * 0.8, size, size * 0.16, size / 5),
    organic(light, dark, 0.3, size * 0.1, 1.5 / size)
  );

/** A bean about 2 long, bowed like a kidney. */
export const kidneyShape = (detail: number): Shape =>
  warp(lathe("0,-1 .42,-.85 .57,-.4 .57,.4 .42,.85 0,1", detail), (at) =>
    at.setZ(at.z + at.y * at.y * 0.22)
  ).rotateZ(TURN / 4);

export const riceGrain = (): Part => part(ball(0.085, 0.03, 0.03, 6), plastic("#fcfaf2"));

export const groundBeef = (): Part => chunk(random(0.13, 0.2), "#7c4220", "#45200e");

/** A green olive about 1 long, with pimento in its upper end. */
export const stuffedOlive = (): Part =>
  group(
    part(lathe("0,-.52 .24,-.42 .39,-.05 .32,.3 .18,.45 .13,.4 0,.3", 36), {
      ...organic("#a3a432", "#737f1e", 0.18, 0.008),
      grain: { scale: 30, color: "#c9c772", cover: 0.08 },
    }),
    part(ball(0.14, 0.1, 0.13), sauce("#d8300f")).at(0, 0.4)
  );

/** A peanut in its shell, about 3 long, along x. */
export function peanutPod(detail: number): Part {
  const pit = (at: Point): number => {
    const column = (bearing(at) / TURN) * 17 + noise(at, 1.5) * 0.35;
    return (
      (Math.abs(Math.sin(column * Math.PI)) *
        Math.abs(Math.sin(at.y * 16 + Math.floor(column) * 2.1 + noise(at, 3) * 2))) **
      0.7
    );
  };
  return part(
    lathe("0,-1.5 .4,-1.35 .63,-.8 .52,-.25 .44,.05 .56,.55 .56,1 .28,1.42 0,1.54", detail),
    {
      ...stone("#dcb67c", 40),
      color: (at) => mix("#edcf9a", "#c2955a", pit(at) + noise(at, 2) * 0.3),
      bump: (at) => noise(at, 0.9) * 0.08 - pit(at) * 0.03,
      grain: { scale: 40, relief: 0.3 },
    }
  ).turn(0, 0, 90);
}
