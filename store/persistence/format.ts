import { attempt } from "es-toolkit/util/attempt";
import * as v from "valibot";

import { integer } from "../../therapy/schemas";

/** Every stored record and report carries this. docs/storage.md says how to raise it. */
const FORMAT_VERSION = 2;

export class NewerFormatError extends Error {}

const envelopeSchema = v.object({ version: integer, value: v.unknown() });

export const encode = (value: unknown): string =>
  JSON.stringify({ version: FORMAT_VERSION, value });

/** Undefined if the text is missing or damaged. Throws if a later release wrote it. */
export function decode<Value>(
  schema: v.GenericSchema<unknown, Value>,
  text: string | null | undefined
): Value | undefined {
  const [, envelope] = attempt(() => v.parse(envelopeSchema, JSON.parse(text ?? "")));
  if (envelope && envelope.version > FORMAT_VERSION) {
    throw new NewerFormatError();
  }
  const checked = envelope && v.safeParse(schema, envelope.value);
  return checked?.success ? checked.output : undefined;
}
