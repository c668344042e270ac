import { sumBy } from "es-toolkit";

import { expect, middleOf, test, wordOf } from "./support/app";
import { auditAccess } from "./support/faults";
import { planFor, seed, storedUnder } from "./support/stored";

const LATER = { words: /web\/en-/, screens: /web\/afterHome-/ };

/** Keeps a script from arriving until the function that this gives is called. */
async function hold(page, script) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(script, (route) => released.then(() => route.continue()));
  return release;
}

const storedSessions = (page) => storedUnder(page, /^sayable\.sessions/);

test.beforeEach(({ page }) => seed(page, { plan: planFor(["n_apple"]) }));

test("Home waits for under 1.8 MB of scripts, and is not drawn anew when the rest comes", async ({
  app,
  page,
}) => {
  const releases = [await hold(page, LATER.words), await hold(page, LATER.screens)];
  await app.open();
  await app.control("Start my practice").focus();
  const fetched = await page.evaluate(() =>
    performance.getEntriesByType("resource").map((entry) => entry.toJSON())
  );
  const scripts = fetched.filter(({ name }) => name.endsWith(".js"));
  expect(scripts).toHaveLength(2);
  expect(sumBy(scripts, ({ decodedBodySize }) => decodedBodySize)).toBeLessThan(1_800_000);

  releases.forEach((release) => release());
  await page.waitForLoadState("networkidle");
  await page.keyboard.press("Enter");
  expect((await app.pictured()).id).toBe("n_apple");
});

for (const [name, script] of Object.entries(LATER)) {
  test(`taps made before the ${name} have come start one session`, async ({ app, page }) => {
    const release = await hold(page, script);
    await app.open();
    const { x, y } = await middleOf(app.control("Start my practice"));
    const there = { click: () => page.mouse.click(x, y) };
    await app.tap(there, there);
    release();
    await app.tap("Sentence");
    await app.expectHeard(wordOf("n_apple").cues[1].audio);
    await expect(page.getByTestId("counter")).toHaveCount(1);
    expect(await storedSessions(page)).toHaveLength(1);
  });

  test(`a reloaded session waits for the ${name}, and outlasts their failing`, async ({
    app,
    page,
  }) => {
    await app.open();
    await app.tap("Start my practice", "Not yet");
    await app.rest();
    await page.route(script, (route) => route.abort(), { times: 1 });
    await page.reload();
    await expect(app.text("Sayable did not finish loading")).toBeVisible();
    expect(await auditAccess(page)).toEqual([]);

    const release = await hold(page, script);
    await app.tap("Try again");
    await expect(page.getByRole("progressbar", { name: "Opening…" })).toBeVisible();
    expect(await auditAccess(page)).toEqual([]);
    release();
    await expect(app.control("Not yet")).toBeChecked();
    await app.tap("Sentence");
    await app.expectHeard(wordOf("n_apple").cues[1].audio);
  });
}

test("an early tap starts nothing once the user has gone elsewhere", async ({ app, page }) => {
  const release = await hold(page, LATER.words);
  await app.open();
  await app.tap("Start my practice", "Settings");
  release();
  await app.tap("Slow speech", "Back");
  await expect(app.control("Start my practice")).toBeVisible();
  expect(await storedSessions(page)).toEqual([]);
});

test("a list with nothing to practice is not offered", async ({ app, page }) => {
  await seed(page, { enabledOverrides: { n_apple: false } });
  await app.open();
  await expect(app.control("Start my practice")).toBeHidden();
});

test("what is drawn ahead of the first tap is never seen, and leaves nothing behind", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.titles = {};
    new MutationObserver(() => {
      for (const title of document.querySelectorAll("h1")) {
        window.titles[title.textContent] ||=
          title.checkVisibility({ visibilityProperty: true }) ||
          !title.closest("[aria-hidden=true]");
      }
    }).observe(document, { subtree: true, childList: true });
  });
  const entries = await page.evaluate(() => history.length);
  await app.open("/words/n_apple");
  await expect
    .poll(() => page.evaluate(() => window.titles))
    .toMatchObject({ Customize: true, "Naming Test": false });
  await expect(page.locator("h1")).toHaveCount(1);
  await app.tap("Cues");
  await expect(page).toHaveURL("/words/n_apple");
  expect(await page.evaluate(() => history.length)).toBe(entries + 1);
});

test("practice runs in a browser with no storage manager or service worker", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.storage;
    delete Navigator.prototype.serviceWorker;
  });
  await app.open();
  await app.tap("Start my practice", "Not yet");
  await app.rest();
  await page.reload();
  await expect(app.control("Not yet")).toBeChecked();
});
