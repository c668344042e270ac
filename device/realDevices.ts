import { Platform } from "react-native";

import type * as Browser from "./browser";
import type * as Phone from "./phone";

// Only a `require` in a branch on the platform is left out of the other platforms' bundles.
export const createRealDevices =
  Platform.OS === "web"
    ? (require("./browser") as typeof Browser).createBrowserDevices
    : (require("./phone") as typeof Phone).createPhoneDevices;
