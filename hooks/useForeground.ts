import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** False in the background, and under a dialog of the system's. */
export const useForeground = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState === "active");
