import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { Linking, Platform } from "react-native";

import { savedSide } from "../../therapy/crop";
import type { Photo, Photos } from "../devices";
import { JPEG_QUALITY, launchPicker } from "../picker";

/** Enough to zoom into, yet a fraction of the 190 MB that 48 megapixels take once decoded. */
const WORKING_SIDE = 3072;

/** The picker's copies can hold a location. Only ours are deleted, never the user's original. */
function deleteCopy(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) {
    file.delete();
  }
}

// Android turns the clear parts of a picture black in a JPEG, and cannot fill them first.
const formatFor = (uri: string): SaveFormat =>
  Platform.OS === "android" && /\.png$/i.test(uri) ? SaveFormat.PNG : SaveFormat.JPEG;

async function save(edit: ImageManipulatorContext, format: SaveFormat): Promise<Photo> {
  const image = await edit.renderAsync();
  return image.saveAsync({ format, compress: JPEG_QUALITY });
}

async function workingCopy({ assets }: ImagePickerResult): Promise<Photo | "cancelled"> {
  if (!assets) {
    return "cancelled";
  }
  const [{ uri }] = assets;
  try {
    const image = await Image.loadAsync(
      { uri },
      { maxWidth: WORKING_SIDE, maxHeight: WORKING_SIDE }
    );
    return await save(ImageManipulator.manipulate(image), formatFor(uri));
  } finally {
    deleteCopy(uri);
  }
}

export const phonePhotos: Photos = {
  // The system's gallery picker hands over one photo and needs no permission.
  async pick(source) {
    if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
      return "denied";
    }
    return workingCopy(await launchPicker[source]());
  },
  async recover() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? workingCopy(result) : "cancelled";
  },
  async crop(photo, crop) {
    const { uri } = await save(
      ImageManipulator.manipulate(photo.uri)
        .crop({ originX: crop.x, originY: crop.y, width: crop.side, height: crop.side })
        .resize({ width: savedSide(crop) }),
      formatFor(photo.uri)
    );
    const bytes = await new File(uri).bytes();
    deleteCopy(uri);
    return bytes;
  },
  release({ uri }) {
    deleteCopy(uri);
    // iOS caches whatever `loadAsync` opens.
    void Image.clearDiskCache();
  },
  openSettings: () => void Linking.openSettings(),
};
