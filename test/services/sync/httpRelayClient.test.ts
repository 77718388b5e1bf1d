import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpRelayClient } from '../../../src/services/sync/httpRelayClient';
import { startRelay } from '../../support/startRelay';

const PAIR_ID = '00000000-0000-0000-0000-000000000001';
const ENVELOPE = { seq: 1, nonce: 'A'.repeat(32), ciphertext: 'AAAA' };

describe('with the relay', () => {
  let relay;
  const relayClient = createHttpRelayClient(() => relay.url);

  beforeEach(async () => {
    relay = await startRelay();
    await relayClient.postEnvelope(PAIR_ID, ENVELOPE);
  });
  afterEach(() => relay.stopRelay());

  test('fetches a posted envelope', async () => {
    expect(await relayClient.fetchEnvelopes(PAIR_ID)).toEqual([ENVELOPE]);
  });

  test('reports other bytes at the same seq as a conflict', async () => {
    expect(await relayClient.postEnvelope(PAIR_ID, { ...ENVELOPE, ciphertext: 'BBBB' })).toBe('conflict');
  });

  test('replaces lower seqs', async () => {
    await relayClient.postEnvelope(PAIR_ID, { ...ENVELOPE, seq: 2 }, { shouldReplace: true });

    expect(await relayClient.fetchEnvelopes(PAIR_ID)).toEqual([{ ...ENVELOPE, seq: 2 }]);
  });

  test('deletes one envelope', async () => {
    await relayClient.deleteEnvelope(PAIR_ID, 1);

    expect(relay.envelopeStore.listRows()).toEqual([]);
  });

  test('deletes an address', async () => {
    await relayClient.deleteAllEnvelopes(PAIR_ID);

    expect(relay.envelopeStore.listRows()).toEqual([]);
  });
});

describe('with a failing server', () => {
  let server;
  const relayClient = createHttpRelayClient(() => `http://127.0.0.1:${server.address().port}`);

  async function startServer(handleRequest) {
    server = createServer(handleRequest).listen(0, '127.0.0.1');
    await once(server, 'listening');
  }

  afterEach(() => {
    jest.useRealTimers();
    server.close().closeAllConnections();
  });

  test.each([
    ['a Wi-Fi sign-in page', '<html>Sign in</html>'],
    ['an envelope with a short nonce', JSON.stringify([{ ...ENVELOPE, nonce: 'AAAA' }])],
  ])('treats %s as retryable', async (_description, bodyText) => {
    await startServer((_request, response) => response.end(bodyText));

    await expect(relayClient.fetchEnvelopes(PAIR_ID)).rejects.toMatchObject({ isRetryable: true });
  });

  test('does not take status 200 as a stored envelope', async () => {
    await startServer((_request, response) => response.end('<html>Sign in</html>'));

    await expect(relayClient.postEnvelope(PAIR_ID, ENVELOPE)).rejects.toMatchObject({ isRetryable: true });
  });

  test('treats status 403 as not retryable', async () => {
    await startServer((_request, response) => response.writeHead(403).end());

    await expect(relayClient.fetchEnvelopes(PAIR_ID)).rejects.toMatchObject({ isRetryable: false });
  });

  test.each([
    ['17', 17_000],
    ['Sat, 09 Jan 2027 10:02:00 GMT', 120_000],
    ['soon', 0],
  ])('reads Retry-After: %s as %i ms', async (headerValue, retryAfterMs) => {
    const headers = { 'Retry-After': headerValue, Date: 'Sat, 09 Jan 2027 10:00:00 GMT' };
    await startServer((_request, response) => response.writeHead(503, headers).end());

    await expect(relayClient.fetchEnvelopes(PAIR_ID)).rejects.toMatchObject({ retryAfterMs });
  });

  test('abandons a request after 35 seconds', async () => {
    await startServer(() => jest.advanceTimersByTime(35_000));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

    await expect(relayClient.fetchEnvelopes(PAIR_ID)).rejects.toMatchObject({ isRetryable: true });
  });
});
