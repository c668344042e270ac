import { launch } from "../../test/fakes/launch";
import { createFakeStores } from "../../test/fakes/stores";
import { loadHistory, loadReport } from "../reportActions";
import { selectActiveSession, selectWordsById } from "../selectors";
import format1 from "./format-1.json";

// The fixture is what a release really wrote. It is never edited, and every release must open it.
it("opens everything stored in format 1", async () => {
  const stores = createFakeStores();
  Object.entries(format1.storage).forEach(([key, value]) => stores.values.set(key, value));
  Object.entries(format1.files).forEach(([path, contents]) => stores.contents.set(path, contents));
  const app = await launch(stores);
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
  expect(drafts[`new-${id}`].text).toBe("unfinished");
  expect(selectActiveSession(app.state()).position).toBe(1);

  const { reports } = await app.act(loadHistory(id));
  expect(reports).toMatchObject([{ percent: 50 }]);
  expect((await app.act(loadReport(id, reports[0].id))).trials).toMatchObject([
    { text: "apple", highestCue: 3, outcome: "correct" },
    { text: "pear", outcome: "incorrect" },
  ]);
});
