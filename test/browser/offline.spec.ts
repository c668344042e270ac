import { uniq } from "es-toolkit";

import { expect, packOf, test } from "./support/app";
import { hearEveryPart } from "./support/parts";

test.use({ serviceWorkers: "allow" });

const keptVoices = async () =>
  (await (await caches.open("languages")).keys())
    .flatMap(({ url }) => /audio\/(\w+)/.exec(url)?.[1] ?? [])
    .toSorted();

async function expectKept(page, ...languages) {
  const packs = languages.flatMap((language) =>
    Object.values(packOf(language).clips).map(([name]) => name)
  );
  await expect
    .poll(() => page.evaluate(keptVoices), { timeout: 120_000 })
    .toEqual(uniq(packs).toSorted());
}

async function goOffline({ page, context }) {
  await context.setOffline(true);
  await context.route("**", (route) => route.abort());
  await page.reload();
  await expect(page.evaluate(() => fetch("/not-kept"))).rejects.toThrow("Failed to fetch");
}

test("check 11: once opened, it reloads and runs every part with no network", async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await expectKept(page, "en");
  await goOffline({ page, context });
  await hearEveryPart(app, "en");
});

test("a language chosen later is kept for use with no network, and one never chosen is not", async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await expectKept(page, "en");
  await app.tap("Settings", "Português", "Voltar");
  await expectKept(page, "en", "pt");
  await goOffline({ page, context });
  await app.tap("Ajustes", "Italiano");
  await expect(page.getByRole("alert")).toContainText("internet");
  await app.tap("Voltar");
  await hearEveryPart(app, "pt");
});
