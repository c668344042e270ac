import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createRealDevices } from "../device/realDevices";
import { Demo } from "./Demo";

const real = createRealDevices();

registerRootComponent(() => <Demo real={real} />);
