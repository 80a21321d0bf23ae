import AsyncStorage from '@react-native-async-storage/async-storage';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useContext, useEffect, useMemo } from 'react';

import { useServices } from '@src/services/ServicesProvider';

import { watchConnection } from '../connection/watchConnection';
import { LOADING_STATE } from './createOperationStore';
import { createUploadQueue } from './createUploadQueue';
import { uploadOperation } from './uploadOperation';
import { yieldToUpload } from './yieldToUpload';

const UploadQueueContext = createContext(null);

function getQueryKey(uid) {
  return ['uploadQueue', uid];
}

/**
 * Runs the upload queue of the account `uid`, or none if that is null. It sits above the navigator,
 * so the queue drains whichever screen is in view.
 */
export function UploadQueueProvider({ uid, email, children }) {
  const { firebase, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const queue = useMemo(
    () =>
      uid &&
      createUploadQueue({
        uid,
        email,
        storage: AsyncStorage,
        uploadOperation: (operation) => uploadOperation(firebase, operation),
        createId: randomUUID,
        onError: (error) => crashReporter.notify(error),
      }),
    [uid, email, firebase, crashReporter],
  );

  useEffect(() => {
    if (!queue) return undefined;
    const queryKey = getQueryKey(uid);
    // The state must outlast the time in which no screen reads it.
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
    const unsubscribe = queue.subscribe(async (state) => {
      await yieldToUpload();
      queryClient.setQueryData(queryKey, state);
    });
    const stopWatching = watchConnection(queue.flush);
    queue.start();
    return () => {
      queue.stop();
      stopWatching();
      unsubscribe();
    };
  }, [queue, uid, queryClient]);

  const value = useMemo(() => ({ uid, queue }), [uid, queue]);
  return <UploadQueueContext value={value}>{children}</UploadQueueContext>;
}

/** The signed-in account's `queue` with its `loadStatus` and all `operations`. */
export function useUploadQueueState() {
  const { uid, queue } = useContext(UploadQueueContext);
  const { data = LOADING_STATE } = useQuery({ queryKey: getQueryKey(uid), queryFn: skipToken });
  return { queue, ...data };
}
