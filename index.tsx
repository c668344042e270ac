import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { createRealDevices } from "./device/realDevices";
import { Sayable } from "./Sayable";

if (Platform.OS === "web" && !__DEV__ && isSecureContext) {
  void navigator.serviceWorker.register("/sw.js");
}

const devices = createRealDevices();

registerRootComponent(() => <Sayable devices={devices} />);
