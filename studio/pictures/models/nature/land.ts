import {
  ease,
  group,
  mix,
  noise,
  type Part,
  type Point,
  random,
  type Surface,
  times,
} from "../../kit";
import { fromAxis, polar } from "../../props/foodShapes";
import { coconutPalm } from "../../props/growth";
import { terrain } from "../../props/outdoors";

const landform = (size: number, height: (at: Point) => number, surface: Surface): Part =>
  terrain(size, size, height, { roughness: 0.9, specularIntensity: 0, ...surface }, 230);

export function island(): Part {
  const shore = (at: Point): number => fromAxis(at) + noise(at, 0.7) * 0.45;
  const height = (at: Point): number => ease(shore(at), 1.8, 0) * 0.45 - 0.04;
  const land = landform(4.5, height, {
    color: (at) => mix("#f0dfb0", "#3f7a26", ease(shore(at) + noise(at, 6) * 0.15, 1.05, 0.95)),
    grain: { scale: 18, relief: 0.6 },
  });
  const sea = landform(9, () => 0, {
    color: (at) =>
      mix(
        mix("#4fd0cf", "#12609f", ease(shore(at), 1.5, 2.4)),
        "#fff",
        ease(shore(at) + noise(at, 8) * 0.12, 1.6, 1.48)
      ),
    grain: { scale: [5, 11, 11], color: "#2f8fc0", cover: 0.3, relief: 0.8 },
  });
  const palm = coconutPalm();
  const palms = times(5, (index) => {
    const at = polar(0.25 + index * 0.1, index * 2.4);
    return palm
      .clone()
      .turn(0, index * 137 - 90)
      .size(random(0.22, 0.34))
      .at(at.setY(height(at)));
  });
  return group(sea, land, palms).seen({
    around: 0,
    above: 27,
    sky: ["#86bdec", "#ffffff"],
    focus: { at: [0, 0.3, 0], radius: 2.15 },
  });
}

export function desert(): Part {
  const phase = (at: Point): number =>
    (at.x * 0.5 +
      at.z * 0.42 +
      Math.sin(at.z * 1.7 - at.x) * 0.22 +
      noise(at, 0.3, 0, 0.3) * 0.4 +
      20) %
    1;
  const height = (at: Point): number =>
    Math.min(phase(at) / 0.62, (1 - phase(at)) / 0.38) ** 1.3 *
    (0.3 + Math.sin(at.x * 1.9 - at.z * 1.3) * 0.12);
  const dunes = landform(11, height, {
    color: (at) => mix("#e8bf80", "#b3824e", ease(phase(at), 0.59, 0.65) * ease(phase(at), 1, 0.8)),
    grain: { scale: [4, 4, 26], relief: 0.5 },
  });
  return dunes.seen({
    around: 0,
    above: 15,
    sky: ["#3d87d4", "#ffffff"],
    focus: { at: [0, 0.75, 0], radius: 2 },
  });
}
