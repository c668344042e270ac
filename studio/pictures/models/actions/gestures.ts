import { ball, box, brass, group, type Part, part, plastic } from "../../kit";
import { person, plain, scene, spot } from "../../people";
import { pleatedSkirt } from "../../props/costume";
import { burst, musicNotes, ripples } from "../../props/marks";

export function wave(): Part {
  const man = person("tom", { face: "pleasant", top: "#5c8a5e" })
    .head(0, -4, 4)
    .arm("right", "-.42,1.48,.18", { grip: "spread", fingers: "-.25,1,0", palm: "0,0,1" });
  const sweep = [10, 170].map((way) => ripples(0.1, way + 12).at(man.joint("middle_01_r")));
  return scene({ around: -8, from: 1.08 }, man, sweep);
}

function pointing(): Part {
  const woman = person("joy", { top: plain("#e2a826") })
    .head(-4, -15)
    .arm("right", "-.2,1.47,.48", { grip: "point", palm: "1,-.3,0" });
  return scene({ around: -68, from: 1.1 }, woman);
}
export { pointing as point };

export function clap(): Part {
  const woman = person("ruth", { face: "pleasant", outfit: "tee", top: "#a9c8e6" })
    .press("left", ".04,1.3,.36", "-1,.5,0", { fingers: ".15,.8,1" })
    .press("right", "-.05,1.35,.36", "1,-.3,.25", { fingers: "0,.8,1", grip: "spread" });
  const sound = [20, 160].map((way) => burst(0.1, way, 60, 3).at(-0.01, 1.37, 0.44));
  return scene({ around: -20, from: 1.14 }, woman, sound);
}

export function pray(): Part {
  const woman = person("joy", { face: "asleep", outfit: "sweater", top: "#8aa9cf" })
    .head(16)
    .arms(".002,1.39,.27", { by: "palm", grip: "flat", palm: "-1,0,0", fingers: "0,1,.35" });
  return scene({ around: -48, from: 1.1 }, woman);
}

export function salute(): Part {
  const man = person("sam", { face: "neutral", outfit: "shirt", top: "#7b7f55" });
  man.arm("right", man.face("eyes", "-.058,.03,.025"), {
    by: "fingertip",
    grip: "flat",
    elbow: "-1,-.2,.2",
    palm: ".4,-1,-.35",
  });
  return scene({ around: -8, from: 1.12 }, man);
}

export function bow(): Part {
  const man = person("ken", { outfit: "suit", top: undefined, shoes: "blackShoes", face: "asleep" })
    .trunk({ hips: "0,.92,-.1", lean: 48, bend: 10 })
    .head(8)
    .arms(".19,.86,.03", { grip: "flat", elbow: "0,1,-1" });
  return scene({ around: -70 }, man);
}

export function knock(): Part {
  const man = person("sam")
    .head(0, -12)
    .arm("right", "-.14,1.44,.39", { grip: "fist", fingers: "0,1,.35", palm: "0,0,1" });

  const door = group(
    part(box(0.86, 2.1, 0.04), plastic("#9cc6dd")).at(0, 1.05),
    [0.5, 1.55].map((height) =>
      part(box(0.25, 0.75, 0.07, 0.015), plastic("#82b2cd"))
        .at(0.18, height)
        .paired()
    ),
    part(ball(0.034), brass).at(0.36, 1.08, 0.07),
    part(ball(0.04, 0.04, 0.015), brass).at(0.36, 1.08, 0.025)
  );
  const sound = burst(0.09, 90, 130).turn(0, -100).at(man.joint("middle_02_r", "-.08,0,0"));
  return scene(
    { around: -125, at: "0,1.42,.3", radius: 0.5 },
    man,
    door.turn(0, 180).at(0.05, 0, 0.54),
    sound
  );
}

export function hug(): Part {
  const content = { mouthSmile: 0.9, eyeBlink: 1, cheekSquint: 0.4 };
  const man = person("walter", { face: content, top: "#4f7fb0" })
    .trunk({ bend: 8, sway: -5 })
    .head(6, -20, -6)
    .press("right", "-.1,1.12,.385", "0,0,-1", { elbow: "-1,-.4,0", fingers: "1,0,.2" })
    .press("left", "0,1.2,.39", "0,0,-1", { elbow: "1,-.4,0", fingers: "-1,0,.2" });
  const woman = person("ann", { face: content, top: "#e0a93a", outfit: "sweater" })
    .trunk({ bend: 6, sway: -5 })
    .head(4, 55, 10)
    .press("left", ".03,1.38,.385", "0,0,-1", { elbow: "1,-.1,0", fingers: "-1,.1,.2" })
    .press("right", "-.14,1.3,.4", "0,0,-1", { elbow: "-1,-.3,0", fingers: "1,0,.2" });
  return scene(
    { around: -98, from: 0.92 },
    man,
    woman.model().size(0.95).turn(0, 180).at(-0.06, 0, 0.3)
  );
}

export function kiss(): Part {
  const face = { mouthPucker: 0.9, eyeBlink: 1 };
  const man = person("tom", { face }).trunk({ bend: 6 }).head(2, 0, 12);
  const woman = person("ann", { face, top: "#c2527a", hair: "longHair" })
    .trunk({ bend: 6 })
    .head(-20, 0, 12);
  const facingHim = woman
    .model()
    .at(woman.face("mouth").negate())
    .size(0.94)
    .turn(0, 180)
    .at(man.face("mouth", "0,0,-.004"));
  return scene(
    { around: -90, above: 2, at: man.face("mouth", "0,-.01,0"), radius: 0.29 },
    man,
    facingHim
  );
}

export function whisper(): Part {
  const listener = person("ann", {
    face: {
      eyeWide: 0.6,
      browInnerUp: 0.7,
      mouthSmile: 0.5,
      eyeLookOutRight: 0.7,
      eyeLookInLeft: 0.7,
    },
    hair: "ponytail",
  }).head(0, 6, 8);
  const teller = person("joy", { face: { mouthPucker: 0.5, jawOpen: 0.15 } })
    .trunk({ lean: 8, bend: 10 })
    .head(-14);
  teller.press("left", teller.face("mouth", ".05,-.02,.02"), "-1,0,0", { fingers: "0,1,.35" });
  const beside = teller
    .model()
    .at(teller.face("mouth").negate())
    .turn(0, 80)
    .at(listener.face("rightEar", "-.07,-.02,.02"));
  return scene({ at: listener.face("rightEar", "-.06,-.09,0"), radius: 0.32 }, listener, beside);
}

export function dance(): Part {
  const man = person("sam", {
    face: "happy",
    outfit: "shirt",
    top: "#e8e6e0",
    bottom: "#2a2c34",
    shoes: "blackShoes",
  })
    .trunk({ hips: "-.04,.88,0", roll: 6, sway: -6, twist: 15 })
    .head(0, 30)
    .stand(0.16)
    .leg("left", ".3,.14,.12", { pitch: 25, toes: 25, out: 35, knee: ".6,0,1" })
    .arm("left", ".46,1.82,.1", { by: "palm", grip: "cup", elbow: "1,-1,0", palm: "1,0,0" })
    .arm("right", "-.58,1.15,.1", { palm: "0,0,1" });
  const woman = person("mei", {
    face: "happy",
    outfit: "fittedTee",
    hem: 0.74,
    top: plain("#c9303c"),
    bottom: "#c9303c",
    shoes: undefined,
  })
    .trunk({ hips: "0,.94,0", roll: -8, sway: 10 })
    .head(-4, -25)
    .leg("right", "-.03,.14,0", { pitch: 25, toes: 25 })
    .leg("left", ".26,.2,-.12", { pitch: 60, knee: "-.2,0,1" })
    .arm("right", "-.4,1.84,.1", { by: "palm", grip: "cup", elbow: "-1,-1,0", palm: "-1,0,0" })
    .arm("left", ".68,1.42,.1", { palm: "0,-1,0" });
  const skirt = pleatedSkirt(".42,.55 .32,.76 .215,.98 .14,1.12", "#c9303c").at(0.015);
  const music = ["-.5,1.6,0", "1.35,1.65,0"].map((place) => musicNotes(0.2).at(spot(place)));
  return scene({}, man, group(woman.model(), skirt).at(0.87), music);
}
