import { memoize } from "es-toolkit/function/memoize";
import type { ParseKeys, TFunction, TOptions } from "i18next";
import { createContext, type ReactNode, use, useSyncExternalStore } from "react";

import { i18n } from "../locales";

const LanguageContext = createContext("en");

/** A text with nothing to fill in is looked up once. */
const textsIn = memoize((language: string) => {
  const t = i18n.getFixedT(language);
  const plain = memoize((key: ParseKeys) => t(key));
  return ((key: ParseKeys, values?: TOptions) =>
    values ? t(key, values) : plain(key)) as TFunction;
});

function subscribe(onChange: () => void): () => void {
  i18n.on("languageChanged", onChange);
  return () => i18n.off("languageChanged", onChange);
}

/** Follows the language once for the whole app, so that a row or a tile reads only a context. */
export function Translated({ children }: { children: ReactNode }) {
  const language = useSyncExternalStore(subscribe, () => i18n.language);
  return <LanguageContext value={language}>{children}</LanguageContext>;
}

export const useLanguage = (): string => use(LanguageContext);
export const useTexts = (): TFunction => textsIn(useLanguage());
