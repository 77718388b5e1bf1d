import { MIN_RETRY_DELAY_MS } from '../../config/syncLimits';
import { calculateRetryDelayMs } from '../../utils/sync/retryDelay';
import { MAX_WAIT_SECONDS, type Envelope } from '../../utils/sync/wireSchema';
import type { Dependencies } from '../dependencies';
import { RelayError } from '../device/relayClient';
import { throwIfAborted, waitForDelay } from './cancellation';

export type RelayDependencies = Pick<Dependencies, 'clock' | 'randomSource' | 'relayClient'>;

type RetryOptions = { signal: AbortSignal; onFailure?: () => void };

/** Repeats `runAttempt` with backoff while it throws a retryable RelayError. Any other error is rethrown. */
export async function retryWithBackoff<Result>(
  { randomSource }: RelayDependencies,
  runAttempt: () => Promise<Result>,
  { signal, onFailure }: RetryOptions,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    throwIfAborted(signal);
    try {
      return await runAttempt();
    } catch (error) {
      if (signal.aborted || !(error instanceof RelayError && error.isRetryable)) throw error;
      onFailure?.();
      const [randomByte = 0] = randomSource.getRandomBytes(1);
      const delayMs = calculateRetryDelayMs({
        failureCount: attemptCount,
        jitterFraction: randomByte / 255,
        retryAfterMs: error.retryAfterMs,
      });
      await waitForDelay(delayMs, signal);
    }
  }
}

/** One long poll. An immediate empty response, as from a relay that is shutting down, is delayed. */
export async function longPollEnvelopes(
  { clock, relayClient }: RelayDependencies,
  pairId: string,
  { afterSeq, signal }: { afterSeq?: number; signal: AbortSignal },
): Promise<Envelope[]> {
  const startMs = clock.getTimestampMs();
  const envelopes = await relayClient.fetchEnvelopes(pairId, {
    afterSeq,
    waitSeconds: MAX_WAIT_SECONDS,
    signal,
  });
  const isImmediate = clock.getTimestampMs() - startMs < MIN_RETRY_DELAY_MS;
  if (envelopes.length === 0 && isImmediate) await waitForDelay(MIN_RETRY_DELAY_MS, signal);
  return envelopes;
}
