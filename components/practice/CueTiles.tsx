import { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import type { Voice } from "../../hooks/useVoice";
import type { CueLevel } from "../../therapy/vocabulary";
import { cueOf, type Word } from "../../therapy/word";
import { Grid } from "../layout";
import { CUE_ICONS } from "../text";
import { Tile, type TileState } from "../tile";
import type { Shown } from "./PracticeCaption";

interface Props {
  word: Word;
  sequence: CueLevel[];
  used: CueLevel[];
  current: Shown | undefined;
  suggested: CueLevel | undefined;
  voice: Voice;
  isLadder: boolean;
  onTap: (level: CueLevel) => void;
}

export function CueTiles({
  word,
  sequence,
  used,
  current,
  suggested,
  voice,
  isLadder,
  onTap,
}: Props) {
  const t = useTexts();
  const { gap } = useTheme().layout;

  function stateOf(level: CueLevel): TileState {
    if (level === current && voice.isSaying(cueOf(word, level)?.audio)) {
      return "playing";
    }
    if (used.includes(level)) {
      return "used";
    }
    return level === suggested ? "suggested" : "waiting";
  }

  return (
    <Grid
      columns={isLadder ? 1 : Math.ceil(sequence.length / Math.ceil(sequence.length / 3))}
      gap={gap}
    >
      {sequence.map((level) => (
        <Tile
          key={level}
          label={t(`cues.${level}`)}
          icon={level === 6 && !voice.canSay(cueOf(word, level)?.audio) ? "mute" : CUE_ICONS[level]}
          state={stateOf(level)}
          disabled={!cueOf(word, level)}
          onTap={() => onTap(level)}
        />
      ))}
    </Grid>
  );
}
