import * as v from "valibot";

export const integer = v.pipe(v.number(), v.integer());
export const positiveInteger = v.pipe(integer, v.minValue(1));

/** A value for every one of the keys, where a record may leave any out. */
export const completeRecord = <Key extends string, Value extends v.GenericSchema>(
  keys: readonly Key[],
  value: Value
) => v.strictObject(v.entriesFromList(keys, value));
