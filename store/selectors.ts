import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";
import { compact } from "es-toolkit/array/compact";
import { keyBy } from "es-toolkit/array/keyBy";
import { sortBy } from "es-toolkit/array/sortBy";
import { memoize } from "es-toolkit/function/memoize";
import { pick } from "es-toolkit/object/pick";

import { type ClientId, clientKey, type Plan } from "../therapy/client";
import { type Audience, eligibleWords, FILTERS, type Filters } from "../therapy/pool";
import { listWords } from "../therapy/search";
import type { Session } from "../therapy/session";
import { DEFAULT_SETUPS, type Setup, type SetupPart, VERBS_ONLY } from "../therapy/setup";
import { fold } from "../therapy/text";
import { customize, fromCustom, fromPack, isFor, type Word } from "../therapy/word";
import type { State } from "./state";
import { draftIdOf, NEW_WORD, newDraftId, wordIdOfDraft } from "./words";

const NO_PLAN: Plan = { setups: {}, wordList: [] };

export const selectActiveClientId = (state: State): ClientId => state.settings.activeClientId;

export const selectIsLeftHanded = (state: State): boolean => state.settings.hand === "left";

export const selectClients = createSelector([(state: State) => state.clients], (clients) =>
  sortBy(
    Object.values(clients).map((client) => ({ ...client, key: fold(client.name) })),
    ["key"]
  )
);

export const selectPlan = (state: State, clientId: ClientId): Plan =>
  state.plans[clientKey(clientId)] ?? NO_PLAN;

export const selectSetup = (state: State, clientId: ClientId, part: SetupPart): Setup =>
  selectPlan(state, clientId).setups[part] ?? DEFAULT_SETUPS[part];

export const selectHistory = (state: State, clientId: ClientId) =>
  state.runtime.histories[clientKey(clientId)];

export const selectActiveSession = (state: State) =>
  Object.values(state.sessions).find(({ status }) => status === "active");

export const selectHasWords = (state: State): boolean => state.pack.words.length > 0;

const selectBuiltIns = createSelector([(state: State) => state.pack], ({ words, language }) =>
  words.map((word) => fromPack(word, language))
);

// Saving one word leaves every other word the same object, so their rows need not draw again.
const [customized, custom] = [weakMapMemoize(customize), weakMapMemoize(fromCustom)];

/** Every word as the user has it: the pack's, in its order, and then their own, oldest first. */
const selectWords = createSelector(
  [selectBuiltIns, (state: State) => state.customizations, (state: State) => state.customWords],
  (builtIns, customizations, customWords) => [
    ...builtIns.map((word) =>
      word.id in customizations ? customized(word, customizations[word.id]) : word
    ),
    ...sortBy(Object.values(customWords), ["createdAt"]).map((word) => custom(word)),
  ]
);

const byId = (words: Word[]): Record<string, Word | undefined> => keyBy(words, ({ id }) => id);

export const selectBuiltInsById = createSelector([selectBuiltIns], byId);
export const selectWordsById = createSelector([selectWords], byId);
export const selectListings = createSelector([selectWords], listWords);

export const selectAudience = createSelector(
  [
    (state: State) => state.pack.language,
    (_state: State, clientId: ClientId) => clientId,
    (state: State, clientId: ClientId) => selectPlan(state, clientId).wordList,
    (state: State) => state.settings.enabledOverrides,
  ],
  (language, clientId, wordList, enabledOverrides): Audience => ({
    language,
    clientId,
    wordList,
    enabledOverrides,
  })
);

/** A list follows its words' ids across languages, and counts those that the present one has. */
export const selectListSize = (state: State, clientId: ClientId): number =>
  selectPlan(state, clientId).wordList.filter(
    (id) => selectWordsById(state)[id]?.language === state.pack.language
  ).length;

const rememberedPool = weakMapMemoize(eligibleWords);
// Equal filters become one object, so a change of cues or length finds its pool remembered.
const shared = memoize((filters: Filters) => filters, { getCacheKey: JSON.stringify });

export const selectPool = (
  state: State,
  clientId: ClientId,
  part: SetupPart,
  setup: Setup
): Word[] =>
  rememberedPool(
    selectWords(state),
    part,
    shared(pick(setup, FILTERS)),
    selectAudience(state, clientId)
  );

/** What Home's one-tap button starts: the client's own Practice setup, on their word list. */
export const selectListSetup = createSelector(
  [(state: State, clientId: ClientId) => selectSetup(state, clientId, "practice")],
  (setup): Setup => ({ ...setup, source: "list" })
);

/** The unseen cards that the Verbs shortcut would switch a Flashcards session to. */
export function selectOtherDeck(
  state: State,
  { clientId, settings, verbsOnly, trials, reached }: Session
): Word[] {
  const seen = new Set(trials.slice(0, reached + 1).map(({ wordId }) => wordId));
  return selectPool(
    state,
    clientId,
    "flashcards",
    verbsOnly ? settings : { ...settings, ...VERBS_ONLY }
  ).filter(({ id }) => !seen.has(id));
}

export const selectOwnWordIds = createSelector(
  [(state: State) => state.customWords, (_state: State, clientId: string) => clientId],
  (words, clientId) => Object.keys(words).filter((id) => words[id].ownerId === clientId)
);

/** The word whose editing this client left unfinished, as the editor's route names it. */
export function selectUnfinishedWord(state: State, clientId: ClientId): string | undefined {
  if (newDraftId(clientId) in state.drafts) {
    return NEW_WORD;
  }
  return Object.keys(state.drafts)
    .map(wordIdOfDraft)
    .find((id) => {
      const word = selectWordsById(state)[id];
      const draft = word && state.drafts[draftIdOf(word)];
      return draft && isFor(draft, clientId);
    });
}

export const selectPhotosInUse = createSelector(
  [
    (state: State) => state.customWords,
    (state: State) => state.customizations,
    (state: State) => state.drafts,
  ],
  (...holders: Record<string, { photo?: string }>[]) =>
    compact(holders.flatMap((holder) => Object.values(holder).map(({ photo }) => photo)))
);
