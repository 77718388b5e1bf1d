import { seedHousehold } from '../../../dev/samples/support/seedHousehold';
import { saveTaskNotes, saveTaskState } from '../../../src/services/checklist/checklistRepository';
import { listEntries, upsertEntry } from '../../../src/services/checklist/entryRepository';
import { readPairing, readPartner } from '../../../src/services/pairing/pairingRepository';
import { requireProfile } from '../../../src/services/profile/profileRepository';
import { readTableSnapshot } from '../../../src/services/sync/stateMessages';
import { indexEntries } from '../../../src/utils/checklist/entryValues';
import { parseTaskProgress } from '../../../src/utils/checklist/taskProgress';
import { decryptEnvelope } from '../../../src/utils/sync/envelopeEncryption';
import { MAX_CIPHERTEXT_BYTES, measureBase64Bytes } from '../../../src/utils/sync/wireSchema';
import { HOST_SECRET, JOINER_SECRET, pairPhones } from '../../support/testPhone';
import { DONE_STATE, NOTES_KEY, STATE_KEY } from './support/sampleEntries';
import { createPairedPhones, createTwoPhones, runSyncCycle } from './support/twoPhones';
import version1Envelope from './support/version1Envelope.json';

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
