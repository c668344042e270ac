import { compact, shuffle } from "es-toolkit";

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
} from "./selectors";
import { sessionChanged, sessionReleased } from "./sessions";
import type { Thunk } from "./state";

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

const begin =
  (part: Part, clientId: ClientId, setup: Setup, items: Item[]): Thunk =>
  (dispatch, getState) => {
    if (items.length === 0) {
      return;
    }
    dispatch(endActiveSession("abandoned"));
    const { language, autoCueSeconds, cueSequence: usualSequence } = getState().settings;
    const cueSequence = setup.cueSequence ?? usualSequence;
    const settings = {
      ...setup,
      cueSequence,
      autoCueSeconds,
      hidePicture: setup.hidePicture && canHidePicture(cueSequence),
    };
    dispatch(
      keep(
        startSession(
          { id: newId(), clientId, part, language, settings },
          items,
          new Date().toISOString()
        )
      )
    );
  };

export const beginSession =
  (part: SetupPart, setup: Setup): Thunk<Promise<void>> =>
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
    dispatch(begin(part, clientId, setup, items));
  };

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

export const beginTest = (): Thunk => (dispatch, getState) => {
  const state = getState();
  const items = compact(state.pack.test.map((id) => selectBuiltInsById(state)[id]));
  dispatch(begin("test", selectActiveClientId(state), TEST_SETUP, items));
};

/** Practices some words of an earlier session again, for the same client and with the same cues. */
export const beginRepeat = ({ clientId, settings }: Session, items: Item[]): Thunk =>
  begin(
    "practice",
    clientId,
    { ...settings, source: "missed", count: items.length },
    shuffle(items)
  );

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
