import { type ErrorBoundaryProps, router, Stack } from "expo-router";
import { useTranslation } from "react-i18next";
import { useReducedMotion } from "react-native-reanimated";
import { useTheme } from "styled-components/native";

import { Button } from "../components/button";
import { Trouble } from "../components/startup";

export default function Layout() {
  const { colors } = useTheme();
  const isStill = useReducedMotion();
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
  const { t } = useTranslation();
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
