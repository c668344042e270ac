import styled, { useTheme } from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import { MovingView, useStillness } from "../../hooks/motion";
import { Fill, Row } from "../layout";
import { Icon, Text } from "../text";

export function Bar({ share, thickness = 10 }: { share: number; thickness?: number }) {
  const { colors } = useTheme();
  const isStill = useStillness();
  return (
    <Track aria-hidden>
      <MovingView
        style={{
          width: `${share * 100}%`,
          height: thickness,
          borderRadius: thickness,
          backgroundColor: colors.accent,
          transitionProperty: "width",
          transitionDuration: isStill ? "0ms" : "200ms",
        }}
      />
    </Track>
  );
}

interface Props {
  icon: IconName;
  label: string;
  figure: string;
  share: number;
}

export function LabelledBar({ icon, label, figure, share }: Props) {
  return (
    <Row $gap={12} accessible role="img" aria-label={`${label}: ${figure}`}>
      <Icon name={icon} tone="accent" />
      <Fill $gap={4}>
        <Row>
          <Fill>
            <Text>{label}</Text>
          </Fill>
          <Text variant="largeLabel">{figure}</Text>
        </Row>
        <Bar share={share} />
      </Fill>
    </Row>
  );
}

const Track = styled.View`
  overflow: hidden;
  border-radius: 10px;
  background-color: ${({ theme }) => theme.colors.hairline};
`;
