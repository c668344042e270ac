import { spawn } from "node:child_process";
import { mkdirSync, mkdtempSync } from "node:fs";
import { rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { createInterface } from "node:readline";

import sharp from "sharp";

import { ease, type View } from "./kit";
import { CACHE, PYTHON } from "./paths";

const GREY = "#dededb";
const SHADOW_FALLOFF = 1.45;

export interface Quality {
  pixels: number;
  samples: number;
}

function backdrop(pixels: number, [top, bottom] = [GREY, GREY]): Buffer {
  return Buffer.from(
    `<svg width="${pixels}" height="${pixels}"><linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient><rect width="100%" height="100%" fill="url(#sky)"/></svg>`
  );
}

/**
 * Enlarges the small shadow and fades it out before the picture's edge. It stays crisp where it is
 * dark, under the subject, and is blurred widely where it is faint and noisy.
 */
async function softShadow(file: string, pixels: number) {
  const [crisp, wide] = await Promise.all(
    [110, 30].map((share) =>
      sharp(file)
        .extractChannel("alpha")
        .resize(pixels)
        .blur(pixels / share)
        .raw()
        .toBuffer()
    )
  );
  const input = Buffer.alloc(crisp.length * 4);
  const fade = (place: number): number => ease(Math.min(place, pixels - place), 0, pixels / 9);
  wide.forEach((faint, index) => {
    const darkness = (faint + (crisp[index] - faint) * ease(faint, 40, 130)) / 255;
    input[index * 4 + 3] =
      255 * darkness ** SHADOW_FALLOFF * fade(index % pixels) * fade(index / pixels);
  });
  return { input, raw: { width: pixels, height: pixels, channels: 4 as const } };
}

/** Starts one Blender process, which takes any number of pictures. */
export function openCamera({ pixels, samples }: Quality) {
  mkdirSync(CACHE, { recursive: true });
  const folder = mkdtempSync(join(CACHE, "shot-"));
  const blender = spawn(PYTHON, [join(import.meta.dirname, "shoot.py")], {
    cwd: CACHE,
    stdio: ["pipe", "pipe", "inherit"],
  });
  const replies = createInterface(blender.stdout)[Symbol.asyncIterator]();

  async function shot(): Promise<void> {
    for (let reply = await replies.next(); reply.value !== "shot"; reply = await replies.next()) {
      if (reply.done) {
        throw new Error("Blender stopped.");
      }
    }
  }

  return {
    async shoot(glb: Buffer, view: View): Promise<Buffer> {
      const [model, subject] = [join(folder, "model.glb"), join(folder, "subject.png")];
      const shadow = view.sky || view.shadow === false ? undefined : join(folder, "shadow.png");
      await writeFile(model, glb);
      blender.stdin.write(`${JSON.stringify({ model, subject, shadow, view, pixels, samples })}\n`);
      await shot();
      return sharp(backdrop(pixels, view.sky))
        .composite([...(shadow ? [await softShadow(shadow, pixels)] : []), { input: subject }])
        .png({ compressionLevel: 0 })
        .toBuffer();
    },
    async close(): Promise<void> {
      blender.stdin.end();
      await rm(folder, { recursive: true });
    },
  };
}

// Each shot reuses the same file names.
sharp.cache(false);
