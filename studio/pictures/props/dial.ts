import { TURN } from "../kit";
import { drawn } from "./assembly";
import { lettering } from "./manufactured";

/** SVG marks round a dial centred on `middle`, every fifth one long. */
export const dialTicks = (
  middle: number,
  count: number,
  { inset, short, long, width }: Record<"inset" | "short" | "long" | "width", number>
): string =>
  drawn(
    count,
    (index) =>
      `<path d="M${middle},${inset} v${index % 5 ? short : long}" stroke="#222" stroke-width="${width}" transform="rotate(${(index * 360) / count} ${middle} ${middle})"/>`
  );

/** SVG numbers round that dial, from 0 at the top. */
export const dialNumbers = (
  middle: number,
  count: number,
  { radius, size, step }: Record<"radius" | "size" | "step", number>
): string =>
  drawn(count, (index) => {
    const angle = (index * TURN) / count;
    return lettering(
      middle + radius * Math.sin(angle),
      middle + 6 - radius * Math.cos(angle),
      size,
      index * step
    );
  });
