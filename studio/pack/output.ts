import type { ContentPack } from "../../therapy/contentPack";

const HEADER = "// Written by `npm run pack` in studio/. Do not edit.\n";
const json = JSON.stringify;

/** One word, question or clip to a line, so that a diff shows what changed. */
export function packJson(pack: ContentPack): string {
  const members = <Value>(record: Record<string, Value>, format: (value: Value) => string) => {
    const lines = Object.entries(record).map(([name, value]) => `${json(name)}:${format(value)}`);
    return `{\n${lines.join(",\n")}\n}`;
  };
  const section = (value: ContentPack[keyof ContentPack]) => {
    if (typeof value === "string") {
      return json(value);
    }
    return Array.isArray(value)
      ? `[\n${value.map((item) => json(item)).join(",\n")}\n]`
      : members<unknown>(value, json);
  };
  return `${members(pack, section)}\n`;
}

/** The bundler takes an asset only from a `require` of a literal path. */
function assetTable(name: string, files: [key: string, file: string][]): string {
  const lines = files.map(([key, file]) => `  ${json(key)}: require("./${file}"),\n`);
  return `export const ${name}: Record<string, number> = {\n${lines.join("")}};\n`;
}

export const picturesModule = (images: string[]) =>
  HEADER +
  assetTable(
    "pictures",
    images.map((image) => [image, image])
  );

export const languageModule = (language: string, audioPacks: string[]) =>
  [
    `${HEADER}import type { ContentPack } from "../../therapy/contentPack";\n`,
    `export const pack: ContentPack = require("./${language}.json");\n`,
    assetTable(
      "audioPacks",
      audioPacks.map((name) => [name, `audio/${name}.clips`])
    ),
  ].join("\n");
