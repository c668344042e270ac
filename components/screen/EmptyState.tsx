import type { ReactNode } from "react";
import styled from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import { Icon, Text } from "../text";

interface Props {
  icon: IconName;
  title: string;
  body: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: Props) {
  return (
    <Middle>
      <Disc>
        <Icon name={icon} tone="accent" size={44} />
      </Disc>
      <Text variant="title" centered role="heading" aria-level={2}>
        {title}
      </Text>
      <Text tone="soft" centered>
        {body}
      </Text>
      {children}
    </Middle>
  );
}

const Middle = styled.View`
  flex-grow: 1;
  align-self: center;
  align-items: center;
  justify-content: center;
  gap: 12px;
  width: 100%;
  max-width: 520px;
  padding: ${({ theme }) => (theme.layout.isTight ? 8 : 40)}px 20px;
`;

const Disc = styled.View`
  padding: ${({ theme }) => theme.layout.gutter}px;
  border-radius: 44px;
  background-color: ${({ theme }) => theme.colors.card};
`;
