import { LinearGradient } from "expo-linear-gradient";
import { router } from "expo-router";
import styled, { useTheme } from "styled-components/native";

import { HUES } from "../../constants/colors";
import { useTexts } from "../../contexts/texts";
import { useMeasure } from "../../hooks/useMeasure";
import type { Part } from "../../therapy/vocabulary";
import { Centre, Column, Fill } from "../layout";
import { Tap } from "../tap";
import { Icon, Text } from "../text";

export function PartTile({ part }: { part: Part }) {
  const t = useTexts();
  const { width, isWide, isTablet, isTight } = useTheme().layout;
  // Most screens have room for the full size, and so draw Home only once.
  const fullSize = Math.min(Math.round(width * (isWide ? 0.15 : 0.3)), 170);
  const [size = fullSize, measuring] = useMeasure<number>(({ height }) =>
    height < fullSize ? Math.round(height) : undefined
  );
  return (
    <Key label={t(`parts.${part}`)} onTap={() => router.push(`/setup/${part}`)}>
      <Face colors={HUES[part].gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }}>
        <Fill {...measuring}>
          <Centre>
            <Disc $size={size}>
              <Icon name={part} tone="onGradient" size={Math.round(Math.max(size * 0.56, 28))} />
            </Disc>
          </Centre>
        </Fill>
        <Words $gap={4}>
          <Text variant={isTablet ? "title" : "headline"} tone="onGradient" centered boxed>
            {t(`parts.${part}`)}
          </Text>
          {!isTight && (
            <Text variant={isTablet ? "body" : "detail"} tone="onGradient" centered boxed>
              {t(`home.about.${part}`)}
            </Text>
          )}
        </Words>
      </Face>
    </Key>
  );
}

const Key = styled(Tap)`
  flex: 1;
`;

const Face = styled(LinearGradient)`
  flex: 1;
  gap: 4px;
  padding: ${({ theme }) => theme.layout.gap * 2}px 6px;
  border-radius: 24px;
`;

const Disc = styled.View<{ $size: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: 999px;
  background-color: ${({ theme }) => theme.colors.sheen};
`;

// One height for one line or two, so that the four icons stay level.
const Words = styled(Column)`
  justify-content: center;
  min-height: ${({ theme }) => (theme.layout.isTight ? 54 : 82)}px;
`;
