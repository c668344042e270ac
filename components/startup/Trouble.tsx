import type { ReactNode } from "react";

import { useTexts } from "../../contexts/texts";
import { EmptyState, Paper } from "../screen";

interface Props {
  kind: "elsewhere" | "newer" | "damaged" | "unread" | "unloaded" | "crash";
  children: ReactNode;
}

/** A calm whole screen for when the app cannot go on. It needs no store. */
export function Trouble({ kind, children }: Props) {
  const t = useTexts();
  return (
    <Paper role="main">
      <EmptyState icon="info" title={t(`trouble.${kind}.title`)} body={t(`trouble.${kind}.body`)}>
        {children}
      </EmptyState>
    </Paper>
  );
}
