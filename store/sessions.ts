import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { omitBy } from "es-toolkit/object/omitBy";

import type { Session } from "../therapy/session";
import { clientRemoved } from "./clients";

type Sessions = Record<string, Session>;

/** The active session, and any finished one that has not yet reached its file. */
export const sessions = createSlice({
  name: "sessions",
  initialState: {} as Sessions,
  reducers: {
    sessionChanged(state, { payload }: PayloadAction<Session>) {
      state[payload.id] = payload;
    },
    sessionReleased(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(
      clientRemoved,
      (state, { payload }) => omitBy(state, ({ clientId }) => clientId === payload) as Sessions
    ),
});

export const { sessionChanged, sessionReleased } = sessions.actions;
