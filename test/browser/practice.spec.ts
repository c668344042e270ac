import { range } from "es-toolkit";

import { expect, test, wordOf } from "./support/app";
import { planFor, readStored, seed, storedReports } from "./support/stored";

const apple = wordOf("n_apple");

async function practiceApple({ app, page }, setup = {}, settings = {}) {
  await seed(page, { plan: planFor(["n_apple", "n_hammer"], setup), ...settings });
  await app.open();
  await app.tap("Start my practice");
}

test("check 1: first launch", async ({ app, page }) => {
  await app.open();
  await app.tap("Naming Practice");
  expect(parseInt(await app.text(/words match/).textContent())).toBeGreaterThan(400);
  await app.tap("Back", "Clients");
  await expect(app.text(/^No clients yet/)).toBeVisible();
  await expect(page.getByRole("radio")).toHaveCount(1);
  await app.tap("Back", "Reports");
  await expect(app.text("No sessions yet")).toBeVisible();
});

test("check 4: cue level recorded", async ({ app, page }) => {
  await app.open();
  await app.tap("Naming Practice", "Start", "Describe", "Phrase completion", "Correct", "End");
  await expect(page.getByRole("img", { name: "Phrase completion: 1" })).toBeVisible();
  await expect(app.part("report-item")).toContainText("Correct after “Phrase completion”");
  await expect
    .poll(() => storedReports(page))
    .toMatchObject([{ trials: [{ cuesUsed: [1, 3], highestCue: 3, outcome: "correct" }] }]);
});

test("End leads to the summary with no empty frame between", async ({ app, page }) => {
  await practiceApple({ app, page });
  await app.tap("Correct");
  await app.rest();
  const nextFrame = await app.control("End").evaluate(async (end) => {
    end.click();
    await new Promise(requestAnimationFrame);
    return document.body.innerText;
  });
  expect(nextFrame).toContain("Session Summary");
});

test("check 5: score maths, and then the missed words again", async ({ app }) => {
  await app.open();
  await app.tap("Naming Practice", /^Less/, /^Less/, "Start");
  const missed = [];
  for (const index of range(10)) {
    await expect(app.part("counter")).toHaveText(`${index + 1} of 10`);
    missed.push(...(index < 7 ? [] : [await app.pictured()]));
    await app.tap(index < 7 ? "Correct" : "Not yet", "Next");
  }
  await expect(app.text("70%")).toBeVisible();
  await expect(app.text("7 of 10 correct")).toBeVisible();

  await app.tap("Add them to the word list", "Practice missed words");
  await expect(app.part("counter")).toHaveText("1 of 3");
  expect(missed).toContain(await app.pictured());
  await app.tap("End", "Home");
  await expect(app.control("Start my practice")).toBeVisible();
});

test("each cue says and shows what its level calls for", async ({ app, page }) => {
  await practiceApple({ app, page });
  for (const [index, name] of [
    "Describe",
    "Sentence",
    "Phrase completion",
    "First sound",
  ].entries()) {
    await app.tap(`${name}, suggested next`);
    await expect(app.part("caption")).toContainText(apple.cues[index].text);
    await app.expectHeard(apple.cues[index].audio);
  }
  await app.tap("Say the word");
  await app.expectHeard(apple.audio);
  expect(
    `${await page.title()} ${page.url()} ${await page.locator("body").ariaSnapshot()}`
  ).not.toMatch(/apple/i);

  await app.tap("Written word");
  await expect(app.part("caption")).toHaveText("apple");
  await app.rest();
  expect(await app.heard()).toHaveLength(5);

  await app.tap("Correct");
  await expect.poll(app.heard).toHaveLength(6);
  await expect(app.part("counter")).toHaveText("1 of 2");
});

test("timed cues wait for quiet, count as used, and stop at Correct", async ({ app, page }) => {
  await practiceApple(
    { app, page },
    { cueSequence: [3, 4, 6] },
    { autoCueSeconds: 3, slowSpeech: true }
  );
  await app.control("First sound, used").waitFor();
  await app.tap("Correct");
  const [phrase, sound] = await app.heard();
  expect(sound.startedAt - phrase.endedAt).toBeGreaterThan(2900);
  expect(phrase.rate).toBe(0.75);

  await page.waitForTimeout(6000);
  expect(await app.heard()).toHaveLength(3);
  await expect(app.part("counter")).toHaveText("1 of 2");
  await app.tap("End");
  await expect.poll(() => storedReports(page)).toMatchObject([{ trials: [{ cuesUsed: [3, 4] }] }]);
});

test("responsive naming, unscored, hides the picture until the answer and gives no percent", async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap(
    "Naming Practice",
    "Responsive naming",
    "Self-scoring",
    "Hide the picture until the answer",
    "Start"
  );
  await expect(page.getByRole("img", { name: "Tap Describe, and listen" })).toBeVisible();
  await expect(app.control("Sentence")).toBeHidden();
  await app.tap("Describe", "Show answer");
  await expect(page.getByRole("img", { name: "Picture", exact: true })).toBeVisible();
  await app.tap("End");
  await expect(page.getByRole("img", { name: "Describe: 1" })).toBeVisible();
  await expect(app.text(/%/)).toBeHidden();
});

test("Setup follows Settings until it is changed, and remembers", async ({ app }) => {
  await app.open();
  await app.tap("Settings", "Oral reading", "Back", "Naming Practice");
  await expect(app.control("Oral reading")).toBeChecked();
  await app.tap("Reorder or trim", "First sound", "Later: First sound");
  await app.rest();
  await app.open("/setup/practice");
  await expect(app.text("Written word, First sound")).toBeVisible();
  await app.tap("Use default");
  await expect(app.control("Oral reading")).toBeChecked();

  await app.tap("My words");
  await expect(app.text("No words match these settings")).toBeVisible();
  await expect(app.control("Start")).toBeDisabled();
});

test("nothing begins behind Setup, and Start begins the session as it was last set up", async ({
  app,
  page,
}) => {
  await practiceApple({ app, page }, { cueSequence: [3] }, { autoCueSeconds: 3 });
  await app.tap("Correct", "Next");
  await app.rest();
  await app.open("/setup/practice");
  const paused = await readStored(page);
  await page.waitForTimeout(4000);
  expect(await app.heard()).toEqual([]);
  expect(await readStored(page)).toEqual(paused);
  await expect(app.part("picture")).toHaveCount(0);

  const waitedUntil = new Date().toISOString();
  await app.tap("Self-scoring", "Start");
  await expect(app.control("Show answer")).toBeVisible();
  await expect(page).toHaveURL("/session/practice");
  await app.tap("Next", "End");
  await expect
    .poll(async () =>
      (await storedReports(page))
        .map(({ status, startedAt }) => [status, startedAt > waitedUntil])
        .toSorted()
    )
    .toEqual([
      ["abandoned", false],
      ["complete", true],
    ]);
});

test("a missing picture shows a placeholder, and missing audio its text", async ({ app, page }) => {
  await page.route(/n_apple|\.clips$/, (route) => route.abort());
  await practiceApple({ app, page });
  await expect(page.getByRole("img", { name: "Picture missing" })).toBeVisible();
  await app.tap("Say the word");
  await expect(app.part("caption")).toHaveText("apple");
  await expect(app.part("no-voice")).toBeVisible();
});

test("audio that loads but will not play shows its text", async ({ app, page }) => {
  await page.route(/\.clips$/, (route) => route.fulfill({ body: "not audio" }));
  await practiceApple({ app, page });
  await app.tap("Say the word");
  await expect(app.part("caption")).toHaveText("apple");
  await expect(app.part("no-voice")).toBeVisible();
});
