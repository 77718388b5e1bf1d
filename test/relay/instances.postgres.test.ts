import { createHash, randomUUID } from 'node:crypto';
import { openPostgresEnvelopeStore } from '../../relay/src/postgres/postgresEnvelopeStore';
import { startRelay } from '../support/startRelay';
import { startDatabaseProxy } from './support/databaseProxy';
import { createTemporarySchema, queryDatabase } from './support/postgresSchema';
import { startRelayProcess } from './support/relayProcess';
import {
  createEnvelope,
  fetchSeqs,
  interceptNextFetch,
  pollSeqs,
  postEnvelope,
  postSeqs,
  startWaitingPoll,
} from './support/relayRequests';
import { waitUntil } from './support/waitUntil';

const cleanupSteps = [];
let databaseUrl;
let pairId;

async function startInstance(settings = {}) {
  const envelopeStore = await openPostgresEnvelopeStore({ DATABASE_URL: databaseUrl, ...settings });
  const relay = await startRelay({ envelopeStore });
  cleanupSteps.push(envelopeStore.closeConnections, relay.stopRelay);
  return relay;
}

beforeEach(async () => {
  const schema = await createTemporarySchema();
  cleanupSteps.push(schema.dropSchema);
  databaseUrl = schema.databaseUrl;
  pairId = randomUUID();
});

afterEach(async () => {
  for (const runStep of cleanupSteps.splice(0).reverse()) await runStep();
});

test('stores the SHA-256 of a pairId', async () => {
  await postSeqs(await startInstance(), '00000000-0000-0000-0000-000000000000', [1]);

  const rows = await queryDatabase(databaseUrl, "SELECT encode(pair_id_hash, 'hex') AS hash FROM envelopes");

  expect(rows).toEqual([{ hash: '12b9377cbe7e5c94e8a70d9d23929523d14afa954793130f8a3959c7b849aca8' }]);
});

test('holds no pooled connection while a poll waits', async () => {
  const relay = await startInstance({ DATABASE_POOL_SIZE: 1 });
  const poll = await startWaitingPoll(relay, pairId);

  await postSeqs(relay, pairId, [1]);

  expect(await poll.seqs).toEqual([1]);
});

describe('several instances', () => {
  test('migrate an empty database once when eight start together', async () => {
    await Promise.all(Array.from({ length: 8 }, () => startInstance()));

    expect(await queryDatabase(databaseUrl, 'SELECT version FROM relay_migrations')).toEqual([
      { version: 1 },
    ]);
  });

  test('wake a poll on one with a POST on another', async () => {
    const [reader, writer] = [await startInstance(), await startInstance()];
    const poll = await startWaitingPoll(reader, pairId);

    await postSeqs(writer, pairId, [1]);

    expect(await poll.seqs).toEqual([1]);
  });

  test('wake a poll whose notification arrives before its query returns', async () => {
    const [reader, writer] = [await startInstance(), await startInstance()];
    const pairIdHash = createHash('sha256').update(pairId).digest('hex');
    const notification = new Promise((resolve) =>
      reader.envelopeStore.addInsertListener(pairIdHash, resolve),
    );
    interceptNextFetch(reader.envelopeStore, () =>
      Promise.all([postSeqs(writer, pairId, [1]), notification]),
    );

    expect(await pollSeqs(reader, pairId)).toEqual([1]);
  });

  test('miss no wake-up when 100 polls race their POSTs', async () => {
    const [reader, writer] = [await startInstance(), await startInstance()];
    const pairIds = Array.from({ length: 100 }, () => randomUUID());

    const results = await Promise.all(
      pairIds.map((id) => Promise.all([pollSeqs(reader, id), postSeqs(writer, id, [1])])),
    );

    expect(results.flatMap(([seqs]) => seqs)).toHaveLength(100);
  });
});

describe('a database restart', () => {
  async function startProxiedInstance(settingName = 'DATABASE_URL') {
    const proxy = await startDatabaseProxy(databaseUrl);
    cleanupSteps.push(proxy.stopProxy);
    return { proxy, relay: await startInstance({ [settingName]: proxy.databaseUrl }) };
  }

  async function restartDatabase({ proxy, relay }) {
    await proxy.stopProxy();
    await waitUntil(async () => !(await fetch(`${relay.url}/health`)).ok);
    await proxy.restartProxy();
    await waitUntil(async () => (await fetch(`${relay.url}/health`)).ok);
  }

  test('answers 503 with Retry-After while the database is down', async () => {
    const { proxy, relay } = await startProxiedInstance();
    await proxy.stopProxy();

    const response = await postEnvelope(relay, pairId, createEnvelope(1));

    expect([response.status, response.headers.get('retry-after')]).toEqual([503, '2']);
  });

  test.each(['DATABASE_URL', 'LISTEN_DATABASE_URL'])(
    'fails the health check while %s is down',
    async (settingName) => {
      const { proxy, relay } = await startProxiedInstance(settingName);
      await proxy.stopProxy();

      const response = await fetch(`${relay.url}/health`);

      expect(response.status).toBe(503);
    },
  );

  test('serves the earlier envelopes afterwards', async () => {
    const instance = await startProxiedInstance();
    await postSeqs(instance.relay, pairId, [1]);

    await restartDatabase(instance);

    expect(await fetchSeqs(instance.relay, pairId)).toEqual([1]);
  });

  test('wakes new polls after a second restart', async () => {
    const instance = await startProxiedInstance();
    await restartDatabase(instance);
    await restartDatabase(instance);
    const poll = await startWaitingPoll(instance.relay, pairId);

    await postSeqs(instance.relay, pairId, [1]);

    expect(await poll.seqs).toEqual([1]);
  });

  test('wakes a poll whose notification was lost during the outage', async () => {
    const { proxy, relay } = await startProxiedInstance();
    const poll = await startWaitingPoll(relay, pairId);
    await proxy.stopProxy();
    await postSeqs(await startInstance(), pairId, [1]);

    await proxy.restartProxy();

    expect(await poll.seqs).toEqual([1]);
  });

  test('names DATABASE_URL if the database is down at start-up', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    await proxy.stopProxy();

    await expect(startInstance({ DATABASE_URL: proxy.databaseUrl })).rejects.toThrow(
      'Cannot migrate the database at DATABASE_URL: connect ECONNREFUSED',
    );
  });
});

describe('the relay process', () => {
  async function startProcess() {
    const relay = await startRelayProcess({ DATABASE_URL: databaseUrl });
    cleanupSteps.push(relay.stopRelay);
    return relay;
  }

  test('keeps an accepted envelope when it is killed', async () => {
    const killedRelay = await startProcess();
    await postSeqs(killedRelay, pairId, [1]);

    await killedRelay.stopRelay('SIGKILL');

    expect(await fetchSeqs(await startProcess(), pairId)).toEqual([1]);
  });

  test('exits with code 0 on SIGTERM', async () => {
    const relay = await startProcess();
    await postSeqs(relay, pairId, [1]);

    expect(await relay.stopRelay('SIGTERM')).toBe(0);
  });
});
