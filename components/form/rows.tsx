import { Checkbox } from "expo-checkbox";
import { type ReactNode, useDeferredValue, useState } from "react";
import styled, { css, useTheme } from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import { TARGET, type Tone } from "../../constants/theme";
import { useTexts } from "../../contexts/texts";
import { Button } from "../button";
import { Fill, Inset, Row } from "../layout";
import { steady, Tap, type TapProps } from "../tap";
import { Icon, Text } from "../text";

interface RowText {
  icon?: IconName;
  label: string;
  detail?: string;
  tone?: Tone;
}

export function RowLabel({ icon, label, detail, tone }: RowText) {
  return (
    <>
      {icon && <Icon name={icon} tone={tone ?? "accent"} />}
      <Fill>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" tone="soft">
            {detail}
          </Text>
        ) : null}
      </Fill>
    </>
  );
}

export function LinkRow({ icon, detail, tone, ...tap }: RowText & TapProps) {
  return (
    <TapRow {...tap}>
      <RowLabel icon={icon} label={tap.label} detail={detail} tone={tone} />
      <Icon name="open" tone="soft" />
    </TapRow>
  );
}

// A browser must not give the small box its own tab stop beside its row's.
const INERT = { inert: true };
const FLUSH = { paddingLeft: 0, paddingRight: 4, paddingTop: 0, paddingBottom: 0, columnGap: 4 };

/** The whole row is the target, since the box itself is far under 64 points. */
export const CheckRow = steady(PlainCheckRow);

function PlainCheckRow({
  icon,
  detail,
  tone,
  flush,
  ...tap
}: RowText & TapProps & { flush?: boolean }) {
  const { colors } = useTheme();
  return (
    <TapRow role="checkbox" style={flush && FLUSH} {...tap}>
      <RowLabel icon={icon} label={tap.label} detail={detail} tone={tone} />
      <Box $isChecked={tap.checked} aria-hidden {...INERT}>
        <Checkbox
          value={tap.checked}
          color={colors.deep}
          style={{ width: 26, height: 26, opacity: tap.checked ? 1 : 0 }}
        />
      </Box>
    </TapRow>
  );
}

interface FoldProps extends RowText {
  /** Holds it open, as when there is an error inside. */
  pinned?: boolean;
  children: ReactNode;
}

export function Fold({ pinned = false, children, ...text }: FoldProps) {
  const [isOpen, setOpen] = useState(false);
  const wasOpen = useDeferredValue(isOpen);
  if (pinned && !isOpen) {
    setOpen(true);
  }
  return (
    <>
      <TapRow label={text.label} expanded={isOpen} onTap={() => setOpen(!isOpen)}>
        <RowLabel {...text} />
        <Icon name={isOpen ? "fold" : "unfold"} tone="soft" />
      </TapRow>
      {isOpen && (wasOpen || pinned) && <Inset>{children}</Inset>}
    </>
  );
}

interface StepperProps extends RowText {
  steps: number[];
  value: number;
  shown: string;
  onChange: (value: number) => void;
}

export function Stepper({ steps, value, shown, onChange, ...text }: StepperProps) {
  const t = useTexts();
  const step = (by: -1 | 1, name: string) => {
    const next: number | undefined = steps[steps.indexOf(value) + by];
    return (
      <Button
        stacked
        icon={by < 0 ? "minus" : "add"}
        shown={name}
        label={`${name}: ${text.label}`}
        disabled={next === undefined}
        onTap={() => onChange(next)}
      />
    );
  };
  return (
    <Inset>
      <Row $gap={12}>
        <RowLabel {...text} />
      </Row>
      <Row>
        {step(-1, t("common.less"))}
        <Fill>
          <Text variant="headline" boxed centered aria-live="polite">
            {shown}
          </Text>
        </Fill>
        {step(1, t("common.more"))}
      </Row>
    </Inset>
  );
}

const row = css`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${TARGET}px;
  padding: 8px 12px;
`;

export const TapRow = styled(Tap)`
  ${row}
`;

export const PlainRow = styled.View`
  ${row}
`;

const Box = styled.View<{ $isChecked?: boolean }>`
  overflow: hidden;
  border: 2px solid
    ${({ theme, $isChecked }) => ($isChecked ? theme.colors.accent : theme.colors.outline)};
  border-radius: 8px;
  pointer-events: none;
`;
