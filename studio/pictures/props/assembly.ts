/** Shorthand for things put together from stock pieces: frames, machines, instruments. */
import {
  box,
  group,
  type Part,
  part,
  pipe,
  type Point,
  point,
  readPoints,
  ring,
  type Surface,
  times,
  turned,
} from "../kit";

/** Rods or bent pipes. Semicolons separate their paths. */
export const rods = (paths: string, radius: number, surface: Surface, bend?: number): Part =>
  group(paths.split(";").map((path) => part(pipe(path, radius, bend), surface)));

/** A thin, straight string, spoke or strut. */
export const wire = (from: Point, to: Point, radius: number, surface: Surface): Part =>
  part(pipe([from, to], radius, radius, 6), surface);

/** Boxes, each given by its lowest and highest corner. Semicolons separate them. */
export function boxes(corners: string, surface: Surface, rounding?: number): Part {
  const made = corners.split(";").map((pair) => {
    const [low, high] = readPoints(pair);
    const { x, y, z } = high.clone().sub(low);
    return part(box(x, y, z, rounding), surface).at(low.lerp(high, 0.5));
  });
  return group(made);
}

/** A ring that faces the front. */
export const hoop = (radius: number, thickness: number, surface: Surface, degrees = 360): Part =>
  part(ring(radius, thickness, degrees, radius < 0.15 ? 24 : 64), surface).turn(90);

/** A turned shape whose axis points to the front. */
export const spun = (outline: string, surface: Surface, rounding?: number): Part =>
  part(turned(outline, rounding), surface).turn(90);

/** Copies set evenly round an axis. */
export const radial = (count: number, piece: Part, axis: "y" | "z" = "z"): Part =>
  group(
    times(count, (index) => {
      const degrees = (index * 360) / count;
      return axis === "y" ? piece.clone().turn(0, degrees) : piece.clone().turn(0, 0, degrees);
    })
  );

/** Copies in a line, each a step further on. */
export const row = (count: number, piece: Part, x: number, y = 0, z = 0): Part =>
  group(times(count, (index) => piece.clone().at(x * index, y * index, z * index)));

/** Joins `count` pieces of SVG. */
export const drawn = (count: number, draw: (index: number, share: number) => string): string =>
  times(count, draw).join("");

/** A point on a circle that faces the front. `share` runs from 0 to 1, starting on +x. */
export const onCircle = (radius: number, share: number, z = 0): Point =>
  point(radius, 0, z).applyAxisAngle(point(0, 0, 1), share * 2 * Math.PI);

export function starPath(x: number, y: number, radius: number): string {
  const corners = times(10, (index) =>
    onCircle(index % 2 ? radius * 0.42 : radius, 0.25 + index / 10)
  );
  return `M${corners.map((corner) => `${x + corner.x},${y + corner.y}`).join(" ")}Z`;
}

/** The sky behind things that fly. */
export const DAYLIGHT: [string, string] = ["#8fbce6", "#dcebf6"];
