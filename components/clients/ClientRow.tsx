import { useState } from "react";

import { useTexts } from "../../contexts/texts";
import { useClientName } from "../../hooks/useClient";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { activateClient } from "../../store/clientActions";
import { selectActiveClientId } from "../../store/selectors";
import type { ClientId } from "../../therapy/client";
import { RowLabel, TapRow } from "../form";
import { Group } from "../layout";
import { Text } from "../text";
import { ClientChooser } from "./ClientList";

/** One name and Change. Clients see this screen, so the caseload stays out of sight. */
export function ClientRow({
  clientId,
  onChange,
}: {
  clientId: ClientId;
  onChange: (clientId: ClientId) => void;
}) {
  const t = useTexts();
  const name = useClientName(clientId);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <TapRow label={t("clients.changeFrom", { name })} onTap={() => setChoosing(true)}>
        <RowLabel icon={clientId ? "client" : "noClient"} label={name} />
        <Text variant="largeLabel" tone="accent">
          {t("clients.change")}
        </Text>
      </TapRow>
      {isChoosing && (
        <ClientChooser
          title={t("clients.choose")}
          chosen={clientId}
          onChoose={onChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function ActiveClient() {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const clientId = useAppSelector(selectActiveClientId);
  return (
    <Group heading={t("clients.one")}>
      <ClientRow clientId={clientId} onChange={(chosen) => dispatch(activateClient(chosen))} />
    </Group>
  );
}
