import { readPairing, readUnpairNotice } from '../../../src/services/pairing/pairingRepository';
import { readPairingSecret } from '../../../src/services/pairing/secretRepository';
import { HOST_SECRET, JOINER_SECRET } from '../../support/testPhone';
import {
  createPairedPhones,
  createTwoPhones,
  deliverToHost,
  readSyncStatus,
  runSyncCycle,
} from './support/twoPhones';

/** Lists everything that remains of the pairing on both phones and at the relay. */
function listPairingRecords({ host, joiner, envelopeStore }) {
  const phoneRecords = [host, joiner].flatMap((phone) => [
    readPairing(phone.database),
    ...phone.secretStore.secrets.keys(),
  ]);
  return [...phoneRecords, ...envelopeStore.listRows()].filter((record) => record !== null);
}

test('removes the pairing from both phones and the relay', async () => {
  const phones = await createPairedPhones();

  await phones.host.syncController.unpairDevice();
  await runSyncCycle();

  expect(listPairingRecords(phones)).toEqual([]);
});

test('keeps the checklist on both phones', async () => {
  const { host, joiner } = await createPairedPhones();
  host.writeValue('task/a/notes', 'Pet room');
  await runSyncCycle();

  await host.syncController.unpairDevice();
  await runSyncCycle();

  expect([host, joiner].map((phone) => phone.readValue('task/a/notes'))).toEqual(['Pet room', 'Pet room']);
});

test('records on the other phone who ended the pairing', async () => {
  const { host, joiner } = await createPairedPhones();

  await joiner.syncController.unpairDevice();
  await runSyncCycle();

  expect(readUnpairNotice(host.database)).toEqual({ reason: 'partnerUnpaired', partnerName: 'Sam' });
});

test('deletes the key immediately while offline', async () => {
  const { host } = await createPairedPhones();
  host.relayClient.failure = {};

  await host.syncController.unpairDevice();

  expect([...host.secretStore.secrets.values()].join()).not.toContain(HOST_SECRET.sharedKey);
});

test('delivers an offline unpair after a restart', async () => {
  const phones = await createPairedPhones();
  phones.host.relayClient.failure = {};
  await phones.host.syncController.unpairDevice();
  await runSyncCycle();

  phones.host.relayClient.failure = null;
  phones.host.launchApp();
  await runSyncCycle();

  expect(listPairingRecords(phones)).toEqual([]);
});

test.each([
  ['reading the secret', 'secretStore', 'readSecret', 'pairingSecret'],
  ['storing the pending unpair', 'secretStore', 'writeSecret', 'pendingUnpairs'],
  ['deleting the secret', 'secretStore', 'deleteSecret', 'pairingSecret'],
  ['posting the message', 'relayClient', 'postEnvelope', HOST_SECRET.sendPairId],
  ['deleting the receive address', 'relayClient', 'deleteAllEnvelopes', HOST_SECRET.receivePairId],
  ['deleting the pending unpair', 'secretStore', 'deleteSecret', 'pendingUnpairs'],
])('finishes after a crash before %s', async (_step, dependencyName, methodName, crashArgument) => {
  const phones = await createPairedPhones();
  const dependency = phones.host[dependencyName];
  const originalMethod = dependency[methodName];
  await new Promise((reportCrash) => {
    // A call that never settles stops the operation at this step, as the end of the process does.
    dependency[methodName] = (...parameters) =>
      parameters[0] === crashArgument ? new Promise(() => reportCrash()) : originalMethod(...parameters);
    void phones.host.syncController.unpairDevice();
  });
  dependency[methodName] = originalMethod;

  phones.host.launchApp();
  await runSyncCycle();

  expect(listPairingRecords(phones)).toEqual([]);
});

test('notifies the partner although the database does not open', async () => {
  const { host, joiner } = await createPairedPhones();
  host.database.executeScript('DROP TABLE pairing');
  host.launchApp({ isDatabaseReady: false });

  await host.syncController.unpairDevice();
  await runSyncCycle();

  expect(readPairing(joiner.database)).toBeNull();
});

test('ends the pairing of a phone that confirmed a number which the other rejected', async () => {
  const phones = await createTwoPhones();
  phones.host.launchApp();
  phones.joiner.launchApp();
  await phones.host.syncController.confirmPairing(HOST_SECRET);
  await runSyncCycle();

  await phones.joiner.syncController.rejectPairing(JOINER_SECRET);
  await runSyncCycle();

  expect(listPairingRecords(phones)).toEqual([]);
});

test('unpairs if the key has outlived the database', async () => {
  const phones = await createPairedPhones();
  phones.host.database.executeScript('DELETE FROM pairing; DELETE FROM profile');

  phones.host.launchApp();
  await runSyncCycle();

  expect(listPairingRecords(phones)).toEqual([]);
});

describe('a database without its key', () => {
  async function launchWithoutKey() {
    const phones = await createPairedPhones();
    phones.joiner.terminateApp();
    phones.host.secretStore.secrets.clear();
    phones.host.launchApp();
    await runSyncCycle();
    return phones;
  }

  test('has its pairing replaced with a notice', async () => {
    const { host } = await launchWithoutKey();

    expect(readPairing(host.database)).toBeNull();
    expect(readUnpairNotice(host.database)).toEqual({ reason: 'secretMissing', partnerName: 'Sam' });
  });

  test('sends nothing', async () => {
    const { envelopeStore } = await launchWithoutKey();

    expect(envelopeStore.listRows()).toEqual([]);
  });
});

describe('the key is kept', () => {
  test.each([400, 401, 403, 404, 409, 410, 413, 429, 500, 503])('after status=%i', async (status) => {
    const { host } = await createPairedPhones();
    host.relayClient.failure = { status };

    await jest.advanceTimersByTimeAsync(120_000);

    expect(await readPairingSecret(host.secretStore)).toEqual(HOST_SECRET);
  });

  test.each([
    [
      'encrypted with another key',
      'joiner',
      { ...JOINER_SECRET, sharedKey: Buffer.alloc(32).toString('base64') },
    ],
    ['reflected to its sender', 'host', JOINER_SECRET],
  ])('after an unpair message %s', async (_description, sender, secret) => {
    const { host, envelopeStore } = await createPairedPhones();

    await deliverToHost(envelopeStore, { type: 'unpair', sender }, secret);

    expect(await readPairingSecret(host.secretStore)).toEqual(HOST_SECRET);
  });

  test('while the database does not open', async () => {
    const { host } = await createPairedPhones();
    host.database.executeScript('DROP TABLE pairing');

    host.launchApp({ isDatabaseReady: false });
    await runSyncCycle();

    expect(await readPairingSecret(host.secretStore)).toEqual(HOST_SECRET);
  });
});

test('pauses instead of unpairing if the secure store cannot be read', async () => {
  const { host } = await createPairedPhones();
  host.secretStore.isAvailable = false;

  host.launchApp();
  await runSyncCycle();

  expect(readSyncStatus(host)).toBe('paused');
});
