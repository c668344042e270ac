import { group, type Part, part, point, random, sheet, svg, times } from "../kit";

const turbulent = (id: string, frequency: string, blur: number, reach: number): string =>
  `<filter id="${id}" filterUnits="userSpaceOnUse" x="-10" y="-10" width="120" height="120" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5" seed="4" result="noise"/>
    <feGaussianBlur in="SourceGraphic" stdDeviation="${blur}"/>
    <feDisplacementMap in2="noise" scale="${reach}" xChannelSelector="R" yChannelSelector="G"/>
  </filter>`;

const FILTERS = [
  turbulent("billow", ".13", 0.7, 7),
  turbulent("vapour", ".06 .09", 3, 18),
  turbulent("whirl", ".05 .3", 0.9, 6),
  turbulent("leafy", ".9", 0.08, 2.4),
  turbulent("haze", "1", 0.7, 0),
].join("");

/**
 * A flat 100 units square that fills the picture, for air and light, which have no surface to model.
 * Its SVG may use the filters billow, vapour, whirl, leafy and haze. `solids` stand before it, between -1 and 1.
 */
export function skyscape(
  [top, bottom]: [string, string],
  painting: string,
  ...solids: Part[]
): Part {
  const print = svg(
    100,
    100,
    `${FILTERS}<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <rect width="100" height="100" fill="url(#sky)"/>${painting}`
  );
  const flat = part(
    sheet((across, along) => point(across * 2 - 1, along * 2 - 1).multiplyScalar(1.06), 1),
    {
      print,
      roughness: 1,
      specularIntensity: 0,
    }
  );
  return group(flat, solids).seen({
    around: 0,
    above: 0,
    shadow: false,
    focus: { at: [0, 0, 0], radius: 1 },
  });
}

/** Light that fades outwards from a place. */
export const glow = (x: number, y: number, radius: number, color: string): string =>
  `<radialGradient id="glow${radius}">${times(9, (_, share) => `<stop offset="${share}" stop-color="${color}" stop-opacity="${Math.min(1, 1.7 * (1 - share) ** 2)}"/>`).join("")}</radialGradient>
  <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow${radius})"/>`;

/** Heavy cloud from the top of the sky down to `base`. */
export function overcast(base: number, dark: string, light: string): string {
  const lumps = times(
    46,
    (index) =>
      `<ellipse cx="${random(-5, 105)}" cy="${random(0, base)}" rx="${random(9, 18)}" ry="${random(3, 6)}" fill="${index % 3 ? dark : light}"/>`
  );
  return `<g filter="url(#vapour)"><rect x="-10" y="-10" width="120" height="${base + 10}" fill="${dark}"/>${lumps.join("")}</g>`;
}

/** A field, with a far line of trees at `horizon`. */
export function farmland(horizon: number, field: string, trees: string): string {
  const crowns = times(
    70,
    () =>
      `<ellipse cx="${random(0, 100)}" cy="${horizon}" rx="${random(1, 3)}" ry="${random(0.8, 3.2)}"/>`
  );
  const tufts = times(
    260,
    () =>
      `<ellipse cx="${random(0, 100)}" cy="${random(horizon, 100)}" rx="${random(1, 9)}" ry=".25" opacity=".16"/>`
  );
  return `<g filter="url(#leafy)" fill="${trees}">${crowns.join("")}<rect x="-5" y="${horizon + 0.8}" width="110" height="40" fill="${field}"/>${tufts.join("")}</g>`;
}
