import fc from "fast-check";
import * as v from "valibot";

import { makeWord } from "../../test/fakes/therapy";
import { nameSchema } from "../client";
import { centreCrop, CROP_MOVES, moveCrop } from "../crop";
import { listWords, searchWords } from "../search";
import { cueOf, customize, fromCustom } from "../word";
import { afterRetyping, blankForm, toCustomization, toForm, wordFormSchema } from "../wordForm";

const couch = makeWord("couch");
const form = toForm(couch);
const customized = (changes) => customize(couch, toCustomization(couch, { ...form, ...changes }));

describe("customizing a built-in word", () => {
  it("stores nothing when nothing changed", () => {
    expect(toCustomization(couch, v.parse(wordFormSchema(false), form))).toBeUndefined();
  });

  it("drops the audio of changed text, and keeps the rest", () => {
    const word = customized({ cues: { ...form.cues, semantic: "Ours is green", sentence: "" } });
    expect(cueOf(word, 1)).toEqual({ level: 1, text: "Ours is green" });
    expect(cueOf(word, 2)).toBeUndefined();
    expect(cueOf(word, 3).audio).toBe("cue-3");
    expect(word.audio).toBe("say-couch");
  });

  it("clears the sounds, the phrase and the voice when the word itself changes", () => {
    const word = customized({ text: "sofa", ...afterRetyping(form, "sofa", [form]) });
    expect(word.cues.map(({ level, text, audio }) => [level, text, audio])).toEqual([
      [1, "cue 1", "cue-1"],
      [2, "cue 2", "cue-2"],
      [5, "sofa", undefined],
      [6, "sofa", undefined],
    ]);
    expect(word.prompts.map(({ id }) => id)).toEqual(["color", "taste"]);
    expect(word.audio).toBeUndefined();
  });

  it("brings them back when a slip of the finger is undone", () => {
    const slipped = { ...form, text: "couchx", ...afterRetyping(form, "couchx", [form]) };
    expect({ ...slipped, text: "couch", ...afterRetyping(slipped, "couch", [form]) }).toEqual(form);
  });

  it("keeps a phrase just typed, and clears a saved one when the word changes again", () => {
    const typed = { ...form, cues: { ...form.cues, phrase: "Sit on the…" } };
    expect(afterRetyping(typed, "couchx", [form]).cues.phrase).toBe("Sit on the…");
    const saved = { ...typed, text: "sofa" };
    expect(afterRetyping(saved, "settee", [saved, form]).cues.phrase).toBe("");
  });

  it("never speaks the old number of syllables", () => {
    const word = makeWord("fire", {
      prompts: [{ id: "syllables", answer: "two beats", audio: "two" }],
    });
    expect(customize(word, { wording: { en: { syllables: 1 } } }).prompts).toEqual([
      { id: "syllables", answer: "1" },
    ]);
  });

  it("shares the photo between languages, and keeps the text to one", () => {
    const overlay = toCustomization(couch, { ...form, photo: "ours.jpg", text: "sofa" });
    expect(customize(makeWord("divano", { language: "it" }), overlay)).toMatchObject({
      photo: "ours.jpg",
      text: "divano",
    });
  });
});

describe("a new word", () => {
  const check = (changes) =>
    v.safeParse(wordFormSchema(true), {
      ...blankForm(null, "en"),
      photo: "a.jpg",
      text: "Rex",
      ...changes,
    });
  const problems = (changes) =>
    check(changes).issues?.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);

  it("needs only a photo and a word, which gives levels 5 and 6", () => {
    const word = fromCustom(check({ text: "  our   Rex " }).output);
    expect(word.cues).toEqual([
      { level: 5, text: "our Rex" },
      { level: 6, text: "our Rex" },
    ]);
    expect(word.parts).toEqual(["practice", "flashcards"]);
  });

  it("joins Describe with its first prompt, unless it is a verb", () => {
    expect(check({ answers: { color: "tan" } }).output.parts).toContain("describe");
    expect(check({ answers: { color: "tan" }, type: "verb" }).output.parts).toEqual(["flashcards"]);
  });

  it("names each field that is wrong", () => {
    expect(problems({ photo: "", text: "  ", answers: { color: " " } })).toEqual([
      "photo photoRequired",
      "text required",
      "answers.color answerRequired",
    ]);
    expect(problems({ text: "x".repeat(41) })).toEqual(["text tooLong"]);
    expect(problems({ parts: ["describe"] })).toEqual(["parts partRequired"]);
  });
});

it("counts a name's characters as people see them", () => {
  expect(v.safeParse(nameSchema, "👩‍👩‍👧".repeat(40)).success).toBe(true);
  expect(v.safeParse(nameSchema, "李".repeat(41)).success).toBe(false);
});

it("searches without regard to case, accents or spaces, best match first", () => {
  const listings = listWords(["ice cream", "Crème brûlée", "pear"].map((text) => makeWord(text)));
  const search = (query) => searchWords(listings, query, "all").map(({ text }) => text);
  expect(search("  CREME   brul ")).toEqual(["Crème brûlée"]);
  expect(search("cré")).toEqual(["Crème brûlée", "ice cream"]);
});

it("keeps the crop a square inside any photo, whatever is tapped", () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      fc.array(fc.constantFrom(...CROP_MOVES), { maxLength: 40 }),
      (photo, moves) => {
        const crop = moves.reduce((moved, move) => moveCrop(photo, moved, move), centreCrop(photo));
        expect(
          Math.min(
            crop.x,
            crop.y,
            crop.side - 1,
            photo.width - crop.x - crop.side,
            photo.height - crop.y - crop.side
          )
        ).toBeGreaterThanOrEqual(0);
      }
    )
  );
});

it("tells words apart by their accents, and still finds them without", () => {
  const form = toForm(makeWord("avó"));
  expect(afterRetyping(form, " AVÓ", [form])).toEqual({});
  expect(afterRetyping(form, "avô", [form]).cues.phrase).toBe("");
  const listings = listWords(["œuf", "avó", "avô"].map((text) => makeWord(text)));
  expect(["oeuf", "avo"].map((query) => searchWords(listings, query, "all").length)).toEqual([
    1, 2,
  ]);
});
