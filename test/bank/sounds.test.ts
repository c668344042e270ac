import type { Entry } from "../../content/bank";
import { bank, faults, nouns } from "./english";
import { isVowel, type Phones, pronunciations, rhymes, soundOf } from "./pronunciation";

/** A fault if the dictionary has the word, and no way of saying it gives what is written. */
function disagreement<Value>(entry: Entry, written: Value, read: (phones: Phones) => Value) {
  const listed = pronunciations(entry.text).map(read);
  return listed.length > 0 && !listed.includes(written) && `${written}, not ${listed.join(" or ")}`;
}

test("the dictionary has at least 99% of the words", () => {
  const unlisted = faults(bank.entries, ({ text }) => !pronunciations(text)[0] && "not listed");
  expect(unlisted.length > 0.01 * bank.entries.length ? unlisted : []).toEqual([]);
});

test("syllables agree with the dictionary", () => {
  const found = faults(bank.entries, (entry) =>
    disagreement(entry, entry.syllables, (phones) => phones.filter(isVowel).length)
  );
  expect(found).toEqual([]);
});

test.each([
  ["firstSound", 0],
  ["lastSound", -1],
] as const)("every %s is in sounds.yaml and agrees with the dictionary", (end, position) => {
  const found = faults(nouns, (noun) => [
    !(noun[end] in bank.sounds) && `no sound ${noun[end]}`,
    disagreement(noun, noun[end], (phones) => soundOf(phones.at(position) ?? "")),
  ]);
  expect(found).toEqual([]);
});

test("a rhyme matches from the stressed vowel, unless it is marked as near", () => {
  const found = faults(
    nouns.filter(({ text }) => pronunciations(text).length > 0),
    ({ text, rhyme }) => rhyme && !rhymes(text, rhyme) && `${rhyme} is at best a nearRhyme`
  );
  expect(found).toEqual([]);
});

test("no rhyme contains its word", () => {
  const found = faults(nouns, ({ text, rhyme, nearRhyme }) =>
    [rhyme, nearRhyme].filter((answer) => answer?.toLowerCase().includes(text.toLowerCase()))
  );
  expect(found).toEqual([]);
});
