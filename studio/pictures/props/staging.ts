/** Sets things out round a posed person. Sizes are in metres. */
import {
  ball,
  box,
  cylinder,
  group,
  matte,
  noise,
  type Part,
  part,
  type Point,
  random,
  type Surface,
  times,
  wood,
} from "../kit";
import { frame, type Person, type Shot, type Spot, spot } from "../people";
import { turf } from "./growth";
import { terrain } from "./outdoors";

/** Another word's model, without the turn that its own picture gives it, with `grip` on the origin. */
export function borrowed(model: Part, scale: number, grip: Spot = "0"): Part {
  model.quaternion.identity();
  model.position.copy(spot(grip).negate());
  return model.size(scale);
}

/** Puts a thing's origin on `place`, with its own x and y along these directions. */
export const laid = (thing: Part, place: Spot, x: Spot, y: Spot = "0,1,0"): Part =>
  group(thing)
    .applyQuaternion(frame(spot(x), spot(y)))
    .at(spot(place));

export const between = (from: Spot, to: Spot, share: number): Point =>
  spot(from).lerp(spot(to), share);

export const towards = (from: Spot, to: Spot): Point => spot(to).sub(spot(from)).normalize();

export const COUNTER_HEIGHT = 1.04;

/** A worktop in front of a standing person, and the shot that shows the hands and face at it. */
export const counter = (): Part =>
  part(box(1.5, 0.04, 0.75), wood("#c79d6b", "x", 40)).at(0, COUNTER_HEIGHT - 0.02, 0.56);
export const AT_COUNTER: Shot = { around: -25, above: 16, at: "0,1.36,.3", radius: 0.44 };

export function lawn(radius: number): Part {
  const somewhere = (): Point =>
    spot().setFromCylindricalCoords(radius * Math.sqrt(random()), random(0, 7), 0);
  return group(part(cylinder(radius, 0.01), matte("#56873a")), turf(1800, 0.06, somewhere));
}

/** Drops, suds or crumbs, thickest on the origin and scattered as far as `spread`. */
export function specks(count: number, radius: number, spread: Spot, surface: Surface): Part {
  const speck = part(ball(radius, radius, radius, 8), surface);
  const scatter = (): Point =>
    spot()
      .fromArray(times(3, () => random() - random()))
      .multiply(spot(spread));
  return group(times(count, () => speck.clone().size(random(0.35, 1)).at(scatter())));
}

export const FOAM: Surface = {
  color: "#fff",
  roughness: 0.4,
  emissive: "#fff",
  emissiveIntensity: 0.12,
};
export const WATER: Surface = { color: "#7cc3ee", roughness: 0.08 };

/** Stoops over a long handle that runs from `foot` to `top`, and holds it in both hands. */
export const wielding = (worker: Person, foot: Spot, top: Spot): Person =>
  worker
    .trunk({ hips: "0,.88,0", lean: 12, bend: 14, twist: 14 })
    .stand(0.15, 0.16, -0.17)
    .look(foot)
    .hold("right", between(foot, top, 0.92), towards(foot, top), { elbow: "-1,-.5,-.5" })
    .hold("left", between(foot, top, 0.68), towards(foot, top), { elbow: "1,0,-.6" });

export const striding = (walker: Person): Person =>
  walker
    .trunk({ hips: "0,.88,0", lean: 2 })
    .leg("right", "-.09,.11,.28", { pitch: -16 })
    .leg("left", ".09,.16,-.3", { pitch: 28, toes: 28 });

export const SKY: [string, string] = ["#b4d4ee", "#eef3f5"];

/** Open water to the edges of the picture. `swell` raises it further, place by place. */
export function lake(level: number, swell: (at: Point) => number = () => 0): Part {
  const surface: Surface = {
    color: "#2b93c9",
    roughness: 0.25,
    specularIntensity: 0.25,
    grain: { scale: 5, color: "#6cc4e6", cover: 0.35, relief: 0.4 },
  };
  return terrain(9, 9, (at) => level + swell(at) + noise(at, 3) * 0.025, surface, 130);
}
