import { Image } from "expo-image";
import { useEffect, useState } from "react";
import styled from "styled-components/native";

import { pictures } from "../../assets/content/pictures";
import { PICTURE_BACKDROP } from "../../constants/colors";
import type { IconName } from "../../constants/glyphs";
import { useDevices } from "../../contexts/devices";
import { useTexts } from "../../contexts/texts";
import { photoPath } from "../../device/devices";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { picturesMissed } from "../../store/runtime";
import { pictureOf, type Word } from "../../therapy/word";
import { Centre } from "../layout";
import { Icon, Text } from "../text";

const LARGE = 140;

function usePhotoUri(photo: string | undefined): string | undefined {
  const { files } = useDevices();
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<{ photo: string; uri: string }>();
  useEffect(() => {
    if (photo) {
      const miss = (): void => void dispatch(picturesMissed([photo]));
      files.uri(photoPath(photo)).then((uri) => (uri ? setFound({ photo, uri }) : miss()), miss);
    }
  }, [photo, files, dispatch]);
  return found && found.photo === photo ? found.uri : undefined;
}

interface Props {
  word: Pick<Word, "image" | "photo">;
  /** In points. Without it the picture is as wide as its parent. */
  size?: number;
  /** Drawn in the picture's place while it must not be seen. */
  cover?: { icon: IconName; label: string };
}

/** Its label and its placeholder never name the word. */
export function Picture({ word, size, cover }: Props) {
  const t = useTexts();
  const dispatch = useAppDispatch();
  const name = pictureOf(word);
  const isMissing = useAppSelector(
    (state) => !name || state.runtime.missingPictures.includes(name)
  );
  const uri = usePhotoUri(word.photo);
  const source = word.photo ? uri : pictures[name];
  const standIn =
    cover ?? (isMissing ? { icon: "noPicture" as const, label: t("picture.missing") } : undefined);
  const isLarge = (size ?? 0) >= LARGE;
  return (
    <Frame
      role="img"
      aria-label={standIn?.label ?? t("picture.label")}
      accessible
      style={{ width: size ?? "100%", borderRadius: isLarge ? 20 : 12 }}
    >
      {source && !isMissing ? (
        <Image
          source={source}
          accessibilityLabel=""
          cachePolicy="memory"
          recyclingKey={name}
          loading="eager"
          draggable={false}
          style={{ flex: 1, opacity: cover ? 0 : 1 }}
          onError={() => dispatch(picturesMissed([name]))}
        />
      ) : null}
      {standIn && (
        <StandIn>
          <Icon name={standIn.icon} tone="accent" size={isLarge ? 64 : 28} />
          {isLarge && (
            <Text tone="accent" boxed centered>
              {standIn.label}
            </Text>
          )}
        </StandIn>
      )}
    </Frame>
  );
}

const Frame = styled.View`
  aspect-ratio: 1;
  overflow: hidden;
  pointer-events: none;
  background-color: ${PICTURE_BACKDROP};
`;

const StandIn = styled(Centre)`
  gap: 8px;
  padding: 8px;
  background-color: ${({ theme }) => theme.colors.wash};
`;
