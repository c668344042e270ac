import { expect, test } from "./support/app";
import { customWord, seed } from "./support/stored";

/** In the page: taps whatever is on screen, twice each time, moving the clock on between pairs. */
async function tapAtRandom([state, count]) {
  const random = (below) => (state = (state * 48_271) % 2_147_483_647) % below;
  const realNow = performance.now.bind(performance);
  const trail = [];
  performance.now = () => realNow() + trail.length * 500;
  for (let idle = 0; trail.length < count;) {
    await new Promise((resolve) => setTimeout(resolve, 30));
    const layer = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document;
    const controls = [
      ...layer.querySelectorAll("button:enabled, [role=radio], [role=checkbox]"),
    ].filter(
      (control) =>
        control.checkVisibility({ visibilityProperty: true }) &&
        !/^(Email|Camera|Gallery|Download)$/.test(control.ariaLabel)
    );
    idle = controls.length > 0 ? 0 : idle + 1;
    if (idle > 200 || document.body.textContent.includes("Something went wrong")) {
      return `Stopped after: ${trail.slice(-8).join(" > ")}`;
    }
    if (controls.length > 0) {
      // The main action comes last, and favoring it reaches the sessions.
      const control = random(4) === 0 ? controls.at(-1) : controls[random(controls.length)];
      trail.push(control.ariaLabel);
      control.click();
      control.click();
    }
  }
}

for (const start of [11, 222, 3333, 44_444]) {
  test(`500 random double taps never crash or stick, from seed ${start}`, async ({ app, page }) => {
    await seed(page, {
      caseload: { clients: 3, reportsEach: 15 },
      words: [customWord("Rex", { ownerId: "sample-1" })],
      activeClientId: "sample-1",
    });
    await app.open();
    expect(await page.evaluate(tapAtRandom, [start, 500])).toBeUndefined();
  });
}

test("a screen that crashes offers a way Home", async ({ app, page }) => {
  await seed(page, { caseload: { clients: 1, reportsEach: 2 }, activeClientId: "sample-1" });
  await app.open();
  await app.tap("Reports", "Progress", "Last week");
  await page.evaluate(() => delete Date.prototype.toDateString);
  await app.tap("All time");
  await expect(app.text("Something went wrong")).toBeVisible();
  await app.tap("Home");
  await expect(app.control("Flashcards")).toBeVisible();
});
