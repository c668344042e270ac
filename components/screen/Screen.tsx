import type { ReactNode } from "react";
import styled, { useTheme } from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import { useTexts } from "../../contexts/texts";
import { goBack } from "../../hooks/navigation";
import { useIsPainted } from "../../hooks/useIsPainted";
import { useAppSelector } from "../../hooks/useStore";
import { selectIsLeftHanded } from "../../store/selectors";
import { Button } from "../button";
import { Fill, HandedRow } from "../layout";
import type { TapProps } from "../tap";
import { Text } from "../text";
import { Page } from "./Page";
import type { Paging } from "./usePaging";

const WIDEST_CONTENT = 1040;

export interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** The main action, which stays in view. */
  action?: TapProps & { icon: IconName };
  /** A line that stays in view with the action. */
  status?: string;
}

interface Props extends ScreenProps {
  paging?: Paging;
  /** A keyboard or switch then reaches the pinned buttons without passing through a long list. */
  isDockFirst?: boolean;
  children: ReactNode;
}

/** The space either side of a screen's content. */
export function useMargin(): number {
  const { width, gutter } = useTheme().layout;
  return Math.max(gutter, (width - WIDEST_CONTENT) / 2);
}

/** Back and a title above; page buttons and the main action below, or beside on a phone's side. */
export function Screen({
  title,
  subtitle,
  onBack = goBack,
  action,
  status,
  paging,
  isDockFirst = false,
  children,
}: Props) {
  const t = useTexts();
  const { isShort, isTight } = useTheme().layout;
  const isLeftHanded = useAppSelector(selectIsLeftHanded);
  const margin = useMargin();
  // The title and buttons answer the tap, and the content follows a frame behind.
  const isPainted = useIsPainted();
  const isPaged = paging && (paging.canGoUp || paging.canGoDown);
  const pagerShape = { stacked: isShort || Boolean(action), grow: action ? 0 : 1 };
  const controls = (isPaged || action) && (
    <>
      {isPaged && (
        <Button
          {...pagerShape}
          icon="pageUp"
          shown={t("common.up")}
          label={t("common.pageUp")}
          disabled={!paging.canGoUp}
          onTap={() => paging.turn(-1)}
        />
      )}
      {isPaged && (
        <Button
          {...pagerShape}
          icon="pageDown"
          shown={t("common.down")}
          label={t("common.pageDown")}
          disabled={!paging.canGoDown}
          onTap={() => paging.turn(1)}
        />
      )}
      {action && <Button look="primary" grow={1} stacked={isShort} {...action} />}
    </>
  );
  const statusLine = status ? (
    <Text variant="largeLabel" centered role="status">
      {status}
    </Text>
  ) : null;

  const dock =
    controls &&
    (isShort ? (
      <Rail>{controls}</Rail>
    ) : (
      <Footer>
        {statusLine}
        <Controls>{controls}</Controls>
      </Footer>
    ));

  return (
    <Page>
      <Parts $isBeside={isShort} $isReversed={isDockFirst !== (isShort && isLeftHanded)}>
        {isDockFirst && dock}
        <Fill>
          <Header $margin={margin}>
            <Button stacked look="quiet" icon="back" label={t("common.back")} onTap={onBack} />
            <Fill>
              <Text
                variant={isTight ? "smallTitle" : "title"}
                role="heading"
                aria-level={1}
                numberOfLines={2}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="detail" tone="soft" boxed numberOfLines={3}>
                  {subtitle}
                </Text>
              ) : null}
            </Fill>
            {isShort && statusLine}
          </Header>
          {isPainted && children}
        </Fill>
        {!isDockFirst && dock}
      </Parts>
    </Page>
  );
}

const Parts = styled.View<{ $isBeside: boolean; $isReversed: boolean }>`
  flex: 1;
  flex-direction: ${({ $isBeside, $isReversed }) => ($isBeside ? "row" : "column") + ($isReversed ? "-reverse" : "")};
`;

const Header = styled.View<{ $margin: number }>`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: ${({ theme }) => (theme.layout.isTight ? 6 : 12)}px ${({ $margin }) => $margin}px;
`;

const Dock = styled.View`
  gap: 8px;
  padding: 8px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  border-radius: 28px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Footer = styled(Dock)`
  align-self: center;
  width: ${({ theme }) => Math.min(theme.layout.width - 12, 620)}px;
  margin: 4px 0 ${({ theme }) => theme.layout.gap}px;
`;

const Rail = styled(Dock)`
  justify-content: center;
  width: 112px;
  margin: 6px;
`;

const Controls = styled(HandedRow)`
  justify-content: center;
`;
