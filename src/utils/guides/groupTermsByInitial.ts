import { groupItems } from '../collections/groupItems';
import type { GlossaryTerm } from '../content/glossarySchema';

/** An umlaut counts as its base letter, as in a German dictionary. */
export function groupTermsByInitial(
  terms: readonly GlossaryTerm[],
): { title: string; items: GlossaryTerm[] }[] {
  const termsByInitial = groupItems(terms, ({ term }) => term.normalize('NFD').charAt(0).toUpperCase());
  return [...termsByInitial].map(([title, items]) => ({ title, items }));
}
