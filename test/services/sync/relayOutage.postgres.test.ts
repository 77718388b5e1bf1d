import { listEntries } from '../../../src/services/checklist/entryRepository';
import { createHttpRelayClient } from '../../../src/services/sync/httpRelayClient';
import { startDatabaseProxy } from '../../relay/support/databaseProxy';
import { createTemporarySchema } from '../../relay/support/postgresSchema';
import { startRelayProcess } from '../../relay/support/relayProcess';
import { waitUntil } from '../../relay/support/waitUntil';
import { createTestPhone, pairPhones } from '../../support/testPhone';

const CONVERGENCE_TIMEOUT_MS = 90_000;
const EXPECTED_KEYS = ['task/host-in-flight/state', 'task/host-offline/state', 'task/joiner-offline/state'];

let schema;
let proxy;
let relay;
let phones;

beforeEach(async () => {
  schema = await createTemporarySchema();
  proxy = await startDatabaseProxy(schema.databaseUrl);
  relay = await startRelayProcess({ DATABASE_URL: proxy.databaseUrl });
  const createPhone = (nickname) =>
    createTestPhone(
      nickname,
      createHttpRelayClient(() => relay.url),
    );
  phones = [await createPhone('Alex'), await createPhone('Sam')];
  await pairPhones(...phones);
  await waitUntil(() => phones.every(isUpToDate));
});

afterEach(async () => {
  for (const phone of phones) phone.terminateApp();
  await relay.stopRelay();
  await proxy.stopProxy();
  await schema.dropSchema();
});

function isUpToDate({ syncController }) {
  const { connection, areDigestsEqual } = syncController.getSyncState();
  return connection === 'online' && areDigestsEqual;
}

/** Starts an outage while a POST is in flight, then edits on both phones until both have failed to post. */
async function editDuringOutage(startOutage) {
  const [host, joiner] = phones;
  const { postEnvelope } = host.relayClient;
  await new Promise((resolve) => {
    jest.spyOn(host.relayClient, 'postEnvelope').mockImplementationOnce((...parameters) => {
      setImmediate(() => resolve(startOutage()));
      return postEnvelope(...parameters);
    });
    host.completeTask('host-in-flight');
  });
  host.completeTask('host-offline');
  joiner.completeTask('joiner-offline');
  await waitUntil(() => phones.every(hasFailedToPost));
}

function hasFailedToPost({ syncController }) {
  const { connection, areDigestsEqual } = syncController.getSyncState();
  return connection === 'offline' && !areDigestsEqual;
}

async function listConvergedKeys() {
  await waitUntil(() => phones.every(isUpToDate), CONVERGENCE_TIMEOUT_MS);
  return phones.map(({ database }) => listEntries(database).map(({ key }) => key));
}

test('loses no edit if the relay process is killed mid-sync', async () => {
  await editDuringOutage(() => relay.stopRelay('SIGKILL'));

  relay = await startRelayProcess({ DATABASE_URL: proxy.databaseUrl, PORT: new URL(relay.url).port });

  expect(await listConvergedKeys()).toEqual([EXPECTED_KEYS, EXPECTED_KEYS]);
});

test('loses no edit if the relay loses its database connections mid-sync', async () => {
  await editDuringOutage(() => proxy.stopProxy());

  await proxy.restartProxy();

  expect(await listConvergedKeys()).toEqual([EXPECTED_KEYS, EXPECTED_KEYS]);
});
