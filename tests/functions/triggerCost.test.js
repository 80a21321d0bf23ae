import { addDerivedDocuments, buildScoredClass } from '../support/documents.js';
import { adminFirestore } from '../support/emulator/index.js';
import { runTrigger, setUpDatabase } from '../support/functions.js';

// Silences the triggers that runTrigger runs in this process.
jest.mock('firebase-functions/logger');

const transactionSpy = jest.spyOn(adminFirestore, 'runTransaction');

const documents = addDerivedDocuments({
  ...buildScoredClass({ event: { id: 'live' }, entries: [{ id: 'pulling', pulls: [300] }] }),
  ...buildScoredClass({ status: 'final', event: { id: 'earlier' }, entries: [300] }),
  ...buildScoredClass({ status: 'final', entries: [{ id: 'final', pulls: [300] }] }),
});

beforeAll(() => setUpDatabase(documents));

function createSnapshot(path, data) {
  return { exists: data !== null, id: path.split('/').at(-1), data: () => data };
}

/** How many transactions the trigger runs when `path` changes from `before` to `after`. */
async function countTransactions(triggerName, path, before, after) {
  transactionSpy.mockClear();
  await runTrigger(triggerName, {
    before: createSnapshot(path, before),
    after: createSnapshot(path, after),
  });
  return transactionSpy.mock.calls.length;
}

test.each([
  ['an edited hook in a final class', 1, 'onHookWrite', 'hooks/final_1', { voided: true }],
  ['an edited hook in a pulling class', 0, 'onHookWrite', 'hooks/pulling_1', { voided: true }],
  ['a transferred hook', 0, 'onHookWrite', 'hooks/final_1', { ownerUid: 'staff' }],
  ['a draw in a pulling class', 0, 'onEntryWrite', 'entries/pulling', { hookOrder: 9 }],
  ['a transferred entry', 0, 'onEntryWrite', 'entries/final', { ownerUid: 'staff' }],
  ['the copy of a new name', 0, 'onEntryWrite', 'entries/final', { driverName: 'Old' }],
  [
    'a renamed driver with three entries in one class',
    1,
    'onCompetitorUpdate',
    'competitors/driver-1',
    { lastName: 'Old' },
  ],
  ['a new hometown', 0, 'onCompetitorUpdate', 'competitors/driver-1', { hometown: 'Old' }],
  ["an event's status move", 0, 'onEventUpdate', 'events/event', { status: 'live' }],
  ['a points lock', 0, 'onSeasonWrite', 'seasons/season', { pointsLocked: false }],
])('%s costs %d transactions', async (title, expectedCount, triggerName, path, oldFields) => {
  const after = documents[path];
  const before = { ...after, ...oldFields };
  expect(await countTransactions(triggerName, path, before, after)).toBe(expectedCount);
});

test.each([
  ['onHookWrite', 'hooks/final_1'],
  ['onEntryWrite', 'entries/final'],
])('%s runs no transaction for a document of a deleted event', async (triggerName, path) => {
  const before = { ...documents[path], eventId: 'deleted' };
  expect(await countTransactions(triggerName, path, before, null)).toBe(0);
});
