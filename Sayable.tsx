import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Startup } from "./components/startup";
import { DevicesContext } from "./contexts/devices";
import { Themed } from "./contexts/theme";
import type { Devices } from "./device/devices";
import { i18n } from "./locales";

void preventAutoHideAsync();

const routes = require.context("./app");

/** The whole app, on whichever devices an entry point hands in. */
export function Sayable({ devices }: { devices: Devices }) {
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <DevicesContext value={devices}>
        <I18nextProvider i18n={i18n}>
          <Themed>
            <Startup>
              <ExpoRoot context={routes} />
            </Startup>
          </Themed>
        </I18nextProvider>
      </DevicesContext>
    </GestureHandlerRootView>
  );
}
