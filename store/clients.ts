import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Client } from "../therapy/client";
import { newId } from "./ids";

/** Names a client's deletion in the write queue. */
export const deletionKey = (id: string): string => `client ${id}`;

export const clients = createSlice({
  name: "clients",
  initialState: {} as Record<string, Client>,
  reducers: {
    clientAdded: {
      prepare: (name: string) => ({
        payload: { id: newId(), name, createdAt: new Date().toISOString() },
      }),
      reducer(state, { payload }: PayloadAction<Client>) {
        state[payload.id] = payload;
      },
    },
    clientRenamed(state, { payload }: PayloadAction<Pick<Client, "id" | "name">>) {
      // A deleted client is listed until their files are gone, which may be in mid-rename.
      if (payload.id in state) {
        state[payload.id].name = payload.name;
      }
    },
    clientRemoved(state, { payload }: PayloadAction<string>) {
      delete state[payload];
    },
  },
});

export const { clientAdded, clientRenamed, clientRemoved } = clients.actions;
