import { Bone, Euler, MathUtils, Matrix4, Quaternion } from "three";

import { type Point, point, readPoints } from "../kit";
import { middle } from "./polygons";
import { type Influences, rig } from "./sources";

/** A place or a direction: a point, or "x,y,z". */
export type Spot = Point | string;

/** The sum of the spots, as a new point. */
export const spot = (...spots: Spot[]): Point =>
  spots.reduce<Point>(
    (sum, each) => sum.add(typeof each === "string" ? readPoints(each)[0] : each),
    point()
  );

export type Side = "left" | "right";
export const SIDES = ["left", "right"] as const;
/** Which way along x each side lies. */
export const OUTWARD = { left: 1, right: -1 };

export const sided = (bone: string, side: Side): string => `${bone}_${side[0]}`;

/** Degrees forward, round to the person's left, and over to their right. */
export function rotation(forward = 0, round = 0, over = 0): Quaternion {
  const [x, y, z] = [forward, round, over].map(MathUtils.degToRad);
  return new Quaternion().setFromEuler(new Euler(x, y, z, "YXZ"));
}

/** The rotation that takes x along `first`, and y as near as it can to `second`. */
export function frame(first: Point, second: Point): Quaternion {
  const x = first.clone().normalize();
  const y = second.clone().projectOnPlane(x).normalize();
  return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(x, y, x.clone().cross(y)));
}

/** The rig, fitted to one body. Every bone rests unrotated, so its axes start as the scene's. */
export class Skeleton {
  readonly bones: Record<string, Bone> = {};
  /** Where each bone starts and ends before posing. */
  readonly starts: Record<string, Point> = {};
  readonly ends: Record<string, Point> = {};

  constructor(body: Point[]) {
    for (const { name, start, end } of rig().bones) {
      this.bones[name] = new Bone();
      this.starts[name] = middle(start.map((index) => body[index]));
      this.ends[name] = middle(end.map((index) => body[index]));
    }
    for (const { name, parent } of rig().bones) {
      this.bones[name].position.subVectors(this.starts[name], this.starts[parent] ?? point());
      this.bones[parent]?.add(this.bones[name]);
    }
  }

  at(bone: string): Point {
    return this.bones[bone].getWorldPosition(point());
  }

  turnOf(bone: string): Quaternion {
    return this.bones[bone].getWorldQuaternion(new Quaternion());
  }

  /** From one joint to another, before posing. */
  span(from: string, to: string): Point {
    return this.starts[to].clone().sub(this.starts[from]);
  }

  /** Takes what is fixed to a bone from where it rested to where it is now. */
  motion(bone: string): Matrix4 {
    this.bones[bone].updateWorldMatrix(true, false);
    return new Matrix4()
      .makeTranslation(this.starts[bone].clone().negate())
      .premultiply(this.bones[bone].matrixWorld);
  }

  carry(bone: string, resting: Point): Point {
    return resting.clone().applyMatrix4(this.motion(bone));
  }

  /** Sets a bone's rotation in the scene, whatever its parents do. */
  aim(bone: string, turn: Quaternion): void {
    const { quaternion } = this.bones[bone];
    quaternion.identity();
    quaternion.copy(this.turnOf(bone).invert().multiply(turn));
  }

  /** Two-bone IK. The middle joint points towards `pole`. A goal out of reach straightens the limb. */
  reach([root, joint, end]: string[], goal: Point, pole: Point, hinge?: Point): void {
    const [upper, lower] = [this.span(root, joint), this.span(joint, end)];
    const line = goal
      .clone()
      .sub(this.at(root))
      .clampLength(0, (upper.length() + lower.length()) * 0.998);
    const along = (upper.lengthSq() - lower.lengthSq() + line.lengthSq()) / (2 * line.length());
    const aside = Math.sqrt(Math.max(upper.lengthSq() - along ** 2, 1e-6));
    const posedUpper = point(along, aside).applyQuaternion(frame(line, pole));
    const posedLower = line.sub(posedUpper);
    const restingHinge = hinge ?? upper.clone().cross(lower);
    const posedHinge = posedUpper.clone().cross(posedLower);
    this.aim(root, frame(posedUpper, posedHinge).multiply(frame(upper, restingHinge).invert()));
    this.aim(joint, frame(posedLower, posedHinge).multiply(frame(lower, restingHinge).invert()));
  }

  /** Linear skinning. A garment's point can follow more bones than the four that three.js allows. */
  deform(points: Point[], influences: Influences[]): Point[] {
    const motions = Object.fromEntries(
      Object.keys(this.bones).map((bone) => [bone, this.motion(bone)])
    );
    const moved = point();
    return points.map((at, index) => {
      const sum = point();
      let total = 0;
      for (const [bone, share] of influences[index]) {
        sum.addScaledVector(moved.copy(at).applyMatrix4(motions[bone]), share);
        total += share;
      }
      return total > 0 ? sum.divideScalar(total) : at;
    });
  }
}
