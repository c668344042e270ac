import type { ClientId } from "../therapy/client";
import { clientRemoved, deletionKey } from "./clients";
import { eraseSetAside } from "./persistence/records";
import { selectActiveSession, selectOwnWordIds } from "./selectors";
import { endActiveSession } from "./sessionActions";
import { settingsChanged, wordsSwitched } from "./settings";
import type { Thunk } from "./state";
import { wordsDeleted, wordsDisowned } from "./words";

/** A session left open by one client is filed, so that the next cannot resume it by mistake. */
export const activateClient =
  (activeClientId: ClientId): Thunk =>
  (dispatch, getState) => {
    if (selectActiveSession(getState())?.clientId !== activeClientId) {
      dispatch(endActiveSession("abandoned"));
    }
    dispatch(settingsChanged({ activeClientId }));
  };

/** The client stays listed until their files are gone, so that nothing is left behind unseen. */
export const deleteClient =
  (id: string, keepWords: boolean): Thunk<Promise<void>> =>
  (dispatch, getState, { archive, files, queue }) =>
    queue.add(deletionKey(id), async () => {
      await archive.erase(id);
      await eraseSetAside(files, id);
      const ids = selectOwnWordIds(getState(), id);
      if (keepWords) {
        // Kept words are switched off, or one family's photos would turn up for everyone.
        dispatch(wordsSwitched({ ids, on: false }));
        dispatch(wordsDisowned(ids));
      } else {
        dispatch(wordsDeleted(ids));
      }
      dispatch(clientRemoved(id));
    });
