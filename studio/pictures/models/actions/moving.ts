import {
  box,
  ease,
  fabric,
  glazed,
  group,
  leather,
  matte,
  noise,
  type Part,
  part,
  plastic,
  point,
  puffed,
  sheet,
  slab,
  steel,
} from "../../kit";
import { person, plain, scene, spot } from "../../people";
import { boxes, rods } from "../../props/assembly";
import { boards } from "../../props/joinery";
import { ripples, stroke, trail } from "../../props/marks";
import { borrowed, striding, WATER } from "../../props/staging";
import { chair } from "../home/seating";
import { ladder } from "../tools/equipment";
import { bicycle } from "../transport/cycles";
import { steeringWheel } from "../transport/roadside";

const mat = (color: string): Part => part(box(1.1, 0.012, 0.7), matte(color)).at(0, 0, 0.12);

export function run(): Part {
  const man = person("sam", { hem: 0.62, bottom: "#2b3550" })
    .trunk({ lean: 12, twist: -12 })
    .head(-10, 8)
    .leg("right", "-.09,.24,.36", { pitch: -5 })
    .leg("left", ".09,.56,-.6", { pitch: 105, toes: 15, knee: "0,-1,1" })
    .arm("left", ".16,1.3,.42", { elbow: ".2,-1,0", grip: "fist" })
    .arm("right", "-.24,1.06,-.07", { elbow: "-.1,.3,-1", grip: "fist" });
  return scene({ around: -75 }, man, trail(0.45, 180, 0.09).turn(0, -90).at(0, 1.25, -0.3));
}

export function walk(): Part {
  const woman = striding(person("ruth"))
    .arm("left", ".21,.94,.24", { elbow: "0,0,-1" })
    .arm("right", "-.23,.9,-.13", { elbow: "0,0,-1" });
  return scene({ around: -72 }, woman);
}

export function jump(): Part {
  const woman = person("mei", { top: plain("#c2527a"), face: "happy", outfit: "tee" })
    .trunk({ hips: "0,1.05,0", bend: -6 })
    .legs(".17,.66,-.28", { pitch: 100, knee: ".2,-.3,1" })
    .arms(".46,1.88,.1", { grip: "spread", palm: "0,0,1", elbow: "1,-1,0" });
  return scene({ around: -38 }, woman, trail(0.36, 270, 0.12).turn(0, -38).at(0, 0.36, -0.1));
}

export function sit(): Part {
  const man = person("walter")
    .trunk({ hips: "0,.55,-.04", lean: -6, bend: 8 })
    .stand(0.12, 0.4, 0.36)
    .arms(".13,.63,.24", { by: "palm", palm: "0,-1,0" });
  return scene({ around: -55 }, man, chair().fit(0.95));
}

export function kneel(): Part {
  const man = person("ken")
    .trunk({ hips: "0,.47,0" })
    .leg("right", "-.1,.17,-.45", { knee: "0,-1,.5", pitch: 85, toes: 60 })
    .leg("left", ".12,.09,.42", { knee: "0,1,1" })
    .press("left", ".13,.58,.3", "0,-1,0");
  return scene({ around: -70 }, man);
}

export function crawl(): Part {
  const woman = person("joy")
    .trunk({ hips: "0,.47,0", lean: 80 })
    .head(-55, -10)
    .leg("right", "-.11,.1,-.58", { knee: "0,-1,.3", pitch: 155 })
    .leg("left", ".11,.1,-.25", { knee: "0,-1,1", pitch: 155 })
    .press("right", "-.18,.01,.66", "0,-1,0", { fingers: "0,0,1" })
    .press("left", ".18,.01,.42", "0,-1,0", { fingers: "0,0,1" });
  return scene({ around: -72 }, woman, trail(0.3, 180, 0.07).turn(0, -90).at(0, 0.45, -0.3));
}

export function climb(): Part {
  const man = person("tom")
    .trunk({ hips: "0,1.24,-.72", lean: 18 })
    .head(-30)
    .leg("left", ".11,.42,-.57")
    .leg("right", "-.11,.76,-.49")
    .hold("left", ".28,1.85,-.11", "0,1,.27")
    .hold("right", "-.3,1.55,-.19", "0,1,.27");
  return scene({ around: -108 }, man, borrowed(ladder(), 0.5).turn(0, 180).at(0, 2));
}

export function fall(): Part {
  const man = person("ken", { face: "surprised", top: plain("#d08a34") })
    .trunk({ hips: "0,.58,0", lean: -52, bend: 10 })
    .head(18, -30)
    .leg("right", "-.12,.78,.76", { pitch: -70, knee: "0,1,0" })
    .leg("left", ".12,.13,.58", { pitch: -35, knee: "0,1,1" })
    .arm("right", "-.4,.68,-.68", { grip: "spread", palm: "0,-1,0", elbow: "0,1,-1" })
    .arm("left", ".35,1.33,-.15", { grip: "spread", palm: "-1,0,1", elbow: "1,0,1" });
  const puddle = part(
    puffed("M-.3,0C-.4,.4 0,.2 .1,.4C.5,.4 .2,.1 .35,-.1C.3,-.5 -.3,-.5 -.3,0Z", 0.01, 6, 30),
    WATER
  );
  return scene(
    { around: -72, above: 14 },
    man,
    puddle.turn(-90).at(0, 0, 0.55),
    ripples(0.26, 50).turn(0, -90).at(0, 0.95, 0)
  );
}

export function stretch(): Part {
  const woman = person("ann", {
    top: plain("#2f8f8c"),
    outfit: "tee",
    bottom: "#33363f",
    shoes: "sneakers",
  })
    .trunk({ hips: ".05,.87,0", roll: 8, sway: 32 })
    .stand(0.3)
    .arm("left", "-.42,1.76,.05", { grip: "flat", elbow: "1,1,0", palm: "0,-1,0" })
    .press("right", "-.14,.92,.06", "1,0,-.3", { elbow: "-1,0,-.3", fingers: ".3,-.6,1" });
  return scene({}, woman, mat("#8664b0"));
}

export function sleep(): Part {
  const man = person("walter", { face: "asleep", outfit: "sweater", top: "#c9d3e2" })
    .trunk({ hips: "0,.56,0", lean: -90, bend: 12 })
    .head(10, -48)
    .legs(".1,.5,.8", { pitch: 0, knee: "0,1,0" })
    .arms(".2,.54,0");
  const duvet = sheet((across, along) => {
    const at = point((across - 0.5) * 1.1, 0, 1.1 - along * 1.34);
    const aside = Math.abs(at.x);
    return at.setY(
      0.36 + 0.19 * ease(aside, 0.56, 0.46) + 0.22 * ease(aside, 0.46, 0.08) + noise(at, 6) * 0.014
    );
  });
  const snores = [0.04, 0.055, 0.075].map((size) =>
    stroke("0,1 .5,1 .95,1 1,1 .5,.5 0,0 .05,0 .5,0 1,0", 0.09)
      .size(size)
      .at(size * 4, size * 2.5)
      .turn(0, -60)
      .at(0, 0.76, -0.72)
  );
  return scene(
    { around: -60, above: 28, at: "0,.72,-.5", radius: 0.5 },
    man,
    part(duvet, fabric("#6b8bbb", 200)),
    boxes("-.48,.3,-1 .48,.5,1.1; -.33,.48,-.95 .33,.62,-.53", matte("#f4f4f6"), 0.07),
    boards("-.52,0,-1.05 .52,.82,-1; -.5,.15,-1 .5,.32,1.1", "#b98a58"),
    snores
  );
}

export function meditate(): Part {
  const woman = person("joy", {
    face: "asleep",
    top: plain("#c98a9b"),
    bottom: "#56606e",
    shoes: undefined,
  })
    .trunk({ hips: "0,.13,0" })
    .leg("left", "-.08,.12,.36", { knee: "1,.25,.4", out: -80, pitch: 20 })
    .leg("right", ".08,.11,.22", { knee: "-1,.25,.6", out: -80, pitch: 20 })
    .arms(".35,.28,.24", { grip: "pinch", palm: "0,1,0", fingers: "1,0,.7" });
  return scene({ above: 12 }, woman, mat("#4f9a94"));
}

export function drive(): Part {
  const woman = person("ann", { top: "#c4432f" })
    .trunk({ hips: "0,.5,0", lean: -10, bend: 8 })
    .legs(".12,.3,.7")
    .arms(".16,.99,.46", { by: "handle", grip: "closed", thumb: "-.5,1,.3" });
  const [paint, trim] = [glazed("#5d9bd3"), plastic("#6b6d73")];
  const wheel = borrowed(steeringWheel(), 0.135).turn(0, 180);
  const side = part(slab("M-.9,.2V.72H-.305V.2Z", 0.08, 0.02), paint).add(
    part(slab("M-.26,.2V.72H.74V.2Z", 0.08, 0.02), paint)
  );
  const car = group(
    wheel.turn(20).at(0, 0.91, 0.43),
    group(
      side.turn(0, -90).at(0.75),
      boxes(".78,.62,-.2 .82,.65,-.05", steel, 0.012),
      boxes(".8,.77,.62 .98,.88,.69", paint, 0.03),
      rods(".73,.72,.8 .66,1.36,.45 0,1.38,.47", 0.028, paint),
      boxes(
        ".14,.3,-.3 .6,1.03,-.16; .26,1.06,-.3 .48,1.26,-.19; .14,.28,-.2 .6,.42,.35",
        leather("#b99a72", 200),
        0.05
      )
    )
      .paired()
      .at(-0.37),
    boxes("-1.08,.6,.62 .34,.84,.85", trim, 0.06),
    boxes("-1.16,.2,.77 .42,.78,2", paint, 0.1)
  );
  return scene({ around: 112, above: 10, at: "0,.98,.3", radius: 0.6 }, woman, car);
}

export function ride(): Part {
  const man = person("ken", { shoes: "sneakers" })
    .trunk({ hips: "0,1.04,-.28", lean: 28, bend: 16 })
    .head(-32)
    .leg("right", "-.14,.29,-.08", { pitch: 10 })
    .leg("left", ".14,.55,-.28", { pitch: 25 })
    .arms(".25,1.01,.32", { by: "handle", grip: "closed", thumb: "-1,0,.4" });
  return scene({ around: -72 }, man, borrowed(bicycle(), 0.5).turn(0, -90));
}

export function swing(): Part {
  const woman = person("mei", { face: "happy" })
    .trunk({ hips: "0,.1,0", lean: -8 })
    .head(14, -20)
    .legs(".09,-.15,.72", { pitch: -30, knee: "0,1,0" })
    .arms(".27,.55,.1", { by: "handle", grip: "fist", thumb: "0,1,0", elbow: ".4,-1,-.5" });
  const seat = group(
    woman.model(),
    boards("-.32,-.03,-.1 .32,.01,.2", "#b9834a"),
    rods(".27,0,.1 .27,1.6,.1", 0.011, matte("#8a6d42")).paired()
  );
  const stand = rods(
    "0,2.1,0 .8,2.1,0; .9,0,.8 .8,2.1,0; .9,0,-.8 .8,2.1,0",
    0.035,
    glazed("#2f6db3")
  ).paired();
  return scene(
    { around: -70, at: "0,1.3,.75", radius: 0.92 },
    seat.at(spot("0,-1.6,-.1")).turn(-32).at(0, 2.1),
    stand,
    trail(0.45, 195, 0.08).turn(0, -90).at(0, 0.62, 0.55)
  );
}
