import {
  ball,
  group,
  iron,
  lathe,
  matte,
  noise,
  overDisc,
  type Part,
  part,
  pick,
  point,
  puffed,
  random,
  slab,
  stone,
  times,
  tube,
} from "../../kit";
import { person, scene, spot } from "../../people";
import { boxes, rods } from "../../props/assembly";
import { turf } from "../../props/growth";
import { boards } from "../../props/joinery";
import { ripples } from "../../props/marks";
import {
  AT_COUNTER,
  borrowed,
  counter,
  laid,
  lawn,
  specks,
  striding,
  towards,
  WATER,
  wielding,
} from "../../props/staging";
import { tulip } from "../nature/flowers";
import { lawnMower, rake as leafRake, shovel, wateringCan } from "../nature/garden-tools";
import { flowerpot } from "../nature/yard";
import { paintbrush } from "../tools/equipment";
import { hammer as clawHammer, saw as handsaw } from "../tools/hand-tools";

export function water(): Part {
  const woman = person("ruth", { face: "absorbed" })
    .look(".4,1.1,.4")
    .hold("right", "-.13,1.53,.36", "1,-.2,0", { elbow: "-1,-.5,0" });
  const rose = point(0.06, 1.33, 0.37);
  const shower = overDisc(16, 1).map(({ x, z }) =>
    part(
      tube(
        times(4, (_, share) =>
          point(
            share * (0.17 + x * 0.06),
            x * 0.02 - share ** 2 * 0.17,
            z * (0.02 + share * 0.04)
          ).add(rose)
        ),
        0.0018,
        8
      ),
      { ...WATER, color: "#3d9fe0" }
    )
  );
  const tulips = [-14, 4, 20].map((lean) =>
    borrowed(tulip(), 1)
      .fit(0.22)
      .turn(0, 0, -lean)
      .at(lean / 800, 0.1)
  );
  return scene(
    { around: 5, above: 10, at: ".03,1.33,.3", radius: 0.5 },
    woman,
    counter().at(0, -0.14),
    borrowed(wateringCan(), 0.105, "-.3,2.45,0").turn(0, 0, -27).at(-0.13, 1.53, 0.36),
    shower,
    group(flowerpot().fit(0.16), tulips).at(0.27, 0.9, 0.38)
  );
}

export function dig(): Part {
  const [foot, top] = [".55,.02,.55", "-.14,1.16,.3"];
  const soil = stone("#5d4129", 40);
  const heap = (radius: number, height: number): Part =>
    part(ball(radius, height, radius, 64), { ...soil, bump: (at) => noise(at, 14) * 0.025 });
  const rim = times(14, (index) =>
    heap(0.09, 0.04)
      .at(0.3)
      .turn(0, index * 26)
  );
  const ground = group(
    part(ball(0.3, 0.03, 0.3), matte("#1f150d")),
    rim,
    specks(60, 0.025, ".5,.02,.4", soil)
  ).at(0.55, 0.03, 0.55);
  return scene(
    { above: 18 },
    wielding(person("sam", { face: "absorbed", outfit: "overalls", top: undefined }), foot, top),
    borrowed(shovel(), 0.3, "0,-1.3,0").aim(towards(foot, top)).at(spot(foot)),
    ground,
    part(lathe(".36,0 .22,.14 .1,.28 0,.31"), { ...soil, bump: (at) => noise(at, 14) * 0.03 }).at(
      1,
      0,
      0.2
    )
  );
}

export function rake(): Part {
  const [foot, top] = [".68,.04,.65", "-.18,1.28,.28"];
  const outline = puffed("M0,-.05Q.05,0 0,.06Q-.05,0 0,-.05Z", 0.003, 1, 6);
  const leaves = times(420, () => {
    const reach = random() ** 0.8 * 0.42;
    return part(outline, matte(pick(["#d9741c", "#b8401a", "#e3ab2b", "#94551f"])))
      .turn(random(50, 130), random(0, 360))
      .at(reach, 0.05 + random() * (0.42 - reach) * 0.6)
      .turn(0, random(0, 360));
  });
  return scene(
    { above: 16 },
    wielding(person("walter", { face: "absorbed", top: "#4d6f96" }), foot, top),
    borrowed(leafRake(), 0.33, "0,-1.6,0").aim(towards(foot, top)).at(spot(foot)),
    group(leaves).at(0.92, 0, 0.75),
    lawn(0.9).at(0.5, 0, 0.4)
  );
}

export function mow(): Part {
  const man = striding(person("tom", { outfit: "tee" })).arms(".15,1.04,.36", {
    by: "handle",
    grip: "closed",
    thumb: "-1,0,0",
  });
  const uncut = turf(900, 0.2, () => point(random(-0.45, 0.45), 0, random(1.75, 2)));
  return scene(
    { around: -58, above: 16 },
    man,
    borrowed(lawnMower(), 0.4).turn(0, -90).at(0, 0.01, 1.28),
    lawn(0.8).size(0.9, 1, 1.65).at(0, 0, 0.8),
    uncut
  );
}

export function paint(): Part {
  const [hand, line] = ["-.3,1.42,.36", "-.15,.9,.42"];
  const woman = person("mei", { outfit: "overalls", top: undefined })
    .head(-5, -35)
    .hold("right", hand, line, { fingers: "0,-.2,1", elbow: "-.3,-1,0" });
  const strokes = times(8, (index) => `V${1.66 + random(0, 0.12) + index * 0.02}q.06,.03 .12,0`);
  const coat = part(slab(`M-.42,0${strokes.join("")}V0Z`, 0.002), matte("#3479cc")).at(0, 0, 0.489);
  return scene(
    { around: -122, at: "-.15,1.45,.3", radius: 0.48 },
    woman,
    boxes("-1.2,0,.49 1.6,2.4,.55", matte("#f3efe6")),
    coat,
    laid(borrowed(paintbrush(), 0.075, "-1.2,0,0"), hand, line, "1,0,-.4")
  );
}

export function hammer(): Part {
  const [hand, line] = ["-.2,1.22,.4", "1,.5,0"];
  const woman = person("joy", { face: "absorbed", top: "#e9dfc8" })
    .trunk({ bend: 12 })
    .look(".05,1.1,.42")
    .hold("right", hand, line, { elbow: "-1,-.3,-.5" })
    .press("left", ".22,1.1,.39", "0,-1,0");
  return scene(
    { ...AT_COUNTER, around: 0 },
    woman,
    counter(),
    boards("-.3,1.04,.36 .36,1.085,.48", "#e6c48e"),
    rods(".06,1.08,.42 .06,1.17,.42", 0.005, iron),
    rods(".06,1.17,.42 .06,1.175,.42", 0.013, iron),
    laid(borrowed(clawHammer(), 0.085, "-2.8,0,0"), hand, line),
    ripples(0.08, 20).at(0.02, 1.31, 0.42)
  );
}

export function saw(): Part {
  const [hand, line] = ["-.2,.98,.24", "0,-.6,.8"];
  const man = person("ken", { face: "absorbed", outfit: "shirt" })
    .trunk({ hips: "0,.88,-.12", lean: 28, bend: 16 })
    .stand(0.14, 0.12, -0.3)
    .look("-.2,.7,.55")
    .hold("right", hand, "0,.8,.6", { elbow: "-.3,.5,-1" })
    .press("left", ".12,.78,.48", "0,-1,0");
  const trestle = group(
    boards("-.04,.66,.25 .04,.72,.8", "#a97c48"),
    rods("0,.68,.3 0,0,.2; 0,.68,.75 0,0,.85", 0.025, matte("#a97c48"))
  );
  return scene(
    { around: -62, above: 16, from: 0.45 },
    man,
    boards("-.55,.72,.42 .75,.765,.62", "#e6c48e"),
    [0, 0.6].map((x) => trestle.clone().at(x)),
    laid(borrowed(handsaw(), 0.15, "-.92,0,0"), hand, line),
    specks(70, 0.005, ".04,.14,.05", matte("#d9b578")).at(-0.22, 0.6, 0.55)
  );
}
