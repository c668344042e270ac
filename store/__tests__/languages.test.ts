import { launch } from "../../test/fakes/launch";
import { createFakeStores } from "../../test/fakes/stores";
import { NEXT, score } from "../../test/fakes/therapy";
import { progressOf } from "../../therapy/progress";
import { DEFAULT_SETUPS } from "../../therapy/setup";
import { blankForm, toForm } from "../../therapy/wordForm";
import { switchLanguage } from "../languageActions";
import { wordListToggled } from "../plans";
import { loadHistory } from "../reportActions";
import {
  selectActiveSession,
  selectListSize,
  selectPool,
  selectUnfinishedWord,
  selectWordsById,
} from "../selectors";
import { beginPractice, endActiveSession, takeSteps } from "../sessionActions";
import { wordsSwitched } from "../settings";
import { changeDraft, restoreWord, saveWord } from "../wordActions";
import { draftIdOf } from "../words";

const SETUP = { ...DEFAULT_SETUPS.practice, order: "fixed" };
let stores, app;
const drawn = () => selectPool(app.state(), null, "practice", SETUP).map(({ text }) => text);
const apple = () => selectWordsById(app.state()).n_apple;
const customize = (change) => app.act(saveWord("n_apple", { ...toForm(apple()), ...change }));

beforeEach(async () => {
  stores = createFakeStores();
  app = await launch(stores);
});

it("takes the device's language at the first launch only", async () => {
  const fresh = createFakeStores();
  expect((await launch(fresh, "es")).state().pack.language).toBe("es");
  expect((await launch(fresh, "en")).state().pack.language).toBe("es");
  expect((await launch(stores, "es")).state().pack.language).toBe("en");
});

it("keeps switches and word lists by id, and draws a custom word only in its own language", async () => {
  await app.act(saveWord("new", { ...blankForm(null, "en"), text: "Rex", photo: "rex.jpg" }));
  await app.act(wordsSwitched({ ids: ["n_pear"], on: false }));
  await app.act(wordListToggled({ clientId: null, ids: ["n_apple", "n_plum"] }));
  await app.act(switchLanguage("es"));
  expect([drawn(), selectListSize(app.state(), null)]).toEqual([["manzana"], 1]);
  await app.act(switchLanguage("en"));
  expect([drawn(), selectListSize(app.state(), null)]).toEqual([["apple", "plum", "Rex"], 2]);
});

it("keeps a customized text to its language, even when another is restored", async () => {
  await customize({ text: "pippin" });
  await app.act(switchLanguage("es"));
  expect(apple()).toMatchObject({ text: "manzana", source: "builtin" });
  await customize({ text: "reineta" });
  await app.act(restoreWord("n_apple"));
  expect(apple().text).toBe("manzana");
  await app.act(switchLanguage("en"));
  expect(apple().text).toBe("pippin");
});

it("offers a built-in word's draft only in the language that it was typed in", async () => {
  await app.act(changeDraft(draftIdOf(apple()), toForm(apple()), { text: "pippin" }));
  await app.act(switchLanguage("es"));
  expect(selectUnfinishedWord(app.state(), null)).toBeUndefined();
  await app.act(changeDraft(draftIdOf(apple()), toForm(apple()), { text: "reineta" }));

  app = await launch(stores);
  expect(selectUnfinishedWord(app.state(), null)).toBe("n_apple");
  expect(Object.values(app.state().drafts).map(({ text }) => text)).toEqual(["pippin", "reineta"]);
});

it("keeps a photo saved in one language when an older draft is finished in another", async () => {
  await app.act(changeDraft("n_apple", toForm(apple()), { text: "pippin" }));
  await app.act(switchLanguage("es"));
  await customize({ photo: "ours.jpg" });
  await app.act(switchLanguage("en"));
  await app.act(saveWord("n_apple", app.state().drafts.n_apple));
  expect(apple()).toMatchObject({ text: "pippin", photo: "ours.jpg" });
});

it("drops a switch that is no longer wanted once its words have loaded", async () => {
  await app.act(switchLanguage("es", () => false));
  expect(app.state().settings.language).toBe("en");
});

it("files an open session, and keeps each language's progress apart", async () => {
  await app.act(beginPractice(SETUP));
  await app.act(takeSteps(score("correct"), NEXT));
  await app.act(switchLanguage("es"));
  expect(selectActiveSession(app.state())).toBeUndefined();
  await app.act(beginPractice(SETUP));
  await app.act(takeSteps(score("incorrect")));
  await app.act(endActiveSession("complete"));

  const history = await app.act(loadHistory(null));
  expect(
    ["en", "es"].map((language) => progressOf(history, language, "all", new Date()))
  ).toMatchObject([
    { accuracy: { percent: 100 }, words: [{ text: "apple", recent: [0] }] },
    { accuracy: { percent: 0 }, words: [{ text: "manzana", recent: ["missed"] }] },
  ]);
});
