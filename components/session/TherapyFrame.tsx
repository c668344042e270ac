import type { ReactNode } from "react";
import styled, { useTheme } from "styled-components/native";

import { useIsPainted } from "../../hooks/useIsPainted";
import { Fill, HandedFill, HandedRow } from "../layout";
import { Page } from "../screen";

interface Props {
  topBar: ReactNode;
  stage: ReactNode;
  caption: ReactNode;
  /** On a small phone. Larger screens give the caption more. */
  captionHeight?: number;
  /** Tiles, given whether they stand in one column beside the picture. */
  tools?: (isLadder: boolean) => ReactNode;
  actions: ReactNode;
}

/** The layout of every therapy screen. It never scrolls, and its controls never move. */
export function TherapyFrame({
  topBar,
  stage,
  caption,
  captionHeight = 84,
  tools,
  actions,
}: Props) {
  const { isWide, isTablet, isTight, gap } = useTheme().layout;
  const isLadder = isTablet && !isWide;
  // Where no setup screen gave time to draw it ahead, the top bar answers the tap.
  const isPainted = useIsPainted();
  const actionCard = isPainted && (
    <Panel>
      {!isLadder && tools?.(false)}
      <HandedRow gap={gap}>{actions}</HandedRow>
    </Panel>
  );

  if (isWide) {
    return (
      <Page isFull={isTight}>
        <Margins>
          {isTablet && topBar}
          <HandedFill gap={gap * 2}>
            <Fill>{isPainted && stage}</Fill>
            <Side>
              {!isTablet && topBar}
              <Fill>{isPainted && caption}</Fill>
              {actionCard}
            </Side>
          </HandedFill>
        </Margins>
      </Page>
    );
  }
  return (
    <Page isFull={isTight}>
      <Margins>
        {topBar}
        <HandedFill gap={gap}>
          <Fill>{isPainted && stage}</Fill>
          {isPainted && isLadder && tools && <Ladder>{tools(true)}</Ladder>}
        </HandedFill>
        <CaptionSpace $height={captionHeight * (isTablet ? 2 : isTight ? 1 : tools ? 1.3 : 1.6)}>
          {isPainted && caption}
        </CaptionSpace>
        {actionCard}
      </Margins>
    </Page>
  );
}

const Margins = styled.View`
  flex: 1;
  gap: ${({ theme }) => theme.layout.gap}px;
  padding: ${({ theme }) => (theme.layout.isTablet ? 20 : theme.layout.gap + 2)}px;
  user-select: none;
`;

const Panel = styled.View`
  gap: ${({ theme }) => theme.layout.gap * 1.5}px;
  padding: ${({ theme }) => theme.layout.gap + 2}px;
  border-radius: 24px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Ladder = styled(Panel)`
  align-self: center;
  width: 200px;
`;

const Side = styled.View`
  gap: ${({ theme }) => theme.layout.gap}px;
  width: ${({ theme }) => (theme.layout.isTablet ? 42 : 50)}%;
  min-width: 284px;
`;

const CaptionSpace = styled.View<{ $height: number }>`
  align-self: center;
  width: 100%;
  max-width: 660px;
  height: ${({ $height }) => $height}px;
`;
