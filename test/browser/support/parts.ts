import { i18n } from "../../../locales";
import { expect, packOf } from "./app";

/** From Home, sees a picture and hears a clip in each part. Ends on the test's second item. */
export async function hearEveryPart(app, language) {
  const tap = (...keys) => app.tap(...keys.map((key) => i18n.t(key, { lng: language })));
  async function pictured() {
    await expect(app.part("picture").locator("img")).toHaveJSProperty("naturalWidth", 768);
    return app.pictured(language);
  }

  await tap("parts.practice", "setup.start", "cues.2");
  await app.expectHeard((await pictured()).cues[1].audio, language);

  await tap("session.end", "common.save", "parts.describe", "setup.start", "promptTiles.rhyme");
  await pictured();
  await app.expectHeard(packOf(language).questions.rhyme.audio, language);

  await tap("session.end", "common.save", "parts.flashcards", "setup.start", "flashcards.hear");
  await app.expectHeard((await pictured()).audio, language);

  await tap("session.end", "common.save", "parts.test", "setup.start", "outcomes.correct");
  await pictured();
}
