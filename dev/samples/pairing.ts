import { saveTaskNotes } from '../../src/services/checklist/checklistRepository';
import { nicknamePreference } from '../../src/services/pairing/nicknamePreference';
import { savePairing, type PairingStorage } from '../../src/services/pairing/pairingLifecycle';
import {
  replacePairingWithNotice,
  updatePartner,
  updatePartnerVersion,
} from '../../src/services/pairing/pairingRepository';
import { deletePairingSecret } from '../../src/services/pairing/secretRepository';
import { writePreference } from '../../src/services/preferences/preferenceRepository';
import { saveProfile } from '../../src/services/profile/profileRepository';
import { createStateMessage, readTableSnapshot } from '../../src/services/sync/stateMessages';
import { MILLISECONDS_PER_DAY } from '../../src/utils/calendar/isoDate';
import { deriveKeyAgreement, deriveKeyPair, KEY_BYTES } from '../../src/utils/sync/keyAgreement';
import { MESSAGE_VERSION } from '../../src/utils/sync/syncMessage';
import { tweetnaclHasher } from '../fakes/tweetnaclHasher';
import { SAMPLE_PARTNER_DEVICE_ID } from './support/samplePartner';

/** The sponsor, Alex, has confirmed the comparison number; the partner's first message has not arrived. */
async function seedUnconfirmedPairing(dependencies: PairingStorage): Promise<void> {
  const { database, randomSource } = dependencies;
  const keyPair = deriveKeyPair(randomSource.getRandomBytes(KEY_BYTES));
  saveProfile(dependencies, { role: 'primary' });
  writePreference(database, nicknamePreference, 'Alex');
  await savePairing(
    dependencies,
    deriveKeyAgreement('host', keyPair, randomSource.getRandomBytes(KEY_BYTES)).secret,
  );
}

/** Pairs the household that another sample has seeded with Sam, whose phone has the same table. */
export async function seedPartner(dependencies: PairingStorage): Promise<void> {
  const { clock, database } = dependencies;
  await seedUnconfirmedPairing(dependencies);
  const snapshot = await readTableSnapshot({ database, hasher: tweetnaclHasher }, 'host');
  const message = {
    ...createStateMessage(database, 'host', snapshot),
    deviceId: SAMPLE_PARTNER_DEVICE_ID,
    nickname: 'Sam',
  };
  updatePartner(database, message, clock.getTimestampMs());
}

// Each of the remaining samples follows seedPartner.

export function seedUndeliveredNote(dependencies: PairingStorage): void {
  saveTaskNotes(dependencies, { taskId: 'contact-unit-sponsor', notes: 'Ask about the dog' });
}

export function seedInactivePartner({ clock, database }: PairingStorage): void {
  const lastSyncAt = new Date(clock.getTimestampMs() - 20 * MILLISECONDS_PER_DAY).toISOString();
  database.runStatement('UPDATE pairing SET last_sync_at = ?', [lastSyncAt]);
}

export function seedNewerPartnerApp({ database }: PairingStorage): void {
  updatePartnerVersion(database, MESSAGE_VERSION + 1);
}

export function seedPartnerUnpaired({ database }: PairingStorage): void {
  replacePairingWithNotice(database, 'partnerUnpaired');
}

export function seedMissingSecret({ secretStore }: PairingStorage): Promise<void> {
  return deletePairingSecret(secretStore);
}
