import { partition } from "es-toolkit/array/partition";
import { sortBy } from "es-toolkit/array/sortBy";

import { fold } from "./text";
import type { Category } from "./vocabulary";
import type { Word } from "./word";

interface Listing {
  word: Word;
  key: string;
}

/** Words in alphabetical order, each with the text that a search is matched against. */
export const listWords = (words: Word[]): Listing[] =>
  sortBy(
    words.map((word) => ({ word, key: fold(word.text) })),
    ["key"]
  );

/** Words that start with the query come before those that only contain it. */
export function searchWords(
  listings: Listing[],
  query: string,
  category: Category | "all"
): Word[] {
  const wanted = fold(query);
  const found = listings.filter(
    ({ word, key }) => (category === "all" || word.category === category) && key.includes(wanted)
  );
  return partition(found, ({ key }) => key.startsWith(wanted))
    .flat()
    .map(({ word }) => word);
}
