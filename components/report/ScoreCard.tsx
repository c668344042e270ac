import styled from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { resultLines } from "../../therapy/documents/phrases";
import type { History } from "../../therapy/history";
import { minutesOf, reportOf } from "../../therapy/report";
import type { Session } from "../../therapy/session";
import { Ring } from "../charts";
import { Card, Column } from "../layout";
import { Icon, Text } from "../text";

export function ScoreCard({ session, history }: { session: Session; history: History }) {
  const t = useTexts();
  const { percent } = reportOf(session);
  const [headline, ...details] = resultLines(t, session, history);
  return (
    <Centred>
      <Column $gap={2}>
        <Text variant="strong" tone="accent" centered>
          {session.part === "test" ? t("report.screening") : t(`parts.${session.part}`)}
        </Text>
        <Text variant="detail" tone="soft" centered>
          {t("report.when", {
            date: new Date(session.startedAt),
            minutes: minutesOf(session.activeMilliseconds),
          })}
        </Text>
      </Column>
      <Ring share={(percent ?? 0) / 100}>
        {percent === null ? (
          <Icon name={session.part} tone="accent" size={60} />
        ) : (
          <Text variant="figure">{t("report.percent", { percent })}</Text>
        )}
      </Ring>
      <Column $gap={2}>
        <Text variant="headline" centered>
          {headline}
        </Text>
        {details.map((line) => (
          <Text key={line} tone="soft" centered>
            {line}
          </Text>
        ))}
      </Column>
    </Centred>
  );
}

const Centred = styled(Card)`
  align-items: center;
`;
