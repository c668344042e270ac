import type { Noun } from "../../content/bank";
import type { Language } from "../../therapy/vocabulary";
import { giveaways } from "./giveaways";
import { RULES } from "./languages";

// The checks themselves, on text that is known to be right or wrong.

test.each<[Language, string, string, string[]]>([
  ["en", "It cleans your teeth.", "toothbrush", ["teeth"]],
  ["en", "They sharpen knives.", "knife", ["knives"]],
  ["en", "It makes toast.", "toaster", ["toast"]],
  ["en", "Pour it from a teapot.", "tea", ["teapot"]],
  ["en", "A creamy treat.", "ice cream", ["creamy"]],
  ["en", "You take care of it.", "car", []],
  ["es", "Sirve para sacar el corcho.", "sacacorchos", ["sacar", "corcho"]],
  ["es", "Tuesta el pan.", "tostadora", ["tuesta"]],
  ["es", "Consejo de dentista.", "cepillo de dientes", ["dentista"]],
  ["es", "Sirve para la lluvia.", "paraguas", []],
  ["es", "Solo sale de día.", "sol", []],
  ["pt", "Uma cesta de pães.", "pão", ["pães"]],
  ["pt", "Serve para regar.", "regador", ["regar"]],
  ["pt", "Protege da chuva.", "guarda-chuva", ["chuva"]],
  ["it", "Sei uova fresche.", "uovo", ["uova"]],
  ["it", "Serve ad asciugare le mani.", "asciugamano", ["asciugare", "mani"]],
  ["fr", "Une course de chevaux.", "cheval", ["chevaux"]],
  ["fr", "Il permet d'arroser.", "arrosoir", ["arroser"]],
])("%s giveaways in '%s', for %s", (language, text, target, found) => {
  expect(giveaways(language, text, target)).toEqual(found);
});

test("es giveaways include an accepted name, in either number", () => {
  expect(giveaways("es", "Unas papas fritas.", "patata", ["papa"])).toEqual(["papa"]);
});

test.each<[Language, string, Noun["gender"], string, string, string, string]>([
  ["es", "agua", "f", "el", "la", "del", "este"],
  ["es", "araña", "f", "la", "el", "una", "un"],
  ["pt", "leite", "m", "o", "a", "no", "na"],
  ["it", "zaino", "m", "lo", "il", "nello", "nel"],
  ["it", "occhiali", "m", "gli", "i", "degli", "dei"],
  ["it", "ape", "f", "l'", "la", "ogni", "un"],
  ["fr", "hibou", "m", "le", "l'", "un", "une"],
  ["fr", "hôpital", "m", "l'", "le", "votre", "un"],
  ["fr", "œufs", "m", "les", "le", "quatre", "des"],
])(
  "%s %s (%s) takes %s, not %s, and follows %s, not %s",
  (language, text, gender, article, wrongArticle, word, wrongWord) => {
    const { hasRightArticle, canFollow } = RULES[language];
    const noun = { text, gender, article } as Noun;
    expect(hasRightArticle(noun)).toBe(true);
    expect(hasRightArticle({ ...noun, article: wrongArticle })).toBe(false);
    expect(canFollow(word, noun)).toBe(true);
    expect(canFollow(wrongWord, noun)).toBe(false);
  }
);
