/** Retouches the packages' images as SVG prints, since a surface's colour can only darken. */
import { readFileSync } from "node:fs";

import { Color } from "three";

import { type Surface, svg } from "../kit";
import type { Looks } from "./cast";
import { skinImage, skinMask } from "./sources";

function embedded(file: string, attributes = ""): string {
  const source = `data:image/${file.endsWith(".jpg") ? "jpeg" : "png"};base64,${readFileSync(file, "base64")}`;
  return `<image width="1024" height="1024" preserveAspectRatio="none" href="${source}" ${attributes}/>`;
}

const filtered = (file: string, steps: string): string =>
  `<filter id="retouch" color-interpolation-filters="sRGB">${steps}</filter>${embedded(file, 'filter="url(#retouch)"')}`;

function levels(gains: number[], lift = 0): string {
  const channels = gains.map(
    (gain, index) =>
      `<feFunc${"RGB"[index]} type="linear" slope="${gain}" intercept="${gain * lift}"/>`
  );
  return `<feComponentTransfer>${channels.join("")}</feComponentTransfer>`;
}

const saturation = (share: number): string => `<feColorMatrix type="saturate" values="${share}"/>`;

export const brightened = (file: string, gain: number, saturated: number): string =>
  svg(1024, 1024, filtered(file, saturation(saturated) + levels([gain, gain, gain])));

/** Keeps the strands of a dark hair image, in another colour. */
export function dyedHair(file: string, color: string): string {
  const gains = [...new Color(color).convertLinearToSRGB()].map((channel) => channel * 2.2);
  return svg(1024, 1024, filtered(file, saturation(0) + levels(gains, 0.22)));
}

const SKIN_GAINS = {
  african: [1.25, 1.38, 1.48],
  asian: [0.98, 0.96, 0.95],
  caucasian: [0.99, 0.98, 0.98],
};

const painted = (mask: string, color: string, opacity: number): string =>
  `<mask id="${mask}">${embedded(skinMask(mask))}</mask><rect width="1024" height="1024" fill="${color}" opacity="${opacity}" mask="url(#${mask})"/>`;

/** The skins are only 512 px, so nails and lips come from finer masks, and pores from grain. */
export function skinSurface({ age, ancestry, sex }: Looks): Surface {
  const stage = ["young", "middleage", "old"][Number(age > 45) + Number(age > 68)];
  const layers = [
    filtered(skinImage(`${stage}_${ancestry}_${sex}`), levels(SKIN_GAINS[ancestry])),
    painted("fingernails", "#e2b9ae", 0.85),
    painted("toenails", "#e2b9ae", 0.85),
    painted("lips", "#a8484c", sex === "female" ? 0.4 : 0.12),
    painted("inside-mouth", "#4a1518", 0.9),
  ];
  return {
    print: svg(1024, 1024, layers.join("")),
    roughness: 0.52,
    grain: { scale: 900, relief: 0.14 },
  };
}

/** The square of the unposed figure that a `patterned` cloth covers, in metres. */
export const PATTERN_SIZE = 1.6;

/** Cloth printed through from the front. The SVG is in centimetres from between the feet, y up. */
export function patterned(color: string, drawing: string): Surface {
  const size = PATTERN_SIZE * 100;
  const ground = `<rect width="${size}" height="${size}" fill="${color}"/>`;
  const print = svg(
    size,
    size,
    `${ground}<g transform="translate(${size / 2} ${size}) scale(1 -1)">${drawing}</g>`
  );
  return { print, roughness: 0.9 };
}

/** Cloth without the shading of a dye, which would show as a stain under a raised arm. */
export const plain = (color: string): Surface => ({ color, roughness: 0.9 });
