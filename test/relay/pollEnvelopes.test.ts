import { createInMemoryEnvelopeStore } from '../../dev/relay/inMemoryEnvelopeStore';
import { pollEnvelopes } from '../../relay/src/pollEnvelopes';

test('does not wait if the signal has already aborted, as during shutdown', async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  const options = { afterSeq: 0, waitMs: 25_000, signal: AbortSignal.abort() };

  void pollEnvelopes(createInMemoryEnvelopeStore(), 'address', options).then(onResult);
  await jest.advanceTimersByTimeAsync(0);

  expect(onResult).toHaveBeenCalledWith([]);
});
