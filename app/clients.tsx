import { router } from "expo-router";
import { useState } from "react";
import styled from "styled-components/native";

import { Button } from "../components/button";
import { ClientList, DeleteClientDialog, type Listed, NameDialog } from "../components/clients";
import { Grid } from "../components/layout";
import { useTexts } from "../contexts/texts";
import { wordListHref } from "../hooks/navigation";
import { useAppDispatch, useAppSelector } from "../hooks/useStore";
import { activateClient } from "../store/clientActions";
import { clientRenamed } from "../store/clients";
import { selectActiveClientId } from "../store/selectors";

export default function Clients() {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const activeId = useAppSelector(selectActiveClientId);
  const [dialog, setDialog] = useState<{ kind: "rename" | "delete"; id: string; name: string }>();
  const close = (): void => setDialog(undefined);

  function renderButtons({ id, name }: Listed) {
    const named = (shown: string) => ({ shown, label: `${shown}: ${name}` });
    return (
      <Buttons>
        <Grid columns={3} gap={0}>
          <Button
            stacked
            look="quiet"
            icon="list"
            {...named(t("sources.list"))}
            onTap={() => router.push(wordListHref(id))}
          />
          {id && (
            <Button
              stacked
              look="quiet"
              icon="edit"
              {...named(t("clients.rename"))}
              onTap={() => setDialog({ kind: "rename", id, name })}
            />
          )}
          {id && (
            <Button
              stacked
              look="quietDanger"
              icon="delete"
              {...named(t("common.delete"))}
              onTap={() => setDialog({ kind: "delete", id, name })}
            />
          )}
        </Grid>
      </Buttons>
    );
  }

  return (
    <>
      <ClientList
        title={t("clients.title")}
        chosen={activeId}
        onChoose={(id) => dispatch(activateClient(id))}
        renderButtons={renderButtons}
      />
      {dialog?.kind === "rename" && (
        <NameDialog
          title={t("clients.rename")}
          initial={dialog.name}
          onSave={(name) => dispatch(clientRenamed({ id: dialog.id, name }))}
          onClose={close}
        />
      )}
      {dialog?.kind === "delete" && (
        <DeleteClientDialog id={dialog.id} name={dialog.name} onClose={close} />
      )}
    </>
  );
}

const Buttons = styled.View`
  width: ${({ theme }) => (theme.layout.isRoomy ? "280px" : "100%")};
`;
