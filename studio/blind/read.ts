/**
 * Scores the blind read, and writes out whatever has not been read as it now stands. A picture or
 * a cue is known only by its hash, so a reader sees no answer, and a changed one is asked again.
 */
import { hash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { groupBy, partition, sortBy } from "es-toolkit";
import * as v from "valibot";

import { type Entry, readBank } from "../../content/bank";
import { plainWords } from "../../content/lines";
import { areSameWord } from "../../content/plurals";
import { fold } from "../../therapy/text";
import { type Language, LANGUAGES } from "../../therapy/vocabulary";
import { writeContactSheets } from "../pictures/contactSheet";
import { CACHE, PICTURES } from "../pictures/paths";

const KINDS = ["picture", "describe", "phrase"] as const;
type Kind = (typeof KINDS)[number];

const ARTICLES: Record<Language, RegExp> = {
  en: /^(an?|the) /,
  es: /^(el|la|l[oa]s|una?|un[oa]s) /,
  pt: /^([oa]s?|um|uns|umas?) /,
  it: /^((il?|l[oae]|gli|un[oa]?) |(l|un)')/,
  fr: /^((les?|(de )?la|une?|du|des) |(de )?l')/,
};

const { values, positionals: named } = parseArgs({
  options: { language: { type: "string", default: "en" } },
  allowPositionals: true,
});
const language = v.parse(v.picklist(LANGUAGES), values.language);
const { entries } = readBank(join(import.meta.dirname, "../../content"), language);
const pictureOf = ({ id }: Entry): string => join(PICTURES, `${id}.webp`);

function stimulus(entry: Entry, kind: Kind): string | Buffer | false {
  if (kind === "picture") {
    return existsSync(pictureOf(entry)) && readFileSync(pictureOf(entry));
  }
  return entry.type === "noun" && entry[kind];
}

const bare = (text: string): string[] => plainWords(fold(text).replace(ARTICLES[language], ""));

/** The word or one of its accepted names, in the singular or the plural, however it is spaced. */
function isRight({ text, accepted }: Entry, answer: string): boolean {
  const said = bare(answer);
  return [text, ...accepted]
    .map(bare)
    .some((name) =>
      name.length === said.length
        ? name.every((word, at) => areSameWord(word, said[at], language))
        : areSameWord(name.join(""), said.join(""), language)
    );
}

function readAnswers(kind: Kind): Map<string, string> {
  const file = join(import.meta.dirname, "readings", language, `${kind}.txt`);
  const lines = existsSync(file) ? readFileSync(file, "utf8").matchAll(/^(\w+) (.+)$/gm) : [];
  return new Map([...lines].map(([, code, answer]) => [code, answer]));
}

// Every language shows the same pictures, so they are read once, in English.
const kinds = KINDS.filter((kind) => kind !== "picture" || language === "en");
for (const kind of kinds.filter((name) => named.length === 0 || named.includes(name))) {
  const answers = readAnswers(kind);
  const items = entries.flatMap((entry) => {
    const shown = stimulus(entry, kind);
    const code = hash("sha1", shown || "").slice(0, 6);
    return shown ? { entry, shown, code, answer: answers.get(code) ?? "" } : [];
  });
  const [read, unread] = partition(items, ({ answer }) => answer !== "");

  for (const [group, judged] of Object.entries(
    groupBy(read, ({ entry }) => (entry.type === "noun" ? "nouns" : "verbs and adjectives"))
  )) {
    const misses = judged.filter(({ entry, answer }) => !isRight(entry, answer));
    misses.forEach(({ entry, shown, answer }) =>
      console.log(
        `  ${entry.file} ${entry.text}: read as ${answer}`,
        kind === "picture" ? "" : `(${shown})`
      )
    );
    console.log(`${kind}, ${group}: ${judged.length - misses.length} of ${judged.length}`);
  }

  const asked = sortBy(unread, ["code"]);
  console.log(`${kind}: ${asked.length} not yet read`);
  if (kind === "picture") {
    await writeContactSheets(
      "blind",
      asked.map(({ entry, code }) => ({ label: code, picture: pictureOf(entry) }))
    );
  } else if (asked.length > 0) {
    const file = join(CACHE, `blind-${language}-${kind}.txt`);
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(file, asked.map(({ code, shown }) => `${code} ${shown}\n`).join(""));
    console.log(file);
  }
}
