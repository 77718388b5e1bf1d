import { calculateNextHlc, type Entry } from '../../utils/sync/entry';
import { listEntries, upsertEntry, type EntryDependencies } from '../checklist/entryRepository';
import type { Database } from '../device/database';

function listHouseholdEntries(database: Database): Entry[] {
  return listEntries(database).filter(({ key }) => key.startsWith('household/'));
}

/** Rewrites the host's household entries, so that they win the first merge. */
export function advanceHouseholdClocks({ database, clock }: EntryDependencies): void {
  for (const entry of listHouseholdEntries(database)) {
    upsertEntry(database, { ...entry, hlc: calculateNextHlc(entry.hlc, clock.getTimestampMs()) });
  }
}

/** Sets the joiner's household entries to hlc 0, so that they lose the first merge. */
export function resetHouseholdClocks(database: Database): void {
  for (const entry of listHouseholdEntries(database)) upsertEntry(database, { ...entry, hlc: 0 });
}
