import { Fragment } from "react";
import { Platform, View } from "react-native";
import type * as GestureHandler from "react-native-gesture-handler";
import type * as Reanimated from "react-native-reanimated";

// A browser needs neither library, and they would be a quarter of its bundle. Only a `require` in a
// branch on the platform is left out of it.

export const GestureRoot =
  Platform.OS === "web"
    ? Fragment
    : (require("react-native-gesture-handler") as typeof GestureHandler).GestureHandlerRootView;

/** A view whose style may hold a CSS transition. */
export const MovingView =
  Platform.OS === "web"
    ? View
    : (require("react-native-reanimated") as typeof Reanimated).default.View;

/** Whether the user has asked for reduced motion. */
export const useStillness =
  Platform.OS === "web"
    ? () => matchMedia("(prefers-reduced-motion: reduce)").matches
    : (require("react-native-reanimated") as typeof Reanimated).useReducedMotion;
