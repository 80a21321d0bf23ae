import { z } from 'zod';

/**
 * The stored queue is `{ version, operations }` under one key per account. A phone can hold hooks
 * across an app update, so a new version must add a migration from every earlier one here.
 */
const STORED_VERSION = 1;

const storedQueueSchema = z.object({
  version: z.literal(STORED_VERSION),
  operations: z.array(
    z.looseObject({
      operationId: z.string(),
      type: z.enum(['saveHook', 'updateEntries', 'addEntry', 'startEvent', 'startClass']),
      status: z.enum(['pending', 'rejected', 'conflict', 'uploaded']),
      payload: z.looseObject({}),
    }),
  ),
});

function createStorageError(code, message, cause) {
  return Object.assign(new Error(message, { cause }), { code });
}

/**
 * Reads and writes one account's operations. A colleague who is removed and added again gets a new
 * `uid`, so a second key leads from their `email` to the queue that they left on this phone.
 */
export function createQueueStorage({ storage, uid, email }) {
  const aliasKey = `uploadQueueAlias:${email}`;
  const ownKey = `uploadQueue:${uid}`;
  let queueKey = null;

  return {
    /** Rejects with code 'upload-queue/unreadable'. The caller must not write after that. */
    async readOperations() {
      try {
        queueKey = await storage.getItem(aliasKey);
        const text = await storage.getItem(queueKey ?? ownKey);
        if (text === null) return [];
        const { operations } = storedQueueSchema.parse(JSON.parse(text));
        return operations.map((operation) => ({ ...operation, uid }));
      } catch (error) {
        throw createStorageError('upload-queue/unreadable', 'Cannot read the upload queue.', error);
      }
    },

    /** Rejects with code 'upload-queue/not-stored'. */
    async writeOperations(operations) {
      try {
        if (queueKey === null) {
          await storage.setItem(aliasKey, ownKey);
          queueKey = ownKey;
        }
        await storage.setItem(queueKey, JSON.stringify({ version: STORED_VERSION, operations }));
      } catch (error) {
        const message = `Cannot store the upload queue of operationCount=${operations.length}.`;
        throw createStorageError('upload-queue/not-stored', message, error);
      }
    },
  };
}
