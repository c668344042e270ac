/** Shapes and markings that factory-made things share. */
import {
  cylinder,
  mix,
  type Part,
  type Point,
  type Points,
  part,
  pipe,
  point,
  puffed,
  type Shape,
  type Surface,
  sheet,
  svg,
  times,
  tube,
  TURN,
  vectors,
  warp,
} from "../kit";

/** Lays a long thing, modelled along x and facing the front, on the floor with +x at the top right. */
export const lying = (thing: Part, above = 58, around = -42): Part =>
  thing.turn(-90).seen({ above, around });

export const circlePath = (x: number, y: number, radius: number): string =>
  `M${x - radius},${y} a${radius},${radius} 0 1 0 ${2 * radius},0 a${radius},${radius} 0 1 0 ${-2 * radius},0 Z`;

/** A rectangle centred on x and y, with rounded corners. */
export function roundedPath(
  x: number,
  y: number,
  width: number,
  height: number,
  rounding: number
): string {
  const [left, right, low, high] = [x - width / 2, x + width / 2, y - height / 2, y + height / 2];
  return `M${left + rounding},${low} H${right - rounding} Q${right},${low} ${right},${low + rounding} V${high - rounding} Q${right},${high} ${right - rounding},${high} H${left + rounding} Q${left},${high} ${left},${high - rounding} V${low + rounding} Q${left},${low} ${left + rounding},${low} Z`;
}

/** Averages neighbouring normals, since polished metal shows every ripple in a mesh. */
function polished(shape: Shape): Shape {
  const corners = shape.getIndex()?.array ?? [];
  let normals = vectors(shape, "normal");
  for (let pass = 0; pass < 10; pass++) {
    const sums = normals.map((normal) => normal.clone());
    for (let index = 0; index < corners.length; index++) {
      sums[corners[index]].add(normals[corners[index % 3 === 2 ? index - 2 : index + 1]]);
    }
    normals = sums.map((sum) => sum.normalize());
  }
  normals.forEach(({ x, y, z }, index) => shape.getAttribute("normal").setXYZ(index, x, y, z));
  return shape;
}

/** A plate with soft edges, pushed towards the front by `lift`. */
export const pressed = (
  outline: string,
  thickness: number,
  lift: (at: Point) => number,
  detail = 200
): Shape =>
  polished(warp(puffed(outline, thickness, 4, detail), (at) => point(at.x, at.y, at.z + lift(at))));

/** A flat band along a smooth curve that faces the front. Its `width` runs along z. */
export const band = (path: Points, thickness: number, width: number): Shape =>
  tube(path, thickness / 2, 72, 20).scale(1, 1, width / thickness);

/** Like `band`, with straight runs and bends. */
export const bentBand = (path: Points, thickness: number, width: number, bend = 0.15): Shape =>
  pipe(path, thickness / 2, bend, 20).scale(1, 1, width / thickness);

/** Points that wind up from the floor, the way a screw does. */
export const helix = (radius: number, height: number, turns: number): Point[] =>
  times(Math.ceil(turns * 12) + 1, (_, share) =>
    point().setFromCylindricalCoords(radius, share * turns * TURN, share * height)
  );

/** A threaded rod standing on the origin. `taper` narrows it at each height. */
export function threaded(
  radius: number,
  length: number,
  pitch: number,
  taper = (_height: number) => 1
): Shape {
  const place = (around: number, along: number): Point => {
    const turns = (along * length) / pitch;
    const height = along * length + around * pitch;
    const crest = Math.max(0, Math.abs((turns % 1) - 0.5) * 3 - 0.5);
    return point().setFromCylindricalCoords(
      (radius - (1 - crest) * pitch * 0.45) * taper(height),
      around * TURN,
      height
    );
  };
  return sheet(place, 32, Math.round((length / pitch) * 12));
}

/** A flat print that faces the front. The SVG has 100 units to each of the model's. */
export const decal = (width: number, height: number, body: string, surface: Surface = {}): Part =>
  part(
    sheet((across, along) => point((across - 0.5) * width, (along - 0.5) * height), 1),
    { print: svg(width * 100, height * 100, body), cutOut: true, ...surface }
  );

/** Like `decal`, curved round the front of an upright cylinder. */
export const sleeve = (radius: number, width: number, height: number, body: string): Part =>
  part(
    sheet(
      (across, along) =>
        point().setFromCylindricalCoords(
          radius,
          ((across - 0.5) * width) / radius,
          (along - 0.5) * height
        ),
      64,
      1
    ),
    { print: svg(width * 100, height * 100, body), cutOut: true }
  );

export const lettering = (
  x: number,
  y: number,
  size: number,
  text: string | number,
  fill = "#1c1c1e"
): string =>
  `<text x="${x}" y="${y}" font-size="${size}" font-weight="bold" fill="${fill}">${text}</text>`;

/** A knob, a rivet or a wheel that faces the front. */
export const disc = (radius: number, depth: number, surface: Surface): Part =>
  part(cylinder(radius, depth, radius, 40), surface).turn(90);

export const satin: Surface = { color: "#b9bcc2", metalness: 0.92, roughness: 0.33 };
/** Steel with streaks of light painted on: an upright wall has only the plain floor to reflect. */
export const streakedSteel: Surface = {
  color: (_, normal) =>
    mix(
      "#5d6066",
      "#f0f1f4",
      0.5 + 0.35 * Math.sin(normal.x * 6 - 1.5) + 0.12 * Math.sin(normal.x * 15)
    ),
  metalness: 1,
  roughness: 0.26,
};
export const black: Surface = { color: "#1b1b1d", roughness: 0.4 };
