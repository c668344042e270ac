import { mapValues, range, sumBy } from "es-toolkit";

import { clinic, killAfter, practice, snapshot, stored } from "../../test/fakes/clinic";
import { launch } from "../../test/fakes/launch";
import { PROMPTS } from "../../therapy/vocabulary";
import { ANSWER_LIMIT, blankForm, CUE_LIMIT } from "../../therapy/wordForm";
import { deleteClient } from "../clientActions";
import { clientAdded } from "../clients";
import { loadHistory, moveReport } from "../reportActions";
import { saveWord } from "../wordActions";

const MEGABYTE = 1024 * 1024;

it("waits out a slow read, and writes nothing meanwhile", async () => {
  const { stores, app } = await clinic();
  const before = snapshot(stores);
  let finishReading;
  const reading = new Promise((resolve) => (finishReading = resolve));
  stores.hooks.fault = (step) => step === "multiGet" && reading;
  jest.useFakeTimers();
  const launching = launch(stores);
  await jest.advanceTimersByTimeAsync(10 * 60_000);
  jest.useRealTimers();
  expect(snapshot(stores)).toBe(before);
  finishReading();
  expect(stored((await launching).state())).toEqual(stored(app.state()));
});

it("loses nothing past Android's 6 MB cap, and keeps every value far under its 2 MB one", async () => {
  const { stores, app, id } = await clinic();
  const { setItem } = stores.storage;
  const sizes = new Map();
  stores.storage.setItem = async (key, value) => {
    if (sumBy([...sizes.values()], Number) + Buffer.byteLength(value) > 6 * MEGABYTE) {
      throw new Error("database or disk is full");
    }
    sizes.set(key, Buffer.byteLength(value));
    return setItem(key, value);
  };
  const fullest = {
    ...blankForm(null, "en"),
    text: "word",
    cues: mapValues(blankForm(null, "en").cues, () => "語".repeat(CUE_LIMIT)),
    answers: Object.fromEntries(PROMPTS.map((prompt) => [prompt, "語".repeat(ANSWER_LIMIT)])),
  };
  await app.act((dispatch) => range(1100).forEach(() => dispatch(saveWord("new", fullest))));
  await practice(app);
  expect(app.state().runtime.hasUnsavedChanges).toBe(true);
  expect(Math.max(...sizes.values())).toBeLessThan(0.01 * MEGABYTE);

  const reopened = await launch(stores);
  expect(Object.keys(reopened.state().customWords)).toHaveLength(1101);
  expect((await reopened.act(loadHistory(id))).reports).toHaveLength(2);
}, 60_000);

it.each([
  ["moving a report", ({ session }) => moveReport(session, null)],
  [
    "renaming a word",
    ({ id, wordId, photo }) => saveWord(wordId, { ...blankForm(id, "en"), text: "Max", photo }),
  ],
  ["deleting another client", ({ otherId }) => deleteClient(otherId, false)],
])(
  "loses no client, word, photo or report, at whichever step of %s the app is killed",
  async (_, change) => {
    for (let lastStep = 0, wasKilled = true; wasKilled; lastStep++) {
      const made = await clinic();
      const { stores, app, id, wordId, photo, session } = made;
      const otherId = (await app.act(clientAdded("Other"))).payload.id;
      wasKilled = await killAfter(lastStep, stores, () => app.act(change({ ...made, otherId })));

      const reopened = await launch(stores);
      const histories = [
        await reopened.act(loadHistory(id)),
        await reopened.act(loadHistory(null)),
      ];
      expect(histories.flatMap(({ reports }) => reports.map((report) => report.id))).toContain(
        session.id
      );
      expect(reopened.state().clients[id].name).toBe("Zoë");
      expect(reopened.state().customWords[wordId].photo).toBe(photo);
      expect(await stores.files.list("photos")).toEqual([photo]);
    }
  }
);
