import {
  ball,
  ease,
  fabric,
  gold,
  group,
  leather,
  matte,
  overBall,
  type Part,
  part,
  point,
  puffed,
  sheet,
  times,
  tube,
} from "../../kit";
import { frontOf, patterned, person, scene } from "../../people";
import { hoop, rods } from "../../props/assembly";
import { brimmedHat, buttons, pleatedSkirt } from "../../props/costume";
import { borrowed, SKY } from "../../props/staging";
import { crown } from "../clothes/headwear";

/** Cloth that hangs in folds round the back, from `top` down to `bottom`. */
const drape = (top: number, bottom: number, radius: (down: number) => number) =>
  sheet(
    (across, down) => {
      const reach = radius(down) * (1 + Math.sin(across * 50) * 0.06 * down);
      return point()
        .setFromCylindricalCoords(
          reach,
          1.3 + across * (2 * Math.PI - 2.6),
          top + (bottom - top) * down
        )
        .multiply(point(1, 1, 0.8));
    },
    90,
    24
  );

export function king(): Part {
  const man = person("walter", { outfit: "sweater", top: "#4a2a7a", bottom: "#2a1c44" }).hold(
    "right",
    "-.24,1.16,.3",
    "0,1,0"
  );
  const model = man.model();
  const ermine = {
    ...matte("#fbf9f3"),
    grain: { scale: 45, color: "#111", cover: 0.12, relief: 0.4 },
  };
  const beard = man.coating(
    ({ x, y, z }) =>
      ease(y, -0.045, -0.075) *
        ease(y, -0.135, -0.115) *
        ease(z, -0.085, -0.05) *
        ease(Math.hypot(x / 2.2, y + 0.07), 0.008, 0.016) *
        0.014 -
      0.002,
    { ...matte("#cfcdc8"), grain: { scale: [500, 60, 500], color: "#85827e", relief: 1 } }
  );
  return scene(
    { around: -6, above: 3, from: 1 },
    model,
    beard,
    man.onHead(borrowed(crown(), 0.092).size(1, 1, 1.15).turn(-6).at(0, 0.06, -0.065)),
    part(
      drape(1.5, 0.5, (down) => 0.1 + 0.2 * Math.min(1, down * 8) ** 0.5 + down * 0.14),
      fabric("#a5142a", 200)
    ),
    part(
      tube("0,1.52,-.08 .12,1.48,.02 .14,1.36,.12 .14,1.1,.14 .16,.7,.14", 0.048),
      ermine
    ).paired(),
    buttons(model, 0, gold, 0.012),
    group(
      rods("0,-.2 0,.3; 0,.35 0,.42; -.022,.395 .022,.395", 0.01, gold),
      part(ball(0.036), gold).at(0, 0.32)
    ).at(-0.24, 1.16, 0.3)
  );
}

export function bride(): Part {
  const white = "#fdfcf8";
  const woman = person("ann", {
    outfit: "fittedTee",
    top: white,
    bottom: white,
    face: "happy",
    shoes: undefined,
  }).arms(".025,1.08,.25", { by: "handle", grip: "closed", thumb: "0,1,.2" });
  const gown = pleatedSkirt(".56,0 .46,.4 .32,.78 .21,1 .135,1.12", white);
  const veil = part(
    drape(1.79, 0.95, (down) => 0.03 + 0.36 * down ** 0.5),
    { ...matte("#fff"), emissive: "#fff", emissiveIntensity: 0.15 }
  );
  const roses = overBall(34, 0.085)
    .slice(0, 24)
    .map((place, index) =>
      part(ball(0.032, 0.032, 0.032, 12), {
        ...matte(index % 3 ? "#e8688a" : "#f7c6d0"),
        grain: { scale: 90, color: "#b83a5e", cover: 0.3, relief: 1 },
      }).at(place)
    );
  const bouquet = group(roses, part(ball(0.125, 0.03, 0.125), matte("#3f7a35")).at(0, -0.045))
    .turn(30)
    .at(0, 1.19, 0.29);
  const pearls = times(13, (_, share) =>
    part(ball(0.011), matte("#fff"))
      .at(0, 0.1)
      .turn(0, 0, share * 140 - 70)
      .at(0, 0.025, -0.045)
  );
  return scene(
    { around: -10, above: 4, from: 0.75, sky: SKY },
    woman,
    gown,
    veil.at(0, 0, 0.02),
    bouquet,
    woman.onHead(group(pearls))
  );
}

export function cowboy(): Part {
  const vest = patterned(
    "#8fb0d0",
    `<path d="M5,100L6,130L9,152H15L14.5,132L19,120V100ZM-5,100L-6,130L-9,152H-15L-14.5,132L-19,120V100Z" fill="#6b3d1e"/>`
  );
  const man = person("tom", { top: vest, hair: "croppedHair" })
    .hold("right", "-.34,1.22,.24", "1,0,0")
    .press("left", ".15,.98,.1", "-.6,0,-1", { elbow: "1,0,-.4", grip: "relaxed" });
  const model = man.model();
  const red = fabric("#c2272b", 200);
  const bandanna = group(
    part(puffed("M-.08,.04Q0,0 .08,.04L0,-.1Z", 0.025, 2, 20), red)
      .turn(-22)
      .at(frontOf(model, "0,1.45", 0.03)),
    hoop(0.072, 0.016, red).turn(-65).at(0, 1.505, 0.035)
  );
  const lasso = times(4, (loop) =>
    hoop(0.15 + loop * 0.008, 0.007, matte("#c9a565"))
      .at(0, -0.15)
      .turn(0, loop * 6, loop * 7 - 12)
      .at(-0.34, 1.22, 0.24)
  );
  return scene(
    { around: -8, above: 3, from: 0.82 },
    model,
    man.onHead(brimmedHat(leather("#8a5a30", 200), 0.085)),
    bandanna,
    lasso,
    part(ball(0.042, 0.03, 0.008), gold).at(frontOf(model, "0,.995", 0.004))
  );
}
