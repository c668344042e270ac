import { sumBy } from "es-toolkit";

import { fold } from "./text";

/** Vowel groups that English does not sound: cake, gloves, walked, lovely, tongue, homework. */
const SILENT = [
  /[aeiouy][^aeiouy]+(?<![^aeiouylrw]l|[^aeiouyr]r)e$/,
  /[aeiouy][^aeiouy]+(?<![^aeiouylrw]l|[^aeiouyr]r|[cgsxz]|[cs]h)es$/,
  /[aeiouy][^aeiouy]+(?<![^aeiouylrw]l|[^aeiouyr]r|[dt])ed$/,
  /[aeiouy][^aeiouy]{1,2}(?<![^aeiouy]l)e(?:ly|ful|less|ness|ments?$|man$|work|way|where|one$|thing|time|place|ball|board|book|house|light|wood|line|side|load|fr|bo[nx]|ba[cg]|wa[lr]|ho[lu])/,
  /[aeiouy][^aeiouy]*[gq]ue[ds]?$/,
  /ically$/,
];

/** Groups that hold two beats, and beats with no vowel: piano, video, diet, skiing, rhythm. */
const EXTRA = [
  /(?<![cst]|g|ll)i[ao]|iu|[ct]iat/,
  /(?<![gp])eo|[^aeiouy]{1}[aeiouy][^aeiouy]+ea$|^(?:id|ar)ea/,
  /(?<![gq])u(?:[ao]|e[lnt]|i[dn])/,
  /ie(?:t|nc|nt)(?<![ct]ien[ct])|[aeiouy][^aeiouy]+ie(?:rs?|st)$/,
  /[aeiouy]ing(?<![gq]uing|[aeiou]ying)/,
  /[aeiou]y[aiou]|[aeiou]ye(?![ds]?$|[bl])|[^aeiou]y(?:er|[ao])/,
  /(?:s|th)ms?$/,
];

function estimateOne(word: string): number {
  const matching = (rules: RegExp[]): number => rules.filter((rule) => rule.test(word)).length;
  const groups = word.match(/[aeiouy]+/g)?.length ?? 0;
  return Math.max(1, groups - matching(SILENT) + matching(EXTRA));
}

/** A first guess from the spelling, which the Word Editor lets the user correct. */
export function estimateSyllables(text: string): number {
  // An accent marks an e that is sounded, as in café.
  const words = fold(text.normalize("NFC").replace(/é/gi, "ay"))
    .split(/[\s-]+/)
    .filter(Boolean);
  return Math.max(
    1,
    sumBy(words, (word) => estimateOne(word.replace(/[^a-z]/g, "")))
  );
}
