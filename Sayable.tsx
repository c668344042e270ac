import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";

import { Startup } from "./components/startup";
import type { Launch } from "./components/startup/launch";
import { DevicesContext } from "./contexts/devices";
import { Translated } from "./contexts/texts";
import { Themed } from "./contexts/theme";
import { GestureRoot } from "./hooks/motion";
import { Router } from "./router/Router";

void preventAutoHideAsync();

/** The whole app, on whichever devices an entry point has launched it. */
export function Sayable({ launch }: { launch: Launch }) {
  return (
    <GestureRoot>
      <StatusBar style="auto" />
      <DevicesContext value={launch.devices}>
        <Translated>
          <Themed>
            <Startup launch={launch}>
              <Router />
            </Startup>
          </Themed>
        </Translated>
      </DevicesContext>
    </GestureRoot>
  );
}
