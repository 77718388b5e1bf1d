import { useEffect, useMemo, useState } from 'react';
import { searchTextIndex, type MatchMode } from '../../utils/search/searchTextIndex';
import {
  createTextIndex,
  indexNextSlice,
  isIndexComplete,
  type SearchFields,
  type TextIndex,
} from '../../utils/search/textIndex';
import { useContent } from '../content/contentQueries';

type TextSearchOptions<Item> = {
  /** A new `items` or `getFields` reference rebuilds the index, so pass stable values and filter `results`. */
  items: readonly Item[];
  getFields: (item: Item) => SearchFields;
  query: string;
  matchMode?: MatchMode;
};

/** Builds the index after mount, one slice per timer task. Returns the last complete index, or null. */
function useTextIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
): TextIndex<Item> | null {
  const { synonyms } = useContent();
  const [completeIndex, setCompleteIndex] = useState<TextIndex<Item> | null>(null);

  useEffect(() => {
    const synonymGroups = synonyms.map((group) => group.words);
    const index = createTextIndex(items, getFields, synonymGroups);
    let timeoutId = setTimeout(continueIndexing);

    function continueIndexing(): void {
      indexNextSlice(index);
      if (isIndexComplete(index)) setCompleteIndex(index);
      else timeoutId = setTimeout(continueIndexing);
    }

    return () => clearTimeout(timeoutId);
  }, [items, getFields, synonyms]);

  return completeIndex;
}

/**
 * `results` is `items` for a blank `query`, otherwise the matches, best first.
 * `isPending` is true while a query waits for the first index; `results` is then empty.
 */
export function useTextSearch<Item>({
  items,
  getFields,
  query,
  matchMode = 'allWords',
}: TextSearchOptions<Item>): { results: readonly Item[]; isPending: boolean } {
  const index = useTextIndex(items, getFields);
  return useMemo(() => {
    if (query.trim() === '') return { results: items, isPending: false };
    if (index === null) return { results: [], isPending: true };
    return { results: searchTextIndex(index, query, matchMode), isPending: false };
  }, [index, items, query, matchMode]);
}
