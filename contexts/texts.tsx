import { memoize } from "es-toolkit";
import type { TFunction } from "i18next";
import { createContext, type ReactNode, use, useSyncExternalStore } from "react";

import { i18n } from "../locales";

const LanguageContext = createContext("en");
const textsIn = memoize((language: string) => i18n.getFixedT(language));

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
