import { addSeconds } from "date-fns/addSeconds";
import { subDays } from "date-fns/subDays";
import { sampleSize } from "es-toolkit/array/sampleSize";
import { range } from "es-toolkit/math/range";

import { createArchive } from "../store/persistence/archive";
import { recordKey, type Stores, writeRecord } from "../store/persistence/records";
import type { Client, Plan } from "../therapy/client";
import type { ContentPack } from "../therapy/contentPack";
import { type Item, type Session, startSession, type Step, takeStep } from "../therapy/session";
import { DEFAULT_SETUPS } from "../therapy/setup";
import { CUE_LEVELS } from "../therapy/vocabulary";

const LIST_SETUP = { ...DEFAULT_SETUPS.practice, source: "list" as const };
/** How often each cue brings the word, from level 1 up. */
const CUE_SUCCESS = [0.2, 0.15, 0.45, 0.6, 0.5, 0.5];

/** One picture, as tried by someone who names this share of them unaided. */
function attempt(skill: number, mayCue: boolean): Step[] {
  const steps: Step[] = [];
  let isNamed = Math.random() < skill;
  for (const level of CUE_LEVELS) {
    if (mayCue && !isNamed && Math.random() < 0.6) {
      steps.push({ kind: "cue", level });
      isNamed = Math.random() < CUE_SUCCESS[level - 1];
    }
  }
  return [
    ...steps,
    { kind: "score", outcome: isNamed ? "correct" : "incorrect" },
    { kind: "move", by: 1 },
  ];
}

function play(
  about: Pick<Session, "id" | "clientId" | "part" | "language">,
  items: Item[],
  start: Date,
  skill: number
): Session {
  const settings = { ...LIST_SETUP, cueSequence: [...CUE_LEVELS], autoCueSeconds: 0 };
  return items
    .flatMap(() => attempt(skill, about.part === "practice"))
    .reduce(
      (session, step, index) => takeStep(session, step, addSeconds(start, 9 * index).toISOString()),
      startSession({ ...about, settings }, items, start.toISOString())
    );
}

/** Stores clients who each practice a word list daily, slowly improve, and are tested now and then. */
export async function storeSampleCaseload(
  stores: Stores,
  pack: ContentPack,
  size: { clients: number; reportsEach: number }
): Promise<void> {
  const archive = createArchive(stores.files);
  const nouns = pack.words.filter(({ type }) => type === "noun");
  const testItems = pack.test.flatMap((id) => nouns.filter((noun) => noun.id === id));
  for (const number of range(1, size.clients + 1)) {
    const client: Client = {
      id: `sample-${number}`,
      name: `Sample client ${number}`,
      createdAt: new Date().toISOString(),
    };
    const words = sampleSize(nouns, 20);
    const plan: Plan = { setups: { practice: LIST_SETUP }, wordList: words.map(({ id }) => id) };
    await writeRecord(stores, recordKey("clients", client.id), client);
    await writeRecord(stores, recordKey("plans", client.id), plan);
    await archive.erase(client.id);
    for (const day of range(size.reportsEach)) {
      const part = day % 13 === 0 ? "test" : "practice";
      const about = {
        id: `${client.id}-${day}`,
        clientId: client.id,
        part,
        language: pack.language,
      } as const;
      await archive.add(
        play(
          about,
          part === "test" ? testItems : words,
          subDays(new Date(), size.reportsEach - day),
          0.25 + (0.45 * day) / size.reportsEach
        )
      );
    }
  }
}
