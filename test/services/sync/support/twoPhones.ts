import { createFakeRelayClient } from '../../../../dev/fakes/fakeRelayClient';
import { createInMemoryEnvelopeStore } from '../../../../dev/relay/inMemoryEnvelopeStore';
import { readPairing } from '../../../../src/services/pairing/pairingRepository';
import { encryptEnvelope } from '../../../../src/utils/sync/envelopeEncryption';
import { getSyncStatus } from '../../../../src/utils/sync/syncStatus';
import { createTestPhone, JOINER_SECRET, pairPhones } from '../../../support/testPhone';

/** Long enough for a message and its acknowledgement, and shorter than the first retry delay. */
export async function runSyncCycle() {
  await jest.advanceTimersByTimeAsync(500);
}

/** Installs fresh fake timers, which also discards the timers of the previous test's phones. */
export async function createTwoPhones() {
  jest.useRealTimers();
  const envelopeStore = createInMemoryEnvelopeStore();
  const host = await createTestPhone('Alex', createFakeRelayClient(envelopeStore));
  const joiner = await createTestPhone('Sam', createFakeRelayClient(envelopeStore));
  jest.useFakeTimers();
  return { host, joiner, envelopeStore };
}

export async function createPairedPhones() {
  const phones = await createTwoPhones();
  await pairPhones(phones.host, phones.joiner);
  await runSyncCycle();
  return phones;
}

export function readSyncStatus({ database, syncController, clock }) {
  return getSyncStatus(readPairing(database), syncController.getSyncState(), clock.getTimestampMs());
}

export async function deliverToHost(envelopeStore, message, secret = JOINER_SECRET) {
  const envelope = encryptEnvelope(message, { secret, seq: 100, nonce: new Uint8Array(24) });
  await envelopeStore.insertEnvelope(JOINER_SECRET.sendPairId, envelope, false);
  await runSyncCycle();
}
