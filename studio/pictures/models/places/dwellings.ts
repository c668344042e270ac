import {
  ball,
  box,
  brass,
  cylinder,
  group,
  matte,
  mix,
  noise,
  type Part,
  part,
  type Point,
  point,
  random,
  refine,
  slab,
  svg,
  times,
  TURN,
  warp,
  wood,
} from "../../kit";
import {
  ASHLAR,
  block,
  BRICK,
  clad,
  clapboard,
  gabled,
  PANE,
  sashWindow,
  SHINGLES,
  TRIM,
} from "../../props/architecture";
import { CONCRETE, outdoors, shrub } from "../../props/outdoors";
import { car } from "../transport/cars";

export function house(): Part {
  const siding = clapboard("#ead9a8");
  const shuttered = group(
    sashWindow(1, 1.4, 2, 3),
    block(0.42, 1.55, 0.1, matte("#2d4a44")).at(0.84, -0.07).paired()
  );
  return outdoors(
    { height: 3.8, radius: 7, around: 22 },
    gabled("3.4,5.6 0,8.3", 10, siding).turn(0, 90),
    [-3.2, 0, 3.2].map((x) => shuttered.clone().at(x, 3.5, 3.45)),
    shuttered.clone().at(3.2, 1, 3.45).paired(),
    [1, 3.5].map((y) => shuttered.clone().turn(0, 90).at(5.02, y)),
    block(0.2, 5.5, 0.2, TRIM).at(4.96, 0, 3.38).paired(),
    block(1.5, 2.5, 0.1, TRIM).at(0, 0, 3.45),
    block(1.05, 2.05, 0.16, matte("#962626")).at(0, 0.3, 3.45),
    part(ball(0.06), brass).at(0.38, 1.3, 3.58),
    part(slab("M-1.4,2.5 H1.4 V2.65 L0,3.25 L-1.4,2.65Z", 1.2, 0.02), TRIM).at(0, 0, 4),
    part(cylinder(0.09, 2.3), TRIM).at(1.15, 1.4, 4.4).paired(),
    block(2.8, 0.3, 1.4, CONCRETE).at(0, 0, 4),
    block(1.5, 0.03, 14, CONCRETE).at(0, 0, 11),
    block(0.9, 2.4, 0.8, clad({ ...BRICK, length: 0.3, course: 0.12 }, 0.9, 2.4)).at(3, 7, 0.6),
    [2.2, 3.3, 4.4].map((x) => shrub(0.55).at(x, 0, 4.1).paired())
  );
}

export function garage(): Part {
  const siding = clapboard("#b4c3cc");
  const section = (glazed: boolean): Part =>
    group(
      block(2.8, 0.56, 0.12, TRIM),
      times(4, (index) =>
        block(0.52, 0.32, 0.17, glazed ? PANE : matte("#dedbd2")).at(index * 0.68 - 1.02, 0.12)
      )
    );
  const bay = group(block(3.1, 2.55, 0.05, TRIM), block(2.8, 2.4, 0.08, matte("#1c1b1a")));
  return outdoors(
    { height: 1.7, radius: 5.6, around: 16, above: 11 },
    gabled("3.7,3 0,4.9", 5, siding),
    bay.at(1.7, 0, 2.5).paired(),
    times(4, (row) => section(row === 3).at(-1.7, row * 0.59, 2.5)),
    section(false).at(1.7, 1.85, 2.5),
    sashWindow(0.7, 0.6).at(0, 3.4, 2.5),
    car().fit(4.2).turn(0, -90).at(1.7, 0, 2.9),
    block(6.8, 0.02, 12, CONCRETE).at(0, 0, 8)
  );
}

export function cabin(): Part {
  const timber = wood("#5e3d22", "y", 6);
  const log = (length: number): Part => {
    const shade = mix("#7c4c26", "#a9743e", random());
    return part(cylinder(0.18, length, 0.17, 14), {
      ...wood("#94602f", "y", 9),
      color: (_, normal) => (Math.abs(normal.y) > 0.8 ? "#e0bd84" : shade),
    }).turn(0, 0, 90);
  };
  return outdoors(
    { height: 2.2, radius: 4.7, around: 32 },
    gabled(
      "2.55,2.75 0,4.75",
      5.1,
      clapboard("#352314"),
      { ...SHINGLES, colors: ["#4e4335", "#7c6c55"] },
      timber
    ),
    times(14, (row) => log(row < 8 ? 6 : (14.2 - row) * 0.8).at(0, 0.16 + row * 0.32, 2.55)),
    times(8, (row) =>
      log(6)
        .turn(0, 90)
        .at(2.55, 0.3 + row * 0.32)
        .paired()
    ),
    times(8, (row) => log(6).at(0, 0.16 + row * 0.32, -2.55)),
    block(1.05, 2.05, 0.1, timber).at(-1, 0.1, 2.75),
    part(ball(0.05), brass).at(-0.65, 1.1, 2.84),
    block(1.6, 0.16, 0.8, timber).at(-1, 0, 3.1),
    sashWindow(0.95, 0.9).at(1.05, 1.1, 2.75),
    sashWindow(0.95, 0.9).turn(0, 90).at(2.75, 1.1, 1),
    block(1, 5.2, 1, clad({ ...ASHLAR, length: 0.4, course: 0.22 }, 1, 5.2))
      .turn(0, 90)
      .at(2.8, 0, -1)
  );
}

export function igloo(): Part {
  const snow = { ...matte("#f4f8fc"), grain: { scale: 7, color: "#d9e6f3", relief: 0.4 } };
  const cube = refine(box(0.97, 0.95, 1, 0.028), 0.25);
  const snowBlock = (place: (at: Point) => Point): Part =>
    part(warp(cube, place), {
      ...snow,
      color: mix("#d5e5f4", "#fff", random(0.2, 1)),
      bump: (at) => noise(at, 2) * 0.025,
    });
  const dome = times(7, (row) => {
    const count = Math.max(1, Math.round(17 * Math.cos((row + 0.7) * 0.224)));
    return times(count, (index) =>
      snowBlock(({ x, y, z }) =>
        point().setFromSphericalCoords(
          2 + z * 0.25,
          TURN / 4 - (row + 0.5 + y) * 0.224,
          ((index + x + row / 2) * TURN) / count
        )
      )
    );
  });
  const porch = times(21, (index) =>
    snowBlock(({ x, y, z }) => {
      const [angle, radius] = [(((index % 7) + x - 3) * Math.PI) / 7, 0.78 + y * 0.26];
      return point(
        radius * Math.sin(angle),
        radius * 1.3 * Math.cos(angle),
        1.85 + (Math.floor(index / 7) + z * 0.94) * 0.42
      );
    })
  );
  return outdoors(
    { height: 0.8, radius: 2.8, above: 8, ground: { ...snow, color: "#dbe7f5" } },
    dome.flat(),
    porch,
    part(ball(2.06), matte("#86a9c9")),
    part(ball(0.7, 0.92, 0.05), matte("#16283d")).at(0, 0, 2.3)
  );
}

export function barn(): Part {
  const boards = {
    colors: ["#8f241d", "#b0382b"] as [string, string],
    joint: "#4d120e55",
    length: 3,
    course: 0.26,
  };
  const door = (width: number, height: number): Part =>
    block(width, height, 0.15, {
      ...matte("#fff"),
      print: svg(
        width,
        height,
        `<path d="M0,0H${width}V${height}H0Z" fill="#8f241d" stroke="#f4f0e6" stroke-width=".4"/><path d="M0,0L${width},${height}M${width},0L0,${height}" stroke="#f4f0e6" stroke-width=".18"/>`
      ),
    });
  const silo = group(
    part(cylinder(1.7, 9.5), {
      ...clad({ ...ASHLAR, colors: ["#bdbab2", "#cfccc4"], course: 0.6 }, 10, 9.5),
      printedOn: "around",
    }).at(0, 4.75),
    part(ball(1.78), { color: "#b6bcc2", metalness: 0.6 }).at(0, 9.5)
  );
  return outdoors(
    { height: 4.4, radius: 8.6, around: 24 },
    gabled("4.8,4.3 3.2,7.6 0,9.3", 10, boards),
    door(2.1, 3.6).at(1.06, 0, 5.05).paired(),
    door(1.9, 1.9).at(0, 5.2, 5.05),
    sashWindow(0.9, 1).at(3.5, 1.7, 5.02).paired(),
    [-3, 0, 3].map((z) => sashWindow(1, 1).turn(0, 90).at(4.85, 1.7, z)),
    block(0.25, 4.2, 0.25, TRIM).at(4.75, 0, 4.95).paired(),
    silo.at(-6.3, 0, 0.5),
    times(3, (index) =>
      part(box(1.3, 0.7, 0.8, 0.12), {
        ...matte("#d8b75a"),
        grain: { scale: [2, 14, 14], color: "#96742a", relief: 1 },
      }).at(3.3 + index * 0.68, 0.35 + (index % 2) * 0.7, 6.3)
    )
  );
}
