import { MILLISECONDS_PER_DAY } from '../../../src/utils/calendar/isoDate';
import { DONE_STATE, JOINER_MESSAGE, STATE_KEY } from './support/sampleEntries';
import { createPairedPhones, deliverToHost, readSyncStatus, runSyncCycle } from './support/twoPhones';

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
