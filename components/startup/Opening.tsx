import { ActivityIndicator } from "react-native";
import { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { Centre } from "../layout";
import { Page } from "../screen";

/** Stands in for a screen whose code or words are still on their way. */
export function Opening() {
  const t = useTexts();
  const { colors } = useTheme();
  return (
    <Page>
      <Centre>
        <ActivityIndicator size="large" color={colors.accent} aria-label={t("reports.opening")} />
      </Centre>
    </Page>
  );
}
