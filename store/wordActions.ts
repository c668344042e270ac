import { difference } from "es-toolkit/array/difference";
import { isEqual } from "es-toolkit/predicate/isEqual";

import { PHOTO_FOLDER, photoPath } from "../device/devices";
import type { CustomWord } from "../therapy/word";
import { sharedChanges, toCustomization, toForm, type WordForm } from "../therapy/wordForm";
import { newId } from "./ids";
import { DAMAGED_FOLDER } from "./persistence/records";
import { picturesMissed } from "./runtime";
import { selectBuiltInsById, selectPhotosInUse, selectWordsById } from "./selectors";
import type { Thunk } from "./state";
import {
  customWordSaved,
  draftClosed,
  draftKept,
  wordCustomized,
  wordIdOfDraft,
  wordRestored,
} from "./words";

/** There is a draft for as long as the form differs from what is saved. */
export const changeDraft =
  (id: string, saved: WordForm, change: Partial<WordForm>): Thunk =>
  (dispatch, getState) => {
    const form = { ...saved, ...getState().drafts[id], ...change };
    dispatch(isEqual(form, saved) ? draftClosed(id) : draftKept({ id, form }));
  };

/** Saves the editor's form: as an overlay on a built-in word, or as a word of the user's own. */
export const saveWord =
  (id: string, form: WordForm): Thunk =>
  (dispatch, getState) => {
    const state = getState();
    const builtIn = selectBuiltInsById(state)[id];
    if (builtIn) {
      const customization = toCustomization(builtIn, form, state.customizations[id]);
      const shared = sharedChanges(toForm(selectWordsById(state)[id] ?? builtIn), form);
      // A draft left in another language would otherwise undo these when it was saved.
      for (const draftId of Object.keys(state.drafts).filter((key) => wordIdOfDraft(key) === id)) {
        dispatch(draftKept({ id: draftId, form: { ...state.drafts[draftId], ...shared } }));
      }
      dispatch(customization ? wordCustomized({ id, customization }) : wordRestored(id));
      return;
    }
    const earlier: CustomWord | undefined = state.customWords[id];
    const identity = earlier ?? {
      id: `c_${newId()}`,
      createdAt: new Date().toISOString(),
    };
    dispatch(customWordSaved({ ...identity, ...form }));
  };

/** Leaves alone how the word was reworded in other languages. */
export const restoreWord =
  (id: string): Thunk =>
  (dispatch, getState) => {
    const builtIn = selectBuiltInsById(getState())[id];
    if (builtIn) {
      dispatch(saveWord(id, toForm(builtIn)));
    }
  };

export const storePhoto =
  (jpeg: Uint8Array<ArrayBuffer>): Thunk<Promise<string>> =>
  async (_dispatch, _getState, { files }) => {
    const name = `${newId()}.jpg`;
    await files.write(photoPath(name), jpeg);
    return name;
  };

export const findMissingPhotos =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { files }) => {
    const inUse = selectPhotosInUse(getState());
    dispatch(picturesMissed(difference(inUse, await files.list(PHOTO_FOLDER))));
  };

/** At launch: removes any photo whose removal was cut short when the app was last closed. */
export const sweepPhotos =
  (): Thunk<Promise<void>> =>
  async (_dispatch, getState, { files }) => {
    const [photos, setAside] = await Promise.all(
      [PHOTO_FOLDER, DAMAGED_FOLDER].map((folder) => files.list(folder))
    );
    // A record that was set aside may name any of them.
    if (setAside.length === 0) {
      await Promise.all(
        difference(photos, selectPhotosInUse(getState())).map((name) =>
          files.remove(photoPath(name))
        )
      );
    }
  };
