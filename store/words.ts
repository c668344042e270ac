import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type ClientId, clientKey } from "../therapy/client";
import type { Customization, CustomWord, Word } from "../therapy/word";
import type { WordForm } from "../therapy/wordForm";
import { clientRemoved } from "./clients";

export const customWords = createSlice({
  name: "customWords",
  initialState: {} as Record<string, CustomWord>,
  reducers: {
    customWordSaved(state, { payload }: PayloadAction<CustomWord>) {
      state[payload.id] = payload;
    },
    wordsDeleted(state, { payload }: PayloadAction<string[]>) {
      payload.forEach((id) => delete state[id]);
    },
    wordsDisowned(state, { payload }: PayloadAction<string[]>) {
      for (const id of payload) {
        state[id].ownerId = null;
      }
    },
  },
});

export const customizations = createSlice({
  name: "customizations",
  initialState: {} as Record<string, Customization>,
  reducers: {
    wordCustomized(
      state,
      { payload }: PayloadAction<{ id: string; customization: Customization }>
    ) {
      state[payload.id] = payload.customization;
    },
    wordRestored(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
});

/** The editor's id for a word that has none yet. */
export const NEW_WORD = "new";

/** Each client has their own new word, so that nobody meets another family's photo. */
export const newDraftId = (clientId: ClientId): string => `${NEW_WORD}-${clientKey(clientId)}`;

/** A built-in word's draft holds its texts, so each language has its own. English is unmarked. */
export const draftIdOf = ({ id, source, language }: Word): string =>
  source === "custom" || language === "en" ? id : `${id}~${language}`;

export const wordIdOfDraft = (draftId: string): string => draftId.split("~")[0];

/** The Word Editor's form, by draft id. Android may close the app while the camera is open. */
export const drafts = createSlice({
  name: "drafts",
  initialState: {} as Record<string, WordForm>,
  reducers: {
    draftKept(state, { payload }: PayloadAction<{ id: string; form: WordForm }>) {
      state[payload.id] = payload.form;
    },
    draftClosed(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(customWords.actions.wordsDeleted, (state, { payload }) => {
        payload.forEach((id) => delete state[id]);
      })
      .addCase(clientRemoved, (state, { payload }) => {
        Object.keys(state)
          .filter((id) => id === newDraftId(payload) || state[id].ownerId === payload)
          .forEach((id) => delete state[id]);
      }),
});

export const { customWordSaved, wordsDeleted, wordsDisowned } = customWords.actions;
export const { wordCustomized, wordRestored } = customizations.actions;
export const { draftKept, draftClosed } = drafts.actions;
