import { attempt } from "es-toolkit";
import { z } from "zod";

/** Every stored record and report carries this. docs/storage.md says how to raise it. */
const FORMAT_VERSION = 2;

export class NewerFormatError extends Error {}

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

export const encode = (value: unknown): string =>
  JSON.stringify({ version: FORMAT_VERSION, value });

/** Undefined if the text is missing or damaged. Throws if a later release wrote it. */
export function decode<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined
): Value | undefined {
  const [, envelope] = attempt(() => envelopeSchema.parse(JSON.parse(text ?? "")));
  if (envelope && envelope.version > FORMAT_VERSION) {
    throw new NewerFormatError();
  }
  return envelope ? schema.safeParse(envelope.value).data : undefined;
}
