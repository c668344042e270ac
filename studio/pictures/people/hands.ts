import { MathUtils, Quaternion } from "three";

import { type Point, point, readPoints, readRows } from "../kit";
import { frame, OUTWARD, type Side, sided, type Skeleton } from "./skeleton";

const FINGERS = ["index", "middle", "ring", "pinky"];
const TUCKED_THUMB = ".66,.68,.32 .66,.62,-.4 .35,.15,-.92";

/**
 * `curls` bends the three joints of each finger, in degrees; the last finger given stands for the
 * rest. `thumb` points its three bones: along the fingers, out of the palm, and away to the side.
 */
const GRIPS = {
  spread: { curls: "-4,-6,-4", thumb: ".6,.3,.75 .62,.12,.78 .55,0,.83" },
  flat: { curls: "-6,-6,-4", thumb: ".75,.3,.58 .95,.08,.3 1,0,.2" },
  relaxed: { curls: "8,16,10 12,22,12 16,26,14", thumb: ".7,.45,.55 .85,.42,.25 .9,.4,0" },
  cup: { curls: "24,36,22", thumb: ".5,.75,.42 .45,.88,.15 .8,.6,0" },
  closed: { curls: "46,66,40 52,68,42", thumb: ".6,.65,.45 .68,.72,.05 .75,.35,-.55" },
  fist: { curls: "70,88,50", thumb: TUCKED_THUMB },
  pinch: { curls: "36,42,20 44,52,26 56,66,34", thumb: ".66,.6,.45 .78,.62,.05 .8,.58,-.15" },
  point: { curls: "-4,-6,-4 70,88,50", thumb: TUCKED_THUMB },
  thumbUp: { curls: "70,88,50", thumb: ".55,.25,.8 .3,.05,.95 0,-.05,1" },
};

export type Grip = keyof typeof GRIPS;

/** The part of a hand that is put on a place: `handle` is the middle of a closed hand. */
export type Contact = "wrist" | "palm" | "handle" | "fingertip" | "pinch";

/** How the unposed hand lies: x runs along the fingers, and y out of the palm. */
export function restingHand(skeleton: Skeleton, side: Side): Quaternion {
  const fingers = skeleton.span(sided("hand", side), sided("middle_01", side));
  const across = skeleton.span(sided("pinky_01", side), sided("index_01", side));
  return frame(fingers, fingers.clone().cross(across).multiplyScalar(OUTWARD[side]));
}

export function shapeHand(skeleton: Skeleton, side: Side, grip: Grip): void {
  const hand = restingHand(skeleton, side);
  const [palm, hinge] = [point(0, 1, 0), point(0, 0, 1)].map((axis) => axis.applyQuaternion(hand));
  const heading = (bone: string): Point =>
    skeleton.ends[bone].clone().sub(skeleton.starts[bone]).normalize();
  const curls = readRows(GRIPS[grip].curls);
  FINGERS.forEach((finger, order) => {
    curls[Math.min(order, curls.length - 1)].forEach((degrees, joint) => {
      const bone = sided(`${finger}_0${joint + 1}`, side);
      const axis = joint === 0 ? hinge : heading(bone).cross(palm).normalize();
      const turn = skeleton.bones[bone].quaternion.setFromAxisAngle(
        axis,
        MathUtils.degToRad(degrees)
      );
      // The fingers rest splayed.
      if (joint === 0 && grip !== "spread") {
        turn.multiply(
          new Quaternion().setFromAxisAngle(palm, 0.72 * Math.asin(heading(bone).dot(hinge)))
        );
      }
    });
  });
  const carried = new Quaternion();
  readPoints(GRIPS[grip].thumb).forEach(({ x, y, z }, joint) => {
    const bone = sided(`thumb_0${joint + 1}`, side);
    const wanted = point(x, y, -z * OUTWARD[side])
      .normalize()
      .applyQuaternion(hand)
      .applyQuaternion(carried.clone().invert());
    carried.multiply(skeleton.bones[bone].quaternion.setFromUnitVectors(heading(bone), wanted));
  });
}

/** Where a part of the posed hand is. `radius` is that of the thing held. */
export function contactPoint(
  skeleton: Skeleton,
  side: Side,
  contact: Contact,
  radius = 0.014
): Point {
  const hand = sided("hand", side);
  const length = skeleton.span(hand, sided("middle_01", side)).length();
  const inHand = (along: number, out: number): Point =>
    skeleton.carry(
      hand,
      point(along * length, out)
        .applyQuaternion(restingHand(skeleton, side))
        .add(skeleton.starts[hand])
    );
  const tip = (bone: string): Point =>
    skeleton.carry(sided(bone, side), skeleton.ends[sided(bone, side)]);
  return {
    wrist: inHand(0, 0),
    palm: inHand(0.7, 0.02),
    handle: inHand(0.9, radius + 0.016),
    fingertip: tip("index_03"),
    pinch: tip("index_03").lerp(tip("thumb_03"), 0.5),
  }[contact];
}
