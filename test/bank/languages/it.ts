import { negate } from "es-toolkit";

import { agreement } from "../romance/determiners";
import { hintFinder } from "../romance/hints";
import { LEVEL_MID_VOWELS, OPEN_FIRST_VOWEL, pronouncer } from "../romance/pronunciation";
import type { Rules } from "./rules";

const takesLo = (text: string) => /^(s[^aeiouàèéìòù]|[zxy]|gn|p[sn]|i[aeou])/.test(text);
const elides = (text: string) => /^h?[aeiouàèéìòù]/.test(text) && !takesLo(text);
const takesIl = (text: string) => !takesLo(text) && !elides(text);

const MASCULINE = "mio tuo suo nostro vostro questo altro ogni qualche";
const FEMININE = "una mia tua sua nostra vostra questa bella buona ogni qualche";
const MASCULINE_PLURAL = "miei tuoi suoi nostri questi altri molti tanti due tre quattro";

export const it: Rules = {
  // oxfmt-ignore
  ...agreement([
    { article: "il", gender: "m", onset: takesIl, takes: `${MASCULINE} un del al dal nel sul col quel bel buon` },
    { article: "lo", gender: "m", onset: takesLo, takes: `${MASCULINE} uno dello allo dallo nello sullo quello` },
    { article: "l'", gender: "m", onset: elides, takes: `${MASCULINE} un buon` },
    { article: "la", gender: "f", onset: negate(elides), takes: `${FEMININE} della alla dalla nella sulla quella` },
    { article: "l'", gender: "f", onset: elides, takes: FEMININE },
    { article: "i", gender: "m", onset: takesIl, takes: `${MASCULINE_PLURAL} dei ai dai nei sui coi quei bei` },
    { article: "gli", gender: "m", onset: negate(takesIl), takes: `${MASCULINE_PLURAL} degli agli dagli negli sugli quegli` },
    { article: "le", gender: "f", takes: "delle alle dalle nelle sulle mie tue sue queste quelle molte tante due tre quattro" },
  ]),
  hints: hintFinder("it", {
    functionWords: `il lo la gli le un uno una di del dello della dei degli delle dell al allo alla ai
      agli alle all da dal dalla dai dalle dall in nel nello nella nei nelle nell su sul sulla sui
      sulle sull con col per tra che chi come quando si ci se ne te ogni più`,
    endings: `a o e i io ia re are ere ire ano ono ato ata ati ate ito ita iti ite uto uta ando endo
      arsi ersi irsi atore atori atrice itore atoio aio aia iere iera ieri eria ino ina ini ine etto
      etta etti ette ello ella elli elle one oni olino ale ali oso osa ista ico ica ura atura ante`,
    heads: `apri cava lava porta para asciuga aspira tosta taglia caccia schiaccia scola copri salva
      reggi tele micro auto moto video super gira palla arco capo ferma spremi`,
    level: (root) => root.replace(/uo(?=.)/, "o").replace(/(?<=[cg])h$/, ""),
    lookalikes: "porta/porto collo/colla",
  }),
  pronounce: pronouncer({
    voice: "it",
    // oxfmt-ignore
    rewrites: [
      [/[ɾɹ]/g, "r"], [/ŋ/g, "n"], [/([^aeiouɛɔ])\1/g, "$1ː"],
      // A weak i or u joins the vowel before it, and after the stress the next one: auto, radio.
      [/(?<=[aeouɛɔ])i/g, "j"], [/(?<=[aeɛ])u/g, "w"], [/(?<=ˈ\S+)i(?=[aeo])/g, "j"],
      [/(?<!ˈ)u(?=ˈ?[oɔ])/g, "w"],
      // North and south differ on an s between vowels.
      [/(?<=[aeiouɛɔw])z(?=ˈ?[aeiouɛɔj])/g, "s"],
      ...LEVEL_MID_VOWELS,
    ],
    variants: [
      ...OPEN_FIRST_VOWEL,
      [/^dz/, "ts"],
      [/^ts/, "dz"],
      // The spelling does not tell ci-lie-gia from tri-an-go-lo.
      [/(?<!ˈ)i(?=ˈ?[aeouɛɔ])/g, "j"],
    ],
    finals: { j: "i", w: "u" },
    // oxfmt-ignore
    corrections: {
      amaca: "amˈaka", re: "rˈe", roulant: "rulˈan", salopette: "salopˈɛt",
      skateboard: "skˈejtbord", yo: "jˈɔ",
    },
  }),
};
