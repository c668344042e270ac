import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { Files } from "../device/devices";
import type { ContentPack } from "../therapy/contentPack";
import { clients } from "./clients";
import type { Archive } from "./persistence/archive";
import type { WriteQueue } from "./persistence/writeQueue";
import { plans } from "./plans";
import { runtime } from "./runtime";
import { sessions } from "./sessions";
import { settings } from "./settings";
import { customizations, customWords, drafts } from "./words";

export const createReducer = (pack: ContentPack) =>
  combineSlices(settings, clients, plans, customWords, customizations, drafts, sessions, runtime, {
    pack: () => pack,
  });

export type State = ReturnType<ReturnType<typeof createReducer>>;

export interface Services {
  files: Files;
  archive: Archive;
  queue: WriteQueue;
}

export type Thunk<Result = void> = ThunkAction<Result, State, Services, UnknownAction>;
export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;
