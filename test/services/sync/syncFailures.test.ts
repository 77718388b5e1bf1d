import { listEntries } from '../../../src/services/checklist/entryRepository';
import { rejectDatabaseWrites } from '../../support/testDatabase';
import { JOINER_SECRET } from '../../support/testPhone';
import { DONE_STATE, JOINER_MESSAGE, NOTES_KEY, STATE_KEY } from './support/sampleEntries';
import { createPairedPhones, deliverToHost, runSyncCycle } from './support/twoPhones';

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
