import { useFonts } from "expo-font";
import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { Provider } from "react-redux";

import { FONTS } from "../../constants/type";
import { SpeakerContext, useDevices } from "../../contexts/devices";
import { loadContent } from "../../device/content";
import type { Devices } from "../../device/devices";
import { createSpeaker } from "../../device/speaker";
import { openStore } from "../../store/openStore";
import { NewerFormatError } from "../../store/persistence/format";
import { DamagedRecordsError, setAside } from "../../store/persistence/records";
import { Button } from "../button";
import { Trouble } from "./Trouble";

class OpenElsewhereError extends Error {}

async function open(devices: Devices, onLost: () => void) {
  await devices.claim?.(onLost);
  const { store, content } = await openStore(devices, loadContent);
  return { store, speaker: createSpeaker(devices.audio, content) };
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
  const [hasFonts, fontError] = useFonts(FONTS);
  const [launch, setLaunch] = useState<Launch>();
  const isOpening = !launch;
  const isReady = !isOpening && (hasFonts || fontError !== null);
  const { store, speaker, error } = launch ?? {};

  useEffect(() => {
    if (isOpening) {
      const fail = (reason: unknown): void => setLaunch({ error: reason });
      open(devices, () => fail(new OpenElsewhereError())).then(setLaunch, fail);
    }
  }, [devices, isOpening]);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  // A clip cut off by a call or by leaving the app would otherwise count as playing for ever.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void speaker?.say());
    return () => subscription.remove();
  }, [speaker]);

  if (!isReady) {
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
