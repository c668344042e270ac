import styled from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import { TARGET, type Theme } from "../../constants/theme";
import { Grid } from "../layout";
import { steady, Tap, type TapProps } from "../tap";
import { Icon, Text } from "../text";
import { CornerMark } from "../tile";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export const choiceHeight = ({ isTight }: Theme["layout"]): number => (isTight ? TARGET : 74);

export const Choice = steady(PlainChoice);

function PlainChoice({ icon, ...tap }: TapProps & { icon?: IconName }) {
  const tone = tap.checked ? "accent" : "text";
  return (
    <Chip role="radio" {...tap}>
      {icon && <Icon name={icon} tone={tone} />}
      <Text variant={icon ? "label" : "largeLabel"} tone={tone} centered>
        {tap.label}
      </Text>
      {tap.checked && <CornerMark icon="check" />}
    </Chip>
  );
}

interface Props<Value> {
  options: Option<Value>[];
  /** One value, or an array where several can be chosen. */
  chosen: Value | Value[] | undefined;
  onTap: (value: Value) => void;
  columns?: number;
}

export function Choices<Value extends string>({ options, chosen, onTap, columns }: Props<Value>) {
  return (
    <Grid columns={columns ?? options.length} gap={6}>
      {options.map(({ value, ...option }) => (
        <Choice
          key={value}
          role={Array.isArray(chosen) ? "checkbox" : "radio"}
          checked={Array.isArray(chosen) ? chosen.includes(value) : chosen === value}
          onTap={() => onTap(value)}
          {...option}
        />
      ))}
    </Grid>
  );
}

const Chip = styled(Tap)`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  padding: ${({ checked }) => (checked ? 1 : 2)}px;
  border: ${({ checked }) => (checked ? 2 : 1)}px solid
    ${({ theme, checked }) => (checked ? theme.colors.accent : theme.colors.outline)};
  border-radius: 12px;
  min-height: ${({ theme }) => choiceHeight(theme.layout)}px;
  background-color: ${({ theme, checked }) => (checked ? theme.colors.wash : theme.colors.card)};
`;
