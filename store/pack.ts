import { createAction, type Reducer } from "@reduxjs/toolkit";

import type { Content } from "../device/content";

export const packLoaded = createAction<Content>("pack/loaded");

/** A plain reducer, since a slice would walk the whole pack to freeze it. */
export const createPackReducer =
  (first: Content): Reducer<Content> =>
  (pack = first, action) =>
    packLoaded.match(action) ? action.payload : pack;
