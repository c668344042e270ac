import { group, type Part, times } from "../../kit";
import {
  CUFFS,
  lapels,
  lining,
  NECKBAND,
  SHIRT_COLLAR,
  SLEEVES,
  teeShirt,
  TOP_FOLDS,
  torso,
  trousers,
} from "../../props/patterns";
import { bothSides, type Cloth, knitted, ribbed, sew, symmetric } from "../../props/tailoring";

export function shirt(): Part {
  const cloth = { color: "#8fb7e6" };
  return sew({
    cloth,
    folds: TOP_FOLDS,
    panels: [
      { ...torso(24), seams: bothSides("M10,94 L24,89") },
      SLEEVES,
      { ...CUFFS, stitches: "M31,28.5 L40,29.4" },
      lining(cloth, 90),
      NECKBAND,
      SHIRT_COLLAR,
      { outline: "M-2,91 H2 V24.5 H-2Z", layer: 0.7, stitches: bothSides("M1.4,91 V23") },
      { outline: "M7,77 H18 V66 L12.5,64 L7,66Z", layer: 0.6, stitches: "M7,74.5 H18" },
    ],
    buttons: {
      at: "0,87,.8 0,76,.8 0,65,.8 0,54,.8 0,43,.8 0,32,.8 36,26,-2 -36,26,-2",
      color: "#fff",
      radius: 1.05,
    },
  });
}

export const tShirt = (): Part => teeShirt({ color: "#2f8f83" });

export function sweater(): Part {
  const wool = "#b23a34";
  const cables = [-13, 0, 13]
    .flatMap((x) =>
      times(
        12,
        (row) => `M${x - 2.5},${28 + row * 6} c0,4 5,3 5,8 M${x - 4},${28 + row * 6} v6 m8,0 v-6`
      )
    )
    .join(" ");
  return sew({
    cloth: knitted(wool),
    folds: TOP_FOLDS,
    panels: [
      {
        ...torso(32),
        stitches: "",
        marks: `<path d="${cables}" stroke="#5c1512" stroke-width=".8"/><path transform="translate(-.9 .4)" d="${cables}" stroke="#d8615a" stroke-width=".9" opacity=".7"/>`,
      },
      { ...SLEEVES, cloth: { ...knitted(wool), slant: 12 } },
      { ...CUFFS, cloth: ribbed(wool) },
      { outline: "M-22,35 H22 L21,26 Q0,24 -21,26Z", plump: 6, layer: -1.5, cloth: ribbed(wool) },
      {
        outline: "M-9,105 Q0,107 9,105 L10.5,95 Q0,88 -10.5,95Z",
        plump: 6,
        layer: 2,
        cloth: ribbed(wool),
        marks: '<ellipse cy="104" rx="7.5" ry="1.4" fill="#3d0e0c"/>',
      },
    ],
  });
}

export function coat(): Part {
  const cloth = { color: "#b98a52" };
  return sew({
    cloth,
    rumple: 0.6,
    folds: `${TOP_FOLDS} 14,28,19,-14 -12,24,-16,-14`,
    panels: [
      { ...torso(-12, 6), seams: "M0,70 L9,66 V-13", stitches: "M8,66 V-13" },
      { ...SLEEVES, seams: "M28,35 L42,36" },
      lining({ color: "#6e4526" }, 70),
      NECKBAND,
      lapels(67),
      { outline: "M11.5,35 L22,36 L22.3,31 L12,30Z", layer: 0.8, pair: true },
    ],
    buttons: {
      at: "6,63,.2 -6,63,.2 6,51,.2 -6,51,.2 6,39,.2 -6,39,.2 6,27,.2 -6,27,.2",
      color: "#33200f",
      radius: 1.7,
    },
  });
}

export function suit(): Part {
  const cloth: Cloth = {
    color: "#39445e",
    repeat: [2, 9, '<rect width=".2" height="9" fill="#fff" opacity=".2"/>'],
  };
  const white = { color: "#fafafa" };
  const jacket = sew({
    cloth,
    rumple: 0.5,
    folds: TOP_FOLDS,
    panels: [
      { ...torso(28), stitches: "", seams: "M0,58 V42 Q1,32 7,27 M0,42 Q-1,32 -7,27" },
      SLEEVES,
      { ...CUFFS, layer: -4, cloth: white },
      { ...lining(white, 54), cloth: white },
      { ...NECKBAND, cloth: white },
      {
        outline: symmetric("M0,92 H2.2 L1.2,87 L3.2,68 L0,58"),
        layer: 1.3,
        cloth: { color: "#b3222e" },
      },
      {
        outline: "M7.5,102 L9,96 L5,87 L0,92.5 Q5,96 7.5,102Z",
        layer: 1.8,
        pair: true,
        cloth: white,
      },
      { ...lapels(54), layer: 2.6 },
      { outline: "M13,74 L16,78 L20,74.5Z", layer: 0.8, cloth: white },
      { outline: "M10,44 H21 V40 H10Z", layer: 0.8, pair: true },
    ],
    buttons: { at: "1,53,.3 1,44,.3", color: "#15171d", radius: 1.4 },
  });
  const pants = sew({
    cloth,
    rumple: 0.5,
    folds: "11,90,16,-10 -11,90,-16,-10",
    panels: [trousers(0)],
  });
  return group(jacket, pants.size(1.08, 1.1, 1).at(0, -56, -8)).seen(jacket.view);
}

export function vest(): Part {
  return sew({
    cloth: { ...ribbed("#7b7f88", 0.7), slant: 40 },
    rumple: 0.5,
    panels: [
      {
        outline: symmetric("M0,95 Q5,95 8,98 L16,95 Q16,78 21,70 L20,40 L0,40"),
        layer: -5,
        cloth: { color: "#5b1c28" },
      },
      {
        outline: "M8,98.5 L17,95.5 Q14,76 23,69 Q20,52 22,38 L7,29 L-.6,37 V66 Q7,80 8,98.5Z",
        plump: 5,
        pair: true,
        seams: "M12,32 V62",
        stitches: "M9,97 Q8,80 .6,66",
      },
      { outline: "M8,48 L18,49.5 V47 L8,45.5Z", layer: 0.8, pair: true },
    ],
    buttons: { at: "0,63,-.5 0,57,-.5 0,51,-.5 0,45,-.5 0,39,-.5", color: "#231a14", radius: 1.3 },
  });
}

export function bikini(): Part {
  const strap = { color: "#d8a410" };
  return sew({
    cloth: {
      color: "#f7c81e",
      slant: 40,
      repeat: [4, 4, '<circle cx="2" cy="2" r=".9" fill="#fff"/>'],
    },
    rumple: 0.5,
    panels: [
      {
        outline: "M10,79 Q9,92 -.5,97 Q-8,103 -7,98 L0,97 V96 L-8,97 Q-10,105 0,98 Q10,93 11.2,79Z",
        layer: -2,
        pair: true,
        cloth: strap,
      },
      {
        outline: "M0,63 H21 Q27,62 26,51 H25 Q26,61 21,61.8 H0Z",
        layer: -2,
        pair: true,
        cloth: strap,
      },
      {
        outline: "M10.5,81 Q19,72 20,62 Q11,58 1.5,62 Q4,72 10.5,81Z",
        plump: 8,
        layer: 2,
        pair: true,
      },
      {
        outline: symmetric("M0,43 Q10,43 19,46 L20,42.5 Q7,36 4,24 Q2,23 0,23"),
        plump: 5,
        stitches: "M-19,45 Q0,39 19,45",
      },
      {
        outline:
          "M19,45 Q26,53 27,47 Q26,44 21,44 Q26,40 25,32 H24 Q25,40 19,43.5Z M21,45.2 Q25,45 25.8,47 Q25.5,50.5 21,45.2Z",
        layer: -1,
        pair: true,
        cloth: strap,
      },
    ],
  });
}
