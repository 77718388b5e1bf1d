import { randomUUID } from 'node:crypto';
import { startRelay } from '../../support/startRelay';
import {
  createEnvelope,
  deleteResource,
  fetchEnvelopes,
  fetchSeqs,
  interceptNextFetch,
  pollSeqs,
  postEnvelope,
  postSeqs,
  startWaitingPoll,
} from './relayRequests';

/** The behavior of the routes on any store. `openEnvelopeStore` returns an empty one. */
export function describeRelayContract(openEnvelopeStore) {
  let relay;
  let pairId;

  beforeEach(async () => {
    relay = await startRelay({ envelopeStore: await openEnvelopeStore() });
    pairId = randomUUID();
  });

  afterEach(async () => {
    await relay?.stopRelay();
    await relay?.envelopeStore.closeConnections();
  });

  describe('POST', () => {
    test('answers 201 for a new envelope', async () => {
      const response = await postEnvelope(relay, pairId, createEnvelope(1));

      expect(response.status).toBe(201);
    });

    test('answers 201 for an identical retry and stores it once', async () => {
      const envelope = createEnvelope(1);
      await postEnvelope(relay, pairId, envelope);

      const response = await postEnvelope(relay, pairId, envelope);

      expect(response.status).toBe(201);
      expect(await fetchSeqs(relay, pairId)).toEqual([1]);
    });

    test.each(['nonce', 'ciphertext'])('answers 409 if the seq holds another %s', async (field) => {
      const envelope = createEnvelope(1);
      await postEnvelope(relay, pairId, envelope);

      const response = await postEnvelope(relay, pairId, { ...envelope, [field]: createEnvelope(1)[field] });

      expect(response.status).toBe(409);
      expect(await fetchEnvelopes(relay, pairId)).toEqual([envelope]);
    });

    test('accepts one of four concurrent envelopes with the same seq', async () => {
      const responses = await Promise.all(
        Array.from({ length: 4 }, () => postEnvelope(relay, pairId, createEnvelope(1))),
      );

      expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    });

    test('accepts concurrent identical retries', async () => {
      const envelope = createEnvelope(1);

      const responses = await Promise.all(
        Array.from({ length: 4 }, () => postEnvelope(relay, pairId, envelope)),
      );

      expect(responses.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
    });

    test('deletes only the lower seqs with replace=true', async () => {
      await postSeqs(relay, pairId, [1, 2, 9]);

      await postEnvelope(relay, pairId, createEnvelope(5), { query: 'replace=true' });

      expect(await fetchSeqs(relay, pairId)).toEqual([5, 9]);
    });

    test('deletes nothing when a replacing envelope conflicts', async () => {
      await postSeqs(relay, pairId, [1, 2]);

      await postEnvelope(relay, pairId, createEnvelope(2), { query: 'replace=true' });

      expect(await fetchSeqs(relay, pairId)).toEqual([1, 2]);
    });

    test('stores the largest seq and ciphertext unchanged', async () => {
      const envelope = createEnvelope(2_147_483_647, 524_288);

      await postEnvelope(relay, pairId, envelope);

      expect(await fetchEnvelopes(relay, pairId)).toEqual([envelope]);
    });
  });

  describe('GET', () => {
    test('returns an empty list for an unknown address', async () => {
      expect(await fetchEnvelopes(relay, pairId)).toEqual([]);
    });

    test('orders envelopes by seq', async () => {
      await postSeqs(relay, pairId, [10, 2, 1]);

      expect(await fetchSeqs(relay, pairId)).toEqual([1, 2, 10]);
    });

    test('returns the first 20 of 21 envelopes', async () => {
      await postSeqs(
        relay,
        pairId,
        Array.from({ length: 21 }, (_, index) => 21 - index),
      );

      const seqs = await fetchSeqs(relay, pairId);

      expect(seqs).toHaveLength(20);
      expect(seqs).not.toContain(21);
    });

    test('returns only the seqs above `after`', async () => {
      await postSeqs(relay, pairId, [1, 2, 3]);

      expect(await fetchSeqs(relay, pairId, 'after=2')).toEqual([3]);
    });

    test('deletes only the seqs up to `after`', async () => {
      await postSeqs(relay, pairId, [1, 2, 3]);

      await fetchSeqs(relay, pairId, 'after=2');

      expect(await fetchSeqs(relay, pairId)).toEqual([3]);
    });

    test('ignores the letter case of a pairId', async () => {
      await postSeqs(relay, pairId.toUpperCase(), [1]);

      expect(await fetchSeqs(relay, pairId)).toEqual([1]);
    });
  });

  describe('long poll', () => {
    test('returns a stored envelope without waiting', async () => {
      await postSeqs(relay, pairId, [1]);

      expect(await pollSeqs(relay, pairId)).toEqual([1]);
    });

    test('returns an empty list after the wait', async () => {
      expect(await fetchSeqs(relay, pairId, 'wait=1')).toEqual([]);
    });

    test('wakes every poll of the address on a POST', async () => {
      const firstPoll = await startWaitingPoll(relay, pairId);
      const secondPoll = await startWaitingPoll(relay, pairId);

      await postSeqs(relay, pairId, [1]);

      expect([await firstPoll.seqs, await secondPoll.seqs]).toEqual([[1], [1]]);
    });

    test('wakes on a POST that arrives during its query', async () => {
      interceptNextFetch(relay.envelopeStore, () => postSeqs(relay, pairId, [1]));

      expect(await pollSeqs(relay, pairId)).toEqual([1]);
    });

    test('keeps waiting after a POST of an acknowledged seq', async () => {
      const poll = await startWaitingPoll(relay, pairId, 1);

      await postSeqs(relay, pairId, [1, 2]);

      expect(await poll.seqs).toEqual([2]);
    });
  });

  describe('DELETE', () => {
    test('deletes one envelope', async () => {
      await postSeqs(relay, pairId, [1, 2, 3]);

      await deleteResource(relay, `/pairs/${pairId}/envelopes/2`);

      expect(await fetchSeqs(relay, pairId)).toEqual([1, 3]);
    });

    test('deletes every envelope of an address', async () => {
      await postSeqs(relay, pairId, [1, 2]);

      await deleteResource(relay, `/pairs/${pairId}`);

      expect(await fetchSeqs(relay, pairId)).toEqual([]);
    });

    test.each([
      ['address', ''],
      ['envelope', '/envelopes/1'],
    ])('answers 204 for an absent %s', async (_resource, pathSuffix) => {
      const response = await deleteResource(relay, `/pairs/${pairId}${pathSuffix}`);

      expect(response.status).toBe(204);
    });
  });

  test.each([
    [
      'a replacing POST',
      (otherId) => postEnvelope(relay, otherId, createEnvelope(2), { query: 'replace=true' }),
    ],
    ['an acknowledging GET', (otherId) => fetchSeqs(relay, otherId, 'after=2')],
    ['an envelope DELETE', (otherId) => deleteResource(relay, `/pairs/${otherId}/envelopes/1`)],
    ['an address DELETE', (otherId) => deleteResource(relay, `/pairs/${otherId}`)],
  ])('keeps an envelope after %s at another address', async (_description, sendRequest) => {
    await postSeqs(relay, pairId, [1]);

    await sendRequest(randomUUID());

    expect(await fetchSeqs(relay, pairId)).toEqual([1]);
  });

  describe('pruning', () => {
    const ONE_HOUR_MS = 3_600_000;

    beforeEach(async () => {
      await postEnvelope(relay, pairId, createEnvelope(1, 20_000));
      await postEnvelope(relay, pairId, createEnvelope(2, 30_000));
      await postEnvelope(relay, pairId, createEnvelope(3, 10_000));
    });

    test('deletes and counts the envelopes created before minCreatedAt', async () => {
      const minCreatedAt = new Date(Date.now() + ONE_HOUR_MS);

      const deletedCount = await relay.envelopeStore.pruneEnvelopes({
        minCreatedAt,
        maxStorageBytes: 2 ** 40,
      });

      expect(deletedCount).toBe(3);
      expect(await fetchSeqs(relay, pairId)).toEqual([]);
    });

    test.each([
      [60_768, [1, 2, 3]],
      [60_767, [1, 3]],
      [30_000, [3]],
    ])(
      'evicts the largest envelopes until maxStorageBytes=%d holds',
      async (maxStorageBytes, expectedSeqs) => {
        const minCreatedAt = new Date(Date.now() - ONE_HOUR_MS);

        await relay.envelopeStore.pruneEnvelopes({ minCreatedAt, maxStorageBytes });

        expect(await fetchSeqs(relay, pairId)).toEqual(expectedSeqs);
      },
    );
  });

  test('reports its health', async () => {
    const response = await fetch(`${relay.url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });
}
