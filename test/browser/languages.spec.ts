import { i18n } from "../../locales";
import { LANGUAGES } from "../../therapy/vocabulary";
import { expect, packOf, test, wordOf } from "./support/app";
import { hearEveryPart } from "./support/parts";
import { customWord, planFor, seed } from "./support/stored";

const REGIONS = { en: "GB", es: "MX", pt: "BR", it: "IT", fr: "CA" };

for (const language of LANGUAGES) {
  test.describe(() => {
    test.use({ locale: `${language}-${REGIONS[language]}` });

    test(`a device in ${language} runs every part in it, and loads no other language`, async ({
      app,
      page,
    }) => {
      const loaded = new Set();
      page.on("request", (request) =>
        loaded.add(/(?:web|audio)\/(\w\w)[-_]/.exec(request.url())?.[1] ?? language)
      );
      await app.open();
      await expect(page.locator("html")).toHaveAttribute("lang", language);
      await hearEveryPart(app, language);
      expect((await app.pictured(language)).id).toBe(packOf(language).test[1]);
      expect([...loaded]).toEqual([language]);
    });
  });
}

test("a switch of language speaks, lasts, and can be undone without reading the new one", async ({
  app,
  page,
}) => {
  await app.open("/settings");
  await app.tap("Italiano");
  await app.expectHeard(packOf("it").words[0].cues[0].audio, "it");
  await page.reload();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Opzioni");
  await app.tap("English");
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Settings");
});

test("a language that will not load changes nothing, says so, and loads on the next try", async ({
  app,
  page,
}) => {
  await app.open("/settings");
  await page.route(/web\/fr-/, (route) => route.abort(), { times: 1 });
  await app.tap("Français");
  await expect(page.getByRole("alert")).toContainText("did not load");
  await expect(app.control("English")).toBeChecked();
  await app.tap("Français");
  await expect(page.locator("html")).toHaveAttribute("lang", "fr");
});

test("old reports keep their words, and a custom word stays listed but is not drawn", async ({
  app,
  page,
}) => {
  const t = i18n.getFixedT("es");
  const rex = customWord("Rex");
  await seed(page, { words: [rex], plan: planFor(["n_bagel", "n_dog", rex.id]) });
  await app.open();
  await app.tap(
    "Start my practice",
    "Correct",
    "Next",
    "Not yet",
    "End",
    "Save",
    "Settings",
    "Español"
  );

  await app.tap(t("common.back"), t("reports.title"), /Inglés/);
  await expect(app.part("report-item")).toContainText(["bagel", "dog"]);
  expect(wordOf("n_bagel", "es")).toBeUndefined();
  await expect(app.part("report-item").locator("img").first()).toHaveJSProperty(
    "naturalWidth",
    768
  );

  await app.tap(t("common.back"), t("common.back"), t("words.title"));
  await app.field(t("words.search")).fill("rex");
  await expect(app.part("word-row").first()).toContainText("Inglés");

  await app.tap(t("common.back"), t("home.startList"), t("cues.5"));
  await expect(app.part("caption")).toHaveText("perro");
  await expect(app.part("counter")).toHaveText("1 de 1");
});
