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

/** Where the active session stands. `upcoming` is this word and the next. */
export function useCurrentItem(session: Session) {
  const dispatch = useAppDispatch();
  const wordOf = useWordFinder(session);
  const { trials, position } = session;
  return {
    trial: trials[position],
    word: wordOf(trials[position]),
    upcoming: trials.slice(position, position + 2).map(wordOf),
    step: (...steps: Step[]): void => dispatch(takeSteps(...steps)),
  };
}
