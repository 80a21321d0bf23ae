import { summarizeQueue } from '@src/data/uploadQueue/summarizeQueue';

import { createNodeUploadQueue } from './createNodeUploadQueue.js';

/** Sends operation drafts through the app's upload queue, and throws unless the server takes all. */
export async function uploadDrafts(firebase, drafts) {
  const queue = createNodeUploadQueue(firebase);
  await queue.start();
  await queue.enqueue(drafts);
  await queue.flush();
  queue.stop();

  const [unsent] = summarizeQueue(queue.getState().operations).queuedOperations;
  if (unsent) throw new Error(`An operation was not uploaded: ${JSON.stringify(unsent)}`);
}
