import { strToU8 } from 'fflate';

/** One last-writer-wins record. `value` is JSON text; `hlc` is the entry's hybrid logical clock. */
export type Entry = { key: string; value: string; hlc: number };

/** The result exceeds `previousHlc`, so an edit beats the value it replaces whatever the wall clock says. */
export function calculateNextHlc(previousHlc: number | undefined, timestampMs: number): number {
  return Math.max(timestampMs, (previousHlc ?? 0) + 1);
}

/** Returns the UTF-8 size of `entries` as serialized in a sync message. */
export function measureEntryBytes(entries: readonly Entry[]): number {
  return strToU8(JSON.stringify(entries)).length;
}
