import { useTexts } from "../../contexts/texts";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { selectOtherDeck } from "../../store/selectors";
import { switchDeck } from "../../store/sessionActions";
import type { Session } from "../../therapy/session";
import { Button } from "../button";

/** Swaps the cards still to come for verbs, and back. */
export function VerbsShortcut({ session }: { session: Session }) {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const hasCards = useAppSelector((state) => selectOtherDeck(state, session).length > 0);
  const { verbsOnly } = session;
  return (
    <Button
      stacked
      role="checkbox"
      checked={verbsOnly}
      look={verbsOnly ? "primary" : "quiet"}
      icon={verbsOnly ? "checked" : "verb"}
      label={t("wordTypes.verb")}
      disabled={!hasCards}
      onTap={() => dispatch(switchDeck(session))}
    />
  );
}
