import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, { timeoutMs = 60_000, intervalMs = 25 } = {}) {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(intervalMs);
  }
  throw new Error(`Condition was not met within ${timeoutMs} ms: ${getValue}`);
}
