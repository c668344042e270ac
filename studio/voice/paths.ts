import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

export const STUDIO = path.resolve(import.meta.dirname, "..");
export const SOURCES = path.join(STUDIO, "sources");
export const CACHE = path.join(STUDIO, ".cache/voice");
export const CONTENT = path.join(STUDIO, "../content");
export const ASSETS = path.join(STUDIO, "../assets/content");

/** A stopped build must never leave half a file that the next one would trust. */
export function writeWhole(file: string, data: string | Uint8Array) {
  mkdirSync(path.dirname(file), { recursive: true });
  const partial = `${file}.${process.pid}.partial`;
  writeFileSync(partial, data);
  renameSync(partial, file);
}
