import { randomUUID } from 'node:crypto';

import { createUploadQueue } from '@src/data/uploadQueue/createUploadQueue';
import { uploadOperation } from '@src/data/uploadQueue/uploadOperation';

import { createMemoryStorage } from '../../tests/support/createMemoryStorage.js';

/**
 * The app's upload queue for the account that the client `firebase` is signed in as. A second queue
 * on the same `storage` is that phone after a restart.
 */
export function createNodeUploadQueue(
  firebase,
  { storage = createMemoryStorage(), timeoutMs, clock } = {},
) {
  return createUploadQueue({
    uid: firebase.auth.currentUser.uid,
    email: firebase.auth.currentUser.email,
    storage,
    uploadOperation: (operation) => uploadOperation(firebase, operation, { timeoutMs }),
    createId: randomUUID,
    onError: console.error,
    clock,
  });
}
