import type { Entry } from '../../utils/sync/entry';
import { calculateDigest, selectNewerEntries } from '../../utils/sync/mergeEntries';
import { MESSAGE_VERSION, type Side, type StateMessage } from '../../utils/sync/syncMessage';
import { listEntries, upsertEntry, type EntryDependencies } from '../checklist/entryRepository';
import type { Database } from '../device/database';
import { resetHouseholdClocks } from '../pairing/householdClocks';
import { nicknamePreference } from '../pairing/nicknamePreference';
import { readPairing, readPartner, updatePartner } from '../pairing/pairingRepository';
import { readPreference } from '../preferences/preferenceRepository';
import { requireProfile } from '../profile/profileRepository';

/** Until the host's first message, a joiner's household has hlc 0, even if it was entered after pairing. */
function prepareLocalEntries(database: Database, side: Side): Entry[] {
  if (side === 'joiner' && readPartner(database) === null) resetHouseholdClocks(database);
  return listEntries(database);
}

export function matchesPartnerDigest(database: Database, digest: string): boolean {
  return readPairing(database)?.partnerDigest === digest;
}

export function createStateMessage(database: Database, side: Side): StateMessage {
  const entries = prepareLocalEntries(database, side);
  const digest = calculateDigest(entries);
  return {
    type: 'state',
    sender: side,
    version: MESSAGE_VERSION,
    deviceId: requireProfile(database).deviceId,
    nickname: readPreference(database, nicknamePreference),
    digest,
    entries: matchesPartnerDigest(database, digest) ? [] : entries,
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
