import { Redirect } from "expo-router";
import { useState } from "react";
import { useTheme } from "styled-components/native";

import { Choices, languageOptions } from "../components/form";
import { Column, Halves, Section } from "../components/layout";
import { ListScreen } from "../components/list";
import { Overview, WordProgress } from "../components/progress";
import { WithHistory } from "../components/report";
import { SendButtons } from "../components/send";
import { useTexts } from "../contexts/texts";
import { useClientName, useRouteClient } from "../hooks/useClient";
import { useIsPainted } from "../hooks/useIsPainted";
import { useAppSelector } from "../hooks/useStore";
import { progressDocument } from "../therapy/documents/progressDocument";
import { languagesOf } from "../therapy/history";
import { type Period, PERIODS, progressOf } from "../therapy/progress";
import type { Language } from "../therapy/vocabulary";

export default function ProgressRoute() {
  const t = useTexts();
  const { isRoomy } = useTheme().layout;
  const clientId = useRouteClient();
  const name = useClientName(clientId ?? null);
  const [period, setPeriod] = useState<Period>("all");
  const [chosen, choose] = useState<Language>();
  const current = useAppSelector((state) => state.pack.language);
  const [now] = useState(() => new Date());
  const isPainted = useIsPainted();

  // A list shows nothing until it has measured its rows, so they wait for the chart.
  const [hasChart, setHasChart] = useState(false);
  if (clientId === undefined) {
    return <Redirect href="/" />;
  }

  return (
    <WithHistory title={t("progress.title")} clientId={clientId}>
      {(history) => {
        const languages = languagesOf(history);
        const language = chosen ?? languages[0] ?? current;
        const progress = isPainted && progressOf(history, language, period, now);
        return (
          <ListScreen
            title={t("progress.title")}
            subtitle={name}
            header={
              progress && (
                <Column $gap={20} onLayout={() => setHasChart(true)}>
                  {languages.length > 1 && (
                    <Choices
                      columns={Math.min(languages.length, isRoomy ? 5 : 2)}
                      options={languageOptions(t, languages)}
                      chosen={language}
                      onTap={choose}
                    />
                  )}
                  <Halves
                    first={
                      <Choices
                        options={PERIODS.map((value) => ({ value, label: t(`periods.${value}`) }))}
                        chosen={period}
                        onTap={setPeriod}
                      />
                    }
                    second={
                      <SendButtons write={() => progressDocument(t, progress, period, name, now)} />
                    }
                  />
                  <Overview progress={progress} />
                  {progress.words.length > 0 && <Section heading={t("progress.words")} />}
                </Column>
              )
            }
            items={progress && hasChart ? progress.words : []}
            itemHeight={92}
            columns={isRoomy ? 2 : 1}
            renderItem={(record) => (
              <WordProgress record={record} about={{ part: "practice", language, clientId }} />
            )}
          />
        );
      }}
    </WithHistory>
  );
}
