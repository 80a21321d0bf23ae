import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useConnection } from '@src/data/connection/useConnection';
import { useServices } from '@src/services/ServicesProvider';

function createOfflineError() {
  return Object.assign(new Error('The phone is offline.'), { code: 'unavailable' });
}

/**
 * A mutation of `action(firebase, input)` that fails at once offline. `run(input, callbacks)` is
 * ignored while a call is pending, also within the frame before a button shows that it is busy.
 * Its `onSuccess` and `onError` callbacks are not called after unmounting.
 */
export function useServerAction(action) {
  const { firebase } = useServices();
  const { isOnline } = useConnection();
  const isRunning = useRef(false);
  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: (input) =>
      isOnline ? action(firebase, input) : Promise.reject(createOfflineError()),
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function run(input, callbacks) {
    if (isRunning.current) return;
    isRunning.current = true;
    mutate(input, callbacks);
  }

  return { run, isPending, isSuccess, error, reset };
}
