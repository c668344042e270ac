import type { ReactNode } from "react";

import { useTexts } from "../../contexts/texts";
import { Dialog } from "./Dialog";

interface Props {
  title: string;
  body: string;
  onDelete: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function DeleteDialog({ onDelete, ...dialog }: Props) {
  const t = useTexts();
  const onTap = (): void => {
    dialog.onClose();
    onDelete();
  };
  return (
    <Dialog
      confirm={{ label: t("common.delete"), icon: "delete", look: "danger", onTap }}
      {...dialog}
    />
  );
}
