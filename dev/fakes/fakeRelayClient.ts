import { pollEnvelopes } from '../../relay/src/pollEnvelopes';
import { RelayError, type RelayClient } from '../../src/services/device/relayClient';
import { createInMemoryEnvelopeStore, type InMemoryEnvelopeStore } from '../relay/inMemoryEnvelopeStore';

export type FakeRelayClient = RelayClient & {
  /** Two clients that share a store reach each other. Rows are stored under the unhashed pair id. */
  envelopeStore: InMemoryEnvelopeStore;
  /** While set, every request fails: with an HTTP `status`, or with a network error if it is omitted. */
  failure: { status?: number; retryAfterMs?: number } | null;
};

export function createFakeRelayClient(envelopeStore = createInMemoryEnvelopeStore()): FakeRelayClient {
  function throwIfFailing(signal: AbortSignal | undefined): void {
    if (signal?.aborted) throw new RelayError('FakeRelayClient: signal.aborted=true');
    if (relayClient.failure) throw new RelayError('FakeRelayClient: failure is set', relayClient.failure);
  }

  async function sendRequest<Result>(
    signal: AbortSignal | undefined,
    handleRequest: () => Promise<Result>,
  ): Promise<Result> {
    throwIfFailing(signal);
    const result = await handleRequest();
    throwIfFailing(signal);
    return result;
  }

  const relayClient: FakeRelayClient = {
    envelopeStore,
    failure: null,
    postEnvelope: (pairId, envelope, { shouldReplace = false, signal } = {}) =>
      sendRequest(signal, () => envelopeStore.insertEnvelope(pairId, envelope, shouldReplace)),
    fetchEnvelopes: (pairId, { afterSeq = 0, waitSeconds = 0, signal = new AbortController().signal } = {}) =>
      sendRequest(signal, () =>
        pollEnvelopes(envelopeStore, pairId, { afterSeq, waitMs: waitSeconds * 1000, signal }),
      ),
    deleteEnvelope: (pairId, seq, { signal } = {}) =>
      sendRequest(signal, () => envelopeStore.deleteEnvelope(pairId, seq)),
    deleteAllEnvelopes: (pairId, { signal } = {}) =>
      sendRequest(signal, () => envelopeStore.deleteAllEnvelopes(pairId)),
  };
  return relayClient;
}
