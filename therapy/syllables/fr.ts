import { count } from "./count";

const VOWEL = "[aeiouyàâéèêëîïôùûœ]";
const CONSONANT = "[bcçdfghjklmnpqrstvwxz]";
const ONE_SOUND = "(?:[bcdfgjklmnpqrstvz]|ch|gn|ll|mm|nn|pp|ss|tt)";

const anyOf = (...patterns: string[]) => new RegExp(patterns.join("|"), "g");

const VOWEL_GROUP = anyOf(`${VOWEL}+`);
const SILENT_U = anyOf(`(?<=[qg])u(?=${VOWEL})`);

/** An e that is not spoken: pomme, tables, brillent, and between single sounds, as in casserole. */
const MUTE_E = anyOf(
  "es?$",
  "(?<=ill|nn|ss|tt|ch|gn|[bq])ent$",
  `(?<=${VOWEL}[nm]?${ONE_SOUND})e(?=(?:[bcdfgmnpstv]|[lr](?!i[eo][rnz]))${VOWEL})`
);

/** Vowels side by side that take two beats: vidéo, maïs, crayon, pays, tablier, cacao. */
const HIATUS = anyOf(
  `é(?=${VOWEL})`,
  "[ao](?=[éèëï])",
  "a(?=o)|o(?=a)",
  `[aou]y(?=${VOWEL}|s)`,
  `(?![lr])${CONSONANT}[lr](?:i|ou|u)(?=[aeéèo])`
);

export function fr(word: string): number {
  const spoken = word.replace(SILENT_U, "").replace(MUTE_E, "");
  return count(spoken, VOWEL_GROUP) + count(spoken, HIATUS);
}
