import loadManifold, { type Manifold as Solid } from "manifold-3d";
import { Box3, BufferAttribute, BufferGeometry, Line3, MathUtils } from "three";

import { creased } from "./outlines";
import { type Point, type Points, point, readPoints, readRows } from "./points";
import { type Shape, vectors, welded } from "./shapes";

const manifold = await loadManifold();
manifold.setup();
const { Manifold, Mesh } = manifold;

function toSolid(shape: Shape): Solid {
  const closed = welded(shape);
  const mesh = new Mesh({
    numProp: 3,
    vertProperties: Float32Array.from(closed.getAttribute("position").array),
    triVerts: Uint32Array.from(closed.getIndex()?.array ?? []),
  });
  mesh.merge();
  return new Manifold(mesh);
}

function toShape(solid: Solid): Shape {
  const { vertProperties, triVerts } = solid.getMesh();
  solid.delete();
  return new BufferGeometry()
    .setAttribute("position", new BufferAttribute(vertProperties, 3))
    .setIndex(new BufferAttribute(triVerts, 1));
}

/** Cuts closed shapes out of a closed shape. Place cutters with `.translate` and `.rotateX`. */
export const carve = (shape: Shape, ...cutters: Shape[]): Shape =>
  creased(toShape(Manifold.difference([shape, ...cutters].map(toSolid))));

/** What closed shapes have in common: a slice, a wedge. */
export const overlap = (...shapes: Shape[]): Shape =>
  creased(toShape(Manifold.intersection(shapes.map(toSolid))));

/** Wraps shapes in one tight skin. A few balls give a rounded wedge or casing. */
export const wrap = (...shapes: Shape[]): Shape =>
  creased(
    toShape(Manifold.hull(shapes.flatMap((shape) => vectors(shape).map((at) => at.toArray()))))
  );

/** Covers a closed shape with points about `spacing` apart, for colour, bump and `warp`. */
export const refine = (shape: Shape, spacing: number): Shape =>
  welded(toShape(toSolid(shape).refineToLength(spacing)));

/** The shape where `distance` is negative, between two opposite `corners`. */
export function sculpt(distance: (at: Point) => number, corners: Points, detail = 60): Shape {
  const bounds = new Box3().setFromPoints(readPoints(corners));
  const { x, y, z } = bounds.getSize(point());
  const at = point();
  const solid = Manifold.levelSet(
    (place) => -distance(at.fromArray(place)),
    { min: bounds.min.toArray(), max: bounds.max.toArray() },
    Math.cbrt(x * y * z) / detail
  );
  return welded(toShape(solid));
}

/** Melts limbs into one soft body. A limb is a chain of "x,y,z,radius" balls, or a single one. */
export function melt(limbs: string[], softness = 0.1, detail = 50): Shape {
  const bounds = new Box3();
  const bones = limbs.flatMap((limb) => {
    const joints = readRows(limb).map(([x, y, z, radius]) => ({ centre: point(x, y, z), radius }));
    for (const { centre, radius } of joints) {
      bounds.union(new Box3(centre.clone(), centre.clone()).expandByScalar(radius + softness));
    }
    return joints.slice(joints.length > 1 ? 1 : 0).map((end, index) => ({
      line: new Line3(joints[index].centre, end.centre.clone().addScalar(1e-6)),
      from: joints[index].radius,
      to: end.radius,
    }));
  });
  const nearest = point();
  const distance = (at: Point): number => {
    let least = Infinity;
    for (const { line, from, to } of bones) {
      const along = line.closestPointToPointParameter(at, true);
      const gap = line.at(along, nearest).distanceTo(at) - MathUtils.lerp(from, to, along);
      const shared = Math.max(softness - Math.abs(gap - least), 0);
      least = Math.min(gap, least) - (shared * shared) / (4 * softness);
    }
    return least;
  };
  return sculpt(distance, [bounds.min, bounds.max], detail);
}
