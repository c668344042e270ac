import { AxeBuilder } from "@axe-core/playwright";

/** In the page: every control that is small, unnamed, astray or overlapped, and all cut-off text. */
export function findFaults() {
  const root = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document;
  const shown = (selector) =>
    [...root.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[inert], [aria-hidden=true]")
    );
  const box = (element) => element.getBoundingClientRect();
  const scrollerOf = (element) =>
    !element || /auto|scroll/.test(getComputedStyle(element).overflowY)
      ? element
      : scrollerOf(element.parentElement);
  const isWithin = (inner, outer) =>
    Math.min(
      inner.left - outer.left,
      outer.right - inner.right,
      inner.top - outer.top,
      outer.bottom - inner.bottom
    ) > -1;
  const overlap = (one, other) =>
    Math.min(
      one.right - other.left,
      other.right - one.left,
      one.bottom - other.top,
      other.bottom - one.top
    ) > 1;
  const brokenWords = ({ firstChild: node }) =>
    [...node.data.matchAll(/[\p{L}’']+/gu)].filter(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });

  const CONTROLS = "button, input, textarea, [role=radio], [role=checkbox]";
  const controls = shown(CONTROLS);
  const pinned = controls.filter((control) => !scrollerOf(control.parentElement));
  const texts = shown("div[dir], h1, h2").filter((text) => text.firstChild instanceof Text);
  return [
    ...controls.flatMap((control) => [
      Math.min(box(control).width, box(control).height) < 63.5 && `${control.ariaLabel} is small`,
      !control.ariaLabel && `${control.outerHTML} has no label`,
      control.tabIndex < 0 &&
        control.ariaDisabled !== "true" &&
        `${control.ariaLabel} takes no focus`,
    ]),
    ...pinned.flatMap((control, index) => [
      !isWithin(box(control), box(document.body)) && `${control.ariaLabel} is off the screen`,
      pinned.slice(index + 1).some((other) => overlap(box(control), box(other))) &&
        `${control.ariaLabel} is overlapped`,
    ]),
    // A browser shows text that is outside a Text component, but a phone raises an error.
    shown("#root div:not([dir], [dir] *)").some((view) =>
      [...view.childNodes].some((node) => node instanceof Text)
    ) && "a view holds bare text",
    ...texts.flatMap((text) => [
      (text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight + 8 ||
        !isWithin(box(text), box(text.closest(CONTROLS) ?? text))) &&
        `"${text.textContent}" is cut off`,
      ...brokenWords(text).map(([word]) => `"${word}" is split`),
    ]),
  ].filter(Boolean);
}

/** Those faults, and whatever axe finds. */
export async function auditAccess(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa", "wcag2aaa", "wcag21a", "wcag21aa"])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`)
  );
  return [...(await page.evaluate(findFaults)), ...found];
}
