import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

import * as v from "valibot";

import { readBank } from "../../content/bank";
import { positiveInteger } from "../../therapy/schemas";
import { LANGUAGES } from "../../therapy/vocabulary";
import { ROLES } from "./catalog";
import { CONTENT } from "./paths";
import { restoreClips } from "./store";

const count = v.pipe(v.string(), v.toNumber(), positiveInteger);
const optionsSchema = v.object({
  language: v.optional(v.picklist(LANGUAGES), "en"),
  jobs: v.optional(count, String(availableParallelism())),
  alone: v.optional(count),
  rounds: v.optional(count),
  check: v.optional(v.picklist(["packed", "single"]), "packed"),
  role: v.optional(v.array(v.picklist(ROLES)), ROLES),
});

/** Reads the options that the voice, listen and pack commands share, and opens their bank. */
export function startCommand() {
  // A slip in a YAML file is the usual failure, and a stack trace would bury its message.
  process.on("uncaughtException", (error) => {
    console.error(v.isValiError(error) ? v.summarize(error.issues) : error.message);
    process.exit(1);
  });
  const { values } = parseArgs({
    options: {
      language: { type: "string" },
      jobs: { type: "string" },
      alone: { type: "string" },
      rounds: { type: "string" },
      check: { type: "string" },
      role: { type: "string", multiple: true },
    },
  });
  const { language, jobs, role, ...listening } = v.parse(optionsSchema, values);
  restoreClips(language);
  return { bank: readBank(CONTENT, language), jobs, roles: role, ...listening };
}

/** Returns a function to call as steps are done. It prints a line every ten seconds. */
export function showProgress(task: string, total: number) {
  const started = Date.now();
  let printed = started;
  let done = 0;
  return (steps = 1) => {
    done += steps;
    if (done < total && Date.now() - printed < 10_000) {
      return;
    }
    printed = Date.now();
    const minutesLeft = Math.ceil((((printed - started) / done) * (total - done)) / 60_000);
    console.log(`${task}: ${done} of ${total}, ${minutesLeft} min left`);
  };
}
