import { difference } from "es-toolkit/array/difference";
import { router } from "expo-router";

import { useTexts } from "../../contexts/texts";
import { useWordFinder } from "../../hooks/useSession";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { activateClient } from "../../store/clientActions";
import { wordListToggled } from "../../store/plans";
import { selectAudience } from "../../store/selectors";
import { beginRepeat } from "../../store/sessionActions";
import { isAvailable } from "../../therapy/pool";
import { isMissed } from "../../therapy/report";
import type { Session } from "../../therapy/session";
import { LinkRow, PlainRow, RowLabel } from "../form";
import { Group } from "../layout";

export function MissedWords({ session }: { session: Session }) {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const { clientId } = session;
  const wordOf = useWordFinder(session);
  const audience = useAppSelector((state) => selectAudience(state, clientId));
  const missed = session.trials
    .filter(isMissed)
    .map(wordOf)
    .filter((word) => isAvailable(word, "practice", audience));
  const unlisted = difference(
    missed.map(({ id }) => id),
    audience.wordList
  );
  if (missed.length === 0 || session.language !== audience.language) {
    return null;
  }

  function practice(): void {
    dispatch(activateClient(clientId));
    dispatch(beginRepeat(session, missed));
    router.replace("/session/practice");
  }

  return (
    <Group>
      <LinkRow
        icon="again"
        label={t("report.practiceMissed")}
        detail={t("wordList.size", { count: missed.length })}
        onTap={practice}
      />
      {unlisted.length > 0 ? (
        <LinkRow
          icon="list"
          label={t("report.listMissed")}
          onTap={() => dispatch(wordListToggled({ clientId, ids: unlisted }))}
        />
      ) : (
        <PlainRow role="status">
          <RowLabel icon="checked" tone="correct" label={t("report.missedListed")} />
        </PlainRow>
      )}
    </Group>
  );
}
