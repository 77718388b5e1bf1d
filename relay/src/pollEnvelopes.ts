import type { Envelope } from '../../src/utils/sync/wireSchema';
import type { EnvelopeStore } from './envelopeStore';

type PollOptions = { afterSeq: number; waitMs: number; signal: AbortSignal };

/** Returns as soon as the address holds a seq above `afterSeq`, or empty after `waitMs` or an abort. */
export async function pollEnvelopes(
  envelopeStore: EnvelopeStore,
  pairIdHash: string,
  { afterSeq, waitMs, signal }: PollOptions,
): Promise<Envelope[]> {
  let isTimedOut = waitMs === 0;
  let resolveWakeUp = (): void => {};
  const wakePoll = (): void => resolveWakeUp();

  const removeInsertListener = envelopeStore.addInsertListener(pairIdHash, wakePoll);
  signal.addEventListener('abort', wakePoll);
  const timer = setTimeout(() => {
    isTimedOut = true;
    wakePoll();
  }, waitMs);

  try {
    do {
      // Created before the query, so that an insert during the query still wakes this poll.
      const wakeUp = new Promise<void>((resolve) => (resolveWakeUp = resolve));
      const envelopes = await envelopeStore.fetchEnvelopes(pairIdHash, afterSeq);
      if (envelopes.length > 0 || isTimedOut || signal.aborted) return envelopes;
      await wakeUp;
    } while (!signal.aborted);
    return [];
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', wakePoll);
    removeInsertListener();
  }
}
