import path from "node:path";

import type { Voice } from "../../content/bank";
import { clipKey, type Line } from "../../content/lines";
import { bankOf } from "./banks";

const bank = bankOf("en");
const line: Line = { kind: "sentence", text: "Tie it in a bow." };
const key = clipKey(bank, line);
const keyWith = (change: Partial<Voice>) =>
  clipKey({ ...bank, voice: { ...bank.voice, respellings: {}, ...change } }, line);

test.each<Partial<Line>>([{ text: "Tie it in a knot." }, { kind: "leadIn" }, { phonemes: "bˈO" }])(
  "a clip's key changes with what is said: %j",
  (change) => {
    expect(clipKey(bank, { ...line, ...change })).not.toBe(key);
  }
);

test.each<Partial<Voice>>([
  { speakers: { am_adam: 1 } },
  { speed: 2 },
  { edition: 0 },
  { respellings: { bow: "beau" } },
])("a clip's key changes with the voice: %j", (change) => {
  expect(keyWith(change)).not.toBe(keyWith({}));
});

test("a respelling leaves the keys of other lines alone", () => {
  expect(keyWith({ respellings: { bo: "beau", wind: "wined" } })).toBe(keyWith({}));
});

test("a recording gives its line a key that follows the file's bytes", () => {
  const recorded = [__filename, path.join(__dirname, "banks.ts")].map((file) =>
    clipKey({ ...bank, recordings: new Map([[line.text, file]]) }, line)
  );
  expect(new Set([key, ...recorded]).size).toBe(3);
});
