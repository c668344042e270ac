import { hideAsync } from "expo-splash-screen";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { Provider } from "react-redux";

import { SpeakerContext } from "../../contexts/devices";
import { useTexts } from "../../contexts/texts";
import { NewerFormatError } from "../../store/persistence/format";
import { DamagedRecordsError, setAside } from "../../store/persistence/records";
import { Button } from "../button";
import { type Launch, OpenElsewhereError } from "./launch";
import { Trouble } from "./Trouble";

function troubleOf(error: unknown) {
  if (error instanceof OpenElsewhereError) {
    return "elsewhere";
  }
  if (error instanceof NewerFormatError) {
    return "newer";
  }
  return error instanceof DamagedRecordsError ? "damaged" : "unread";
}

/** Shows the app only once its fonts and everything stored have been read. */
export function Startup({ launch, children }: { launch: Launch; children: ReactNode }) {
  const t = useTexts();
  const { devices, retry, subscribe, getOutcome } = launch;
  // With useSyncExternalStore, all of Home's effects would run before it is painted.
  const [outcome, setOutcome] = useState(getOutcome);
  useEffect(() => subscribe(setOutcome), [subscribe]);
  const isOpening = !outcome;
  const { store, speaker, error } = outcome ?? {};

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
