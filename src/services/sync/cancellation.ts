/** A flag that one task sets and another waits for. A wait consumes the flag. */
export type AutoResetEvent = {
  setEvent: () => void;
  /** Consumes the flag without waiting, and returns whether it was set. */
  resetEvent: () => boolean;
  waitForEvent: () => Promise<void>;
};

/** React Native's AbortSignal has no throwIfAborted method. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('throwIfAborted: signal.aborted=true');
}

/** Resolves after `delayMs`, or rejects as soon as `signal` aborts. */
export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  throwIfAborted(signal);
  await new Promise<void>((resolve) => {
    const timer = setTimeout(finishWait, delayMs);
    signal.addEventListener('abort', finishWait);
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
  throwIfAborted(signal);
}

/** Passes `runTask` a signal that aborts with `parentSignal` or after `timeoutMs`. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  parentSignal: AbortSignal | undefined,
  runTask: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  const abortTask = (): void => abortController.abort();
  const timer = setTimeout(abortTask, timeoutMs);
  parentSignal?.addEventListener('abort', abortTask);
  if (parentSignal?.aborted) abortTask();
  try {
    return await runTask(abortController.signal);
  } finally {
    clearTimeout(timer);
    parentSignal?.removeEventListener('abort', abortTask);
  }
}

/** Supports one waiting task, whose wait rejects as soon as `signal` aborts. */
export function createAutoResetEvent(signal: AbortSignal): AutoResetEvent {
  let isSet = false;
  let resolveWait: (() => void) | undefined;

  function setEvent(): void {
    isSet = true;
    resolveWait?.();
  }

  function resetEvent(): boolean {
    const wasSet = isSet;
    isSet = false;
    return wasSet;
  }

  async function waitForEvent(): Promise<void> {
    throwIfAborted(signal);
    if (!isSet) await new Promise<void>((resolve) => (resolveWait = resolve));
    resetEvent();
    throwIfAborted(signal);
  }

  signal.addEventListener('abort', setEvent);
  return { setEvent, resetEvent, waitForEvent };
}
