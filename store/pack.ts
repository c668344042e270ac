import { createAction, type Reducer } from "@reduxjs/toolkit";

import type { Content } from "../device/content";
import type { Language } from "../therapy/vocabulary";

export const packLoaded = createAction<Content>("pack/loaded");

/** What the store holds until its words are loaded. Only Home is shown that early. */
export const emptyPack = (language: Language) =>
  ({ language, words: [] as Content["words"] }) as Content;

/** A plain reducer, since a slice would walk the whole pack to freeze it. */
export const createPackReducer =
  (first: Content): Reducer<Content> =>
  (pack = first, action) =>
    packLoaded.match(action) ? action.payload : pack;
