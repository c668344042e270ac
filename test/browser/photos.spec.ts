import sharp from "sharp";

import { expect, test } from "./support/app";
import { storedUnder } from "./support/stored";

const RED = [255, 0, 0];
const BLUE = [0, 0, 255];

/** Red on the left and blue on the right. */
const halves = (width, height) =>
  sharp(Buffer.from([...RED, ...BLUE]), { raw: { width: 2, height: 1, channels: 3 } }).resize(
    width,
    height,
    { fit: "fill", kernel: "nearest" }
  );

const PHOTOS = {
  "48 megapixels": { image: () => halves(8000, 6000).jpeg(), side: 1024, topRight: BLUE },
  tiny: { image: () => halves(16, 16).png(), side: 16, topRight: BLUE },
  "a panorama, moved left": {
    image: () => halves(9000, 900).jpeg(),
    moves: Array(4).fill("Left"),
    side: 900,
    topRight: RED,
  },
  "turned on its side, with a location": {
    image: () =>
      halves(1600, 1200)
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitude: "51/1 30/1 0/1" } })
        .jpeg(),
    moves: ["Zoom in"],
    side: 960,
    topRight: RED,
  },
  transparent: {
    image: () => halves(300, 300).ensureAlpha(0).png(),
    side: 300,
    topRight: [222, 222, 219],
  },
};

test("any common photo is stored square, upright and bare, replacing the one before", async ({
  app,
  page,
}) => {
  await app.open("/words/new");
  for (const [name, { image, moves = [], side, topRight }] of Object.entries(PHOTOS)) {
    await test.step(name, async () => {
      const { data, info } = await image().toBuffer({ resolveWithObject: true });
      await app.pickFile({
        name: `photo.${info.format}`,
        mimeType: `image/${info.format}`,
        buffer: data,
      });
      await app.tap(...moves, "Use photo");
      await expect(app.control("Use photo")).toBeHidden();
      await expect.poll(() => storedUnder(page, /^photos/).then((photos) => photos.length)).toBe(1);

      const [stored] = await storedUnder(page, /^photos/);
      const { format, width, height, exif } = await sharp(stored).metadata();
      expect({ format, width, height, exif }).toEqual({
        format: "jpeg",
        width: side,
        height: side,
      });
      const corner = await sharp(stored)
        .extract({ left: side - 1, top: 0, width: 1, height: 1 })
        .raw()
        .toBuffer();
      expect(
        Math.max(...topRight.map((value, index) => Math.abs(value - corner[index])))
      ).toBeLessThan(24);
    });
  }
});

test("a file that is no picture gets a clear message", async ({ app, page }) => {
  for (const mimeType of ["image/jpeg", "text/plain"]) {
    await app.open("/words/new");
    await app.pickFile({ name: "notes", mimeType, buffer: Buffer.from("not a picture") });
    await expect(page.getByRole("alert")).toContainText("not a picture that Sayable can open");
  }
});
