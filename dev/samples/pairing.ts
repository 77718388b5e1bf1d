import { nicknamePreference } from '../../src/services/pairing/nicknamePreference';
import { savePairing, type PairingStorage } from '../../src/services/pairing/pairingLifecycle';
import { updatePartner } from '../../src/services/pairing/pairingRepository';
import { writePreference } from '../../src/services/preferences/preferenceRepository';
import { saveProfile } from '../../src/services/profile/profileRepository';
import { createStateMessage } from '../../src/services/sync/stateMessages';
import { deriveKeyAgreement, deriveKeyPair, KEY_BYTES } from '../../src/utils/sync/keyAgreement';
import { SAMPLE_PARTNER_DEVICE_ID } from './support/samplePartner';

/** The sponsor, Alex, has confirmed the comparison number; the partner's first message has not arrived. */
export async function seedUnconfirmedPairing(dependencies: PairingStorage): Promise<void> {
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
  const message = {
    ...createStateMessage(database, 'host'),
    deviceId: SAMPLE_PARTNER_DEVICE_ID,
    nickname: 'Sam',
  };
  updatePartner(database, message, clock.getTimestampMs());
}
