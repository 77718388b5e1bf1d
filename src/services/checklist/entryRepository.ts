import { MAX_ENTRY_TABLE_BYTES } from '../../config/checklistLimits';
import { calculateNextHlc, measureEntryBytes, type Entry } from '../../utils/sync/entry';
import type { Dependencies } from '../dependencies';
import type { Database } from '../device/database';

export type EntryDependencies = Pick<Dependencies, 'database' | 'clock'>;
export type LimitedWriteResult = 'saved' | 'tableFull';

export function listEntries(database: Database): Entry[] {
  return database.selectRows<Entry>('SELECT key, value, hlc FROM entries ORDER BY key');
}

export function findEntry(database: Database, key: string): Entry | undefined {
  return database.selectRows<Entry>('SELECT key, value, hlc FROM entries WHERE key = ?', [key])[0];
}

export function upsertEntry(database: Database, { key, value, hlc }: Entry): void {
  database.runStatement('INSERT OR REPLACE INTO entries (key, value, hlc) VALUES (?, ?, ?)', [
    key,
    value,
    hlc,
  ]);
}

/** Records a local edit. An unchanged value is not rewritten, so it cannot overwrite the partner's edit. */
export function writeEntry({ database, clock }: EntryDependencies, key: string, value: unknown): void {
  const previousEntry = findEntry(database, key);
  const valueJson = JSON.stringify(value);
  if (previousEntry?.value === valueJson) return;
  upsertEntry(database, {
    key,
    value: valueJson,
    hlc: calculateNextHlc(previousEntry?.hlc, clock.getTimestampMs()),
  });
}

/** Like writeEntry, but refuses an edit that grows the table beyond MAX_ENTRY_TABLE_BYTES. */
export function writeEntryWithinLimit(
  dependencies: EntryDependencies,
  key: string,
  value: unknown,
): LimitedWriteResult {
  const entries = listEntries(dependencies.database);
  const newEntry = { key, value: JSON.stringify(value), hlc: dependencies.clock.getTimestampMs() };
  const newByteCount = measureEntryBytes([...entries.filter((entry) => entry.key !== key), newEntry]);
  if (newByteCount > MAX_ENTRY_TABLE_BYTES && newByteCount > measureEntryBytes(entries)) return 'tableFull';
  writeEntry(dependencies, key, value);
  return 'saved';
}
