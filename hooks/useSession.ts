import { noop } from "es-toolkit/function/noop";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

import { selectBuiltInsById, selectWordsById } from "../store/selectors";
import { takeSteps } from "../store/sessionActions";
import type { Session, Step, Trial } from "../therapy/session";
import { fromSnapshot, isFor, type Word } from "../therapy/word";
import { useAppDispatch, useAppSelector } from "./useStore";

/** Finds a trial's word. The Naming Test ignores customizations. */
export function useWordFinder({
  part,
  language,
  clientId,
}: Pick<Session, "part" | "language" | "clientId">): (
  trial: Pick<Trial, "wordId" | "text">
) => Word {
  const words = useAppSelector(part === "test" ? selectBuiltInsById : selectWordsById);
  return ({ wordId, text }) => {
    const word = words[wordId];
    return word && isFor(word, clientId) ? word : fromSnapshot(wordId, text, language);
  };
}

/** Where a session stands. `upcoming` is this word and the next. The screen stays awake for it. */
export function useCurrentItem(session: Session) {
  const dispatch = useAppDispatch();
  const wordOf = useWordFinder(session);
  const { id, trials, position } = session;
  const hasBegun = useAppSelector((state) => id in state.sessions);
  useEffect(() => {
    if (hasBegun) {
      const activated = activateKeepAwakeAsync(id).catch(noop);
      return () => void activated.then(() => deactivateKeepAwake(id)).catch(noop);
    }
  }, [hasBegun, id]);
  return {
    /** False while it is only planned, and drawn out of sight. */
    hasBegun,
    trial: trials[position],
    word: wordOf(trials[position]),
    upcoming: trials.slice(position, position + 2).map(wordOf),
    step: (...steps: Step[]): void => dispatch(takeSteps(...steps)),
  };
}
