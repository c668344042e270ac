import type { Part } from "../../kit";
import { type Person, person, pointedOut } from "../../people";

const BAREFOOT = { hem: 0.66, bottom: "#33486b", shoes: undefined };

/** The left foot is tucked away behind, out of the picture. */
const showingFoot = (who: "tom" | "mei"): Person =>
  person(who, { ...BAREFOOT, outfit: "tee" }).leg("left", ".2,.75,-.4", { knee: "0,-1,1" });

export function shoulder(): Part {
  const man = person("ken", { outfit: "tee", top: "#6d9bd0" });
  return pointedOut(man, man.joint("upperarm_r", "-.025,.025,0"), 130, {
    at: "-.13,1.46,0",
    radius: 0.24,
    around: -12,
  });
}

export function arm(): Part {
  const man = person("sam", { top: "#4f86b8" }).arm("right", "-.62,1.17,.06", {
    palm: "0,0,1",
    elbow: "0,-1,-1",
  });
  return pointedOut(man, man.joint("lowerarm_r").lerp(man.joint("hand_r", "0,.05,0"), 0.4), 110, {
    at: "-.45,1.22,0",
    radius: 0.38,
  });
}

export function elbow(): Part {
  const man = person("tom", { outfit: "tee" }).arm("right", "-.4,1.52,.06", {
    elbow: "-1,-1,0",
    grip: "fist",
  });
  return pointedOut(man, man.joint("lowerarm_r", "-.018,-.022,0"), 225, {
    at: man.joint("lowerarm_r", ".01,.05,0"),
    radius: 0.22,
    around: -10,
  });
}

function raisedHand(who: "tom" | "ken" | "ann", shape: Parameters<Person["arm"]>[2]): Person {
  return person(who, { outfit: "tee" }).arm("right", "-.5,1.55,.1", {
    elbow: "-.5,-1,0",
    fingers: "-.1,1,0",
    ...shape,
  });
}

export function hand(): Part {
  const man = raisedHand("tom", { grip: "spread", palm: ".4,0,1" });
  return pointedOut(man, man.joint("hand_r", "-.04,.05,0"), -20, {
    at: man.joint("middle_01_r", "0,-.015,0"),
    radius: 0.135,
    around: -158,
  });
}

export function finger(): Part {
  const woman = raisedHand("ann", { grip: "point", palm: ".4,0,1" });
  return pointedOut(woman, woman.joint("index_02_r", "-.009,.012,0"), 15, {
    at: woman.joint("index_01_r", "-.01,.01,0"),
    radius: 0.105,
    around: -165,
  });
}

export function thumb(): Part {
  const man = person("ken").arm("right", "-.6,1.25,.15", {
    grip: "thumbUp",
    fingers: "-1,0,.2",
    palm: "0,0,1",
  });
  return pointedOut(man, man.joint("thumb_03_r", ".011,.01,0"), 20, {
    at: man.joint("hand_r", "-.05,.035,.03"),
    radius: 0.105,
    around: -5,
  });
}

export function leg(): Part {
  const man = person("sam", { ...BAREFOOT, hem: 0.72 })
    .trunk({ hips: "0,.9,0" })
    .stand(0.1, -0.1)
    .arms(".15,1.25,.2")
    .leg("right", "-.1,.14,.32", { pitch: 12 });
  return pointedOut(man, man.joint("calf_r").lerp(man.joint("foot_r", "0,0,.12"), 0.35), 15, {
    at: "0,.5,.2",
    radius: 0.54,
    around: -75,
  });
}

export function knee(): Part {
  const man = person("tom", { ...BAREFOOT, outfit: "tee" }).leg("right", "-.12,.38,.22", {
    pitch: 30,
  });
  return pointedOut(man, man.joint("calf_r", "0,.012,.045"), 30, {
    at: man.joint("calf_r", "0,-.04,-.03"),
    radius: 0.27,
    around: -65,
  });
}

export function foot(): Part {
  const man = showingFoot("tom");
  return pointedOut(man, man.joint("foot_r", "-.01,-.01,.08"), 50, {
    at: man.joint("foot_r", "0,.01,.07"),
    radius: 0.16,
    around: -58,
    above: 22,
  });
}

export function toe(): Part {
  const woman = showingFoot("mei");
  return pointedOut(woman, woman.joint("ball_r", ".036,0,.055"), -20, {
    at: woman.joint("ball_r", ".015,.01,.02"),
    radius: 0.085,
    around: -5,
    above: 42,
  });
}

export function heel(): Part {
  const man = showingFoot("tom").leg("right", "-.11,.16,-.05", { pitch: 32, toes: 32 });
  return pointedOut(man, man.joint("foot_r", "0,-.02,-.07"), 215, {
    at: man.joint("foot_r", "0,-.03,-.005"),
    radius: 0.18,
    around: -100,
  });
}
