import type { Language } from "../../../therapy/vocabulary";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { it } from "./it";
import { pt } from "./pt";
import type { Rules } from "./rules";

export const RULES: Record<Language, Rules> = { en, es, pt, it, fr };
