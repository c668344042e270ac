import styled, { useTheme } from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import { TARGET, type Tone } from "../../constants/theme";
import { useTexts } from "../../contexts/texts";
import { steady, Tap, type TapProps } from "../tap";
import { Icon, Text } from "../text";
import { CornerMark } from "./CornerMark";

export type TileState = "waiting" | "suggested" | "playing" | "current" | "used";

/** Each state has a mark as well as colours. */
const LOOKS: Record<TileState, { fill: Tone; edge: Tone; ink: Tone; mark?: IconName }> = {
  waiting: { fill: "tile", edge: "outline", ink: "text" },
  suggested: { fill: "wash", edge: "accent", ink: "accent", mark: "next" },
  playing: { fill: "accent", edge: "accent", ink: "card", mark: "playing" },
  current: { fill: "accent", edge: "accent", ink: "card", mark: "check" },
  used: { fill: "card", edge: "outline", ink: "soft", mark: "check" },
};

export function promptState(
  id: string,
  current: string | undefined,
  asked: string[],
  isSpeaking: boolean
): TileState {
  if (id === current) {
    return isSpeaking ? "playing" : "current";
  }
  return asked.includes(id) ? "used" : "waiting";
}

interface Props extends TapProps {
  icon: IconName;
  state: TileState;
  /** Sound prompts are round, and meaning prompts square. */
  round?: boolean;
  height?: number;
}

/** A cue or a prompt: a raised key that sinks once it has been used. */
export const Tile = steady(PlainTile);

function PlainTile({ icon, state, round = false, height, label, ...tap }: Props) {
  const t = useTexts();
  const { isTablet, isTight } = useTheme().layout;
  const { ink, mark } = LOOKS[state];
  return (
    <Key
      $state={state}
      $round={round}
      $padding={isTablet ? 10 : height ? 0 : 3}
      $height={height ?? (isTablet ? 100 : isTight ? TARGET : 76)}
      label={state === "waiting" ? label : t(`tileStates.${state}`, { label })}
      {...tap}
    >
      <Icon name={icon} tone={ink} size={isTablet ? 38 : isTight ? 23 : 28} />
      <Text variant={isTablet ? "largeLabel" : "label"} tone={ink} centered>
        {label}
      </Text>
      {mark && <CornerMark icon={mark} tone={state === "used" ? "soft" : "accent"} />}
    </Key>
  );
}

const Key = styled(Tap)<{ $state: TileState; $round: boolean; $height: number; $padding: number }>`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => (theme.layout.isTight ? 0 : 2)}px;
  min-height: ${({ $height }) => $height}px;
  padding: 0 ${({ $padding }) => $padding}px;
  border: 1px solid ${({ theme, $state }) => theme.colors[LOOKS[$state].edge]};
  border-bottom-width: ${({ $state }) => ($state === "used" ? 1 : 4)}px;
  border-radius: ${({ $round }) => ($round ? 999 : 14)}px;
  background-color: ${({ theme, $state, $round }) => theme.colors[$round && $state === "waiting" ? "wash" : LOOKS[$state].fill]};
`;
