import { compact } from "es-toolkit/array/compact";
import { useState } from "react";

import { useTexts } from "../../contexts/texts";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { deleteClient } from "../../store/clientActions";
import { selectOwnWordIds } from "../../store/selectors";
import { DeleteDialog } from "../dialog";
import { CheckRow } from "../form";

interface Props {
  id: string;
  name: string;
  onClose: () => void;
}

export function DeleteClientDialog({ id, name, onClose }: Props) {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const count = useAppSelector((state) => selectOwnWordIds(state, id).length);
  const [keepWords, setKeepWords] = useState(false);
  return (
    <DeleteDialog
      title={t("common.deleteTitle", { name })}
      body={compact([t("clients.deleteBody"), count > 0 && t("clients.ownWords", { count })]).join(
        " "
      )}
      onDelete={() => dispatch(deleteClient(id, keepWords))}
      onClose={onClose}
    >
      {count > 0 && (
        <CheckRow
          flush
          label={t("clients.keepWords")}
          detail={t("clients.keepWordsDetail")}
          checked={keepWords}
          onTap={() => setKeepWords(!keepWords)}
        />
      )}
    </DeleteDialog>
  );
}
