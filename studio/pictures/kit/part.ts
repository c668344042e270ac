import {
  Box3,
  Color,
  Euler,
  Float32BufferAttribute,
  Group,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  type Object3D,
  Quaternion,
} from "three";

import { type Point, point, TURN } from "./points";
import { type Shape, vectors, warp } from "./shapes";
import type { Surface } from "./surfaces";

export interface View {
  /** Degrees that the camera stands to the right of the front. */
  around?: number;
  /** Degrees that it looks down. */
  above?: number;
  /** Fills the picture with this much of the scene, and crops the rest. */
  focus?: { at: [number, number, number]; radius: number };
  /** The top and bottom colours of a sky, in place of the grey and its shadow. */
  sky?: [string, string];
  /** False for a thing that hangs, flies or is cropped. */
  shadow?: boolean;
}

/** What is left of a surface once its functions have been applied to the shape. */
export type Finish = Omit<Surface, "color" | "bump" | "printedOn">;

/** A piece of a model, or a whole one. Each move acts on it as it stands, about the origin. */
export class Part extends Group {
  view: View = {};

  at(x: number | Point, y = 0, z = 0): this {
    this.position.add(typeof x === "number" ? point(x, y, z) : x);
    return this;
  }

  /** Turns by degrees about x, then y, then z. */
  turn(x: number, y = 0, z = 0): this {
    const [aboutX, aboutY, aboutZ] = [x, y, z].map(MathUtils.degToRad);
    return this.spin(new Quaternion().setFromEuler(new Euler(aboutX, aboutY, aboutZ, "ZYX")));
  }

  /** Turns what pointed up to point along `direction`. */
  aim(direction: Point): this {
    return this.spin(
      new Quaternion().setFromUnitVectors(point(0, 1, 0), direction.clone().normalize())
    );
  }

  size(x: number, y = x, z = x): Part {
    const sized = group(this);
    sized.scale.set(x, y, z);
    sized.view = this.view;
    return sized;
  }

  /** This part and its mirror image. */
  paired(axis: "x" | "y" | "z" = "x"): Part {
    const twin = group(this.clone());
    twin.scale[axis] = -1;
    return group(this, twin);
  }

  bounds(): Box3 {
    return new Box3().setFromObject(this, true);
  }

  /** Stands it on the origin with its longest side `length` long, to serve as a prop. */
  fit(length: number): Part {
    const bounds = this.bounds();
    const centre = bounds.getCenter(point());
    return this.at(-centre.x, -bounds.min.y, -centre.z).size(
      length / Math.max(...bounds.getSize(point()))
    );
  }

  seen(view: View): this {
    this.view = view;
    return this;
  }

  private spin(rotation: Quaternion): this {
    this.position.applyQuaternion(rotation);
    return this.applyQuaternion(rotation);
  }
}

export const group = (...parts: (Object3D | Object3D[])[]): Part =>
  parts.flat().reduce<Part>((whole, piece) => whole.add(piece), new Part());

const PROJECTIONS = {
  front: ({ x, y }: Point) => [x, y],
  top: ({ x, z }: Point) => [x, 1 - z],
  side: ({ y, z }: Point) => [1 - z, y],
  around: ({ x, y, z }: Point) => [0.5 + Math.atan2(x - 0.5, z - 0.5) / TURN, y],
};

function project(shape: Shape, side: keyof typeof PROJECTIONS): void {
  const points = vectors(shape);
  const bounds = new Box3().setFromPoints(points).expandByScalar(1e-6);
  const places = points.flatMap((at) => PROJECTIONS[side](bounds.getParameter(at, point())));
  shape.setAttribute("uv", new Float32BufferAttribute(places, 2));
}

/** Gives a shape its surface. */
export function part(plain: Shape, { color = "#fff", bump, printedOn, ...finish }: Surface): Part {
  const shape = bump
    ? warp(plain, (at, normal) => at.clone().addScaledVector(normal, bump(at)))
    : plain.clone();
  if (finish.print && (printedOn || !(shape.userData.keepsUv && shape.hasAttribute("uv")))) {
    project(shape, printedOn ?? "front");
  }
  const { position, normal } = shape.attributes;
  const colors = new Float32Array(position.count * 3);
  const tint = new Color(typeof color === "function" ? undefined : color);
  for (let index = 0; index < position.count; index++) {
    if (typeof color === "function") {
      tint.set(
        color(
          point().fromBufferAttribute(position, index),
          point().fromBufferAttribute(normal, index)
        )
      );
    }
    tint.toArray(colors, index * 3);
  }
  shape.setAttribute("color", new Float32BufferAttribute(colors, 3));
  return group(new Mesh(shape, new MeshBasicMaterial({ userData: finish })));
}
