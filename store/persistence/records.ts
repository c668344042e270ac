import { union } from "es-toolkit/array/union";
import { noop } from "es-toolkit/function/noop";
import { escapeRegExp } from "es-toolkit/string/escapeRegExp";
import type { GenericSchema } from "valibot";

import type { Devices } from "../../device/devices";
import { clientSchema, planSchema } from "../../therapy/client";
import { sessionSchema } from "../../therapy/session";
import { customizationSchema, customWordSchema } from "../../therapy/word";
import { wordDraftSchema } from "../../therapy/wordForm";
import { settingsSchema } from "../settings";
import { decode, encode } from "./format";
import type { WriteQueue } from "./writeQueue";

/**
 * The stored slices. Settings are one record, and the rest a record an entry, so that no value
 * nears Android's 2 MB limit and a tap rewrites only what it changed.
 */
export const SCHEMAS: Record<string, GenericSchema> = {
  settings: settingsSchema,
  clients: clientSchema,
  plans: planSchema,
  customWords: customWordSchema,
  customizations: customizationSchema,
  drafts: wordDraftSchema,
  sessions: sessionSchema,
};

type Slices = Record<string, Record<string, unknown>>;
export type Stores = Pick<Devices, "storage" | "files">;

const PREFIX = "sayable.";
const SETTINGS_KEY = `${PREFIX}settings`;
const RECORD_KEY = new RegExp(
  `^${escapeRegExp(PREFIX)}(${Object.keys(SCHEMAS).join("|")})(?:$|\\.([^.]*))`
);
const MIRROR_FOLDER = "records";
export const DAMAGED_FOLDER = "damaged";

export const recordKey = (slice: string, id: string): string => `${PREFIX}${slice}.${id}`;
const mirrorPath = (key: string): string => `${MIRROR_FOLDER}/${key}`;
export const isRecordKey = (key: string): boolean => RECORD_KEY.test(key);

function placeOf(key: string): { slice: string; id: string } {
  const [, slice, id] = RECORD_KEY.exec(key) ?? [];
  return { slice, id };
}

/** Neither copy of these records can be understood. */
export class DamagedRecordsError extends Error {
  constructor(readonly keys: string[]) {
    super(`Damaged records: ${keys.join(", ")}`);
  }
}

/** Every record is also a file, because Android deletes AsyncStorage if it once fails to open. */
export async function writeRecord(
  { storage, files }: Stores,
  key: string,
  value: unknown
): Promise<void> {
  if (value === undefined) {
    await files.remove(mirrorPath(key));
    return storage.removeItem(key);
  }
  const text = encode(value);
  const [stored] = await Promise.allSettled([storage.setItem(key, text)]);
  await files.write(mirrorPath(key), text);
  if (stored.status === "rejected") {
    // The older value would hide the file's newer one at the next launch.
    await storage.removeItem(key);
    throw stored.reason;
  }
}

/** Moves damaged records out of the way, byte for byte, so that the rest can open. */
export async function setAside(stores: Stores, keys: string[]): Promise<void> {
  for (const [key, stored] of await stores.storage.multiGet(keys)) {
    const copies = { stored, mirrored: await stores.files.read(mirrorPath(key)) };
    await stores.files.write(`${DAMAGED_FOLDER}/${Date.now()}-${key}`, JSON.stringify(copies));
    await writeRecord(stores, key, undefined);
  }
}

export async function eraseSetAside(files: Stores["files"], clientId: string): Promise<void> {
  for (const name of await files.list(DAMAGED_FOLDER)) {
    const path = `${DAMAGED_FOLDER}/${name}`;
    if (`${name} ${await files.read(path)}`.includes(clientId)) {
      await files.remove(path);
    }
  }
}

/** Each record in the key-value store. A damaged one is undefined. */
async function readStored(storage: Stores["storage"]): Promise<Map<string, unknown>> {
  const texts = await storage.multiGet((await storage.getAllKeys()).filter(isRecordKey));
  return new Map(texts.map(([key, text]) => [key, decode(SCHEMAS[placeOf(key).slice], text)]));
}

/** Reads everything or rejects, and writes nothing. `lone` records have one good copy, not two. */
export async function readRecords({ storage, files }: Stores) {
  const [mirroredKeys, values] = await Promise.all([
    files.list(MIRROR_FOLDER),
    readStored(storage),
  ]);
  const mirrored = new Set(mirroredKeys.filter(isRecordKey));
  const slices: Slices = {};
  const lone = new Map<string, unknown>();
  const damaged: string[] = [];
  for (const key of new Set([...values.keys(), ...mirrored])) {
    const { slice, id } = placeOf(key);
    const stored = values.get(key);
    const value = stored ?? decode(SCHEMAS[slice], await files.read(mirrorPath(key)));
    if (!value) {
      damaged.push(key);
    } else if (!stored || !mirrored.has(key)) {
      lone.set(key, value);
    }
    const entries = (slices[slice] ??= {});
    if (key === SETTINGS_KEY) {
      Object.assign(entries, value);
    } else {
      entries[id] = value;
    }
  }
  if (damaged.length > 0) {
    throw new DamagedRecordsError(damaged);
  }
  return { slices, lone };
}

/**
 * The storage engine for redux-persist. It starts from a clean read, since redux-persist answers a
 * failed one by saving the initial state over everything.
 */
export function createRecordStorage(
  stores: Stores,
  queue: WriteQueue,
  { slices, lone }: Awaited<ReturnType<typeof readRecords>>
) {
  const latest = new Map<string, unknown>();

  function save(value: unknown, key: string): void {
    latest.set(key, value);
    if (value !== undefined) {
      // A head start, since the queue may be busy with files. The queued write reports any failure.
      stores.storage.setItem(key, encode(value)).catch(noop);
    }
    void queue.add(key, () => writeRecord(stores, key, latest.get(key)));
  }

  lone.forEach(save);
  let saved = slices;

  async function setItem(_key: string, state: Slices): Promise<void> {
    void queue.retry();
    for (const slice of Object.keys(SCHEMAS).filter(
      (name) => state[name] && state[name] !== saved[name]
    )) {
      const [before = {}, after] = [saved[slice], state[slice]];
      if (slice === "settings") {
        save(after, SETTINGS_KEY);
      } else {
        const changed = union(Object.keys(before), Object.keys(after)).filter(
          (id) => before[id] !== after[id]
        );
        changed.forEach((id) => save(after[id], recordKey(slice, id)));
      }
    }
    saved = { ...state };
  }

  return {
    getItem: async () => slices,
    setItem,
    removeItem: () => Promise.reject(new Error("Stored data is never purged as a whole.")),
  };
}
