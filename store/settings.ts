import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

import { cueSequenceSchema } from "../therapy/setup";
import { CUE_LEVELS, LANGUAGES } from "../therapy/vocabulary";
import { clientRemoved } from "./clients";
import { packLoaded } from "./pack";
import { wordsDeleted } from "./words";

export const HANDS = ["left", "right"] as const;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  slowSpeech: z.boolean(),
  cueSequence: cueSequenceSchema,
  autoCueSeconds: z.int(),
  /** By word id. A word is on unless it is false here. */
  enabledOverrides: z.record(z.string(), z.boolean()),
  /** The side that the main buttons sit on. */
  hand: z.enum(HANDS),
  activeClientId: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  language: "en",
  slowSpeech: false,
  cueSequence: [...CUE_LEVELS],
  autoCueSeconds: 0,
  enabledOverrides: {},
  hand: "right",
  activeClientId: null,
};

export const settings = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
    wordsSwitched(
      { enabledOverrides },
      { payload }: PayloadAction<{ ids: string[]; on: boolean }>
    ) {
      for (const id of payload.ids) {
        if (payload.on) {
          delete enabledOverrides[id];
        } else {
          enabledOverrides[id] = false;
        }
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(packLoaded, (state, { payload }) => {
        state.language = payload.language;
      })
      .addCase(clientRemoved, (state, { payload }) => {
        if (state.activeClientId === payload) {
          state.activeClientId = null;
        }
      })
      .addCase(wordsDeleted, (state, { payload }) => {
        payload.forEach((id) => delete state.enabledOverrides[id]);
      }),
});

export const { settingsChanged, wordsSwitched } = settings.actions;
