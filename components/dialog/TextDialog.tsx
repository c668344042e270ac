import { useState } from "react";
import * as v from "valibot";

import { useTexts } from "../../contexts/texts";
import { Field, problemText } from "../form";
import { Dialog } from "./Dialog";

interface Props {
  title: string;
  label: string;
  initial?: string;
  schema: v.GenericSchema<string>;
  limit: number;
  onSave: (text: string) => void;
  onClose: () => void;
}

/** Asks for one line of text. */
export function TextDialog({ title, label, initial = "", schema, limit, onSave, onClose }: Props) {
  const t = useTexts();
  const [text, setText] = useState(initial);
  const [wasTried, setTried] = useState(false);
  const check = () => v.safeParse(schema, text);

  function save(): void {
    const { success, output } = check();
    setTried(true);
    if (success) {
      onSave(output);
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
        error={wasTried ? problemText(t, check().issues?.[0], limit) : undefined}
      />
    </Dialog>
  );
}
