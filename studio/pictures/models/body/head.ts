import type { Part } from "../../kit";
import { person, pointedOut } from "../../people";

export function eye(): Part {
  const woman = person("ann", { face: { eyeWide: 0.3 }, detail: 2 });
  return pointedOut(woman, woman.face("eyes", "-.044,-.007,.014"), 230, {
    at: woman.face("eyes", "-.032,-.003,.012"),
    radius: 0.034,
    around: -8,
  });
}

export function ear(): Part {
  const man = person("ken", { hair: "croppedHair", detail: 2 });
  return pointedOut(man, man.face("rightEar", "0,-.014,-.004"), 210, {
    at: man.face("rightEar", "0,-.008,.012"),
    radius: 0.072,
    around: -72,
  });
}

export function nose(): Part {
  const man = person("tom", { detail: 2 });
  return pointedOut(man, man.face("nose", "-.002,.002,0"), 170, {
    at: man.face("nose", "0,.012,-.012"),
    radius: 0.07,
    around: 42,
  });
}

export function mouth(): Part {
  const woman = person("mei", {
    face: { mouthSmile: 0.4 },
    detail: 2,
  });
  return pointedOut(woman, woman.face("mouth", "-.018,-.003,-.006"), 220, {
    at: woman.face("mouth"),
    radius: 0.044,
  });
}

export function teeth(): Part {
  const man = person("sam", {
    face: { mouthSmile: 1, mouthUpperUp: 0.55, mouthLowerDown: 1.1, jawOpen: 0.1 },
    detail: 2,
  }).head(-18);
  return pointedOut(man, man.face("mouth", "-.006,.001,-.008"), 225, {
    at: man.face("mouth"),
    radius: 0.045,
    above: 12,
  });
}

export function tongue(): Part {
  const man = person("tom", {
    face: { jawOpen: 0.65, tongueOut: 1.35, mouthSmile: 0.3 },
    detail: 2,
  });
  return pointedOut(man, man.face("mouth", "-.006,-.012,.016"), 205, {
    at: man.face("mouth"),
    radius: 0.062,
    around: 14,
    above: 12,
  });
}

export function hair(): Part {
  const woman = person("ann", { hair: "longHair", outfit: "sweater" });
  return pointedOut(woman, woman.face("leftEar", "0,.05,-.02"), 25, {
    at: "0,1.55,.02",
    radius: 0.27,
    around: 62,
  });
}

export function chin(): Part {
  const man = person("tom", { outfit: "sweater", detail: 2 }).head(-10);
  return pointedOut(man, man.face("chin"), 195, {
    at: man.face("mouth", "0,-.012,-.01"),
    radius: 0.09,
    around: 42,
  });
}

export function eyebrow(): Part {
  const man = person("ken", {
    hair: "croppedHair",
    face: { browOuterUp: 0.6, browInnerUp: 0.3 },
    detail: 2,
  });
  return pointedOut(man, man.face("eyes", "-.035,.016,.016"), 110, {
    at: man.face("eyes", "-.028,.016,.014"),
    radius: 0.046,
    around: -10,
  });
}

export function forehead(): Part {
  const woman = person("mei", { hair: "ponytail" });
  return pointedOut(woman, woman.face("eyes", "0,.045,.02"), 20, {
    at: woman.face("eyes", "0,.02,0"),
    radius: 0.125,
  });
}

export function neck(): Part {
  const woman = person("ann", { hair: "ponytail", outfit: "tee" }).head(-16);
  return pointedOut(woman, woman.joint("neck_01", "0,.026,.062"), 185, {
    at: "0,1.53,.07",
    radius: 0.15,
    around: 48,
  });
}
