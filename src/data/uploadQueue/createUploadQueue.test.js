import {
  EVENT_CLASS,
  OFFLINE,
  REJECTED,
  buildEntry,
  buildHookDraft,
  enqueueAndDrain,
  finishDrain,
} from '../../../tests/support/uploadQueue';
import { buildAddEntry, buildStartClass, buildUpdateEntries } from './operations';

const CONFLICT = { status: 'conflict', serverHook: { distanceMilliFt: 310100, revision: 3 } };

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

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
