import { flattenObject, mapValues } from "es-toolkit";

import { i18n, TEXTS } from "..";
import { cue, makeSession, score } from "../../test/fakes/therapy";
import { toLetter } from "../../therapy/documents/document";
import { sessionDocument } from "../../therapy/documents/sessionDocument";
import { NO_HISTORY } from "../../therapy/history";
import { firstSpoken, LANGUAGES } from "../../therapy/vocabulary";

const english = flattenObject(TEXTS.en);
const PLACEHOLDER = /\{\{.*?\}\}/g;
const placeholders = (texts) =>
  mapValues(texts, (text) => text && (text.match(PLACEHOLDER) ?? []).toSorted());

describe.each(LANGUAGES.slice(1))("%s", (language) => {
  const texts = flattenObject(TEXTS[language]);

  it("has every text that English has, with the same placeholders", () => {
    expect(placeholders(texts)).toEqual(placeholders(english));
  });

  it("has no phrase left in English", () => {
    const same = Object.keys(english).filter(
      (key) => texts[key] === english[key] && /\w \w/.test(texts[key].replace(PLACEHOLDER, ""))
    );
    expect(same).toEqual([]);
  });
});

it.each([
  ["es", "1 mar 2027", "Español"],
  ["pt", "1 de mar. de 2027", "Português"],
  ["it", "1 mar 2027", "Italiano"],
  ["fr", "1 mars 2027", "Français"],
])("writes a report and its date in %s", (language, date, name) => {
  const session = makeSession(["kiwi"], [cue(3), score("correct")], { language });
  const { subject, text, fileName } = toLetter(
    sessionDocument(i18n.getFixedT(language), session, NO_HISTORY, "Zoë")
  );
  expect(subject).toContain(date);
  expect(text).toContain(name);
  expect(text).not.toMatch(/\b(cues?|of|the|words?)\b|\{\{/i);
  expect(fileName).toMatch(/^[a-z0-9-]+$/);
});

it("starts in the first of the device's languages that it has, or else in English", () => {
  expect([["de", "fr", "en"], ["ja", null], []].map(firstSpoken)).toEqual(["fr", "en", "en"]);
});
