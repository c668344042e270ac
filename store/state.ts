import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";

import type { Content } from "../device/content";
import type { Files, Languages } from "../device/devices";
import { clients } from "./clients";
import { createPackReducer } from "./pack";
import type { Archive } from "./persistence/archive";
import type { WriteQueue } from "./persistence/writeQueue";
import { plans } from "./plans";
import { runtime } from "./runtime";
import { sessions } from "./sessions";
import { settings } from "./settings";
import { customizations, customWords, drafts } from "./words";

export const createReducer = (pack: Content) =>
  combineSlices(settings, clients, plans, customWords, customizations, drafts, sessions, runtime, {
    pack: createPackReducer(pack),
  });

export type State = ReturnType<ReturnType<typeof createReducer>>;

export interface Services {
  files: Files;
  languages: Languages;
  archive: Archive;
  queue: WriteQueue;
}

export type Thunk<Result = void> = ThunkAction<Result, State, Services, UnknownAction>;
export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;
