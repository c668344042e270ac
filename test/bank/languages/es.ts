import { negate } from "es-toolkit";

import { agreement } from "../romance/determiners";
import { hintFinder } from "../romance/hints";
import { pronouncer } from "../romance/pronunciation";
import type { Rules } from "./rules";

/** El agua, el águila, el hacha. */
const startsWithStressedA = (text: string) =>
  /^h?(á|a[iu]?[^aeiouáéíóú ]+[iu]?[ae]( |$))/.test(text);

const SINGULAR = "mi tu su cada";
const FEMININE = `${SINGULAR} una esta esa aquella nuestra otra mucha poca buena`;
const PLURAL = "mis tus sus dos tres cuatro";

export const es: Rules = {
  wrongPunctuation: /(^|\?)[^¿]*\?|(^|!)[^¡]*!|¿[^?…]*$|¡[^!…]*$/,
  ...agreement([
    { article: "el", gender: "m", takes: `${SINGULAR} un al del este ese aquel nuestro otro buen` },
    { article: "el", gender: "f", onset: startsWithStressedA, takes: `${FEMININE} un al del` },
    { article: "la", gender: "f", onset: negate(startsWithStressedA), takes: FEMININE },
    {
      article: "los",
      gender: "m",
      takes: `${PLURAL} unos estos esos nuestros otros muchos buenos`,
    },
    {
      article: "las",
      gender: "f",
      takes: `${PLURAL} unas estas esas nuestras otras muchas buenas`,
    },
  ]),
  hints: hintFinder("es", {
    functionWords: `el la los las un una unos unas de del al en con sin por para sobre entre que como
      cuando se le lo te me su sus mi tu es son cada muy más pero`,
    endings: `a o e r n ar er ir an en ado ada ido ida ando iendo arse erse irse arlo arla ador adora
      edor edora idor idora adero adera ero era eria ito ita illo illa in on one azo al ale oso osa
      ista ico ica eta ete ura adura aje ario ino ina acion ante`,
    heads: `saca abre corta lava guarda porta para pinta limpia rompe casca salta monta balon tele
      micro auto moto video super gira quita posa`,
    level: (root) =>
      root
        .replace(/ie(?=.)/, "e")
        .replace(/(?<![qg])ue(?=.)/, "o")
        .replace(/(qu|z)$/, "c"),
    lookalikes: "plato/plata puerta/puerto libro/libre",
  }),
  pronounce: pronouncer({
    voice: "es",
    // oxfmt-ignore
    rewrites: [
      [/β/g, "b"], [/ð/g, "d"], [/ɣ/g, "g"], [/ŋ/g, "n"], [/ɛ/g, "e"], [/ɔ/g, "o"], [/ʎ|^j/g, "ʝ"],
      // An unstressed i or u shares its syllable with the next vowel: cliente, ruido.
      [/(?<!ˈ)i(?=ˈ?[aeou])/g, "j"], [/(?<!ˈ)u(?=ˈ?[aeio])/g, "w"],
    ],
    variants: [],
    finals: { j: "i", w: "u", ɾ: "r", ts: "s" },
    corrections: { desagüe: "desˈagwe" },
  }),
};
