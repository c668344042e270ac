import {
  ease,
  group,
  lathe,
  mix,
  noise,
  type Part,
  part,
  random,
  readRows,
  times,
  tube,
} from "../kit";
import { bearing, polar, pool, swollen } from "./foodShapes";
import { baked, sauce } from "./foodSurfaces";
import { butterPat, onPlate } from "./serving";

export const mapleSyrup = sauce("#9c4508");

export function pancakeStack(): Part {
  const stack = times(5, (index) =>
    part(
      swollen(
        lathe("0,-.12 1.2,-.12 1.42,-.08 1.47,0 1.42,.08 1.2,.12 0,.13", 90),
        (at) => 1 + noise(polar(1, bearing(at), index), 1) * 0.045
      ),
      {
        ...baked(),
        color: (at) =>
          mix("#f6dc9c", "#c0742a", ease(Math.abs(at.y), 0.03, 0.12) + noise(at, 4) * 0.35),
      }
    )
      .turn(0, index * 70)
      .at(random(-0.05, 0.05), 0.12 + index * 0.245)
  );
  const drips = readRows("-32,.55 4,.08 38,.7").map(([degrees, end]) =>
    part(
      tube(
        `0,1.19,.8 0,1.19,1.3 0,1.08,1.47 0,${end},1.49`,
        (along) => 0.055 * ease(along, 1.01, 0.95) ** 0.5 * (1.1 + Math.cos(along * 7) * 0.25)
      ).scale(2, 1, 1),
      mapleSyrup
    ).turn(0, degrees)
  );
  return onPlate(
    2.1,
    group(
      stack,
      drips,
      part(pool(1, 0.07), mapleSyrup).at(0, 1.24),
      part(pool(0.42, 0.07), mapleSyrup).at(0.1, 0.08, 1.35),
      butterPat().turn(0, 30).at(0, 1.35)
    )
  );
}
