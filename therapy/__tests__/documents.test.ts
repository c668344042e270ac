import { i18n } from "../../locales";
import { cue, makeSession, NEXT, score } from "../../test/fakes/therapy";
import { toLetter } from "../documents/document";
import { progressDocument } from "../documents/progressDocument";
import { sessionDocument } from "../documents/sessionDocument";
import { NO_HISTORY, withSessions } from "../history";
import { progressOf } from "../progress";

const practice = makeSession(
  ["apple", "pear", "plum"],
  [score("correct"), NEXT, cue(1), cue(3), score("correct"), NEXT, cue(4), score("incorrect"), NEXT]
);
const history = withSessions(NO_HISTORY, [practice]);
const letterOf = (session, name = "Client") =>
  toLetter(sessionDocument(i18n.t, session, history, name));

it("writes a practice report that can go into a clinical note", () => {
  const { text } = letterOf(practice);
  expect(text).toContain("2 of 3 correct (67%)\n1 correct with no cue");
  expect(text).toContain("Level 3, Phrase completion: 1");
  expect(text).toContain(
    "2. pear: Correct after “Phrase completion”. Cues used: Describe, Phrase completion"
  );
  expect(text).toContain("3. plum: Not yet. Cues used: First sound");
  expect(text).toMatch(/Date: Mar 1, 2027, 12:00\sPM/);
});

it("gives no percent when nothing was scored", () => {
  const { text } = letterOf(makeSession(["apple"], [cue(2), NEXT]));
  expect(text).not.toContain("%");
  expect(text).toContain(
    "Cues used\nLevel 0, No cue: 0\nLevel 1, Describe: 0\nLevel 2, Sentence: 1"
  );
});

it("labels the test, and marks the items practiced before it", () => {
  const steps = [
    score("correct"),
    NEXT,
    { kind: "note", note: "said “door”" },
    score("incorrect"),
    NEXT,
  ];
  const { text } = letterOf(
    makeSession(["apple", "key"], steps, { part: "test", at: "2027-04-01T12:00:00.000Z" })
  );
  expect(text).toContain("non-standardized screening");
  expect(text).toContain(
    "1. apple: Correct. Practiced before\n2. key: Incorrect. Cue note: said “door”"
  );
});

it.each(["<b>O'Neil & Söhne</b>", "{{date}} $t(common.back) $&"])(
  "keeps the name %s as text, and out of the subject and file name",
  (name) => {
    const progress = progressDocument(
      i18n.t,
      progressOf(history, "en", "all", new Date()),
      "all",
      name,
      new Date()
    );
    for (const letter of [letterOf(practice, name), toLetter(progress)]) {
      expect(letter.text).toContain(`Client: ${name}\n`);
      expect(letter.html).not.toContain("<b>");
      expect(letter.subject).not.toContain(name);
      expect(letter.fileName).toMatch(/^sayable-(naming-practice|naming-test|progress)[-\d]+$/);
    }
  }
);
