import { cells, ease, matte, mix, noise, type Point, point, random, type Surface } from "../kit";

/** Uneven in colour and form, and different at each call. */
export function organic(
  light: string,
  dark: string,
  roughness = 0.45,
  lumps = 0.03,
  frequency = 2
): Surface {
  const shift = point(random(0, 9), random(0, 9));
  const vary = (at: Point): number => noise(at.clone().add(shift), frequency);
  return {
    color: (at) => mix(light, dark, 0.45 - vary(at)),
    bump: (at) => vary(at) * lumps,
    roughness,
    specularIntensity: 0.6,
    grain: { scale: 28, relief: 0.2 },
  };
}

/** Dough, browned most where it faced the oven's heat. */
export const baked = (pale = "#e9c583", brown = "#a85a1c", roughness = 0.42): Surface => ({
  color: (at, normal) => mix(pale, brown, 0.45 + normal.y * 0.5 + noise(at, 2.5) * 0.3),
  bump: (at) => noise(at, 1.6) * 0.035 + noise(at, 7) * 0.006,
  roughness,
  specularIntensity: 0.6,
  grain: { scale: 26, color: brown, cover: 0.2, relief: 0.25 },
});

/** 1 in a pore of bread or sponge, and 0 between pores. */
export function pores(at: Point, frequency: number): number {
  const { centre, shade } = cells(at, frequency);
  return ease(centre, 0.25 + shade * 0.3, 0.1);
}

export const spongy = (color: string, shadow: string, frequency = 10): Surface => ({
  ...matte(color),
  color: (at) => mix(color, shadow, pores(at, frequency) * 0.8 + noise(at, 3) * 0.25),
  bump: (at) => -pores(at, frequency) * 0.022,
  grain: { scale: 30, color: shadow, cover: 0.22, relief: 0.7 },
});

/** Browned meat, with the bars of a grill burnt across its top. */
export function grilled(light: string, dark: string, bars = 13): Surface {
  const burn = (at: Point): number =>
    ease(Math.sin((at.x + at.z * 0.7) * bars) + noise(at, 6) * 0.45, 0.45, 0.85);
  return {
    color: (at, normal) =>
      mix(mix(light, dark, 0.5 + noise(at, 3.5)), "#1d0c06", burn(at) * ease(normal.y, 0.45, 0.8)),
    bump: (at) => noise(at, 3) * 0.025 - burn(at) * 0.008,
    roughness: 0.3,
    specularIntensity: 0.6,
    grain: { scale: 18, color: dark, cover: 0.25, relief: 0.45 },
  };
}

export const sauce = (color: string): Surface => ({
  color,
  roughness: 0.16,
  specularIntensity: 0.7,
});

export const tomatoSauce = (): Surface => organic("#c8340f", "#8c1607", 0.25, 0.05, 6);

export const boneSurface = (): Surface => organic("#f2e6cc", "#d5bb8e", 0.45, 0.005);
