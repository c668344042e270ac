import { readdirSync } from "node:fs";

import type { ExpoConfig } from "expo/config";

import permissions from "./locales/en/permissions.json";
import { version } from "./package.json";

const PAPER = "#EFEAE0";
const NIGHT = "#1A1713";
const TEAL = "#14565A";

/** A debug build loads its code from the dev server, so it alone may use the network. */
const needsNetwork = process.env.SAYABLE_DEBUG_BUILD === "1";

const languages = readdirSync(`${__dirname}/locales`).filter((name) => /^[a-z]{2}$/.test(name));

const config: ExpoConfig = {
  name: "Sayable",
  slug: "sayable",
  scheme: "sayable",
  description:
    "Offline, tap-only picture practice that helps adults with aphasia find their words.",
  version,
  platforms: ["ios", "android", "web"],
  orientation: "default",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  updates: { enabled: false },
  locales: Object.fromEntries(
    languages.map((code) => [code, `./locales/${code}/permissions.json`])
  ),
  ios: {
    bundleIdentifier: "org.sayable.app",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "org.sayable.app",
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: TEAL,
    },
    blockedPermissions: [
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      ...(needsNetwork ? [] : ["INTERNET", "ACCESS_NETWORK_STATE"]),
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: "single", favicon: "./assets/images/icon.png", themeColor: TEAL },
  plugins: [
    ["expo-router", { asyncRoutes: false, sitemap: false }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: permissions.ios.NSCameraUsageDescription,
        photosPermission: permissions.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: { ios: languages } }],
    "expo-mail-composer",
    "./plugins/withoutCloudBackup.js",
    [
      "expo-splash-screen",
      {
        image: "./assets/images/splash.png",
        imageWidth: 180,
        backgroundColor: PAPER,
        dark: { image: "./assets/images/splash-dark.png", backgroundColor: NIGHT },
      },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
