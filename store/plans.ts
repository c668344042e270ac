import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { difference } from "es-toolkit/array/difference";
import { xor } from "es-toolkit/array/xor";

import { type ClientId, clientKey, type Plan } from "../therapy/client";
import { DEFAULT_SETUPS, type Setup, type SetupPart } from "../therapy/setup";
import { clientRemoved } from "./clients";
import { wordsDeleted } from "./words";

type Plans = Record<string, Plan>;

const planOf = (state: Plans, clientId: ClientId): Plan =>
  (state[clientKey(clientId)] ??= { setups: {}, wordList: [] });

function changeSetup({ setups }: Plan, part: SetupPart, change: Partial<Setup>): void {
  setups[part] = { ...DEFAULT_SETUPS[part], ...setups[part], ...change };
}

/** A new list becomes what Practice draws from, and an emptied one is no longer drawn from. */
function setWordList(plan: Plan, wordList: string[]): void {
  if (wordList.length === 0) {
    for (const setup of Object.values(plan.setups).filter(({ source }) => source === "list")) {
      setup.source = "all";
    }
  } else if (plan.wordList.length === 0) {
    changeSetup(plan, "practice", { source: "list" });
  }
  plan.wordList = wordList;
}

export const plans = createSlice({
  name: "plans",
  initialState: {} as Plans,
  reducers: {
    setupChanged(
      state,
      { payload }: PayloadAction<{ clientId: ClientId; part: SetupPart; change: Partial<Setup> }>
    ) {
      changeSetup(planOf(state, payload.clientId), payload.part, payload.change);
    },
    wordListToggled(state, { payload }: PayloadAction<{ clientId: ClientId; ids: string[] }>) {
      const plan = planOf(state, payload.clientId);
      setWordList(plan, xor(plan.wordList, payload.ids));
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clientRemoved, (state, { payload }) => {
        delete state[payload];
      })
      .addCase(wordsDeleted, (state, { payload }) => {
        for (const plan of Object.values(state)) {
          const kept = difference(plan.wordList, payload);
          if (kept.length < plan.wordList.length) {
            setWordList(plan, kept);
          }
        }
      }),
});

export const { setupChanged, wordListToggled } = plans.actions;
