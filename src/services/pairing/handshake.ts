import { fromByteArray, toByteArray } from 'base64-js';
import { PAIRING_CODE_LIFETIME_MS } from '../../config/syncLimits';
import {
  deriveCommitment,
  deriveHandshakePairIds,
  deriveKeyAgreement,
  deriveKeyPair,
  KEY_BYTES,
  matchesCommitment,
  type KeyAgreement,
} from '../../utils/sync/keyAgreement';
import { encodePairingCode, PAIRING_CODE_LENGTH } from '../../utils/sync/pairingCode';
import { NONCE_BYTES, type Envelope } from '../../utils/sync/wireSchema';
import { RelayError } from '../device/relayClient';
import { runWithTimeout, throwIfAborted } from '../sync/cancellation';
import { longPollEnvelopes, retryWithBackoff, type RelayDependencies } from '../sync/relayRequests';

export type HandshakeFailure = 'relayUnavailable' | 'unknownCode' | 'usedCode' | 'expired' | 'invalidKey';
export type HandshakeResult = KeyAgreement | { failure: HandshakeFailure };
export type Invitation = { code: string; expiresAtMs: number };

const COMMITMENT_SEQ = 1;
const JOINER_KEY_SEQ = 1;
const HOST_KEY_SEQ = 2;

/** A handshake envelope is not encrypted, so its nonce is unused. */
function createPublicEnvelope(seq: number, publicBytes: Uint8Array): Envelope {
  return { seq, nonce: fromByteArray(new Uint8Array(NONCE_BYTES)), ciphertext: fromByteArray(publicBytes) };
}

async function waitForPublicKey(
  dependencies: RelayDependencies,
  pairId: string,
  { seq, signal }: { seq: number; signal: AbortSignal },
): Promise<Uint8Array> {
  while (true) {
    const [envelope] = await retryWithBackoff(
      dependencies,
      () => longPollEnvelopes(dependencies, pairId, { afterSeq: seq - 1, signal }),
      { signal },
    );
    if (envelope) return toByteArray(envelope.ciphertext);
  }
}

function postPublicKey(
  dependencies: RelayDependencies,
  pairId: string,
  { seq, publicKey, signal }: { seq: number; publicKey: Uint8Array; signal: AbortSignal },
): Promise<'stored' | 'conflict'> {
  const envelope = createPublicEnvelope(seq, publicKey);
  return retryWithBackoff(
    dependencies,
    () => dependencies.relayClient.postEnvelope(pairId, envelope, { signal }),
    { signal },
  );
}

/** Limits `exchangeKeys` to the lifetime of a code. Rejects if `cancelSignal` aborts. */
function runHandshake(
  cancelSignal: AbortSignal,
  exchangeKeys: (signal: AbortSignal) => Promise<HandshakeResult>,
): Promise<HandshakeResult> {
  return runWithTimeout(PAIRING_CODE_LIFETIME_MS, cancelSignal, async (signal) => {
    try {
      return await exchangeKeys(signal);
    } catch (error) {
      throwIfAborted(cancelSignal);
      if (signal.aborted) return { failure: 'expired' };
      if (error instanceof RelayError) return { failure: 'relayUnavailable' };
      throw error;
    }
  });
}

/**
 * Publishes a commitment under a new code and accepts one joiner key. The temporary addresses are deleted
 * when `cancelSignal` aborts, so abort it after a failure and after the partner's first message too.
 */
export function hostHandshake(
  dependencies: RelayDependencies,
  onInvitation: (invitation: Invitation) => void,
  cancelSignal: AbortSignal,
): Promise<HandshakeResult> {
  const { clock, randomSource, relayClient } = dependencies;
  const code = encodePairingCode(randomSource.getRandomBytes(PAIRING_CODE_LENGTH));
  const expiresAtMs = clock.getTimestampMs() + PAIRING_CODE_LIFETIME_MS;
  const pairIds = deriveHandshakePairIds(code);
  cancelSignal.addEventListener('abort', () => {
    // A failure is ignored: these envelopes hold only public values, and the relay expires them.
    void Promise.allSettled(Object.values(pairIds).map((pairId) => relayClient.deleteAllEnvelopes(pairId)));
  });

  return runHandshake(cancelSignal, async (signal) => {
    const keyPair = deriveKeyPair(randomSource.getRandomBytes(KEY_BYTES));
    const { publicKey } = keyPair;
    const commitmentEnvelope = createPublicEnvelope(COMMITMENT_SEQ, deriveCommitment(publicKey));
    const postResult = await relayClient.postEnvelope(pairIds.host, commitmentEnvelope, { signal });
    if (postResult === 'conflict') return { failure: 'usedCode' };
    onInvitation({ code, expiresAtMs });

    const joinerPublicKey = await waitForPublicKey(dependencies, pairIds.joiner, {
      seq: JOINER_KEY_SEQ,
      signal,
    });
    // The timeout does not fire while the app is suspended.
    if (clock.getTimestampMs() >= expiresAtMs) return { failure: 'expired' };
    if (joinerPublicKey.length !== KEY_BYTES) return { failure: 'invalidKey' };
    await postPublicKey(dependencies, pairIds.host, { seq: HOST_KEY_SEQ, publicKey, signal });
    return deriveKeyAgreement('host', keyPair, joinerPublicKey);
  });
}

export function joinHandshake(
  dependencies: RelayDependencies,
  code: string,
  cancelSignal: AbortSignal,
): Promise<HandshakeResult> {
  const { randomSource, relayClient } = dependencies;
  const pairIds = deriveHandshakePairIds(code);

  return runHandshake(cancelSignal, async (signal) => {
    const hostEnvelopes = await relayClient.fetchEnvelopes(pairIds.host, { signal });
    if (hostEnvelopes.some(({ seq }) => seq === HOST_KEY_SEQ)) return { failure: 'usedCode' };
    const commitmentEnvelope = hostEnvelopes.find(({ seq }) => seq === COMMITMENT_SEQ);
    if (!commitmentEnvelope) return { failure: 'unknownCode' };

    const keyPair = deriveKeyPair(randomSource.getRandomBytes(KEY_BYTES));
    const { publicKey } = keyPair;
    const postResult = await postPublicKey(dependencies, pairIds.joiner, {
      seq: JOINER_KEY_SEQ,
      publicKey,
      signal,
    });
    if (postResult === 'conflict') return { failure: 'usedCode' };

    const hostPublicKey = await waitForPublicKey(dependencies, pairIds.host, { seq: HOST_KEY_SEQ, signal });
    const commitment = toByteArray(commitmentEnvelope.ciphertext);
    const isValidKey = hostPublicKey.length === KEY_BYTES && matchesCommitment(hostPublicKey, commitment);
    return isValidKey ? deriveKeyAgreement('joiner', keyPair, hostPublicKey) : { failure: 'invalidKey' };
  });
}
