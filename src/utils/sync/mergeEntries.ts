import { compareStrings } from '../text/compareStrings';
import type { Entry } from './entry';

function isNewerEntry(entry: Entry, currentEntry: Entry | undefined): boolean {
  if (!currentEntry) return true;
  return entry.hlc === currentEntry.hlc ? entry.value > currentEntry.value : entry.hlc > currentEntry.hlc;
}

/** Returns the `remoteEntries` that win the merge: per key the greater hlc, and on a tie the greater value. */
export function selectNewerEntries(localEntries: readonly Entry[], remoteEntries: readonly Entry[]): Entry[] {
  const localEntriesByKey = new Map(localEntries.map((entry) => [entry.key, entry]));
  return remoteEntries.filter((entry) => isNewerEntry(entry, localEntriesByKey.get(entry.key)));
}

/** Returns the text whose hash is a table's digest. It does not depend on the order of `entries`. */
export function serializeTable(entries: readonly Entry[]): string {
  const rows = [...entries]
    .sort((left, right) => compareStrings(left.key, right.key))
    .map(({ key, hlc, value }) => [key, hlc, value]);
  return JSON.stringify(rows);
}
