import { plainWords } from "../../content/lines";
import type { Language } from "../../therapy/vocabulary";
import { RULES } from "./languages";
import { formsOf } from "../../content/plurals";

/** The words of `text` that are the target, a form or part of it, or one of its other names. */
export function giveaways(
  language: Language,
  text: string,
  target: string,
  accepted: string[] = []
): string[] {
  const said = plainWords(text);
  const names = accepted.filter((name) => {
    const words = plainWords(name);
    return said.some((_, start) =>
      words.every((word, at) => formsOf(word, language).includes(said[start + at]))
    );
  });
  return [...new Set([...RULES[language].hints(text, target), ...names])];
}
