import { ConvexGeometry } from "three/addons/geometries/ConvexGeometry.js";

import { mix, noise, type Part, part, point, readPoints, times, TURN } from "../kit";

/**
 * A brilliant, one unit in radius, with its table up. Its facets are shaded unevenly, since the few
 * bounces of a render give no sparkle.
 */
export function gem(color: string): Part {
  const corners = readPoints(".55,.36 .84,.2 1,0 1,-.02 .5,-.5 0,-.9").flatMap(({ x, y }, level) =>
    times(8, (index) => point().setFromCylindricalCoords(x, ((index + level / 2) * TURN) / 8, y))
  );
  return part(new ConvexGeometry(corners), {
    color: (_, normal) => mix(color, "#1c2636", noise(normal, 9) * 1.1),
    metalness: 0.55,
    roughness: 0.04,
    clearcoat: 1,
  });
}
