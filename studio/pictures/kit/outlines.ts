import Delaunator from "delaunator";
import { SVGPathData } from "svg-pathdata";
import { Box2, BufferGeometry, ExtrudeGeometry, Path, Shape as Area, Vector2 } from "three";
import { toCreasedNormals } from "three/addons/utils/BufferGeometryUtils.js";

import { point, times } from "./points";
import { type Shape, welded } from "./shapes";

/** Reads SVG path data, with y up. The first closed line is the outside, and the rest are holes. */
function readOutline(data: string): Path[] {
  const lines: Path[] = [];
  for (const step of new SVGPathData(data).toAbs().normalizeHVZ().normalizeST().qtToC().aToC()
    .commands) {
    if (step.type === SVGPathData.MOVE_TO) {
      lines.push(new Path().moveTo(step.x, step.y));
    } else if (step.type === SVGPathData.LINE_TO) {
      lines[lines.length - 1].lineTo(step.x, step.y);
    } else if (step.type === SVGPathData.CURVE_TO) {
      lines[lines.length - 1].bezierCurveTo(step.x1, step.y1, step.x2, step.y2, step.x, step.y);
    }
  }
  return lines;
}

// toCreasedNormals treats points within a hundredth of a unit as one.
const CREASE_SCALE = 100;

/** Shades a shape smoothly except across its sharp edges. */
export function creased(shape: Shape, radians = 0.6): Shape {
  const back = 1 / CREASE_SCALE;
  return toCreasedNormals(shape.scale(CREASE_SCALE, CREASE_SCALE, CREASE_SCALE), radians).scale(
    back,
    back,
    back
  );
}

/** An SVG path (y up) cut from a plate that faces the front, with bevelled edges. */
export function slab(outline: string, thickness: number, bevel = thickness * 0.15): Shape {
  const [outside, ...holes] = readOutline(outline);
  const area = new Area(outside.getPoints(16));
  area.holes.push(...holes);
  const depth = Math.max(thickness - 2 * bevel, thickness / 100);
  const shape = creased(
    new ExtrudeGeometry(area, {
      depth,
      bevelSize: bevel,
      bevelThickness: bevel,
      bevelSegments: 4,
      curveSegments: 16,
    }).translate(0, 0, -depth / 2)
  );
  // The two faces come first. Shaded with the bevel, they would look dented.
  const [{ count }] = shape.groups;
  times(count, (index) =>
    shape.getAttribute("normal").setXYZ(index, 0, 0, index < count / 2 ? -1 : 1)
  );
  return shape;
}

function isInside(lines: Vector2[][], { x, y }: Vector2): boolean {
  let inside = false;
  for (const line of lines) {
    let from = line[line.length - 1];
    for (const to of line) {
      if (
        from.y > y !== to.y > y &&
        x < from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y)
      ) {
        inside = !inside;
      }
      from = to;
    }
  }
  return inside;
}

/**
 * An SVG path (y up) blown up like a cushion that faces the front: a leaf, a steak, a shirt.
 * A `flatness` of 1 is fully domed; at 6 only the rim is rounded. It has points all over, for
 * colour and bump functions.
 */
export function puffed(outline: string, thickness: number, flatness = 1, detail = 90): Shape {
  const paths = readOutline(outline);
  const bounds = new Box2().setFromPoints(paths[0].getPoints());
  const size = bounds.getSize(new Vector2());
  const step = Math.max(size.x, size.y) / detail;
  const lines = paths.map((path) =>
    path.getSpacedPoints(Math.ceil((path.getLength() * 1.5) / step)).slice(0, -1)
  );
  const rim = lines.flat();
  // A soft minimum of the distances leaves no ridge down the middle.
  const depthAt = (at: Vector2): number => {
    let sum = 0;
    for (const edge of rim) {
      const squared = at.distanceToSquared(edge);
      sum += 1 / (squared * squared);
    }
    return (sum * step) ** (-1 / 3);
  };
  const inner = times(Math.ceil(size.y / step), (row) =>
    times(Math.ceil(size.x / step), (column) =>
      new Vector2(column + (row % 2) / 2, row).multiplyScalar(step).add(bounds.min)
    )
  )
    .flat()
    .filter((at) => isInside(lines, at))
    .map((at) => ({ at, depth: depthAt(at) }))
    .filter(({ depth }) => depth > step * 0.4);
  const full = Math.max(...inner.map(({ depth }) => depth)) / flatness;
  const spots = [...rim.map((at) => ({ at, depth: 0 })), ...inner];
  const front = spots.map(({ at, depth }) =>
    point(at.x, at.y, (thickness / 2) * Math.sqrt(1 - (1 - Math.min(depth / full, 1)) ** 2))
  );
  const { triangles } = Delaunator.from(
    spots,
    ({ at }) => at.x,
    ({ at }) => at.y
  );
  const faces = times(triangles.length / 3, (index) => [
    ...triangles.subarray(index * 3, index * 3 + 3),
  ]).filter(
    (face) =>
      face.some((corner) => corner >= rim.length) ||
      isInside(
        lines,
        face.reduce((sum, corner) => sum.addScaledVector(spots[corner].at, 1 / 3), new Vector2())
      )
  );
  return welded(
    new BufferGeometry()
      .setFromPoints([...front, ...front.map(({ x, y, z }) => point(x, y, -z))])
      .setIndex(
        faces.flatMap((face) => [
          ...face.toReversed(),
          ...face.map((corner) => corner + front.length),
        ])
      )
  );
}
