import { test } from "../browser/support/app";
import { SIZES, tour } from "../browser/support/tour";

for (const [size, viewport] of Object.entries(SIZES)) {
  test(`every screen at ${size} size`, async ({ app, page }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await tour({ app, page }, async (name) => {
      for (const colorScheme of ["dark", "light"]) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(150);
        await page.screenshot({ path: `.expo/screenshots/${name}.${size}.${colorScheme}.png` });
      }
    });
  });
}
