import { isEqual } from "es-toolkit/predicate/isEqual";
import { Image } from "expo-image";
import { useState } from "react";
import styled from "styled-components/native";

import { PICTURE_BACKDROP } from "../../constants/colors";
import type { IconName } from "../../constants/glyphs";
import { useTexts } from "../../contexts/texts";
import type { Photo } from "../../device/devices";
import { centreCrop, type Crop, CROP_MOVES, type CropMove, moveCrop } from "../../therapy/crop";
import { Button } from "../button";
import { Sheet } from "../dialog";
import { Grid, Measured } from "../layout";
import { Screen } from "../screen";

const ICONS: Record<CropMove, IconName> = {
  left: "back",
  right: "next",
  up: "up",
  down: "down",
  zoomIn: "zoomIn",
  zoomOut: "zoomOut",
};

interface Props {
  photo: Photo;
  onUse: (crop: Crop) => Promise<void>;
  onClose: () => void;
}

/** A square crop by taps alone. */
export function Cropper({ photo, onUse, onClose }: Props) {
  const t = useTexts();
  const [crop, setCrop] = useState(centreCrop(photo));
  const [status, setStatus] = useState<"saving" | "notSaved">();

  function keep(): void {
    setStatus("saving");
    onUse(crop).catch(() => setStatus("notSaved"));
  }

  return (
    <Sheet title={t("photo.cropTitle")} onClose={onClose}>
      <Screen
        title={t("photo.cropTitle")}
        onBack={onClose}
        status={status && t(`photo.${status}`)}
        action={{
          icon: "check",
          label: t("photo.use"),
          disabled: status === "saving",
          onTap: keep,
        }}
      >
        <Body>
          <Measured>
            {({ width, height }) => {
              const side = Math.min(width, height);
              const scale = side / crop.side;
              return (
                <Window style={{ width: side, height: side }}>
                  <Image
                    source={photo.uri}
                    accessibilityLabel={t("picture.label")}
                    cachePolicy="memory"
                    contentFit="fill"
                    style={{
                      position: "absolute",
                      left: -crop.x * scale,
                      top: -crop.y * scale,
                      width: photo.width * scale,
                      height: photo.height * scale,
                    }}
                  />
                </Window>
              );
            }}
          </Measured>
          <Pad>
            <Grid columns={3} gap={6}>
              {CROP_MOVES.map((move) => {
                const moved = moveCrop(photo, crop, move);
                return (
                  <Button
                    key={move}
                    stacked
                    icon={ICONS[move]}
                    label={t(`photo.moves.${move}`)}
                    disabled={isEqual(moved, crop)}
                    onTap={() => setCrop(moved)}
                  />
                );
              })}
            </Grid>
          </Pad>
        </Body>
      </Screen>
    </Sheet>
  );
}

const Body = styled.View`
  flex: 1;
  flex-direction: ${({ theme }) => (theme.layout.isWide ? "row" : "column")};
  align-items: center;
  gap: 12px;
  padding: 0 ${({ theme }) => theme.layout.gutter}px 8px;
`;

const Window = styled.View`
  overflow: hidden;
  border-radius: 20px;
  pointer-events: none;
  background-color: ${PICTURE_BACKDROP};
`;

const Pad = styled.View`
  width: 280px;
`;
