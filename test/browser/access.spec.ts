import { LANGUAGES } from "../../therapy/vocabulary";
import { expect, test } from "./support/app";
import { auditAccess, findFaults } from "./support/faults";
import { planFor, seed } from "./support/stored";
import { SIZES, tour } from "./support/tour";

test.slow();

for (const [size, colorScheme] of [
  ["small", "light"],
  ["sideways", "dark"],
]) {
  test(`every control is 64 points, named and whole, and axe finds nothing: ${size}, ${colorScheme}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(SIZES[size]);
    await page.emulateMedia({ colorScheme });
    await tour({ app, page }, "en", async (name) => {
      expect.soft(await auditAccess(page), name).toEqual([]);
    });
  });
}

for (const [language, size, textScale] of [
  ...LANGUAGES.slice(1).map((code) => [code, "small", 1]),
  ...LANGUAGES.map((code) => [code, "small", 2]),
  ["fr", "sideways", 2],
  ["es", "phone", 2],
  ["it", "tablet", 2],
]) {
  test(`nothing is cut off: ${language}, ${size}, text at ${100 * textScale}%`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(SIZES[size]);
    await app.enlargeText(textScale);
    const faults = [];
    await tour({ app, page }, language, async (name) => {
      faults.push(...(await page.evaluate(findFaults)).map((fault) => `${name}: ${fault}`));
    });
    expect(faults).toEqual([]);
  });
}

test("text follows the browser's font size", async ({ app }) => {
  await app.enlargeText(1.5);
  await app.open("/about");
  await expect(app.text("Count slowly to ten. The word often comes by itself.")).toHaveCSS(
    "font-size",
    "24px"
  );
});

test("no label, title or address gives the word away, in any part", async ({ app, page }) => {
  await seed(page, { plan: planFor(["n_key"]) });
  await app.open();
  for (const part of ["Naming Practice", "Describe", "Flashcards", "Naming Test"]) {
    await app.tap(part, "Start");
    expect((await app.pictured()).text).toBe("key");
    const exposed = [await page.title(), page.url(), await page.locator("body").ariaSnapshot()];
    expect(exposed.join(" ")).not.toMatch(/key/i);
    await page.goBack();
  }
});
