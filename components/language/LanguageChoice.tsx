import { useNavigation } from "expo-router";
import { useState } from "react";
import { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { switchLanguage } from "../../store/languageActions";
import type { ContentPack } from "../../therapy/contentPack";
import { type Language, LANGUAGES } from "../../therapy/vocabulary";
import { Choice, Problem, RowLabel } from "../form";
import { Card, Grid, Row } from "../layout";

/** Each language goes by its own name, so a wrong choice can be undone without reading the new one. */
export function LanguageChoice({ onSwitched }: { onSwitched: (pack: ContentPack) => void }) {
  const t = useTexts();
  const { isNarrow } = useTheme().layout;
  const { isFocused } = useNavigation();
  const dispatch = useAppDispatch();
  const current = useAppSelector((state) => state.pack.language);
  const [loading, setLoading] = useState<Language>();
  const [hasFailed, setFailed] = useState(false);

  function choose(language: Language): void {
    if (!loading) {
      setLoading(language);
      setFailed(false);
      dispatch(switchLanguage(language, isFocused))
        .then(
          (pack) => pack && onSwitched(pack),
          () => setFailed(true)
        )
        .finally(() => setLoading(undefined));
    }
  }

  return (
    <Card>
      <Row $gap={12}>
        <RowLabel icon="language" label={t("settings.language")} />
      </Row>
      <Grid columns={isNarrow ? 2 : 3} gap={6}>
        {LANGUAGES.map((language) => (
          <Choice
            key={language}
            label={t("settings.ownName", { lng: language })}
            checked={language === (loading ?? current)}
            onTap={() => choose(language)}
          />
        ))}
      </Grid>
      <Problem>{hasFailed && t("settings.languageFailed")}</Problem>
    </Card>
  );
}
