import {
  ball,
  group,
  matte,
  metal,
  mix,
  noise,
  type Part,
  part,
  pipe,
  plastic,
  ring,
  times,
  TURN,
  turned,
} from "../../kit";
import { person, scene, spot } from "../../people";
import { musicNotes, ripples, stroke } from "../../props/marks";

export function sing(): Part {
  const woman = person("joy", {
    face: { jawOpen: 0.55, mouthSmile: 0.4, eyeBlink: 0.9, browInnerUp: 0.7 },
    top: "#b8408a",
  })
    .head(-12, 0, 5)
    .arm("left", ".3,1.27,.28", { grip: "spread", palm: "0,1,.3" });
  const [top, line] = [woman.face("mouth", "-.035,-.06,.06"), spot(".4,.8,-.45")];
  woman.hold("right", top.clone().addScaledVector(line, -0.11), line);
  const microphone = group(
    part(ball(0.028), {
      ...metal("#b9bcc2", 0.45),
      grain: { scale: 500, color: "#333", relief: 0.8 },
    }),
    part(turned("0,-.2 .011,-.2 .018,-.02 0,-.02", 0.002), plastic("#1b1b1e"))
  );
  const music = [".2,1.56,.2", ".34,1.66,.2"].map((place) => musicNotes(0.09).at(spot(place)));
  return scene({ around: 0, from: 1.18 }, woman, microphone.aim(line).at(top), music);
}

export function think(): Part {
  const man = person("walter", {
    face: {
      eyeLookUp: 0.7,
      eyeLookOutLeft: 0.5,
      eyeLookInRight: 0.5,
      browInnerUp: 0.5,
      mouthPress: 0.5,
    },
    top: "#4d6f96",
  }).head(-5, 10, 6);
  man
    .arm("right", man.face("chin", "-.01,-.125,.04"), {
      grip: "pinch",
      fingers: ".15,1,0",
      palm: ".5,0,-1",
      elbow: "-.2,-1,.3",
    })
    .arm("left", "-.04,1.12,.2", { palm: "0,1,-.4", elbow: "1,-1,0" });
  const white = { ...matte("#fff"), emissive: "#fff", emissiveIntensity: 0.25 };
  const bubble = group(
    part(ball(0.11, 0.07, 0.04), white),
    times(9, (index) =>
      part(ball(0.045, 0.042, 0.03), white).at(
        Math.cos((index * TURN) / 9) * 0.1,
        Math.sin((index * TURN) / 9) * 0.058
      )
    ),
    part(ball(0.022), white).at(-0.115, -0.115),
    part(ball(0.013), white).at(-0.16, -0.145)
  );
  return scene({ from: 1.2, above: 2 }, man, bubble.at(0.28, 1.85, 0.1));
}

export function listen(): Part {
  const woman = person("ruth", {
    face: { eyeLookOutRight: 0.8, eyeLookInLeft: 0.8, browInnerUp: 0.6, browOuterUp: 0.5 },
    hair: "ponytail",
    hairColor: "#9c9995",
  })
    .trunk({ sway: 8 })
    .head(0, 18, 4);
  woman.press("right", woman.face("rightEar", "-.035,-.06,-.01"), ".4,0,1", {
    fingers: "0,1,0",
    grip: "relaxed",
    elbow: "-.3,-1,.3",
  });
  return scene({ around: -10, from: 1.28 }, woman, ripples(0.12, 180).at(woman.face("rightEar")));
}

export function smell(): Part {
  const woman = person("mei", {
    face: { eyeBlink: 1, mouthSmile: 0.6, browInnerUp: 0.5 },
    top: "#6d9bd0",
  }).head(4);
  const [bloom, line] = [woman.face("nose", "0,-.045,.045"), spot("0,.92,-.38")];
  woman.hold("left", bloom.clone().addScaledVector(line, -0.19), line, {
    grip: "fist",
    radius: 0.005,
  });
  const petals = times(26, (index, share) =>
    part(ball(0.024, 0.002, 0.016), { color: mix("#b80f2e", "#ee4560", share) })
      .at(0.026)
      .turn(0, 0, 85 - share * 70)
      .turn(0, index * 137.5)
      .at(0, -0.02)
  );
  const green = matte("#3f7a35");
  const flower = group(
    petals,
    part(pipe("0,-.02,0 0,-.3,0", 0.003), green),
    part(ball(0.03, 0.013, 0.002), green)
      .at(0.03)
      .turn(0, 0, 35)
      .at(0, -0.11)
      .paired()
      .turn(0, -70)
  );
  const scent = times(3, (index) =>
    stroke("0,0 -.008,.018 .002,.036 -.008,.055", 0.0016)
      .at(index * 0.018)
      .turn(0, -70)
      .at(spot(bloom, "0,.04,.005"))
  );
  return scene({ around: -62, from: 1.3 }, woman, flower.aim(line).at(bloom), scent);
}

export function blow(): Part {
  const woman = person("ann", {
    face: { mouthPucker: 1, mouthFunnel: 0.45, cheekPuff: 0.6 },
    hair: "ponytail",
  }).head(-6);
  const hoop = woman.face("mouth", "0,0,.07");
  woman.arm("left", spot(hoop, "0,-.1,0"), { by: "pinch", grip: "pinch", palm: "-1,0,-.6" });
  const wand = group(
    part(ring(0.02, 0.003), plastic("#e8432e")).turn(90),
    part(pipe("0,-.02,0 0,-.12,0", 0.003), plastic("#e8432e"))
  );
  const film = { roughness: 0.05, transmission: 1, ior: 1.04, clearcoat: 1 };
  const bubbles = [
    [0, 0.025, 0.024],
    [0.03, 0.1, 0.032],
    [-0.035, 0.16, 0.022],
    [0.1, 0.18, 0.042],
    [0.02, 0.23, 0.028],
    [0.14, 0.08, 0.018],
  ].map(([y, z, radius]) =>
    part(ball(radius), {
      ...film,
      color: (_, normal) => mix("#b4e2ff", "#fbcff2", 0.4 + noise(normal, 1)),
    })
      .at(hoop)
      .at(0, y, z)
  );
  return scene({ around: -62, from: 1.34 }, woman, wand.at(hoop), bubbles);
}
