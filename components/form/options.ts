import type { TFunction } from "i18next";
import type { GenericIssue } from "valibot";

import type { en } from "../../locales/en";
import { type Category, type Language, WORD_TYPES, type WordType } from "../../therapy/vocabulary";
import { CATEGORY_ICONS } from "../text";
import type { Option } from "./Choices";

export const categoryOptions = (
  t: TFunction,
  categories: readonly Category[]
): Option<Category>[] =>
  categories.map((value) => ({
    value,
    label: t(`categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));

export const categoryFilterOptions = (
  t: TFunction,
  categories: readonly Category[]
): Option<Category | "all">[] => [
  { value: "all", label: t("categories.all"), icon: "all" },
  ...categoryOptions(t, categories),
];

export const wordTypeOptions = (t: TFunction): Option<WordType>[] =>
  WORD_TYPES.map((value) => ({ value, label: t(`wordTypes.${value}`), icon: value }));

export const languageOptions = (t: TFunction, languages: readonly Language[]): Option<Language>[] =>
  languages.map((value) => ({ value, label: t(`languages.${value}`), icon: "language" }));

/** The form schemas give keys of `problems` as their messages. */
export function problemText(
  t: TFunction,
  issue: GenericIssue | undefined,
  limit = 0
): string | undefined {
  return issue && t(`problems.${issue.message as keyof typeof en.problems}`, { limit });
}
