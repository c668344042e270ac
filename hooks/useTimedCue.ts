import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import type { CueLevel } from "../therapy/vocabulary";
import { useForeground } from "./useForeground";

interface Timing {
  seconds: number;
  /** The item's place in the session. A timer never outlives its item. */
  position: number;
  level: CueLevel | undefined;
  isPaused: boolean;
}

/** Gives the next cue after a quiet wait. A pause starts the wait afresh. */
export function useTimedCue(
  { seconds, position, level, isPaused }: Timing,
  giveCue: (level: CueLevel) => void
): void {
  const isFocused = useIsFocused();
  const isWaiting = useForeground() && isFocused && !isPaused && seconds > 0;
  const give = useEffectEvent(giveCue);
  useEffect(() => {
    if (isWaiting && level) {
      const timer = setTimeout(() => give(level), seconds * 1000);
      return () => clearTimeout(timer);
    }
  }, [isWaiting, seconds, level, position]);
}
