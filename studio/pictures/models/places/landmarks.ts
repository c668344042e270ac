import {
  ball,
  cells,
  cylinder,
  group,
  lathe,
  matte,
  overDisc,
  type Part,
  part,
  pick,
  pipe,
  point,
  random,
  ring,
  sheet,
  slab,
  steel,
  stone,
  svg,
  times,
  tube,
  TURN,
} from "../../kit";
import {
  block,
  BRICK,
  clad,
  clapboard,
  gabled,
  sashWindow,
  SHINGLES,
  TRIM,
} from "../../props/architecture";
import { CONCRETE, outdoors, SEA } from "../../props/outdoors";

const railing = (radius: number, surface = matte("#222")): Part =>
  group(
    part(cylinder(radius + 0.05, 0.22), surface),
    [0.5, 0.95].map((y) => part(ring(radius, 0.04), surface).at(0, y)),
    times(20, (index) =>
      block(0.06, 0.95, 0.06, surface)
        .at(radius)
        .turn(0, index * 18)
    )
  );

export function lighthouse(): Part {
  const [red, black] = [matte("#bb2a26"), matte("#222")];
  const radiusAt = (y: number): number => 2.3 - y * 0.075;
  const rocks = overDisc(46, 7).map((at) =>
    part(
      ball(random(1, 1.8), random(0.8, 1.3), random(1, 1.6), 22).translate(
        at.x,
        0.9 - at.length() ** 2 / 50,
        at.z
      ),
      { ...stone("#857b6e", 1.5), bump: (spot) => cells(spot, 0.9).edge * 0.6 }
    )
  );
  const tower = group(
    times(5, (band) =>
      part(
        cylinder(radiusAt(band * 2.5), 2.62, radiusAt(band * 2.5 + 2.62)),
        band % 2 ? red : TRIM
      ).at(0, band * 2.5 + 1.25)
    ),
    [5.6, 10.6].map((y) => sashWindow(0.5, 0.95, 2, 2, black).at(0, y, radiusAt(y))),
    part(slab("M-.5,0 H.5 V1.6 Q0,2.4 -.5,1.6Z", 0.3), black).at(0, 0.3, 2.2),
    railing(2.05).at(0, 12.6),
    part(cylinder(1.15, 0.8), red).at(0, 13),
    part(cylinder(1.05, 1.7), { color: "#ffe9a0", emissive: "#ffd45e", emissiveIntensity: 0.8 }).at(
      0,
      14.2
    ),
    times(10, (index) =>
      block(0.08, 1.8, 0.08, black)
        .at(1.08, 13.3)
        .turn(0, index * 36)
    ),
    part(lathe("0,15 1.35,15 1.3,15.2 .75,15.9 .15,16.3 .24,16.6 .05,16.85 0,17.4"), red)
  );
  const cottage = group(
    gabled("1.5,2.3 0,3.6", 3.6, clapboard("#f4f1e8"), {
      ...SHINGLES,
      colors: ["#8c2620", "#b0382b"],
    }).turn(0, 90),
    sashWindow(0.7, 0.9).at(0.4, 1, 1.55)
  );
  return outdoors(
    { height: 8.8, radius: 11, around: 12, above: 7, ground: SEA },
    rocks,
    tower.at(0, 1.8),
    cottage.at(3.4, 1.7)
  );
}

export function windmill(): Part {
  const timber = matte("#4b3524");
  const sail = group(
    block(0.22, 7.2, 0.2, timber),
    block(1.25, 5.5, 0.03, matte("#efe6d0")).at(0.75, 1.6, -0.08),
    times(12, (index) => block(1.7, 0.07, 0.08, timber).at(0.6, 1.6 + index * 0.5)),
    [0.75, 1.42].map((x) => block(0.07, 5.55, 0.08, timber).at(x, 1.6))
  );
  const tulip = ball(0.13, 0.16, 0.13, 5);
  const beds = ["#d62432", "#f3c620", "#e2608f"].flatMap((color, row) => {
    const bloom = part(tulip, matte(color));
    return times(700, () =>
      bloom
        .clone()
        .at(random(-11, 11), random(0.2, 0.4), 6 + row * 3.2 + random(0, 1.6))
        .turn(0, 18)
    );
  });
  return outdoors(
    { height: 7.3, radius: 10.6, around: 18, above: 6, wooded: false },
    part(cylinder(3.3, 3.4, 3.1), { ...clad(BRICK, 20, 3.4), printedOn: "around" }).at(0, 1.7),
    part(cylinder(3, 7, 1.7), {
      ...clad({ ...SHINGLES, colors: ["#5c5040", "#86765c"] }, 15, 7),
      printedOn: "around",
    }).at(0, 6.8),
    part(ball(2, 1.9, 2.3), stone("#3f4a42")).at(0, 10.3),
    railing(4, TRIM).at(0, 3.3),
    block(1.2, 2.2, 0.3, matte("#27553a")).at(0, 0, 3.2),
    sashWindow(0.6, 0.9).at(0, 5.4, 2.62),
    part(pipe("0,10.6,0 0,10.6,3.5", 0.35), timber),
    times(4, (index) =>
      sail
        .clone()
        .turn(0, 0, 40 + index * 90)
        .at(0, 10.6, 3.2)
    ),
    beds
  );
}

export function stadium(): Part {
  const oval = (angle: number, outward: number, y: number) => {
    const squared = (value: number): number => Math.sign(value) * Math.abs(value) ** 0.65;
    return point(
      (6.4 + outward) * squared(Math.cos(angle)),
      y,
      (3.8 + outward) * squared(Math.sin(angle))
    );
  };
  const band = (from: number, low: number, to: number, high: number) =>
    sheet(
      (across, along) =>
        oval(across * TURN, from + (to - from) * along, low + (high - low) * along),
      160,
      2
    );
  const crowd = (seats: string) => {
    const fans = times(
      2600,
      () =>
        `<circle cx="${random(0, 300)}" cy="${Math.floor(random(0, 12)) + 0.5}" r=".36" fill="${pick(["#fff", "#e8b890", "#222", "#f0c830"])}"/>`
    );
    return {
      ...matte("#fff"),
      print: svg(
        300,
        12,
        `<path d="M0,0H300V12H0Z" fill="${seats}"/>${fans.join("")}<path d="M0,6H300" stroke="#ccc" stroke-width="12" stroke-dasharray="1 11.5"/>`
      ),
    };
  };
  const yards = times(11, (index) => `M${20 + index * 10},14V66`).join("");
  const field = svg(
    140,
    80,
    `<path d="M0,0H140V80H0Z" fill="#3f8a35"/><path d="M10,14H20V66H10ZM120,14H130V66H120Z" fill="#24479a"/><path d="M10,14H130V66H10Z${yards}" fill="none" stroke="#fff" stroke-width=".7"/>`
  );
  const floodlight = group(
    block(0.18, 7, 0.18, steel),
    block(2, 1.1, 0.15, matte("#444")).at(0, 6.6),
    times(8, (index) =>
      part(ball(0.2, 0.2, 0.14, 10), { emissive: "#fff" }).at(
        (index % 4) * 0.47 - 0.7,
        6.9 + Math.floor(index / 4) * 0.5,
        0.05
      )
    )
  );
  return outdoors(
    { height: 2, radius: 12, around: 20, above: 36 },
    block(13.4, 0.05, 8, { ...matte("#fff"), print: field, printedOn: "top" }),
    part(band(0, 0.2, 2, 1.4), crowd("#b52a2e")),
    part(band(2, 1.4, 2, 1.8), TRIM),
    part(band(2, 1.8, 4, 3.6), crowd("#24479a")),
    part(band(4, 3.6, 4.4, 3.7), TRIM),
    part(
      band(3.9, 0, 4.1, 3.6),
      clad({ colors: ["#39566f", "#6d8fab"], joint: "#ddd", length: 1, course: 1.2 }, 70, 3.6)
    ),
    times(56, (index) =>
      block(0.25, 3.6, 0.25, CONCRETE).at(oval(((index + 0.5) * TURN) / 56, 4.25, 0))
    ),
    floodlight.turn(0, -30).at(8, 0, -6.6).paired(),
    group(
      part(pipe("5.8,1.6,.45 5.8,.6,.45 5.8,.6,-.45 5.8,1.6,-.45", 0.04), matte("#f0c830")),
      part(tube("5.8,0,0 5.8,.6,0", 0.04), matte("#f0c830"))
    ).paired()
  );
}
