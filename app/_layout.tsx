import { type ErrorBoundaryProps, router, Stack } from "expo-router";
import { useTheme } from "styled-components/native";

import { Button } from "../components/button";
import { Trouble } from "../components/startup";
import { useTexts } from "../contexts/texts";
import { useStillness } from "../hooks/motion";

export default function Layout() {
  const { colors } = useTheme();
  const isStill = useStillness();
  return (
    <Stack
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
