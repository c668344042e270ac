import styled, { useTheme } from "styled-components/native";

import type { IconName } from "../../constants/glyphs";
import { TARGET, type Tone } from "../../constants/theme";
import { steady, Tap, type TapProps } from "../tap";
import { Icon, Text } from "../text";

const LOOKS = {
  primary: { fill: "accent", edge: "accent", ink: "card" },
  plain: { fill: "card", edge: "outline", ink: "text" },
  muted: { fill: "page", edge: "hairline", ink: "soft" },
  quiet: { fill: "card", edge: "card", ink: "accent" },
  chosen: { fill: "wash", edge: "accent", ink: "accent" },
  correct: { fill: "correctWash", edge: "correct", ink: "correct" },
  correctChosen: { fill: "correct", edge: "correct", ink: "card" },
  notYet: { fill: "notYetWash", edge: "notYet", ink: "notYet" },
  notYetChosen: { fill: "notYet", edge: "notYet", ink: "card" },
  danger: { fill: "danger", edge: "danger", ink: "card" },
  quietDanger: { fill: "card", edge: "card", ink: "danger" },
} satisfies Record<string, Record<string, Tone>>;
export type ButtonLook = keyof typeof LOOKS;

interface Props extends TapProps {
  icon: IconName;
  /** A shorter text to show, where `label` also names the row that the button is in. */
  shown?: string;
  look?: ButtonLook;
  /** The icon above a small label, for a narrow space. */
  stacked?: boolean;
  /** Its share of a row's width. */
  grow?: number;
  /** The most important button on its screen. */
  hero?: boolean;
}

export const Button = steady(PlainButton);

function PlainButton({
  icon,
  shown,
  look = "plain",
  stacked = false,
  grow = 0,
  hero = false,
  ...tap
}: Props) {
  const { layout } = useTheme();
  const { ink } = LOOKS[look];
  const isMain = stacked && grow > 0 && !layout.isTight;
  const isLarge = isMain && layout.isTablet;
  const variant = stacked && !isLarge ? "label" : hero ? "headline" : "largeLabel";
  return (
    <Pill
      $look={look}
      $stacked={stacked}
      $grow={grow}
      $padding={(stacked ? 0 : 8) + (grow ? (look === "quiet" ? 0 : 2) : 8)}
      $height={isLarge ? 96 : isMain ? 74 : TARGET}
      {...tap}
    >
      <Icon
        name={icon}
        tone={ink}
        size={isLarge || variant === "headline" ? 36 : layout.isTight ? 24 : 26}
      />
      <Text variant={variant} tone={ink} centered numberOfLines={2}>
        {shown ?? tap.label}
      </Text>
    </Pill>
  );
}

const Pill = styled(Tap)<{
  $look: ButtonLook;
  $stacked: boolean;
  $grow: number;
  $height: number;
  $padding: number;
}>`
  ${({ $grow }) => ($grow ? `flex: ${$grow};` : "")}
  flex-direction: ${({ $stacked }) => ($stacked ? "column" : "row")};
  align-items: center;
  justify-content: center;
  gap: ${({ $stacked }) => ($stacked ? 1 : 8)}px;
  min-height: ${({ $height }) => $height}px;
  padding: 0 ${({ $padding }) => $padding}px;
  border: 1.5px solid ${({ theme, $look }) => theme.colors[LOOKS[$look].edge]};
  border-radius: ${({ $stacked }) => ($stacked ? 20 : TARGET / 2)}px;
  background-color: ${({ theme, $look }) => theme.colors[LOOKS[$look].fill]};
`;
