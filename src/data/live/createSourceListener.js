import { getSourceKey } from './source';

// A network restart emits one cache snapshot, which must not flash a warning.
const STALE_DELAY_MS = 1500;
// With nothing to show, a weak signal gets longer before the screen says "No connection".
const FIRST_DATA_TIMEOUT_MS = 8000;
const ERROR_RETRY_DELAY_MS = 10000;
// Serializing waits until the new data is on screen, and a burst of snapshots is saved once.
const SAVE_DELAY_MS = 250;

const NO_FAILURE = { isUnreachable: false, errorCode: null };

export const INITIAL_STATE = {
  data: undefined,
  receivedAt: null,
  // True once the saved copy has been read, whether or not it had a record.
  isRestored: false,
  isCurrent: false,
  ...NO_FAILURE,
};

export function getQueryKey(source) {
  return ['documents', getSourceKey(source)];
}

/** Keeps one source's query state in step with its Firestore listener and its saved copy. */
export function createSourceListener(source, { queryClient, documentReader, savedCopy, onError }) {
  const queryKey = getQueryKey(source);
  const sourceKey = getSourceKey(source);
  let unsubscribe;
  let isPinned = false;
  let isClosed = false;
  let statusTimer;
  let saveTimer;

  const getState = () => queryClient.getQueryData(queryKey) ?? INITIAL_STATE;
  const updateState = (changes) =>
    queryClient.setQueryData(queryKey, { ...getState(), ...changes });

  function setStatusTimer(callback, delayMs) {
    clearTimeout(statusTimer);
    statusTimer = setTimeout(callback, delayMs);
  }

  function waitForServer() {
    const delayMs = getState().data === undefined ? FIRST_DATA_TIMEOUT_MS : STALE_DELAY_MS;
    updateState({ isCurrent: false });
    setStatusTimer(() => updateState({ isUnreachable: true }), delayMs);
  }

  function scheduleSave() {
    if (source.isStaffOnly || saveTimer) return;
    saveTimer = setTimeout(() => {
      saveTimer = undefined;
      const { data, receivedAt } = getState();
      if (data === undefined) return;
      savedCopy.save(sourceKey, { data, receivedAt }, { isPinned }).catch(onError);
    }, SAVE_DELAY_MS);
  }

  async function restoreSavedCopy() {
    const record = source.isStaffOnly ? null : await savedCopy.load(sourceKey);
    if (isClosed || getState().data !== undefined) return;
    const isUsable = record && !(source.isSavedEmptyIgnored && record.data?.length === 0);
    updateState({ ...(isUsable && record), isRestored: true });
    if (!getState().errorCode) waitForServer();
  }

  function subscribe() {
    unsubscribe?.();
    waitForServer();
    unsubscribe = documentReader.subscribe(source, {
      onServerData(data) {
        clearTimeout(statusTimer);
        updateState({ ...NO_FAILURE, data, receivedAt: Date.now(), isCurrent: true });
        scheduleSave();
      },
      onCacheSnapshot() {
        if (getState().isCurrent) waitForServer();
      },
      // An error ends a Firestore listener.
      onError(error) {
        updateState({ isCurrent: false, isUnreachable: true, errorCode: error.code });
        setStatusTimer(subscribe, ERROR_RETRY_DELAY_MS);
      },
    });
  }

  subscribe();
  if (getState().data === undefined) restoreSavedCopy();

  return {
    pin() {
      if (isPinned) return;
      isPinned = true;
      scheduleSave();
    },

    /** Resubscribes after an error, and shows the loading state again if there is no data. */
    retry() {
      const { data, errorCode, isCurrent } = getState();
      if (isCurrent) return;
      if (data === undefined) updateState(NO_FAILURE);
      if (errorCode) subscribe();
      else waitForServer();
    },

    close() {
      isClosed = true;
      unsubscribe();
      clearTimeout(statusTimer);
      updateState(source.isStaffOnly ? INITIAL_STATE : { ...NO_FAILURE, isCurrent: false });
    },
  };
}
