import {
  ball,
  ease,
  group,
  mix,
  noise,
  type Part,
  part,
  point,
  times,
  tube,
  warp,
} from "../../kit";
import { citrusSlice, LEMON } from "../../props/citrus";
import { juicy } from "../../props/cutProduce";
import { bearing, block, fromAxis, polar } from "../../props/foodShapes";
import { sauce } from "../../props/foodSurfaces";
import { rosemary } from "../../props/greenery";
import { onPlate } from "../../props/serving";

export function salmon(): Part {
  const fillet = warp(block(3.5, 0.62, 1.45, 0.1, 0.02), ({ x, y, z }) =>
    point(x, (y + 0.31) * (1.05 - (x + 0.5) ** 2 * 0.11), z * (1 - x * 0.06))
  );
  const flesh = juicy((at) => {
    const fat = ease(
      Math.cos(
        (Math.abs(at.x + 0.3) * 0.85 + at.z * 0.75 + at.y * at.y * 0.7 + noise(at, 1.3) * 0.08) * 27
      ),
      0.68,
      1
    );
    return mix(
      mix(mix("#fa7540", "#ee5a2c", 0.5 + noise(at, 2)), "#fdd0b2", fat * 0.7),
      "#8d8f94",
      ease(at.y, 0.08, 0.04)
    );
  });
  return onPlate(
    2.3,
    group(
      part(fillet, { ...flesh, bump: (at) => noise(at, 1.5) * 0.035 })
        .turn(0, 24)
        .at(0, 0.06, -0.2),
      citrusSlice(LEMON).size(0.5).turn(10).at(0.85, 0.2, 1.05),
      rosemary().turn(0, 12).at(-0.95, 0.14, 1.35)
    ),
    "#39434d"
  ).seen({ around: 0, above: 42 });
}

export function shrimp(): Part {
  const ARC = 4.1;
  const segment = (along: number): number => (along * 7.5) % 1;
  const girth = (along: number): number =>
    (0.52 - along ** 1.5 * 0.37) *
    (0.94 + segment(along) * 0.09) *
    Math.min(1, along * 14 + 0.001) ** 0.5;
  const body = part(
    tube(
      times(24, (_, share) => polar(1, (share - 0.5) * ARC)),
      girth,
      240,
      56
    ),
    juicy((at) => {
      const band = ease(segment(bearing(at) / ARC + 0.5), 0.35, 1);
      return mix(
        "#fde5d2",
        "#ee5522",
        ease(fromAxis(at), 0.65, 1.35) * (0.55 + band * 0.5) + band * 0.25 + noise(at, 8) * 0.2
      );
    })
  );
  const tail = [-26, 0, 26].map((degrees) =>
    part(ball(0.48, 0.05, 0.15), {
      ...sauce("#ee5a28"),
      grain: { scale: [2, 2, 40], color: "#b8240e", relief: 0.4 },
    })
      .at(0.38, 0.04 - Math.abs(degrees) / 600)
      .turn(0, degrees)
      .at(0, 0, 1)
      .turn(0, 117)
  );
  const legs = times(9, (index) =>
    part(
      tube("0,.1,.65 .03,.12,.4 .13,.06,.25", (along) => 0.035 - along * 0.025, 12),
      sauce("#f08a58")
    ).turn(0, index * 11 - 95)
  );
  return group(body, tail, legs).turn(0, 215).seen({ around: 0, above: 62 });
}
