import { runTransaction } from 'firebase/firestore';

const DEFAULT_TIMEOUT_MS = 15000;

function createTimeoutError(timeoutMs) {
  const error = new Error(`The transaction did not finish within timeoutMs=${timeoutMs}.`);
  return Object.assign(error, { code: 'deadline-exceeded' });
}

/**
 * Runs `updateFunction(transaction)` once and resolves with its result. Every client write goes
 * through here, because `setDoc` hangs offline and resends a stale value on its own later.
 *
 * Rejects with code 'deadline-exceeded' after `timeoutMs`. A commit that was already sent by then
 * can still be applied, so a write must be safe to repeat: choose document ids before the call.
 */
export function runWriteTransaction(
  firebase,
  updateFunction,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {},
) {
  return new Promise((resolve, reject) => {
    let timeoutError = null;
    const timer = setTimeout(() => {
      timeoutError = createTimeoutError(timeoutMs);
      reject(timeoutError);
    }, timeoutMs);

    async function updateUnlessTimedOut(transaction) {
      const result = await updateFunction(transaction);
      // Reads that answer after the caller gave up must not lead to a commit.
      if (timeoutError) throw timeoutError;
      return result;
    }

    runTransaction(firebase.firestore, updateUnlessTimedOut, { maxAttempts: 1 })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
