import { type Part, pointer } from "../../kit";
import { EXPRESSIONS, type Person, person, scene } from "../../people";
import { contrast, type Side } from "../../props/contrast";

// Both bodies turn by this much, so that one shoulder passes behind the other.
const TURNED = 24;

function faces(left: Person, right: Person, meant: Side): Part {
  const apart = 0.135;
  const level = (figure: Person, x: number): Part =>
    figure
      .head(0, -TURNED, 0)
      .model()
      .at(0, -figure.face("eyes").y)
      .turn(0, TURNED)
      .at(x - 0.02);
  return scene(
    { at: "0,.03,.08", radius: 0.27, above: 2 },
    level(left, -apart),
    level(right, apart),
    pointer(0.115).at(meant === "left" ? -apart : apart, 0.165, 0.08)
  );
}

const moods = (meant: Side): Part =>
  faces(
    person("mei", { face: "smiling", top: "#e2a826" }),
    person("mei", {
      face: { ...EXPRESSIONS.sad, mouthFrown: 1.4, browInnerUp: 1.5 },
      top: "#66778f",
    }),
    meant
  );
export const happy = (): Part => moods("left");
export const sad = (): Part => moods("right");

const ages = (meant: Side): Part =>
  faces(
    person("tom", { age: 25, face: "pleasant", outfit: "tee" }),
    person("walter", {
      age: 80,
      eyes: "brown",
      face: { ...EXPRESSIONS.pleasant, browOuterUp: 0.6 },
      hairColor: "#e4e2de",
    }),
    meant
  );
export const young = (): Part => ages("left");
export const old = (): Part => ages("right");

export const tall = (): Part =>
  contrast(
    person("tom").stand().model().size(0.9, 0.84, 0.9),
    person("ken").stand().model().size(1.06, 1.2, 1.06),
    "right",
    5
  );
