import * as v from "valibot";

import { integer } from "./schemas";
import { CATEGORIES, CUE_LEVELS, WORD_TYPES } from "./vocabulary";

export const SETUP_PARTS = ["practice", "describe", "flashcards"] as const;
export type SetupPart = (typeof SETUP_PARTS)[number];

export const WORD_SOURCES = ["all", "mine", "list"] as const;
export const ORDERS = ["random", "fixed", "need"] as const;
export const PROMPT_GROUPS = ["both", "meaning", "sound"] as const;

/** The top of the syllable range means "this many or more". */
export const OPEN_SYLLABLES = 5;
export const ITEM_COUNTS = [5, 10, 15, 20, 25, 30, 35, 40, 45, 50];
export const CUE_WAITS = [0, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15];

export const cueSequenceSchema = v.array(v.picklist(CUE_LEVELS));

export const setupSchema = v.object({
  /** Setup never offers "missed": a summary starts such a session. */
  source: v.picklist([...WORD_SOURCES, "missed"]),
  /** Empty means every category. */
  categories: v.array(v.picklist(CATEGORIES)),
  types: v.array(v.picklist(WORD_TYPES)),
  syllableMin: integer,
  syllableMax: integer,
  count: integer,
  order: v.picklist(ORDERS),
  scoring: v.boolean(),
  /** Null follows the sequence in Settings. */
  cueSequence: v.nullable(cueSequenceSchema),
  hidePicture: v.boolean(),
  prompts: v.picklist(PROMPT_GROUPS),
});
export type Setup = v.InferOutput<typeof setupSchema>;

const PRACTICE: Setup = {
  source: "all",
  categories: [],
  types: ["noun"],
  syllableMin: 1,
  syllableMax: OPEN_SYLLABLES,
  count: 20,
  order: "random",
  scoring: true,
  cueSequence: null,
  hidePicture: false,
  prompts: "both",
};

export const DEFAULT_SETUPS: Record<SetupPart, Setup> = {
  practice: PRACTICE,
  describe: { ...PRACTICE, scoring: false },
  flashcards: { ...PRACTICE, scoring: false, types: [...WORD_TYPES] },
};

export const TEST_SETUP: Setup = { ...PRACTICE, count: 30, order: "fixed", cueSequence: [] };

export const VERBS_ONLY: Partial<Setup> = { source: "all", categories: [], types: ["verb"] };
