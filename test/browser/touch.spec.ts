import { range } from "es-toolkit";

import { expect, middleOf, test } from "./support/app";

test.use({ hasTouch: true });

/** A real finger: down, along, a wait, and up. */
async function touch(page, { x, y }, across, down, hold = 0) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [{ x, y }] });
  for (const step of range(1, 6)) {
    await browser.send("Input.dispatchTouchEvent", {
      type: "touchMove",
      touchPoints: [{ x: x + (across * step) / 5, y: y + (down * step) / 5 }],
    });
  }
  await page.waitForTimeout(hold);
  await browser.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await page.waitForTimeout(450);
}

test("check 12: a whole Flashcards session by taps, with swipes and drags ignored", async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap("Flashcards", /^Less/, /^Less/, /^Less/, "Start");
  await app.rest();
  const picture = await middleOf(app.part("picture"));
  const next = await middleOf(app.control("Next"));
  const before = await page.locator("body").ariaSnapshot();

  for (const [across, down] of [
    [-150, 0],
    [150, 0],
    [0, 150],
    [0, -150],
  ]) {
    await touch(page, picture, across, down);
  }
  await touch(page, { x: 2, y: picture.y }, 300, 0);
  // These two start and end on the Next button.
  await touch(page, { x: next.x + 25, y: next.y }, -50, 0);
  await page.mouse.move(next.x + 25, next.y);
  await page.mouse.down();
  await page.mouse.move(next.x - 25, next.y, { steps: 5 });
  await page.mouse.up();
  expect(await page.locator("body").ariaSnapshot()).toBe(before);
  expect(await middleOf(app.part("picture"))).toEqual(picture);

  for (const place of range(1, 6)) {
    await expect(app.part("counter")).toHaveText(`${place} of 5`);
    await touch(page, next, 0, 0);
  }
  await expect(app.text("5 pictures")).toBeVisible();
});

test("a slow or drifting press is a tap, and a tremor's second tap is dropped", async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap("Naming Practice", "Start");
  await app.rest();
  const next = await middleOf(app.control("Next"));
  await touch(page, next, 0, 0, 1500);
  await expect(app.part("counter")).toHaveText("2 of 20");
  await touch(page, next, 20, 10, 100);
  await expect(app.part("counter")).toHaveText("3 of 20");

  // In one go, so that a busy machine cannot stretch the gap between them.
  await page.evaluate(() =>
    ["Next", "Next", "Correct", "End"].forEach((name) =>
      document.querySelector(`[aria-label="${name}"]`).click()
    )
  );
  await expect(app.part("counter")).toHaveText("4 of 20");
  await expect(app.control("Correct")).not.toBeChecked();
});

test("page buttons reach the end of a form and move a list", async ({ app }) => {
  await app.open("/setup/practice");
  await expect(app.control("Page up")).toBeDisabled();
  await app.tap("Page down");
  await app.rest();
  await app.tap("Page down");
  await expect(app.control("Hide the picture until the answer")).toBeInViewport({ ratio: 1 });
  await expect(app.control("Page down")).toBeDisabled();

  await app.open("/words");
  await app.tap("Page down");
  await expect(app.field("Search words")).not.toBeInViewport();
  await app.tap("Page up");
  await expect(app.field("Search words")).toBeInViewport();
});

test("a keyboard works a switch, and the main buttons can sit on the left", async ({
  app,
  page,
}) => {
  await app.open("/settings");
  await app.control("Slow speech").press("Space");
  await expect(app.control("Slow speech")).toBeChecked();
  await page.waitForTimeout(450);
  await app.tap("On the left", "Back", "Naming Practice", "Start");
  expect((await middleOf(app.control("Next"))).x).toBeLessThan(130);
});
