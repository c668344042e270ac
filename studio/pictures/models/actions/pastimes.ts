import {
  ball,
  box,
  carve,
  fabric,
  glazed,
  group,
  leather,
  loft,
  matte,
  metal,
  type Part,
  part,
  plastic,
  point,
  sheet,
  slab,
  svg,
  times,
  tube,
  wood,
} from "../../kit";
import { person, scene, spot } from "../../people";
import { boxes, drawn, rods } from "../../props/assembly";
import { boards } from "../../props/joinery";
import { stroke } from "../../props/marks";
import {
  borrowed,
  counter,
  COUNTER_HEIGHT,
  FOAM,
  laid,
  lake,
  SKY,
  specks,
} from "../../props/staging";
import { fish as wholeFish } from "../animals/fish";
import { yarn } from "../leisure/crafts";
import { laptop } from "../office/computers";
import { pencil } from "../office/stationery";
import { scissors } from "../office/supplies";

export function read(): Part {
  const woman = person("ruth", { face: "absorbed" })
    .head(16)
    .arms(".165,1.27,.35", { by: "palm", palm: "-.5,.5,-.7", fingers: "-.35,.7,.8" });
  const text = svg(
    100,
    140,
    `<rect width="100" height="140" fill="#f7f2e4"/>${drawn(17, (line) => `<path d="M12,${14 + line * 7}H88" stroke="#444" stroke-width="2" stroke-dasharray="${5 + (line % 4)} 2 11 2 4 2"/>`)}`
  );
  const half = group(
    part(box(0.17, 0.24, 0.006), leather("#a3262a", 300)),
    part(box(0.16, 0.228, 0.018), { print: text, roughness: 0.9 }).at(-0.003, 0, -0.012)
  );
  return scene(
    { around: -88, above: 16, from: 1.08 },
    woman,
    half.at(0.085).turn(0, 18).paired().turn(38).at(0, 1.33, 0.39)
  );
}

export function write(): Part {
  const [nib, line] = [point(-0.04, COUNTER_HEIGHT + 0.003, 0.39), spot("-.5,.8,-.3").normalize()];
  const man = person("walter", { face: "absorbed", top: "#4d6f96" })
    .trunk({ hips: "0,.82,0", bend: 18 })
    .head(-4)
    .arm("right", nib.clone().addScaledVector(line, 0.04), {
      by: "pinch",
      grip: "pinch",
      fingers: ".2,0,1",
      palm: "1,-.8,0",
      elbow: "-1,-.2,-.3",
    })
    .press("left", ".16,1.05,.34", "0,-1,0", { elbow: "1,-.2,-.3" });
  const handwriting = times(5, (row) => {
    const loops = times(row === 4 ? 60 : 100, (step) =>
      point(
        step * 0.002 - 0.15 + Math.sin(step * 1.1) * 0.003,
        0,
        Math.cos(step * 1.1) * (0.005 + 0.003 * Math.sin(step * 0.37 + row * 2))
      )
    );
    return part(tube(loops, 0.001, 240, 4), matte("#22335c")).at(0, nib.y, 0.51 - row * 0.03);
  });
  return scene(
    { around: 14, above: 26, at: "0,1.27,.32", radius: 0.38 },
    man,
    counter(),
    boxes("-.18,1.04,.24 .09,1.042,.55", matte("#fff")),
    group(handwriting).size(-1, 1, 1).at(-0.085),
    laid(borrowed(pencil(), 0.045), nib, line)
  );
}

export function type(): Part {
  const woman = person("joy", { face: "absorbed" })
    .trunk({ hips: "0,.86,0", bend: 8 })
    .head(6)
    .press("left", ".08,1.11,.36", "0,-1,0", { grip: "relaxed" })
    .press("right", "-.08,1.125,.35", "0,-1,0", { grip: "relaxed" });
  return scene(
    { around: -112, above: 22, at: "0,1.33,.28", radius: 0.43 },
    woman,
    counter(),
    borrowed(laptop(), 0.12).turn(0, 180).at(0, 1.05, 0.42)
  );
}

export function cut(): Part {
  const man = person("tom", { face: "absorbed", top: "#e9dfc8" })
    .head(14)
    .arm("right", "-.13,1.28,.33", {
      by: "handle",
      grip: "cup",
      fingers: "1,.1,.3",
      palm: "0,0,-1",
      elbow: "-1,-.6,0",
    })
    .arm("left", ".17,1.24,.35", { by: "pinch", grip: "pinch", palm: "-.5,0,-1" });
  const paper = part(
    slab("M0,-.11H.22V.13H0L-.005,.025L.08,0L-.005,-.012Z", 0.001),
    matte("#1f6b46")
  );
  return scene(
    { above: 10, from: 1.1 },
    man,
    paper.at(-0.02, 1.29, 0.35),
    borrowed(scissors(), 0.055).at(-0.03, 1.29, 0.36)
  );
}

export function knit(): Part {
  const woman = person("ruth", { face: "absorbed", top: "#dcd5c6" })
    .head(16)
    .arms(".11,1.27,.32", { by: "handle", grip: "closed", thumb: "-1,.55,0", radius: 0.005 });
  const stitches = svg(
    140,
    200,
    `<pattern id="stitch" width="10" height="8" patternUnits="userSpaceOnUse"><rect width="10" height="8" fill="#7d1628"/><path d="M1.5,0L4,7M8.5,0L6,7" stroke="#d63a54" stroke-width="3.4"/></pattern><rect width="140" height="200" fill="url(#stitch)"/>`
  );
  const scarf = sheet(
    (across, along) =>
      point(
        (across - 0.5) * (0.18 - along ** 3 * 0.06),
        1.05 + along * (0.28 - Math.abs(across - 0.5) * 0.06),
        0.335 + Math.sin(across * 9) * 0.006
      ),
    16
  );
  return scene(
    { around: -8, at: ".04,1.4,.25", radius: 0.43 },
    woman,
    part(scarf, { print: stitches, roughness: 1 }),
    group(
      rods("-.09,1.38,.325 .27,1.18,.32", 0.005, metal("#4c7fb5")),
      part(ball(0.011), plastic("#333")).at(0.27, 1.18, 0.32)
    ).paired(),
    counter(),
    yarn().fit(0.17).at(0.25, COUNTER_HEIGHT, 0.46),
    part(tube(".01,1.33,.335 .1,1.2,.38 .16,1.06,.42 .24,1.09,.42", 0.003), fabric("#c22a44"))
  );
}

export function fish(): Part {
  const man = person("walter", { face: "happy" })
    .trunk({ hips: "0,.9,0", lean: -4 })
    .stand(0.13, 0.15, -0.12)
    .hold("right", "-.05,1.05,.22", "0,1,1")
    .hold("left", "-.05,1.22,.38", "0,1,1");
  return scene(
    { around: -72, above: 10, at: "0,.9,.65", radius: 1.12, sky: SKY },
    man,
    lake(-0.15),
    times(7, (plank) => boards("-.5,-.05,0 .5,0,.2", "#a58257").at(0, 0, 0.25 - plank * 0.21)),
    part(
      tube(
        "-.05,.95,.12 -.05,1.4,.55 -.05,1.78,1.05 -.05,1.8,1.45",
        (along) => 0.016 - along * 0.01
      ),
      plastic("#22262e")
    ),
    part(ball(0.03, 0.05, 0.05), metal("#777")).at(-0.05, 1.08, 0.34),
    rods("-.05,1.8,1.45 -.05,.75,1.45", 0.003, matte("#333")),
    wholeFish().fit(0.5).at(0, -0.12).turn(0, 0, 90).turn(0, -80).at(-0.05, 0.55, 1.45),
    specks(60, 0.018, ".2,.25,.2", FOAM).at(0, -0.05, 1.45)
  );
}

export function juggle(): Part {
  const man = person("sam", { face: "pleasant", top: "#e9dfc8" })
    .head(-18)
    .arm("left", ".3,1.22,.25", { grip: "relaxed", palm: "0,1,0" })
    .arm("right", "-.3,1.3,.25", { grip: "spread", palm: "0,1,0" });
  const onArc = (share: number) =>
    point(Math.cos(share * Math.PI) * 0.34, 1.3 + Math.sin(share * Math.PI) * 0.62, 0.32);
  const balls = ["#d8322a", "#2470c9", "#f2bd1d", "#2f9e4f", "#ee7a1a"].map((color, index) =>
    part(ball(0.045), plastic(color)).at(onArc([0, 0.19, 0.45, 0.72, 0.9][index]))
  );
  const paths = [0.06, 0.27, 0.55, 0.77].map((start) =>
    stroke(
      times(4, (step) => onArc(start + step * 0.027)),
      0.004
    )
  );
  return scene({ from: 1.08, above: 4 }, man, balls, paths);
}

export function row(): Part {
  const man = person("ken", { top: "#d08a34" })
    .trunk({ hips: "0,.3,0", lean: -12, bend: 8 })
    .legs(".14,.14,.68")
    .arms(".24,.62,.28", { by: "handle", grip: "closed", thumb: "-1,.45,0" });
  const hull = loft(
    "-1.5,.38,.02,.02 -1.1,.36,.36,.36 -.2,.34,.44,.6 .7,.34,.42,.56 1.1,.34,.36,.45",
    2.6,
    40
  );
  const boat = part(
    carve(
      hull,
      hull.clone().scale(0.95, 0.9, 0.92).translate(0, 0.12, 0),
      box(4, 1, 2).translate(0, 0.86, 0)
    ),
    glazed("#f0ece2")
  );
  const oar = group(
    rods("-.1,0 1.2,0", 0.022, wood()),
    boxes("1.05,-.08,-.01 1.55,.08,.01", wood(), 0.01)
  );
  return scene(
    { around: -42, above: 32, at: "-.15,.35,0", radius: 1.25, sky: SKY },
    man,
    lake(0),
    boat.turn(0, -90),
    boards("-.55,.18,-.15 .55,.22,.12; -.4,.24,-1 .4,.28,-.8", "#b9834a"),
    laid(oar, ".24,.62,.28", "1,-.43,-.1").paired()
  );
}
