import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Paper } from "../screen";

interface Props {
  kind: "elsewhere" | "newer" | "damaged" | "unread" | "crash";
  children: ReactNode;
}

/** A calm whole screen for when the app cannot go on. It needs no store. */
export function Trouble({ kind, children }: Props) {
  const { t } = useTranslation();
  return (
    <Paper role="main">
      <EmptyState icon="info" title={t(`trouble.${kind}.title`)} body={t(`trouble.${kind}.body`)}>
        {children}
      </EmptyState>
    </Paper>
  );
}
