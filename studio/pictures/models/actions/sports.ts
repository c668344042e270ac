import {
  cylinder,
  ease,
  fabric,
  glazed,
  group,
  matte,
  melt,
  noise,
  type Part,
  part,
  plastic,
  puffed,
  rubber,
  steel,
  tube,
} from "../../kit";
import { type Person, person, plain, scene } from "../../people";
import { boxes, hoop, rods } from "../../props/assembly";
import { burst } from "../../props/marks";
import { terrain } from "../../props/outdoors";
import { FOAM, lake, SKY, specks, towards } from "../../props/staging";

const SWIMMER = {
  hair: undefined,
  outfit: "tee",
  top: "#1d3f7a",
  bottom: "#c22f3c",
  hem: 0.62,
  shoes: undefined,
} as const;

const skullcap = (wearer: Person, color: string, thickness = 0.006): Part =>
  wearer.coating(({ y, z }) => ease(y - z * 0.42, 0.02, 0.035) * thickness - 0.002, plastic(color));

export function lift(): Part {
  const man = person("sam", {
    top: plain("#c4432f"),
    face: "straining",
    hem: 0.62,
    bottom: "#2b3550",
  })
    .trunk({ hips: "0,.84,-.04" })
    .stand(0.25)
    .arms(".4,1.83,.02", { by: "handle", grip: "closed", thumb: "-1,0,0", elbow: "1,-.5,0" });
  const plates = [0.22, 0.19, 0.14].map((radius, index) =>
    part(cylinder(radius, 0.055), rubber)
      .turn(0, 0, 90)
      .at(0.62 + index * 0.06)
  );
  return scene(
    { around: -20 },
    man,
    group(plates, rods("0,0 .88,0", 0.016, steel))
      .paired()
      .at(0, 1.83, 0.02)
  );
}

export function swim(): Part {
  const man = person("tom", { ...SWIMMER, face: { jawOpen: 0.3 } })
    .trunk({ hips: "0,.9,0", lean: 80, bend: -8, twist: -35 })
    .head(-35, -35)
    .leg("left", ".09,1.02,-.8", { pitch: 150, knee: "0,-1,0" })
    .leg("right", "-.09,.75,-.8", { pitch: 140, knee: "0,-1,0" })
    .arm("left", ".15,1.02,.95", { grip: "flat", elbow: "1,0,0", palm: "0,-1,0" })
    .arm("right", "-.15,1.42,.72", {
      grip: "flat",
      elbow: "0,1,-.8",
      palm: "0,-1,0",
      fingers: "0,-.3,1",
    });
  const goggles = group(
    hoop(0.018, 0.006, plastic("#16305c")).at(0.032, 0, 0.026),
    rods("0,0,.035 .014,0,.03; .05,0,.02 .08,.01,-.03 .085,.02,-.1", 0.004, rubber)
  ).paired();
  return scene(
    { around: -72, above: 22, at: "0,1.08,.3", radius: 0.82, sky: SKY },
    man,
    skullcap(man, "#f2c21b"),
    man.onHead(goggles),
    lake(0.96),
    specks(350, 0.016, ".4,.05,.7", FOAM).at(0, 0.96, 0.2),
    specks(160, 0.016, ".2,.25,.25", FOAM).at(0, 1, -0.5)
  );
}

export function dive(): Part {
  const man = person("ken", { ...SWIMMER, hair: "croppedHair" })
    .trunk({ hips: "0,1.25,0", lean: 128, bend: 12 })
    .legs(".06,1.62,-.75", { pitch: 185, knee: "0,-1,-.5" })
    .arms(".06,.5,.68", { grip: "flat", elbow: "1,0,0", palm: "0,-.6,-1" });
  return scene(
    { around: -85, above: 12, at: "0,.85,-.2", radius: 1.15, sky: SKY },
    man,
    lake(0),
    boxes("-.25,.62,-2.5 .25,.68,-.7", matte("#f3f1ea"), 0.02),
    boxes("-4,-.1,-3 4,.14,-1.15; -.15,.1,-1.5 .15,.62,-1.25", matte("#d5d2c8"))
  );
}

export function surf(): Part {
  const woman = person("ann", {
    ...SWIMMER,
    hair: "ponytail",
    top: plain("#e2542f"),
    bottom: "#20242e",
  })
    .trunk({ hips: "0,.72,-.12", lean: 24, twist: 15 })
    .head(-18, 40)
    .stand(0.32)
    .arm("left", ".64,1.05,.2", { palm: "0,-1,0" })
    .arm("right", "-.62,1.2,.1", { palm: "0,-1,0" });
  const board = part(
    puffed("M-.9,-.12C-.3,-.34 .6,-.34 1.1,0C.6,.34 -.3,.34 -.9,.12Z", 0.06, 3, 40),
    glazed("#f7cf2e")
  )
    .turn(-90)
    .at(0, -0.02, 0.05);
  const sea = lake(
    -0.22,
    ({ x, z }) => (0.4 + 1.1 * ease(x, 1.2, -1.2)) * Math.exp(-(((z + 1.3) / 0.7) ** 2))
  );
  const crest = specks(1500, 0.05, "2.4,.2,.25", FOAM).turn(0, 0, -25).at(-0.2, 0.85, -1.2);
  return scene(
    { above: 14, at: "0,.6,0", radius: 1.15, sky: SKY },
    group(woman.model(), board).turn(10, -12, -9),
    sea,
    crest,
    specks(500, 0.03, ".6,.16,.35", FOAM).at(-0.8, -0.05, -0.1)
  );
}

export function ski(): Part {
  const man = person("tom", {
    outfit: "jacket",
    top: "#d8322a",
    bottom: "#22304a",
    shoes: "blackShoes",
    hair: undefined,
  })
    .trunk({ hips: "0,.74,-.14", lean: 35 })
    .head(-32, -15)
    .stand(0.13)
    .arms(".3,.95,.42", { by: "handle", grip: "fist", thumb: "0,.7,.7" });
  const gear = group(
    part(tube("0,0,-.75 0,0,0 0,0,.7 0,.03,.88 0,.1,.98", 0.012), glazed("#f2b21b"))
      .size(4.5, 1, 1)
      .at(0.14),
    boxes(".07,.01,-.09 .21,.12,.24; .07,.05,-.08 .2,.27,.1", plastic("#2a2c33"), 0.04),
    rods(".3,1,.47 .38,.22,-.4", 0.009, rubber),
    hoop(0.04, 0.008, rubber).turn(-42).at(0.373, 0.29, -0.32)
  );
  const snow = terrain(9, 9, (at) => noise(at, 1) * 0.02 - 0.03, matte("#f7f9fd"), 40);
  return scene(
    { around: -65, above: 12, at: "0,.6,.2", radius: 0.98, sky: SKY },
    group(man.model(), skullcap(man, "#2470c9", 0.018), gear.paired(), snow).turn(14)
  );
}

export function skate(): Part {
  const woman = person("mei", { top: plain("#c2527a"), face: "happy", bottom: "#2b2d38" })
    .trunk({ hips: "0,.96,0", lean: 28, bend: -12 })
    .head(-14, -25)
    .leg("left", ".03,.17,.06")
    .leg("right", "-.14,.52,-.68", { pitch: 65, knee: "0,-1,.5" })
    .arm("left", ".45,1.4,.58", { palm: "0,-1,0" })
    .arm("right", "-.58,1.3,-.02", { palm: "0,-1,0" });
  const skates = (["foot_l", "foot_r"] as const).map((foot, index) =>
    group(
      part(melt(["0,.12,-.01,.062 0,-.035,-.01,.06 0,-.05,.17,.05"], 0.03, 24), plastic("#fbfaf6")),
      rods(
        "0,-.16,-.11 0,-.16,.22 0,-.1,.25; 0,-.16,-.03 0,-.08,-.03; 0,-.16,.15 0,-.08,.15",
        0.01,
        glazed("#555a63")
      )
    )
      .turn(index * 65)
      .at(woman.joint(foot))
  );
  return scene(
    { around: -68, above: 12 },
    woman,
    skates,
    part(cylinder(0.85, 0.01), { color: "#b5dcf2", roughness: 0.2 }).at(0, -0.005, -0.1),
    part(tube(".03,0,0 0,0,-.4 -.3,0,-.7 -.55,0,-.4", 0.006), matte("#fff"))
  );
}

export function box(): Part {
  const man = person("sam", { face: "straining", top: plain("#5b6470") })
    .trunk({ hips: "0,.88,0", lean: 8, twist: -25 })
    .head(0, 20)
    .stand(0.14, 0.25, -0.25)
    .arm("left", ".04,1.42,.62", { grip: "fist", palm: "0,-1,0" })
    .arm("right", "-.17,1.33,.22", { grip: "fist" });
  const glove = melt(
    [
      "0,-.05,0,.048 0,.02,0,.048",
      "0,.08,0,.07 0,.12,0,.072",
      ".03,.05,-.05,.03 .03,.1,-.065,.028",
    ],
    0.015,
    30
  );
  const gloves = ["l", "r"].map((side) =>
    part(glove, plastic("#cc1f22"))
      .aim(towards(man.joint(`lowerarm_${side}`), man.joint(`hand_${side}`)))
      .at(man.joint(`hand_${side}`))
  );
  const bag = group(
    part(cylinder(0.17, 0.85), fabric("#27385c", 200)).at(0, -0.85),
    rods(".16,-.43 0,-.15 -.16,-.43; 0,-.43,.16 0,-.15 0,-.43,-.16; 0,-.15 0,.2", 0.006, steel)
  );
  return scene(
    { around: -82, at: "0,1.35,.5", radius: 0.72 },
    man,
    gloves,
    bag.turn(-6).at(0.04, 2.15, 0.89),
    burst(0.1, 125, 60, 3).turn(0, -90).at(0, 1.46, 0.78)
  );
}
