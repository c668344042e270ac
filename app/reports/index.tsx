import { router } from "expo-router";
import { useState } from "react";

import { ClientRow } from "../../components/clients";
import { Problem } from "../../components/form";
import { Group } from "../../components/layout";
import { ListScreen } from "../../components/list";
import { ReportRow, WithHistory } from "../../components/report";
import { EmptyState } from "../../components/screen";
import { useTexts } from "../../contexts/texts";
import { progressHref } from "../../hooks/navigation";
import { useUnlessDeleted } from "../../hooks/useClient";
import { useAppSelector } from "../../hooks/useStore";
import { selectActiveClientId } from "../../store/selectors";

export default function Reports() {
  const t = useTexts();
  // Looking at someone's reports does not make them the active client.
  const [chosenId, choose] = useState(useAppSelector(selectActiveClientId));
  const clientId = useUnlessDeleted(chosenId);
  const progress = {
    icon: "progress" as const,
    label: t("progress.title"),
    onTap: () => router.push(progressHref(clientId)),
  };
  return (
    <WithHistory title={t("reports.title")} clientId={clientId}>
      {({ reports, unreadable }) => (
        <ListScreen
          title={t("reports.title")}
          action={reports.length > 0 ? progress : undefined}
          header={
            <>
              <Group>
                <ClientRow clientId={clientId} onChange={choose} />
              </Group>
              <Problem>{unreadable > 0 && t("reports.unreadable", { count: unreadable })}</Problem>
            </>
          }
          empty={
            <EmptyState icon="reports" title={t("reports.empty")} body={t("reports.emptyHint")} />
          }
          items={reports}
          itemHeight={72}
          renderItem={(report) => <ReportRow report={report} clientId={clientId} />}
        />
      )}
    </WithHistory>
  );
}
