import { noop } from "es-toolkit/function/noop";
import { useIsFocused } from "expo-router";
import { useDeferredValue, useEffect, useRef, useState } from "react";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";
import styled, { useTheme } from "styled-components/native";

import { RADIUS } from "../../constants/theme";
import { TAP_GAP } from "../../therapy/tapGate";
import { Fill } from "../layout";
import { Tap } from "../tap";
import { Icon, Text } from "../text";
import { Choice, choiceHeight, type Option } from "./Choices";

interface Props<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A dropdown whose options open as a grid, so that every one is in reach without scrolling. */
export function Picker<Value extends string | number>(props: Props<Value>) {
  const { isNarrow } = useTheme().layout;
  const [isOpen, setOpen] = useState(false);
  const wasOpen = useDeferredValue(useIsFocused() && isOpen);
  const shown = props.options.find(({ value }) => value === props.value)?.label;
  // VoiceOver reads the open dropdown as one element, so the trigger offers each option too.
  const actions = Object.fromEntries(
    props.options.map(({ label, value }) => [label, () => props.onChange(value)])
  );
  return (
    <>
      <Trigger
        label={`${props.label}: ${shown}`}
        expanded={isOpen}
        actions={actions}
        onTap={() => setOpen(true)}
      >
        <Fill>
          <Text variant="label" tone="soft">
            {props.label}
          </Text>
          <Text variant={isNarrow ? "label" : "largeLabel"}>{shown}</Text>
        </Fill>
        <Icon name={isOpen ? "fold" : "unfold"} tone="soft" />
      </Trigger>
      {isOpen && wasOpen && <OpenDropdown {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function OpenDropdown<Value extends string | number>({
  options,
  value,
  onChange,
  onClose,
}: Props<Value> & { onClose: () => void }) {
  const { colors, layout } = useTheme();
  const dropdown = useRef<IDropdownRef>(null);
  // Its backdrop is outside the tap gate. Disabled, it cannot be closed by a tremor's second tap.
  const [isSettling, setSettling] = useState(false);
  useEffect(() => {
    dropdown.current?.open();
    const timer = setTimeout(() => setSettling(false), TAP_GAP);
    return () => clearTimeout(timer);
  }, []);
  const columns = layout.isShort ? 5 : 3;
  const width = Math.min(layout.width - 16, columns * 140);
  const height = Math.ceil(options.length / columns) * (choiceHeight(layout) + 6) + 12;

  return (
    <Unseen aria-hidden>
      <Dropdown
        ref={dropdown}
        mode="auto"
        maxHeight={layout.height}
        data={options}
        labelField="label"
        valueField="value"
        disable={isSettling}
        onFocus={() => setSettling(true)}
        onBlur={onClose}
        onChange={noop}
        inverted={false}
        autoScroll={false}
        keyboardAvoiding={false}
        backgroundColor={colors.scrim}
        flatListProps={{ numColumns: columns, initialNumToRender: options.length }}
        itemContainerStyle={{ width: (width - 12) / columns, padding: 3 }}
        containerStyle={{
          position: "absolute",
          left: (layout.width - width) / 2,
          top: Math.max(0, layout.height - height) / 2,
          width,
          padding: 6,
          borderWidth: 0,
          borderRadius: RADIUS,
          backgroundColor: colors.card,
        }}
        renderItem={(option: Option<Value>) => (
          <Choice
            label={option.label}
            icon={option.icon}
            checked={option.value === value}
            onTap={() => {
              onChange(option.value);
              onClose();
            }}
          />
        )}
      />
    </Unseen>
  );
}

const Trigger = styled(Tap)`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  padding: 4px 4px 4px 12px;
  border: 1px solid ${({ theme }) => theme.colors.outline};
  border-radius: 12px;
  background-color: ${({ theme, expanded }) => (expanded ? theme.colors.wash : theme.colors.card)};
`;

// It opens only if its own trigger, which is too small and outside the gate, can be measured.
const Unseen = styled.View`
  position: absolute;
  width: 100%;
  opacity: 0;
  pointer-events: none;
`;
