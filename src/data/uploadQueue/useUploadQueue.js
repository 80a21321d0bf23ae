import { useMemo } from 'react';

import { summarizeQueue } from './summarizeQueue';
import { useUploadQueueState } from './UploadQueueProvider';
import { yieldToUpload } from './yieldToUpload';

/** The signed-in account's queued operations and problems, and the actions of its queue. */
export function useUploadQueue() {
  const { queue, loadStatus, operations } = useUploadQueueState();
  return useMemo(() => {
    const { enqueue, retry, discard, resolveConflict, flush } = queue ?? {};
    const { queuedOperations, problems } = summarizeQueue(operations);
    return {
      loadStatus,
      queuedOperations,
      queuedCount: queuedOperations.length,
      problems,
      enqueue: (drafts) => enqueue(drafts).then(yieldToUpload),
      retry,
      discard,
      resolveConflict,
      flush,
    };
  }, [queue, loadStatus, operations]);
}
