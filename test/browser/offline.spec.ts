import { expect, pack, test } from "./support/app";

test.use({ serviceWorkers: "allow" });

test("check 11: once opened, it reloads and runs every part with no network", async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 120_000 });
  await context.setOffline(true);
  await context.route("**", (route) => route.abort());
  await page.reload();
  expect(
    await page.evaluate(() =>
      fetch("/not-kept").then(
        () => "online",
        () => "offline"
      )
    )
  ).toBe("offline");
  const expectPicture = () =>
    expect(app.part("picture").locator("img")).toHaveJSProperty("naturalWidth", 768);

  await app.tap("Naming Practice", "Start", "Sentence");
  await expectPicture();
  await app.expectHeard((await app.pictured()).cues[1].audio);

  await app.tap("End", "Save", "Describe", "Start", "Rhyme");
  await expectPicture();
  await app.expectHeard(pack.questions.rhyme.audio);

  await app.tap("End", "Save", "Flashcards", "Start", "Hear");
  await expectPicture();
  await app.expectHeard((await app.pictured()).audio);

  await app.tap("End", "Save", "Naming Test", "Start", "Correct");
  await expectPicture();
});
