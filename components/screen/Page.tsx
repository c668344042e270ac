import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styled from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { retryWrites } from "../../store/reportActions";
import { Button } from "../button";
import { Fill } from "../layout";
import { Icon, Text } from "../text";

interface Props {
  /** It has no room for the banner about unsaved work, and tells of that itself. */
  isFull?: boolean;
  children: ReactNode;
}

/** The paper under every screen: clear of the system's bars and of the keyboard. */
export function Page({ isFull = false, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const hasUnsavedChanges = useAppSelector((state) => state.runtime.hasUnsavedChanges);
  return (
    <Paper behavior="padding">
      <Fill
        role="main"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        {hasUnsavedChanges && !isFull && <UnsavedBanner />}
        {children}
      </Fill>
    </Paper>
  );
}

function UnsavedBanner() {
  const t = useTexts();
  const dispatch = useAppDispatch();
  return (
    <Banner role="alert">
      <Icon name="warning" tone="notYet" />
      <Fill>
        <Text variant="label" tone="notYet">
          {t("trouble.unsaved")}
        </Text>
      </Fill>
      <Button
        stacked
        look="notYetChosen"
        icon="again"
        label={t("common.retry")}
        onTap={() => dispatch(retryWrites())}
      />
    </Banner>
  );
}

export const Paper = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

const Banner = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 2px 8px 2px 12px;
  background-color: ${({ theme }) => theme.colors.notYetWash};
`;
