import {
  box,
  cylinder,
  ease,
  glazed,
  gold,
  group,
  metal,
  type Part,
  part,
  point,
  sheet,
  slab,
  svg,
  times,
  tube,
  TURN,
  warp,
  wood,
} from "../../kit";
import { disc, lying, pressed, satin } from "../../props/manufactured";

const silver = metal("#b4b6bb", 0.18);
const cutleryHandle =
  "C.3,-.05 -1.2,-.2 -1.75,-.2 C-2.12,-.2 -2.12,.2 -1.75,.2 C-1.2,.2 .3,.05 .55,.07";
const neckArch = (x: number): number => 0.24 * ease(x, -2.2, 0.3) * ease(x, 1.3, 0.3);

export function fork(): Part {
  const tines = [0.225, 0.075, -0.075]
    .map(
      (y) =>
        `L2.05,${y - 0.012} L1.35,${y * 1.12 - 0.05} Q1.27,${y * 1.12 - 0.084} 1.35,${y * 1.12 - 0.118} L2.05,${y - 0.138}`
    )
    .join(" ");
  const outline = `M.55,-.07 ${cutleryHandle} C.8,.08 .82,.29 1.2,.3 Q1.6,.3 2.05,.24 ${tines} L2.05,-.24 Q1.6,-.3 1.2,-.3 C.82,-.29 .8,-.08 .55,-.07 Z`;
  return lying(
    part(
      pressed(
        outline,
        0.06,
        ({ x, y }) => neckArch(x) + 0.3 * Math.max(0, x - 1.2) ** 2 - y * y * ease(x, 0.8, 0.4),
        340
      ),
      silver
    )
  );
}

export function knife(): Part {
  const blade = warp(
    pressed("M-.5,.2 H.9 Q1.7,.2 2.3,-.02 C1.7,-.42 .9,-.5 -.5,-.5 Z", 0.04, () => 0),
    (at) => point(at.x, at.y, at.z - 0.12 * at.y ** 2)
  );
  const handle = slab(
    "M-.65,.16 L-1.8,.17 Q-2.05,.15 -2.02,-.1 Q-2,-.3 -1.82,-.22 Q-1.7,-.12 -1.3,-.15 Q-.9,-.14 -.65,-.08 Z",
    0.22,
    0.06
  );
  return lying(
    group(
      part(blade, satin),
      part(box(0.2, 0.38, 0.2, 0.05), silver).at(-0.55, 0.03),
      part(handle, wood("#3d2417")),
      [-0.9, -1.32, -1.75].map((x) => disc(0.05, 0.235, silver).at(x, 0.02))
    )
  );
}

export function spoon(): Part {
  const outline = `M.55,-.07 ${cutleryHandle} C.8,.08 .85,.44 1.35,.44 C1.8,.44 2.12,.22 2.12,0 C2.12,-.22 1.8,-.44 1.35,-.44 C.85,-.44 .8,-.08 .55,-.07 Z`;
  const shape = pressed(
    outline,
    0.05,
    ({ x, y }) => {
      const hollow = Math.max(0, 1 - ((x - 1.44) / 0.7) ** 2 - (y / 0.46) ** 2);
      return (
        neckArch(x + 0.35) * 0.7 + ease(x, -2, 1) * 0.2 - 0.2 * hollow - y * y * ease(x, 0.7, 0.4)
      );
    },
    300
  );
  return lying(part(shape, silver));
}

export function chopsticks(): Part {
  const stick = group(
    part(cylinder(0.03, 2.9, 0.075), wood("#d8b072", "y", 40)).at(0, 1.45),
    part(box(0.155, 1.3, 0.155, 0.04), glazed("#a3181a")).at(0, 3.5),
    [2.88, 3, 3.95].map((height) => part(box(0.162, 0.05, 0.162, 0.02), gold).at(0, height))
  );
  const rest = part(
    tube("0,-.55,.06 0,0,0 0,.55,.06", (along) => 0.12 + (along - 0.5) ** 2 * 0.2),
    glazed("#24479a")
  ).at(0.85, 0, 0.1);
  return lying(group(stick.turn(-4, 0, -87).at(0, 0.09, 0.33).paired("y"), rest), 52);
}

export function straw(): Part {
  const [straight, bend, radius, reach] = [3, 0.55, 0.11, 0.48];
  const shape = sheet(
    (around, along) => {
      const length = along * 4.5;
      const bent = Math.min(Math.max(length - straight, 0), bend);
      const width = radius + 0.04 * Math.abs(Math.sin((bent / bend) * Math.PI * 8));
      return point(
        reach + width * Math.sin(around * TURN),
        length - straight - bent,
        width * Math.cos(around * TURN)
      ).applyAxisAngle(point(0, 0, 1), bent / reach);
    },
    20,
    600
  );
  const stripes = times(
    5,
    (index) => `<rect x="${index * 2}" width="1.1" height="96" fill="#1670d0"/>`
  ).join("");
  const striped = part(shape, {
    roughness: 0.3,
    print: svg(10, 96, `<rect width="10" height="96" fill="#fff"/>${stripes}`),
  });
  return striped.turn(0, 140, -22).seen({ around: 0, above: 25 });
}
