import { debounce } from "es-toolkit/function/debounce";
import { useEffect, useRef } from "react";
import type { TextInput, TextInputProps } from "react-native";
import styled, { useTheme } from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import { TARGET, type Tone } from "../../constants/theme";
import { TYPE } from "../../constants/type";
import { Column, Row } from "../layout";
import { Icon, Text } from "../text";

interface NoticeProps {
  icon?: IconName;
  tone?: Tone;
  children: string;
}

export function Notice({ icon = "info", tone = "soft", children }: NoticeProps) {
  return (
    <Row role={tone === "danger" ? "alert" : "status"}>
      <Icon name={icon} tone={tone} size={22} />
      <Text variant="detail" tone={tone}>
        {children}
      </Text>
    </Row>
  );
}

export function Problem({ children }: { children: string | false | undefined }) {
  return children ? (
    <Notice icon="warning" tone="danger">
      {children}
    </Notice>
  ) : null;
}

/** Of fields that turn wrong together, the first takes the focus, which scrolls it into view. */
const focusFirst = debounce((input: TextInput | null) => input?.focus(), 0, { edges: ["leading"] });

interface Props extends TextInputProps {
  label: string;
  icon?: IconName;
  error?: string;
}

export function Field({ label, icon, error, ...props }: Props) {
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);
  const isWrong = Boolean(error);
  useEffect(() => {
    if (isWrong) {
      focusFirst(input.current);
    }
  }, [isWrong]);
  return (
    <Column $gap={6}>
      <Row>
        {icon && <Icon name={icon} tone="accent" size={22} />}
        <Text variant="strong">{label}</Text>
      </Row>
      <Input
        ref={input}
        aria-label={label}
        $wrong={isWrong}
        placeholderTextColor={colors.soft}
        autoComplete="off"
        {...props}
      />
      <Problem>{error}</Problem>
    </Column>
  );
}

export function SearchField({ label, ...props }: Props) {
  const { colors } = useTheme();
  return (
    <Column>
      <SearchInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.soft}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        {...props}
      />
      <Lens>
        <Icon name="search" tone="soft" />
      </Lens>
    </Column>
  );
}

const Input = styled.TextInput.attrs({ allowFontScaling: false })<{ $wrong?: boolean }>`
  min-height: ${TARGET}px;
  padding: 8px 14px;
  border: ${({ $wrong }) => ($wrong ? 2 : 1)}px solid
    ${({ theme, $wrong }) => ($wrong ? theme.colors.danger : theme.colors.outline)};
  border-radius: 12px;
  font-family: SayableText;
  font-size: ${({ theme }) => TYPE.body.size * Math.min(theme.layout.textScale, TYPE.headline.mostScale)}px;
  color: ${({ theme }) => theme.colors.text};
  background-color: ${({ theme }) => theme.colors.card};
`;

const SearchInput = styled(Input)`
  padding-left: 48px;
`;

const Lens = styled.View`
  position: absolute;
  top: 19px;
  left: 14px;
  pointer-events: none;
`;
