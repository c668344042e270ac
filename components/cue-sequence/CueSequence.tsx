import { difference } from "es-toolkit/array/difference";
import { findKey } from "es-toolkit/object/findKey";
import { isEqual } from "es-toolkit/predicate/isEqual";
import styled from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import { useTexts } from "../../contexts/texts";
import { CUE_PRESETS, type CuePreset, moveCue, toggleCue } from "../../therapy/cues";
import { sequencePhrase } from "../../therapy/documents/phrases";
import { CUE_LEVELS, type CueLevel } from "../../therapy/vocabulary";
import { Button } from "../button";
import { CheckRow, Choices, Fold } from "../form";
import { Column, Inset, Row } from "../layout";
import { CUE_ICONS, Text } from "../text";

const DIRECTIONS: [CuePreset, IconName][] = [
  ["leastFirst", "up"],
  ["mostFirst", "down"],
];
const TARGETS: [CuePreset, IconName][] = [
  ["confrontation", "gallery"],
  ["responsive", CUE_ICONS[1]],
  ["completion", CUE_ICONS[3]],
  ["reading", CUE_ICONS[5]],
  ["repetition", CUE_ICONS[6]],
];

interface Props {
  sequence: CueLevel[];
  onChange: (sequence: CueLevel[]) => void;
}

/** One-tap sequences, and reordering and trimming by taps. */
export function CueSequence({ sequence, onChange }: Props) {
  const t = useTexts();
  const presets = (entries: typeof TARGETS) => (
    <Choices
      columns={2}
      options={entries.map(([value, icon]) => ({ value, icon, label: t(`presets.${value}`) }))}
      chosen={findKey(CUE_PRESETS, (levels) => isEqual(levels, sequence))}
      onTap={(preset) => onChange(CUE_PRESETS[preset])}
    />
  );
  const mover = (level: CueLevel, step: -1 | 1) => (
    <Button
      stacked
      icon={step < 0 ? "up" : "down"}
      shown={t(step < 0 ? "sequence.earlier" : "sequence.later")}
      label={`${t(step < 0 ? "sequence.earlier" : "sequence.later")}: ${t(`cues.${level}`)}`}
      disabled={!sequence.includes(level) || !sequence[sequence.indexOf(level) + step]}
      onTap={() => onChange(moveCue(sequence, level, step))}
    />
  );

  return (
    <>
      <Inset>
        {presets(DIRECTIONS)}
        <Text variant="detail" tone="soft">
          {t("sequence.targets")}
        </Text>
        {presets(TARGETS)}
      </Inset>
      <Fold icon="tune" label={t("sequence.arrange")} detail={sequencePhrase(t, sequence)}>
        <Column $gap={6}>
          {[...sequence, ...difference(CUE_LEVELS, sequence)].map((level) => (
            <Step key={level}>
              <Name>
                <CheckRow
                  flush
                  label={t(`cues.${level}`)}
                  checked={sequence.includes(level)}
                  onTap={() => onChange(toggleCue(sequence, level))}
                />
              </Name>
              <Row $gap={4}>
                {mover(level, -1)}
                {mover(level, 1)}
              </Row>
            </Step>
          ))}
        </Column>
      </Fold>
    </>
  );
}

// The buttons go under the name when the text is too large for one line to hold both.
const Step = styled(Row)`
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 4px;
  padding-top: 6px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.hairline};
`;

const Name = styled.View`
  flex: 1;
  min-width: ${({ theme }) => 124 * theme.layout.textScale}px;
`;
