import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "../../hooks/useStore";
import { selectListings } from "../../store/selectors";
import { searchWords } from "../../therapy/search";
import type { Category } from "../../therapy/vocabulary";
import { categoryFilterOptions, Picker, SearchField } from "../form";

/** A search field and a category picker, and the words that they let through. */
export function useWordSearch(categories: readonly Category[]) {
  const { t } = useTranslation();
  const listings = useAppSelector(selectListings);
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState<Category | "all">("all");
  return {
    found: searchWords(listings, query, category),
    searchField: <SearchField label={t("words.search")} value={query} onChangeText={setQuery} />,
    categoryPicker: (
      <Picker
        label={t("editor.category")}
        options={categoryFilterOptions(t, categories)}
        value={category}
        onChange={setCategory}
      />
    ),
  };
}
