import { range } from "es-toolkit";

import { expect, pack, test, wordOf } from "./support/app";
import { customWord, planFor, seed, storedUnder } from "./support/stored";

const PHOTO = "assets/content/img/n_kettle.webp";

test("check 3: a word that is switched off never appears", async ({ app }) => {
  await app.open("/words");
  await app.field("Search words").fill(" APPLE ");
  await app.tap(
    "apple",
    "Back",
    "Naming Practice",
    "Categories",
    "Food",
    ...Array(6).fill(/^More/)
  );
  await expect(
    app.text(`${pack.words.filter(({ category }) => category === "food").length - 1} words match`)
  ).toBeVisible();
  await app.tap("Start");
  for (const place of range(1, 51)) {
    await expect(app.part("counter")).toHaveText(`${place} of 50`);
    expect(await app.pictured()).toMatchObject({
      category: "food",
      text: expect.not.stringMatching(/^apple$/),
    });
    await app.tap("Next");
  }
});

test("check 6: a custom word appears in Practice and Describe, and in reports once deleted", async ({
  app,
  page,
}) => {
  await app.open("/words");
  await app.tap("Add Word");
  await app.pickFile(PHOTO);
  await app.tap("Use photo");
  await app.field("Word").fill("kettle");
  await expect(app.text(/^Sayable has this word too/)).toBeVisible();
  await expect(app.control("Syllables: 2")).toBeVisible();
  await app.tap("Cues", "Describe prompts", "Color", "Function");
  await app.field("Describe").fill("Ours whistles");
  await app.field("Phrase completion").fill("Put on the…");
  await app.field("What color is it?").fill("silver");
  await app.field("What is it for?").fill("making tea");
  await app.tap("Save");
  await app.rest();

  await app.open();
  await app.tap("Naming Practice", "My words", "Start", "Describe");
  await expect(app.part("picture").locator("img")).toHaveJSProperty("naturalWidth", 768);
  await expect(app.part("caption")).toHaveText("Ours whistles");
  await expect(app.part("no-voice")).toBeVisible();
  await expect(app.control("Sentence")).toBeDisabled();
  await app.tap("Phrase completion");
  await expect(app.part("caption")).toHaveText("Put on the…");

  await app.tap("Next", "Save", "Describe", "My words", "Start", "Color");
  await expect(app.part("prompt")).toContainText(["Use", "Color"]);
  await app.expectHeard(pack.questions.color.audio);
  await app.tap("Show answer");
  await expect(app.text("silver")).toBeVisible();

  await app.tap("End", "Save", "Word Manager", /^Show:/, "My words", "Delete kettle", "Delete");
  await expect(app.text("No words found")).toBeVisible();
  await expect.poll(() => storedUnder(page, /^photos|customWords/)).toEqual([]);
  await app.tap("Back", "Reports", /^Naming Practice, /);
  await expect(app.part("report-item")).toContainText("kettle");
});

test("check 10: with the camera denied, it says why, keeps the draft, and Gallery works", async ({
  app,
  page,
}) => {
  await app.openDemo("Camera denied");
  await app.tap("Word Manager", "Add Word");
  await app.field("Word").fill("Zoë");
  await app.tap("Camera");
  await expect(page.getByRole("alert")).toContainText("not allowed to use the camera");
  await app.pickFile([]);
  await app.pickFile(PHOTO);
  await app.tap("Use photo", "Save");
  await app.field("Search words").fill("zoe");
  await expect(app.control("Edit Zoë")).toBeVisible();
});

test("Customize, then Restore, gives back the original with its voice", async ({ app, page }) => {
  await seed(page, { plan: planFor(["n_apple"]) });
  await app.open("/words/n_apple");
  await app.field("Word").fill("pippin");
  await app.tap("Save", "Start my practice", "Say the word");
  await expect(app.part("caption")).toHaveText("pippin");
  await expect(app.control("First sound")).toBeDisabled();

  await app.tap(
    "End",
    "Save",
    "Word Manager",
    /^Show:/,
    "Customized",
    "Customize pippin",
    "Restore",
    "Restore",
    /^Show:/,
    "All words"
  );
  await app.field("Search words").fill("apple");
  const [, , phrase] = wordOf("n_apple").cues;
  await app.tap("Preview apple", phrase.text);
  await app.expectHeard(phrase.audio);
});

test("of several wrong fields, the first takes the focus", async ({ app }) => {
  await app.open("/words/n_apple");
  await app.tap("Cues");
  await app.field("Sentence").fill("x".repeat(300));
  await app.field("Phrase completion").fill("x".repeat(300));
  await app.tap("Save");
  await expect(app.field("Sentence")).toBeFocused();
});

test("errors sit beside their fields, a draft survives a reload, and leaving asks", async ({
  app,
  page,
}) => {
  await app.open("/words/new");
  await app.field("Word").fill("x".repeat(41));
  await app.tap("Save");
  await expect(page.getByRole("alert")).toContainText([
    "Add a photo",
    "Use 40 characters or fewer",
  ]);
  await app.pickFile(PHOTO);
  await app.tap("Use photo");
  await expect(page.getByRole("alert")).toHaveCount(1);
  await app.rest();

  await app.open();
  await app.tap("Finish editing a word", "Back", "Keep editing");
  await expect(app.field("Word")).toHaveValue("x".repeat(41));
  await app.tap("Back", "Discard");
  await expect(app.control("Flashcards")).toBeVisible();
  await expect.poll(() => storedUnder(page, /^photos|drafts/)).toEqual([]);
});

test("a lost photo is flagged, and Reset undoes All off for built-in words only", async ({
  app,
  page,
}) => {
  await seed(page, { words: [customWord("Rex", { category: "animals", isPhotoLost: true })] });
  await app.open("/words");
  await app.tap(
    /^Category:/,
    "Animals",
    "All off",
    "All off",
    /^Category:/,
    "All",
    /^Show:/,
    "Off"
  );
  await expect(
    app.text(`${pack.words.filter(({ category }) => category === "animals").length + 1} words`)
  ).toBeVisible();
  await app.tap(
    "Back",
    "Settings",
    "Reset built-in word switches",
    "Reset",
    "Back",
    "Word Manager",
    /^Show:/,
    "Off"
  );
  await expect(app.text("1 word")).toBeVisible();
  await app.tap(/^Show:/, "Picture missing");
  await expect(app.control("Rex")).not.toBeChecked();
  await expect(page.getByRole("alert")).toContainText("Picture missing");
});

test("the list keeps its place, and shows the change, after a word is saved", async ({ app }) => {
  await app.open("/words");
  await app.tap("Page down");
  await expect(app.control("Customize apple")).toBeInViewport();
  await app.tap("Customize apple");
  await app.field("Word").fill("apples");
  await app.tap("Save");
  await expect(app.control("Customize apples")).toBeInViewport();
  await expect(app.field("Search words")).not.toBeInViewport();
});

test("a preview or a picker goes with its screen when the browser's Forward covers that", async ({
  app,
  page,
}) => {
  for (const opening of [/^Preview /, /^Category:/]) {
    await app.open();
    await app.tap("Word Manager", "Add Word", "Back", opening);
    await expect(page.locator("[aria-modal]")).toBeVisible();
    await page.goForward();
    await expect(app.field("Word")).toBeVisible();
    await expect(page.locator("[aria-modal]")).toBeHidden();
  }
});

test("a preview can be seen in the first frame after its tap", async ({ app }) => {
  await app.open("/words");
  const isSeen = await app.control("Preview acorn").evaluate(async (control) => {
    control.click();
    await Promise.resolve();
    return document.querySelector("[aria-modal] h1").checkVisibility({ opacityProperty: true });
  });
  expect(isSeen).toBe(true);
});
