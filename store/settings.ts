import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import * as v from "valibot";

import { integer } from "../therapy/schemas";
import { cueSequenceSchema } from "../therapy/setup";
import { CUE_LEVELS, LANGUAGES } from "../therapy/vocabulary";
import { clientRemoved } from "./clients";
import { packLoaded } from "./pack";
import { wordsDeleted } from "./words";

export const HANDS = ["left", "right"] as const;

export const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  slowSpeech: v.boolean(),
  cueSequence: cueSequenceSchema,
  autoCueSeconds: integer,
  /** By word id. A word is on unless it is false here. */
  enabledOverrides: v.record(v.string(), v.boolean()),
  /** The side that the main buttons sit on. */
  hand: v.picklist(HANDS),
  activeClientId: v.nullable(v.string()),
});
export type Settings = v.InferOutput<typeof settingsSchema>;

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
