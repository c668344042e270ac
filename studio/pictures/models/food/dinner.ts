import {
  cylinder,
  ease,
  group,
  lathe,
  matte,
  mix,
  noise,
  type Part,
  part,
  pick,
  plastic,
  point,
  random,
  ring,
  sheet,
  times,
  tube,
  TURN,
  warp,
} from "../../kit";
import { cucumberSlice, tomatoSlice } from "../../props/cutProduce";
import { arranged, bearing, block, fromAxis, heap, polar, pool } from "../../props/foodShapes";
import { organic, sauce, tomatoSauce } from "../../props/foodSurfaces";
import { basil, foliage, lettuceFrill, strewn, veined } from "../../props/greenery";
import {
  BLUE_CHINA,
  bowlful,
  butterPat,
  dippedSpoon,
  inBowl,
  onPlate,
  WHITE_CHINA,
} from "../../props/serving";
import { chunk, kidneyShape, riceGrain, shred } from "../../props/toppings";

const sauceTopping = (radius: number): Part =>
  group(
    part(
      warp(pool(radius, 0.24, 0.4), (at) => at.setY(at.y - fromAxis(at) ** 2 * 0.36)),
      tomatoSauce()
    ),
    strewn("#f9efcf", 60, radius * 0.55, 0.06, 0.025).at(0, 0.11),
    basil(0.48).at(0, 0.15)
  );

export function spaghetti(): Part {
  const strands = times(150, () => {
    const [centre, radius, start, lift] = [
      polar(random(0, 0.55), random(0, TURN)),
      random(0.45, 1.1),
      random(0, TURN),
      random(0, 0.14),
    ];
    const path = times(10, (step) => {
      const at = polar(radius + random(-0.05, 0.05), start + step * 0.45).add(centre);
      return at.setY(Math.max(0.06, 0.72 - at.lengthSq() * 0.3) + lift * Math.sin(step * 0.35));
    });
    return part(tube(path, 0.03, 40, 6), plastic(pick(["#f3d078", "#ecc160"])));
  });
  return onPlate(
    2.1,
    group(
      part(lathe("1.4,0 .8,.45 0,.65"), matte("#d9ac4c")),
      strands,
      sauceTopping(0.75).at(0, 0.88)
    )
  );
}

export function macaroni(): Part {
  const bend = sheet(
    (across, along) => {
      const [radius, turn] = along < 0.95 ? [0.085, (along / 0.9) * 2.5] : [0.05, 2.5];
      return polar(0.17 + Math.cos(across * TURN) * radius, turn, Math.sin(across * TURN) * radius);
    },
    12,
    10
  );
  const elbow = (): Part =>
    part(bend, { color: mix("#fbcb4c", "#f5ad28", random()), roughness: 0.28 }).at(-0.12);
  return inBowl(
    WHITE_CHINA,
    bowlful(0.36, sauce("#f2ab26")),
    heap(120, 1.25, 0.34, elbow, 50).at(0, 0.12),
    heap(55, 1.1, 0.36, elbow, 30).at(0, 0.27)
  );
}

export function lasagna(): Part {
  const noodle = warp(block(2.4, 0.07, 2, 0.03, 0.04), (at) =>
    at.setY(at.y + Math.sin(at.x * 13) * 0.04 * at.z ** 4 + Math.sin(at.z * 5) * 0.025)
  );
  const layers = times(3, (index) =>
    group(
      part(noodle, organic("#f5d885", "#ebc062", 0.35)),
      part(block(2.28, 0.24, 1.88, 0.1, 0.04), organic("#c23a12", "#5c200c", 0.3, 0.1, 7)).at(
        0,
        0.15
      ),
      part(block(2.26, 0.12, 1.86, 0.05, 0.06), organic("#fdf5dc", "#f5dfae", 0.4, 0.09, 4)).at(
        0,
        0.3
      )
    ).at(0, 0.08 + index * 0.38)
  );
  const top = part(block(2.42, 0.14, 2.02, 0.06, 0.03), {
    ...organic("#fff", "#fff", 0.3, 0.07, 3),
    color: (at) =>
      mix(
        mix("#f9df90", "#b3601a", ease(noise(at, 4), 0, 0.6)),
        "#c5380f",
        ease(noise(at, 1.8), -0.05, -0.35)
      ),
  });
  return onPlate(
    2.15,
    group(
      part(pool(1.45, 0.07), tomatoSauce()).at(0, 0.03),
      layers,
      top.at(0, 1.24),
      basil().at(0, 1.33)
    )
  ).seen({ around: 32, above: 26 });
}

export function ravioli(): Part {
  const pillow = warp(block(1.15, 0.05, 1.15, 0.02, 0.02), ({ x, y, z }) => {
    const [edge, along] = Math.abs(x) > Math.abs(z) ? [Math.abs(x), z] : [Math.abs(z), x];
    const crimp = Math.cos(along * 49) * ease(edge, 0.42, 0.57);
    return point(
      x * (1 + crimp * 0.04),
      y + ease((Math.hypot(x, z) + edge) / 2, 0.45, 0.08) ** 0.45 * 0.3 + crimp * 0.012,
      z * (1 + crimp * 0.04)
    );
  });
  const pieces = arranged(
    "-1,.2,-.5,20 .1,.2,-1.05,-10 1.1,.2,-.28,30 .66,.22,.92,-20 -.7,.22,.86,12 0,.5,0,40",
    () =>
      part(pillow, organic("#f7db8a", "#edc466", 0.35, 0.015)).turn(random(-5, 5), 0, random(-5, 5))
  );
  return onPlate(
    2.1,
    group(
      part(pool(1.62, 0.12, 0.1), tomatoSauce()).at(0, 0.07),
      pieces,
      strewn("#3a7a20", 60, 1.2, 0.2, 0.028).at(0, 0.46),
      basil(0.4).at(0, 0.82)
    )
  ).seen({ around: 0, above: 48 });
}

export function soup(): Part {
  const bits = [
    () => part(cylinder(0.15, 0.08), plastic("#f2761a")),
    () => chunk(0.2, "#f2dfae"),
    () => chunk(0.14, "#79ad38"),
    () => shred("#f7df94", 0.5, 0.045),
  ];
  return inBowl(
    WHITE_CHINA,
    bowlful(0, { ...sauce("#d98a22"), grain: { scale: 7, color: "#c4601a" } }),
    heap(46, 1.22, 0, () => pick(bits)(), 20).at(0, -0.015),
    strewn("#2f6f1c", 60, 1.15).at(0, 0.02),
    dippedSpoon()
  );
}

export function salad(): Part {
  const green = (): Part =>
    foliage(random(0.8, 1.1), 0.7, veined(pick(["#7fbf32", "#a9d44e", "#4a962a"]), "#d9ebaa"), 0.2)
      .at(0, -0.5)
      .turn(-80);
  const topping = (count: number, make: () => Part): Part =>
    heap(count, 1.1, 0.3, make, 20).at(0, 0.6);
  return inBowl(
    WHITE_CHINA,
    lettuceFrill(1.32).at(0, 0.12),
    lettuceFrill(1.42).at(0, 0.28),
    heap(70, 1.15, 0.3, green, 24).at(0, 0.38),
    topping(7, () => tomatoSlice().size(0.26)),
    topping(6, () => cucumberSlice().size(0.28)).turn(0, 65),
    topping(4, () => part(ring(0.27, 0.028), plastic("#a5508c"))).turn(0, 170),
    topping(8, () => chunk(0.18, "#ecc47c", "#c98a3a")).turn(0, 205)
  );
}

export const rice = (): Part =>
  inBowl(
    "#27466e",
    bowlful(0.72, matte("#f0ecdf")),
    heap(2600, 1.4, 0.7, () => riceGrain().at(0, random(0, 0.06)), 42).at(0, 0.06)
  ).seen({ around: 0, above: 28 });

export function beans(): Part {
  const bean = (): Part =>
    part(kidneyShape(12), { color: mix("#9c3018", "#6b1812", random()), roughness: 0.22 }).size(
      0.2
    );
  return inBowl(
    WHITE_CHINA,
    bowlful(0.3, sauce("#5c1a0e")),
    heap(105, 1.28, 0.3, bean, 28).at(0, 0.12),
    heap(45, 1.05, 0.3, bean, 25).at(0, 0.3)
  );
}

export function mashedPotatoes(): Part {
  const mound = part(lathe("1.27,-.1 1.22,.3 .9,.68 .62,.78 .4,.6 0,.52", 160), {
    ...organic("#fcf2cd", "#f5e4ab", 0.55),
    bump: (at) =>
      noise(at, 2.6) * 0.12 +
      Math.abs(Math.sin(bearing(at) * 3 + fromAxis(at) * 7 + noise(at, 1.5) * 2)) *
        0.08 *
        ease(fromAxis(at), 0.4, 0.7),
    grain: { scale: 16, relief: 0.55 },
  });
  const gravy = sauce("#8a4e1c");
  return inBowl(
    BLUE_CHINA,
    mound,
    part(pool(0.56, 0.1, 0.15), gravy).at(0, 0.73),
    part(
      tube("0,.7,.3 0,.8,.65 .02,.66,1 0,.35,1.26 0,.05,1.38", 0.09).scale(2.4, 1, 1),
      gravy
    ).turn(0, 28),
    butterPat().size(0.7).turn(8, 30).at(-0.05, 0.83),
    strewn("#3a801e", 30, 0.85, 0.08).at(0, 0.81)
  );
}
