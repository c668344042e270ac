// Hermes has no Intl.PluralRules.
import "intl-pluralrules";

import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Devices } from "../devices";
import { bundledLanguages } from "../languages";
import { createPhoneAudio } from "./audio";
import { phoneFiles } from "./files";
import { phoneMail } from "./mail";
import { phonePhotos } from "./photos";

export function createPhoneDevices(): Devices {
  return {
    storage: AsyncStorage,
    files: phoneFiles,
    audio: createPhoneAudio(),
    photos: phonePhotos,
    mail: phoneMail,
    languages: bundledLanguages,
  };
}
