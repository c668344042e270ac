import { type Point, point } from "../kit";
import type { Looks } from "./cast";
import { type Expression, EXPRESSIONS } from "./expressions";
import { middle } from "./polygons";
import { baseMesh, buildMorph, faceMorph, groupIndices } from "./sources";

// Everyone's shoulders are equally high, so that one pose fits the whole cast.
const SHOULDER_HEIGHT = 1.4;
const SOLE = 0.015;

export const marker = (body: Point[], name: string): Point =>
  middle(groupIndices(name).map((index) => body[index]));

/** The unposed body's points, with its build and its expression, standing on the floor. */
export function shapeBody({ sex, ancestry, age, face = "pleasant" }: Looks): Point[] {
  const body = baseMesh().points.map((at) => at.clone());
  const apply = (morph: ReturnType<typeof buildMorph>, amount: number): void =>
    morph.forEach(({ index, move }) => body[index].addScaledVector(move, amount));
  const old = (age - 25) / 65;
  for (const [stage, amount] of Object.entries({ young: 1 - old, old })) {
    apply(buildMorph(`${ancestry}-${sex}-${stage}`), amount);
    apply(buildMorph(`universal-${sex}-${stage}-averagemuscle-averageweight`), amount);
  }
  const expression: Expression = typeof face === "string" ? EXPRESSIONS[face] : face;
  for (const [action, amount] of Object.entries(expression)) {
    apply(faceMorph(action), amount);
  }
  const floor = point(0, Math.min(...groupIndices("body").map((index) => body[index].y)) - SOLE);
  const scale = SHOULDER_HEIGHT / (marker(body, "joint-l-shoulder").y - floor.y);
  return body.map((at) => at.sub(floor).multiplyScalar(scale));
}

/** Places on the unposed head. `eyes` is midway between the centres of the eyeballs. */
export function landmarks(body: Point[]) {
  const eyes = marker(body, "joint-l-eye").setX(0);
  const skin = groupIndices("body").map((index) => body[index]);
  const furthest = (axis: "x" | "z", height: number, within: number): Point =>
    skin
      .filter(({ y }) => Math.abs(y - height) < within)
      .reduce((best, at) => (at[axis] > best[axis] ? at : best))
      .clone();
  const jaw = marker(body, "helper-lower-teeth").y;
  const bite = (marker(body, "helper-upper-teeth").y + jaw) / 2;
  const leftEar = furthest("x", eyes.y - 0.01, 0.01);
  return {
    eyes,
    nose: furthest("z", eyes.y - 0.03, 0.02),
    mouth: furthest("z", bite, 0.012).setX(0).setY(bite),
    chin: furthest("z", jaw - 0.034, 0.005).setX(0),
    leftEar,
    rightEar: leftEar.clone().setX(-leftEar.x),
  };
}
