import { PICTURE_BACKDROP } from "../../constants/colors";
import { savedSide } from "../../therapy/crop";
import type { Photos } from "../devices";
import { JPEG_QUALITY, launchPicker } from "../picker";

async function open(uri: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image: HTMLImageElement = Object.assign(new Image(), {
      src: uri,
      onload: () => resolve(image),
      onerror: reject,
    });
  });
}

export const browserPhotos: Photos = {
  async pick(source) {
    const { assets } = await launchPicker[source]();
    if (!assets) {
      return "cancelled";
    }
    const { src, width, height } = await open(assets[0].uri);
    return { uri: src, width, height };
  },
  // In a browser expo-image-manipulator resizes pixel by pixel in JavaScript; a canvas is native.
  async crop({ uri }, crop) {
    const side = savedSide(crop);
    const canvas = new OffscreenCanvas(side, side);
    const context = canvas.getContext("2d")!;
    context.fillStyle = PICTURE_BACKDROP;
    context.fillRect(0, 0, side, side);
    context.imageSmoothingQuality = "high";
    context.drawImage(await open(uri), crop.x, crop.y, crop.side, crop.side, 0, 0, side, side);
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer());
  },
  release: ({ uri }) => URL.revokeObjectURL(uri),
};
