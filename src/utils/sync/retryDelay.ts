import { MAX_RETRY_AFTER_MS, MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from '../../config/syncLimits';

type RetryParameters = {
  /** The number of consecutive failures, starting at 1. */
  failureCount: number;
  /** A random value from 0 to 1. */
  jitterFraction: number;
  /** The relay's Retry-After value, or 0. */
  retryAfterMs: number;
};

/** Exponential backoff with jitter: 1–2 s after the first failure, up to 30–60 s. */
export function calculateRetryDelayMs({
  failureCount,
  jitterFraction,
  retryAfterMs,
}: RetryParameters): number {
  const lowerBoundMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS / 2);
  return Math.max(lowerBoundMs * (1 + jitterFraction), Math.min(retryAfterMs, MAX_RETRY_AFTER_MS));
}
