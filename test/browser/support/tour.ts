import { escapeRegExp } from "es-toolkit";

import { i18n } from "../../../locales";
import { listWords } from "../../../therapy/search";
import { PROMPTS } from "../../../therapy/vocabulary";
import { packOf } from "./app";
import { customWord, planFor, seed } from "./stored";

export const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  sideways: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  wide: { width: 1280, height: 800 },
};

const LONG_WORD = customWord("the German shepherd from across the road", {
  category: "animals",
  answers: Object.fromEntries(PROMPTS.map((id) => [id, "in the garden next door"])),
});
const SHORT_WORD = customWord("Rex", {
  answers: { color: "tan" },
  createdAt: "2027-02-01T00:00:00.000Z",
});

const startingWith = (text) => new RegExp(`^${escapeRegExp(text)}`);

/** Each stop's name, and the taps that lead there from the stop before, mostly as keys of texts. */
const stopsFor = (t, firstFood) => ({
  home: [],
  setup: ["parts.practice"],
  "setup-categories": ["sources.all", "setup.categories"],
  "setup-cues": [
    "sources.list",
    "sequence.arrange",
    `${t("sequence.later")}: ${t("cues.5")}`,
    `${t("sequence.earlier")}: ${t("cues.5")}`,
  ],
  practice: ["setup.start", "cues.1", "cues.2", "cues.3"],
  "practice-sound": ["outcomes.correct", "session.next", "cues.4"],
  "practice-correct": ["outcomes.correct"],
  "practice-long-word": [
    "session.next",
    "outcomes.correct",
    "session.next",
    "practice.notYet",
    "cues.6",
  ],
  summary: ["session.end"],
  share: ["send.share"],
  "describe-setup": ["common.back", "common.save", "parts.describe"],
  describe: [
    "setup.start",
    "promptTiles.firstSound",
    "promptTiles.rhyme",
    "promptTiles.syllables",
    "session.showAnswer",
  ],
  "describe-outline": ["describe.tellAll"],
  "describe-25": [
    "common.back",
    "session.next",
    "session.next",
    "session.next",
    "promptTiles.category",
  ],
  "describe-page-2": ["describe.morePrompts"],
  "describe-page-3": ["describe.morePrompts"],
  "describe-1": ["session.next"],
  "flashcards-setup": ["session.end", "common.save", "parts.flashcards", "sources.all"],
  flashcard: ["setup.start", "flashcards.show"],
  "flashcard-verb": ["wordTypes.verb"],
  "test-start": ["session.end", "common.save", "parts.test"],
  test: ["setup.start", "outcomes.correct", "outcomes.incorrect", "outcomes.correct", "test.peek"],
  "test-leave": ["session.end"],
  reports: ["test.leave", "common.save", "reports.title"],
  "test-report": [new RegExp(`${t("reports.incomplete")}$`)],
  progress: ["common.back", "progress.title"],
  "progress-lower": ["common.pageDown"],
  clients: ["common.back", "common.back", "clients.title"],
  "client-name": ["clients.add", "common.save"],
  "word-list": ["common.cancel", `${t("sources.list")}: Sample client 1`],
  words: ["common.back", "common.back", "words.title"],
  "category-picker": [startingWith(`${t("editor.category")}:`)],
  "word-preview": ["categories.food", t("words.preview", { word: firstFood })],
  customize: ["words.customize", "editor.cues"],
  "word-editor": ["common.back", "words.add", "common.save"],
  settings: ["common.back", "common.back", "settings.title"],
  "settings-reset": ["settings.reset"],
  about: ["common.cancel", "about.title"],
  credits: ["credits.title"],
});

/** Walks through every screen, calling `look` at each. */
export async function tour({ app, page }, language, look) {
  const t = i18n.getFixedT(language);
  const foods = packOf(language).words.filter(({ category }) => category === "food");
  const words = [LONG_WORD, SHORT_WORD].map((word) => ({ ...word, language }));
  const plan = planFor(["n_apple", "n_toaster", "n_dog", ...words.map(({ id }) => id)]);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await seed(page, {
    language,
    words,
    plan,
    caseload: { clients: 3, reportsEach: 28 },
    activeClientId: "sample-1",
  });
  await app.open();
  for (const [name, taps] of Object.entries(stopsFor(t, listWords(foods)[0].word.text))) {
    await app.tap(...taps.map((tap) => (/^\w+\.\w+$/.test(tap) ? t(tap) : tap)));
    await app.rest();
    await look(name);
  }
  await app.open("/words/new");
  await app.pickFile("assets/content/img/n_horse.webp", t("photo.gallery"));
  await app.tap(t("photo.moves.zoomIn"));
  await look("crop");
}
