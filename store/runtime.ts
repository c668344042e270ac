import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { union } from "es-toolkit/array/union";

import { type ClientId, clientKey } from "../therapy/client";
import type { Session } from "../therapy/session";
import { clientRemoved } from "./clients";
import type { Index } from "./persistence/archive";
import { sessionChanged } from "./sessions";

/** What is known only while the app runs. */
interface Runtime {
  histories: Record<string, Index | undefined>;
  /** Lets the summary show at once, while the session is still on its way to its file. */
  lastEnded?: Session;
  hasUnsavedChanges: boolean;
  /** Photo names and bundled images that could not be shown. */
  missingPictures: string[];
}

const initialState: Runtime = { histories: {}, hasUnsavedChanges: false, missingPictures: [] };

export const runtime = createSlice({
  name: "runtime",
  initialState,
  reducers: {
    historyLoaded(state, { payload }: PayloadAction<{ clientId: ClientId; index: Index }>) {
      // Immer would otherwise walk years of reports to freeze each one.
      state.histories[clientKey(payload.clientId)] = Object.freeze(payload.index);
    },
    writesSettled(state, { payload }: PayloadAction<boolean>) {
      state.hasUnsavedChanges = payload;
    },
    picturesMissed(state, { payload }: PayloadAction<string[]>) {
      const missing = union(state.missingPictures, payload);
      if (missing.length > state.missingPictures.length) {
        state.missingPictures = missing;
      }
    },
    lastEndedForgotten(state) {
      state.lastEnded = undefined;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionChanged, (state, { payload }) => {
        if (payload.status !== "active") {
          state.lastEnded = payload;
        }
      })
      .addCase(clientRemoved, (state, { payload }) => {
        delete state.histories[payload];
        state.lastEnded = undefined;
      }),
});

export const { historyLoaded, writesSettled, picturesMissed, lastEndedForgotten } = runtime.actions;
