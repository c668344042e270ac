import { existsSync, readdirSync } from "node:fs";
import { dirname, join, parse } from "node:path";

import { type Part, restartRandom } from "./kit";
import { MODELS, PHOTOS } from "./paths";

export type Subject = { id: string; photo: string } | { id: string; model: () => Part };

const PREFIXES: Record<string, string> = { actions: "v", qualities: "a" };

const snakeCase = (name: string): string =>
  name.replaceAll(/[A-Z]/g, "_$&").replaceAll("-", "_").toLowerCase();

function photographs(): { id: string; photo: string }[] {
  return (existsSync(PHOTOS) ? readdirSync(PHOTOS) : [])
    .filter((file) => /\.(jpe?g|png|webp)$/i.test(file))
    .map((file) => ({ id: parse(file).name, photo: join(PHOTOS, file) }));
}

async function models(file: string): Promise<Subject[]> {
  const exported: Record<string, () => Part> = await import(join(MODELS, file));
  return Object.entries(exported).map(([name, build]) => ({
    id: `${PREFIXES[dirname(file)] ?? "n"}_${snakeCase(name)}`,
    model: () => {
      restartRandom();
      return build();
    },
  }));
}

/**
 * Finds what the command line names: "food", "food/fruit", "food/fruit:apple,pear" or "photos".
 * Naming nothing finds everything. A photograph takes the place of its word's model.
 */
export async function findSubjects(requests: string[]): Promise<Subject[]> {
  const photos = photographs();
  const files = readdirSync(MODELS, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".ts"))
    .toSorted();
  const found = new Map<string, Subject>();
  for (const request of requests.length > 0
    ? requests
    : ["photos", ...new Set(files.map(dirname))]) {
    const [place, names] = request.split(":");
    const inPlace = files.filter((file) => file === `${place}.ts` || dirname(file) === place);
    const wanted = names?.split(",").map(snakeCase);
    const matches = (
      place === "photos" ? photos : (await Promise.all(inPlace.map(models))).flat()
    ).filter(({ id }) => wanted?.includes(id.slice(2)) ?? true);
    if (matches.length < (wanted?.length ?? 1)) {
      throw new Error(`Not everything in "${request}" was found.`);
    }
    for (const match of matches) {
      found.set(match.id, photos.find(({ id }) => id === match.id) ?? match);
    }
  }
  return [...found.values()];
}

/** Works through the subjects. One that fails is reported, and the rest go on. */
export async function forEachSubject(
  subjects: Subject[],
  work: (subject: Subject, progress: string) => Promise<void>
): Promise<void> {
  for (const [index, subject] of subjects.entries()) {
    try {
      await work(subject, `${index + 1}/${subjects.length}`);
    } catch (error) {
      console.error(`${subject.id} failed:`, error);
      process.exitCode = 1;
    }
  }
}
