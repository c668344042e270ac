import { type ReactNode, useDeferredValue, useState } from "react";
import { useTheme } from "styled-components/native";

import { useTexts } from "../../contexts/texts";
import { useAppSelector } from "../../hooks/useStore";
import { selectListings } from "../../store/selectors";
import { searchWords } from "../../therapy/search";
import type { Category } from "../../therapy/vocabulary";
import type { Word } from "../../therapy/word";
import { categoryFilterOptions, Picker, SearchField } from "../form";
import { Grid } from "../layout";

/** A search field and a category picker, and the words that they and `isWanted` let through. */
export function useWordSearch(categories: readonly Category[], isWanted: (word: Word) => boolean) {
  const t = useTexts();
  const listings = useAppSelector(selectListings);
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState<Category | "all">("all");
  const { isRoomy } = useTheme().layout;
  // A typed letter or a picked filter shows at once, and the rows follow.
  const words = useDeferredValue(searchWords(listings, query, category).filter(isWanted));
  return {
    words,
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
