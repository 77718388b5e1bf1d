const APOSTROPHE_PATTERN = /['‘’`´]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const UMLAUT_PATTERN = /([aou])\u0308/g;
/** A run of digits, or a run of letters in any script with their combining marks. */
const WORD_PATTERN = /\d+|[a-z\u00f8-\u1fff\u3040-\ud7ff]+/g;

const INFLECTION_SUFFIX_PATTERN = /(ies|ing|ed|es|e|s|y)$/;
const INFLECTION_SUFFIXES = ['', 'e', 's', 'es', 'ed', 'ing', 'y', 'ies'];
const MIN_STEM_LENGTH = 4;
const MIN_COMPOUND_PART_LENGTH = 2;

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

/** Returns the two `knownTerms` that form `word`, or an empty array: "waitlist" gives "wait" and "list". */
export function splitCompound(word: string, knownTerms: ReadonlySet<string>): string[] {
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= word.length - MIN_COMPOUND_PART_LENGTH; index += 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.every((part) => knownTerms.has(part))) return parts;
  }
  return [];
}

/** True if at most one inserted, deleted or replaced letter, or one swap of adjacent letters, separates them. */
function isWithinOneEdit(left: string, right: string): boolean {
  if (Math.abs(left.length - right.length) > 1) return false;
  let index = 0;
  while (index < left.length && left[index] === right[index]) index += 1;
  if (left.length < right.length) return left.slice(index) === right.slice(index + 1);
  if (left.length > right.length) return left.slice(index + 1) === right.slice(index);
  const isSwap = left[index] === right[index + 1] && left[index + 1] === right[index];
  const suffixIndex = index + (isSwap ? 2 : 1);
  return left.slice(suffixIndex) === right.slice(suffixIndex);
}

/** Returns the `terms` within one edit of `word`, which has at least three letters. */
export function listCorrections(word: string, terms: readonly string[]): string[] {
  // One edit cannot change both ends of `word`, so comparing them first excludes most terms cheaply.
  const firstLetter = word[0];
  const lastLetter = word.at(-1);
  return terms.filter(
    (term) =>
      (term[0] === firstLetter || term[term.length - 1] === lastLetter) && isWithinOneEdit(word, term),
  );
}
