/**
 * A pairing is a row in SQLite and a secret in the secure store, which share no transaction. The secret is
 * written first and deleted last, so reconcilePairing can finish an operation that a crash interrupted.
 * These functions must not run concurrently.
 */
import { encryptEnvelope } from '../../utils/sync/envelopeEncryption';
import type { PairingSecret } from '../../utils/sync/keyAgreement';
import { MAX_SEQ, NONCE_BYTES } from '../../utils/sync/wireSchema';
import type { Dependencies } from '../dependencies';
import type { RelayClient } from '../device/relayClient';
import { advanceHouseholdClocks } from './householdClocks';
import {
  deletePairing,
  deleteUnpairNotice,
  insertPairing,
  readPairing,
  replacePairingWithNotice,
} from './pairingRepository';
import {
  addPendingUnpair,
  deletePairingSecret,
  readPairingSecret,
  writePairingSecret,
  type PendingUnpair,
} from './secretRepository';

export type PairingStorage = Pick<Dependencies, 'clock' | 'database' | 'randomSource' | 'secretStore'>;

export async function enqueueUnpairMessage(
  { randomSource, secretStore }: PairingStorage,
  secret: PairingSecret,
): Promise<void> {
  const { side, sendPairId, receivePairId } = secret;
  const nonce = randomSource.getRandomBytes(NONCE_BYTES);
  const envelope = encryptEnvelope({ type: 'unpair', sender: side }, { secret, seq: MAX_SEQ, nonce });
  await addPendingUnpair(secretStore, { sendPairId, receivePairId, envelope });
}

/** Replaces the stored secret, if any, with a PendingUnpair. It does not access the database. */
export async function revokePairingSecret(storage: PairingStorage): Promise<void> {
  const secret = await readPairingSecret(storage.secretStore);
  if (!secret) return;
  await enqueueUnpairMessage(storage, secret);
  await deletePairingSecret(storage.secretStore);
}

export async function endPairing(storage: PairingStorage): Promise<void> {
  deletePairing(storage.database);
  await revokePairingSecret(storage);
}

/** Ends any previous pairing first. */
export async function savePairing(storage: PairingStorage, secret: PairingSecret): Promise<void> {
  const { clock, database, secretStore } = storage;
  await endPairing(storage);
  await writePairingSecret(secretStore, secret);
  database.runTransaction(() => {
    insertPairing(database, clock.getTimestampMs());
    deleteUnpairNotice(database);
    if (secret.side === 'host') advanceHouseholdClocks(storage);
  });
}

/** Handles the partner's `unpair` message. */
export async function acceptUnpair(
  { database, secretStore }: PairingStorage,
  { sendPairId, receivePairId }: PairingSecret,
): Promise<void> {
  replacePairingWithNotice(database, 'partnerUnpaired');
  await addPendingUnpair(secretStore, { sendPairId, receivePairId, envelope: null });
  await deletePairingSecret(secretStore);
}

/**
 * Returns the secret if both the row and the secret exist, and otherwise removes the one that does.
 * If either cannot be read, it rejects and changes nothing.
 */
export async function reconcilePairing(storage: PairingStorage): Promise<PairingSecret | null> {
  const secret = await readPairingSecret(storage.secretStore);
  const hasRow = readPairing(storage.database) !== null;
  if (secret && hasRow) return secret;
  if (secret) await revokePairingSecret(storage);
  if (hasRow) replacePairingWithNotice(storage.database, 'secretMissing');
  return null;
}

/** Idempotent, so it can be repeated after a failure at any request. */
export async function deliverUnpair(
  relayClient: RelayClient,
  { sendPairId, receivePairId, envelope }: PendingUnpair,
  signal: AbortSignal,
): Promise<void> {
  if (envelope) await relayClient.postEnvelope(sendPairId, envelope, { shouldReplace: true, signal });
  else await relayClient.deleteAllEnvelopes(sendPairId, { signal });
  await relayClient.deleteAllEnvelopes(receivePairId, { signal });
}
