import { calculateRetryDelayMs } from '../../../src/utils/sync/retryDelay';

test.each([
  [{ failureCount: 1, jitterFraction: 0, retryAfterMs: 0 }, 1000],
  [{ failureCount: 3, jitterFraction: 0.5, retryAfterMs: 0 }, 6000],
  [{ failureCount: 2000, jitterFraction: 1, retryAfterMs: 0 }, 60_000],
  [{ failureCount: 1, jitterFraction: 0, retryAfterMs: 120_000 }, 120_000],
  [{ failureCount: 1, jitterFraction: 0, retryAfterMs: 1e12 }, 3_600_000],
])('delays %j by %i ms', (parameters, expectedDelayMs) => {
  expect(calculateRetryDelayMs(parameters)).toBe(expectedDelayMs);
});
