import {
  ball,
  glazed,
  group,
  loft,
  melt,
  mix,
  noise,
  type Part,
  part,
  type Surface,
  times,
  TURN,
} from "../../kit";
import { heap, polar } from "../../props/foodShapes";
import { baked, boneSurface } from "../../props/foodSurfaces";
import { lettuceFrill } from "../../props/greenery";
import { onPlate } from "../../props/serving";
import { chunk } from "../../props/toppings";

const roastSkin = (): Surface => ({
  ...baked("#e2a552", "#93400f", 0.28),
  grain: { scale: 20, color: "#6e2a0a", cover: 0.22, relief: 0.5 },
});

/** A poultry leg, with its bone along x. */
const poultryLeg = (skin: Surface): Part =>
  group(
    part(
      loft(
        "-1.3,0,.05,.05 -1.15,0,.42,.38 -.6,.03,.7,.6 .1,0,.56,.5 .7,0,.26,.24 1.15,0,.18,.17",
        2,
        120
      ),
      skin
    ),
    part(
      melt([".9,0,0,.13 1.65,0,0,.115", "1.78,.11,0,.16", "1.76,-.12,0,.15"], 0.08, 28),
      boneSurface()
    )
  );

export function turkey(): Part {
  const sides = [-1, 1].flatMap((side) => [
    `-.55,1,${side * 0.25},.85 .45,.9,${side * 0.18},.65`,
    `-1,.75,${side * 0.95},.26 -.45,.4,${side * 1.3},.2 -1.2,.3,${side * 1.25},.12`,
  ]);
  const garnish = times(14, (index) =>
    group(
      lettuceFrill(0.42).at(0, 0.16),
      heap(3, 0.16, 0, () => part(ball(0.09, 0.09, 0.09, 12), glazed("#a80c1c"))).at(0, 0.27)
    ).at(polar(1.8, (index / 14) * TURN))
  ).filter((_, index) => index % 3 > 0);
  return onPlate(
    2.45,
    group(
      part(melt(["-.5,.65,0,.95 .5,.6,0,.8", ...sides], 0.12, 64), roastSkin()),
      poultryLeg(roastSkin()).size(0.82).turn(0, 20, 30).at(0.8, 0.95, 0.8).paired("z"),
      heap(30, 0.35, 0.45, () => chunk(0.18, "#d2a35a", "#8a5c26")).at(1.35, 0.15),
      garnish
    )
  ).seen({ around: 35, above: 28 });
}

export const drumstick = (): Part =>
  poultryLeg({
    ...roastSkin(),
    color: (at) => mix("#d38c38", "#873a0e", 0.5 + noise(at, 2)),
    bump: (at) => noise(at, 1.6) * 0.06 + noise(at, 4, 8, 8) * 0.025,
  })
    .turn(-50, 32)
    .seen({ around: 0, above: 48 });
