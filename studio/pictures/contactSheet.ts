import { mkdir } from "node:fs/promises";
import { join } from "node:path";

import sharp from "sharp";

import { CACHE } from "./paths";

export const CELL = 256;
const COLUMNS = 5;
const PER_SHEET = 20;

export interface Cell {
  label: string;
  picture: Buffer | string;
}

/** Writes labelled pictures twenty to a sheet, and prints each sheet's path. */
export async function writeContactSheets(name: string, cells: Cell[]): Promise<void> {
  const folder = join(CACHE, "sheets");
  await mkdir(folder, { recursive: true });
  for (let start = 0; start < cells.length; start += PER_SHEET) {
    const page = cells.slice(start, start + PER_SHEET);
    const layers = page.map(async ({ label, picture }, index) => {
      const place = { left: (index % COLUMNS) * CELL, top: Math.floor(index / COLUMNS) * CELL };
      const caption = `<svg width="${CELL}" height="22"><text x="4" y="16" font-family="Liberation Sans" font-size="15" stroke="#fff" stroke-width="3" paint-order="stroke">${label}</text></svg>`;
      return [
        {
          input: await sharp(picture)
            .resize(CELL - 2, CELL - 2)
            .png()
            .toBuffer(),
          ...place,
        },
        { input: Buffer.from(caption), ...place },
      ];
    });
    const file = join(folder, `${name.replaceAll(/\W+/g, "-")}-${start / PER_SHEET + 1}.png`);
    const size = {
      width: Math.min(page.length, COLUMNS) * CELL,
      height: Math.ceil(page.length / COLUMNS) * CELL,
    };
    await sharp({ create: { ...size, channels: 3, background: "#fff" } })
      .composite((await Promise.all(layers)).flat())
      .toFile(file);
    console.log(file);
  }
}
