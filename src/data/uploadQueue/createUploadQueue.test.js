import { createMemoryStorage } from '../../../tests/support/createMemoryStorage';
import { createUploadQueue } from './createUploadQueue';
import { buildAddEntry, buildSaveHook, buildStartClass, buildUpdateEntries } from './operations';
import { summarizeQueue } from './summarizeQueue';

const EVENT_CLASS = { eventId: 'event', classId: 'pro-stock' };
const STORAGE_KEY = 'uploadQueue:pat';
const UPLOADED = { status: 'uploaded' };
const REJECTED = { status: 'rejected', rejection: { reason: 'notOwner', code: null } };
const CONFLICT = { status: 'conflict', serverHook: { distanceMilliFt: 310100, revision: 3 } };
const OFFLINE = Object.assign(new Error('The client is offline.'), { code: 'unavailable' });

function buildEntry(id) {
  return { id, ...EVENT_CLASS, competitorId: 'competitor', vehicleId: 'vehicle', driverName: id };
}

function buildHookDraft(entryId, distanceMilliFt = 300000, baseRevision = 0) {
  return buildSaveHook({
    entry: buildEntry(entryId),
    attempt: 1,
    values: { distanceMilliFt },
    baseRevision,
  });
}

/** Operation ids are '1', '2' and so on. `answers` maps one to its verdict or error. */
async function startQueue({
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
const finishDrain = () => jest.advanceTimersByTimeAsync(0);

async function enqueueAndDrain(drafts, options) {
  const context = await startQueue(options);
  await context.queue.enqueue(drafts);
  await finishDrain();
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('enqueue', () => {
  test('resolves while the upload has no answer', async () => {
    const { queue, storage } = await startQueue({ answers: { 1: new Promise(() => {}) } });

    await queue.enqueue([buildHookDraft('a')]);

    expect(JSON.parse(await storage.getItem(STORAGE_KEY)).operations).toHaveLength(1);
  });

  test('rejects, and neither shows nor sends the drafts, if they cannot be stored', async () => {
    const { queue, storage, getSentIds } = await startQueue();
    storage.setItem = () => Promise.reject(new Error('database or disk is full'));

    await expect(queue.enqueue([buildHookDraft('a'), buildHookDraft('b')])).rejects.toMatchObject({
      code: 'upload-queue/not-stored',
    });
    await queue.flush();

    expect(queue.getState().operations).toEqual([]);
    expect(getSentIds()).toEqual([]);
  });

  test('stores concurrent calls without losing one', async () => {
    const { queue, storage } = await startQueue({ answers: { 1: OFFLINE } });

    await Promise.all(['a', 'b', 'c'].map((entryId) => queue.enqueue([buildHookDraft(entryId)])));

    expect(JSON.parse(await storage.getItem(STORAGE_KEY)).operations).toHaveLength(3);
  });

  test('bases an edit on the revision of its queued predecessor', async () => {
    const { sentOperations } = await enqueueAndDrain([
      buildHookDraft('a', 1000, 4),
      buildHookDraft('a', 2000, 4),
    ]);

    expect(sentOperations.map(({ baseRevision }) => baseRevision)).toEqual([4, 5]);
  });

  test('keeps the given base revision once its predecessor is uploaded', async () => {
    const { queue, sentOperations } = await enqueueAndDrain([buildHookDraft('a')]);

    await queue.enqueue([buildHookDraft('a', 2000, 7)]);
    await finishDrain();

    expect(sentOperations[1].baseRevision).toBe(7);
  });

  test('drops uploaded operations after a day, and never a queued one', async () => {
    const { queue } = await enqueueAndDrain([buildHookDraft('a'), buildHookDraft('b')], {
      answers: { 2: REJECTED },
    });
    jest.advanceTimersByTime(24 * 60 * 60 * 1000);

    await queue.enqueue([]);

    expect(queue.getState().operations).toMatchObject([{ operationId: '2' }]);
  });
});

describe('stored queue', () => {
  test('opens version 1 as the first release wrote it', async () => {
    const storage = createMemoryStorage();
    await storage.setItem(
      STORAGE_KEY,
      `{"version":1,"operations":[{"type":"saveHook","eventId":"event","classId":"pro-stock",
        "baseRevision":0,"shouldTakeOver":false,"payload":{"hookId":"a_1","entryId":"a","attempt":1,
        "driverName":"Dale Hartman","values":{"distanceMilliFt":312450,"fullPull":false,
        "disqualified":false,"dqReason":"","voided":false}},"operationId":"stored","uid":"pat",
        "createdAtMs":1784424600000,"status":"pending","rejection":null,"serverHook":null,
        "uploadedAtMs":null}]}`,
    );

    const { sentOperations } = await startQueue({ storage });

    expect(sentOperations).toMatchObject([
      { operationId: 'stored', payload: { values: { distanceMilliFt: 312450 } } },
    ]);
  });

  test.each([
    ['truncated text', '{"version":1,"operations":[{"ty'],
    ['an unknown operation', '{"version":1,"operations":[{"type":"weighIn"}]}'],
    ['a later version', '{"version":2,"operations":[]}'],
  ])('never overwrites %s', async (_, text) => {
    const storage = createMemoryStorage();
    await storage.setItem(STORAGE_KEY, text);
    const { queue } = await startQueue({ storage });

    await expect(queue.enqueue([buildHookDraft('a')])).rejects.toMatchObject({
      code: 'upload-queue/unreadable',
    });

    expect(await storage.getItem(STORAGE_KEY)).toBe(text);
  });

  test('opens once a failed read succeeds', async () => {
    const storage = createMemoryStorage();
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('database is locked'));
    const { queue } = await startQueue({ storage });

    await queue.enqueue([buildHookDraft('a')]);

    expect(queue.getState().loadStatus).toBe('ready');
  });

  test('is not sent by another account on the same phone', async () => {
    const { queue, storage } = await enqueueAndDrain([buildHookDraft('a')], {
      answers: { 1: OFFLINE },
    });
    queue.stop();

    const { getSentIds } = await startQueue({ storage, uid: 'sam' });

    expect(getSentIds()).toEqual([]);
  });

  test('is sent by the new account of a colleague who was removed and added again', async () => {
    const { queue, storage } = await enqueueAndDrain([buildHookDraft('a')], {
      answers: { 1: OFFLINE },
    });
    queue.stop();

    const { sentOperations } = await startQueue({
      storage,
      uid: 'new-pat',
      email: 'pat@example.com',
    });

    expect(sentOperations).toMatchObject([{ operationId: '1', uid: 'new-pat' }]);
  });

  test('keeps draining when the verdicts cannot be stored', async () => {
    const drafts = [buildHookDraft('a'), buildHookDraft('b')];
    const { queue, storage, answers, getSummary } = await enqueueAndDrain(drafts, {
      answers: { 1: OFFLINE },
    });
    storage.setItem = () => Promise.reject(new Error('database or disk is full'));
    answers[1] = UPLOADED;

    await queue.flush();

    expect(getSummary().queuedOperations).toEqual([]);
  });
});

describe('draining', () => {
  test('sends no later hook while an earlier one cannot reach the server', async () => {
    const { getSentIds } = await enqueueAndDrain([buildHookDraft('a'), buildHookDraft('b')], {
      answers: { 1: OFFLINE },
    });

    expect(getSentIds()).toEqual(['1']);
  });

  test('retries after 1, 2, 4, 8 and then every 15 seconds', async () => {
    const { sentOperations } = await enqueueAndDrain([buildHookDraft('a')], {
      answers: { 1: OFFLINE },
    });

    await jest.advanceTimersByTimeAsync(45000);

    expect(sentOperations).toHaveLength(7);
  });

  test('does not retry after stop', async () => {
    const { queue, sentOperations } = await enqueueAndDrain([buildHookDraft('a')], {
      answers: { 1: OFFLINE },
    });

    queue.stop();
    await jest.advanceTimersByTimeAsync(45000);

    expect(sentOperations).toHaveLength(1);
  });

  test.each([
    ['refused', REJECTED],
    ['unanswered', OFFLINE],
  ])('sends hooks past a class start that is %s, and holds its reorder', async (_, answer) => {
    const reorder = buildUpdateEntries({
      ...EVENT_CLASS,
      changes: [{ entryId: 'a', hookOrder: 9 }],
    });

    const { getSentIds } = await enqueueAndDrain(
      [buildStartClass(EVENT_CLASS), reorder, buildHookDraft('a')],
      { answers: { 1: answer } },
    );

    expect(getSentIds()).toEqual(['1', '3']);
  });

  test('sends a hook past a refused reorder of its entry', async () => {
    const reorder = buildUpdateEntries({
      ...EVENT_CLASS,
      changes: [{ entryId: 'a', hookOrder: 9 }],
    });

    const { getSentIds } = await enqueueAndDrain([reorder, buildHookDraft('a')], {
      answers: { 1: REJECTED },
    });

    expect(getSentIds()).toEqual(['1', '2']);
  });

  test('holds only the later edits of a rejected hook', async () => {
    const drafts = [buildHookDraft('a'), buildHookDraft('a'), buildHookDraft('b')];

    const { getSentIds } = await enqueueAndDrain(drafts, { answers: { 1: REJECTED } });

    expect(getSentIds()).toEqual(['1', '3']);
  });

  test('holds the hook of a rejected walk-up entry', async () => {
    const drafts = [buildAddEntry({ entry: buildEntry('a') }), buildHookDraft('a')];

    const { getSummary } = await enqueueAndDrain(drafts, { answers: { 1: REJECTED } });

    expect(getSummary().queuedOperations[1]).toMatchObject({
      status: 'pending',
      problem: { operationId: '1' },
    });
  });
});

describe('decisions', () => {
  test('sends a retried operation with the takeover that was agreed to', async () => {
    const { queue, sentOperations } = await enqueueAndDrain([buildHookDraft('a')], {
      answers: { 1: REJECTED },
    });

    await queue.retry(['1'], { shouldTakeOver: true });
    await finishDrain();

    expect(sentOperations.map(({ shouldTakeOver }) => shouldTakeOver)).toEqual([false, true]);
  });

  test('discards a walk-up entry together with its hooks', async () => {
    const drafts = [buildAddEntry({ entry: buildEntry('a') }), buildHookDraft('a')];
    const { queue } = await enqueueAndDrain(drafts, { answers: { 1: REJECTED } });

    await queue.discard('1');

    expect(queue.getState().operations).toEqual([]);
  });

  test('sends the reorder behind a discarded class start', async () => {
    const reorder = buildUpdateEntries({
      ...EVENT_CLASS,
      changes: [{ entryId: 'a', hookOrder: 9 }],
    });
    const { queue, getSentIds } = await enqueueAndDrain([buildStartClass(EVENT_CLASS), reorder], {
      answers: { 1: REJECTED },
    });

    await queue.discard('1');
    await finishDrain();

    expect(getSentIds()).toEqual(['1', '2']);
  });

  test('does not discard a pending operation', async () => {
    const { queue } = await enqueueAndDrain([buildHookDraft('a')], { answers: { 1: OFFLINE } });

    await queue.discard('1');

    expect(queue.getState().operations).toHaveLength(1);
  });

  test('shows the last queued values in a conflict', async () => {
    const drafts = [buildHookDraft('a', 301000), buildHookDraft('a', 301100)];

    const { getSummary } = await enqueueAndDrain(drafts, { answers: { 1: CONFLICT } });

    expect(getSummary().problems).toMatchObject([
      { localValues: { distanceMilliFt: 301100 }, serverHook: { distanceMilliFt: 310100 } },
    ]);
  });

  test("sends only the last edit, on the server's revision, when the local value is right", async () => {
    const drafts = [buildHookDraft('a', 301000), buildHookDraft('a', 301100)];
    const { queue, sentOperations } = await enqueueAndDrain(drafts, { answers: { 1: CONFLICT } });

    await queue.resolveConflict('1', 'local');
    await finishDrain();

    expect(sentOperations.slice(1)).toMatchObject([
      { baseRevision: 3, payload: { values: { distanceMilliFt: 301100 } } },
    ]);
  });

  test("removes all edits of the hook when the server's value is right", async () => {
    const drafts = [buildHookDraft('a', 301000), buildHookDraft('a', 301100)];
    const { queue } = await enqueueAndDrain(drafts, { answers: { 1: CONFLICT } });

    await queue.resolveConflict('1', 'server');

    expect(queue.getState().operations).toEqual([]);
  });
});
