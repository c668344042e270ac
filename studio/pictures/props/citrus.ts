import type { Color } from "three";

import { ease, mix, type Part, type Point } from "../kit";
import { fromSpoke, rays, roundSlice } from "./cutProduce";
import { fromAxis } from "./foodShapes";

export interface Citrus {
  rind: [string, string];
  pulp: [string, string];
}

export const LEMON: Citrus = { rind: ["#fadb1e", "#f0c20c"], pulp: ["#f9e97c", "#e6c52e"] };

export function citrusFlesh({ rind, pulp }: Citrus, at: Point): Color {
  const [radius, wall] = [fromAxis(at), fromSpoke(at, 10)];
  const inside =
    ease(wall, 0.004, 0.02) *
    ease(radius + ease(wall, 0.08, 0) * 0.04, 0.87, 0.84) *
    ease(radius, 0.07, 0.12);
  const pith = mix("#faf0cd", rind[0], ease(radius, 0.9, 0.97));
  return mix(pith, mix(...pulp, 0.55 + rays(at, 9)), inside);
}

export const citrusSlice = (colors: Citrus): Part =>
  roundSlice(colors.rind[0], 0.16, (at) => citrusFlesh(colors, at), 50);
