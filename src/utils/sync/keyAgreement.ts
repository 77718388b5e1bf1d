import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import nacl from 'tweetnacl';
import type { Side } from './syncMessage';

export type PairingSecret = { sharedKey: string; side: Side; sendPairId: string; receivePairId: string };
/** `comparisonNumber` has six digits. It is equal on both phones unless a public key was replaced. */
export type KeyAgreement = { secret: PairingSecret; comparisonNumber: string };
/** Each relay address is named after the side that writes to it. */
type PairIds = Record<Side, string>;

export const KEY_BYTES = 32;
const UUID_BYTES = 16;
const COMPARISON_DIGIT_COUNT = 6;

function deriveBytes(label: 'code' | 'commit' | 'keys' | 'compare', bytes: Uint8Array): Uint8Array {
  return nacl.hash(Uint8Array.from([...strToU8(`teamup/v1/${label}`), 0, ...bytes]));
}

function formatUuid(bytes: Uint8Array): string {
  const hexText = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hexText.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function formatPairIds(bytes: Uint8Array): PairIds {
  return {
    host: formatUuid(bytes.subarray(0, UUID_BYTES)),
    joiner: formatUuid(bytes.subarray(UUID_BYTES, 2 * UUID_BYTES)),
  };
}

/** Returns the X25519 key pair of `secretKey`, which is KEY_BYTES random bytes. */
export function deriveKeyPair(secretKey: Uint8Array): nacl.BoxKeyPair {
  return nacl.box.keyPair.fromSecretKey(secretKey);
}

/** Returns the temporary relay addresses of the handshake that `code` locates. */
export function deriveHandshakePairIds(code: string): PairIds {
  return formatPairIds(deriveBytes('code', strToU8(code)));
}

export function deriveCommitment(hostPublicKey: Uint8Array): Uint8Array {
  return deriveBytes('commit', hostPublicKey);
}

export function matchesCommitment(hostPublicKey: Uint8Array, commitment: Uint8Array): boolean {
  return nacl.verify(deriveCommitment(hostPublicKey), commitment);
}

export function deriveKeyAgreement(
  side: Side,
  keyPair: nacl.BoxKeyPair,
  partnerPublicKey: Uint8Array,
): KeyAgreement {
  const isHost = side === 'host';
  const material = Uint8Array.from([
    ...nacl.box.before(partnerPublicKey, keyPair.secretKey),
    ...(isHost ? keyPair.publicKey : partnerPublicKey),
    ...(isHost ? partnerPublicKey : keyPair.publicKey),
  ]);
  const keyBytes = deriveBytes('keys', material);
  const pairIds = formatPairIds(keyBytes.subarray(KEY_BYTES));
  const comparisonValue = new DataView(deriveBytes('compare', material).buffer).getUint32(0);
  return {
    secret: {
      sharedKey: fromByteArray(keyBytes.subarray(0, KEY_BYTES)),
      side,
      sendPairId: pairIds[side],
      receivePairId: isHost ? pairIds.joiner : pairIds.host,
    },
    comparisonNumber: String(comparisonValue % 10 ** COMPARISON_DIGIT_COUNT).padStart(
      COMPARISON_DIGIT_COUNT,
      '0',
    ),
  };
}
