import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import { useAppSelector } from "../../hooks/useStore";
import { selectListings } from "../../store/selectors";
import { searchWords } from "../../therapy/search";
import type { Category } from "../../therapy/vocabulary";
import { categoryFilterOptions, Picker, SearchField } from "../form";
import { Grid } from "../layout";

/** A search field and a category picker, and the words that they let through. */
export function useWordSearch(categories: readonly Category[]) {
  const { t } = useTranslation();
  const listings = useAppSelector(selectListings);
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState<Category | "all">("all");
  const { isRoomy } = useTheme().layout;
  return {
    found: searchWords(listings, query, category),
    renderSearch: (extraFilter: ReactNode) => (
      <Grid columns={isRoomy ? 2 : 1} gap={6}>
        <SearchField label={t("words.search")} value={query} onChangeText={setQuery} />
        <Grid columns={2} gap={6}>
          <Picker
            label={t("editor.category")}
            options={categoryFilterOptions(t, categories)}
            value={category}
            onChange={setCategory}
          />
          {extraFilter}
        </Grid>
      </Grid>
    ),
  };
}
