import type { Content } from "../device/content";
import type { Language } from "../therapy/vocabulary";
import { packLoaded } from "./pack";
import { recoverSessions } from "./sessionActions";
import type { Thunk } from "./state";

/** Rejects, and changes nothing, if the language's words cannot be loaded. */
export const switchLanguage =
  (language: Language, isStillWanted = () => true): Thunk<Promise<Content | undefined>> =>
  async (dispatch, _getState, { languages }) => {
    const content = await languages.load(language);
    // A slow download must not change the language under a session begun since.
    if (!isStillWanted()) {
      return undefined;
    }
    dispatch(packLoaded(content));
    dispatch(recoverSessions());
    return content;
  };
