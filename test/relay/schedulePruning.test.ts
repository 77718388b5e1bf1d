import { createInMemoryEnvelopeStore } from '../../dev/relay/inMemoryEnvelopeStore';
import { StoreUnavailableError } from '../../relay/src/envelopeStore';
import { schedulePruning } from '../../relay/src/schedulePruning';
import { createEnvelope } from './support/relayRequests';

const logger = { info() {}, warn() {} };
let envelopeStore;

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-01T00:00Z') });
  envelopeStore = createInMemoryEnvelopeStore();
  await envelopeStore.insertEnvelope('address', createEnvelope(1, 1000), false);
});

afterEach(() => jest.useRealTimers());

test.each([
  ['keeps', '2027-03-31T23:58Z', 1],
  ['deletes', '2027-04-01T00:00Z', 0],
])('%s an envelope of January 1 in the minute after %s', async (_verb, isoTimestamp, expectedRowCount) => {
  jest.setSystemTime(Date.parse(isoTimestamp));
  schedulePruning(envelopeStore, 1_000_000, logger);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(envelopeStore.listRows()).toHaveLength(expectedRowCount);
});

test('prunes again a minute after a failure', async () => {
  jest.spyOn(envelopeStore, 'pruneEnvelopes').mockRejectedValueOnce(new StoreUnavailableError('57P01'));
  schedulePruning(envelopeStore, 500, logger);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(envelopeStore.listRows()).toEqual([]);
});
