import { useEffect, useState } from "react";

import { useAppDispatch, useAppStore } from "../hooks/useStore";
import { switchLanguage } from "../store/languageActions";

const importAfterHome = () => import("./afterHome");
export type AfterHome = Awaited<ReturnType<typeof importAfterHome>>;

/**
 * Loads the words and the other screens once Home is painted, and gives the screens when both are in.
 * `retry` is there only once that has failed.
 */
export function useAfterHome() {
  const dispatch = useAppDispatch();
  const { getState } = useAppStore();
  const [afterHome, setAfterHome] = useState<AfterHome>();
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    let isWanted = true;
    async function load(): Promise<void> {
      const [loaded] = await Promise.all([
        importAfterHome(),
        // It also ends a test that Android cut off by starting the screens afresh on an open store.
        dispatch(switchLanguage(getState().pack.language, () => isWanted)),
      ]);
      if (isWanted) {
        setAfterHome(loaded);
      }
    }
    if (!hasFailed) {
      setTimeout(() => load().catch(() => setFailed(true)));
    }
    return () => {
      isWanted = false;
    };
  }, [hasFailed, dispatch, getState]);

  return { afterHome, retry: hasFailed ? () => setFailed(false) : undefined };
}
