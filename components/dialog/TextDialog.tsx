import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { Field, problemText } from "../form";
import { Dialog } from "./Dialog";

interface Props {
  title: string;
  label: string;
  initial?: string;
  schema: z.ZodString;
  limit: number;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Asks for one line of text. */
export function TextDialog({ title, label, initial = "", schema, limit, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [wasTried, setTried] = useState(false);
  const { data, error } = schema.safeParse(text);

  function save(): void {
    setTried(true);
    if (!error) {
      onSave(data);
      onClose();
    }
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      confirm={{ label: t("common.save"), icon: "check", onTap: save }}
    >
      <Field
        autoFocus
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        error={wasTried ? problemText(t, error?.issues[0], limit) : undefined}
      />
    </Dialog>
  );
}
