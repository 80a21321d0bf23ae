import { createUploadQueue } from '@src/data/uploadQueue/createUploadQueue';
import { buildSaveHook } from '@src/data/uploadQueue/operations';
import { summarizeQueue } from '@src/data/uploadQueue/summarizeQueue';

import { createMemoryStorage } from './createMemoryStorage.js';

export const EVENT_CLASS = { eventId: 'event', classId: 'pro-stock' };
export const UPLOADED = { status: 'uploaded' };
export const REJECTED = { status: 'rejected', rejection: { reason: 'notOwner', code: null } };
export const OFFLINE = Object.assign(new Error('The client is offline.'), { code: 'unavailable' });

export function buildEntry(id) {
  return { id, ...EVENT_CLASS, competitorId: 'competitor', vehicleId: 'vehicle', driverName: id };
}

export function buildHookDraft(entryId, distanceMilliFt = 300000, baseRevision = 0) {
  return buildSaveHook({
    entry: buildEntry(entryId),
    attempt: 1,
    values: { distanceMilliFt },
    baseRevision,
  });
}

/** Operation ids are '1', '2' and so on. `answers` maps one to its verdict or error. */
export async function startQueue({
  storage = createMemoryStorage(),
  answers = {},
  uid = 'pat',
  email = `${uid}@example.com`,
} = {}) {
  let lastId = 0;
  const sentOperations = [];
  const queue = createUploadQueue({
    uid,
    email,
    storage,
    createId: () => String((lastId += 1)),
    onError: jest.fn(),
    async uploadOperation(operation) {
      sentOperations.push(operation);
      const answer = answers[operation.operationId] ?? UPLOADED;
      if (answer instanceof Error) throw answer;
      return answer;
    },
  });
  await queue.start();
  return {
    queue,
    storage,
    answers,
    sentOperations,
    getSentIds: () => sentOperations.map(({ operationId }) => operationId),
    getSummary: () => summarizeQueue(queue.getState().operations),
  };
}

/** Lets the drain that an action started finish. */
export const finishDrain = () => jest.advanceTimersByTimeAsync(0);

export async function enqueueAndDrain(drafts, options) {
  const context = await startQueue(options);
  await context.queue.enqueue(drafts);
  await finishDrain();
  return context;
}
