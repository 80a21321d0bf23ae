import { transferOwnership } from '@src/data/callables';

import { buildClassEntries, buildScoredClass, buildSponsor } from '../support/documents.js';
import { createClient, TEST_LOGINS } from '../support/emulator/index.js';
import { getRefusalReason, readField, readIds, setUpDatabase } from '../support/functions.js';

const HOOK = { recordType: 'hook', recordId: 'entry_1' };

let staffClient;

beforeEach(async () => {
  await setUpDatabase({
    ...buildScoredClass({ entries: [{ id: 'entry', pulls: [300] }, { id: 'second-entry' }] }),
    ...buildClassEntries({ classId: 'farm-stock', entries: [[]] }),
    ...buildSponsor(),
  });
  staffClient = await createClient(TEST_LOGINS.staff);
});

test.each([
  ['season', 'seasons', 'season'],
  ['class', 'classes', 'pro-stock'],
  ['event', 'events', 'event'],
  ['competitor', 'competitors', 'driver-1'],
  ['vehicle', 'vehicles', 'vehicle-1'],
  ['sponsor', 'sponsors', 'sponsor'],
  ['entry', 'entries', 'entry'],
])('makes the caller the owner of one %s', async (recordType, collectionId, recordId) => {
  await transferOwnership(staffClient, { recordType, recordId });
  expect(await readIds(collectionId, { ownerUid: 'staff' })).toEqual([recordId]);
});

test('transfers the entries of one event class only', async () => {
  const request = { recordType: 'classEntries', eventId: 'event', classId: 'pro-stock' };
  await transferOwnership(staffClient, request);
  expect(await readIds('entries', { ownerUid: 'staff' })).toEqual(['entry', 'second-entry']);
});

test('transfers a hook to a scorekeeper and keeps who recorded it', async () => {
  await transferOwnership(await createClient(TEST_LOGINS.secondScorekeeper), HOOK);
  expect(await readField('hooks/entry_1', 'ownerUid')).toBe('second-scorekeeper');
  expect(await readField('hooks/entry_1', 'recordedBy')).toBe('scorekeeper');
});

test('refuses a hook to other staff', async () => {
  expect(await getRefusalReason(transferOwnership(staffClient, HOOK))).toBe('notScorekeeper');
});

test('refuses a deleted record', async () => {
  const call = transferOwnership(staffClient, { recordType: 'sponsor', recordId: 'missing' });
  expect(await getRefusalReason(call)).toBe('recordNotFound');
});
