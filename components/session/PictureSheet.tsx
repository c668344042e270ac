import type { ComponentProps, ReactNode } from "react";
import styled, { useTheme } from "styled-components/native";

import type { Word } from "../../therapy/word";
import { Sheet } from "../dialog";
import { RowLabel, TapRow } from "../form";
import { Halves } from "../layout";
import { Picture } from "../picture";
import { type ScreenProps, ScrollScreen } from "../screen";
import { SpeakerMark } from "./Caption";

interface Props extends ScreenProps {
  word: Word;
  onClose: () => void;
  children: ReactNode;
}

/** A word's picture beside rows that speak. */
export function PictureSheet({ word, onClose, children, ...screen }: Props) {
  const { isTablet, isTight } = useTheme().layout;
  const picture = (
    <Middle>
      <Picture word={word} size={isTablet ? 340 : isTight ? 160 : 220} />
    </Middle>
  );
  return (
    <Sheet title={screen.title} onClose={onClose}>
      <ScrollScreen onBack={onClose} {...screen}>
        <Halves first={picture} second={children} />
      </ScrollScreen>
    </Sheet>
  );
}

export function SpokenRow({
  voice,
  clip,
  ...text
}: ComponentProps<typeof RowLabel> & ComponentProps<typeof SpeakerMark>) {
  return (
    <TapRow label={text.label} onTap={() => voice.say(clip)}>
      <RowLabel {...text} />
      <SpeakerMark voice={voice} clip={clip} />
    </TapRow>
  );
}

const Middle = styled.View`
  align-items: center;
`;
