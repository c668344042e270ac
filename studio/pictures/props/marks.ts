/** Drawn marks that show movement and sound. They face the front, and are sized in metres. */
import { MathUtils } from "three";

import {
  group,
  type Part,
  part,
  point,
  type Points,
  slab,
  type Surface,
  times,
  tube,
} from "../kit";

const INK: Surface = { color: "#46505e", roughness: 1 };

export const stroke = (path: Points, width = 0.006): Part =>
  part(
    tube(path, (along) => width * (0.3 + 0.7 * Math.sin(along * Math.PI)), 24),
    INK
  );

/** Three arcs that spread from the origin towards `degrees`: 0 is right and 90 is up. */
export function ripples(radius: number, degrees: number, spread = 60): Part {
  const arc = (size: number): Part =>
    stroke(
      times(7, (_, share) =>
        point(size).applyAxisAngle(
          point(0, 0, 1),
          MathUtils.degToRad(degrees + (share - 0.5) * spread)
        )
      ),
      radius * 0.04
    );
  return group(times(3, (index) => arc(radius * (1 + index * 0.28))));
}

/** Short rays that fan out from the origin. */
export const burst = (radius: number, degrees: number, spread = 90, count = 4): Part =>
  group(
    times(count, (_, share) =>
      stroke([point(radius), point(radius * 1.8)], radius * 0.05).turn(
        0,
        0,
        degrees + (share - 0.5) * spread
      )
    )
  );

/** Lines that trail from the origin towards `degrees`. */
export const trail = (length: number, degrees: number, gap = length * 0.14): Part =>
  group(
    [-1, 0, 1].map((row) =>
      stroke(
        [point(0, row * gap), point(length * (row === 0 ? 1 : 0.75), row * gap)],
        length * 0.02
      )
    )
  ).turn(0, 0, degrees);

const NOTES =
  "M0,0 A.24,.18 0 1 1 .46,.02 V.95 L1.05,1.08 V.32 A.24,.18 0 1 1 1.13,.17 V1.35 L.38,1.18 V.17 A.24,.18 0 0 1 0,0 Z";

export const musicNotes = (height: number): Part => part(slab(NOTES, 0.04), INK).fit(height);
