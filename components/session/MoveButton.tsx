import { useTranslation } from "react-i18next";

import { useAppDispatch } from "../../hooks/useStore";
import { takeSteps } from "../../store/sessionActions";
import { Button } from "../button";

export function MoveButton({ by, disabled }: { by: -1 | 1; disabled?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Button
      stacked
      grow={1}
      look={by > 0 ? "primary" : "plain"}
      icon={by > 0 ? "next" : "back"}
      label={t(by > 0 ? "session.next" : "session.previous")}
      disabled={disabled}
      onTap={() => dispatch(takeSteps({ kind: "move", by }))}
    />
  );
}
