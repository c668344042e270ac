import { test } from "../browser/support/app";
import { SIZES, tour } from "../browser/support/tour";

const { TOUR_LANGUAGE = "en", TOUR_TEXT_SCALE = 1 } = process.env;

for (const [size, viewport] of Object.entries(SIZES)) {
  test(`every screen at ${size} size`, async ({ app, page }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await app.enlargeText(Number(TOUR_TEXT_SCALE));
    await tour({ app, page }, TOUR_LANGUAGE, async (name) => {
      for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(150);
        await page.screenshot({ path: `.expo/screenshots/${name}.${size}.${colorScheme}.png` });
      }
    });
  });
}
