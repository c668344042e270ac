import { router } from "expo-router";
import styled, { useTheme } from "styled-components/native";

import { HUES } from "../../constants/colors";
import { RADIUS } from "../../constants/theme";
import { useTexts } from "../../contexts/texts";
import { reportHref } from "../../hooks/navigation";
import { useAppSelector } from "../../hooks/useStore";
import type { ClientId } from "../../therapy/client";
import { isIncompleteTest, type Report } from "../../therapy/report";
import type { Part } from "../../therapy/vocabulary";
import { RowLabel, TapRow } from "../form";
import { Icon, Text } from "../text";

export function ReportRow({ report, clientId }: { report: Report; clientId: ClientId }) {
  const t = useTexts();
  const { isNarrow } = useTheme().layout;
  const { part, percent, language } = report;
  const isForeign = useAppSelector((state) => state.pack.language !== language);
  const moment = t("dates.moment", { date: new Date(report.startedAt) });
  const when = isForeign ? `${moment} · ${t(`languages.${language}`)}` : moment;
  const unscored = isIncompleteTest(report)
    ? t("reports.incomplete")
    : t("report.pictures", { count: report.total });
  const result = percent === null ? unscored : t("report.percent", { percent });
  return (
    <Line
      label={`${t(`parts.${part}`)}, ${when}, ${result}`}
      onTap={() => router.push(reportHref("reports", report.id, clientId))}
    >
      <Badge $part={part}>
        <Icon name={part} tone="onGradient" />
      </Badge>
      <RowLabel label={t(`parts.${part}`)} detail={isNarrow ? `${when}\n${result}` : when} />
      {!isNarrow && (
        <Text
          variant={percent === null ? "label" : "headline"}
          tone={percent === null ? "soft" : "text"}
        >
          {result}
        </Text>
      )}
    </Line>
  );
}

const Line = styled(TapRow)`
  min-height: 72px;
  border-radius: ${RADIUS}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Badge = styled.View<{ $part: Part }>`
  padding: 10px;
  border-radius: 12px;
  background-color: ${({ $part }) => HUES[$part].gradient[0]};
`;
