import type { IconName } from "../../constants/glyphs";
import type { SupportLevel } from "../../therapy/report";
import type { Category, PromptId, SentencePromptId } from "../../therapy/vocabulary";

export const CUE_ICONS: Record<SupportLevel, IconName> = {
  0: "check",
  1: "definition",
  2: "sentence",
  3: "phrase",
  4: "firstSound",
  5: "print",
  6: "speaker",
};

export const SENTENCE_ICONS: Record<SentencePromptId, IconName> = {
  who: "client",
  doing: "verb",
  where: "location",
  why: "why",
  more: "sentence",
};

export const PROMPT_ICONS: Record<PromptId, IconName> = {
  category: "category",
  function: "function",
  appearance: "show",
  color: "color",
  shape: "shape",
  size: "size",
  taste: "taste",
  location: "location",
  material: "material",
  parts: "parts",
  feel: "feel",
  noise: "listen",
  smell: "smell",
  action: "action",
  who: "client",
  when: "when",
  goesWith: "goesWith",
  source: "source",
  prepare: "prepare",
  wear: "wear",
  happens: "happens",
  firstSound: "firstSound",
  lastSound: "lastSound",
  rhyme: "rhyme",
  syllables: "syllables",
};

export const CATEGORY_ICONS: Record<Category, IconName> = {
  food: "food",
  drinks: "drinks",
  kitchen: "prepare",
  home: "furniture",
  care: "care",
  health: "health",
  body: "body",
  clothes: "wear",
  people: "clients",
  places: "places",
  transport: "transport",
  nature: "nature",
  animals: "animals",
  leisure: "leisure",
  tools: "tools",
  office: "office",
  actions: "verb",
  qualities: "adjective",
};
