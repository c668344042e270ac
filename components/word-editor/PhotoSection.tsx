import { useEffect, useEffectEvent, useState } from "react";

import { useDevices } from "../../contexts/devices";
import { useTexts } from "../../contexts/texts";
import type { Photo, Photos, PhotoSource } from "../../device/devices";
import { useAppDispatch } from "../../hooks/useStore";
import { storePhoto } from "../../store/wordActions";
import type { Crop } from "../../therapy/crop";
import { Button } from "../button";
import { Problem } from "../form";
import { Card, Fill, Row } from "../layout";
import { Picture } from "../picture";
import { Cropper } from "./Cropper";
import type { Editing } from "./editing";

const SOURCES = ["camera", "gallery"] as const;

export function PhotoSection({ form, onChange, problemOf, image }: Editing & { image?: string }) {
  const t = useTexts();
  const { photos } = useDevices();
  const dispatch = useAppDispatch();
  const [picked, setPicked] = useState<Photo>();
  const [trouble, setTrouble] = useState<PhotoSource | "unreadable">();

  function receive(source: PhotoSource, picking: ReturnType<Photos["pick"]>): void {
    picking.then(
      (result) => {
        setTrouble(result === "denied" ? source : undefined);
        setPicked(typeof result === "object" ? result : undefined);
      },
      () => setTrouble("unreadable")
    );
  }

  const recover = useEffectEvent(() => photos.recover && receive("camera", photos.recover()));
  useEffect(() => recover(), []);
  useEffect(() => picked && (() => photos.release(picked)), [picked, photos]);

  async function keep(photo: Photo, crop: Crop): Promise<void> {
    onChange({ photo: await dispatch(storePhoto(await photos.crop(photo, crop))) });
    setPicked(undefined);
  }

  const isDenied = trouble && trouble !== "unreadable";
  return (
    <Card>
      <Row $gap={12}>
        <Picture
          word={{ photo: form.photo, image }}
          size={140}
          cover={form.photo || image ? undefined : { icon: "camera", label: t("photo.none") }}
        />
        <Fill $gap={12}>
          {SOURCES.map((source) => (
            <Button
              key={source}
              stacked
              icon={source}
              label={t(`photo.${source}`)}
              onTap={() => receive(source, photos.pick(source))}
            />
          ))}
        </Fill>
      </Row>
      <Problem>{trouble === "unreadable" ? t("photo.unreadable") : problemOf("photo")}</Problem>
      {isDenied && (
        <Problem>{`${t(`photo.denied.${trouble}`)} ${t(photos.openSettings ? "photo.allowOnPhone" : "photo.allowInBrowser")}`}</Problem>
      )}
      {isDenied && photos.openSettings && (
        <Button icon="settings" label={t("photo.openSettings")} onTap={photos.openSettings} />
      )}
      {picked && (
        <Cropper
          photo={picked}
          onUse={(crop) => keep(picked, crop)}
          onClose={() => setPicked(undefined)}
        />
      )}
    </Card>
  );
}
