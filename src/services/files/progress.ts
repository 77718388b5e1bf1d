/** Receives a fraction from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The number of bytes that a streamed copy moves between two calls of yieldToEventLoop. */
export const CHUNK_BYTE_COUNT = 256 * 1024;

/** Lets pending renders and touches run. Awaiting a resolved promise would not: it stays in the same task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
