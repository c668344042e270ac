import { Vector3 } from "three";

export type Point = Vector3;

/** Points are written as in SVG, "1,2 3,4", which the formatter leaves on one line. */
export type Points = string | readonly Point[];

export const point = (x = 0, y = 0, z = 0): Point => new Vector3(x, y, z);

export function readRows(rows: string): number[][] {
  return rows
    .trim()
    .split(/\s+/)
    .map((row) => row.split(",").map(Number));
}

export function readPoints(points: Points): Point[] {
  return typeof points === "string" ? readRows(points).map((row) => point(...row)) : [...points];
}

export const TURN = 2 * Math.PI;

/** Calls `make` `count` times. `share` runs from 0 up to 1, both included. */
export function times<Made>(count: number, make: (index: number, share: number) => Made): Made[] {
  return Array.from({ length: count }, (_, index) => make(index, index / Math.max(1, count - 1)));
}
