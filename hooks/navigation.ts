import { type Href, router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

import type { ClientId } from "../therapy/client";

export const goHome = (): void => router.dismissTo("/");

/** A screen opened by a link has nothing behind it, so its Back goes Home. */
export const goBack = (): void => (router.canGoBack() ? router.back() : goHome());

/** How a route names a client. An empty one is "No client". */
const clientParam = (clientId: ClientId) => ({ client: clientId ?? "" });

export const wordListHref = (clientId: ClientId): Href => ({
  pathname: "/word-list",
  params: clientParam(clientId),
});

export const progressHref = (clientId: ClientId): Href => ({
  pathname: "/progress",
  params: clientParam(clientId),
});

export const reportHref = (
  screen: "summary" | "reports",
  id: string,
  clientId: ClientId
): Href => ({
  pathname: `/${screen}/[id]`,
  params: { id, ...clientParam(clientId) },
});

/** Holds back any way of leaving the screen. Gives the two answers while one is waiting. */
export function useLeaveGuard(isGuarded: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<Parameters<typeof navigation.dispatch>[0]>();
  usePreventRemove(isGuarded, ({ data }) => {
    setHeld(data.action);
    // A browser's Back has already moved its history, and a second would leave the site.
    if (Platform.OS === "web" && data.action.type === "RESET") {
      history.forward();
    }
  });
  return held && { stay: () => setHeld(undefined), leave: () => navigation.dispatch(held) };
}

const holdUnload = (event: Event): void => event.preventDefault();

/** Has a browser ask before it reloads or closes the page. */
export function useUnloadGuard(isGuarded: boolean): void {
  useEffect(() => {
    if (isGuarded && Platform.OS === "web") {
      addEventListener("beforeunload", holdUnload);
      return () => removeEventListener("beforeunload", holdUnload);
    }
  }, [isGuarded]);
}
