import {
  ball,
  glazed,
  group,
  matte,
  metal,
  type Part,
  part,
  readPoints,
  rubber,
  wood,
} from "../../kit";
import { person, plain, scene } from "../../people";
import { boxes, rods } from "../../props/assembly";
import { stroke, trail } from "../../props/marks";
import { lawn } from "../../props/staging";
import { baseball, soccerBall } from "../leisure/balls";
import { bowlingPins } from "../leisure/contests";

function throwing(): Part {
  const man = person("tom", { top: plain("#6d9bd0"), outfit: "tee", shoes: "sneakers" })
    .trunk({ hips: "0,.84,0", lean: -6, turn: -35, twist: -35 })
    .head(-5, 60)
    .stand(0.1, 0.4, -0.3)
    .arm("right", "-.2,1.62,-.5", { grip: "cup", elbow: "0,-1,-1", palm: "0,.3,1" })
    .arm("left", ".1,1.35,.58", { palm: "0,-1,0" });
  const flight = group(
    stroke("0,1.8,-.36 0,1.92,.1 0,1.88,.6", 0.011),
    stroke("0,1.97,.5 0,1.88,.62 0,1.82,.48", 0.011)
  );
  return scene(
    { around: -85, from: 0.65 },
    man,
    baseball().fit(0.11).at(man.hand("right")).at(0, -0.04, 0.03),
    flight
  );
}
export { throwing as throw };

export function kick(): Part {
  const man = person("sam", { top: plain("#c4432f"), hem: 0.62, bottom: "#eceae4" })
    .trunk({ hips: "0,.88,0", lean: -14, bend: 14 })
    .head(12)
    .stand(0.08)
    .leg("right", "-.08,.58,.72", { pitch: -15, knee: "0,1,.3" })
    .arm("left", ".35,1.25,.32")
    .arm("right", "-.4,1.08,-.35");
  return scene(
    { around: -75 },
    man,
    soccerBall().fit(0.24).at(-0.08, 0.63, 0.96),
    trail(0.35, 220).turn(0, -90).at(-0.08, 0.42, 0.62)
  );
}

export function golf(): Part {
  const man = person("walter", { outfit: "tee", top: "#d9695f" })
    .trunk({ hips: "0,.87,-.1", lean: 26, bend: 12 })
    .head(12)
    .stand(0.19)
    .hold("left", "-.05,.86,.27", "-.4,-.75,.5")
    .hold("right", "-.09,.785,.32", "-.4,-.75,.5");
  const club = group(
    rods("-.02,.92,.23 -.42,.14,.74", 0.008, metal("#777b82")),
    rods("-.02,.92,.23 -.13,.705,.37", 0.013, rubber),
    part(ball(0.05, 0.035, 0.065), glazed("#24262c")).at(-0.43, 0.12, 0.78)
  );
  const flag = group(
    rods("0,0 0,1.35", 0.01, matte("#fff")),
    boxes("0,1.12,0 .28,1.33,.004", matte("#d8322a")),
    part(ball(0.07, 0.02, 0.07), rubber)
  );
  return scene(
    { around: 12, above: 12 },
    man,
    club,
    part(ball(0.035), glazed("#fff")).at(-0.1, 0.085, 0.78),
    flag.at(0.62, 0, -0.05),
    lawn(0.85).at(0, 0, 0.3)
  );
}

export function bowl(): Part {
  const man = person("ken", { outfit: "tee", top: "#c4432f" })
    .trunk({ hips: "0,.62,0", lean: 42, bend: 8 })
    .head(-40)
    .leg("left", ".08,.09,.3")
    .leg("right", ".12,.18,-.62", { pitch: 70, toes: 50, knee: "0,-1,1" })
    .arm("right", "-.24,.55,.62", { palm: "0,.5,1" })
    .arm("left", ".6,.95,.15", { palm: "0,-1,0" });
  const pins = readPoints("-.3,0,2 -.5,0,2.3 -.1,0,2.3").map((place) =>
    bowlingPins().fit(0.46).turn(0, 180).at(place)
  );
  return scene(
    { around: -140, above: 16, at: "-.2,.5,.62", radius: 1.25 },
    man,
    boxes("-.8,-.04,-3 .3,0,2.6", wood("#dcb578", "z", 30)),
    boxes("-1,-.06,-3 .5,-.02,2.6; -1,-.06,2.6 .5,.6,2.65", matte("#3a3f4c")),
    part(ball(0.125), glazed("#2f6fe0")).at(-0.27, 0.36, 0.8),
    pins
  );
}
