import type { Part } from "../kit";
import { type Cloth, type Panel, ribbed, sew, shaded, symmetric } from "./tailoring";

/** A top from its shoulders, at a height of 95, down to its hem. */
export const torso = (hem: number, flare = 0): Panel => ({
  outline: symmetric(
    `M0,97 L9,98 Q17,95 24,92 Q25,80 23,68 Q21,50 ${23 + flare},${hem + 1} Q12,${hem - 1} 0,${hem - 1}`
  ),
  plump: 12,
  stitches: `M-40,${hem + 5} Q0,${hem - 3} 40,${hem + 5}`,
});

export const SLEEVES: Panel = {
  outline: "M21,93 Q28,92 31,84 Q38,64 39,54 Q41,42 40,29 L30,28 Q29,42 27,53 L20,72Z",
  plump: 8,
  layer: -1.5,
  pair: true,
};

export const CUFFS: Panel = {
  outline: "M30.3,29.5 L39.8,30.5 L40,23.5 L31.3,22.7Z",
  plump: 5,
  layer: -2,
  pair: true,
};

export const TOP_FOLDS =
  "22,72,12,48 -22,70,-15,42 27,56,39,62 28,50,40,53 -27,58,-39,60 -28,49,-39,55 25,70,31,84 -24,72,-30,82 33,30,36,44 -35,30,-33,43 19,44,8,27 -18,38,-9,26";

/** What shows of a garment's inside through its neck. */
export const lining = (cloth: Cloth, lowest: number): Panel => ({
  outline: `M-8.5,100 H8.5 L7,93 L0,${lowest} L-7,93Z`,
  layer: 0.3,
  cloth: shaded(cloth, 0.4),
});

export const NECKBAND: Panel = {
  outline: "M-9.5,97 L-8,102 Q0,103.5 8,102 L9.5,97 Q0,99 -9.5,97Z",
  layer: 0.9,
};

export const SHIRT_COLLAR: Panel = {
  outline: "M8,102 L11.5,96.5 L8.5,84.5 L0,91 Q6,95 8,102Z",
  layer: 2.4,
  pair: true,
  stitches: "M10.7,96.5 L8,86 L1.3,91",
};

export const lapels = (lowest: number): Panel => ({
  outline: `M8,102 L13,96 L15,88 L11.5,86.5 L15.5,83.5 Q10,${lowest + 8} 0,${lowest} L0,${lowest + 3} Q7,88 8,102Z`,
  layer: 2,
  pair: true,
  seams: "M6,90 L12,86.5",
});

export function teeShirt(cloth: Cloth, marks = ""): Part {
  return sew({
    cloth,
    folds: "22,72,12,48 -22,70,-15,42 24,76,31,86 -24,75,-30,86 19,48,6,33 -18,42,-7,34",
    panels: [
      { ...torso(30), marks },
      {
        outline: "M21,93.2 Q28,92 32,86 L42,72 L29,63 L20,73Z",
        plump: 8,
        layer: -1.8,
        pair: true,
        stitches: "M41,74 L27.5,64.7",
        marks,
      },
      {
        outline: "M-9,98 Q0,96 9,98 C8,86 -8,86 -9,98Z",
        cloth: shaded({ color: cloth.color }, 0.45),
      },
      {
        outline:
          "M-10,98.5 Q0,96.5 10,98.5 C10,83 -10,83 -10,98.5Z M-7.5,96 Q0,94.5 7.5,96 C5,87 -5,87 -7.5,96Z",
        layer: 0.7,
        cloth: ribbed(cloth.color, 0.4),
      },
    ],
  });
}

export const denim = (color: string): Cloth => ({
  color,
  slant: 35,
  repeat: [0.5, 9, '<rect width=".16" height="9" fill="#fff" opacity=".2"/>'],
});

/** Two legs, from a waist at a height of 95 down to their hems. */
export const trousers = (hem: number): Panel => ({
  outline: symmetric(
    `M0,95 L17,96 Q22,82 21.5,68 Q21,${(68 + hem) / 2} 23,${hem + 1} L${hem > 30 ? 3 : 8.5},${hem - 1} Q${hem > 30 ? 2 : 5},${(68 + hem) / 2} .6,68 L0,68.5`
  ),
  plump: 9,
  seams: "M0,95 V68",
  stitches: `M3.8,94 V78 Q3.5,75 0,74 M-30,${hem + 4} L0,${hem + 0.5} L30,${hem + 4}`,
});

export const WAISTBAND: Panel[] = [
  {
    outline: "M-17,98 Q0,96 17,98 L17.8,94 Q0,92 -17.8,94Z",
    layer: 0.4,
    stitches: "M-17,97.4 Q0,95.4 17,97.4 M-17.5,94.7 Q0,92.7 17.5,94.7",
  },
  { outline: "M8,97.5 h1.3 v-5.2 h-1.3Z", layer: 1.1, pair: true },
];
