import * as callables from '@src/data/callables';

import { buildScoredClass } from '../support/documents.js';
import {
  createClient,
  createStaffAccount,
  TEST_LOGINS,
  writeDocuments,
} from '../support/emulator/index.js';
import { getRefusalReason, setUpDatabase, updateDocument } from '../support/functions.js';

const CALLABLE_BY_NAME = new Map(Object.entries(callables));
const EVENT = { eventId: 'event' };
const EVENT_CLASS = { eventId: 'event', classId: 'pro-stock' };

const NON_STAFF_REASONS = { viewer: 'notSignedIn', noRole: 'notStaff', revoked: 'notStaff' };
const REASONS_BY_AUDIENCE = {
  staff: { ...NON_STAFF_REASONS, staff: null, demoted: null, nonOwner: null, owner: null },
  scorekeepers: {
    ...NON_STAFF_REASONS,
    staff: 'notScorekeeper',
    demoted: 'notScorekeeper',
    nonOwner: null,
    owner: null,
  },
  'the owner': {
    ...NON_STAFF_REASONS,
    staff: 'notOwner',
    demoted: 'notOwner',
    nonOwner: 'notOwner',
    owner: null,
  },
};

/** In calling order. The owner, a scorekeeper, is last because their call may delete the record. */
let clients;

beforeAll(async () => {
  const owner = await setUpDatabase({});
  const revokedLogin = await createStaffAccount({ uid: 'revoked', role: 'scorekeeper' });
  const demotedLogin = await createStaffAccount({ uid: 'demoted', role: 'scorekeeper' });
  clients = {
    viewer: await createClient(),
    noRole: await createClient(TEST_LOGINS.noRole),
    revoked: await createClient(revokedLogin),
    staff: await createClient(TEST_LOGINS.staff),
    demoted: await createClient(demotedLogin),
    nonOwner: await createClient(TEST_LOGINS.secondScorekeeper),
    owner,
  };
  // Both have signed in, so their tokens still say scorekeeper.
  await writeDocuments({ 'staffUsers/revoked': null });
  await updateDocument('staffUsers/demoted', { role: 'staff' });
});

const CALLS = [
  ['startEvent', 'scorekeepers', 'pending', EVENT],
  ['endEvent', 'scorekeepers', 'pulling', EVENT],
  ['cancelEvent', 'the owner', 'pending', EVENT],
  ['restoreEvent', 'the owner', 'pending', EVENT],
  ['startClass', 'scorekeepers', 'pending', EVENT_CLASS],
  ['finalizeClass', 'scorekeepers', 'pulling', EVENT_CLASS],
  ['reopenClass', 'scorekeepers', 'final', EVENT_CLASS],
  ['cancelClass', 'scorekeepers', 'pulling', EVENT_CLASS],
  ['setCurrentSeason', 'staff', 'pending', { seasonId: 'season' }],
  ['setSeasonYear', 'the owner', 'pending', { seasonId: 'season', year: 2026 }],
  ['transferOwnership', 'staff', 'pending', { recordType: 'event', recordId: 'event' }],
  ['deleteRecord', 'the owner', 'pending', { recordType: 'event', recordId: 'event' }],
  ['setRole', 'scorekeepers', 'pending', { email: 'new@drawbar.test', role: 'staff' }],
];

test('the cases below cover every callable', () => {
  expect(CALLS.map(([name]) => name).sort()).toEqual([...CALLABLE_BY_NAME.keys()].sort());
});

describe.each(CALLS)('%s', (name, audience, classStatus, request) => {
  const callFunction = CALLABLE_BY_NAME.get(name);

  test(`is for ${audience} only`, async () => {
    await writeDocuments(buildScoredClass({ status: classStatus, entries: [] }));
    const reasons = {};
    for (const [callerName, client] of Object.entries(clients)) {
      reasons[callerName] = await getRefusalReason(callFunction(client, request));
    }
    expect(reasons).toEqual(REASONS_BY_AUDIENCE[audience]);
  });

  test('refuses a request without data', async () => {
    expect(await getRefusalReason(callFunction(clients.owner))).toBe('invalidRequest');
  });
});

test.each(['', 'event/eventClasses/pro-stock', '..', '__id__', 'a'.repeat(2000), 7])(
  'a malformed id is refused (case %#)',
  async (eventId) => {
    const call = callables.startEvent(clients.owner, { eventId });
    expect(await getRefusalReason(call)).toBe('invalidRequest');
  },
);

test.each(['staffUser', 'result', 'hook'])('deleteRecord refuses a %s', async (recordType) => {
  const call = callables.deleteRecord(clients.owner, { recordType, recordId: 'any' });
  expect(await getRefusalReason(call)).toBe('invalidRequest');
});
