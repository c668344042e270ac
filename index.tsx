import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { launchOn } from "./components/startup/launch";
import { keptOffline } from "./device/browser/offline";
import { createRealDevices } from "./device/realDevices";
import { Sayable } from "./Sayable";

const devices = createRealDevices();
if (Platform.OS === "web" && !__DEV__ && isSecureContext) {
  devices.languages = keptOffline(devices.languages);
}

const launch = launchOn(devices);
registerRootComponent(() => <Sayable launch={launch} />);
