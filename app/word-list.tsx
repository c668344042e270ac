import { Redirect } from "expo-router";
import { useState } from "react";
import { useTheme } from "styled-components/native";

import { Choice } from "../components/form";
import { ListScreen } from "../components/list";
import { EmptyState } from "../components/screen";
import { ListTile, useWordSearch } from "../components/words";
import { useTexts } from "../contexts/texts";
import { goBack } from "../hooks/navigation";
import { useClientName, useRouteClient } from "../hooks/useClient";
import { useAppSelector } from "../hooks/useStore";
import { selectAudience, selectListSize } from "../store/selectors";
import type { ClientId } from "../therapy/client";
import { isAvailable } from "../therapy/pool";
import { NOUN_CATEGORIES } from "../therapy/vocabulary";

export default function WordListRoute() {
  const clientId = useRouteClient();
  return clientId === undefined ? <Redirect href="/" /> : <WordList clientId={clientId} />;
}

function WordList({ clientId }: { clientId: ClientId }) {
  const t = useTexts();
  const { width, textScale } = useTheme().layout;
  const name = useClientName(clientId);
  const audience = useAppSelector((state) => selectAudience(state, clientId));
  const count = useAppSelector((state) => selectListSize(state, clientId));
  // The list as it was when asked for, so that a picture does not vanish from under the finger.
  const [chosen, setChosen] = useState<string[]>();
  const { words, renderSearch } = useWordSearch(
    NOUN_CATEGORIES,
    (word) => chosen?.includes(word.id) ?? isAvailable(word, "practice", audience)
  );

  return (
    <ListScreen
      title={t("sources.list")}
      subtitle={name}
      status={t("wordList.chosen", { count })}
      action={{ icon: "check", label: t("common.done"), onTap: goBack }}
      header={renderSearch(
        <Choice
          role="checkbox"
          icon="list"
          label={t("wordList.onlyChosen")}
          checked={Boolean(chosen)}
          onTap={() => setChosen(chosen ? undefined : audience.wordList)}
        />
      )}
      empty={<EmptyState icon="search" title={t("words.noMatch")} body={t("words.noMatchHint")} />}
      items={words}
      itemHeight={140}
      columns={Math.min(6, Math.floor(width / (124 * Math.sqrt(textScale))))}
      renderItem={(word) => <ListTile word={word} clientId={clientId} />}
    />
  );
}
