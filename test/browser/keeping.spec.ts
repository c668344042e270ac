import { readFile } from "node:fs/promises";

import { expect, test } from "./support/app";
import { findFaults } from "./support/faults";
import { storedReports } from "./support/stored";
import { SIZES } from "./support/tour";

const ONE_WORD = ["Naming Practice", "Start", "Correct", "End"];

test("check 9: with no mail account, Email opens the share sheet", async ({ app, page }) => {
  // Headless Chromium has no share sheet. This one is dismissed, as a person might.
  await page.addInitScript(() => {
    navigator.share = async (shared) => {
      window.shared = shared;
      throw new DOMException("Dismissed", "AbortError");
    };
  });
  await app.openDemo("No mail account");
  await app.tap(...ONE_WORD, "Email");
  await expect
    .poll(() => page.evaluate(() => window.shared?.text))
    .toContain("1 of 1 correct (100%)");
  await expect(app.text(/^Nothing was sent/)).toBeVisible();
  expect(await storedReports(page)).toHaveLength(1);
});

test("in a browser, Email is a plain mail to nobody, and Share offers Copy and Download", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.addInitScript(() => {
    const { click } = HTMLElement.prototype;
    HTMLAnchorElement.prototype.click = function () {
      return this.protocol === "mailto:" ? (window.mailed = this.href) : click.call(this);
    };
    navigator.share = undefined;
  });
  await app.open();
  await app.tap(...ONE_WORD, "Email", "Share");
  const text = await app.part("report-text").textContent();
  const mailed = await page.evaluate(() => window.mailed);
  expect(mailed).toMatch(/^mailto:\?subject=Sayable%20report/);
  expect(decodeURIComponent(mailed.split("&body=")[1])).toBe(text.replaceAll("\n", "\r\n"));

  const downloading = page.waitForEvent("download");
  await app.tap("Copy", "Download");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  expect(await readFile(await (await downloading).path(), "utf8")).toBe(text);
});

test("a reload in the middle of practice loses no trial", async ({ app, page }) => {
  await app.open();
  await app.tap("Naming Practice", "Start", "Correct", "Next", "Sentence", "Not yet");
  await app.rest();
  await page.reload();
  await expect(app.control("Not yet")).toBeChecked();
  await app.open();
  await app.tap("Resume Naming Practice", "Correct", "End");
  await expect(app.text("2 of 2 correct")).toBeVisible();
  await expect(page.getByRole("img", { name: "Sentence: 1" })).toBeVisible();
});

test("a failed write keeps the work and offers a retry", async ({ app, page }) => {
  await page.clock.install();
  await app.openDemo("Writes fail");
  await page.clock.setFixedTime(Date.now());
  await app.tap(...ONE_WORD, "Save");
  await expect(page.getByRole("alert")).toContainText("Not saved yet");
  await expect(app.text("100%")).toBeVisible();
  expect(await storedReports(page)).toEqual([]);

  await page.clock.setFixedTime(Date.now() + 60_000);
  await app.tap("Try again");
  await expect(page.getByRole("alert")).toBeHidden();
  expect(await storedReports(page)).toHaveLength(1);
});

test("on the smallest phone, a failed write is shown without crowding a session", async ({
  app,
  page,
}) => {
  await page.setViewportSize(SIZES.small);
  await app.openDemo("Writes fail");
  await app.tap("Describe", "Start", "Rhyme");
  await expect(page.getByRole("alert")).toContainText("Not saved yet");
  expect(await page.evaluate(findFaults)).toEqual([]);
});

test("a link to a screen with nothing to show goes Home", async ({ app, page }) => {
  for (const path of [
    "/session/practice",
    "/summary/gone",
    "/reports/gone",
    "/words/gone",
    "/progress?client=gone",
    "/setup/other",
    "/other",
  ]) {
    await page.goto(path);
    await expect(app.control("Flashcards")).toBeVisible();
  }
});

test("of two tabs, only one can save at a time", async ({ app, context }) => {
  await app.open("/clients");
  await app.addClient("First");
  const other = await context.newPage();
  await other.goto("/settings");
  await other.getByRole("checkbox", { name: "Slow speech" }).click();
  await expect(app.text("Sayable is open in another tab")).toBeVisible();

  await app.tap("Use it here");
  await expect(other.getByText("Sayable is open in another tab")).toBeVisible();
  await expect(app.control("First")).toBeChecked();
  await app.tap("Back", "Settings");
  await expect(app.control("Slow speech")).toBeChecked();
});
