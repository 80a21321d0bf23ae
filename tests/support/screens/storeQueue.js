import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createUploadQueue } from '@src/data/uploadQueue/createUploadQueue';

/** Leaves `drafts` in the stored upload queue of `login`, as an earlier run of the app would. */
export async function storeQueue({ uid, email }, drafts) {
  const queue = createUploadQueue({ uid, email, storage: AsyncStorage, createId: randomUUID });
  await queue.enqueue(drafts);
}
