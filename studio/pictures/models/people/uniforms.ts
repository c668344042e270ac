import {
  ball,
  brass,
  fabric,
  glazed,
  gold,
  group,
  lathe,
  matte,
  type Part,
  part,
  rubber,
  slab,
  tube,
  turned,
} from "../../kit";
import { frontOf, patterned, person, scene } from "../../people";
import { boxes, rods } from "../../props/assembly";
import { buttons, worn } from "../../props/costume";
import { specks, WATER } from "../../props/staging";

const badge = (size: number): Part =>
  part(slab("M0,.6Q.2,.42 .45,.48Q.55,-.3 0,-.6Q-.55,-.3 -.45,.48Q-.2,.42 0,.6Z", 0.1), {
    ...gold,
    metalness: 0.5,
  }).size(size);

export function firefighter(): Part {
  const bands = "M-20,130H20M-22,98H22M27,120L39,132M-27,120L-39,132";
  const coat = patterned(
    "#2d2c2e",
    `<path d="${bands}" stroke="#e6e22e" stroke-width="7"/><path d="${bands}" stroke="#d5d8dc" stroke-width="2.4"/>`
  );
  const man = person("tom", { outfit: "jacket", top: coat, bottom: "#2d2c2e", hair: "croppedHair" })
    .hold("right", "-.12,1.06,.24", "1,.35,.1", { radius: 0.028, grip: "cup" })
    .hold("left", ".2,1.17,.28", "1,.35,.1", { radius: 0.028, grip: "cup" });
  const red = glazed("#cc1f1a");
  const helmet = worn(
    part(lathe(".1,0 .1,.04 .075,.095 0,.118"), red),
    part(lathe(".09,.012 .15,-.012 .15,-.018 .09,0"), red).at(0, 0, -0.025),
    [0, 60, 120].map((degrees) =>
      part(tube("-.1,.02 -.075,.097 0,.12 .075,.097 .1,.02", 0.006), red).turn(0, degrees)
    ),
    badge(0.075).at(0, 0.065, 0.103)
  );
  const hose = group(
    part(tube("-.42,.5,.1 -.33,.92,.2 -.12,1.06,.24 .24,1.185,.285", 0.03), matte("#c9372c")),
    rods(".23,1.18,.284 .29,1.2,.29", 0.036, brass),
    rods(".28,1.198,.29 .39,1.237,.3", 0.022, brass)
  );
  const jet = group(
    part(
      tube(".39,1.237,.3 .6,1.31,.32 .9,1.37,.35", (along) => 0.014 + along * 0.04),
      WATER
    ),
    specks(80, 0.006, ".18,.07,.03", WATER).turn(0, 0, 18).at(0.58, 1.3, 0.32)
  );
  return scene({ above: 3, at: ".08,1.34,.1", radius: 0.52 }, man, man.onHead(helmet), hose, jet);
}

export function policeOfficer(): Part {
  const navy = "#243a66";
  const man = person("sam", { outfit: "shirt", top: navy, bottom: "#1a2238" }).arms(".17,1,.06", {
    by: "palm",
    palm: "-1,0,-.3",
    fingers: "-.4,-.5,1",
    elbow: "1,0,-.4",
  });
  const model = man.model();
  const cap = worn(
    part(turned(".092,-.005 .094,.035 .125,.07 .12,.082 0,.09", 0.008), fabric(navy, 200)),
    part(turned(".096,-.005 .097,.026 .09,.027", 0.002), rubber),
    part(ball(0.085, 0.005, 0.07), glazed("#111"))
      .turn(20)
      .at(0, -0.004, 0.075),
    badge(0.042).turn(15).at(0, 0.048, 0.115)
  );
  const radio = group(
    boxes("-.02,-.03,0 .02,.03,.025", rubber, 0.008),
    rods(".01,0,.01 .01,.075,.01", 0.004, rubber)
  );
  const pockets = [-0.09, 0.09].map((aside) =>
    boxes("-.045,-.015,0 .045,.015,.008", matte("#1a2b50"))
      .turn(0, aside * 150)
      .at(frontOf(model, `${aside},1.3`))
  );
  return scene(
    { around: -8, above: 2, from: 0.95 },
    model,
    man.onHead(cap),
    badge(0.06)
      .turn(-15)
      .at(frontOf(model, ".09,1.365", 0.01)),
    radio.at(frontOf(model, "-.11,1.41")),
    pockets,
    buttons(model, 0, gold, 0.006)
  );
}
