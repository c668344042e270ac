import { memoize } from "es-toolkit";

import { wordsOf } from "../../../content/lines";
import type { Language } from "../../../therapy/vocabulary";
import type { Rules } from "../languages/rules";
import { areSameWord } from "../../../content/plurals";
import { fold } from "../../../therapy/text";

/** How a language builds its words. Each list is parted by spaces. */
interface WordBuilding {
  functionWords: string;
  /** What may follow a root, in plain letters. */
  endings: string;
  /** First halves of compounds, in plain letters. */
  heads: string;
  /** Levels the spellings that a root takes across its family: diente, dentista. */
  level: (root: string) => string;
  /** Model-labelled: pairs such as plato/plata, which share letters and no meaning. */
  lookalikes: string;
}

const SHORTEST_ROOT = 3;

export function hintFinder(language: Language, building: WordBuilding): Rules["hints"] {
  const functionWords = new Set(wordsOf(building.functionWords));
  const endings = ["", ...wordsOf(building.endings)].flatMap((ending) => [ending, `${ending}s`]);
  const heads = wordsOf(building.heads);
  const lookalikes = building.lookalikes.split(/\s+/).map((pair) => fold(pair).split("/"));

  const contentWords = (text: string) =>
    wordsOf(text)
      .flatMap((word) => word.split("'"))
      .filter((word) => word.length > 1 && !functionWords.has(word));

  const rootsOf = memoize((word: string) =>
    endings
      .filter((ending) => word.endsWith(ending))
      .map((ending) => building.level(word.slice(0, word.length - ending.length)))
      .filter((root) => root.length >= SHORTEST_ROOT)
  );

  const compoundParts = memoize((word: string) =>
    heads
      .filter((head) => word.startsWith(head) && word.length - head.length >= SHORTEST_ROOT)
      .flatMap((head) => [head, word.slice(head.length)])
      .filter((part) => !functionWords.has(part) && !endings.includes(part))
  );

  /** The shortest roots meet by chance, so they count only before a long ending: lavar, lavadora. */
  function isTelling(root: string, pair: string[]) {
    const longest = Math.max(...pair.map((word) => word.replace(/s$/, "").length));
    return root.length > SHORTEST_ROOT || longest - root.length >= (pair.includes(root) ? 3 : 4);
  }

  const areLookalikes = (pair: string[]) =>
    lookalikes.some((listed) =>
      listed.every((one) => pair.some((other) => areSameWord(one, other, language)))
    );

  const areRelated = (one: string, other: string) =>
    (areSameWord(one, other, language) ||
      rootsOf(one).some(
        (root) => rootsOf(other).includes(root) && isTelling(root, [one, other])
      )) &&
    !areLookalikes([one, other]);

  return (text, target) => {
    const name = fold(target);
    const whole = contentWords(target).map(fold);
    const telling = [...whole, ...whole.flatMap(compoundParts)];
    return contentWords(text).filter((written) => {
      const word = fold(written);
      return (
        telling.some((part) => areRelated(word, part)) ||
        compoundParts(word).some((part) => areRelated(part, name))
      );
    });
  };
}
