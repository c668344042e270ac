import { agreement } from "../romance/determiners";
import { hintFinder } from "../romance/hints";
import { LEVEL_MID_VOWELS, OPEN_FIRST_VOWEL, pronouncer } from "../romance/pronunciation";
import type { Rules } from "./rules";

const { canFollow, hasRightArticle } = agreement([
  {
    article: "o",
    gender: "m",
    takes: "um do no ao pelo pro num este esse meu seu nosso outro bom cada",
  },
  {
    article: "a",
    gender: "f",
    takes: "uma da na à pela numa esta essa minha sua nossa outra boa cada",
  },
  {
    article: "os",
    gender: "m",
    takes: "uns dos nos aos pelos estes esses meus seus nossos dois três",
  },
  {
    article: "as",
    gender: "f",
    takes: "umas das nas às pelas estas essas minhas suas nossas duas três",
  },
]);

/** Here "a" is the preposition, which has no gender. */
const IDIOMS = ["a cavalo", "a pé", "a lápis", "a óleo"];

export const pt: Rules = {
  hasRightArticle,
  canFollow: (word, noun) => IDIOMS.includes(`${word} ${noun.text}`) || canFollow(word, noun),
  hints: hintFinder("pt", {
    functionWords: `os as um uma uns umas de do da dos das em no na nos nas ao aos com sem por pelo
      pela pelos pelas para sobre entre que como quando se seu sua meu minha cada muito mais`,
    endings: `a o e r m ar er ir am em ado ada ido ida ando endo indo ador adora adore edor edora idor
      adeira edeira eiro eira aria eria inho inha zinho zinha ao oe al ai oso osa ista ico ica eta ete
      ura adura agem ario acao ante`,
    heads: "saca guarda porta para passa tele micro auto moto video super gira",
    level: (root) => root.replace(/qu$/, "c"),
    lookalikes: "prato/prata porta/porto livro/livre",
  }),
  pronounce: pronouncer({
    voice: "pt-br",
    // oxfmt-ignore
    rewrites: [
      // eSpeak puts a faint vowel after an r that closes a syllable.
      [/ə/g, ""], [/r/g, "ɾ"], [/x/g, "r"], [/(?<=\u0303)y/g, "j"], [/y/g, "i"], [/[æɐ]/g, "a"],
      [/l(?![ˈaeiouɛɔj])/g, "w"], [/uw/g, "u"],
      // An m or n makes its vowel nasal only when it closes the syllable.
      [/\u0303(?=[mnɲ]ˈ?[aeiouɛɔj])/g, ""], [/\u0303?j?(ŋ|[mn](?![ˈaeiouɛɔjw]))/g, "\u0303"],
      // The i has a beat of its own in rio and higiênico.
      [/ˈiw/g, "ˈiu", /ios?\b/],
      [/j(?=ˈ[eɛ])/g, "i", /i[êé]/],
      ...LEVEL_MID_VOWELS,
    ],
    variants: [
      ...OPEN_FIRST_VOWEL,
      [/^ˈa(?=[mnɲ])/, "ˈa\u0303"],
      // Grammars part a weak ia or io at either end both ways: his-tó-ria, his-tó-ri-a.
      [/^i(?=o)/, "j"],
      [/(?<=ˈ\S+)[ei](?=[aiu]s?( |$))/g, "j"],
      [/(?<=ˈ\S+)[ou](?=as?( |$))/g, "w"],
    ],
    finals: { ãw: "ãw", j: "i", w: "u", ɾ: "r", ts: "s" },
    // oxfmt-ignore
    corrections: {
      croissant: "krwasˈã", ketchup: "ketʃˈupi", milk: "mˈiwki", notebook: "nowtʃibˈuki",
      shake: "ʃˈejki", skate: "iskˈejtʃi",
    },
  }),
};
