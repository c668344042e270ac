import styled from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { bestCuePhrase } from "../../therapy/documents/progressDocument";
import type { Progress } from "../../therapy/progress";
import type { Score } from "../../therapy/report";
import { AccuracyChart, LabelledBar } from "../charts";
import { Notice } from "../form";
import { Card, Grid, Halves, Section } from "../layout";
import { CUE_ICONS, Text } from "../text";

const LATEST_TESTS = 6;

export function Overview({ progress }: { progress: Progress }) {
  const t = useTexts();
  const { accuracy, timeline, cues, tests } = progress;
  const bar = (score: Score) => ({
    figure: t("progress.fraction", { ...score }),
    share: score.correct / score.scored,
  });

  return (
    <Halves
      first={
        <>
          <Section heading={t("progress.amount")}>
            <Grid columns={3}>
              {(["days", "minutes", "sessions"] as const).map((figure) => (
                <Figure
                  key={figure}
                  $gap={0}
                  accessible
                  role="img"
                  aria-label={`${t(`progress.${figure}`)}: ${progress[figure]}`}
                >
                  <Text variant={progress[figure] < 1000 ? "figure" : "headline"} tone="accent">
                    {progress[figure]}
                  </Text>
                  <Text variant="label" tone="soft" centered>
                    {t(`progress.${figure}`, { count: progress[figure] })}
                  </Text>
                </Figure>
              ))}
            </Grid>
          </Section>
          <Section heading={t("progress.accuracy")}>
            <Card>
              {timeline.length > 0 ? (
                <>
                  <Text variant="strong">{t("progress.overall", { ...accuracy })}</Text>
                  <AccuracyChart timeline={timeline} />
                </>
              ) : (
                <Notice>{t("progress.noScores")}</Notice>
              )}
            </Card>
          </Section>
        </>
      }
      second={
        <>
          <Section heading={t("progress.cues")}>
            <Card>
              <Text variant="strong">{bestCuePhrase(t, progress)}</Text>
              {cues
                .filter(({ scored }) => scored > 0)
                .map((cue) => (
                  <LabelledBar
                    key={cue.level}
                    icon={CUE_ICONS[cue.level]}
                    label={t(`cues.${cue.level}`)}
                    {...bar(cue)}
                  />
                ))}
            </Card>
          </Section>
          <Section heading={t("progress.tests")}>
            <Card>
              {tests.length === 0 && <Notice>{t("progress.noTests")}</Notice>}
              {tests.slice(0, LATEST_TESTS).map((test) => (
                <LabelledBar
                  key={test.id}
                  icon="test"
                  label={t("dates.day", { date: new Date(test.startedAt) })}
                  {...bar(test)}
                />
              ))}
            </Card>
          </Section>
        </>
      }
    />
  );
}

const Figure = styled(Card)`
  flex-grow: 1;
  align-items: center;
  justify-content: flex-end;
`;
