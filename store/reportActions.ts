import type { ClientId } from "../therapy/client";
import type { Session } from "../therapy/session";
import { deletionKey } from "./clients";
import { isId } from "./ids";
import type { Index } from "./persistence/archive";
import { historyLoaded, lastEndedForgotten } from "./runtime";
import { selectHistory } from "./selectors";
import { sessionReleased } from "./sessions";
import type { Thunk } from "./state";

export const loadHistory =
  (clientId: ClientId): Thunk<Promise<Index>> =>
  async (dispatch, getState, { archive }) =>
    selectHistory(getState(), clientId) ??
    dispatch(historyLoaded({ clientId, index: await archive.index(clientId) })).payload.index;

export const loadReport =
  (clientId: ClientId, id: string): Thunk<Promise<Session | undefined>> =>
  async (_dispatch, _getState, { archive }) =>
    isId(id) ? archive.read(clientId, id) : undefined;

/** Moves an ended session from the store to its file. It leaves the store only once it is there. */
export const fileSession =
  (id: string): Thunk<Promise<void>> =>
  (dispatch, getState, { archive, queue }) =>
    queue.add(`file ${id}`, async () => {
      const session: Session | undefined = getState().sessions[id];
      if (session) {
        dispatch(historyLoaded({ clientId: session.clientId, index: await archive.add(session) }));
        dispatch(sessionReleased(id));
      }
    });

const removeReport =
  (session: Session): Thunk<Promise<void>> =>
  async (dispatch, _getState, { archive }) => {
    dispatch(sessionReleased(session.id));
    dispatch(historyLoaded({ clientId: session.clientId, index: await archive.remove(session) }));
    dispatch(lastEndedForgotten());
  };

export const deleteReport =
  (session: Session): Thunk<Promise<void>> =>
  (dispatch, _getState, { queue }) =>
    queue.add(`report ${session.id}`, () => dispatch(removeReport(session)));

export const moveReport =
  (session: Session, clientId: ClientId): Thunk<Promise<void>> =>
  (dispatch, getState, { archive, queue }) =>
    queue.add(`report ${session.id}`, async () => {
      // A deletion that failed is tried again, and would take this report with it.
      const isStaying =
        clientId === null ||
        (clientId in getState().clients &&
          !queue.hasFailed((key) => key === deletionKey(clientId)));
      if (isStaying && clientId !== session.clientId) {
        dispatch(historyLoaded({ clientId, index: await archive.add({ ...session, clientId }) }));
        await dispatch(removeReport(session));
      }
    });

/** Answers whether everything is now saved. */
export const retryWrites =
  (): Thunk<Promise<boolean>> =>
  async (_dispatch, getState, { queue }) => {
    await queue.retry();
    return !getState().runtime.hasUnsavedChanges;
  };
