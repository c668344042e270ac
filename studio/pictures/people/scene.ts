import { Box3, Mesh, type Quaternion, Raycaster } from "three";

import { group, type Part, type Point, point, pointer, vectors } from "../kit";
import { Person } from "./person";
import { rotation, type Spot, spot } from "./skeleton";

export interface Shot {
  around?: number;
  above?: number;
  /** Crops away what is lower than this. */
  from?: number;
  /** Or shows only `radius` round this place. */
  at?: Spot;
  radius?: number;
  sky?: [string, string];
}

// The camera's distance in half-widths of the picture, as shoot.py's lens gives it.
const DISTANCE = 85 / 18;
const MARGIN = 1.1;

function framing(whole: Part, from: number, camera: Quaternion) {
  const points: Point[][] = [];
  whole.updateMatrixWorld(true);
  whole.traverse((piece) => {
    if (piece instanceof Mesh) {
      points.push(vectors(piece.geometry).map((at) => at.applyMatrix4(piece.matrixWorld)));
    }
  });
  const toCamera = camera.clone().invert();
  const shown = points
    .flat()
    .filter(({ y }) => y > from)
    .map((at) => at.applyQuaternion(toCamera));
  const centre = new Box3().setFromPoints(shown).getCenter(point());
  let radius = Infinity;
  // Near things look larger, which moves the frame, which changes how near they are.
  for (let round = 0; round < 3; round++) {
    const [outline, seen] = [new Box3(), point()];
    for (const at of shown) {
      seen.subVectors(at, centre);
      outline.expandByPoint(seen.divideScalar(1 - seen.z / (radius * DISTANCE)));
    }
    const size = outline.getSize(point());
    radius = (Math.max(size.x, size.y) * MARGIN) / 2;
    centre.add(point(outline.getCenter(point()).x, outline.max.y - radius / MARGIN));
  }
  return { at: centre.applyQuaternion(camera).toArray(), radius };
}

/** Gathers people and props into a picture, seen from about eye level. */
export function scene(
  { around = 0, above = 8, from, at, radius = 0.2, sky }: Shot,
  ...things: (Person | Part | Part[])[]
): Part {
  const whole = group(...things.map((thing) => (thing instanceof Person ? thing.model() : thing)));
  const close = at ? { at: spot(at).toArray(), radius } : undefined;
  const focus = from === undefined ? close : framing(whole, from, rotation(-above, around));
  return whole.seen({ around, above, sky, focus, shadow: !focus });
}

/** The front of a model at "x,y", raised by `lift`: where a badge or a button goes. */
export function frontOf(model: Part, place: Spot, lift = 0): Point {
  model.updateMatrixWorld(true);
  const [hit] = new Raycaster(spot(place).setZ(5), point(0, 0, -1)).intersectObject(model);
  if (!hit) {
    throw new Error(`Nothing lies at ${spot(place).toArray()}.`);
  }
  return hit.point.add(point(0, 0, lift));
}

/** A close shot with the arrow on `tip`, coming in from `degrees`. */
export function pointedOut(
  figure: Person,
  tip: Spot,
  degrees: number,
  shot: Shot & { radius: number }
): Part {
  const { around = 0, above = 3, at = tip, radius } = shot;
  const camera = spot(at, point(0, 0, radius * DISTANCE).applyQuaternion(rotation(-above, around)));
  // Sliding the arrow towards the camera keeps it clear of the body without moving it in the picture.
  const arrow = pointer(radius * 0.42, degrees)
    .turn(-above, around)
    .at(spot(tip).lerp(camera, 0.2));
  return scene({ around, above, at, radius }, figure, arrow);
}
