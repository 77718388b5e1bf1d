import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

export async function waitUntil(checkCondition, timeoutMs = 20_000) {
  const deadlineMs = Date.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (Date.now() > deadlineMs)
      throw new Error(`waitUntil: condition is false after timeoutMs=${timeoutMs}`);
    await delay(POLL_INTERVAL_MS);
  }
}
