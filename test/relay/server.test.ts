import { createInMemoryEnvelopeStore } from '../../dev/relay/inMemoryEnvelopeStore';
import { createRelayServer } from '../../relay/src/createRelayServer';
import { startRelay } from '../support/startRelay';
import {
  createEnvelope,
  deleteResource,
  fetchSeqs,
  interceptNextFetch,
  postEnvelope,
  postSeqs,
  startWaitingPoll,
} from './support/relayRequests';
import { waitUntil } from './support/waitUntil';

const PAIR_ID = 'c0ffee00-1234-f678-0abc-def012345678';
const ENVELOPES_PATH = `/pairs/${PAIR_ID}/envelopes`;

let relay;

afterEach(() => relay?.stopRelay());

describe('validation', () => {
  beforeEach(async () => {
    relay = await startRelay();
  });

  test.each([
    [{ seq: 0 }, 'seq: expected an integer from 1 to 2147483647'],
    [{ seq: 2 ** 31 }, 'seq: expected an integer from 1 to 2147483647'],
    [{ seq: 1.5 }, 'seq: expected an integer from 1 to 2147483647'],
    [{ seq: '1' }, 'seq: expected an integer from 1 to 2147483647'],
    [{ nonce: Buffer.alloc(23).toString('base64') }, 'nonce: expected 24 bytes'],
    [{ nonce: undefined }, 'nonce: expected an object with seq, nonce and ciphertext'],
    [{ ciphertext: 'AAA' }, 'ciphertext: expected padded base64'],
    [{ ciphertext: 'A=AA' }, 'ciphertext: expected padded base64'],
    [{ ciphertext: '-_-_' }, 'ciphertext: expected padded base64'],
    [{ ciphertext: 'AA A' }, 'ciphertext: expected padded base64'],
    [{ ciphertext: 'AA"A' }, 'ciphertext: expected padded base64'],
    [{ ciphertext: '' }, 'ciphertext: expected padded base64'],
  ])('answers 400 for an envelope with %p', async (fields, message) => {
    const response = await postEnvelope(relay, PAIR_ID, { ...createEnvelope(1), ...fields });

    expect([response.status, (await response.json()).message]).toEqual([400, message]);
  });

  test.each([
    ['GET', '/pairs/abc/envelopes', 'pairId: expected a UUID'],
    ['POST', '/pairs/abc/envelopes', 'pairId: expected a UUID'],
    ['DELETE', '/pairs/abc', 'pairId: expected a UUID'],
    ['DELETE', `${ENVELOPES_PATH}/0`, 'seq: expected an integer from 1 to 2147483647'],
    ['GET', `${ENVELOPES_PATH}?after=-1`, 'after: expected an integer from 0 to 2147483647'],
    ['GET', `${ENVELOPES_PATH}?after=1&after=2`, 'after: expected an integer from 0 to 2147483647'],
    ['GET', `${ENVELOPES_PATH}?wait=26`, 'wait: expected an integer from 0 to 25'],
    ['POST', `${ENVELOPES_PATH}?replace=yes`, 'replace: expected true or false'],
    ['POST', ENVELOPES_PATH, 'body: expected an object with seq, nonce and ciphertext'],
  ])('answers 400 for %s %s', async (method, path, message) => {
    const response = await fetch(relay.url + path, { method });

    expect([response.status, (await response.json()).message]).toEqual([400, message]);
  });

  test('answers 400 for a body that is not JSON', async () => {
    const headers = { 'content-type': 'application/json' };

    const response = await fetch(relay.url + ENVELOPES_PATH, { method: 'POST', headers, body: '{"seq":' });

    expect(response.status).toBe(400);
  });

  test('takes no field from a __proto__ key in the body', async () => {
    const response = await postEnvelope(relay, PAIR_ID, { ['__proto__']: createEnvelope(1) });

    expect(response.status).toBe(400);
  });

  test.each([524_289, 2_000_000])('answers 413 for a ciphertext of %d bytes', async (byteCount) => {
    const response = await relay.server.inject().post(ENVELOPES_PATH).body(createEnvelope(1, byteCount));

    expect(response.statusCode).toBe(413);
  });

  test('accepts a pairId without UUID version bits', async () => {
    const response = await postEnvelope(relay, PAIR_ID, createEnvelope(1));

    expect(response.status).toBe(201);
  });

  test('forbids caching of envelopes', async () => {
    const response = await fetch(relay.url + ENVELOPES_PATH);

    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  test('deletes nothing on a HEAD request', async () => {
    await postSeqs(relay, PAIR_ID, [1]);

    await fetch(`${relay.url}${ENVELOPES_PATH}?after=1`, { method: 'HEAD' });

    expect(await fetchSeqs(relay, PAIR_ID)).toEqual([1]);
  });
});

describe.each([
  ['request', { requestsPerMinute: 1, postedBytesPerMinute: 1_000_000 }],
  ['posted byte', { requestsPerMinute: 1000, postedBytesPerMinute: 2000 }],
])('a %s limit that admits one POST', (_limitName, rateLimits) => {
  const envelope = createEnvelope(1, 1000);

  afterEach(() => jest.restoreAllMocks());

  /** Injects the request in process; no socket is opened. */
  function injectPost(remoteAddress, headers = {}) {
    return relay.server.inject({
      method: 'POST',
      url: ENVELOPES_PATH,
      body: envelope,
      remoteAddress,
      headers,
    });
  }

  test('refuses the second with 429 and Retry-After', async () => {
    relay = await startRelay({ rateLimits });
    const dateNow = jest.spyOn(Date, 'now').mockReturnValue(1_000_000);
    await injectPost('192.0.2.1');
    dateNow.mockReturnValue(1_015_000);

    const response = await injectPost('192.0.2.1');

    expect([response.statusCode, response.headers['retry-after']]).toEqual([429, '45']);
  });

  test('admits another after a minute', async () => {
    relay = await startRelay({ rateLimits });
    await injectPost('192.0.2.1');
    const nextMinuteMs = Date.now() + 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(nextMinuteMs);

    expect((await injectPost('192.0.2.1')).statusCode).toBe(201);
  });

  test.each([
    ['192.0.2.1', '192.0.2.2', 201],
    ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
    ['2001:db8:0:1::1', '2001:db8:0:2::1', 201],
  ])('after %s, answers %s with %d', async (firstAddress, secondAddress, expectedStatus) => {
    relay = await startRelay({ rateLimits });
    await injectPost(firstAddress);

    expect((await injectPost(secondAddress)).statusCode).toBe(expectedStatus);
  });

  test.each([
    ['ignores', undefined, 429],
    ['ignores', ['198.51.100.9'], 429],
    ['uses', ['198.51.100.0/24'], 201],
  ])(
    '%s X-Forwarded-For from 198.51.100.1 with trustedProxies=%p',
    async (_verb, trustedProxies, expectedStatus) => {
      relay = await startRelay({ rateLimits, trustedProxies });
      await injectPost('198.51.100.1', { 'x-forwarded-for': '192.0.2.1' });

      const response = await injectPost('198.51.100.1', { 'x-forwarded-for': '192.0.2.2' });

      expect(response.statusCode).toBe(expectedStatus);
    },
  );
});

describe('logs', () => {
  const envelope = createEnvelope(1);
  let logLines;

  beforeEach(async () => {
    logLines = [];
    relay = await startRelay({ logger: { stream: { write: (line) => logLines.push(line) } } });
    logLines = []; // Drops the line with the relay's own address.
  });

  function postToFailingStore() {
    relay.envelopeStore.insertEnvelope = () => Promise.reject(new Error(`${PAIR_ID} ${envelope.ciphertext}`));
    return postEnvelope(relay, PAIR_ID, envelope);
  }

  test('hold the route pattern, status and duration', async () => {
    await postEnvelope(relay, PAIR_ID, envelope);

    expect(JSON.parse(logLines[0])).toMatchObject({
      method: 'POST',
      route: '/pairs/:pairId/envelopes',
      statusCode: 201,
      durationMs: expect.any(Number),
    });
  });

  test.each([
    ['a POST', () => postEnvelope(relay, PAIR_ID, envelope)],
    ['a GET', () => fetchSeqs(relay, PAIR_ID)],
    ['a DELETE', () => deleteResource(relay, `/pairs/${PAIR_ID}`)],
    ['an invalid envelope', () => postEnvelope(relay, PAIR_ID, { ...envelope, seq: 0 })],
    ['an unknown route', () => fetch(`${relay.url}/pairs/${PAIR_ID}/unknown`)],
    ['an unexpected error', postToFailingStore],
  ])('hold no pairId, IP address or body after %s', async (_description, sendRequest) => {
    await sendRequest();

    expect(logLines).not.toEqual([]);
    for (const privateText of [PAIR_ID, '127.0.0.1', envelope.nonce, envelope.ciphertext]) {
      expect(logLines.join('')).not.toContain(privateText);
    }
  });
});

describe('connections', () => {
  beforeEach(async () => {
    relay = await startRelay();
  });

  test('answers a waiting poll on shutdown', async () => {
    const poll = await startWaitingPoll(relay, PAIR_ID);

    await relay.stopRelay();

    expect(await poll.seqs).toEqual([]);
  });

  test('finishes a request in flight on shutdown and closes its connection', async () => {
    interceptNextFetch(relay.envelopeStore, () => {
      relay.stopRelay();
      return waitUntil(() => !relay.server.server.listening);
    });

    const response = await fetch(relay.url + ENVELOPES_PATH);

    expect([response.status, response.headers.get('connection')]).toEqual([200, 'close']);
  });

  test('removes the listener of a poll whose client disconnects', async () => {
    const removeListener = jest.fn();
    const controller = new AbortController();
    relay.envelopeStore.addInsertListener = () => removeListener;
    interceptNextFetch(relay.envelopeStore, () => controller.abort());

    await fetch(`${relay.url}${ENVELOPES_PATH}?wait=25`, { signal: controller.signal }).catch(() => {});
    await waitUntil(() => removeListener.mock.calls.length > 0);

    expect(removeListener).toHaveBeenCalledTimes(1);
  });
});

describe('the content bundle', () => {
  const contentBundle = { version: 7, title: 'Bäckerei' };

  async function fetchBundle(headers) {
    relay = await startRelay({ contentBundle });
    return fetch(`${relay.url}/content/bundle.json`, { headers });
  }

  test.each([
    ['gzip, br', 'gzip'],
    ['identity', null],
  ])('for Accept-Encoding "%s" has Content-Encoding %s', async (acceptEncoding, expectedEncoding) => {
    const response = await fetchBundle({ 'accept-encoding': acceptEncoding });

    expect(response.headers.get('content-encoding')).toBe(expectedEncoding);
    expect(await response.json()).toEqual({ version: 7, title: 'Bäckerei' });
  });

  test('has its version as the ETag', async () => {
    expect((await fetchBundle({})).headers.get('etag')).toBe('W/"7"');
  });

  test.each([
    ['W/"7"', 304],
    ['W/"6"', 200],
    ['W/"77"', 200],
  ])('answers If-None-Match %s with %d', async (etag, expectedStatus) => {
    expect((await fetchBundle({ 'if-none-match': etag })).status).toBe(expectedStatus);
  });
});

test('sends no CORS header in production', async () => {
  const server = await createRelayServer({ envelopeStore: createInMemoryEnvelopeStore() });

  const response = await server.inject({ url: ENVELOPES_PATH, headers: { origin: 'http://localhost:8082' } });

  expect(response.headers).not.toHaveProperty('access-control-allow-origin');
});
