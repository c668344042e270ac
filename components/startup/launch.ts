import { noop } from "es-toolkit/function/noop";
import { loadAsync } from "expo-font";
import { Platform } from "react-native";

import { FONTS } from "../../constants/type";
import type { Devices } from "../../device/devices";
import { createSpeaker } from "../../device/speaker";
import { i18n } from "../../locales";
import { openStore } from "../../store/openStore";
import type { Language } from "../../therapy/vocabulary";

export class OpenElsewhereError extends Error {}

function showIn(language: Language): void {
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
    if (Platform.OS === "web") {
      document.documentElement.lang = language;
    }
  }
}

async function open(devices: Devices, onLost: () => void) {
  await devices.claim?.(onLost);
  const { store } = await openStore(devices, devices.languages);
  const follow = (): void => showIn(store.getState().pack.language);
  follow();
  store.subscribe(follow);
  return { store, speaker: createSpeaker(devices.audio, () => store.getState().pack) };
}

type Outcome = Partial<Awaited<ReturnType<typeof open>>> & { error?: unknown };
type Listener = (outcome: Outcome | undefined) => void;
export type Launch = ReturnType<typeof launchOn>;

/** Starts on the fonts and everything stored, which then load while React starts. */
export function launchOn(devices: Devices) {
  // If they fail, the system's fonts will do.
  const fontsLoaded = loadAsync(FONTS).catch(noop);
  let outcome: Outcome | undefined;
  let notify: Listener = noop;

  function settle(next: Outcome | undefined): void {
    outcome = next;
    notify(outcome);
  }

  function attempt(): void {
    const fail = (error: unknown): void => settle({ error });
    settle(undefined);
    open(devices, () => fail(new OpenElsewhereError()))
      .finally(() => fontsLoaded)
      .then(settle, (error: unknown) => {
        // With the settings unread, the trouble is told in the device's language.
        showIn(devices.languages.preferred());
        fail(error);
      });
  }

  attempt();
  return {
    devices,
    retry: attempt,
    /** Undefined while it is still opening. */
    getOutcome: (): Outcome | undefined => outcome,
    subscribe(listener: Listener): () => void {
      notify = listener;
      notify(outcome);
      return () => (notify = noop);
    },
  };
}
