import {
  ball,
  box,
  brass,
  carve,
  chrome,
  creased,
  cylinder,
  ease,
  glazed,
  group,
  lathe,
  loft,
  metal,
  mix,
  type Part,
  part,
  pipe,
  plastic,
  point,
  readPoints,
  refine,
  sheet,
  slab,
  times,
  tube,
  TURN,
  turned,
  warp,
  wood,
  wrap,
} from "../../kit";
import {
  bentBand,
  black,
  circlePath,
  disc,
  lying,
  roundedPath,
  threaded,
} from "../../props/manufactured";

const forged = metal("#9da0a6", 0.3);
const RED = "#bf2320";

export function hammer(): Part {
  const claw = carve(
    slab("M-.2,.2 C-.2,.55 -.28,.8 -.52,1.12 C0,.95 .22,.6 .22,.2 Z", 0.34, 0.025),
    wrap(
      ball(0.005).translate(0.4, 0.45, 0),
      ball(0.005).translate(-0.7, 0.45, 0),
      box(2, 0.01, 0.22).translate(0, 1.25, 0)
    )
  );
  const head = group(
    part(box(0.5, 0.62, 0.38, 0.06), forged),
    part(claw, forged),
    part(turned("0,-.92 .23,-.92 .26,-.87 .26,-.64 .16,-.52 .16,-.42 .21,-.26", 0.05), forged)
  );
  const handle = loft(
    "-3.5,0,.15,.1 -3.45,0,.22,.15 -3,0,.19,.14 -2.2,0,.2,.145 -1.1,0,.125,.1 -.4,0,.16,.12 .26,0,.15,.1",
    2.5
  );
  return lying(group(head, part(handle, { ...wood("#cf9a55"), roughness: 0.32 })), 54, -40);
}

export function screwdriver(): Part {
  const flutes = times(6, (index) =>
    ball(0.085, 0.68, 0.085, 20)
      .translate(0.3, -0.98, 0)
      .rotateY((index * TURN) / 6)
  );
  const handle = lathe("0,-1.7 .2,-1.66 .29,-1.45 .3,-.9 .28,-.5 .19,-.28 .25,-.08 .18,0 0,0", 48);
  return lying(
    group(
      part(carve(handle, ...flutes), glazed(RED)),
      part(cylinder(0.255, 1), black).at(0, -0.98),
      part(cylinder(0.065, 1.75), forged).at(0, 0.85),
      part(
        wrap(
          cylinder(0.065, 0.02).translate(0, 1.7, 0),
          box(0.24, 0.02, 0.07).translate(0, 1.95, 0),
          box(0.16, 0.02, 0.02).translate(0, 2.3, 0)
        ),
        forged
      )
    ).turn(0, 0, -90)
  );
}

export function wrench(): Part {
  const socket = times(24, (index) =>
    point(0.27 + (index % 2) * 0.04).applyAxisAngle(point(0, 0, 1), (index * TURN) / 24)
  )
    .map(({ x, y }) => `${x},${y}`)
    .join(" L");
  const jaw =
    "M-.75,-.15 C-.4,-.18 -.4,-.54 0,-.54 Q.35,-.52 .56,-.28 L.05,-.28 C-.22,-.2 -.22,.2 .05,.28 L.56,.28 Q.35,.52 0,.54 C-.4,.54 -.4,.25 -.75,.15 Z";
  return lying(
    group(
      part(
        slab(
          `${roundedPath(0, 0, 2.9, 0.3, 0.02)} ${roundedPath(-0.1, 0, 1.8, 0.2, 0.09)}`,
          0.16,
          0.04
        ),
        forged
      ),
      part(box(2, 0.25, 0.09), forged),
      part(slab(jaw, 0.2, 0.04), forged)
        .at(0.6)
        .turn(0, 0, 10)
        .at(1.2),
      part(slab(`${circlePath(0, 0, 0.4)} M${socket} Z`, 0.24, 0.035), forged).at(-1.8)
    )
  );
}

export function pliers(): Part {
  const teeth = times(
    8,
    (index) => `L${1.2 - index * 0.07},${0.13 - index * 0.008 + (index % 2) * 0.035}`
  ).join(" ");
  const half = group(
    part(
      slab(
        `M-.6,.42 L-.2,.24 Q.2,.45 .6,.4 Q1,.36 1.25,.24 ${teeth} Q.55,.24 .4,.04 L-.2,0 L-.66,.24 Z`,
        0.24,
        0.025
      ),
      forged
    ),
    part(
      tube(
        "-.55,.3 -1.1,.54 -1.9,.64 -2.7,.56",
        (along) => 0.15 * Math.sqrt(1 - ease(along, 0.95, 1.02)),
        72
      ),
      plastic("#1c58b0")
    )
  );
  return lying(
    group(half.paired("y"), disc(0.3, 0.27, metal("#74777d")), disc(0.14, 0.32, chrome))
  );
}

export function saw(): Part {
  const teeth = times(
    34,
    (index) =>
      `L${index * 0.1 + 0.07},${-0.74 + index * 0.017} L${index * 0.1 + 0.1},${-0.63 + index * 0.017}`
  ).join(" ");
  const handle =
    "M.3,.42 Q-.2,.55 -.6,.5 L-.95,.62 Q-1.05,.5 -.88,.36 Q-1.15,0 -1.1,-.4 Q-1.3,-.55 -1.15,-.66 Q-.6,-.62 -.2,-.5 Q.45,-.45 .45,-.1 Q.25,.15 .3,.42 Z M-.55,.28 C-.2,.35 -.25,-.4 -.65,-.4 C-.95,-.4 -.8,.22 -.55,.28 Z";
  return lying(
    group(
      part(slab(`M0,.42 L0,-.64 ${teeth} L3.42,.36 Z`, 0.02), {
        ...forged,
        grain: { scale: [0.5, 30, 30], color: "#83868c" },
      }),
      part(slab(handle, 0.24, 0.05), wood("#a85a28")),
      readPoints(".08,.26 .22,-.14 -.06,-.3").map((at) => disc(0.07, 0.27, brass).at(at))
    ),
    64,
    -35
  );
}

export function axe(): Part {
  const outline =
    "M-.28,.4 H.28 C.26,-.1 .32,-.5 .48,-.95 Q0,-1.18 -.58,-.92 C-.32,-.5 -.26,-.1 -.28,.4 Z";
  const head = creased(
    warp(refine(slab(outline, 0.34, 0.02), 0.04), (at) =>
      point(at.x, at.y, at.z * Math.min(1, (at.y + 1.12) / 1.05))
    )
  );
  const handle = loft(
    "-3.9,-.2,.12,.08 -3.8,-.16,.22,.12 -3.4,-.02,.15,.1 -2.5,.14,.15,.1 -1.3,.08,.15,.1 -.4,.05,.19,.11 .38,.06,.18,.09",
    2.4
  );
  return lying(
    group(
      part(head, {
        metalness: 0.7,
        roughness: 0.36,
        color: ({ x, y }) => mix("#34363a", "#d0d2d6", ease(y - x * x * 0.4, -0.76, -0.82)),
      }),
      part(handle, wood("#d2a05c"))
    ),
    62,
    -48
  );
}

export function chisel(): Part {
  const blade = wrap(
    box(1.7, 0.42, 0.02).translate(1.35, 0, -0.05),
    box(1.35, 0.26, 0.02).translate(1.18, 0, 0.06)
  );
  const shaving = sheet(
    (across, along) =>
      point().setFromCylindricalCoords(0.36 - along * 0.28, along * 13, across * 0.22),
    2,
    70
  ).rotateX(TURN / 4);
  return lying(
    group(
      group(
        part(
          lathe("0,-1.9 .17,-1.86 .24,-1.4 .25,-.9 .16,-.4 .2,-.2 .15,-.1 0,-.1"),
          wood("#b8722f", "y")
        ),
        part(cylinder(0.165, 0.26), brass),
        part(cylinder(0.21, 0.16, 0.225), forged).at(0, -1.74),
        part(turned(".15,.12 .07,.25 .07,.45 .11,.6", 0.06), forged)
      ).turn(0, 0, -90),
      part(creased(blade, 0.1), forged),
      part(shaving, wood("#e6c48c")).turn(0, 0, 40).at(2, -0.95),
      part(shaving, wood("#e6c48c")).size(0.8).turn(0, 0, -70).at(0.8, -0.95)
    )
  );
}

export function crowbar(): Part {
  const tip = wrap(cylinder(0.095, 0.02), box(0.02, 0.02, 0.34).translate(0, 0.55, 0));
  const notch = wrap(
    box(1, 0.01, 0.005).translate(0, 0.25, 0),
    box(1, 0.01, 0.13).translate(0, 0.6, 0)
  );
  return lying(
    group(
      part(pipe("-2.2,.1 -1.9,0 1.75,0 2.15,-.3 1.9,-.72", 0.095, 0.4, 8), {
        ...plastic("#a81f1c"),
        grain: { scale: 9, color: "#2c2624", cover: 0.12 },
      }),
      part(carve(tip, notch), metal("#6d7076", 0.35)).turn(0, 35, 140).at(1.91, -0.7),
      part(tip, metal("#6d7076", 0.35)).turn(0, 60, 70).at(-2.19, 0.1)
    )
  );
}

export function clamp(): Part {
  const frame =
    "M.25,1.3 H-.85 Q-1.45,1.3 -1.45,.7 V-.6 Q-1.45,-1.2 -.85,-1.2 H.2 V-.85 H-.7 Q-1.05,-.85 -1.05,-.5 V.6 Q-1.05,.95 -.7,.95 H.25 Z";
  const paint = { ...plastic(RED), grain: { scale: 30, relief: 0.12 } };
  return lying(
    group(
      part(slab(frame, 0.16, 0.04), paint),
      part(bentBand(".2,.97 -1.05,.97 -1.05,-.87 .1,-.87", 0.13, 0.4, 0.35), paint),
      part(cylinder(0.25, 0.5), paint).at(0.1, -1.03),
      part(cylinder(0.22, 0.16), forged).at(0.1, 0.86),
      part(threaded(0.14, 2, 0.1), forged).at(0.1, -2.05),
      part(cylinder(0.12, 0.18, 0.25), forged).at(0.1, 0.06),
      part(cylinder(0.16, 0.34), forged).at(0.1, -2.1),
      group(part(pipe("0,0 .65,0", 0.05), forged), part(ball(0.09), forged).at(0.65))
        .paired()
        .at(0.1, -2.12)
    ),
    62,
    15
  );
}
