import styled from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { useWordFinder } from "../../hooks/useSession";
import { recentPhrase } from "../../therapy/documents/progressDocument";
import type { Progress } from "../../therapy/progress";
import { isLearned } from "../../therapy/schedule";
import { PlainRow } from "../form";
import { Fill, Group, Row } from "../layout";
import { Picture } from "../picture";
import { CUE_ICONS, Icon, Text } from "../text";

interface Props {
  record: Progress["words"][number];
  about: Parameters<typeof useWordFinder>[0];
}

export function WordProgress({ record, about }: Props) {
  const t = useTexts();
  const word = useWordFinder(about)({ wordId: record.id, text: record.text });
  const latest = recentPhrase(t, { ...record, recent: record.recent.slice(-1) });
  return (
    <Group>
      <PlainRow>
        <Picture word={word} size={72} />
        <Fill $gap={2}>
          <Text variant="strong">{record.text}</Text>
          <Row $gap={4} accessible role="img" aria-label={recentPhrase(t, record)}>
            {record.recent.map((level, index) => (
              <Try key={index} $isMissed={level === "missed"}>
                <Icon
                  name={level === "missed" ? "again" : CUE_ICONS[level]}
                  tone={level === "missed" ? "notYet" : "correct"}
                  size={20}
                />
              </Try>
            ))}
          </Row>
          <Text variant="detail" tone="soft">
            {isLearned(record) ? t("progress.learned") : t("progress.latest", { latest })}
          </Text>
        </Fill>
      </PlainRow>
    </Group>
  );
}

const Try = styled.View<{ $isMissed: boolean }>`
  padding: 4px 6px;
  border-radius: 8px;
  background-color: ${({ theme, $isMissed }) => ($isMissed ? theme.colors.notYetWash : theme.colors.correctWash)};
`;
