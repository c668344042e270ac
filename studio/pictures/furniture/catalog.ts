import { readFileSync } from "node:fs";
import { join } from "node:path";

const SOURCES = join(import.meta.dirname, "../../sources/furniture");

const LICENSES = {
  "BlendSwap-CC-0": "CC0",
  "BlendSwap-CC-BY": "CC BY 3.0",
  KatorLegaz: "CC BY 3.0 US",
  Scopia: "CC BY 3.0",
};

export interface Piece {
  /** The library's folder and the piece's name in it: "Scopia/crib". */
  id: string;
  title: string;
  author: string;
  license: string;
  file: string;
  /** Width, height and depth in metres. */
  size: number[];
  /** Stands the model upright and facing the front, as a 3 by 3 matrix in rows. */
  rotation: number[];
}

function readLibrary(library: string, license: string): Piece[] {
  const text = readFileSync(join(SOURCES, library, "PluginFurnitureCatalog.properties"), "latin1");
  const fields = new Map(
    [...text.matchAll(/^(\w+#\d+)=(.*)$/gm)].map(([, key, value]) => [key, value])
  );
  return [...text.matchAll(/^id#(\d+)=.*#(.*)$/gm)].map(([, number, name]) => {
    const field = (key: string): string => fields.get(`${key}#${number}`) ?? "";
    return {
      id: `${library}/${name}`,
      title: field("name"),
      author: field("creator"),
      license,
      file: join(SOURCES, library, field("model")),
      size: ["width", "height", "depth"].map((side) => Number(field(side)) / 100),
      rotation: (field("modelRotation") || "1 0 0 0 1 0 0 0 1").split(" ").map(Number),
    };
  });
}

export const readCatalog = (): Piece[] =>
  Object.entries(LICENSES).flatMap(([library, license]) => readLibrary(library, license));
