import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import * as v from "valibot";

import { digest } from "../../content/lines";
import { integer } from "../../therapy/schemas";
import { CACHE, writeWhole } from "./paths";
import { clipFile } from "./store";

const verdictSchema = v.object({ missed: v.array(v.string()), rounds: integer });
type Verdict = v.InferOutput<typeof verdictSchema>;

/** A verdict is filed under the clip's bytes, so a clip that is made again is heard again. */
export function openVerdicts(check: string) {
  const fileOf = (key: string) =>
    path.join(CACHE, check, `${key}-${digest(readFileSync(clipFile(key)))}.json`);
  return {
    read(key: string): Verdict | undefined {
      const file = fileOf(key);
      return existsSync(file)
        ? v.parse(verdictSchema, JSON.parse(readFileSync(file, "utf8")))
        : undefined;
    },
    write: (key: string, verdict: Verdict) => writeWhole(fileOf(key), JSON.stringify(verdict)),
  };
}
