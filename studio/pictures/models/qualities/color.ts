import { noise, type Part, part, point, puffed, times, TURN } from "../../kit";
import { contrast, type Side } from "../../props/contrast";

/** A splash of paint, which leaves nothing to name but its colour. */
function splash(color: string): Part {
  const edge = times(160, (index) => {
    const way = point(Math.cos((index * TURN) / 160), Math.sin((index * TURN) / 160));
    const reach =
      1 + noise(way, 0.7) * 0.25 + Math.sin((index * TURN * 9) / 160 + noise(way, 0.8) * 4) * 0.11;
    return `${way.x * reach},${way.y * reach * 1.3}`;
  });
  return part(puffed(`M${edge.join(" L")}Z`, 0.14, 6), {
    color,
    roughness: 0.25,
    specularIntensity: 0.4,
  }).turn(-40);
}

const paints = (left: string, right: string, meant: Side): Part =>
  contrast(splash(left), splash(right), meant, 30);

const [RED, BLUE, GREEN, YELLOW, BLACK, WHITE] = [
  "#cf1420",
  "#1552c8",
  "#1d9438",
  "#fbd40e",
  "#0e0e10",
  "#fff",
];

export const red = (): Part => paints(RED, BLUE, "left");
export const blue = (): Part => paints(RED, BLUE, "right");
export const green = (): Part => paints(GREEN, YELLOW, "left");
export const yellow = (): Part => paints(GREEN, YELLOW, "right");
export const black = (): Part => paints(BLACK, WHITE, "left");
export const white = (): Part => paints(BLACK, WHITE, "right");
