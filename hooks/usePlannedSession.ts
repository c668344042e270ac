import { isToday } from "date-fns/isToday";
import { useIsFocused } from "expo-router";
import { startTransition, useEffect, useRef, useState } from "react";
import { shallowEqual } from "react-redux";
import useLatestCallback from "use-latest-callback";

import { beginPlanned, planPart } from "../store/sessionActions";
import type { State } from "../store/state";
import type { Session } from "../therapy/session";
import type { Part } from "../therapy/vocabulary";
import { useIsPainted } from "./useIsPainted";
import { useAppDispatch, useAppSelector } from "./useStore";

/** Long enough for a change to be painted first, and shorter than the tap gate. */
const QUIET = 120;

/** All that may bear on a draw. A missing picture does not, or each would have two more tried. */
const selectBasis = (state: State) => ({ ...state, runtime: state.runtime.histories });

/** While `isWanted`, keeps ready the session that `start` would begin. Nothing is stored till then. */
export function usePlannedSession(
  part: Part,
  isWanted: boolean,
  onStarted: (session: Session) => void
) {
  const dispatch = useAppDispatch();
  const isPlanning = useIsFocused() && isWanted;
  const basis = useAppSelector((state) => isPlanning && selectBasis(state), shallowEqual);
  const hasStarted = useRef(false);
  const [plan, setPlan] = useState<{ basis: object; session: Session | undefined }>();

  // On a slow device the session would otherwise be drawn together with the setup's own content.
  const isPainted = useIsPainted();
  useEffect(() => {
    if (basis && isPainted) {
      const timer = setTimeout(async () => {
        const session = await dispatch(planPart(part));
        startTransition(() => setPlan({ basis, session }));
      }, QUIET);
      return () => clearTimeout(timer);
    }
  }, [basis, isPainted, part, dispatch]);

  const start = useLatestCallback(async () => {
    const isFresh = plan?.basis === basis && plan.session && isToday(plan.session.startedAt);
    const session = isFresh ? plan.session : await dispatch(planPart(part));
    // A second tap may have come while the history was being read.
    if (session && !hasStarted.current) {
      hasStarted.current = true;
      dispatch(beginPlanned(session));
      onStarted(session);
    }
  });

  return { planned: plan?.session, start };
}
