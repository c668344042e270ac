import { Ray } from "three";

import { type Part, part, type Point, point, type Surface } from "../kit";
import type { Looks } from "./cast";
import type { Fitted } from "./garments";
import { type Face, normals, type Polygons, subdivided, toShape, triangles } from "./polygons";
import { readItem, rig } from "./sources";

const ALWAYS_BARE = /^(head|neck|hand|thumb|index|middle|ring|pinky|foot|ball)/;
const CLOTH_REACH = 0.06;

/** The faces of the skin that show. Skin left under clothes would poke through them. */
export function bareFaces(skin: Polygons, outfit: Polygons, looks: Looks): Face[] {
  const facing = normals(skin);
  const cloth = outfit.faces
    .flatMap(triangles)
    .map((face) => face.map(({ index }) => outfit.points[index]));
  const hit = point();
  const isUnderCloth = (at: Point, index: number): boolean => {
    const ray = new Ray(at.clone().addScaledVector(facing[index], -0.01), facing[index]);
    return cloth.some(
      ([a, b, c]) =>
        a.distanceToSquared(at) < CLOTH_REACH ** 2 && ray.intersectTriangle(a, b, c, false, hit)
    );
  };
  const hidden = skin.points.map((at, index) => {
    if (facing[index].lengthSq() === 0 || (looks.shoes && readItem(looks.shoes).hides[index])) {
      return true;
    }
    if (at.y < (looks.hem ?? 0.12) + 0.06) {
      return false;
    }
    const isBare = rig().influences[index].some(
      ([bone, share]) => share > 0.3 && ALWAYS_BARE.test(bone)
    );
    return readItem(looks.outfit).hides[index] || (!isBare && isUnderCloth(at, index));
  });
  return skin.faces.filter((face) => !face.every(({ index }) => hidden[index]));
}

/** A layer over the skin. Where `thickness` is negative it sinks out of sight, for a soft edge. */
export function coating(skin: Fitted, thickness: (at: Point) => number, surface: Surface): Part {
  const near = skin.points.map((at) => thickness(at) > 0);
  const faces = skin.faces.filter((face) => face.some(({ index }) => near[index]));
  const [resting, posed] = [skin.points, skin.posed].map((points) =>
    subdivided({ points, faces }, 1)
  );
  const points = normals(posed).map((normal, index) =>
    normal.multiplyScalar(thickness(resting.points[index])).add(posed.points[index])
  );
  return part(toShape({ points, faces: posed.faces }), surface);
}
