import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { IsShownContext } from "../../contexts/layer";

const HIDDEN = Platform.select<object>({
  web: { visibility: "hidden" },
  default: { opacity: 0, pointerEvents: "none" },
});

// A change of visibility styles every element inside anew, and this does not. Safari has it from 18.
const FROZEN: object =
  Platform.OS === "web" && CSS.supports("content-visibility", "hidden")
    ? { contentVisibility: "hidden" }
    : HIDDEN;

interface Props {
  isShown: boolean;
  /** Nothing in it need be measured or loaded while it is hidden. */
  canFreeze?: boolean;
  children: ReactNode;
}

/** One of several whole screens in the same place. Hidden, it keeps its size and loads its pictures. */
export function Layer({ isShown, canFreeze = false, children }: Props) {
  const getIsShown = useLatestCallback(() => isShown);
  return (
    <View
      collapsable={false}
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, !isShown && (canFreeze ? FROZEN : HIDDEN)]}
    >
      <IsShownContext value={getIsShown}>{children}</IsShownContext>
    </View>
  );
}
