import { Redirect } from "expo-router";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import { Choices } from "../components/form";
import { Column, Halves, Section } from "../components/layout";
import { Overview, WordProgress } from "../components/progress";
import { WithHistory } from "../components/report";
import { ListScreen } from "../components/screen";
import { SendButtons } from "../components/send";
import { useClientName, useRouteClient } from "../hooks/useClient";
import { progressDocument } from "../therapy/documents/progressDocument";
import { type Period, PERIODS, progressOf } from "../therapy/progress";

export default function ProgressRoute() {
  const { t } = useTranslation();
  const { isRoomy } = useTheme().layout;
  const clientId = useRouteClient();
  const name = useClientName(clientId ?? null);
  const [period, setPeriod] = useState<Period>("all");
  const [now] = useState(() => new Date());
  // The chart is painted first, and the words below it follow.
  const isPainted = useDeferredValue(true, false);
  if (clientId === undefined) {
    return <Redirect href="/" />;
  }

  return (
    <WithHistory title={t("progress.title")} clientId={clientId}>
      {(history) => {
        const progress = progressOf(history, period, now);
        return (
          <ListScreen
            title={t("progress.title")}
            subtitle={name}
            header={
              <Column $gap={20}>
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
            }
            items={isPainted ? progress.words : []}
            itemHeight={92}
            columns={isRoomy ? 2 : 1}
            renderItem={(record) => <WordProgress record={record} clientId={clientId} />}
          />
        );
      }}
    </WithHistory>
  );
}
