import { useSpeaker } from "../../contexts/devices";
import { useTexts } from "../../contexts/texts";
import { useAppDispatch } from "../../hooks/useStore";
import { takeSteps } from "../../store/sessionActions";
import { Button } from "../button";

export function MoveButton({ by, disabled }: { by: -1 | 1; disabled?: boolean }) {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const speaker = useSpeaker();

  function move(): void {
    // Left to the new item, falling silent would draw the screen a second time.
    void speaker.say();
    dispatch(takeSteps({ kind: "move", by }));
  }

  return (
    <Button
      stacked
      grow={1}
      look={by > 0 ? "primary" : "plain"}
      icon={by > 0 ? "next" : "back"}
      label={t(by > 0 ? "session.next" : "session.previous")}
      disabled={disabled}
      onTap={move}
    />
  );
}
