import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import { IsShownContext } from "../../contexts/layer";

const HIDDEN = Platform.select<object>({
  web: { visibility: "hidden" },
  default: { opacity: 0, pointerEvents: "none" },
});

/** One of several whole screens in the same place. Hidden, it keeps its size and loads its pictures. */
export function Layer({ isShown, children }: { isShown: boolean; children: ReactNode }) {
  const getIsShown = useLatestCallback(() => isShown);
  return (
    <View
      collapsable={false}
      aria-hidden={!isShown}
      style={[StyleSheet.absoluteFill, !isShown && HIDDEN]}
    >
      <IsShownContext value={getIsShown}>{children}</IsShownContext>
    </View>
  );
}
