import type { ReactNode } from "react";
import styled, { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { retryWrites } from "../../store/reportActions";
import { endActiveSession } from "../../store/sessionActions";
import type { Session } from "../../therapy/session";
import { Button } from "../button";
import { Bar } from "../charts";
import { Fill, Row } from "../layout";
import { Text } from "../text";

interface Props {
  session: Pick<Session, "part" | "position"> & { trials: { length: number } };
  /** In place of ending at once. */
  onEnd?: () => void;
  children?: ReactNode;
}

export function TopBar({ session: { part, position, trials }, onEnd, children }: Props) {
  const t = useTexts();
  const { isTight } = useTheme().layout;
  const hasUnsavedChanges = useAppSelector((state) => state.runtime.hasUnsavedChanges);
  const dispatch = useAppDispatch();
  return (
    <Row>
      <Button
        stacked
        look="quiet"
        icon="close"
        label={t("session.end")}
        onTap={onEnd ?? (() => dispatch(endActiveSession("complete")))}
      />
      {isTight && hasUnsavedChanges ? (
        <Standing role="alert">
          <Button
            stacked
            look="notYet"
            icon="warning"
            label={`${t("report.notKept")}. ${t("common.retry")}`}
            onTap={() => dispatch(retryWrites())}
          />
        </Standing>
      ) : (
        <Standing>
          <Row>
            <Fill>
              <Text
                variant="largeLabel"
                tone="accent"
                role="heading"
                aria-level={1}
                numberOfLines={1}
              >
                {t(`parts.${part}`)}
              </Text>
            </Fill>
            <Text variant={children ? "label" : "largeLabel"} tone="soft" testID="counter">
              {t("session.counter", { place: position + 1, total: trials.length })}
            </Text>
          </Row>
          <Bar share={(position + 1) / trials.length} thickness={8} />
        </Standing>
      )}
      {children}
    </Row>
  );
}

const Standing = styled.View`
  flex: 1;
  gap: 8px;
  padding: 0 ${({ theme }) => theme.layout.gap - 4}px;
`;
