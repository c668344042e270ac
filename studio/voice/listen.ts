import { renameSync, rmSync } from "node:fs";

import { chunk, range, sortBy, sumBy } from "es-toolkit";
import pMap from "p-map";

import { wordsOf } from "../../content/lines";
import { openBooth } from "./booth";
import { catalog, type Clip } from "./catalog";
import { showProgress, startCommand } from "./command";
import { type Listener, missedWords } from "./hearing";
import { writeWhole } from "./paths";
import { clipFile, hasClip } from "./store";
import { SENTENCE_TAKES, TAKES } from "./takes";
import { openVerdicts } from "./verdicts";

const QUICK: Listener = { model: "whisper-base", together: 25 };
const CAREFUL: Listener = { model: "whisper-small", together: 25 };
const SINGLE: Listener = { model: "whisper-small", together: 1 };

const takesFor = (listener: Listener, count: number) =>
  range(count).map((take) => ({ listener, take }));

const { bank, jobs, roles, alone, rounds, check } = startCommand();
/** A clip goes on to the next round only while a word of it is missed. Take 0 is the clip itself. */
const ROUNDS =
  check === "single"
    ? takesFor(SINGLE, TAKES.length)
    : [{ listener: QUICK, take: 0 }, ...takesFor(CAREFUL, SENTENCE_TAKES)];
const verdicts = openVerdicts(check);
const booth = openBooth(bank, jobs);

async function hearBatch(batch: Clip[], round: number) {
  const { listener, take } = ROUNDS[round];
  const takes = await pMap(batch, async (clip) => {
    const { key, line } = clip;
    if (take === 0) {
      return { key, text: line.text, file: clipFile(key) };
    }
    const file = clipFile(`${key}-retake`);
    writeWhole(file, await booth.make(clip, take));
    return { key, text: line.text, file };
  });
  const results = await missedWords(bank, listener, takes);
  takes.forEach(({ key, file }, index) => {
    const before = verdicts.read(key)?.missed;
    const isBetter = !before || results[index].length < before.length;
    if (isBetter) {
      renameSync(file, clipFile(key));
    } else if (take > 0) {
      rmSync(file);
    }
    verdicts.write(key, { missed: isBetter ? results[index] : before, rounds: round + 1 });
  });
}

/** One word missed in a sentence is mostly the recognizer's slip, and is not worth a new take. */
function isDue({ key, role }: Clip, round: number): boolean {
  const verdict = verdicts.read(key);
  const forgiven = role === "word" || ROUNDS[round].take === 0 ? 0 : 1;
  return verdict ? verdict.rounds === round && verdict.missed.length > forgiven : round === 0;
}

async function hearAll(name: string, clips: Clip[]) {
  for (const [round, { listener }] of ROUNDS.slice(0, rounds).entries()) {
    const due = clips.filter((clip) => isDue(clip, round));
    const advance = showProgress(`Hearing ${name}, round ${round + 1}`, due.length);
    const hear = (batch: Clip[]) => hearBatch(batch, round).then(() => advance(batch.length));
    await pMap(chunk(due, listener.together > 1 ? 100 : 16), hear, { concurrency: jobs });
  }
  return clips.map(({ key }) => verdicts.read(key)?.missed ?? []);
}

/** Lists the misses, and returns the rates. */
function report(name: string, clips: Clip[], missed: string[][]): string {
  clips.forEach(({ line }, index) => {
    if (missed[index].length > 0) {
      console.log(`Missed ${missed[index].join(", ")} in: ${line.text}`);
    }
  });
  const rate = (lost: number, total: number) =>
    `${total - lost} of ${total} (${(100 - (100 * lost) / total).toFixed(1)}%)`;
  const whole = rate(missed.filter((words) => words.length > 0).length, clips.length);
  const words = sumBy(clips, ({ line }) => wordsOf(line.text).length);
  return `Heard as written, ${name}: clips ${whole}, words ${rate(missed.flat().length, words)}`;
}

// Keys are hashes, so their order is a shuffle: no word is helped by others of its theme.
const made = sortBy(catalog(bank).clips, ["key"]).filter(({ key }) => hasClip(key));
const rates = [];
// A recognizer writes words, so it cannot judge a lone sound.
for (const role of roles.filter((name) => name !== "sound")) {
  const clips = made.filter((clip) => clip.role === role);
  if (clips.length === 0) {
    continue;
  }
  if (alone) {
    const sample = clips.slice(0, alone);
    const files = sample.map(({ key, line }) => ({ file: clipFile(key), text: line.text }));
    const missed = await missedWords(bank, SINGLE, files);
    rates.push(report(`${role}s alone`, sample, missed));
  } else {
    rates.push(report(`${role}s`, clips, await hearAll(`${role}s`, clips)));
  }
}
await booth.close();
console.log(rates.join("\n"));
