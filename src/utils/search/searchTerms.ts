const APOSTROPHE_PATTERN = /['‘’`´]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const UMLAUT_PATTERN = /([aou])\u0308/g;
/** A run of digits, or a run of letters in any script with their combining marks. */
const WORD_PATTERN = /\d+|[a-z\u00f8-\u1fff\u3040-\ud7ff]+/g;

const INFLECTION_SUFFIX_PATTERN = /(ies|ing|ed|es|e|s|y)$/;
const INFLECTION_SUFFIXES = ['', 'e', 's', 'es', 'ed', 'ing', 'y', 'ies'];
const MIN_STEM_LENGTH = 4;

/** Returns lowercase words in Unicode NFD, without apostrophes: "Joe’s Straße" gives "joes" and "strasse". */
export function splitWords(text: string): string[] {
  const normalizedText = text.replace(APOSTROPHE_PATTERN, '').toLowerCase().replaceAll('ß', 'ss');
  return normalizedText.normalize('NFD').match(WORD_PATTERN) ?? [];
}

/** Returns the unaccented spellings of a word from `splitWords`: "ärzte" gives "arzte" and "aerzte". */
export function listSpellings(word: string): string[] {
  const plainSpelling = word.replace(COMBINING_MARK_PATTERN, '');
  if (plainSpelling === word) return [word];
  return [plainSpelling, word.replace(UMLAUT_PATTERN, '$1e').replace(COMBINING_MARK_PATTERN, '')];
}

/** Applies the regular English rules. A term of three letters or fewer, such as "gas", counts as singular. */
export function listSingularAndPlural(term: string): string[] {
  if (term.endsWith('ies')) return [term.replace(/ies$/, 'y'), term];
  if (term.endsWith('xes')) return [term.replace(/es$/, ''), term];
  if (/..[^s]s$/.test(term)) return [term.replace(/s$/, ''), term];
  if (/[^aeiou]y$/.test(term)) return [term, term.replace(/y$/, 'ies')];
  return [term, /[sx]$/.test(term) ? `${term}es` : `${term}s`];
}

/**
 * Returns candidate English inflections of `term`, most of which are not words: "drive" gives "driving".
 * A short stem gets only its singular and plural, which keeps "car" apart from "care".
 */
export function listInflections(term: string): string[] {
  const stem = term.replace(INFLECTION_SUFFIX_PATTERN, '');
  if (stem.length >= MIN_STEM_LENGTH) return INFLECTION_SUFFIXES.map((suffix) => stem + suffix);
  return listSingularAndPlural(term);
}

/** Returns `term` with each pair of adjacent letters swapped. Levenshtein distance counts a swap as two edits. */
export function listTranspositions(term: string): string[] {
  return Array.from(
    { length: term.length - 1 },
    (_, index) => term.slice(0, index) + term.charAt(index + 1) + term.charAt(index) + term.slice(index + 2),
  );
}
