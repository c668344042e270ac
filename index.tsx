import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createRealDevices } from "./device/realDevices";
import { Sayable } from "./Sayable";

const devices = createRealDevices();

registerRootComponent(() => <Sayable devices={devices} />);
