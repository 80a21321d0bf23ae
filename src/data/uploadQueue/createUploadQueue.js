import { createOperationStore } from './createOperationStore';
import {
  appendOperations,
  discardOperation,
  findNextOperation,
  keepLocalHook,
  removeExpiredOperations,
  retryOperations,
  updateOperation,
} from './operationList';
import { createQueueStorage } from './queueStorage';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 15000;

const systemClock = {
  now: () => Date.now(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
};

/**
 * The upload queue of one account: it stores operations first and sends them in order.
 *
 * `storage` has AsyncStorage's `getItem` and `setItem`. `uploadOperation(operation)` resolves with
 * the operation's new `status` and its details, and rejects if the server gave no verdict.
 * `onError` receives the unexpected failures that no caller is waiting for.
 */
export function createUploadQueue({
  uid,
  email,
  storage,
  uploadOperation,
  createId,
  onError,
  clock = systemClock,
}) {
  const store = createOperationStore(createQueueStorage({ storage, uid, email }));
  let isRunning = false;
  let activeDrain = null;
  let isPassRequested = false;
  let retryTimer = null;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  /** Resolves with whether the server gave a verdict. */
  async function sendOperation(operation) {
    const verdict = await uploadOperation(operation).catch((error) => {
      // Connection errors have a code, and are expected. One without a code is a defect.
      if (!error.code) onError(error);
      return null;
    });
    // After stop() another instance may own the storage key. It repeats the upload safely.
    if (!verdict || !isRunning) return false;
    const uploadedAtMs = verdict.status === 'uploaded' ? clock.now() : null;
    await store
      .publishThenStore((operations) =>
        updateOperation(operations, operation.operationId, { ...verdict, uploadedAtMs }),
      )
      .catch(onError);
    return true;
  }

  /** Tries each operation that can be sent. Resolves with whether all of them got a verdict. */
  async function runPass() {
    await store.load().catch(onError);
    const skippedIds = new Set();
    while (isRunning) {
      const operation = findNextOperation(store.getState().operations, skippedIds);
      if (!operation) break;
      if (await sendOperation(operation)) continue;
      skippedIds.add(operation.operationId);
      // A failed hook means no connection. Another failure, such as a function that is down, must
      // not hold back the hooks behind it.
      if (operation.type === 'saveHook') break;
    }
    return skippedIds.size === 0;
  }

  async function drainQueue() {
    let isComplete;
    do {
      isPassRequested = false;
      isComplete = await runPass();
    } while (isPassRequested && isRunning);
    activeDrain = null;

    if (isComplete) {
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } else if (isRunning) {
      retryTimer = clock.setTimeout(flush, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  /** Sends now instead of at the next retry. Resolves when the attempt ends, and never rejects. */
  function flush() {
    clock.clearTimeout(retryTimer);
    isPassRequested = true;
    activeDrain ??= drainQueue();
    return activeDrain;
  }

  async function changeOperations(getNextOperations) {
    await store.storeThenPublish((operations) =>
      getNextOperations(removeExpiredOperations(operations, clock.now())),
    );
    flush();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    flush,

    start() {
      isRunning = true;
      return flush();
    },

    stop() {
      isRunning = false;
      clock.clearTimeout(retryTimer);
    },

    /** Stores all `drafts` or none. Resolves once they are stored, without waiting for the network. */
    enqueue(drafts) {
      const createdAtMs = clock.now();
      const additions = drafts.map((draft) => ({
        ...draft,
        operationId: createId(),
        uid,
        createdAtMs,
      }));
      return changeOperations((operations) => appendOperations(operations, additions));
    },

    retry: (operationIds, { shouldTakeOver = false } = {}) =>
      changeOperations((operations) =>
        retryOperations(operations, operationIds, { shouldTakeOver }),
      ),

    discard: (operationId) =>
      changeOperations((operations) => discardOperation(operations, operationId)),

    /** `choice` is 'local' or 'server'. It settles all queued edits of that hook. */
    resolveConflict: (operationId, choice) =>
      changeOperations((operations) =>
        choice === 'local'
          ? keepLocalHook(operations, operationId)
          : discardOperation(operations, operationId),
      ),
  };
}
