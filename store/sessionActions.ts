import { compact } from "es-toolkit/array/compact";
import { shuffle } from "es-toolkit/array/shuffle";

import type { ClientId } from "../therapy/client";
import { canHidePicture } from "../therapy/cues";
import { NO_HISTORY, wordRecords } from "../therapy/history";
import { drawWords } from "../therapy/pool";
import {
  endSession,
  isWorthKeeping,
  type Item,
  type Session,
  startSession,
  type Step,
  takeStep,
} from "../therapy/session";
import { type Setup, type SetupPart, TEST_SETUP } from "../therapy/setup";
import type { Part } from "../therapy/vocabulary";
import { newId } from "./ids";
import { fileSession, loadHistory } from "./reportActions";
import {
  selectActiveClientId,
  selectActiveSession,
  selectBuiltInsById,
  selectHistory,
  selectOtherDeck,
  selectPool,
  selectSetup,
} from "./selectors";
import { sessionChanged, sessionReleased } from "./sessions";
import type { State, Thunk } from "./state";

const keep =
  (session: Session): Thunk =>
  (dispatch) => {
    dispatch(sessionChanged(session));
    if (session.status === "active") {
      return;
    }
    if (isWorthKeeping(session)) {
      void dispatch(fileSession(session.id));
    } else {
      dispatch(sessionReleased(session.id));
    }
  };

export const endActiveSession =
  (status: "complete" | "abandoned"): Thunk =>
  (dispatch, getState) => {
    const session = selectActiveSession(getState());
    if (session) {
      dispatch(keep(endSession(session, status)));
    }
  };

export const takeSteps =
  (...steps: Step[]): Thunk =>
  (dispatch, getState) => {
    const session = selectActiveSession(getState());
    const now = new Date().toISOString();
    if (session) {
      dispatch(keep(steps.reduce((stepped, step) => takeStep(stepped, step, now), session)));
    }
  };

/** A session that could begin now, or undefined if it has no items. */
function plan(
  state: State,
  part: Part,
  clientId: ClientId,
  setup: Setup,
  items: Item[]
): Session | undefined {
  const { language, autoCueSeconds, cueSequence: usualSequence } = state.settings;
  const cueSequence = setup.cueSequence ?? usualSequence;
  const settings = {
    ...setup,
    cueSequence,
    autoCueSeconds,
    hidePicture: setup.hidePicture && canHidePicture(cueSequence),
  };
  const about = { id: newId(), clientId, part, language, settings };
  return items.length > 0 ? startSession(about, items, new Date().toISOString()) : undefined;
}

const planDraw =
  (part: SetupPart, setup: Setup): Thunk<Promise<Session | undefined>> =>
  async (dispatch, getState) => {
    const clientId = selectActiveClientId(getState());
    // Practice still starts when the history cannot be read: every word then counts as new.
    const history =
      setup.order === "need"
        ? await dispatch(loadHistory(clientId)).catch(() => NO_HISTORY)
        : NO_HISTORY;
    const items = drawWords(
      selectPool(getState(), clientId, part, setup),
      setup,
      wordRecords(history, getState().pack.language),
      new Date()
    );
    return plan(getState(), part, clientId, setup, items);
  };

/** The active client's next session of a part, as it is set up for them. */
export const planPart =
  (part: Part): Thunk<Promise<Session | undefined>> =>
  async (dispatch, getState) => {
    const state = getState();
    const clientId = selectActiveClientId(state);
    if (part !== "test") {
      return dispatch(planDraw(part, selectSetup(state, clientId, part)));
    }
    const items = compact(state.pack.test.map((id) => selectBuiltInsById(state)[id]));
    return plan(state, part, clientId, TEST_SETUP, items);
  };

/** Its clock starts now, however long ago it was planned. */
export const beginPlanned =
  (planned: Session | undefined): Thunk =>
  (dispatch) => {
    if (planned) {
      const items = planned.trials.map(({ wordId, text }) => ({ id: wordId, text }));
      dispatch(endActiveSession("abandoned"));
      dispatch(keep(startSession(planned, items, new Date().toISOString())));
    }
  };

export const beginPractice =
  (setup: Setup): Thunk<Promise<void>> =>
  async (dispatch) =>
    dispatch(beginPlanned(await dispatch(planDraw("practice", setup))));

export const switchDeck =
  (session: Session): Thunk =>
  (dispatch, getState) => {
    const history = selectHistory(getState(), session.clientId) ?? NO_HISTORY;
    const items = drawWords(
      selectOtherDeck(getState(), session),
      session.settings,
      wordRecords(history, session.language),
      new Date()
    );
    dispatch(takeSteps({ kind: "switchDeck", items }));
  };

/** Practices some words of an earlier session again, for the same client and with the same cues. */
export const beginRepeat =
  ({ clientId, settings }: Session, items: Item[]): Thunk =>
  (dispatch, getState) => {
    const setup: Setup = { ...settings, source: "missed", count: items.length };
    dispatch(beginPlanned(plan(getState(), "practice", clientId, setup, shuffle(items))));
  };

/**
 * Files what cannot be resumed: a test, a session in another language than the present one, and a
 * session that ended without reaching its file.
 */
export const recoverSessions = (): Thunk => (dispatch, getState) => {
  for (const session of Object.values(getState().sessions)) {
    if (session.status !== "active") {
      dispatch(keep(session));
    } else if (session.part === "test" || session.language !== getState().pack.language) {
      dispatch(keep(endSession(session, "abandoned")));
    }
  }
};
