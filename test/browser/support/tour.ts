import { PROMPTS } from "../../../therapy/vocabulary";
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

/** Each stop's name, and the taps that lead there from the stop before. */
const STOPS = {
  home: [],
  setup: ["Naming Practice"],
  "setup-categories": ["All words", "Categories"],
  "setup-cues": ["Word list", "Reorder or trim", "Later: Written word", "Earlier: Written word"],
  practice: ["Start", "Describe", "Sentence", "Phrase completion"],
  "practice-correct": ["Correct", "Next", "First sound", "Correct"],
  "practice-long-word": ["Next", "Correct", "Next", "Not yet", "Say the word"],
  summary: ["End"],
  share: ["Share"],
  "describe-setup": ["Back", "Save", "Describe"],
  describe: ["Start", "First", "Rhyme", "Beats", "Show answer"],
  "describe-outline": ["Tell me all about it"],
  "describe-25": ["Back", "Next", "Next", "Next", "Kind"],
  "describe-1": ["Next"],
  "flashcards-setup": ["End", "Save", "Flashcards", "All words"],
  flashcard: ["Start", "Show"],
  "flashcard-verb": ["Verbs"],
  "test-start": ["End", "Save", "Naming Test"],
  test: ["Start", "Correct", "Incorrect", "Correct", "Peek"],
  "test-leave": ["End"],
  reports: ["Leave", "Save", "Reports"],
  "test-report": [/^Naming Test, .*Incomplete/],
  progress: ["Back", "Progress"],
  "progress-lower": ["Page down"],
  clients: ["Back", "Back", "Clients"],
  "client-name": ["Add client", "Save"],
  "word-list": ["Cancel", "Word list: Sample client 1"],
  words: ["Back", "Back", "Word Manager"],
  "category-picker": [/^Category:/],
  "word-preview": ["Food", "Preview apple"],
  customize: ["Back", "Customize apple", "Cues"],
  "word-editor": ["Back", "Add Word", "Save"],
  settings: ["Back", "Back", "Settings"],
  about: ["About Sayable"],
  credits: ["Credits and licenses"],
};

/** Walks through every screen, calling `look` at each. */
export async function tour({ app, page }, look) {
  const words = [LONG_WORD, SHORT_WORD];
  const plan = planFor(["n_apple", "n_kettle", "n_dog", ...words.map(({ id }) => id)]);
  await page.emulateMedia({ reducedMotion: "reduce" });
  await seed(page, {
    words,
    plan,
    caseload: { clients: 3, reportsEach: 28 },
    activeClientId: "sample-1",
  });
  await app.open();
  for (const [name, taps] of Object.entries(STOPS)) {
    await app.tap(...taps);
    await app.rest();
    await look(name);
  }
  await app.open("/words/new");
  await app.pickFile("assets/content/img/n_horse.webp");
  await app.tap("Zoom in");
  await look("crop");
}
