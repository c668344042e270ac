import { type ReactNode, useState } from "react";
import styled from "styled-components/native";

import { RADIUS } from "../../constants/theme";
import { useTexts } from "../../contexts/texts";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { clientAdded } from "../../store/clients";
import { selectClients } from "../../store/selectors";
import { type ClientId, NAME_LIMIT, nameSchema } from "../../therapy/client";
import { fold } from "../../therapy/text";
import { Sheet, TextDialog } from "../dialog";
import { Notice, RowLabel, SearchField, TapRow } from "../form";
import { ListScreen } from "../list";
import { EmptyState } from "../screen";

const FEW_ENOUGH_TO_SCAN = 8;

export interface Listed {
  id: ClientId;
  name: string;
}

interface Props {
  title: string;
  chosen: ClientId;
  onChoose: (clientId: ClientId) => void;
  onBack?: () => void;
  renderButtons?: (client: Listed) => ReactNode;
}

/** The caseload, with "No client" first. A client who is added is chosen at once. */
export function ClientList({ chosen, onChoose, renderButtons, ...screen }: Props) {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const clients = useAppSelector(selectClients);
  const [query, setQuery] = useState("");
  const [isAdding, setAdding] = useState(false);
  const wanted = fold(query);
  const listed: Listed[] = wanted
    ? clients.filter(({ key }) => key.includes(wanted))
    : [{ id: null, name: t("clients.none") }, ...clients];

  return (
    <>
      <ListScreen
        {...screen}
        action={{ icon: "addClient", label: t("clients.add"), onTap: () => setAdding(true) }}
        header={
          <>
            {(clients.length > FEW_ENOUGH_TO_SCAN || query !== "") && (
              <SearchField label={t("clients.search")} value={query} onChangeText={setQuery} />
            )}
            {clients.length === 0 && <Notice>{t("clients.empty")}</Notice>}
          </>
        }
        empty={
          <EmptyState icon="search" title={t("clients.noMatch")} body={t("clients.noMatchHint")} />
        }
        items={listed}
        itemHeight={renderButtons ? 132 : 68}
        renderItem={(client) => (
          <ClientCard $isChosen={client.id === chosen}>
            <Name
              role="radio"
              checked={client.id === chosen}
              label={client.name}
              onTap={() => onChoose(client.id)}
            >
              <RowLabel icon={client.id === chosen ? "checked" : "unchecked"} label={client.name} />
            </Name>
            {renderButtons?.(client)}
          </ClientCard>
        )}
      />
      {isAdding && (
        <NameDialog
          title={t("clients.add")}
          onSave={(name) => onChoose(dispatch(clientAdded(name)).payload.id)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

export function ClientChooser({
  onChoose,
  onClose,
  ...list
}: Pick<Props, "title" | "chosen" | "onChoose"> & { onClose: () => void }) {
  function choose(clientId: ClientId): void {
    onClose();
    onChoose(clientId);
  }
  return (
    <Sheet title={list.title} onClose={onClose}>
      <ClientList onChoose={choose} onBack={onClose} {...list} />
    </Sheet>
  );
}

export function NameDialog(props: {
  title: string;
  initial?: string;
  onSave: (name: string) => void;
  onClose: () => void;
}) {
  const t = useTexts();
  return <TextDialog label={t("clients.name")} schema={nameSchema} limit={NAME_LIMIT} {...props} />;
}

const ClientCard = styled.View<{ $isChosen: boolean }>`
  flex-direction: ${({ theme }) => (theme.layout.isRoomy ? "row" : "column")};
  border: 2px solid
    ${({ theme, $isChosen }) => ($isChosen ? theme.colors.accent : theme.colors.card)};
  border-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Name = styled(TapRow)`
  flex-grow: 1;
  flex-shrink: 1;
`;
