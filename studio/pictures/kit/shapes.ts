import {
  type BufferGeometry,
  CatmullRomCurve3,
  CurvePath,
  LatheGeometry,
  LineCurve3,
  MathUtils,
  PlaneGeometry,
  QuadraticBezierCurve3,
  SphereGeometry,
  TorusGeometry,
  Vector2,
} from "three";
import { RoundedBoxGeometry } from "three/addons/geometries/RoundedBoxGeometry.js";
import { mergeVertices } from "three/addons/utils/BufferGeometryUtils.js";

import { type Point, type Points, point, readPoints, readRows, times, TURN } from "./points";

export type Shape = BufferGeometry;

export function vectors(shape: Shape, name: "position" | "normal" = "position"): Point[] {
  const attribute = shape.getAttribute(name);
  return times(attribute.count, (index) => point().fromBufferAttribute(attribute, index));
}

/** Joins a shape's seams and shades it smoothly. */
export function welded(shape: Shape): Shape {
  const joined = mergeVertices(shape.clone().deleteAttribute("uv").deleteAttribute("normal"), 1e-5);
  joined.computeVertexNormals();
  return joined;
}

/** Bends, tapers or twists a shape by moving each of its points. */
export function warp(shape: Shape, move: (at: Point, normal: Point) => Point): Shape {
  const warped = welded(shape);
  const normals = vectors(warped, "normal");
  warped.setFromPoints(vectors(warped).map((at, index) => move(at, normals[index])));
  warped.computeVertexNormals();
  return warped;
}

/** A box round the origin, with rounded edges. */
export function box(
  width: number,
  height: number,
  depth: number,
  rounding = Math.min(width, height, depth) * 0.06
): Shape {
  const isSoft = rounding > Math.max(width, height, depth) * 0.03;
  return new RoundedBoxGeometry(width, height, depth, isSoft ? 4 : 1, rounding);
}

/** A sphere or an ellipsoid. Raise `detail` for colour and bump functions; lower it for crowds. */
export function ball(x: number, y = x, z = x, detail = 32): Shape {
  return new SphereGeometry(1, detail, Math.ceil(detail * 0.6)).scale(x, y, z);
}

/** A ring lying flat. A part of one starts on +x and runs towards -z. */
export function ring(radius: number, thickness: number, degrees = 360, detail = 64): Shape {
  return new TorusGeometry(
    radius,
    thickness,
    Math.ceil(detail / 4),
    detail,
    MathUtils.degToRad(degrees)
  ).rotateX(-TURN / 4);
}

/** Straight lines through the points, with each corner rounded. */
function cornered(points: Point[], rounding: number): CurvePath<Point> {
  const path = new CurvePath<Point>();
  let from = points[0];
  for (let index = 1; index < points.length - 1; index++) {
    const corner = points[index];
    const [before, after] = [points[index - 1], points[index + 1]].map((other) =>
      corner.clone().lerp(other, Math.min(0.49, rounding / corner.distanceTo(other)))
    );
    path.add(new LineCurve3(from, before));
    path.add(new QuadraticBezierCurve3(before, corner, after));
    from = after;
  }
  path.add(new LineCurve3(from, points[points.length - 1]));
  return path;
}

// Points close to the ends of a straight run keep its shading flat.
const ALONG_LINE = [0, 0.02, 0.98];
const ALONG_CORNER = [0, 0.17, 0.33, 0.5, 0.67, 0.83];

function corneredPoints(points: Points, rounding: number): Point[] {
  const path = cornered(readPoints(points), rounding);
  const stops = path.curves.flatMap((curve) =>
    (curve instanceof LineCurve3 ? ALONG_LINE : ALONG_CORNER).map((along) => curve.getPoint(along))
  );
  return [...stops, path.curves[path.curves.length - 1].getPoint(1)];
}

function revolve(outline: Point[], detail: number): Shape {
  const shape = new LatheGeometry(
    outline.map(({ x, y }) => new Vector2(Math.max(x, 0), y)),
    detail
  );
  return welded(shape);
}

/** Turns a smooth curve of "radius,height" points round the upright axis. Go up the outside. */
export function lathe(outline: Points, detail = 72): Shape {
  return revolve(
    new CatmullRomCurve3(readPoints(outline)).getSpacedPoints(Math.ceil(detail * 1.3)),
    detail
  );
}

/** Like `lathe`, for machined things: straight runs with slightly rounded corners. */
export function turned(outline: Points, rounding = 0.02, detail = 64): Shape {
  return revolve(corneredPoints(outline, rounding), detail);
}

/** An upright cylinder or cone round the origin, with eased edges. */
export function cylinder(radius: number, height: number, topRadius = radius, detail = 48): Shape {
  const half = height / 2;
  const outline = [
    point(0, -half),
    point(radius, -half),
    point(Math.max(topRadius, radius / 200), half),
    point(0, half),
  ];
  return turned(outline, Math.min(radius, height) * 0.06, detail);
}

/** Any surface. `across` and `along` run from 0 to 1, and a printed picture follows them. */
export function sheet(
  place: (across: number, along: number) => Point,
  columns = 64,
  rows = columns
): Shape {
  const shape = new PlaneGeometry(1, 1, columns, rows);
  shape.setFromPoints(
    times(rows + 1, (row) =>
      times(columns + 1, (column) => place(column / columns, 1 - row / rows))
    ).flat()
  );
  shape.computeVertexNormals();
  shape.userData.keepsUv = true;
  return shape;
}

type Radius = number | ((along: number, angle: number) => number);

function sweep(spine: Point[], radius: Radius, sides: number): Shape {
  const last = spine.length - 1;
  const normal = point(0.01, 0.02, 1);
  const frames = spine.map((_, index) => {
    const tangent = spine[Math.min(index + 1, last)]
      .clone()
      .sub(spine[Math.max(index - 1, 0)])
      .normalize();
    normal.projectOnPlane(tangent).normalize();
    return [normal.clone(), tangent.cross(normal)];
  });
  // Two more rows at each end close the tube without rounding its shading.
  const rows = last + 4;
  const place = (around: number, along: number): Point => {
    const row = Math.round(along * rows);
    const index = MathUtils.clamp(row - 2, 0, last);
    const angle = (around % 1) * TURN;
    const closing = [0, 0.94][Math.min(row, rows - row)] ?? 1;
    const reach = closing * (typeof radius === "number" ? radius : radius(index / last, angle));
    return spine[index]
      .clone()
      .addScaledVector(frames[index][0], reach * Math.cos(angle))
      .addScaledVector(frames[index][1], reach * Math.sin(angle));
  };
  return welded(sheet(place, sides, rows));
}

/** A closed tube along a smooth curve through "x,y,z" points. Angle 0 starts out facing +z. */
export function tube(
  path: Points,
  radius: Radius,
  detail = 48,
  sides = Math.max(6, Math.ceil(detail / 3))
): Shape {
  return sweep(new CatmullRomCurve3(readPoints(path)).getSpacedPoints(detail), radius, sides);
}

/** A rod, or a pipe of straight runs and bends. */
export function pipe(path: Points, radius: number, bend = radius * 3, sides = 16): Shape {
  return sweep(corneredPoints(path, bend), radius, sides);
}

/**
 * A smooth body along x, through sections "x,y,halfHeight,halfDepth": a fish, a shoe, a hull.
 * A `squareness` of 2 makes the sections ellipses, and 5 rounded boxes.
 */
export function loft(sections: string, squareness = 2, detail = 72): Shape {
  const rows = readRows(sections);
  const [spine, sizes] = [0, 2].map(
    (column) =>
      new CatmullRomCurve3(
        rows.map((row) => point(row[column], row[column + 1])),
        false,
        "catmullrom"
      )
  );
  const squared = (value: number): number => Math.sign(value) * Math.abs(value) ** (2 / squareness);
  const place = (around: number, along: number): Point => {
    const share = MathUtils.clamp((along * (detail + 2) - 1) / detail, 0, 1);
    const size = sizes
      .getPoint(share)
      .max(point())
      .multiplyScalar(along % 1 === 0 ? 0 : 1);
    const angle = (around % 1) * TURN;
    return spine
      .getPoint(share)
      .add(point(0, size.x * squared(Math.cos(angle)), size.y * squared(Math.sin(angle))));
  };
  return welded(sheet(place, detail, detail + 2));
}
