import { useDeferredValue } from "react";

import { useTexts } from "../../contexts/texts";
import { useWordFinder } from "../../hooks/useSession";
import { trialPhrases } from "../../therapy/documents/phrases";
import { itemGroups } from "../../therapy/documents/sessionDocument";
import type { History } from "../../therapy/history";
import { isMissed } from "../../therapy/report";
import type { Session } from "../../therapy/session";
import { PlainRow, RowLabel } from "../form";
import { Group } from "../layout";
import { Picture } from "../picture";
import { CUE_ICONS, Icon } from "../text";

export function Items({ session, history }: { session: Session; history: History }) {
  const t = useTexts();
  const wordOf = useWordFinder(session);
  // The score is painted first, and up to fifty rows follow it.
  const groups = useDeferredValue(itemGroups(t, session), []);
  return groups.map(({ heading, trials }) => (
    <Group key={heading} heading={heading}>
      {trials.map((trial) => (
        <PlainRow key={trial.index} testID="report-item">
          <Picture word={wordOf(trial)} size={56} />
          <RowLabel
            label={trial.text}
            detail={trialPhrases(t, session, history, trial).join("\n")}
          />
          {trial.outcome === "correct" && (
            <Icon name={CUE_ICONS[trial.highestCue]} tone="correct" />
          )}
          {isMissed(trial) && (
            <Icon name={session.part === "test" ? "minus" : "again"} tone="notYet" />
          )}
        </PlainRow>
      ))}
    </Group>
  ));
}
