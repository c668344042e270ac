import type { ColorRepresentation } from "three";

import type { Point, Surface } from "../kit";
import type { Expression, EXPRESSIONS } from "./expressions";
import type { Item } from "./wardrobe";

/** A colour dyes a garment and keeps its folds. A surface replaces its material. */
export type Cloth = string | Surface;

export interface Looks {
  sex: "female" | "male";
  ancestry: "african" | "asian" | "caucasian";
  /** In years, from 25 to 90. */
  age: number;
  hair?: Item;
  hairColor?: string;
  eyes?: "brown" | "brownlight" | "blue" | "green" | "grey";
  face?: keyof typeof EXPRESSIONS | Expression;
  /** Multiplies the skin's colour, by place from between the eyes: a flush, a pallor. */
  tint?: (at: Point) => ColorRepresentation;
  outfit: Item;
  top?: Cloth;
  bottom?: Cloth;
  /** Cuts the trousers off at this height. */
  hem?: number;
  shoes?: Item;
  /** Rounds of smoothing for the skin: 2 for a close-up of one feature. */
  detail?: number;
}

export const CAST = {
  sam: {
    sex: "male",
    ancestry: "african",
    age: 36,
    hair: "croppedHair",
    outfit: "tee",
    top: "#c4432f",
    shoes: "sneakers",
  },
  tom: {
    sex: "male",
    ancestry: "caucasian",
    age: 48,
    hair: "tousledHair",
    outfit: "shirt",
    top: "#6d9bd0",
    shoes: "brownShoes",
  },
  ken: {
    sex: "male",
    ancestry: "asian",
    age: 42,
    hair: "shortHair",
    outfit: "sweater",
    top: "#3f7d55",
    shoes: "brownShoes",
  },
  walter: {
    sex: "male",
    ancestry: "caucasian",
    age: 70,
    hair: "tousledHair",
    hairColor: "#a9a7a3",
    eyes: "grey",
    outfit: "shirt",
    top: "#9c3f3a",
    bottom: "#9a8868",
    shoes: "brownShoes",
  },
  ann: {
    sex: "female",
    ancestry: "caucasian",
    age: 38,
    hair: "ponytail",
    eyes: "blue",
    outfit: "shirt",
    top: "#2f8f8c",
    shoes: "brownShoes",
  },
  mei: {
    sex: "female",
    ancestry: "asian",
    age: 36,
    hair: "ponytail",
    hairColor: "#26201e",
    outfit: "sweater",
    top: "#c2527a",
    shoes: "sneakers",
  },
  joy: {
    sex: "female",
    ancestry: "african",
    age: 42,
    hair: "afro",
    outfit: "tee",
    top: "#e2a826",
    shoes: "sneakers",
  },
  ruth: {
    sex: "female",
    ancestry: "caucasian",
    age: 66,
    hair: "afro",
    hairColor: "#fffcf6",
    eyes: "green",
    outfit: "looseShirt",
    top: "#7a5fb0",
    shoes: "blackShoes",
  },
} satisfies Record<string, Looks>;
