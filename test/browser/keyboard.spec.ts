import { TAP_GAP } from "../../therapy/tapGate";
import { expect, test } from "./support/app";
import { tour } from "./support/tour";

const MOST_PRESSES = 70;

function focusOn(control) {
  if (control !== document.activeElement) {
    return undefined;
  }
  const { x, y, width, height } = control.getBoundingClientRect();
  const { outlineStyle, outlineWidth } = getComputedStyle(control);
  const isInView = control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  return { isInView, outline: `${outlineWidth} ${outlineStyle}` };
}

// A pair of switches sends just these two keys.
test("Tab and Space alone lead through every screen, with the focus in view", async ({
  app,
  page,
}) => {
  test.slow();
  const byKeys = (name) => ({
    async click() {
      const control = await app.control(name).elementHandle();
      for (
        let presses = 0;
        presses < MOST_PRESSES && !(await control.evaluate(focusOn));
        presses++
      ) {
        await page.keyboard.press("Tab");
      }
      expect(await control.evaluate(focusOn), String(name)).toEqual({
        isInView: true,
        outline: "3px solid",
      });
      await page.keyboard.press("Space");
    },
  });
  const visited = [];
  const tap = (...names) => app.tap(...names.map(byKeys));
  await tour({ app: { ...app, tap }, page }, "en", (name) => visited.push(name));
  expect(visited).toContain("credits");
});

test("a key that is held down acts once", async ({ app, page }) => {
  await app.open("/setup/test");
  await app.tap("Start");
  await app.control("Correct").focus();
  for (let repeats = 0; repeats < 3; repeats++) {
    await page.waitForTimeout(TAP_GAP + 50);
    await page.keyboard.down("Enter");
  }
  await page.keyboard.up("Enter");
  await expect(app.part("counter")).toHaveText("2 of 30");
});

for (const isCurrent of [true, false]) {
  test(`a covered screen takes no focus in ${isCurrent ? "a current" : "an older"} browser`, async ({
    app,
    page,
  }) => {
    await page.addInitScript((answer) => (CSS.supports = () => answer), isCurrent);
    await app.open();
    const tile = page.locator('[aria-label="Flashcards"]');
    await app.tap("Clients");
    await tile.focus();
    await expect(tile).not.toBeFocused();
    await app.tap("Back");
    await tile.focus();
    await expect(tile).toBeFocused();
  });
}
