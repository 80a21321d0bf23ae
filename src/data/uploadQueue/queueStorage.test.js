import { createMemoryStorage } from '../../../tests/support/createMemoryStorage';
import {
  OFFLINE,
  REJECTED,
  UPLOADED,
  buildHookDraft,
  enqueueAndDrain,
  finishDrain,
  startQueue,
} from '../../../tests/support/uploadQueue';

const STORAGE_KEY = 'uploadQueue:pat';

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
