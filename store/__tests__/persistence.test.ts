import { clinic, failing, killAfter, practice, snapshot, stored } from "../../test/fakes/clinic";
import { launch } from "../../test/fakes/launch";
import { NEXT, score } from "../../test/fakes/therapy";
import { DEFAULT_SETUPS } from "../../therapy/setup";
import { blankForm } from "../../therapy/wordForm";
import { deleteClient } from "../clientActions";
import { clientAdded, clientRenamed } from "../clients";
import { NewerFormatError } from "../persistence/format";
import { DamagedRecordsError, setAside } from "../persistence/records";
import { wordListToggled } from "../plans";
import { deleteReport, loadHistory, loadReport, moveReport, retryWrites } from "../reportActions";
import { selectActiveSession } from "../selectors";
import {
  beginPlanned,
  beginPractice,
  endActiveSession,
  planPart,
  takeSteps,
} from "../sessionActions";
import { saveWord, storePhoto } from "../wordActions";
import { wordsDeleted } from "../words";

describe("opening", () => {
  it("brings everything back, with finished sessions in files and out of the store", async () => {
    const { stores, app, id, session } = await clinic();
    const reopened = await launch(stores);
    expect(stored(reopened.state())).toEqual(stored(app.state()));
    expect(reopened.state().sessions).toEqual({});
    expect(await reopened.act(loadReport(id, session.id))).toEqual(session);
  });

  it.each(["getAllKeys", "multiGet", "list"])(
    "writes nothing when %s is rejected",
    async (step) => {
      const { stores } = await clinic();
      const before = snapshot(stores);
      stores.hooks.fault = failing(step);
      await expect(launch(stores)).rejects.toThrow(step);
      expect(snapshot(stores)).toBe(before);
    }
  );

  it("writes nothing over data from a newer release", async () => {
    const { stores } = await clinic();
    stores.values.set("sayable.settings", JSON.stringify({ version: 999, value: {} }));
    const before = snapshot(stores);
    await expect(launch(stores)).rejects.toBeInstanceOf(NewerFormatError);
    expect(snapshot(stores)).toBe(before);
  });

  it.each([
    ["wiped", (values) => values.clear()],
    ["cut off", (values) => values.forEach((value, key) => values.set(key, value.slice(0, 30)))],
  ])("restores AsyncStorage from the files when it is %s", async (_, damage) => {
    const { stores, app } = await clinic();
    damage(stores.values);
    expect(stored((await launch(stores)).state())).toEqual(stored(app.state()));
    expect(JSON.parse(stores.values.get("sayable.settings")).value).toEqual(app.state().settings);
  });

  it("asks before setting aside a record damaged in both places, and keeps its bytes", async () => {
    const { stores, id, wordId } = await clinic();
    const key = `sayable.customWords.${wordId}`;
    stores.values.set(key, "{half");
    stores.contents.set(`records/${key}`, "{half");
    await expect(launch(stores)).rejects.toBeInstanceOf(DamagedRecordsError);
    await setAside(stores, [key]);
    expect((await launch(stores)).state().clients[id].name).toBe("Zoë");
    expect(snapshot(stores)).toContain("{half");
  });

  it("keeps interrupted practice to resume, and files an interrupted test as incomplete", async () => {
    const { stores, app, id } = await clinic();
    await app.act(beginPractice(DEFAULT_SETUPS.practice));
    await app.act(takeSteps(score("correct"), NEXT));
    expect(selectActiveSession((await launch(stores)).state()).position).toBe(1);

    await app.act(beginPlanned(await app.act(planPart("test"))));
    await app.act(takeSteps(score("correct"), NEXT));
    const { reports } = await (await launch(stores)).act(loadHistory(id));
    expect(
      reports.map(({ part, status, percent }) => `${part} ${status} ${percent}`).toSorted()
    ).toEqual(["practice abandoned 100", "practice complete 100", "test abandoned null"]);
  });
});

describe("a failed write", () => {
  it("keeps the state, says so, and is made good by a retry", async () => {
    const { stores, app, id } = await clinic();
    stores.hooks.fault = failing("setItem", "write");
    await practice(app);
    expect(app.state().runtime.hasUnsavedChanges).toBe(true);

    stores.hooks.fault = failing();
    expect(await app.act(retryWrites())).toBe(true);
    expect((await (await launch(stores)).act(loadHistory(id))).reports).toHaveLength(2);
  });

  it("loses nothing when only AsyncStorage is full", async () => {
    const { stores, app, id } = await clinic();
    stores.hooks.fault = failing("setItem");
    await app.act(clientRenamed({ id, name: "Zoë B" }));
    expect((await launch(stores)).state().clients[id].name).toBe("Zoë B");
  });

  it("keeps the old photo for as long as the stored word refers to it", async () => {
    const { stores, app, id, wordId, photo } = await clinic();
    const newPhoto = await app.act(storePhoto(new Uint8Array([2])));
    stores.hooks.fault = failing("setItem", "write");
    await app.act(saveWord(wordId, { ...blankForm(id, "en"), text: "Rex", photo: newPhoto }));
    expect(await stores.files.list("photos")).toEqual([photo, newPhoto]);

    stores.hooks.fault = failing();
    await app.act(retryWrites());
    expect(await stores.files.list("photos")).toEqual([newPhoto]);
  });
});

it("loses and repeats no trial, at whichever step of filing a session the app is killed", async () => {
  for (let lastStep = 0, wasKilled = true; wasKilled; lastStep++) {
    const { stores, app, id } = await clinic();
    await app.act(beginPractice(DEFAULT_SETUPS.practice));
    await app.act(takeSteps(score("correct"), NEXT, score("incorrect")));
    wasKilled = await killAfter(lastStep, stores, () => app.act(endActiveSession("complete")));

    const reopened = await launch(stores);
    await reopened.act(endActiveSession("complete"));
    const { reports } = await reopened.act(loadHistory(id));
    expect(reports.map(({ scored }) => scored).toSorted()).toEqual([1, 2]);
  }
});

it("rebuilds a damaged index, and lets one damaged report take nothing with it", async () => {
  const { stores, app, id, session } = await clinic();
  const second = await practice(app);
  stores.contents.set(`reports/${id}/index`, '{"version":1,"value":{"rep');
  stores.contents.set(`reports/${id}/${session.id}.json`, "{half");
  expect(await (await launch(stores)).act(loadHistory(id))).toMatchObject({
    reports: [{ id: second.id }],
    unreadable: 1,
  });
});

it("moves a report, with what it says of each word, and deletes it", async () => {
  const { app, id, session } = await clinic();
  await app.act(moveReport(session, null));
  expect(await app.act(loadHistory(id))).toEqual({
    reports: [],
    wordsIn: {},
    firstPracticed: {},
    unreadable: 0,
  });
  expect((await app.act(loadHistory(null))).wordsIn.en.n_apple.recent).toEqual([3]);

  await app.act(deleteReport(await app.act(loadReport(null, session.id))));
  expect(await app.act(loadReport(null, session.id))).toBeUndefined();
});

describe("deleting", () => {
  it("a client leaves nothing of theirs", async () => {
    const { stores, app, id } = await clinic();
    await app.act(beginPractice(DEFAULT_SETUPS.practice));
    stores.contents.set(`damaged/1-sayable.plans.${id}`, "{half");
    await app.act(deleteClient(id, false));
    expect([...stores.values.keys(), ...stores.contents.keys()]).toEqual([
      "sayable.settings",
      "records/sayable.settings",
    ]);
    expect(snapshot(stores)).not.toContain(id);
  });

  it("a client is not undone by a new name that was being typed meanwhile", async () => {
    const { app, id } = await clinic();
    await app.act(deleteClient(id, false));
    await app.act(clientRenamed({ id, name: "Zoe" }));
    expect(app.state().clients).toEqual({});
  });

  it("a client at the second try takes no report that was sent to them in between", async () => {
    const { stores, app, id, session } = await clinic();
    const otherId = (await app.act(clientAdded("Other"))).payload.id;
    stores.hooks.fault = failing("removeFolder");
    await app.act(deleteClient(otherId, false));
    expect(app.state().clients).toHaveProperty([otherId]);
    await app.act(moveReport(session, otherId));
    stores.hooks.fault = failing();
    await app.act(retryWrites());
    expect(Object.keys(app.state().clients)).toEqual([id]);
    expect(await app.act(loadReport(id, session.id))).toEqual(session);
  });

  it("a client can keep their words, switched off", async () => {
    const { app, id, wordId } = await clinic();
    await app.act(deleteClient(id, true));
    expect(app.state().customWords[wordId].ownerId).toBeNull();
    expect(app.state().settings.enabledOverrides).toEqual({ [wordId]: false });
  });

  it("finishes removing a photo at the next launch, and keeps those in use", async () => {
    const { stores, photo } = await clinic();
    stores.contents.set("photos/left-behind.jpg", new Uint8Array([3]));
    await launch(stores);
    expect(await stores.files.list("photos")).toEqual([photo]);
  });

  it("a word removes its photo and takes it off every list", async () => {
    const { stores, app, id, wordId } = await clinic();
    await app.act(wordListToggled({ clientId: id, ids: [wordId] }));
    await app.act(wordsDeleted([wordId]));
    expect(await stores.files.list("photos")).toEqual([]);
    expect(app.state().plans[id].wordList).toEqual(["n_pear"]);
  });
});
