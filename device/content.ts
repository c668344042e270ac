import type { ContentPack } from "../therapy/contentPack";
import type { Language } from "../therapy/vocabulary";

export interface Content extends ContentPack {
  /** The bundled audio packs, by name. */
  audioPacks: Record<string, number>;
}

/** Imported on demand, so that only the chosen language is ever parsed. */
const MODULES = {
  en: () => import("../assets/content/en"),
  es: () => import("../assets/content/es"),
  pt: () => import("../assets/content/pt"),
  it: () => import("../assets/content/it"),
  fr: () => import("../assets/content/fr"),
};

export async function loadContent(language: Language): Promise<Content> {
  const { pack, audioPacks } = await MODULES[language]();
  return { ...pack, audioPacks };
}
