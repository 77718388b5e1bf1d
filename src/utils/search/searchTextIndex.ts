import type { SearchOptions } from 'minisearch';
import {
  listCorrections,
  listInflections,
  listSingularAndPlural,
  listSpellings,
  splitCompound,
  splitWords,
} from './searchTerms';
import { STOP_WORDS } from './stopWords';
import type { TextIndex } from './textIndex';

/**
 * - `allWords`: the items that match every query word.
 * - `mostWords`: the items that match the greatest number of query words.
 * - `bestMatches`: as `allWords`, plus the partial matches that score well.
 */
export type MatchMode = 'allWords' | 'mostWords' | 'bestMatches';

type TermLookup = { terms: string[]; weight: number; options?: SearchOptions };
type Match = { itemIndex: number; wordCount: number; score: number };
type ScoreByItemIndex = Map<number, number>;

const SCORING_OPTIONS: SearchOptions = {
  boost: { title: 4, keywords: 3, summary: 1.5, body: 0.6 },
  // A low `b` weakens length normalization, which would rank a guide below every one-line item.
  bm25: { k: 1.2, b: 0.3, d: 0.5 },
};
const INFLECTION_WEIGHT = 0.9;
const SYNONYM_WEIGHT = 0.7;
const TYPO_WEIGHT = 0.4;
const MIN_TYPO_WORD_LENGTH = 4;
/** Bounds the work for pasted text. */
const MAX_QUERY_WORD_COUNT = 16;
/** `bestMatches` drops a partial match that scores below this share of the top score. */
const MIN_RELATIVE_SCORE = 0.12;

/** Stop words count only in a query that has no other word. */
function listQueryWords(query: string): string[] {
  const words = [...new Set(splitWords(query))];
  const subjectWords = words.filter((word) => !STOP_WORDS.has(word));
  return (subjectWords.length > 0 ? subjectWords : words).slice(0, MAX_QUERY_WORD_COUNT);
}

/** Gives each item the score of its best match, so that containing several synonyms earns nothing extra. */
function scoreLookups<Item>({ miniSearch }: TextIndex<Item>, lookups: TermLookup[]): ScoreByItemIndex {
  const scores: ScoreByItemIndex = new Map();
  const searchedTerms = new Set<string>();
  for (const { terms, weight, options } of lookups) {
    for (const term of terms) {
      if (searchedTerms.has(term)) continue;
      searchedTerms.add(term);
      for (const result of miniSearch.search(term, { ...SCORING_OPTIONS, ...options })) {
        const itemIndex = Number(result.id);
        scores.set(itemIndex, Math.max(scores.get(itemIndex) ?? 0, result.score * weight));
      }
    }
  }
  return scores;
}

function scoreWordForms<Item>(index: TextIndex<Item>, word: string): ScoreByItemIndex {
  const spellings = listSpellings(word);
  const inflections = spellings.flatMap(listInflections);
  const synonyms = [...spellings, ...inflections].flatMap((term) => index.synonymsByTerm.get(term) ?? []);
  const isIndexed = (term: string): boolean => index.indexedTerms.has(term);
  const prefixOptions = word.length <= 2 ? { prefix: true, fields: ['title', 'keywords'] } : { prefix: true };
  return scoreLookups(index, [
    { terms: spellings, weight: 1, options: prefixOptions },
    { terms: inflections.filter(isIndexed), weight: INFLECTION_WEIGHT },
    { terms: synonyms.filter(isIndexed), weight: SYNONYM_WEIGHT },
  ]);
}

function scoreCorrections<Item>(index: TextIndex<Item>, word: string): ScoreByItemIndex {
  const terms = [...index.indexedTerms];
  const corrections = listSpellings(word)
    .flatMap(listSingularAndPlural)
    .flatMap((spelling) => listCorrections(spelling, terms));
  return scoreLookups(index, [{ terms: corrections, weight: TYPO_WEIGHT }]);
}

/** Scores the items that contain both parts of a `word` typed without its space, such as "carseat". */
function scoreCompoundParts<Item>(index: TextIndex<Item>, word: string): ScoreByItemIndex {
  const queries = splitCompound(word, index.indexedTerms);
  const results = index.miniSearch.search({ queries, combineWith: 'AND' }, SCORING_OPTIONS);
  return new Map(results.map(({ id, score }) => [Number(id), score]));
}

function scoreWord<Item>(index: TextIndex<Item>, word: string): ScoreByItemIndex {
  const scores = scoreWordForms(index, word);
  // A number that differs by one digit is another form, building or phone number, not a typo.
  if (scores.size > 0 || word.length < MIN_TYPO_WORD_LENGTH || /\d/.test(word)) return scores;
  const correctedScores = scoreCorrections(index, word);
  return correctedScores.size > 0 ? correctedScores : scoreCompoundParts(index, word);
}

function rankMatches<Item>(index: TextIndex<Item>, words: string[]): Match[] {
  const totals = new Map<number, { scoreSum: number; wordCount: number }>();
  for (const word of words) {
    const scores = scoreWord(index, word);
    // MiniSearch measures rarity per field, which overrates a common word that happens to be in one title.
    const inverseFrequency = Math.log(1 + index.items.length / scores.size);
    scores.forEach((score, itemIndex) => {
      const { scoreSum = 0, wordCount = 0 } = totals.get(itemIndex) ?? {};
      totals.set(itemIndex, { scoreSum: scoreSum + score * inverseFrequency, wordCount: wordCount + 1 });
    });
  }
  return [...totals]
    .map(([itemIndex, { scoreSum, wordCount }]) => ({ itemIndex, wordCount, score: scoreSum * wordCount }))
    .sort((left, right) => right.score - left.score || left.itemIndex - right.itemIndex);
}

function filterMatches(rankedMatches: Match[], queryWordCount: number, matchMode: MatchMode): Match[] {
  switch (matchMode) {
    case 'allWords':
      return rankedMatches.filter(({ wordCount }) => wordCount === queryWordCount);
    case 'mostWords': {
      const maxWordCount = Math.max(...rankedMatches.map(({ wordCount }) => wordCount));
      return rankedMatches.filter(({ wordCount }) => wordCount === maxWordCount);
    }
    case 'bestMatches': {
      const minScore = (rankedMatches[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
      return rankedMatches.filter(
        ({ wordCount, score }) => wordCount === queryWordCount || score >= minScore,
      );
    }
  }
}

/** Returns the matching items, best first. A query without letters or digits matches nothing. */
export function searchTextIndex<Item>(index: TextIndex<Item>, query: string, matchMode: MatchMode): Item[] {
  const words = listQueryWords(query);
  return filterMatches(rankMatches(index, words), words.length, matchMode)
    .map(({ itemIndex }) => index.items[itemIndex])
    .filter((item) => item !== undefined);
}
