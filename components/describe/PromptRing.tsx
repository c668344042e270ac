import styled, { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { useItemState } from "../../hooks/useItemState";
import { isSoundPrompt } from "../../therapy/pool";
import type { PromptId } from "../../therapy/vocabulary";
import type { Word } from "../../therapy/word";
import { Button } from "../button";
import { Measured } from "../layout";
import { PictureStack } from "../session";
import { PROMPT_ICONS } from "../text";
import { Tile, type TileState } from "../tile";
import { promptPages, ringLayout } from "./ringLayout";

interface Props {
  position: number;
  words: Word[];
  prompts: PromptId[];
  stateOf: (id: PromptId) => TileState;
  onTap: (id: PromptId) => void;
}

export function PromptRing({ position, words, prompts, stateOf, onTap }: Props) {
  const t = useTexts();
  const { gap } = useTheme().layout;
  const [page = 0, turnTo] = useItemState<number>(position);
  const pages = promptPages(prompts);
  return (
    <Measured>
      {(space) => {
        const { picture, tiles, pageTurner } = ringLayout(space, gap, pages[page] ?? []);
        return (
          <>
            <PictureStack words={words} size={picture} />
            {tiles.map(({ id, box }) => (
              <Place key={id} style={box} testID="prompt">
                <Tile
                  label={t(`promptTiles.${id}`)}
                  icon={PROMPT_ICONS[id]}
                  round={isSoundPrompt(id)}
                  height={box.height}
                  state={stateOf(id)}
                  onTap={() => onTap(id)}
                />
              </Place>
            ))}
            {pages.length > 1 && (
              <Place style={pageTurner}>
                <Button
                  stacked
                  icon="more"
                  label={t("describe.morePrompts")}
                  shown={t("session.counter", { place: page + 1, total: pages.length })}
                  onTap={() => turnTo((page + 1) % pages.length)}
                />
              </Place>
            )}
          </>
        );
      }}
    </Measured>
  );
}

const Place = styled.View`
  position: absolute;
  justify-content: center;
`;
