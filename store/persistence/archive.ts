import { compact } from "es-toolkit/array/compact";
import { isPlainObject } from "es-toolkit/predicate/isPlainObject";
import { Mutex } from "es-toolkit/promise/mutex";
import { attempt } from "es-toolkit/util/attempt";
import * as v from "valibot";

import { type Files, OUTBOX_FOLDER } from "../../device/devices";
import { type ClientId, clientKey } from "../../therapy/client";
import { type History, NO_HISTORY, withSessions } from "../../therapy/history";
import { type Session, sessionSchema } from "../../therapy/session";
import { decode, encode } from "./format";

export interface Index extends History {
  /** How many of the client's report files cannot be understood. They are left as they are. */
  unreadable: number;
}

export type Archive = ReturnType<typeof createArchive>;

// An index is only a cache, so a quick look at it will do.
const indexSchema = v.custom<Index>(
  (value) => isPlainObject(value) && Array.isArray(value.reports) && isPlainObject(value.wordsIn)
);

const INDEX_NAME = "index";
const folderOf = (clientId: ClientId): string => `reports/${clientKey(clientId)}`;
const indexPath = (clientId: ClientId): string => `${folderOf(clientId)}/${INDEX_NAME}`;
const reportPath = (clientId: ClientId, id: string): string => `${folderOf(clientId)}/${id}.json`;

/** Finished sessions: a file each, and an index per client that can be rebuilt from those files. */
export function createArchive(files: Files) {
  const mutex = new Mutex();

  async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    return work().finally(() => mutex.release());
  }

  async function readFile<Value>(
    schema: v.GenericSchema<unknown, Value>,
    path: string
  ): Promise<Value | undefined> {
    const text = await files.read(path);
    return attempt(() => decode(schema, text))[1] ?? undefined;
  }

  async function cache(clientId: ClientId, index: Index): Promise<Index> {
    if (index.reports.length > 0) {
      // A full disk must not stop anyone reading their reports.
      await Promise.allSettled([files.write(indexPath(clientId), encode(index))]);
    }
    return index;
  }

  async function rebuild(clientId: ClientId): Promise<Index> {
    const folder = folderOf(clientId);
    const names = (await files.list(folder)).filter((name) => name !== INDEX_NAME);
    const sessions = compact(
      await Promise.all(names.map((name) => readFile(sessionSchema, `${folder}/${name}`)))
    );
    return cache(clientId, {
      ...withSessions(NO_HISTORY, sessions),
      unreadable: names.length - sessions.length,
    });
  }

  // The index is removed before each change, so that an interrupted change cannot leave it stale.
  return {
    read: (clientId: ClientId, id: string): Promise<Session | undefined> =>
      inTurn(() => readFile(sessionSchema, reportPath(clientId, id))),

    index: (clientId: ClientId): Promise<Index> =>
      inTurn(async () => (await readFile(indexSchema, indexPath(clientId))) ?? rebuild(clientId)),

    add: (session: Session): Promise<Index> =>
      inTurn(async () => {
        const { clientId, id, startedAt } = session;
        const index = await readFile(indexSchema, indexPath(clientId));
        await files.remove(indexPath(clientId));
        await files.write(reportPath(clientId, id), encode(session));
        const isNewest = index?.reports.every((report) => report.startedAt < startedAt);
        return index && isNewest
          ? cache(clientId, { ...index, ...withSessions(index, [session]) })
          : rebuild(clientId);
      }),

    remove: ({ clientId, id }: Session): Promise<Index> =>
      inTurn(async () => {
        await files.remove(indexPath(clientId));
        await files.remove(reportPath(clientId, id));
        await files.removeFolder(OUTBOX_FOLDER);
        return rebuild(clientId);
      }),

    erase: (clientId: string): Promise<void> =>
      inTurn(async () => {
        await files.remove(indexPath(clientId));
        await files.removeFolder(folderOf(clientId));
        await files.removeFolder(OUTBOX_FOLDER);
      }),
  };
}
