import {
  ball,
  box,
  cylinder,
  glass,
  glazed,
  group,
  matte,
  overlap,
  type Part,
  part,
  plastic,
  ring,
  times,
  tube,
  turned,
  wood,
} from "../../kit";
import { person, scene, spot } from "../../people";
import { boxes, rods } from "../../props/assembly";
import { cucumberSlice } from "../../props/cutProduce";
import { glassful, steam, TUMBLER } from "../../props/drinkware";
import { stroke } from "../../props/marks";
import {
  AT_COUNTER,
  between,
  borrowed,
  counter,
  COUNTER_HEIGHT,
  laid,
  towards,
} from "../../props/staging";
import { spaghetti } from "../food/dinner";
import { tomato } from "../food/vegetables";
import { stove } from "../kitchen/appliances";
import { pan, pot } from "../kitchen/cookware";
import { fork, knife } from "../kitchen/cutlery";
import { bowl, pitcher } from "../kitchen/tableware";

const JUICE = { ...plastic("#f79a1b"), emissive: "#f79a1b", emissiveIntensity: 0.15 };

export function eat(): Part {
  const man = person("tom", {
    face: { jawOpen: 0.5, mouthSmile: 0.4, eyeLookDown: 0.4, browInnerUp: 0.4 },
  })
    .trunk({ hips: "0,.82,0", bend: 14 })
    .head(-6);
  const [bite, hand] = [man.face("mouth", "-.01,-.008,.04"), man.face("mouth", "-.14,-.05,.11")];
  man
    .arm("right", hand, { by: "pinch", grip: "pinch", palm: "1,0,-.6" })
    .press("left", ".2,1.06,.4", "0,-1,0", { grip: "relaxed" });
  const forkful = group(
    borrowed(fork(), 0.05, "1.7,0,0").turn(-90),
    times(5, (index) =>
      part(ring(0.014, 0.004, 360, 16), glazed(index === 2 ? "#c23a1e" : "#ecc46c"))
        .turn(0, 0, 80)
        .at(index * 0.006 - 0.014)
    )
  );
  return scene(
    { ...AT_COUNTER, around: 12, at: "0,1.31,.3", radius: 0.38 },
    man,
    counter(),
    spaghetti().fit(0.3).at(0, COUNTER_HEIGHT, 0.42),
    laid(forkful, bite, towards(hand, bite))
  );
}

export function drink(): Part {
  const woman = person("mei", {
    face: { jawOpen: 0.1, mouthPucker: 0.3, eyeLookDown: 0.4 },
    top: "#6484b8",
  }).head(-14);
  const [rim, line] = [woman.face("mouth", "0,.022,.002"), spot("0,.32,-1").normalize()];
  woman.hold("right", rim.clone().addScaledVector(line, -0.085), line, {
    grip: "cup",
    radius: 0.028,
    fingers: ".25,1,.2",
    elbow: "-.4,-1,.3",
  });
  const tumbler = part(turned("0,-.12 .027,-.12 .034,0 .032,0 .025,-.112 0,-.112", 0.001), {
    ...glass("#e6f3f8"),
    ior: 1.15,
  });
  const juice = overlap(
    cylinder(0.025, 0.11, 0.031).translate(0, -0.056, 0).rotateX(-Math.acos(line.y)),
    box(1, 1, 1).translate(0, -0.519, 0)
  );
  return scene(
    { around: 72, from: 1.34 },
    woman,
    tumbler.aim(line).at(rim),
    part(juice, JUICE).at(rim)
  );
}

export function cook(): Part {
  const man = person("sam", { face: "absorbed", top: "#4f86b8" })
    .trunk({ bend: 8 })
    .look("0,1,.5")
    .hold("right", "-.2,1.05,.28", ".15,-.1,1", { fingers: ".4,-1,0", elbow: "-.4,0,-1" })
    .hold("left", ".03,1.2,.38", "-.6,-.7,.6", { elbow: "1,-.5,-.5" });
  const egg = group(
    part(ball(0.05, 0.006, 0.045), glazed("#fff")),
    part(ball(0.019, 0.015, 0.019), glazed("#f7ad1a"))
  );
  return scene(
    { around: -75, above: 20, at: "0,1.27,.42", radius: 0.58 },
    man,
    borrowed(stove(), 0.31).turn(0, 180).at(0, 0, 0.72),
    laid(borrowed(pan(), 0.1), "-.17,.97,.55", "-.12,0,-1"),
    ["-.2,.99,.51", "-.15,.99,.6"].map((place) => egg.clone().at(spot(place))),
    rods(".07,1.25,.34 -.1,1.03,.51", 0.008, wood()),
    part(box(0.06, 0.004, 0.08), wood())
      .turn(35, -45)
      .at(-0.115, 1.015, 0.525),
    borrowed(pot(), 0.09).at(0.19, 0.97, 0.8),
    steam(0.3, 0.4).turn(0, -75).at(0.19, 1.12, 0.8)
  );
}

export function stir(): Part {
  const [tip, top] = [".02,1.12,.42", "-.08,1.42,.36"];
  const woman = person("ruth", { face: "absorbed" })
    .trunk({ bend: 8 })
    .look(tip)
    .hold("right", between(tip, top, 0.72), towards(tip, top), { grip: "fist", elbow: "-1,-.5,0" })
    .press("left", ".15,1.13,.4", "-1,.4,0", { grip: "relaxed" });
  const batter = glazed("#efd9a0");
  return scene(
    { ...AT_COUNTER, around: 8, above: 22 },
    woman,
    counter(),
    group(
      borrowed(bowl(), 0.1),
      part(cylinder(0.13, 0.01), batter).at(0, 0.1),
      [0.04, 0.07, 0.1].map((radius) =>
        part(ring(radius, 0.008, 290), batter)
          .turn(0, radius * 4000)
          .at(0, 0.105)
      )
    ).at(0, COUNTER_HEIGHT, 0.41),
    rods(`${tip} ${top}`, 0.008, wood("#b9834a")),
    part(ball(0.028, 0.045, 0.008), wood("#b9834a"))
      .aim(towards(tip, top))
      .at(between(tip, top, 0.12)),
    group(
      stroke("-.04,0,-.07 -.1,0,0 -.05,0,.07 .05,0,.07 .1,0,0 .05,0,-.07", 0.004),
      stroke(".055,0,-.02 .05,0,-.07 .1,.012,-.075", 0.004)
    ).at(-0.01, 1.23, 0.4)
  );
}

export function pour(): Part {
  const woman = person("ann", { face: "absorbed" })
    .look(".1,1.1,.45")
    .hold("right", "-.105,1.42,.38", "1,.5,0", { elbow: "-1,-.3,0" })
    .press("left", ".26,1.06,.3", "0,-1,0", { grip: "relaxed" });
  return scene(
    { ...AT_COUNTER, around: 8, above: 10 },
    woman,
    counter(),
    borrowed(pitcher(), 0.07, "1.65,2,0").turn(0, 180, -62).at(-0.105, 1.42, 0.38),
    part(
      tube(".02,1.29,.38 .06,1.275,.38 .09,1.22,.38 .1,1.1,.38", (along) => 0.011 - along * 0.005),
      JUICE
    ),
    glassful({ ...TUMBLER, filled: 0.55, drink: JUICE })
      .fit(0.14)
      .at(0.1, COUNTER_HEIGHT, 0.38)
  );
}

export function chop(): Part {
  const [handle, line] = ["-.13,1.17,.33", "1,-.2,.75"];
  const man = person("ken", { face: "absorbed", top: "#b5523c" })
    .trunk({ bend: 14 })
    .look("0,1,.42")
    .hold("right", handle, line, { elbow: "-1,-.3,-.5", fingers: ".6,-.6,.5" })
    .press("left", ".14,1.125,.38", "0,-1,0", { grip: "cup" });
  const board = group(
    boxes("-.22,0,-.13 .24,.02,.15", wood("#ecd3a4", "x", 40)),
    rods("0,.045,0 .2,.045,0", 0.026, matte("#2d5f22")),
    times(6, (index) =>
      cucumberSlice()
        .size(0.028)
        .turn(25, 0, 25)
        .at(-0.02 - index * 0.028, 0.036, 0.04 + index * 0.008)
    ),
    tomato().fit(0.075).at(0.18, 0.02, 0.1)
  );
  return scene(
    { ...AT_COUNTER, around: -38 },
    man,
    counter(),
    board.at(0, COUNTER_HEIGHT, 0.43),
    laid(borrowed(knife(), 0.08, "-1.3,0,0"), handle, line)
  );
}
