import type { Entry } from '../../utils/sync/entry';
import { selectNewerEntries, serializeTable } from '../../utils/sync/mergeEntries';
import { MESSAGE_VERSION, type Side, type StateMessage } from '../../utils/sync/syncMessage';
import { listEntries, upsertEntry, type EntryDependencies } from '../checklist/entryRepository';
import type { Dependencies } from '../dependencies';
import type { Database } from '../device/database';
import { resetHouseholdClocks } from '../pairing/householdClocks';
import { nicknamePreference } from '../pairing/nicknamePreference';
import { readPartner, updatePartner } from '../pairing/pairingRepository';
import { readPreference } from '../preferences/preferenceRepository';
import { requireProfile } from '../profile/profileRepository';

export type TableSnapshot = { entries: Entry[]; digest: string };
export type SnapshotDependencies = Pick<Dependencies, 'database' | 'hasher'>;

/** Until the host's first message, a joiner's household has hlc 0, even if it was entered after pairing. */
function prepareLocalEntries(database: Database, side: Side): Entry[] {
  if (side === 'joiner' && readPartner(database) === null) resetHouseholdClocks(database);
  return listEntries(database);
}

export async function readTableSnapshot(
  { database, hasher }: SnapshotDependencies,
  side: Side,
): Promise<TableSnapshot> {
  const entries = prepareLocalEntries(database, side);
  return { entries, digest: await hasher.hashText(serializeTable(entries)) };
}

/** Omits the entries of `snapshot` that are among `partnerEntries`, which the partner is known to hold. */
export function createStateMessage(
  database: Database,
  side: Side,
  snapshot: TableSnapshot,
  partnerEntries: readonly Entry[] = [],
): StateMessage {
  return {
    type: 'state',
    sender: side,
    version: MESSAGE_VERSION,
    deviceId: requireProfile(database).deviceId,
    nickname: readPreference(database, nicknamePreference),
    digest: snapshot.digest,
    entries: selectNewerEntries(partnerEntries, snapshot.entries),
  };
}

/** Merges the partner's `message` into the table of `side` in one transaction. Returns the changed entries. */
export function mergeStateMessage(
  { database, clock }: EntryDependencies,
  side: Side,
  message: StateMessage,
): Entry[] {
  return database.runTransaction(() => {
    const newerEntries = selectNewerEntries(prepareLocalEntries(database, side), message.entries);
    for (const entry of newerEntries) upsertEntry(database, entry);
    updatePartner(database, message, clock.getTimestampMs());
    return newerEntries;
  });
}
