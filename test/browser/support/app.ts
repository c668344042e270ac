import { readFileSync } from "node:fs";
import { setTimeout } from "node:timers/promises";

import { test as base, expect } from "@playwright/test";
import { escapeRegExp, memoize } from "es-toolkit";

import { TEXTS } from "../../../locales";
import { TAP_GAP } from "../../../therapy/tapGate";
import { tidy } from "../../../therapy/text";
import { DEMO_PORT } from "./chromium";

export const packOf = memoize((language) =>
  JSON.parse(readFileSync(`assets/content/${language}.json`, "utf8"))
);
export const pack = packOf("en");
export const wordOf = (id, language = "en") =>
  packOf(language).words.find((word) => word.id === id);

export const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

const TILE_STATES = Object.values(TEXTS)
  .flatMap(({ tileStates }) => Object.values(tileStates))
  .join("|")
  .replaceAll("{{label}}", "");

/** Notes each clip that really starts, and whether it plays to its end. */
function listenIn() {
  window.heard = [];
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = async function () {
    const clip = { src: this.src, rate: this.playbackRate, ended: false };
    await play.call(this);
    window.heard.push(Object.assign(clip, { startedAt: performance.now() }));
    this.onended = () =>
      Object.assign(clip, { ended: this.src === clip.src, endedAt: performance.now() });
  };
}

/** Uses the app as a person does: by the names of its controls, and no faster than the tap gate. */
function driverOf(page) {
  let lastTap = 0;
  const control = (name) => {
    // A tile's name ends with its state.
    const options = {
      name:
        name instanceof RegExp
          ? name
          : new RegExp(`^${escapeRegExp(tidy(name))}(${TILE_STATES})?$`),
    };
    return page
      .getByRole("button", options)
      .or(page.getByRole("radio", options))
      .or(page.getByRole("checkbox", options))
      .last();
  };
  const rest = () => setTimeout(Math.max(0, lastTap + TAP_GAP + 10 - Date.now()));

  const app = {
    control,
    rest,
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    part: (id) => page.getByTestId(id).filter({ visible: true }),
    field: (name) => page.getByRole("textbox", { name, exact: true }),
    async tap(...targets) {
      for (const target of targets) {
        await rest();
        await (target.click ? target : control(target)).click();
        lastTap = Date.now();
      }
    },
    async open(path = "/") {
      await page.goto(path);
      await page.getByRole("heading").first().waitFor();
    },
    async openDemo(...standIns) {
      await page.goto(`http://127.0.0.1:${DEMO_PORT}/`);
      for (const name of ["Sample caseload", ...standIns]) {
        await page.getByRole("switch", { name }).click();
      }
      await page.getByRole("button", { name: "Open Sayable" }).click();
    },
    /** The built-in word whose picture is showing. */
    async pictured(language?) {
      const source = await app.part("picture").locator("img").getAttribute("src");
      return wordOf(/img\/(\w+)\./.exec(source)[1], language);
    },
    /** Checks that the last clip is this one, byte for byte, and that it played to its end. */
    async expectHeard(key, language = "en") {
      const [name, offset, length] = packOf(language).clips[key];
      const wanted = readFileSync(`assets/content/audio/${name}.clips`).toString(
        "base64",
        offset,
        offset + length
      );
      const lastClip = async () => {
        const clip = window.heard.at(-1);
        return (
          clip?.ended &&
          btoa(String.fromCharCode(...new Uint8Array(await (await fetch(clip.src)).arrayBuffer())))
        );
      };
      await expect
        .poll(async () => (await page.evaluate(lastClip)) === wanted, { intervals: [200] })
        .toBe(true);
    },
    /** As the browser's own setting of font size does. */
    async enlargeText(scale) {
      const session = await page.context().newCDPSession(page);
      await session.send("Page.setFontSizes", { fontSizes: { standard: 16 * scale } });
    },
    heard: () => page.evaluate(() => window.heard),
    async addClient(name) {
      await app.tap("Add client");
      await app.field("Name").fill(name);
      await app.tap("Save");
    },
    async pickFile(file, source = "Gallery") {
      const choosing = page.waitForEvent("filechooser");
      await app.tap(source);
      await (await choosing).setFiles(file);
    },
  };
  return app;
}

/** Every page that is driven is also checked: nothing throws, and nothing is asked of another origin. */
export const test = base.extend({
  // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
  async drive({}, provide) {
    const faults = [];
    await provide(async (page) => {
      page.on("pageerror", (error) => faults.push(error.message));
      page.on("request", (request) => {
        if (!/^(http:\/\/127\.0\.0\.1:|blob:|data:|mailto:)/.test(request.url())) {
          faults.push(request.url());
        }
      });
      await page.addInitScript(listenIn);
      return driverOf(page);
    });
    expect(faults).toEqual([]);
  },
  app: async ({ drive, page }, provide) => provide(await drive(page)),
});

export { expect };
