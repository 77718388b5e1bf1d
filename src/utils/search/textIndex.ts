import MiniSearch from 'minisearch';
import { listSpellings, splitWords } from './searchTerms';
import { STOP_WORDS } from './stopWords';

/** An item's searchable text, in descending order of weight. */
export type SearchFields = { title: string; keywords?: string; summary?: string; body?: string };

export type TextIndex<Item> = {
  items: readonly Item[];
  getFields: (item: Item) => SearchFields;
  synonymsByTerm: ReadonlyMap<string, string[]>;
  /** Every indexed term. Without a JIT, scanning it for a typo is faster than a fuzzy MiniSearch query. */
  indexedTerms: ReadonlySet<string>;
  /** A document's id is its index in `items`. */
  miniSearch: MiniSearch<SearchFields & { id: number }>;
};

/** Sized so that one slice takes a fraction of a frame without a JIT. */
const SLICE_CHARACTER_COUNT = 3000;

function mapSynonyms(synonymGroups: readonly string[][]): Map<string, string[]> {
  const synonymsByTerm = new Map<string, string[]>();
  for (const words of synonymGroups) {
    const terms = splitWords(words.join(' ')).flatMap(listSpellings);
    for (const term of terms) synonymsByTerm.set(term, terms.concat(synonymsByTerm.get(term) ?? []));
  }
  return synonymsByTerm;
}

/** A title keeps its stop words, so that a query made only of stop words, such as "will", can match. */
function tokenizeField(text: string, fieldName?: string): string[] {
  const words = [...new Set(splitWords(text))];
  return fieldName === 'title' ? words : words.filter((word) => !STOP_WORDS.has(word));
}

/** Returns an empty index. Fill it with `indexNextSlice`. */
export function createTextIndex<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  synonymGroups: readonly string[][],
): TextIndex<Item> {
  const indexedTerms = new Set<string>();
  const miniSearch = new MiniSearch<SearchFields & { id: number }>({
    fields: ['title', 'keywords', 'summary', 'body'],
    tokenize: tokenizeField,
    processTerm: (word) => {
      const spellings = listSpellings(word);
      for (const spelling of spellings) indexedTerms.add(spelling);
      return spellings;
    },
    // searchTextIndex looks up one normalized term at a time.
    searchOptions: { tokenize: (term) => [term], processTerm: (term) => term },
  });
  return { items, getFields, synonymsByTerm: mapSynonyms(synonymGroups), indexedTerms, miniSearch };
}

export function isIndexComplete<Item>({ items, miniSearch }: TextIndex<Item>): boolean {
  return miniSearch.documentCount === items.length;
}

/** Indexes the next items until their text reaches SLICE_CHARACTER_COUNT. */
export function indexNextSlice<Item>({ items, getFields, miniSearch }: TextIndex<Item>): void {
  let characterCount = 0;
  for (const item of items.slice(miniSearch.documentCount)) {
    const fields = getFields(item);
    miniSearch.add({ ...fields, id: miniSearch.documentCount });
    characterCount += Object.values(fields).join('').length;
    if (characterCount >= SLICE_CHARACTER_COUNT) return;
  }
}
