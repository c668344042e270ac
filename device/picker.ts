import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

/** Their own crop tool needs dragging, so it stays off, and the app crops by taps. */
export const launchPicker = { camera: launchCameraAsync, gallery: launchImageLibraryAsync };

export const JPEG_QUALITY = 0.88;
