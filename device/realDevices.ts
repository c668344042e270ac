import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { createBrowserAudio } from "./browser/audio";
import { claimBrowserStorage } from "./browser/claim";
import { createBrowserFiles } from "./browser/files";
import { browserMail } from "./browser/mail";
import { browserPhotos } from "./browser/photos";
import type { Devices } from "./devices";
import { bundledLanguages } from "./languages";
import { createPhoneAudio } from "./phone/audio";
import { phoneFiles } from "./phone/files";
import { phoneMail } from "./phone/mail";
import { phonePhotos } from "./phone/photos";

export function createRealDevices(): Devices {
  if (Platform.OS === "web") {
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
  // Hermes has no Intl.PluralRules.
  require("intl-pluralrules");
  return {
    storage: AsyncStorage,
    files: phoneFiles,
    audio: createPhoneAudio(),
    photos: phonePhotos,
    mail: phoneMail,
    languages: bundledLanguages,
  };
}
