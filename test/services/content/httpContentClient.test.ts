import { once } from 'node:events';
import { createServer } from 'node:http';
import { createHttpContentClient } from '../../../src/services/content/httpContentClient';
import { startRelay } from '../../support/startRelay';

let stopServer;

afterEach(async () => {
  await stopServer?.();
  stopServer = undefined;
});

async function createRelayClient(contentBundle) {
  const relay = await startRelay({ contentBundle });
  stopServer = relay.stopRelay;
  return createHttpContentClient(() => relay.url);
}

async function createStubServerClient(handleRequest, timeoutMs = undefined) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  stopServer = () => server.close().closeAllConnections();
  return createHttpContentClient(() => `http://127.0.0.1:${server.address().port}`, timeoutMs);
}

test('downloads multi-byte text intact across chunk boundaries', async () => {
  const contentBundle = { version: 2, text: 'Bäckerei €'.repeat(50_000) };
  const client = await createRelayClient(contentBundle);

  expect(await client.downloadBundle(1)).toEqual({
    status: 'downloaded',
    bundleJson: JSON.stringify(contentBundle),
  });
});

test('downloads nothing when the relay serves the current version', async () => {
  const client = await createRelayClient({ version: 2 });

  expect(await client.downloadBundle(2)).toEqual({ status: 'notModified' });
});

test('refuses a small compressed body that expands past 4 MiB', async () => {
  const client = await createRelayClient({ version: 2, text: 'a'.repeat(4_194_304) });

  expect(await client.downloadBundle(1)).toEqual({ status: 'failed' });
});

test('fails on an error status', async () => {
  const client = await createStubServerClient((_request, response) => response.writeHead(503).end());

  expect(await client.downloadBundle(1)).toEqual({ status: 'failed' });
});

test('reports a connection that closes mid-body as unreachable', async () => {
  const client = await createStubServerClient((_request, response) =>
    response.write('{"ver', () => response.destroy()),
  );

  expect(await client.downloadBundle(1)).toEqual({ status: 'unreachable' });
});

test('reports a body that stalls past the timeout as unreachable', async () => {
  const client = await createStubServerClient((_request, response) => response.write('{"ver'), 200);

  expect(await client.downloadBundle(1)).toEqual({ status: 'unreachable' });
});

test('reports a build without a relay address as unreachable', async () => {
  const client = createHttpContentClient(() => {
    throw new Error('EXPO_PUBLIC_RELAY_URL is not set');
  });

  expect(await client.downloadBundle(1)).toEqual({ status: 'unreachable' });
});

test('returns no ETag or cookie that the server issued', async () => {
  const requests = [];
  const client = await createStubServerClient(({ url, headers }, response) => {
    requests.push({ url, etag: headers['if-none-match'], cookie: headers.cookie });
    response.writeHead(200, { etag: '"phone-42"', 'set-cookie': 'phone=42' }).end('{}');
  });
  await client.downloadBundle(1);

  await client.downloadBundle(1);

  expect(requests[1]).toEqual({ url: '/content/bundle.json', etag: 'W/"1"', cookie: undefined });
});
