import { Fragment } from "react";
import Svg, { Circle, Line, Polyline, Text as SvgText } from "react-native-svg";
import styled, { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { pointPhrase } from "../../therapy/documents/progressDocument";
import type { TimelinePoint } from "../../therapy/progress";
import { Column, Measured, Row } from "../layout";
import { Text } from "../text";

const HEIGHT = 230;
const EDGE = { left: 46, right: 10, top: 12, bottom: 32 };

/** The two lines differ in dash and marker as well as in colour. */
const SERIES = [
  { key: "percent", name: "withCues", tone: "notYet", isDashed: true },
  { key: "unaidedPercent", name: "unaided", tone: "accent", isDashed: false },
] as const;

function Series({
  series: { tone, isDashed },
  points,
}: {
  series: (typeof SERIES)[number];
  points: number[][];
}) {
  const { colors } = useTheme();
  return (
    <>
      <Polyline
        points={points.join(" ")}
        fill="none"
        stroke={colors[tone]}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? [6, 5] : undefined}
      />
      {points.map(([x, y]) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={3.5}
          stroke={colors[tone]}
          strokeWidth={2}
          fill={isDashed ? colors.card : colors[tone]}
        />
      ))}
    </>
  );
}

export function AccuracyChart({ timeline }: { timeline: TimelinePoint[] }) {
  const t = useTexts();
  const { colors } = useTheme();
  const [first, last] = [timeline[0], timeline[timeline.length - 1]];
  const [start, end] = [Date.parse(first.from), Date.parse(last.from)];
  const yOf = (percent: number): number =>
    EDGE.top + (1 - percent / 100) * (HEIGHT - EDGE.top - EDGE.bottom);
  const lettering = { fontFamily: "SayableText", fontSize: 14, fill: colors.soft };
  const day = (time: string): string => t("dates.day", { date: new Date(time) });

  return (
    <Column>
      <Plot
        accessible
        role="img"
        aria-label={[first, last].map((point) => pointPhrase(t, point)).join(". ")}
      >
        <Measured>
          {({ width }) => {
            const right = width - EDGE.right;
            const xOf = ({ from }: TimelinePoint): number =>
              EDGE.left +
              8 +
              (right - EDGE.left - 8) *
                (end === start ? 0.5 : (Date.parse(from) - start) / (end - start));
            return (
              <Svg width={width} height={HEIGHT}>
                {[0, 25, 50, 75, 100].map((percent) => (
                  <Fragment key={percent}>
                    <Line
                      x1={EDGE.left}
                      x2={right}
                      y1={yOf(percent)}
                      y2={yOf(percent)}
                      stroke={colors.hairline}
                    />
                    <SvgText x={EDGE.left - 6} y={yOf(percent) + 5} textAnchor="end" {...lettering}>
                      {t("report.percent", { percent })}
                    </SvgText>
                  </Fragment>
                ))}
                <SvgText
                  x={xOf(first)}
                  y={HEIGHT - 8}
                  textAnchor={first === last ? "middle" : "start"}
                  {...lettering}
                >
                  {day(first.from)}
                </SvgText>
                {first !== last && (
                  <SvgText x={right} y={HEIGHT - 8} textAnchor="end" {...lettering}>
                    {day(last.to)}
                  </SvgText>
                )}
                {SERIES.map((series) => (
                  <Series
                    key={series.key}
                    series={series}
                    points={timeline.map((point) => [xOf(point), yOf(point[series.key] ?? 0)])}
                  />
                ))}
              </Svg>
            );
          }}
        </Measured>
      </Plot>
      {SERIES.map((series) => (
        <Row key={series.key}>
          <Svg width={44} height={12} aria-hidden>
            <Series
              series={series}
              points={[
                [6, 6],
                [38, 6],
              ]}
            />
          </Svg>
          <Text variant="detail">{t(`progress.${series.name}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

const Plot = styled.View`
  height: ${HEIGHT}px;
`;
