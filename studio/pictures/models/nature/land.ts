import {
  ball,
  ease,
  group,
  mix,
  noise,
  type Part,
  part,
  type Point,
  point,
  random,
  sheet,
  type Surface,
  times,
  tube,
} from "../../kit";
import { swelling } from "../../props/anatomy";
import { bearing, fromAxis, polar } from "../../props/foodShapes";
import { coconutPalm } from "../../props/growth";

function terrain(size: number, height: (at: Point) => number, surface: Surface): Part {
  const ground = sheet((across, along) => {
    const at = point(across - 0.5, 0, 0.5 - along).multiplyScalar(size);
    return at.setY(height(at));
  }, 230);
  return part(ground, { roughness: 0.9, specularIntensity: 0, ...surface });
}

export function volcano(): Part {
  const height = (at: Point): number => {
    const reach = fromAxis(at);
    const gullies =
      Math.abs(noise(polar(1, bearing(at), reach * 0.25), 3)) *
      0.22 *
      ease(reach, 0.1, 1) *
      ease(reach, 3.5, 1);
    return (
      2.7 * Math.exp(-Math.max(reach, 0.38) * 0.8) -
      ease(reach, 0.38, 0.2) * 0.2 +
      gullies +
      noise(at, 3) * 0.05
    );
  };
  const lava: Surface = {
    color: "#ff9a10",
    emissive: "#e82c00",
    grain: { scale: 12, color: "#400800" },
  };
  const flows = [-0.9, -0.35, 0.15, 0.75].map((heading) => {
    const length = random(0.9, 1.8);
    const path = times(24, (_, share) =>
      polar(0.3 + share * length, heading + noise(point(share, heading), 3) * 0.22)
    );
    return part(
      tube(
        path.map((at) => at.setY(height(at))),
        swelling(0.07, 0.04, 0.045, 0.01)
      ),
      lava
    );
  });
  const fountain = times(70, () => {
    const [heading, reach, rise] = [random(0, 6.3), random(0.05, 0.7), random(0.4, 1)];
    return part(
      tube(
        times(5, (_, share) =>
          polar(0.1 + reach * share ** 1.5, heading, 1.85 + rise * Math.sin(share * 1.8))
        ),
        swelling(0.04, 0.012, 0.004, 0.01),
        12
      ),
      lava
    );
  });
  const smoke = times(34, (_, share) => {
    const radius = 0.2 + share * random(0.15, 0.4);
    return part(ball(radius, radius, radius, 40), {
      color: mix("#45403e", "#8c8885", share),
      roughness: 1,
      specularIntensity: 0,
      bump: (at) => Math.abs(noise(at, 3.5)) * 0.16,
    })
      .turn(random(0, 360), random(0, 360))
      .at(share * random(-0.7, 1.3), 2.15 + share * 1.7, -0.45 - share * random(0, 0.5));
  });
  const cone = terrain(9, height, {
    color: (at) => mix("#476a2a", "#54453c", ease(at.y + noise(at, 2) * 0.4, 0.3, 0.9)),
    grain: { scale: 10, color: "#26241c", cover: 0.4, relief: 1 },
  });
  return group(cone, flows, fountain, smoke).seen({
    around: 0,
    above: 9,
    sky: ["#5c8fc4", "#e4d9c8"],
    focus: { at: [0, 1.95, 0], radius: 2.35 },
  });
}

export function island(): Part {
  const shore = (at: Point): number => fromAxis(at) + noise(at, 0.7) * 0.45;
  const height = (at: Point): number => ease(shore(at), 1.8, 0) * 0.45 - 0.04;
  const land = terrain(4.5, height, {
    color: (at) => mix("#f0dfb0", "#3f7a26", ease(shore(at) + noise(at, 6) * 0.15, 1.05, 0.95)),
    grain: { scale: 18, relief: 0.6 },
  });
  const sea = terrain(9, () => 0, {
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
  const dunes = terrain(11, height, {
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
