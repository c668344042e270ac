import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createPhoneAudio } from "../audio";
import { phoneFiles } from "../files";
import { phoneMail } from "../mail";
import { phonePhotos } from "../photos";

// Files run on Expo's own in-memory file system. The other modules have none, and are faked.
jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("expo-asset", () => ({
  Asset: { fromModule: (localUri) => ({ downloadAsync: async () => ({ localUri }) }) },
}));
jest.mock("expo-image", () => ({}));
jest.mock("expo-image-manipulator", () => ({}));
jest.mock("expo-image-picker");
jest.mock("expo-mail-composer");
jest.mock("expo-sharing");

const letter = {
  subject: "Report",
  fileName: "sayable-practice",
  text: "plain",
  html: "<p>rich</p>",
};

it("writes, replaces, lists and removes files by relative path", async () => {
  await phoneFiles.write("reports/ann/one.json", "first");
  await phoneFiles.write("reports/ann/one.json", "Zoë");
  expect(await phoneFiles.list("reports/ann")).toEqual(["one.json"]);
  expect(await phoneFiles.read("reports/ann/one.json")).toBe("Zoë");

  await phoneFiles.removeFolder("reports/ann");
  await phoneFiles.remove("reports/ann/one.json");
  expect(await phoneFiles.read("reports/ann/one.json")).toBeUndefined();
  expect(await phoneFiles.list("reports/ann")).toEqual([]);
});

it("keeps the old contents when a write is cut short", async () => {
  await phoneFiles.write("records/a", "whole");
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left");
  });
  await expect(phoneFiles.write("records/a", "newer")).rejects.toThrow("No space");
  expect(await phoneFiles.read("records/a")).toBe("whole");
});

it("finds its files after an update has moved the documents folder", async () => {
  const [before, after] = ["before", "after"].map((name) => new Directory(Paths.cache, name));
  const folder = jest.spyOn(Paths, "document", "get").mockReturnValue(before);
  before.create();
  await phoneFiles.write("photos/rex.jpg", "picture");
  after.create();
  new Directory(before, "photos").moveSync(after);
  folder.mockReturnValue(after);
  expect(await phoneFiles.read("photos/rex.jpg")).toBe("picture");
  expect(await phoneFiles.uri("photos/rex.jpg")).toMatch(/\/after\/photos\/rex.jpg$/);
  folder.mockRestore();
});

it("cuts a clip out of its pack, and plays it even in silent mode", async () => {
  const player = { replace: jest.fn(), setPlaybackRate: jest.fn(), play: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  const pack = new File(Paths.cache, "pack.clips");
  pack.write("onetwothree");

  const audio = createPhoneAudio();
  const uri = await audio.load({ key: "two", pack: pack.uri, offset: 3, length: 3 });
  audio.play(uri, 0.75);
  expect(await new File(uri).text()).toBe("two");
  expect(player.replace).toHaveBeenCalledWith({ uri });
  expect(player.setPlaybackRate).toHaveBeenCalledWith(0.75, "high");
  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
});

it("composes a mail to nobody, with one form as its body and the other attached", async () => {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockResolvedValue({ status: "sent" });
  expect(await phoneMail.compose(letter)).toBe("handedOver");
  const { body, recipients, attachments } = composeAsync.mock.lastCall[0];
  const forms = [body, await new File(attachments[0]).text()];
  expect(forms).toEqual(
    Platform.OS === "ios" ? [letter.html, letter.text] : [letter.text, letter.html]
  );
  expect(recipients).toBeUndefined();
});

it("says when there is no mail account, and shares the report as a text file", async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await phoneMail.compose(letter)).toBe("unavailable");
  await phoneMail.share(letter);
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe("plain");
});

it("reports a denied camera, and still opens the gallery", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await phonePhotos.pick("camera")).toBe("denied");
  expect(await phonePhotos.pick("gallery")).toBe("cancelled");
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
