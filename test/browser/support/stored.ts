import { chunk } from "es-toolkit";
import sharp from "sharp";

import { storeSampleCaseload } from "../../../dev/sampleCaseload";
import { recordKey, writeRecord } from "../../../store/persistence/records";
import { settings } from "../../../store/settings";
import { DEFAULT_SETUPS, SETUP_PARTS } from "../../../therapy/setup";
import { createFakeStores } from "../../fakes/stores";
import { packOf } from "./app";

export const customWord = (text, changes = {}) => ({
  id: `c_${Buffer.from(text).toString("hex")}`,
  text,
  language: "en",
  type: "noun",
  category: "home",
  syllables: 2,
  parts: ["practice", "describe", "flashcards"],
  photo: `${Buffer.from(text).toString("hex")}.jpg`,
  ownerId: null,
  cues: {},
  answers: {},
  createdAt: "2027-01-01T00:00:00.000Z",
  ...changes,
});

/** A plan that has every part show these words, in pack order. */
export const planFor = (wordList, changes = {}) => ({
  wordList,
  setups: Object.fromEntries(
    SETUP_PARTS.map((part) => [
      part,
      { ...DEFAULT_SETUPS[part], source: "list", order: "fixed", ...changes },
    ])
  ),
});

async function inFiles([mode, entries]) {
  const request = indexedDB.open("sayable");
  request.onupgradeneeded = () => request.result.createObjectStore("files");
  await new Promise((resolve) => (request.onsuccess = resolve));
  const transaction = request.result.transaction("files", mode);
  const files = transaction.objectStore("files");
  entries.forEach(([path, contents]) => files.put(contents, path));
  const found = mode === "readonly" && [files.getAllKeys(), files.getAll()];
  await new Promise((resolve) => (transaction.oncomplete = resolve));
  request.result.close();
  return (
    found &&
    Object.fromEntries(found[0].result.map((path, index) => [path, found[1].result[index]]))
  );
}

/** Fills the browser's storage as earlier use of the app would have. */
export async function seed(page, { plan, words = [], caseload, ...chosen }) {
  const stores = createFakeStores();
  await writeRecord(stores, "sayable.settings", { ...settings.getInitialState(), ...chosen });
  if (caseload) {
    await storeSampleCaseload(stores, packOf(chosen.language ?? "en"), caseload);
  }
  if (plan) {
    await writeRecord(stores, recordKey("plans", chosen.activeClientId ?? "none"), plan);
  }
  const photo = new Uint8Array(
    await sharp("assets/content/img/n_dog.webp").resize(1024).jpeg().toBuffer()
  );
  for (const { isPhotoLost, ...word } of words) {
    await writeRecord(stores, recordKey("customWords", word.id), word);
    if (!isPhotoLost) {
      await stores.files.write(`photos/${word.photo}`, photo);
    }
  }
  await page.goto("/metadata.json");
  await page.evaluate(
    (values) => values.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...stores.values]
  );
  for (const entries of chunk([...stores.contents], 500)) {
    await page.evaluate(inFiles, ["readwrite", entries]);
  }
}

/** Everything in the browser's storage, by key or path. */
export const readStored = async (page) => ({
  ...(await page.evaluate(() => ({ ...localStorage }))),
  ...(await page.evaluate(inFiles, ["readonly", []])),
});

export const storedUnder = async (page, pattern) =>
  Object.entries(await readStored(page))
    .filter(([path]) => pattern.test(path))
    .map(([, contents]) => contents);

export const storedReports = async (page) =>
  (await storedUnder(page, /^reports\/.*json$/)).map((text) => JSON.parse(text).value);
