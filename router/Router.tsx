import { ExpoRoot } from "expo-router";
import { type ComponentType, createContext, use } from "react";

import { Button } from "../components/button";
import { Opening, Trouble } from "../components/startup";
import { useTexts } from "../contexts/texts";
import { LATER_ROUTES } from "./laterRoutes";
import { type AfterHome, useAfterHome } from "./useAfterHome";

const AfterHomeContext = createContext<AfterHome | undefined>(undefined);

function LaterRoute({ file }: { file: string }) {
  const route = use(AfterHomeContext)?.allRoutes<{ default: ComponentType }>(file);
  return route ? <route.default /> : <Opening />;
}

const firstRoutes = require.context("../app", false, /\/(_layout|index|\+not-found)\.tsx$/);

const routes = Object.assign(
  (file: string) =>
    LATER_ROUTES.includes(file) ? { default: () => <LaterRoute file={file} /> } : firstRoutes(file),
  { ...firstRoutes, keys: () => [...firstRoutes.keys(), ...LATER_ROUTES] }
);

/** Shows Home at once. Any other route waits for its code and the words. */
export function Router() {
  const t = useTexts();
  const { afterHome, retry } = useAfterHome();
  if (retry) {
    return (
      <Trouble kind="unloaded">
        <Button look="primary" icon="again" label={t("common.retry")} onTap={retry} />
      </Trouble>
    );
  }
  return (
    <AfterHomeContext value={afterHome}>
      <ExpoRoot context={routes} />
      {afterHome && <afterHome.HeadStart />}
    </AfterHomeContext>
  );
}
