import styled from "styled-components/native";

import { RADIUS } from "../../constants/theme";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { wordListToggled } from "../../store/plans";
import { selectPlan } from "../../store/selectors";
import type { ClientId } from "../../therapy/client";
import type { Word } from "../../therapy/word";
import { Picture } from "../picture";
import { Tap } from "../tap";
import { Icon, Text } from "../text";

/** A picture that a tap puts on a client's word list, or takes off it. */
export function ListTile({ word, clientId }: { word: Word; clientId: ClientId }) {
  const dispatch = useAppDispatch();
  const isListed = useAppSelector((state) =>
    selectPlan(state, clientId).wordList.includes(word.id)
  );
  return (
    <Frame
      role="checkbox"
      checked={isListed}
      label={word.text}
      onTap={() => dispatch(wordListToggled({ clientId, ids: [word.id] }))}
    >
      <Picture word={word} />
      <Name>
        <Text variant="label" centered>
          {word.text}
        </Text>
      </Name>
      {isListed && (
        <Mark>
          <Icon name="check" tone="card" size={22} />
        </Mark>
      )}
    </Frame>
  );
}

const Frame = styled(Tap)`
  gap: 4px;
  padding: 2px 2px 4px;
  border: 3px solid ${({ theme, checked }) => (checked ? theme.colors.accent : theme.colors.card)};
  border-radius: ${RADIUS}px;
  background-color: ${({ theme, checked }) => (checked ? theme.colors.wash : theme.colors.card)};
`;

const Name = styled.View`
  justify-content: center;
  min-height: 32px;
`;

const Mark = styled.View`
  position: absolute;
  top: 6px;
  right: 6px;
  padding: 3px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
