import type { ContentPack } from "../therapy/contentPack";
import type { Language } from "../therapy/vocabulary";

export interface Content {
  pack: ContentPack;
  audioPacks: Record<string, number>;
}

/** Imported on demand, so that only the chosen language is ever parsed. */
export const loadContent: Record<Language, () => Promise<Content>> = {
  en: () => import("../assets/content/en"),
};
