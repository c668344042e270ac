import { range } from "es-toolkit";

import { PROMPTS } from "../../therapy/vocabulary";
import { expect, pack, test, wordOf } from "./support/app";
import { customWord, planFor, seed, storedReports } from "./support/stored";

test("check 2: syllable filter", async ({ app }) => {
  await app.open();
  await app.tap("Flashcards", /^Syllables to/, "1", "Start");
  for (const place of range(1, 21)) {
    await expect(app.part("counter")).toHaveText(`${place} of 20`);
    expect((await app.pictured()).syllables).toBe(1);
    await app.tap("Next");
  }
});

test("a flashcard speaks and prints its word, and a verb has sentence prompts", async ({ app }) => {
  await app.open();
  await app.tap("Flashcards", "Fixed order", "Start", "Hear");
  const noun = await app.pictured();
  await app.expectHeard(noun.audio);
  await app.tap("Show");
  await expect(app.part("caption")).toHaveText(noun.text);
  await app.tap("Hide");
  await expect(app.part("caption")).toHaveText("What is this called?");

  await app.tap("Verbs");
  await expect(app.part("caption")).toContainText("Name the action");
  expect((await app.pictured()).type).toBe("verb");
  await app.tap("Tell me more");
  await app.expectHeard(pack.sentenceQuestions.more.audio);
  await app.tap("Prev", "End");
  await expect(app.part("report-item")).toContainText(["Word heard, Word shown", "Tell me more"]);
});

test("check 7: Describe's icons ask, then reveal, then speak", async ({ app }) => {
  await app.open();
  await app.tap("Describe", "Start");
  const word = await app.pictured();
  expect([8, 9, 10]).toContain(await app.part("prompt").count());
  const { answer, audio } = word.prompts.find(({ id }) => id === "firstSound");

  await app.tap("First");
  await app.expectHeard(pack.questions.firstSound.audio);
  await expect(app.text(answer)).toBeHidden();
  await app.tap("Show answer", answer);
  await app.expectHeard(audio);

  await app.tap("Beats", "Show answer");
  await expect(app.part("beat")).toHaveCount(word.syllables);
  await expect(app.control("First, used")).toBeVisible();
  await app.tap("Tell me all about it");
  await expect(app.control(answer)).toBeVisible();
  await expect(app.text(word.prompts[0].answer)).toBeHidden();

  await app.tap("Back", "Word");
  await app.expectHeard(word.audio);
  await app.tap("End");
  await expect(app.part("report-item")).toContainText("First sound, Syllables, Word shown");
  await expect(app.text(/%/)).toBeHidden();
});

test("Describe can be narrowed to sounds", async ({ app }) => {
  await app.open();
  await app.tap("Describe", "Sound", "Start");
  await expect(app.part("prompt")).toContainText(["First", "Last", "Rhyme", "Beats"]);
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
]) {
  test(`25 prompts go ten a page, overlapping nothing, at ${viewport.width}×${viewport.height}`, async ({
    app,
    page,
  }) => {
    const word = customWord("many", {
      answers: Object.fromEntries(PROMPTS.map((id) => [id, "an answer"])),
    });
    await page.setViewportSize(viewport);
    await seed(page, { words: [word], plan: planFor([word.id]) });
    await app.open();
    await app.tap("Describe", "Start", "Kind");
    for (const count of [10, 10, 5]) {
      await expect(app.part("prompt")).toHaveCount(count);
      const things = page.getByRole("button").or(page.getByRole("img", { name: "Picture" }));
      const clashes = await things.evaluateAll((elements) =>
        elements
          .filter((element) => {
            const box = element.getBoundingClientRect();
            const touches = (other) =>
              box.left < other.right &&
              other.left < box.right &&
              box.top < other.bottom &&
              other.top < box.bottom;
            const isOutside =
              box.left < 0 || box.top < 0 || box.right > innerWidth || box.bottom > innerHeight;
            return (
              isOutside ||
              Math.min(box.width, box.height) < 64 ||
              elements.some((other) => other !== element && touches(other.getBoundingClientRect()))
            );
          })
          .map((element) => element.ariaLabel)
      );
      expect(clashes).toEqual([]);
      await app.tap("More prompts");
    }
  });
}

test("check 8: the Naming Test is the same 30 items each time, whatever is switched off", async ({
  app,
  page,
}) => {
  await seed(page, { enabledOverrides: { n_apple: false } });
  await app.open();
  for (const firstMarks of [["Incorrect", "No response"], []]) {
    await app.tap("Naming Test", "Start");
    for (const [index, id] of pack.test.entries()) {
      await expect(app.part("counter")).toHaveText(`${index + 1} of 30`);
      expect((await app.pictured()).id).toBe(id);
      await app.tap(firstMarks[index] ?? "Correct");
    }
    await app.tap("See the report");
    await expect(app.text(`${30 - firstMarks.length} of 30 correct`)).toBeVisible();
    await expect(app.text(`Common items: ${15 - firstMarks.length} of 15`)).toBeVisible();
    await expect(app.text(/non-standardized screening/)).toBeVisible();
    await expect(app.text(/^Last test: 28 of 30/)).toBeVisible({
      visible: firstMarks.length === 0,
    });
    await app.tap("Save");
  }
});

test("an examiner can peek, note and undo, and is asked before leaving by any route", async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap("Naming Test", "Start", "Correct", "Undo", "Peek");
  await expect(app.part("caption")).toContainText(wordOf(pack.test[0]).text);
  await app.tap("Cue note");
  await page.getByRole("textbox").fill("gave the first sound");
  await app.tap("Save", "Incorrect", "End", "Stay");

  for (const answer of ["Stay", "Leave"]) {
    await page.evaluate(() => history.back());
    await expect(app.text("Leave the test?")).toBeVisible();
    await expect(app.part("counter")).toHaveText("2 of 30");
    await app.tap(answer);
  }
  await expect(app.text("Incomplete, not scored")).toBeVisible();
  await expect
    .poll(() => storedReports(page))
    .toMatchObject([
      { status: "abandoned", trials: [{ outcome: "incorrect", note: "gave the first sound" }] },
    ]);
});
