import { seedHousehold } from '../../../dev/samples/support/seedHousehold';
import { saveTaskNotes, saveTaskState } from '../../../src/services/checklist/checklistRepository';
import { listEntries, upsertEntry } from '../../../src/services/checklist/entryRepository';
import { readPairing, readPartner } from '../../../src/services/pairing/pairingRepository';
import { requireProfile } from '../../../src/services/profile/profileRepository';
import { readTableSnapshot } from '../../../src/services/sync/stateMessages';
import { MILLISECONDS_PER_DAY } from '../../../src/utils/calendar/isoDate';
import { indexEntries } from '../../../src/utils/checklist/entryValues';
import { parseTaskProgress } from '../../../src/utils/checklist/taskProgress';
import { decryptEnvelope } from '../../../src/utils/sync/envelopeEncryption';
import { MAX_CIPHERTEXT_BYTES, measureBase64Bytes } from '../../../src/utils/sync/wireSchema';
import { rejectDatabaseWrites } from '../../support/testDatabase';
import { HOST_SECRET, JOINER_SECRET, pairPhones } from '../../support/testPhone';
import {
  createPairedPhones,
  createTwoPhones,
  deliverToHost,
  readSyncStatus,
  runSyncCycle,
} from './support/twoPhones';
import version1Envelope from './support/version1Envelope.json';

const STATE_KEY = 'task/book-lodging/state';
const NOTES_KEY = 'task/book-lodging/notes';
const DONE_STATE = { state: 'done', doneBy: null };
const JOINER_MESSAGE = {
  type: 'state',
  sender: 'joiner',
  version: 1,
  deviceId: 'joiner-device',
  nickname: 'Sam',
  digest: 'digest',
  entries: [{ key: NOTES_KEY, value: '"Pet room"', hlc: 5 }],
};

/** Runs `makeEdits` with both apps closed, then opens both. */
async function editConcurrently(phones, makeEdits) {
  for (const phone of phones) phone.terminateApp();
  makeEdits();
  for (const phone of phones) phone.launchApp();
  await runSyncCycle();
}

function readTaskProgress({ database }, task) {
  return parseTaskProgress(indexEntries(listEntries(database)), task, {
    deviceId: requireProfile(database).deviceId,
    partnerDeviceId: readPartner(database).deviceId,
  });
}

/** Returns a function that lists the entry keys of each message that the host has posted since this call. */
function recordPostedKeys(host) {
  const postSpy = jest.spyOn(host.relayClient, 'postEnvelope');
  return () =>
    postSpy.mock.calls.map(([, envelope]) =>
      decryptEnvelope(envelope, JOINER_SECRET).entries.map(({ key }) => key),
    );
}

/** Runs `callback` while the next digest of `phone` is being calculated. */
function interceptNextHash({ hasher }, callback) {
  const { hashText } = hasher;
  jest.spyOn(hasher, 'hashText').mockImplementationOnce((text) => {
    callback();
    return hashText(text);
  });
}

describe('first sync', () => {
  test('stores the partner’s nickname and device id', async () => {
    const { host, joiner } = await createPairedPhones();

    expect(readPartner(host.database)).toEqual({
      name: 'Sam',
      deviceId: requireProfile(joiner.database).deviceId,
    });
  });

  test('keeps the host’s household although the joiner’s clock is a year ahead', async () => {
    const { host, joiner } = await createTwoPhones();
    seedHousehold(host, { status: 'civilian' });
    joiner.clock.setTime('2028-01-09T10:00+01:00');
    seedHousehold(joiner, { status: 'contractor' });

    await pairPhones(host, joiner);
    await runSyncCycle();

    expect([host, joiner].map((phone) => phone.readValue('household/status'))).toEqual([
      'civilian',
      'civilian',
    ]);
  });

  test('keeps the host’s household if the joiner finishes onboarding before the first message', async () => {
    const { host, joiner } = await createTwoPhones();
    seedHousehold(host, { status: 'civilian' });
    await pairPhones(host, joiner);
    host.terminateApp();
    await runSyncCycle();

    await editConcurrently([joiner], () => seedHousehold(joiner, { status: 'contractor' }));
    host.launchApp();
    await runSyncCycle();

    expect([host, joiner].map((phone) => phone.readValue('household/status'))).toEqual([
      'civilian',
      'civilian',
    ]);
  });

  test('keeps the progress that the joiner made before pairing', async () => {
    const { host, joiner } = await createTwoPhones();
    joiner.writeValue(STATE_KEY, DONE_STATE);

    await pairPhones(host, joiner);
    await runSyncCycle();

    expect(host.readValue(STATE_KEY)).toEqual(DONE_STATE);
  });
});

describe('merging', () => {
  test('lets the joiner edit the household after the first sync', async () => {
    const { host, joiner } = await createPairedPhones();
    host.writeValue('household/status', 'civilian');
    await runSyncCycle();

    joiner.writeValue('household/status', 'naf');
    await runSyncCycle();

    expect(host.readValue('household/status')).toBe('naf');
  });

  test('keeps a check-off and a concurrent note on the same task', async () => {
    const { host, joiner } = await createPairedPhones();

    await editConcurrently([host, joiner], () => {
      host.writeValue(STATE_KEY, DONE_STATE);
      jest.advanceTimersByTime(300_000);
      joiner.writeValue(NOTES_KEY, 'Pet room');
    });

    for (const phone of [host, joiner]) {
      expect([phone.readValue(STATE_KEY), phone.readValue(NOTES_KEY)]).toEqual([DONE_STATE, 'Pet room']);
    }
  });

  test('keeps both marks of an “Each of you” task', async () => {
    const { host, joiner } = await createPairedPhones();
    const task = { id: 'driving-test', assignee: 'each' };

    await editConcurrently([host, joiner], () => {
      saveTaskState(host, { task, state: 'done' });
      saveTaskState(joiner, { task, state: 'na' });
    });

    expect(readTaskProgress(host, task)).toMatchObject({ state: 'done', partnerState: 'na' });
  });

  test('keeps the “Each of you” marks apart on two phones restored from one backup', async () => {
    const { host, joiner } = await createTwoPhones();
    const { deviceId } = requireProfile(host.database);
    joiner.database.runStatement('UPDATE profile SET device_id = ?', [deviceId]);
    await pairPhones(host, joiner);
    await runSyncCycle();
    const task = { id: 'driving-test', assignee: 'each' };

    await editConcurrently([host, joiner], () => saveTaskState(joiner, { task, state: 'done' }));

    expect(readTaskProgress(host, task)).toMatchObject({ state: 'open', partnerState: 'done' });
  });

  test('lets an edit replace a value from a clock that is a year ahead', async () => {
    const { host, joiner } = await createPairedPhones();
    joiner.clock.setTime('2028-01-09T10:00+01:00');
    joiner.writeValue(NOTES_KEY, 'First');
    await runSyncCycle();

    host.writeValue(NOTES_KEY, 'Corrected');
    await runSyncCycle();

    expect(joiner.readValue(NOTES_KEY)).toBe('Corrected');
  });

  test('transfers an unknown key and a value that is not JSON unchanged', async () => {
    const { host, joiner } = await createPairedPhones();
    const entry = { key: 'future/key', value: '{größe 🏰', hlc: 7 };

    await editConcurrently([host], () => upsertEntry(host.database, entry));

    expect(listEntries(joiner.database)).toEqual([entry]);
  });

  test('fits the union of two full tables and 600 check-offs in one envelope', async () => {
    const { host, joiner, envelopeStore } = await createPairedPhones();
    const insertSpy = jest.spyOn(envelopeStore, 'insertEnvelope');

    await editConcurrently([host, joiner], () => {
      for (const phone of [host, joiner]) {
        const addNote = () => saveTaskNotes(phone, { taskId: crypto.randomUUID(), notes: '"€'.repeat(1000) });
        while (addNote() === 'saved');
        for (let index = 0; index < 300; index++) {
          saveTaskState(phone, {
            task: { id: `register-the-vehicle-${index}`, assignee: 'each' },
            state: 'done',
          });
        }
      }
    });

    const largestByteCount = Math.max(
      ...insertSpy.mock.calls.map(([, { ciphertext }]) => measureBase64Bytes(ciphertext)),
    );
    expect(largestByteCount).toBeGreaterThan(480 * 1024);
    expect(largestByteCount).toBeLessThanOrEqual(MAX_CIPHERTEXT_BYTES);
  });
});

describe('a recorded version 1 envelope', () => {
  async function deliverRecordedEnvelope() {
    const { host, joiner, envelopeStore } = await createPairedPhones();
    joiner.terminateApp();
    await envelopeStore.insertEnvelope(JOINER_SECRET.sendPairId, version1Envelope, false);
    await runSyncCycle();
    return host;
  }

  test('is merged', async () => {
    const host = await deliverRecordedEnvelope();

    expect(host.readValue(NOTES_KEY)).toBe('Büro 🏰');
  });

  test('has the digest that the receiver calculates', async () => {
    const host = await deliverRecordedEnvelope();

    expect(readPairing(host.database).partnerDigest).toBe((await readTableSnapshot(host, 'host')).digest);
  });
});

describe('after an acknowledged note', () => {
  async function createPhonesWithNote() {
    const phones = await createPairedPhones();
    phones.host.writeValue(NOTES_KEY, 'Pet room');
    await runSyncCycle();
    return phones;
  }

  test('posts a check-off without the note', async () => {
    const { host } = await createPhonesWithNote();
    const listPostedKeys = recordPostedKeys(host);

    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();

    expect(listPostedKeys()).toEqual([[STATE_KEY]]);
  });

  test('reposts only the check-off while the partner’s app is closed', async () => {
    const { host, joiner } = await createPhonesWithNote();
    joiner.terminateApp();
    const listPostedKeys = recordPostedKeys(host);

    host.writeValue(STATE_KEY, DONE_STATE);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listPostedKeys()).toEqual([[STATE_KEY], [STATE_KEY]]);
  });

  test('includes an unacknowledged check-off in the message that replaces it', async () => {
    const { host, joiner } = await createPhonesWithNote();
    joiner.terminateApp();
    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();
    const listPostedKeys = recordPostedKeys(host);

    host.writeValue('task/ship-car/state', DONE_STATE);
    await runSyncCycle();

    expect(listPostedKeys()).toEqual([[STATE_KEY, 'task/ship-car/state']]);
  });

  test('sends the note again within a minute if the partner has lost it', async () => {
    const { joiner } = await createPhonesWithNote();

    await editConcurrently([joiner], () => joiner.database.runStatement('DELETE FROM entries'));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(joiner.readValue(NOTES_KEY)).toBe('Pet room');
  });
});

describe('once converged', () => {
  test('posts one message a minute, without entries', async () => {
    const { host } = await createPairedPhones();
    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();
    const listPostedKeys = recordPostedKeys(host);

    await jest.advanceTimersByTimeAsync(180_000);

    expect(listPostedKeys()).toEqual([[], [], []]);
  });

  test('leaves only an acknowledgement at the relay for a closed app', async () => {
    const { host, joiner, envelopeStore } = await createPairedPhones();
    joiner.terminateApp();
    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();
    host.terminateApp();

    joiner.launchApp();
    await jest.advanceTimersByTimeAsync(180_000);

    expect(
      envelopeStore.listRows().map(({ envelope }) => decryptEnvelope(envelope, HOST_SECRET).entries),
    ).toEqual([[]]);
  });
});

describe('scheduling', () => {
  test('reads no table during the first frame after an edit', async () => {
    const { host } = await createPairedPhones();
    host.writeValue(STATE_KEY, DONE_STATE);
    const selectSpy = jest.spyOn(host.database, 'selectRows');

    await jest.advanceTimersByTimeAsync(17);

    expect(selectSpy).not.toHaveBeenCalled();
  });

  test('reads no table during the first frame after an edit that closely follows another', async () => {
    const { host } = await createPairedPhones();
    host.writeValue(NOTES_KEY, 'Pet room');
    await jest.advanceTimersByTimeAsync(30);
    host.writeValue(STATE_KEY, DONE_STATE);
    const selectSpy = jest.spyOn(host.database, 'selectRows');

    await jest.advanceTimersByTimeAsync(17);

    expect(selectSpy).not.toHaveBeenCalled();
  });

  test('sends an edit that is made while the table is being hashed', async () => {
    const { host, joiner } = await createPairedPhones();
    interceptNextHash(host, () => host.writeValue(NOTES_KEY, 'Pet room'));

    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();

    expect(joiner.readValue(NOTES_KEY)).toBe('Pet room');
  });

  test('posts nothing if sync stops while the table is being hashed', async () => {
    const { host } = await createPairedPhones();
    const listPostedKeys = recordPostedKeys(host);
    interceptNextHash(host, host.terminateApp);

    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();

    expect(listPostedKeys()).toEqual([]);
  });

  test('keeps no request or timer while in the background', async () => {
    const { host, joiner } = await createPairedPhones();

    for (const phone of [host, joiner]) phone.appLifecycle.setForeground(false);
    await runSyncCycle();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('polls once a second if the relay ends each long poll immediately', async () => {
    const { host } = await createPairedPhones();
    const fetchSpy = jest.spyOn(host.relayClient, 'fetchEnvelopes').mockResolvedValue([]);

    host.launchApp();
    await jest.advanceTimersByTimeAsync(9500);

    expect(fetchSpy).toHaveBeenCalledTimes(11);
  });
});

describe('status', () => {
  test('is upToDate once the partner has acknowledged an edit', async () => {
    const { host, joiner } = await createPairedPhones();

    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();

    expect([host, joiner].map(readSyncStatus)).toEqual(['upToDate', 'upToDate']);
  });

  test('is waiting after an edit while the response to an acknowledged POST is outstanding', async () => {
    const { host } = await createPairedPhones();
    const { relayClient } = host;
    const postEnvelope = relayClient.postEnvelope.bind(relayClient);
    jest
      .spyOn(relayClient, 'postEnvelope')
      .mockImplementationOnce((...parameters) =>
        postEnvelope(...parameters).then(() => new Promise(() => {})),
      );
    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();

    host.writeValue(STATE_KEY, { state: 'open', doneBy: null });
    await runSyncCycle();

    expect(readSyncStatus(host)).toBe('waiting');
  });

  test('is waiting while the partner’s app is closed', async () => {
    const { host, joiner } = await createPairedPhones();
    joiner.terminateApp();

    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();

    expect(readSyncStatus(host)).toBe('waiting');
  });

  test.each([
    [13, 'upToDate'],
    [14, 'partnerInactive'],
  ])('after %i days without a message is %s', async (dayCount, expectedStatus) => {
    const { host } = await createPairedPhones();

    jest.setSystemTime(Date.now() + dayCount * MILLISECONDS_PER_DAY);

    expect(readSyncStatus(host)).toBe(expectedStatus);
  });

  test('is updateRequired after a message of a newer version', async () => {
    const { host, envelopeStore } = await createPairedPhones();

    await deliverToHost(envelopeStore, { ...JOINER_MESSAGE, version: 2 });

    expect(readSyncStatus(host)).toBe('updateRequired');
  });

  test.each([
    [undefined, 'offline'],
    [408, 'offline'],
    [429, 'offline'],
    [503, 'offline'],
    [400, 'paused'],
    [404, 'paused'],
    [413, 'paused'],
  ])('after a failure with status=%s is %s', async (status, expectedStatus) => {
    const { host } = await createPairedPhones();
    host.relayClient.failure = { status };

    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();

    expect(readSyncStatus(host)).toBe(expectedStatus);
  });
});

describe('failures', () => {
  async function failOnePost(failure) {
    const phones = await createPairedPhones();
    phones.host.relayClient.failure = failure;
    phones.host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();
    phones.host.relayClient.failure = null;
    return phones;
  }

  test('delivers an edit within two seconds of a network error', async () => {
    const { joiner } = await failOnePost({});

    await jest.advanceTimersByTimeAsync(2000);

    expect(joiner.readValue(STATE_KEY)).toEqual(DONE_STATE);
  });

  test.each([
    [29_000, undefined],
    [30_000, DONE_STATE],
  ])('after Retry-After: 30 and %i ms the partner has %j', async (durationMs, expectedValue) => {
    const { joiner } = await failOnePost({ status: 429, retryAfterMs: 30_000 });

    await jest.advanceTimersByTimeAsync(durationMs);

    expect(joiner.readValue(STATE_KEY)).toEqual(expectedValue);
  });

  test('posts nothing while paused', async () => {
    const { joiner } = await failOnePost({ status: 400 });

    await jest.advanceTimersByTimeAsync(180_000);

    expect(joiner.readValue(STATE_KEY)).toBeUndefined();
  });

  test('ends a pause on entering the foreground', async () => {
    const { host, joiner } = await failOnePost({ status: 400 });

    host.appLifecycle.setForeground(true);
    await runSyncCycle();

    expect(joiner.readValue(STATE_KEY)).toEqual(DONE_STATE);
  });

  test('retries with the next seq after a conflict', async () => {
    const { host, joiner, envelopeStore } = await createPairedPhones();
    joiner.terminateApp();
    host.writeValue(NOTES_KEY, 'Before the restore');
    await runSyncCycle();
    host.database.runStatement('UPDATE pairing SET last_seq = last_seq - 1');

    host.writeValue(NOTES_KEY, 'After the restore');
    await jest.advanceTimersByTimeAsync(2000);

    expect(envelopeStore.listRows().map(({ envelope }) => envelope.seq)).toEqual([3]);
  });

  test('reposts an edit that the relay has lost', async () => {
    const { host, joiner, envelopeStore } = await createPairedPhones();
    joiner.terminateApp();
    host.writeValue(STATE_KEY, DONE_STATE);
    await runSyncCycle();
    envelopeStore.clearRows();

    joiner.launchApp();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(joiner.readValue(STATE_KEY)).toEqual(DONE_STATE);
  });

  test('leaves an envelope at the relay if it cannot be stored', async () => {
    const { host, envelopeStore } = await createPairedPhones();
    rejectDatabaseWrites(host.database);

    await deliverToHost(envelopeStore, JOINER_MESSAGE);

    expect(envelopeStore.listRows()).toHaveLength(1);
  });

  test.each([
    ['another key', JOINER_MESSAGE, { ...JOINER_SECRET, sharedKey: Buffer.alloc(32).toString('base64') }],
    ['a missing field', { ...JOINER_MESSAGE, digest: undefined }, JOINER_SECRET],
    ['the receiver as its sender', { ...JOINER_MESSAGE, sender: 'host' }, JOINER_SECRET],
    ['a newer version', { ...JOINER_MESSAGE, version: 2 }, JOINER_SECRET],
  ])('deletes a message with %s without merging it', async (_description, message, secret) => {
    const { host, envelopeStore } = await createPairedPhones();

    await deliverToHost(envelopeStore, message, secret);

    expect(listEntries(host.database)).toEqual([]);
    expect(envelopeStore.listRows()).toEqual([]);
  });
});
