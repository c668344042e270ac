/** Draws the app's icon and splash mark: a picture inside a speech bubble. */
import { join } from "node:path";

import sharp from "sharp";

import { COLORS, HUES } from "../../constants/colors";

const { gradient, light, dark } = HUES.practice;

const mark = (color: string, scale: number): string => `
  <mask id="picture">
    <rect width="1024" height="1024" fill="#fff"/>
    <circle cx="655" cy="372" r="58"/>
    <path d="M290 606 L440 396 L566 566 L640 494 L734 606 Z" stroke="#000" stroke-width="40" stroke-linejoin="round"/>
  </mask>
  <g transform="translate(512 512) scale(${scale}) translate(-512 -524)">
    <path mask="url(#picture)" fill="${color}" d="M322 216 H702 A140 140 0 0 1 842 356 V580 A140 140 0 0 1 702 720 H500 L352 850 Q322 872 322 836 V720 A140 140 0 0 1 182 580 V356 A140 140 0 0 1 322 216 Z"/>
  </g>`;

const ground = `<linearGradient id="teal" x2="1" y2="1"><stop stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/></linearGradient><rect width="1024" height="1024" fill="url(#teal)"/>`;

const icon = ground + mark(COLORS.light.card, 1);

const IMAGES = {
  "assets/images/icon": icon,
  "public/icon": icon,
  "assets/images/adaptive-icon": mark(COLORS.light.card, 0.66),
  "assets/images/splash": mark(light.accent, 0.9),
  "assets/images/splash-dark": mark(dark.accent, 0.9),
};

const pathOf = (name: string): string => join(import.meta.dirname, `../../${name}.png`);

for (const [name, body] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${body}</svg>`;
  await sharp(Buffer.from(svg)).toFile(pathOf(name));
}

// At every launch, Chromium decodes the smallest icon that it could install the site with.
await sharp(pathOf("public/icon")).resize(192).toFile(pathOf("public/icon-small"));
