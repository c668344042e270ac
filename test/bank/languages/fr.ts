import { negate } from "es-toolkit";

import { wordsOf } from "../../../content/lines";
import { agreement } from "../romance/determiners";
import { hintFinder } from "../romance/hints";
import { LEVEL_MID_VOWELS, OPEN_FIRST_VOWEL, pronouncer } from "../romance/pronunciation";
import type { Rules } from "./rules";

const ASPIRATED_H =
  /^h(ach|aie|all|am(?!eç)|an|ar(?!mo)|aut|ériss|éron|être|ib|o(ck|mard|t|u)|u(blot|tte))/;
const elides = (text: string) => /^([haeiouàâéèêîôœ]|yeux)/.test(text) && !ASPIRATED_H.test(text);

/** Words that lose a vowel or gain a consonant before a vowel, and so cannot be said on their own. */
const LINKING =
  wordsOf(`de que un les des aux mon ton son mes tes ses nos vos leurs cet ces quelques
  aucun deux trois six dix en dans sous sans chez bon bons bonnes petit petits petites grand grands
  grandes gros beaux belles premier dernier`);

const SINGULAR = "notre votre leur chaque";
const FEMININE = `${SINGULAR} une cette quelle bonne belle petite grande`;
const PLURAL = "des aux ces mes tes ses nos vos leurs quelques deux trois quatre";

const { canFollow, hasRightArticle } = agreement([
  {
    article: "le",
    gender: "m",
    onset: negate(elides),
    takes: `${SINGULAR} un du au ce mon ton son quel bon beau petit grand`,
  },
  { article: "la", gender: "f", onset: negate(elides), takes: `${FEMININE} ma ta sa` },
  { article: "l'", gender: "m", onset: elides, takes: `${SINGULAR} quel bel` },
  { article: "l'", gender: "f", onset: elides, takes: FEMININE },
  { article: "les", gender: "m", takes: `${PLURAL} bons beaux petits grands` },
  { article: "les", gender: "f", takes: `${PLURAL} bonnes belles petites grandes` },
]);

export const fr: Rules = {
  wrongPunctuation: /(?<![\u00a0\u202f])[?!:;]/,
  hasRightArticle,
  canFollow: (word, noun) =>
    canFollow(word, noun) && !(elides(noun.text) && LINKING.includes(word)),
  hints: hintFinder("fr", {
    functionWords: `le la les un une des de du au aux en dans sur sous avec sans par pour entre que qu
      qui quand comme on il elle se sa son ses ce ces et est ou où mais plus très vous votre vos`,
    endings: `e x r er ir re ee ez ent ant ante eur euse ateur atrice ier iere erie ette et on eau oir
      oire age ure iste ien ienne ique eux in ine al aire ade`,
    heads: "para porte tourne tele micro auto moto video super",
    level: (root) => root.replace(/([nt])\1$/, "$1"),
    lookalikes: "pâtes/patte poisson/poison",
  }),
  pronounce: pronouncer({
    voice: "fr",
    // oxfmt-ignore
    rewrites: [
      [/[ʁɹ]/g, "r"], [/[ɑæɐ]/g, "a"], [/ɒ/g, "o"], [/^h/, ""], [/œ\u0303/g, "e\u0303"], [/[ɜʌ]/g, "œ"],
      // The stress always falls on the last vowel, in loanwords too.
      [/ˈ/g, ""], [/[aeiouyɛɔøœə][^aeiouyɛɔøœə]*$/, "ˈ$&"],
      // Pluie has one syllable, and brouette two.
      [/y(?=ˈ?i)/g, "ɥ"], [/(?<=[pbtdkgfv][lr])w/g, "u", /[lr]ou[aeéi]/],
      ...LEVEL_MID_VOWELS,
    ],
    variants: [
      ...OPEN_FIRST_VOWEL,
      // Speakers differ on nuage, and on a mute e after one consonant, as in médecin.
      [/(?<![pbtdkgfv][lr])y(?=ˈ?[aeɛoøœ])/g, "ɥ"],
      [/(?<=[aeiouyøœə]\u0303?[^aeiouyøœə ])ə(?=\S)/g, ""],
      // Within a name, a mute e is sounded between three consonants: coffre-fort.
      [/(?<=[pbtdkgfv][lr])(?= [^ˈaeiouyøœ])/g, "ə"],
    ],
    finals: { tʃ: "ʃ", dʒ: "ʒ", ts: "s" },
    // oxfmt-ignore
    corrections: {
      ananas: "ananas", bulldozer: "byldozɛr", céleri: "sɛlri", chips: "ʃips", cocktail: "kɔktɛl",
      dos: "do", kiwi: "kiwi", lasagnes: "lazaɲ", muffin: "mœfin", nounours: "nunurs", porc: "pɔr",
      pull: "pyl", puzzle: "pœzl", sourcil: "sursi", steak: "stɛk", stéthoscope: "stetɔskɔp",
      surf: "sœrf", thermos: "tɛrmos", tournevis: "turnəvis", vis: "vis",
    },
  }),
};
