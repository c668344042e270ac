import { CatmullRomCurve3, MathUtils } from "three";

import {
  ease,
  type Point,
  point,
  puffed,
  readRows,
  type Shape,
  sheet,
  times,
  tube,
  TURN,
  warp,
} from "../kit";

/** A spot on a shoe: degrees round from the toe, and the share of the way from sole to opening. */
type Spot = [degrees: number, up: number];

/**
 * The form that a shoe is built on, about 3 units long with its toe towards +x. It passes through
 * level lines "toeX,toeY,heelX,heelY,halfWidth,sag", from the sole up to the opening.
 */
export function shoeLast(levels: string, heelHeight: number) {
  const rows = readRows(levels);
  const [toes, heels, sides] = [0, 2, 4].map(
    (column) =>
      new CatmullRomCurve3(
        rows.map((row) => point(row[column], row[column + 1])),
        false,
        "catmullrom"
      )
  );
  const arch = (x: number): number => heelHeight * ease(x, 0.65, -1.15) + 0.09 * ease(x, 0.7, 1.8);

  function surface(degrees: number, up: number): Point {
    const angle = MathUtils.degToRad(degrees);
    const share = MathUtils.clamp(up, 0, 1);
    const { x: halfWidth, y: sag } = sides.getPoint(share);
    const { x, y } = heels.getPoint(share).lerp(toes.getPoint(share), (1 + Math.cos(angle)) / 2);
    const sine = Math.sin(angle);
    const breadth =
      (0.84 + 0.22 * Math.exp(-(((x - 0.55) / 0.6) ** 2))) * (1 + 0.45 * Math.cos(angle) ** 2);
    return point(x, y - sag * sine ** 2 + arch(x), halfWidth * breadth * sine);
  }

  function place([degrees, up]: Spot, lift = 0): Point {
    const round = surface(degrees + 1, up).sub(surface(degrees - 1, up));
    const outward = surface(degrees, up + 0.01)
      .sub(surface(degrees, up - 0.01))
      .cross(round)
      .normalize();
    return surface(degrees, up).addScaledVector(outward, lift);
  }

  const patch = (spot: (across: number, along: number) => Spot, lift = 0): Shape =>
    sheet((across, along) => place(spot(across, along), lift), 120, 50);
  const cord = (spot: (share: number) => Spot, radius: number, lift = 0): Shape =>
    tube(
      times(50, (_, share) => place(spot(share), lift)),
      radius,
      100,
      10
    );

  return {
    place,
    patch,
    cord,
    upper: (lift = 0): Shape => patch((across, along) => [180 - across * 360, along], lift),
    edging: (up: number, radius: number, lift = 0): Shape =>
      cord((share) => [share * 360 - 180, up], radius, lift),
    /** A sole with its top at the upper's lower edge. A `spread` over 1 juts out. */
    sole(thickness: number, spread = 1.1): Shape {
      const edge = times(72, (index) => surface(index * 5, 0)).map(
        ({ x, z }) => `${x * (1 + (spread - 1) / 2.5)},${z * spread}`
      );
      const flat = puffed(`M${edge.join(" L")}Z`, thickness, 12).rotateX(TURN / 4);
      return warp(flat, ({ x, y, z }) => point(x, y - thickness / 2 + arch(x), z));
    },
  };
}
