import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { parse } from "yaml";
import * as v from "valibot";

import { PHOTOS, PICTURES } from "./paths";

const creditsSchema = v.record(
  v.string(),
  v.strictObject({ author: v.string(), license: v.string(), source: v.string() })
);

/** Copies the photographs' credits to where the app's About screen reads them. */
export function writePhotoCredits(): void {
  const credits = v.parse(creditsSchema, parse(readFileSync(join(PHOTOS, "credits.yaml"), "utf8")));
  const listed = Object.entries(credits).map(([id, credit]) => ({
    title: id.slice(2).replaceAll("_", " "),
    ...credit,
  }));
  writeFileSync(join(PICTURES, "../photoCredits.json"), `${JSON.stringify(listed, null, 2)}\n`);
}
