import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Calls `check` until it neither throws nor returns `false`, `null` or 0, and returns its value.
 * An assertion is a valid check: on timeout its last error is thrown.
 */
export async function waitUntil(check, { timeoutMs = 30000, intervalMs = 50 } = {}) {
  const deadline = Date.now() + timeoutMs;
  let lastError;
  do {
    try {
      const value = await check();
      if (value || value === undefined) return value;
      lastError = new Error(`waitUntil timed out after ${timeoutMs} ms: check returned ${value}`);
    } catch (error) {
      lastError = error;
    }
    await sleep(intervalMs);
  } while (Date.now() < deadline);
  throw lastError;
}
