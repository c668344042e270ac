/** Lists the Sweet Home 3D models that the pictures use, for the app's About screen. */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { PICTURES } from "../paths";
import { readCatalog } from "./catalog";

const CODE = join(import.meta.dirname, "..");

const code = readdirSync(CODE, { recursive: true, encoding: "utf8" })
  .filter((file) => file.endsWith(".ts") && !file.startsWith("furniture"))
  .map((file) => readFileSync(join(CODE, file), "utf8"))
  .join("");

const credits = readCatalog()
  .filter(({ id }) => code.includes(`"${id}"`))
  .map(({ title, author, license }) => ({ title, author, license }))
  .toSorted((first, second) => first.title.localeCompare(second.title, "en"));

writeFileSync(join(PICTURES, "../modelCredits.json"), `${JSON.stringify(credits, null, 2)}\n`);
console.log(`Credited ${credits.length} models.`);
