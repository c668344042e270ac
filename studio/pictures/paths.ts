import { join } from "node:path";

const STUDIO = join(import.meta.dirname, "..");

export const MODELS = join(STUDIO, "pictures/models");
export const CACHE = join(STUDIO, ".cache/pictures");
export const PYTHON = join(STUDIO, ".venv/bin/python");
export const PHOTOS = join(STUDIO, "../content/photos");
export const PICTURES = join(STUDIO, "../assets/content/img");
