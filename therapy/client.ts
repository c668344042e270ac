import * as v from "valibot";

import { SETUP_PARTS, setupSchema } from "./setup";
import { typedText } from "./text";

export const NAME_LIMIT = 40;
export const nameSchema = v.pipe(typedText(NAME_LIMIT), v.nonEmpty("required"));

export const clientSchema = v.object({ id: v.string(), name: v.string(), createdAt: v.string() });
export type Client = v.InferOutput<typeof clientSchema>;

/** What a therapist has set up for one client. */
export const planSchema = v.object({
  setups: v.record(v.picklist(SETUP_PARTS), setupSchema),
  wordList: v.array(v.string()),
});
export type Plan = v.InferOutput<typeof planSchema>;

/** Null stands for "No client", which has a plan and reports like anyone else. */
export type ClientId = string | null;

export const clientKey = (clientId: ClientId): string => clientId ?? "none";
