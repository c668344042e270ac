import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { use } from "react";
import { Platform } from "react-native";

import { launchOn } from "./components/startup/launch";
import { keptOffline } from "./device/browser/offline";
import { createRealDevices } from "./device/realDevices";

// This comes first because it also runs Expo's set-up, which `import()` needs.
registerRootComponent(Root);

// This parts Home's code from the store's, and a browser readies the two side by side.
const screens = import("./Sayable");

const devices = createRealDevices();
if (Platform.OS === "web" && !__DEV__ && "serviceWorker" in navigator) {
  devices.languages = keptOffline(devices.languages);
}
const launch = launchOn(devices);

function Root() {
  const { Sayable } = use(screens);
  return <Sayable launch={launch} />;
}
