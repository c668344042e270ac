import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { digest } from "../../content/lines";
import { CACHE, writeWhole } from "./paths";
import { clipFile } from "./store";

const verdictSchema = z.object({ missed: z.array(z.string()), rounds: z.int() });
type Verdict = z.infer<typeof verdictSchema>;

/** A verdict is filed under the clip's bytes, so a clip that is made again is heard again. */
const verdictFile = (key: string) =>
  path.join(CACHE, "verdicts", `${key}-${digest(readFileSync(clipFile(key)))}.json`);

export function readVerdict(key: string): Verdict | undefined {
  const file = verdictFile(key);
  return existsSync(file) ? verdictSchema.parse(JSON.parse(readFileSync(file, "utf8"))) : undefined;
}

export const writeVerdict = (key: string, verdict: Verdict) =>
  writeWhole(verdictFile(key), JSON.stringify(verdict));
