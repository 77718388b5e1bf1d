import type { PairingSecret } from '../../utils/sync/keyAgreement';
import type { Envelope } from '../../utils/sync/wireSchema';
import type { SecretStore } from '../device/secretStore';

/**
 * The relay requests that remain after a pairing has ended. It holds no key. `envelope` is the encrypted
 * `unpair` message, or null if the partner ended the pairing.
 */
export type PendingUnpair = { sendPairId: string; receivePairId: string; envelope: Envelope | null };

const PAIRING_SECRET_KEY = 'pairingSecret';
const PENDING_UNPAIRS_KEY = 'pendingUnpairs';

export async function readPairingSecret(secretStore: SecretStore): Promise<PairingSecret | null> {
  const secretJson = await secretStore.readSecret(PAIRING_SECRET_KEY);
  return secretJson === null ? null : (JSON.parse(secretJson) as PairingSecret);
}

export function writePairingSecret(secretStore: SecretStore, secret: PairingSecret): Promise<void> {
  return secretStore.writeSecret(PAIRING_SECRET_KEY, JSON.stringify(secret));
}

export function deletePairingSecret(secretStore: SecretStore): Promise<void> {
  return secretStore.deleteSecret(PAIRING_SECRET_KEY);
}

export async function listPendingUnpairs(secretStore: SecretStore): Promise<PendingUnpair[]> {
  return JSON.parse((await secretStore.readSecret(PENDING_UNPAIRS_KEY)) ?? '[]') as PendingUnpair[];
}

export async function addPendingUnpair(
  secretStore: SecretStore,
  pendingUnpair: PendingUnpair,
): Promise<void> {
  const pendingUnpairs = await listPendingUnpairs(secretStore);
  if (pendingUnpairs.some(({ sendPairId }) => sendPairId === pendingUnpair.sendPairId)) return;
  await secretStore.writeSecret(PENDING_UNPAIRS_KEY, JSON.stringify([...pendingUnpairs, pendingUnpair]));
}

export async function deletePendingUnpair(secretStore: SecretStore, sendPairId: string): Promise<void> {
  const pendingUnpairs = await listPendingUnpairs(secretStore);
  const remainingUnpairs = pendingUnpairs.filter((pendingUnpair) => pendingUnpair.sendPairId !== sendPairId);
  if (remainingUnpairs.length === 0) await secretStore.deleteSecret(PENDING_UNPAIRS_KEY);
  else await secretStore.writeSecret(PENDING_UNPAIRS_KEY, JSON.stringify(remainingUnpairs));
}
