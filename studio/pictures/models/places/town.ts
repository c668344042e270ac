import {
  cylinder,
  glazed,
  gold,
  group,
  matte,
  type Part,
  part,
  pick,
  plastic,
  random,
  ring,
  rubber,
  slab,
  steel,
  pipe,
  svg,
  times,
  tube,
} from "../../kit";
import {
  ASHLAR,
  block,
  BRICK,
  clad,
  gabled,
  sashWindow,
  SHINGLES,
  TRIM,
} from "../../props/architecture";
import { steam } from "../../props/drinkware";
import { ASPHALT, CONCRETE, outdoors, SEA, shrub } from "../../props/outdoors";
import { pictogram } from "../../props/printing";
import { car } from "../transport/cars";
import { ambulance } from "../transport/serviceVehicles";

export function church(): Part {
  const arch = "M-.5,0 H.5 V1.7 Q.5,2.3 0,2.6 Q-.5,2.3 -.5,1.7Z";
  const stained = clad(
    { colors: ["#153f9c", "#a8452e"], joint: "#111", length: 0.25, course: 0.3 },
    1,
    2.6
  );
  const lancet = (filling = stained): Part =>
    group(
      part(slab(arch, 0.12), TRIM).size(1.3, 1.12, 1).at(0, -0.12),
      part(slab(arch, 0.18), filling)
    );
  const face = group(
    block(3.2, 10.5, 0.1, clad(ASHLAR, 3.2, 10.5)),
    lancet(matte("#26221f")).size(0.9, 0.75, 1).at(0, 7.9, 0.05)
  ).at(0, 0, 1.56);
  const tower = group(
    times(4, (index) => face.clone().turn(0, index * 90)),
    [7.2, 10.4].map((y) => block(3.5, 0.25, 3.5, TRIM).at(0, y)),
    part(cylinder(1.75, 4.6, 0), { ...clad(SHINGLES, 8, 4.6), printedOn: "around" }).at(0, 12.9),
    block(0.22, 2.2, 0.22, gold).at(0, 14.9),
    block(1.3, 0.22, 0.2, gold).at(0, 16.2),
    lancet(matte("#6c2a1a")).size(1.7, 1.2, 1).at(0, 0.1, 1.65),
    lancet().size(0.9).at(0, 4.2, 1.65)
  );
  return outdoors(
    { height: 8, radius: 11.4, around: 36, above: 7 },
    gabled("4,4.8 0,8.8", 12, ASHLAR),
    tower.at(0, 0, 6),
    lancet().at(2.8, 1.3, 6.03).paired(),
    times(4, (index) =>
      lancet()
        .turn(0, 90)
        .at(4.05, 1.2, index * 2.8 - 4.2)
    ),
    block(2.2, 0.03, 18, CONCRETE).at(0, 0, 16)
  );
}

export function hospital(): Part {
  const cross = part(slab("M-.3,1 H.3 V.3 H1 V-.3 H.3 V-1 H-.3 V-.3 H-1 V.3 H-.3Z", 0.2), TRIM);
  const sign = svg(
    100,
    14,
    `<path d="M0,0H100V14H0Z" fill="#c4202a"/><path d="M22,8H42l2,-2 2,4 3,-8 3,10 2,-4H78" fill="none" stroke="#fff" stroke-width="1.4" stroke-linejoin="round"/>${[12, 88].map((x) => pictogram(x, 7, 9, "cross", "#fff")).join("")}`
  );
  const wing = group(
    block(7, 12, 8, matte("#e6e2d8")),
    block(7.3, 0.3, 8.3, CONCRETE).at(0, 12),
    times(12, (index) =>
      sashWindow(1.6, 1.5, 2, 1).at((index % 3) * 2.1 - 2.1, 1 + Math.floor(index / 3) * 2.8, 4)
    ),
    times(4, (row) =>
      sashWindow(6, 1.5, 6, 1)
        .turn(0, 90)
        .at(3.5, 1 + row * 2.8)
    )
  );
  return outdoors(
    { height: 7, radius: 12.5, around: 16, ground: ASPHALT, wooded: true },
    wing.at(6.5).paired(),
    block(6.4, 17, 9, TRIM),
    block(4.4, 4.4, 0.2, matte("#c4202a")).at(0, 12, 4.5),
    cross.size(1.7).at(0, 14.2, 4.6),
    sashWindow(4.4, 6, 4, 4).at(0, 5.2, 4.5),
    sashWindow(4.4, 2.7, 4, 1).at(0, 0.1, 4.5),
    block(8.5, 1.2, 3, { print: sign }).at(0, 3.2, 6),
    block(0.3, 3.2, 0.3, TRIM).at(3.9, 0, 7.2).paired(),
    ambulance().fit(6).at(7, 0, 10),
    [-9, -7.3, -5.6].map((x) => shrub(0.8).at(x, 0, 5.2))
  );
}

export function factory(): Part {
  const frame = matte("#3c4044");
  const bay = group(
    part(slab("M-2.5,0 H2.5 V8.4 L-2.5,6Z", 10, 0.01), clad(BRICK, 5, 8.4)),
    block(5.7, 0.18, 10.4, frame).turn(0, 0, 25.6).at(0, 7.2),
    sashWindow(3.4, 1.8, 6, 3, frame).at(0, 3.8, 5),
    block(
      2.8,
      2.8,
      0.15,
      clad({ colors: ["#9aa1a6", "#a9b0b5"], joint: "#555", length: 9, course: 0.3 }, 2.8, 2.8)
    ).at(0, 0, 5)
  );
  const stack = group(
    part(cylinder(0.95, 15, 0.62), { ...clad(BRICK, 5, 15), printedOn: "around" }).at(0, 7.5),
    [13, 14.9].map((y) => part(ring(0.68, 0.14), frame).at(0, y)),
    steam(2.6, 7).turn(0, 0, -28).turn(0, -24).at(-0.2, 14.6)
  );
  return outdoors(
    { height: 8.4, radius: 13.5, around: -24, ground: ASPHALT },
    times(4, (index) => bay.clone().at(index * 5 - 6.5)),
    times(3, (index) => stack.clone().at(index * 5 - 5, 0, -2)),
    [0, 3.2].map((z) =>
      group(
        part(cylinder(1.3, 5.5), { ...steel, metalness: 0.6 }).at(0, 2.75),
        part(pipe("0,5,0 0,6.8,0 3.5,6.8,0", 0.22), steel)
      ).at(-10.8, 0, z)
    )
  );
}

export function gasStation(): Part {
  const red = glazed("#c8232a");
  const pump = group(
    block(1.8, 0.18, 1.2, CONCRETE),
    block(1, 1.3, 0.6, red),
    block(1.05, 1.1, 0.65, TRIM).at(0, 1.3),
    block(0.75, 0.45, 0.7, plastic("#1e2a2c")).at(0, 1.75),
    part(tube(".5,2.2,.1 .85,1.9,.2 .95,.6,.3 .72,.55,.3 .62,1.4,.3", 0.05), rubber),
    part(pipe(".62,1.3,.3 .62,1.6,.3 .45,1.75,.3", 0.07), plastic("#1f7a3c"))
  );
  const prices = svg(
    40,
    70,
    '<path d="M0,0H40V70H0Z" fill="#c8232a"/><path d="M10,32V6H24V32ZM13,9V16H21V9Z" fill="#fff"/><path d="M24,19h3v9q3,3 5,0V13l-4,-4" fill="none" stroke="#fff" stroke-width="1.6"/><path d="M3,37H37V67H3Z"/><g fill="#ffd23c" font-size="13" font-weight="bold"><text x="20" y="50">3.29</text><text x="20" y="64">3.59</text></g>'
  );
  return outdoors(
    { height: 2.6, radius: 6.4, around: 14, above: 7, ground: ASPHALT, wooded: true },
    block(8.6, 0.8, 4.5, red).at(1, 4.2),
    block(8.65, 0.16, 4.55, TRIM).at(1, 4.18),
    [-2.6, 4.6].map((x) => block(0.3, 4.2, 0.3, TRIM).at(x, 0, -0.5)),
    [-1.5, 0.6].map((x) => pump.clone().size(1.1).at(x, 0, 1.6)),
    car().fit(4).turn(0, -50).at(3.9, 0, 2.2),
    group(block(7, 3.1, 3, matte("#ddd6c6")), sashWindow(5.5, 1.9, 5, 1).at(0, 0.5, 1.5)).at(
      0,
      0,
      -5.5
    ),
    group(block(0.25, 4, 0.2, steel), block(1.9, 3.3, 0.3, { print: prices }).at(0, 3.6)).at(
      -4.5,
      0,
      1.5
    )
  );
}

export function city(): Part {
  const facades = ["#c9c0ae", "#56687a", "#a87e62", "#dcdcd8", "#34495c"].map((joint) => {
    const windows = times(
      240,
      (index) =>
        `<rect x="${(index % 8) + 0.18}" y="${Math.floor(index / 8) + 0.3}" width=".64" height=".6" fill="${pick(["#263c52", "#3e6080", "#7ea6c8"])}"/>`
    );
    return { print: svg(8, 30, `<path d="M0,0H8V30H0Z" fill="${joint}"/>${windows.join("")}`) };
  });
  const tower = (width: number, height: number, facade = pick(facades)): Part =>
    group(
      block(width, height, width + 0.04, facade),
      block(width, height, width + 0.04, facade).turn(0, 90),
      block(width + 0.08, 0.12, width + 0.08, CONCRETE).at(0, height),
      block(width / 2, 0.5, width / 2, CONCRETE).at(0, height)
    );
  const blocks = times(44, (index) => {
    const [x, row] = [((index % 11) - 5) * 2.7 + random(-0.6, 0.6), Math.floor(index / 11)];
    return tower(random(1.4, 2), (3.5 + row * 3.4) * random(0.65, 1.25) * (1 - Math.abs(x) / 28))
      .turn(0, -28)
      .at(x, 0, 3 - row * 3);
  });
  const spire = group(
    [2.4, 1.7, 1].map((width, step) => tower(width, 13 + step * 1.8, facades[0])),
    part(cylinder(0.2, 3, 0), steel).at(0, 18.4)
  );
  return outdoors(
    { height: 8.2, radius: 12, around: 0, above: 7, ground: SEA },
    blocks,
    spire.turn(0, -28).at(-1, 0, -2),
    block(36, 0.3, 28, CONCRETE).at(0, 0, -8),
    times(20, (index) => shrub(random(0.45, 0.7)).at(index * 1.25 - 12, 0.3, 5.3))
  );
}
