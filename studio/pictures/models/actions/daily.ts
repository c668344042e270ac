import { chrome, glazed, lathe, type Part, part } from "../../kit";
import { person, plain, scene } from "../../people";
import { rods } from "../../props/assembly";
import {
  AT_COUNTER,
  borrowed,
  counter,
  COUNTER_HEIGHT,
  FOAM,
  laid,
  specks,
  striding,
  towards,
  WATER,
} from "../../props/staging";
import { toothbrush } from "../care/dental";
import { milk } from "../drinks/everyday";
import { bread } from "../food/bakery";
import { banana, pineapple } from "../food/tropical";
import { shoppingCart } from "../transport/carts";

export function wash(): Part {
  const woman = person("ann", { face: "absorbed", outfit: "tee" })
    .trunk({ bend: 16 })
    .look("0,1.1,.45")
    .press("left", ".008,1.19,.42", "-1,.5,0", { grip: "relaxed" })
    .press("right", "-.008,1.21,.4", "1,-.5,0", { grip: "relaxed" });
  return scene(
    { ...AT_COUNTER, around: -48, above: 14 },
    woman,
    counter(),
    part(lathe("0,0 .14,0 .2,.04 .22,.09 .205,.09 .15,.03 0,.015"), glazed("#f6f6f4")).at(
      0,
      COUNTER_HEIGHT,
      0.44
    ),
    rods("0,1.04,.7 0,1.38,.7 0,1.38,.48 0,1.33,.48; 0,1.12,.7 -.08,1.15,.7", 0.014, chrome, 0.09),
    rods("0,1.33,.48 0,1.06,.48", 0.009, WATER),
    specks(260, 0.007, ".05,.04,.06", FOAM).at(-0.02, 1.22, 0.42)
  );
}

export function brush(): Part {
  const man = person("ken", {
    face: { mouthSmile: 0.9, mouthUpperUp: 0.7, mouthLowerDown: 0.8, jawOpen: 0.18 },
    outfit: "tee",
    top: plain("#5f9468"),
  }).head(-4);
  const [bristles, hand] = [
    man.face("mouth", "-.012,0,.012"),
    man.face("mouth", "-.16,-.012,.035"),
  ];
  man.hold("right", hand, towards(hand, bristles), {
    grip: "fist",
    radius: 0.008,
    elbow: "-1,-1,0",
  });
  return scene(
    { around: -8, from: 1.36 },
    man,
    laid(borrowed(toothbrush(), 0.055, "1.6,.1,0"), bristles, towards(hand, bristles), "0,.7,-1"),
    specks(24, 0.004, ".022,.006,.004", FOAM).at(man.face("mouth", "0,-.008,0"))
  );
}

export function shop(): Part {
  const woman = striding(person("mei")).arms(".18,1.05,.38", {
    by: "handle",
    grip: "closed",
    thumb: "-1,0,0",
  });
  const groceries = [
    pineapple().fit(0.55).at(0.05, 0.56, 1.08),
    milk().fit(0.45).at(0.05, 0.54, 0.7),
    bread().fit(0.36).turn(0, 90).at(-0.08, 0.54, 0.9),
    banana().fit(0.3).turn(0, 90).at(-0.12, 0.78, 0.9),
  ];
  return scene(
    { around: -68, above: 14 },
    woman,
    borrowed(shoppingCart(), 0.4).turn(0, -90).at(0, 0, 0.96),
    groceries
  );
}
