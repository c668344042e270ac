import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { parse } from "yaml";
import { z } from "zod";

import { PHOTOS, PICTURES } from "./paths";

const creditsSchema = z.record(
  z.string(),
  z.strictObject({ author: z.string(), license: z.string(), source: z.string() })
);

/** Copies the photographs' credits to where the app's About screen reads them. */
export function writePhotoCredits(): void {
  const credits = creditsSchema.parse(parse(readFileSync(join(PHOTOS, "credits.yaml"), "utf8")));
  const listed = Object.entries(credits).map(([id, credit]) => ({
    title: id.slice(2).replaceAll("_", " "),
    ...credit,
  }));
  writeFileSync(join(PICTURES, "../photoCredits.json"), `${JSON.stringify(listed, null, 2)}\n`);
}
