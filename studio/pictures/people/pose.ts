import { MathUtils, Quaternion } from "three";

import { ease, type Point, point } from "../kit";
import { type Contact, contactPoint, type Grip, restingHand, shapeHand } from "./hands";
import {
  frame,
  OUTWARD,
  rotation,
  type Side,
  sided,
  SIDES,
  Skeleton,
  type Spot,
  spot,
} from "./skeleton";

interface Trunk {
  /** Where the middle of the hip joints goes. */
  hips?: Spot;
  /** Degrees that the whole trunk tips forward, turns to the left and rolls to the right. */
  lean?: number;
  turn?: number;
  roll?: number;
  /** The same three, spread along the spine. */
  bend?: number;
  twist?: number;
  sway?: number;
}

interface Leg {
  /** Which way the knee points. */
  knee?: Spot;
  /** Degrees that the foot points down and outward, and that the toes bend up. */
  pitch?: number;
  out?: number;
  toes?: number;
}

export interface Arm {
  /** The part of the hand that goes to the place. */
  by?: Contact;
  grip?: Grip;
  /** Which ways these point. Left alone, the fingers follow the forearm. */
  elbow?: Spot;
  fingers?: Spot;
  palm?: Spot;
  /** In place of `palm`: the line of a handle, towards the end where the thumb is. */
  thumb?: Spot;
  radius?: number;
}

// The hand's place and its angle depend on each other, and settle in a few rounds.
const SETTLING_ROUNDS = 6;

const onSide = (side: Side, left: Spot): Point => spot(left).multiply(point(OUTWARD[side], 1, 1));

/** Poses a skeleton. Set the trunk first, since limbs reach from where it then is. */
export class Pose {
  protected readonly skeleton: Skeleton;

  constructor(body: Point[]) {
    this.skeleton = new Skeleton(body);
    this.trunk({});
  }

  /** Where a bone of the rig starts: "head", "neck_01", "upperarm_l", "calf_r". */
  joint(bone: string, offset: Spot = "0"): Point {
    return spot(this.skeleton.at(bone), offset);
  }

  hand(side: Side, contact: Contact = "handle"): Point {
    return contactPoint(this.skeleton, side, contact);
  }

  /** Also stands the feet side by side and lets the arms hang. */
  trunk({ hips, lean, turn, roll, bend = 0, twist = 0, sway = 0 }: Trunk): this {
    const { bones } = this.skeleton;
    bones.pelvis.quaternion.copy(rotation(lean, turn, roll));
    for (const bone of ["spine_01", "spine_02", "spine_03"]) {
      bones[bone].quaternion.copy(rotation(bend / 3, twist / 3, sway / 3));
    }
    if (hips) {
      bones.Root.position.add(
        spot(hips).sub(this.joint("thigh_l").lerp(this.joint("thigh_r"), 0.5))
      );
    }
    for (const side of SIDES) {
      this.arm(side, this.joint(sided("upperarm", side), onSide(side, ".06,-.475,.06")), {
        elbow: "0,0,-1",
      });
    }
    return this.stand();
  }

  /** Degrees that the head nods down, turns to the left and tips to the right. */
  head(nod: number, turn = 0, tip = 0): this {
    this.skeleton.bones.neck_01.quaternion.copy(rotation(nod * 0.4, turn * 0.4, tip * 0.4));
    this.skeleton.aim("head", this.skeleton.turnOf("spine_03").multiply(rotation(nod, turn, tip)));
    return this;
  }

  /** Turns the head part of the way towards a place, and leaves the rest to the eyes. */
  look(at: Spot): this {
    const line = spot(at).sub(this.joint("head"));
    const { x, y, z } = line.normalize().applyQuaternion(this.skeleton.turnOf("spine_03").invert());
    return this.head(
      MathUtils.radToDeg(Math.asin(-y)) * 0.3,
      MathUtils.radToDeg(Math.atan2(x, Math.hypot(y, z))) * 0.85
    );
  }

  leg(side: Side, ankle: Spot, { knee = "0,.2,1", pitch = 0, out = 6, toes = 0 }: Leg = {}): this {
    const bones = ["thigh", "calf", "foot"].map((bone) => sided(bone, side));
    this.skeleton.reach(bones, spot(ankle), spot(knee), point(1, 0, 0));
    this.skeleton.aim(sided("foot", side), rotation(pitch, out * OUTWARD[side]));
    this.skeleton.bones[sided("ball", side)].quaternion.copy(rotation(-toes));
    return this;
  }

  /** Poses the left leg, and the right as its mirror image. */
  legs(ankle: Spot, { knee, ...foot }: Leg = {}): this {
    for (const side of SIDES) {
      this.leg(side, onSide(side, ankle), { ...foot, knee: knee && onSide(side, knee) });
    }
    return this;
  }

  /** Plants the feet `aside` from the middle, each so far forward. */
  stand(aside = 0.11, left = 0, right = left): this {
    const { y } = this.skeleton.starts.foot_l;
    return this.leg("left", point(aside, y, left)).leg("right", point(-aside, y, right));
  }

  arm(side: Side, place: Spot, arm: Arm = {}): this {
    const { by = "wrist", grip = "relaxed", elbow = onSide(side, ".5,-1,-.5") } = arm;
    const bones = ["upperarm", "lowerarm", "hand"].map((bone) => sided(bone, side));
    const wrist = spot(place);
    shapeHand(this.skeleton, side, grip);
    for (let round = 0; round < SETTLING_ROUNDS; round++) {
      this.shrug(side, wrist);
      this.skeleton.reach(bones, wrist, spot(elbow));
      this.turnHand(side, arm);
      wrist
        .copy(spot(place, this.hand(side, "wrist")))
        .sub(contactPoint(this.skeleton, side, by, arm.radius));
    }
    return this;
  }

  /** Poses the left arm, and the right as its mirror image. */
  arms(place: Spot, arm: Arm = {}): this {
    for (const side of SIDES) {
      const [elbow, fingers, palm, thumb] = [arm.elbow, arm.fingers, arm.palm, arm.thumb].map(
        (way) => way && onSide(side, way)
      );
      this.arm(side, onSide(side, place), { ...arm, elbow, fingers, palm, thumb });
    }
    return this;
  }

  /** Closes a hand round a handle that passes through `place` towards `thumb`. */
  hold(side: Side, place: Spot, thumb: Spot, arm: Arm = {}): this {
    return this.arm(side, place, { by: "handle", grip: "closed", thumb, ...arm });
  }

  /** Lays a palm on `place`, facing along `palm`. */
  press(side: Side, place: Spot, palm: Spot, arm: Arm = {}): this {
    return this.arm(side, place, { by: "palm", grip: "flat", palm, ...arm });
  }

  /** A shoulder follows a hand that goes high or far forward. */
  private shrug(side: Side, wrist: Point): void {
    const { quaternion } = this.skeleton.bones[sided("clavicle", side)];
    quaternion.identity();
    const line = wrist.clone().sub(this.joint(sided("upperarm", side)));
    const { y, z } = line.applyQuaternion(this.skeleton.turnOf("spine_03").invert());
    const [forward, up] = [ease(z, 0.1, 0.6) * 18, ease(y, -0.35, 0.55) * 30 - 6];
    quaternion.copy(rotation(0, -forward * OUTWARD[side], up * OUTWARD[side]));
  }

  private turnHand(side: Side, arm: Arm): void {
    const [forearm, hand] = [sided("lowerarm", side), sided("hand", side)];
    const along = this.joint(hand).sub(this.joint(forearm)).normalize();
    const fingers = spot(arm.fingers ?? along);
    const palm = spot(arm.palm ?? onSide(side, "-1,0,0"));
    if (arm.thumb) {
      const thumb = spot(arm.thumb).normalize();
      palm.crossVectors(fingers.projectOnPlane(thumb), thumb).multiplyScalar(OUTWARD[side]);
    } else if (arm.by === "palm") {
      fingers.projectOnPlane(palm.normalize());
    }
    const turn = frame(fingers, palm).multiply(restingHand(this.skeleton, side).invert());
    // The forearm takes a share of the twist, or the wrist would pinch.
    const { x, y, z, w } = turn.clone().multiply(this.skeleton.turnOf(forearm).invert());
    const twist = 2 * Math.atan(point(x, y, z).dot(along) / w);
    this.skeleton.aim(
      forearm,
      new Quaternion().setFromAxisAngle(along, twist * 0.55).multiply(this.skeleton.turnOf(forearm))
    );
    this.skeleton.aim(hand, turn);
  }
}
