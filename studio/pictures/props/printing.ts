/** SVG marks that read the same in every language, since all languages share the pictures. */
import { random } from "../kit";
import { drawn } from "./assembly";

/** A column of print that is too small to read. */
export const finePrint = (
  x: number,
  y: number,
  width: number,
  lines: number,
  leading = 5
): string =>
  drawn(lines, (line) => {
    const words = drawn(9, () => `${random(2, 9).toFixed(1)} 1.5 `);
    const length = width * (random() < 0.13 ? random(0.3, 0.8) : 1);
    return `<path d="M${x},${y + line * leading}h${length}" stroke="#444" stroke-width="1.8" stroke-dasharray="${words}"/>`;
  });

/** Outlines round the origin, 20 units tall. */
const PICTOGRAMS = {
  cross: "M-3,-10H3V-3H10V3H3V10H-3V3H-10V-3H-3Z",
  drop: "M0,-10C3,-4 7,-1 7,3A7,7 0 0 1 -7,3C-7,-1 -3,-4 0,-10Z",
  flame:
    "M0,-10C1,-5 7,-3 7,3Q7,8 2,10Q5,6 0,1Q-5,6 -2,10Q-7,8 -7,3Q-7,-1 -4.5,-4L-3,-1Q-4,-6 0,-10Z",
  leaf: "M-9,10L-7,6C-10,-4 -1,-10 9,-10C10,0 4,9 -6,7L-8,10Z",
  sparkle: "M0,-10Q1,-1 10,0Q1,1 0,10Q-1,1 -10,0Q-1,-1 0,-10Z",
};

export const pictogram = (
  x: number,
  y: number,
  height: number,
  name: keyof typeof PICTOGRAMS,
  fill: string
): string =>
  `<path d="${PICTOGRAMS[name]}" transform="translate(${x} ${y}) scale(${height / 20})" fill="${fill}"/>`;
