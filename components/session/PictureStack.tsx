import { compact } from "es-toolkit/array/compact";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { type ComponentProps, useDeferredValue } from "react";
import styled from "styled-components/native";

import type { Word } from "../../therapy/word";
import { Centre, Measured } from "../layout";
import { Picture } from "../picture";

interface Props extends Pick<ComponentProps<typeof Picture>, "size"> {
  words: Word[];
  coverOf?: (word: Word) => ComponentProps<typeof Picture>["cover"];
}

/** Shows the first word's picture. The next lies unseen behind it, already loaded. */
export function PictureStack({ words: [shown, next], size, coverOf }: Props) {
  const behind = useDeferredValue(next);
  return uniqBy(compact([shown, behind]), ({ id }) => id).map((word, index) => (
    <Layer
      key={word.id}
      $isShown={index === 0}
      aria-hidden={index > 0}
      testID={index === 0 ? "picture" : undefined}
    >
      <Picture word={word} size={size} cover={coverOf?.(word)} />
    </Layer>
  ));
}

export function PictureStage(props: Omit<Props, "size">) {
  return (
    <Measured>
      {({ width, height }) => <PictureStack size={Math.min(width, height)} {...props} />}
    </Measured>
  );
}

const Layer = styled(Centre)<{ $isShown: boolean }>`
  opacity: ${({ $isShown }) => ($isShown ? 1 : 0)};
  pointer-events: none;
`;
