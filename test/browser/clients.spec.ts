import { expect, pack, test } from "./support/app";
import { customWord, readStored, seed, storedReports } from "./support/stored";

test("a client's own list and cues start in one tap, and change nobody else's", async ({ app }) => {
  const chosen = pack.words.filter(({ category }) => category === "tools").slice(0, 20);
  await app.open();
  await app.tap("Clients");
  await app.addClient("First");
  await app.addClient("Second");
  await app.tap("Word list: Second");
  for (const { text } of chosen) {
    await app.field("Search words").fill(text);
    await app.tap(text);
  }
  await expect(app.text("20 words chosen")).toBeVisible();
  await app.tap(
    "Done",
    "Back",
    "Naming Practice",
    "Needs practice first",
    "Reorder or trim",
    "Sentence",
    "Written word"
  );
  await app.rest();

  await app.open();
  await app.tap("Start my practice");
  await expect(app.part("counter")).toHaveText("1 of 20");
  expect(chosen).toContain(await app.pictured());
  await expect(app.control("First sound")).toBeVisible();
  await expect(app.control("Sentence")).toBeHidden();

  await app.tap("End", "Home", "Clients", "First", "Back");
  await expect(app.control("Start my practice")).toBeHidden();
  await app.tap("Naming Practice");
  await expect(app.control("Least help first")).toBeChecked();
  await expect(
    app.text(`${pack.words.filter(({ type }) => type === "noun").length} words match`)
  ).toBeVisible();
});

test("an awkward name reads as typed everywhere, and a report can be resent, moved and deleted", async ({
  app,
  page,
}) => {
  const name = "<b>O'Neil & Söhne</b>";
  await app.open("/clients");
  await app.addClient(`  ${name} `);
  for (const taps of [
    [],
    ["Back"],
    ["Naming Practice"],
    ["Start", "Correct", "End"],
    ["Save", "Reports"],
  ]) {
    await app.tap(...taps);
    await expect(app.text(name)).toBeVisible();
  }
  for (const screen of ["Progress", /^Naming Practice, /]) {
    await app.tap(screen);
    await expect(app.text(name)).toBeVisible();
    await app.tap("Share");
    await expect(app.part("report-text")).toContainText(`Client: ${name}`);
    await expect(app.part("report-text")).toContainText("1 of 1 correct (100%)");
    await app.tap("Back", "Back");
  }

  await app.tap(/^Naming Practice, /, "Move to another client", "No client");
  await expect(app.text("No sessions yet")).toBeVisible();
  await app.tap(/Change client$/, "No client", /^Naming Practice, /, "Delete report", "Delete");
  await expect(app.text("No sessions yet")).toBeVisible();
  expect(await storedReports(page)).toEqual([]);
});

test("a client's own word is theirs alone, and deleting them leaves nothing of theirs", async ({
  app,
  page,
}) => {
  await seed(page, {
    caseload: { clients: 2, reportsEach: 3 },
    words: [customWord("Rex", { ownerId: "sample-1" })],
    activeClientId: "sample-2",
  });
  await app.open("/setup/practice");
  await app.tap("My words");
  await expect(app.text("No words match these settings")).toBeVisible();
  await app.tap(/Change client$/, "Sample client 1", "My words");
  await expect(app.text("1 word matches")).toBeVisible();

  await app.tap("Back", "Clients", "Delete: Sample client 1");
  await expect(app.text(/They have 1 word of their own/)).toBeVisible();
  await app.tap("Delete");
  await expect
    .poll(
      async () => JSON.stringify(await readStored(page)).match(/sample-1|client 1|Rex|photos/)?.[0]
    )
    .toBeUndefined();
  expect(await storedReports(page)).toHaveLength(3);
});

test("a confirm button never appears under the finger that opened it", async ({ app, page }) => {
  await seed(page, { caseload: { clients: 3, reportsEach: 0 } });
  await app.open("/clients");
  for (const number of [1, 2, 3]) {
    const opener = await app.control(`Delete: Sample client ${number}`).boundingBox();
    await app.tap(`Delete: Sample client ${number}`);
    await app.rest();
    const under = await page.evaluate(
      ({ x, y, width, height }) =>
        document.elementFromPoint(x + width / 2, y + height / 2).closest("button")?.ariaLabel,
      opener
    );
    expect(under).not.toBe("Delete");
    await app.tap("Cancel");
  }
});

test("one client never meets another's unfinished word or session", async ({ app, page }) => {
  await seed(page, { caseload: { clients: 2, reportsEach: 0 }, activeClientId: "sample-1" });
  await app.open("/words/new");
  await app.field("Word").fill("Grandma");
  await page.waitForTimeout(450);
  await app.open();
  await expect(app.control("Finish editing a word")).toBeVisible();
  await app.tap(
    "Naming Practice",
    "Start",
    "Not yet",
    "End",
    "Save",
    "Clients",
    "Sample client 2",
    "Back"
  );
  await expect(app.control("Finish editing a word")).toBeHidden();

  await app.tap(
    "Reports",
    /Change client$/,
    "Sample client 1",
    /^Naming Practice, /,
    "Practice missed words"
  );
  await app.rest();
  await app.open();
  await expect(app.control("Resume Naming Practice")).toBeVisible();
  await expect(app.text("Sample client 1")).toBeVisible();
});
