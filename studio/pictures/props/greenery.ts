import {
  ball,
  ease,
  group,
  matte,
  noise,
  type Part,
  part,
  pick,
  pipe,
  plastic,
  point,
  random,
  sheet,
  stone,
  type Surface,
  svg,
  times,
  tube,
  TURN,
} from "../kit";
import { heap, polar } from "./foodShapes";
import { organic } from "./foodSurfaces";

/** A midrib and side veins, for a `sheet` that runs from stalk to tip. */
export function veined(blade: string, vein: string, rib = 2, base = blade): Surface {
  const veins = times(8, (index) =>
    [-1, 1]
      .map(
        (side) =>
          `M50,${102 - index * 11} q${side * 10},-12 ${side * 48},-24 m${side * -26},10 q${side * 4},-6 ${side * 12},-12`
      )
      .join("")
  );
  return {
    print: svg(
      100,
      100,
      `<linearGradient id="fade" x2="0" y2="1"><stop offset=".25" stop-color="${blade}"/><stop offset="1" stop-color="${base}"/></linearGradient>
      <rect width="100" height="100" fill="url(#fade)"/>
      <path d="${veins.join("")}" fill="none" stroke="${vein}" stroke-width=".8" opacity=".7"/>
      <path d="M${50 - rib},100 L50,0 L${50 + rib},100" fill="${vein}"/>`
    ),
    roughness: 0.4,
    specularIntensity: 0.6,
    grain: { scale: 9, relief: 0.4 },
  };
}

/** A pointed leaf that grows up from the origin, faces the front and curls back. */
export function foliage(
  length: number,
  width = length / 2,
  surface = veined("#35701f", "#86ad45"),
  ruffle = 0.05
): Part {
  const phase = random(0, TURN);
  const blade = sheet(
    (across, along) => {
      const side = (across - 0.5) * Math.sin(Math.PI * along ** 0.85) ** 0.85;
      const fold =
        Math.abs(side) * 0.35 +
        Math.sin(along * 19 + phase + across * 3) * side * side * ruffle * 4;
      return point(side * width, along * length, fold * width - along * along * length * 0.22);
    },
    8,
    24
  );
  return part(blade, surface);
}

export interface HeadLeaf {
  radius: number;
  /** Radians that it climbs from under the head. At π it reaches the top. */
  reach: number;
  width: number;
  flare: number;
  ruffle: number;
}

/** A leaf that cups the front of a round head, such as a cabbage. */
export function headLeaf(
  { radius, reach, width, flare, ruffle }: HeadLeaf,
  surface: Surface
): Part {
  const level = random(0, 9);
  const blade = sheet(
    (across, along) => {
      const climb = Math.sin((along * Math.PI) / 2);
      const side = (across * 2 - 1) * Math.sqrt(Math.max(0, 1 - (2 * climb - 1) ** 2));
      const flat = point(side, 2 * climb - 1, level);
      const rim = Math.hypot(flat.x, flat.y) ** 5 * climb;
      const frill = Math.sin(Math.atan2(flat.x, flat.y) * 17 + noise(flat, 2) * 5) * rim;
      const rib = ease(Math.abs(side), 0.1, 0) * 0.04 * (1 - along);
      const [sideways, upward] = [side * width, climb * reach];
      return point(
        Math.sin(sideways),
        -Math.cos(sideways) * Math.cos(upward),
        Math.cos(sideways) * Math.sin(upward)
      ).multiplyScalar(
        radius +
          flare * (climb ** 4 + rim * 0.4) +
          ruffle * (frill + noise(flat, 3.5) * climb) +
          rib
      );
    },
    56,
    60
  );
  return part(blade, surface);
}

export const woodyStalk = (path: string, radius = 0.04, color = "#5d4220"): Part =>
  part(
    tube(path, (along) => radius * (1 + along ** 6 * 0.6), 24),
    stone(color, 18)
  );

export const basil = (length = 0.6): Part =>
  group(times(3, (index) => foliage(length, length * 0.62).turn(-52, index * 115 + 60)));

/** Chopped herbs, pepper or crumbs, strewn over a dome. */
export const strewn = (
  color: string,
  count: number,
  radius: number,
  height = 0,
  size = 0.04
): Part =>
  heap(
    count,
    radius,
    height,
    () =>
      part(ball(size * random(0.6, 1.5), size * 0.4, size * 0.8, 5), matte(color)).at(
        random(0, radius / 6)
      ),
    14
  );

/** A frilly round of lettuce, lying flat. */
export function lettuceFrill(radius: number): Part {
  const level = random(0, 9);
  const frill = sheet(
    (across, along) => {
      const wander = noise(polar(1, across * TURN, level), 1.5);
      const wave =
        Math.sin(across * TURN * 15 + wander * 7) + Math.sin(across * TURN * 41) * 0.3 * along ** 4;
      return polar(radius * along * (1 + wander * 0.14), across * TURN, wave * 0.075 * along ** 4);
    },
    240,
    16
  );
  return part(frill, organic("#a4cc45", "#4f9a1e", 0.35, 0.02, 4));
}

export const rosemary = (): Part =>
  group(
    part(pipe("0,0,0 0,1.4,0", 0.016), matte("#5d5a2c")),
    times(44, (index, share) =>
      part(ball(0.022, 0.15, 0.014, 6), plastic(pick(["#3c6b30", "#5a8844"])))
        .at(0, 0.14)
        .turn(42, index * 137.5)
        .at(0, 0.15 + share * 1.25)
    )
  ).turn(0, 0, -90);
