import { CatmullRomCurve3 } from "three";

import {
  ball,
  noise,
  part,
  type Part,
  type Point,
  point,
  readPoints,
  type Shape,
  sheet,
  type Surface,
  warp,
} from "../kit";

/** A stuffed block. The higher its `softness`, up to 1, the rounder it is. */
export function padded(
  width: number,
  height: number,
  depth: number,
  surface: Surface,
  softness = 0.45
): Part {
  const size = point(width, height, depth).divideScalar(2);
  const power = 2 / softness;
  const shape = warp(ball(1, 1, 1, 64), (at) => {
    const reach = [...at].reduce((sum, value) => sum + Math.abs(value) ** power, 0) ** (1 / power);
    return at.divideScalar(reach).multiply(size);
  });
  return part(shape, surface);
}

/** Thick cloth, `width` along x, folded or hung along a path. A print covers one face with each half. */
export function foldedCloth(path: string, width: number, thickness: number): Shape {
  const curve = new CatmullRomCurve3(readPoints(path));
  const place = (around: number, along: number): Point => {
    const { y, z } = curve.getTangentAt(along);
    const side = Math.abs(around * 4 - 2) - 1;
    const hem = Math.sqrt((1 - side ** 30) * (1 - (2 * along - 1) ** 200));
    const swell = (Math.sign(0.5 - around) * hem * thickness) / 2;
    const at = curve.getPointAt(along).add(point((side * width) / 2, z * swell, -y * swell));
    return at.add(
      point(
        noise(at, 0.4, 2, 0.7),
        noise(at, 0.9, 0.2, 0.9),
        noise(at, 1.6, 0.4, 0.3)
      ).multiplyScalar(0.08)
    );
  };
  return sheet(place, 120, 260);
}
