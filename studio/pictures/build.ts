/** Makes the pictures that the app ships, skipping those whose source has not changed. */
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, writeFile } from "node:fs/promises";
import { constants, setPriority } from "node:os";
import { join } from "node:path";

import sharp from "sharp";

import { openCamera } from "./camera";
import { exportModel } from "./exportModel";
import { PICTURES } from "./paths";
import { writePhotoCredits } from "./photoCredits";
import { findSubjects, forEachSubject, type Subject } from "./subjects";

const QUALITY = { pixels: 768, samples: 8 };

// A full build takes hours, so it gives way to drafts and to everything else.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
const subjects = await findSubjects(process.argv.slice(2));
const camera = openCamera(QUALITY);

async function prepare(subject: Subject) {
  if ("photo" in subject) {
    const source = await readFile(subject.photo);
    return { source, view: {}, take: async () => source };
  }
  const model = subject.model();
  const source = await exportModel(model);
  return { source, view: model.view, take: () => camera.shoot(source, model.view) };
}

await forEachSubject(subjects, async (subject, progress) => {
  const { source, view, take } = await prepare(subject);
  // Each picture carries the hash of its source, so a fresh clone knows what is up to date.
  const fingerprint = createHash("md5")
    .update(source)
    .update(JSON.stringify([view, QUALITY]))
    .digest("hex");
  const file = join(PICTURES, `${subject.id}.webp`);
  if (existsSync(file) && (await readFile(file)).includes(fingerprint)) {
    return;
  }
  const picture = sharp(await take())
    .autoOrient()
    .resize(QUALITY.pixels, QUALITY.pixels)
    .removeAlpha()
    .withExif({ IFD0: { ImageDescription: fingerprint } })
    .webp({ quality: 82, smartSubsample: true });
  await writeFile(file, await picture.toBuffer());
  console.log(`${progress} ${subject.id}`);
});
await camera.close();
writePhotoCredits();
