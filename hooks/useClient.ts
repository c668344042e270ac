import { useLocalSearchParams } from "expo-router";
import { useEffect, useState } from "react";

import { useTexts } from "../contexts/texts";
import { loadHistory } from "../store/reportActions";
import { selectHistory } from "../store/selectors";
import type { ClientId } from "../therapy/client";
import { useAppDispatch, useAppSelector } from "./useStore";

export function useClientName(clientId: ClientId): string {
  const t = useTexts();
  return useAppSelector((state) => state.clients[clientId ?? ""]?.name) ?? t("clients.none");
}

/** For a client that a screen remembers, whose deletion may finish while it is open. */
export function useUnlessDeleted(clientId: ClientId): ClientId {
  return useAppSelector((state) => state.clients[clientId ?? ""]?.id ?? null);
}

/** The client that the route names, or undefined if there is no such client. */
export function useRouteClient(): ClientId | undefined {
  const { client } = useLocalSearchParams<{ client?: string }>();
  return useAppSelector((state) => (client ? state.clients[client]?.id : null));
}

/** `retry` is there only once reading has failed. */
export function useHistory(clientId: ClientId) {
  const dispatch = useAppDispatch();
  const history = useAppSelector((state) => selectHistory(state, clientId));
  const [failedFor, setFailedFor] = useState<ClientId>();
  const hasFailed = failedFor === clientId;
  useEffect(() => {
    if (!hasFailed) {
      dispatch(loadHistory(clientId)).catch(() => setFailedFor(clientId));
    }
  }, [clientId, hasFailed, dispatch]);
  return { history, retry: hasFailed ? () => setFailedFor(undefined) : undefined };
}
