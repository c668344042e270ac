import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";

import { useTexts } from "../../contexts/texts";
import { Themed } from "../../contexts/theme";
import { useHistory, useRouteClient } from "../../hooks/useClient";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import type { Index } from "../../store/persistence/archive";
import { loadReport } from "../../store/reportActions";
import type { ClientId } from "../../therapy/client";
import type { Session } from "../../therapy/session";
import { Button } from "../button";
import { EmptyState, Screen } from "../screen";

/** Finds the session that the route names, or goes Home if there is none. */
export function WithReport({ children }: { children: (session: Session) => ReactNode }) {
  const dispatch = useAppDispatch();
  const { id } = useLocalSearchParams<{ id: string }>();
  const clientId = useRouteClient();
  const lastEnded = useAppSelector((state) => state.runtime.lastEnded);
  const [found, setFound] = useState<Session | "nothing" | undefined>(
    lastEnded?.id === id ? lastEnded : undefined
  );
  useEffect(() => {
    if (!found && clientId !== undefined) {
      dispatch(loadReport(clientId, id)).then(
        (session) => setFound(session ?? "nothing"),
        () => setFound("nothing")
      );
    }
  }, [found, clientId, id, dispatch]);

  if (found === "nothing" || clientId === undefined) {
    return <Redirect href="/" />;
  }
  return found && <Themed hue={found.part}>{children(found)}</Themed>;
}

interface Props {
  title: string;
  clientId: ClientId;
  children: (history: Index) => ReactNode;
}

/** Stands in for a screen while a client's history is being read, or cannot be. */
export function WithHistory({ title, clientId, children }: Props) {
  const t = useTexts();
  const { history, retry } = useHistory(clientId);
  if (history) {
    return children(history);
  }
  return (
    <Screen title={title} subtitle={retry ? undefined : t("reports.opening")}>
      {retry && (
        <EmptyState icon="info" title={t("trouble.unread.title")} body={t("trouble.unread.body")}>
          <Button look="primary" icon="again" label={t("common.retry")} onTap={retry} />
        </EmptyState>
      )}
    </Screen>
  );
}
