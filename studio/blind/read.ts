/**
 * Scores the blind read, and writes out whatever has not been read as it now stands. A picture or
 * a cue is known only by its hash, so a reader sees no answer, and a changed one is asked again.
 */
import { hash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { groupBy, partition, sortBy } from "es-toolkit";

import { type Entry, readBank } from "../../content/bank";
import { writeContactSheets } from "../pictures/contactSheet";
import { CACHE, PICTURES } from "../pictures/paths";

const KINDS = ["picture", "describe", "phrase"] as const;
type Kind = (typeof KINDS)[number];

const { entries } = readBank(join(import.meta.dirname, "../../content"), "en");
const pictureOf = ({ id }: Entry): string => join(PICTURES, `${id}.webp`);

function stimulus(entry: Entry, kind: Kind): string | Buffer | false {
  if (kind === "picture") {
    return existsSync(pictureOf(entry)) && readFileSync(pictureOf(entry));
  }
  return entry.type === "noun" && entry[kind];
}

const bare = (text: string): string =>
  text
    .toLowerCase()
    .replace(/^(an?|the) /, "")
    .replaceAll(/[^a-z]/g, "");
const forms = (name: string): string[] => [
  name,
  `${name}s`,
  `${name}es`,
  name.replace(/y$/, "ies"),
];

/** The word or one of its accepted names, in the singular or the plural. */
function isRight({ text, accepted }: Entry, answer: string): boolean {
  return [text, ...accepted]
    .map(bare)
    .some((name) => forms(name).includes(bare(answer)) || forms(bare(answer)).includes(name));
}

const named = process.argv.slice(2);
for (const kind of KINDS.filter((name) => named.length === 0 || named.includes(name))) {
  const lines = readFileSync(join(import.meta.dirname, `readings/${kind}.txt`), "utf8").matchAll(
    /^(\w+) (.+)$/gm
  );
  const answers = new Map([...lines].map(([, code, answer]) => [code, answer]));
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
    const file = join(CACHE, `blind-${kind}.txt`);
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(file, asked.map(({ code, shown }) => `${code} ${shown}\n`).join(""));
    console.log(file);
  }
}
