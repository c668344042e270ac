import { fold } from "../text";
import { count } from "./count";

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

export function en(written: string): number {
  // An accent marks an e that is sounded, as in café.
  const word = fold(written.replace(/é/g, "ay"));
  const matching = (rules: RegExp[]): number => rules.filter((rule) => rule.test(word)).length;
  return count(word, /[aeiouy]+/g) - matching(SILENT) + matching(EXTRA);
}
