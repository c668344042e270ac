import { noop } from "es-toolkit";
import { loadAsync } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, Platform } from "react-native";
import { Provider } from "react-redux";

import { FONTS } from "../../constants/type";
import { SpeakerContext, useDevices } from "../../contexts/devices";
import type { Devices } from "../../device/devices";
import { createSpeaker } from "../../device/speaker";
import { i18n } from "../../locales";
import { openStore } from "../../store/openStore";
import { NewerFormatError } from "../../store/persistence/format";
import { DamagedRecordsError, setAside } from "../../store/persistence/records";
import type { Language } from "../../therapy/vocabulary";
import { Button } from "../button";
import { Trouble } from "./Trouble";

// If they fail, the system's fonts will do.
const fontsLoaded = loadAsync(FONTS).catch(noop);

class OpenElsewhereError extends Error {}

function showIn(language: Language): void {
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
    if (Platform.OS === "web") {
      document.documentElement.lang = language;
    }
  }
}

async function open(devices: Devices, onLost: () => void) {
  // Until the settings have been read, any trouble is told in the device's language.
  showIn(devices.languages.preferred());
  await devices.claim?.(onLost);
  const { store } = await openStore(devices, devices.languages);
  const follow = (): void => showIn(store.getState().pack.language);
  follow();
  store.subscribe(follow);
  return { store, speaker: createSpeaker(devices.audio, () => store.getState().pack) };
}

type Launch = Partial<Awaited<ReturnType<typeof open>>> & { error?: unknown };

function troubleOf(error: unknown) {
  if (error instanceof OpenElsewhereError) {
    return "elsewhere";
  }
  if (error instanceof NewerFormatError) {
    return "newer";
  }
  return error instanceof DamagedRecordsError ? "damaged" : "unread";
}

/** Shows the app only once its fonts, its words and everything stored have been read. */
export function Startup({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const devices = useDevices();
  const [launch, setLaunch] = useState<Launch>();
  const isOpening = !launch;
  const { store, speaker, error } = launch ?? {};

  useEffect(() => {
    if (isOpening) {
      const fail = (reason: unknown): void => setLaunch({ error: reason });
      open(devices, () => fail(new OpenElsewhereError()))
        .finally(() => fontsLoaded)
        .then(setLaunch, fail);
    }
  }, [devices, isOpening]);

  useEffect(() => {
    if (!isOpening) {
      void hideAsync();
    }
  }, [isOpening]);

  // A clip cut off by a call or by leaving the app would otherwise count as playing for ever.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void speaker?.say());
    return () => subscription.remove();
  }, [speaker]);

  if (isOpening) {
    return null;
  }
  if (store && speaker) {
    return (
      <Provider store={store}>
        <SpeakerContext value={speaker}>{children}</SpeakerContext>
      </Provider>
    );
  }
  const kind = troubleOf(error);
  const retry = (): void => setLaunch(undefined);
  return (
    <Trouble kind={kind}>
      <Button
        look="primary"
        icon="again"
        label={t(kind === "elsewhere" ? "trouble.useHere" : "common.retry")}
        onTap={retry}
      />
      {error instanceof DamagedRecordsError && (
        <Button
          icon="next"
          label={t("trouble.setAside")}
          onTap={() => setAside(devices, error.keys).then(retry, retry)}
        />
      )}
    </Trouble>
  );
}
