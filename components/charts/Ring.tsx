import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "styled-components/native";

import { Centre } from "../layout";

const SIZE = 156;
const STROKE = 14;
const MIDDLE = SIZE / 2;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;

export function Ring({ share, children }: { share: number; children: ReactNode }) {
  const { colors } = useTheme();
  const circle = { cx: MIDDLE, cy: MIDDLE, r: RADIUS, strokeWidth: STROKE, fill: "none" };
  return (
    <View>
      <Svg width={SIZE} height={SIZE} aria-hidden>
        <Circle {...circle} stroke={colors.hairline} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[LENGTH * share, LENGTH]}
            transform={`rotate(-90 ${MIDDLE} ${MIDDLE})`}
          />
        )}
      </Svg>
      <Centre>{children}</Centre>
    </View>
  );
}
