import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Devices } from "../devices";
import { bundledLanguages } from "../languages";
import { createBrowserAudio } from "./audio";
import { claimBrowserStorage } from "./claim";
import { createBrowserFiles } from "./files";
import { browserMail } from "./mail";
import { browserPhotos } from "./photos";

export function createBrowserDevices(): Devices {
  return {
    storage: AsyncStorage,
    files: createBrowserFiles(),
    audio: createBrowserAudio(),
    photos: browserPhotos,
    mail: browserMail,
    languages: bundledLanguages,
    claim: claimBrowserStorage,
  };
}
