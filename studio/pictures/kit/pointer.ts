import { slab } from "./outlines";
import { type Part, part } from "./part";

/**
 * The one arrow that every picture uses. Its tip is on the origin, and it comes in from `degrees`
 * (0 from the right, 90 from above), facing the front.
 */
export function pointer(length: number, degrees = 90): Part {
  const arrow = slab("M0.02,0 L.42,.27 V.1 H1 V-.1 H.42 V-.27 Z", 0.05, 0.012);
  return part(arrow, {
    color: "#d9480f",
    roughness: 0.6,
    emissive: "#d9480f",
    emissiveIntensity: 0.25,
  })
    .turn(0, 0, degrees)
    .size(length);
}
