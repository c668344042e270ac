import { type ErrorBoundaryProps, router, Stack } from "expo-router";
import type { ComponentProps } from "react";
import { Platform } from "react-native";
import { useTheme } from "styled-components/native";

import { Button } from "../components/button";
import { Layer } from "../components/layout";
import { Trouble } from "../components/startup";
import { useTexts } from "../contexts/texts";
import { useStillness } from "../hooks/motion";

/** The stack's own view for a browser takes away a covered screen's size, and a list's rows with it. */
const asLayers: ComponentProps<typeof Stack>["layout"] = ({ state, descriptors }) => (
  <>
    {state.routes.map(({ key }, index) => (
      <Layer key={key} canFreeze isShown={index === state.index}>
        {descriptors[key].render()}
      </Layer>
    ))}
  </>
);

export default function Layout() {
  const { colors } = useTheme();
  const isStill = useStillness();
  return (
    <Stack
      layout={Platform.OS === "web" ? asLayers : undefined}
      screenOptions={{
        headerShown: false,
        gestureEnabled: false,
        animation: isStill ? "none" : "fade",
        animationDuration: 120,
        contentStyle: { backgroundColor: colors.page },
      }}
    />
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  const t = useTexts();
  function recover(): void {
    router.replace("/");
    void retry();
  }
  return (
    <Trouble kind="crash">
      <Button look="primary" icon="home" label={t("common.home")} onTap={recover} />
    </Trouble>
  );
}
