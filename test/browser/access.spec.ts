import { AxeBuilder } from "@axe-core/playwright";

import { expect, test } from "./support/app";
import { SIZES, tour } from "./support/tour";

function findFaults() {
  const controls = [
    ...document.querySelectorAll("button, input, textarea, [role=radio], [role=checkbox]"),
  ];
  return controls
    .filter(
      (control) => control.checkVisibility() && !control.closest("[inert], [aria-hidden=true]")
    )
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const texts = [...control.querySelectorAll("[dir]:not([aria-hidden])")];
      return [
        Math.min(width, height) < 63.5 && `${control.ariaLabel} is ${width}×${height}`,
        !control.ariaLabel && `${control.outerHTML} has no label`,
        texts.some(
          (text) =>
            text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 8
        ) && `${control.ariaLabel} is cut off`,
      ];
    })
    .filter(Boolean);
}

for (const [size, colorScheme] of [
  ["small", "light"],
  ["sideways", "dark"],
]) {
  test(`every control is 64 points, named and whole, and axe finds nothing: ${size}, ${colorScheme}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize(SIZES[size]);
    await page.emulateMedia({ colorScheme });
    await tour({ app, page }, async (name) => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(["wcag2a", "wcag2aa", "wcag2aaa", "wcag21a", "wcag21aa"])
        .analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`)
      );
      expect.soft([...(await page.evaluate(findFaults)), ...found], name).toEqual([]);
    });
  });
}
