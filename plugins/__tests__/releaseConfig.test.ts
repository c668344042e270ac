import { execSync } from "node:child_process";

import { LANGUAGES } from "../../therapy/vocabulary";
import withoutCloudBackup from "../withoutCloudBackup";

const USAGES = ["NSCameraUsageDescription", "NSPhotoLibraryUsageDescription"];

it("gives a release build no internet, microphone, backup or background audio", () => {
  const { _internal, locales, updates } = JSON.parse(
    execSync("npm run --silent expo -- config --type introspect --json", { encoding: "utf8" })
  );
  const { android, ios } = _internal.modResults;
  const { application, "uses-permission": permissions } = android.manifest.manifest;
  const granted = permissions
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].split(".").pop());

  expect(granted.toSorted()).toEqual([
    "MODIFY_AUDIO_SETTINGS",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE",
  ]);
  expect(application[0].$["android:allowBackup"]).toBe("false");
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => /UsageDescription|BackgroundModes/.test(key))
      .toSorted()
  ).toEqual(USAGES);
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES.toSorted());
  for (const language of LANGUAGES) {
    expect(Object.keys(require(`../../${locales[language]}`).ios)).toEqual(USAGES);
  }
  expect(updates.enabled).toBe(false);
});

it("has iOS exclude the documents folder from backup at launch, once", async () => {
  const { appDelegate } = withoutCloudBackup({}).mods.ios;
  const apply = async (contents) =>
    (await appDelegate({ mods: {}, modRequest: {}, modResults: { contents } })).modResults.contents;
  const changed = await apply(
    "didFinishLaunchingWithOptions launchOptions: [Key: Any]? = nil\n  ) -> Bool {\n    return true\n  }"
  );
  expect(changed).toMatch(/Bool \{\n.*isExcludedFromBackup = true.*return true/s);
  expect(await apply(changed)).toBe(changed);
});
