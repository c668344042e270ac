import { z } from "zod";

import { SETUP_PARTS, setupSchema } from "./setup";
import { typedText } from "./text";

export const NAME_LIMIT = 40;
export const nameSchema = typedText(NAME_LIMIT).min(1, "required");

export const clientSchema = z.object({ id: z.string(), name: z.string(), createdAt: z.string() });
export type Client = z.infer<typeof clientSchema>;

/** What a therapist has set up for one client. */
export const planSchema = z.object({
  setups: z.partialRecord(z.enum(SETUP_PARTS), setupSchema),
  wordList: z.array(z.string()),
});
export type Plan = z.infer<typeof planSchema>;

/** Null stands for "No client", which has a plan and reports like anyone else. */
export type ClientId = string | null;

export const clientKey = (clientId: ClientId): string => clientId ?? "none";
