import { BufferGeometry, Float32BufferAttribute, Vector2 } from "three";

import { type Point, point, type Shape, vectors } from "../kit";

export type Face = { index: number; uv: Vector2 }[];

/** A mesh of quads and triangles. Faces share points across the seams of their texture. */
export interface Polygons {
  points: Point[];
  faces: Face[];
}

export const middle = (points: Point[]): Point =>
  points.reduce((sum, at) => sum.add(at), point()).divideScalar(points.length);

interface Edge {
  index: number;
  ends: Point[];
  centres: Point[];
}

function relaxed(at: Point, edges: Edge[]): Point {
  const border = edges.filter(({ centres }) => centres.length === 1);
  if (edges.length < 3) {
    return at;
  }
  if (border.length > 0) {
    return middle(border.flatMap(({ ends }) => ends)).lerp(at, 0.5);
  }
  return middle(edges.flatMap(({ centres }) => centres))
    .addScaledVector(middle(edges.flatMap(({ ends }) => ends)), 2)
    .addScaledVector(at, edges.length - 3)
    .divideScalar(edges.length);
}

/** Catmull-Clark subdivision, which three.js lacks. Each round makes four quads of one. */
export function subdivided({ points, faces }: Polygons, rounds: number): Polygons {
  if (rounds === 0) {
    return { points, faces };
  }
  const centres = faces.map((face) => middle(face.map(({ index }) => points[index])));
  const edges = new Map<number, Edge>();
  const edgesAt = points.map((): Edge[] => []);
  const edgeBetween = (from: number, to: number): Edge => {
    const key = Math.min(from, to) * points.length + Math.max(from, to);
    let edge = edges.get(key);
    if (!edge) {
      edge = {
        index: points.length + faces.length + edges.size,
        ends: [points[from], points[to]],
        centres: [],
      };
      edges.set(key, edge);
      edgesAt[from].push(edge);
      edgesAt[to].push(edge);
    }
    return edge;
  };
  const quarters = faces.flatMap((face, order) => {
    const uv = face.reduce((sum, corner) => sum.add(corner.uv), new Vector2());
    const centre = { index: points.length + order, uv: uv.divideScalar(face.length) };
    const halfway = face.map((corner, place) => {
      const next = face[(place + 1) % face.length];
      const edge = edgeBetween(corner.index, next.index);
      edge.centres.push(centres[order]);
      return { index: edge.index, uv: corner.uv.clone().lerp(next.uv, 0.5) };
    });
    return face.map((corner, place) => [
      corner,
      halfway[place],
      centre,
      halfway[(place || face.length) - 1],
    ]);
  });
  const finer = [
    ...points.map((at, index) => relaxed(at, edgesAt[index])),
    ...centres,
    ...[...edges.values()].map((edge) =>
      middle([...edge.ends, ...(edge.centres.length > 1 ? edge.centres : [])])
    ),
  ];
  return subdivided({ points: finer, faces: quarters }, rounds - 1);
}

export const triangles = (face: Face): Face[] =>
  face.slice(2).map((corner, index) => [face[0], face[index + 1], corner]);

export function normals({ points, faces }: Polygons): Point[] {
  const indices = faces
    .flatMap(triangles)
    .flat()
    .map(({ index }) => index);
  const whole = new BufferGeometry().setFromPoints(points).setIndex(indices);
  whole.computeVertexNormals();
  return vectors(whole, "normal");
}

/** Splits points along texture seams only after shading, so that the seams do not show. */
export function toShape(mesh: Polygons): Shape {
  const facing = normals(mesh);
  const corners: Face = [];
  const copies = mesh.points.map((): number[] => []);
  const indices = mesh.faces
    .flatMap(triangles)
    .flat()
    .map((corner) => {
      let copy = copies[corner.index].find((known) => corners[known].uv.equals(corner.uv));
      if (copy === undefined) {
        copy = corners.push(corner) - 1;
        copies[corner.index].push(copy);
      }
      return copy;
    });
  const shape = new BufferGeometry()
    .setFromPoints(corners.map(({ index }) => mesh.points[index]))
    .setAttribute(
      "normal",
      new Float32BufferAttribute(
        corners.flatMap(({ index }) => facing[index].toArray()),
        3
      )
    )
    .setAttribute(
      "uv",
      new Float32BufferAttribute(
        corners.flatMap(({ uv }) => uv.toArray()),
        2
      )
    )
    .setIndex(indices);
  shape.userData.keepsUv = true;
  return shape;
}
