import {
  ball,
  carve,
  ease,
  group,
  matte,
  mix,
  noise,
  type Part,
  part,
  pipe,
  point,
  random,
  refine,
  sheet,
  slab,
  stone,
  times,
} from "../../kit";
import { ASHLAR, block, clad, TRIM } from "../../props/architecture";
import { ASPHALT, CONCRETE, LAWN, outdoors, SEA, shrub, terrain } from "../../props/outdoors";

export function bridge(): Part {
  const paint = matte("#4f8378");
  const cableAt = (x: number): number =>
    x < 8 ? 4 + 7 * (x / 8) ** 2 : 3.3 + 7.7 * ((17 - x) / 9) ** 1.4;
  const quarter = group(
    block(0.55, 11.2, 0.45, paint).at(8, 0, 1.3),
    part(
      pipe(
        times(35, (index) => point(index / 2, cableAt(index / 2), 1.3)),
        0.08,
        0.1,
        6
      ),
      paint
    ),
    times(27, (index) =>
      block(0.04, cableAt(index * 0.6) - 3, 0.04, paint).at(index * 0.6, 3, 1.3)
    ),
    [2.5, 3.1].map((y) => block(22, 0.14, 0.12, paint).at(11, y, 1.3)),
    part(
      pipe(
        times(45, (index) => point(index / 2, 2.55 + (index % 2) * 0.6, 1.3)),
        0.05,
        0.02,
        5
      ),
      paint
    )
  );
  const shore = terrain(
    20,
    26,
    (at) => 4.4 * ease(Math.hypot(at.x, at.z * 0.7), 9, 2) - 1 + noise(at, 0.4) * 0.7,
    LAWN,
    50
  );
  return outdoors(
    { height: 4.6, radius: 12.5, around: 30, above: 7, ground: SEA },
    group(
      quarter.paired("z"),
      [5.6, 8.2, 10.4].map((y) => block(0.4, 0.6, 2.6, paint).at(8, y)),
      block(1.5, 0.8, 4, CONCRETE).at(8),
      shore.at(22)
    ).paired(),
    block(44, 0.2, 2.5, ASPHALT).at(0, 2.9),
    block(44, 0.02, 0.1, matte("#f0c830")).at(0, 3.1)
  );
}

export function tunnel(): Part {
  const bore = slab("M-4,-1 H4 V2.5 A4,4 0 0 1 -4,2.5Z", 30, 0.01).translate(0, 0, 4);
  const hill = refine(ball(17, 13, 7).translate(0, 0, -7.5), 0.35);
  const rock = stone("#8a8172", 1.2);
  return outdoors(
    { height: 4.6, radius: 9, around: 5, above: 3, wooded: false },
    part(carve(hill, bore), {
      ...rock,
      color: (at) => mix("#8a8172", "#4f7a2e", 0.6 + noise(at, 0.35) * 3),
    }),
    part(
      slab("M-6.5,0 H-3.9 V2.5 A3.9,3.9 0 0 0 3.9,2.5 V0 H6.5 L5.6,8.2 H-5.6Z", 1.2, 0.02),
      clad(ASHLAR, 13, 8.2)
    ),
    times(17, (index) =>
      block(0.74, 1, 0.4, stone("#d6cebc", 2))
        .at(0, 3.8)
        .turn(0, 0, (index - 8) * 11.2)
        .at(0, 2.5, 0.6)
    ),
    part(
      sheet(
        (across, along) =>
          point(
            3.85 * Math.cos(across * 4.6 - 0.73),
            2.5 + 3.85 * Math.sin(across * 4.6 - 0.73),
            -along * 11
          ),
        30,
        4
      ),
      { ...rock, color: ({ z }) => mix("#4a463f", "#050505", -z / 6) }
    ),
    block(8, 7, 0.1, matte("#050505")).at(0, 0, -10.5),
    times(5, (index) =>
      part(ball(0.16), { emissive: "#ffc968", emissiveIntensity: 2 })
        .at(2.3, 5.3, -1 - index * 2.2)
        .paired()
    ),
    block(7.8, 0.04, 40, ASPHALT).at(0, 0, 8),
    group(block(0.12, 0.05, 40, matte("#f0c830")).at(0.13), block(0.14, 0.05, 40, TRIM).at(3.4))
      .at(0, 0, 8)
      .paired(),
    times(15, (_, share) =>
      shrub(random(1.3, 1.9)).at(
        Math.cos(share * Math.PI) * 8.6,
        Math.sin(share * Math.PI) * 8.8,
        -1 - Math.sin(share * Math.PI) * 2
      )
    )
  );
}
