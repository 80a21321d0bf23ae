export const LOADING_STATE = { loadStatus: 'loading', operations: [] };

/**
 * One account's operations, in memory and in storage. Reads and writes run one at a time, and
 * nothing is written before a successful read, so an unreadable queue is never overwritten.
 */
export function createOperationStore({ readOperations, writeOperations }) {
  const listeners = new Set();
  let state = LOADING_STATE;
  let lastTask = Promise.resolve();

  function setState(loadStatus, operations) {
    state = { loadStatus, operations };
    listeners.forEach((listener) => listener(state));
  }

  function runExclusively(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  async function loadOnce() {
    if (state.loadStatus === 'ready') return;
    try {
      setState('ready', await readOperations());
    } catch (error) {
      setState('unreadable', []);
      throw error;
    }
  }

  return {
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    load: () => runExclusively(loadOnce),

    /** For the scorekeeper's changes: one that cannot be stored does not happen. */
    storeThenPublish: (getNextOperations) =>
      runExclusively(async () => {
        await loadOnce();
        const operations = getNextOperations(state.operations);
        await writeOperations(operations);
        setState('ready', operations);
      }),

    /** For the server's answers: they hold even if they cannot be stored. */
    publishThenStore: (getNextOperations) =>
      runExclusively(async () => {
        await loadOnce();
        setState('ready', getNextOperations(state.operations));
        await writeOperations(state.operations);
      }),
  };
}
