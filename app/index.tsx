import { chunk } from "es-toolkit/array/chunk";
import { router } from "expo-router";
import styled, { useTheme } from "styled-components/native";

import { Button } from "../components/button";
import { PartTile, Shortcuts } from "../components/home";
import { Fill, Row } from "../components/layout";
import { Page } from "../components/screen";
import { Text } from "../components/text";
import { useTexts } from "../contexts/texts";
import { useClientName, useHistory } from "../hooks/useClient";
import { useAppSelector } from "../hooks/useStore";
import { selectActiveClientId } from "../store/selectors";
import { PARTS } from "../therapy/vocabulary";

const PLACES = ["words", "clients", "reports", "settings"] as const;

export default function Home() {
  const t = useTexts();
  const { isWide, gap } = useTheme().layout;
  const clientId = useAppSelector(selectActiveClientId);
  const name = useClientName(clientId);
  // Read ahead, so that Start, the summary and Reports need not wait for it.
  useHistory(clientId);

  return (
    <Page>
      <Margins>
        <Row $gap={16}>
          <Text variant="brand" role="heading" aria-level={1}>
            {t("home.title")}
          </Text>
          <ClientCorner>
            <Button
              look="quiet"
              icon={clientId ? "client" : "noClient"}
              shown={name}
              label={t("clients.changeFrom", { name })}
              onTap={() => router.push("/clients")}
            />
          </ClientCorner>
        </Row>
        <Shortcuts clientId={clientId} />
        {chunk(PARTS, isWide ? 4 : 2).map((parts) => (
          <Tiles key={parts[0]}>
            {parts.map((part) => (
              <PartTile key={part} part={part} />
            ))}
          </Tiles>
        ))}
        <Row $gap={Math.min(gap, 6)}>
          {PLACES.map((place) => (
            <Button
              key={place}
              stacked
              grow={1}
              look="quiet"
              icon={place}
              label={t(`${place}.title`)}
              onTap={() => router.push(`/${place}`)}
            />
          ))}
        </Row>
      </Margins>
    </Page>
  );
}

const Margins = styled.View`
  flex: 1;
  gap: ${({ theme }) => theme.layout.gap + 5}px;
  padding: ${({ theme }) => theme.layout.gap * 2.5}px;
`;

const ClientCorner = styled(Fill)`
  align-items: flex-end;
`;

const Tiles = styled.View`
  flex: 1;
  flex-direction: row;
  gap: ${({ theme }) => theme.layout.gap + 5}px;
`;
