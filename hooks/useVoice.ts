import { useEffect, useSyncExternalStore } from "react";

import { useSpeaker } from "../contexts/devices";
import { useAppSelector } from "./useStore";

const SLOW_RATE = 0.75;

export type Voice = ReturnType<typeof useVoice>;

/** The voice, which falls silent when `subject` changes or the component goes. */
export function useVoice(subject?: unknown) {
  const speaker = useSpeaker();
  const { speaking, failed } = useSyncExternalStore(speaker.subscribe, speaker.getState);
  const rate = useAppSelector((state) => (state.settings.slowSpeech ? SLOW_RATE : 1));
  useEffect(() => () => void speaker.say(), [speaker, subject]);
  return {
    isBusy: speaking !== undefined,
    say: (clip: string | undefined): void => void speaker.say(clip, rate),
    isSaying: (clip: string | undefined): boolean => clip !== undefined && clip === speaking,
    canSay: (clip: string | undefined): boolean => clip !== undefined && !failed.includes(clip),
  };
}

/** Loads clips before the taps that will ask for them. */
export function usePrepared(clips: (string | undefined)[]): void {
  const speaker = useSpeaker();
  const keys = clips.join(" ");
  useEffect(() => {
    // After the paint, so that getting ready never holds up the picture.
    const timer = setTimeout(() => speaker.prepare(keys.split(" ")), 150);
    return () => clearTimeout(timer);
  }, [speaker, keys]);
}
