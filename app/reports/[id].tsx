import { useState } from "react";

import { ClientChooser } from "../../components/clients";
import { DeleteDialog } from "../../components/dialog";
import { LinkRow } from "../../components/form";
import { Group } from "../../components/layout";
import { ReportScreen, WithReport } from "../../components/report";
import { useTexts } from "../../contexts/texts";
import { goBack } from "../../hooks/navigation";
import { useAppDispatch } from "../../hooks/useStore";
import { deleteReport, moveReport } from "../../store/reportActions";
import type { Thunk } from "../../store/state";

export default function SavedReport() {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<"move" | "delete">();
  const close = (): void => setDialog(undefined);

  // Staying until the files are written would offer the report to be moved or deleted again.
  function leaveWith(change: Thunk<Promise<void>>): void {
    void dispatch(change);
    goBack();
  }

  return (
    <WithReport>
      {(session) => (
        <ReportScreen session={session}>
          <Group>
            <LinkRow icon="move" label={t("reports.move")} onTap={() => setDialog("move")} />
            <LinkRow
              icon="delete"
              tone="danger"
              label={t("reports.delete")}
              onTap={() => setDialog("delete")}
            />
          </Group>
          {dialog === "move" && (
            <ClientChooser
              title={t("reports.move")}
              chosen={session.clientId}
              onChoose={(clientId) => leaveWith(moveReport(session, clientId))}
              onClose={close}
            />
          )}
          {dialog === "delete" && (
            <DeleteDialog
              title={t("reports.deleteTitle")}
              body={t("reports.deleteBody")}
              onDelete={() => leaveWith(deleteReport(session))}
              onClose={close}
            />
          )}
        </ReportScreen>
      )}
    </WithReport>
  );
}
