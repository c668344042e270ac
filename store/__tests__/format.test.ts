import { launch } from "../../test/fakes/launch";
import { createFakeStores } from "../../test/fakes/stores";
import { loadHistory, loadReport } from "../reportActions";
import { selectActiveSession, selectWordsById } from "../selectors";
import format1 from "./format-1.json";
import format2 from "./format-2.json";

// A fixture is what a release really wrote. It is never edited, and every release must open it.
function launchOn({ storage, files }, deviceLanguage) {
  const stores = createFakeStores();
  Object.entries(storage).forEach(([key, value]) => stores.values.set(key, value));
  Object.entries(files).forEach(([path, contents]) => stores.contents.set(path, contents));
  return launch(stores, deviceLanguage);
}

it("opens everything stored in format 1", async () => {
  const app = await launchOn(format1, "es");
  const { settings, clients, plans, customWords, drafts } = app.state();
  const id = settings.activeClientId;

  expect(settings).toMatchObject({ slowSpeech: true, enabledOverrides: { n_apple: false } });
  expect(clients[id].name).toBe("Sample client");
  expect(plans[id]).toMatchObject({
    wordList: ["n_pear"],
    setups: { practice: { source: "list" } },
  });
  expect(Object.values(customWords)).toMatchObject([
    {
      text: "Rex",
      photo: "rex.jpg",
      ownerId: id,
      cues: { semantic: "Our dog" },
      answers: { color: "tan" },
    },
  ]);
  expect(selectWordsById(app.state()).n_plum).toMatchObject({
    text: "damson",
    photo: "damson.jpg",
  });
  expect(drafts[`new-${id}`]).toMatchObject({ text: "unfinished", language: "en" });
  expect(selectActiveSession(app.state()).position).toBe(1);

  const { reports, wordsIn } = await app.act(loadHistory(id));
  expect(reports).toMatchObject([{ percent: 50 }]);
  expect(wordsIn.en.n_apple.recent).toEqual([3]);
  expect((await app.act(loadReport(id, reports[0].id))).trials).toMatchObject([
    { text: "apple", highestCue: 3, outcome: "correct" },
    { text: "pear", outcome: "incorrect" },
  ]);
});

it("opens everything stored in format 2", async () => {
  const app = await launchOn(format2, "en");
  const { settings, clients, customWords, drafts } = app.state();
  const id = settings.activeClientId;

  expect([settings.language, clients[id].name]).toEqual(["es", "Zoë"]);
  expect(Object.values(customWords)).toMatchObject([
    { text: "Rex", language: "en", ownerId: id },
    { text: "botijo", language: "es" },
  ]);
  expect(selectWordsById(app.state()).n_apple.text).toBe("reineta");
  expect(drafts["n_pear~es"].text).toBe("perita");

  const { reports, wordsIn } = await app.act(loadHistory(id));
  expect(wordsIn).toMatchObject({
    en: { n_apple: { text: "apple" } },
    es: { n_apple: { text: "reineta" } },
  });
  expect(await app.act(loadReport(id, reports[0].id))).toMatchObject({
    language: "es",
    trials: [{ text: "reineta", highestCue: 3, outcome: "correct" }],
  });
});
