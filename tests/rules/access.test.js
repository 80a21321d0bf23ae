import { collection, doc, getDoc, getDocs } from 'firebase/firestore';

import {
  buildAdmissionPrice,
  buildEvent,
  buildEventClass,
  buildHookRevision,
  buildStaffUser,
  FIXED_NOW,
} from '../support/documents.js';
import {
  canWrite,
  getFirestoreAs,
  isAllowed,
  listAllowedCallers,
  seedDocuments,
  setUpRulesTests,
} from '../support/rules.js';
import { BUILD_NEW_RECORD, buildHookWrite } from '../support/rulesRecords.js';

const SIGNED_IN = ['no-role', 'staff', 'scorekeeper', 'revoked', 'demoted', 'no-claim'];
const EVERYONE = ['viewer', ...SIGNED_IN];
const STAFF = ['staff', 'scorekeeper', 'demoted'];

setUpRulesTests();

function listGetters(getPath) {
  return listAllowedCallers((uid) => isAllowed(getDoc(doc(getFirestoreAs(uid), getPath(uid)))));
}

function listListers(path) {
  return listAllowedCallers((uid) => isAllowed(getDocs(collection(getFirestoreAs(uid), path))));
}

/** `buildStored(uid)` is seeded before `uid` tries to write `buildWrite(uid)`. */
function listWriters(buildWrite, buildStored = () => ({})) {
  return listAllowedCallers(async (uid) => {
    await seedDocuments(buildStored(uid));
    return canWrite(buildWrite(uid), uid);
  });
}

describe('reading', () => {
  describe.each([
    ['seasons', EVERYONE],
    ['classes', EVERYONE],
    ['events', EVERYONE],
    ['events/event/admissionPrices', EVERYONE],
    ['events/event/eventClasses', EVERYONE],
    ['competitors', EVERYONE],
    ['vehicles', EVERYONE],
    ['entries', EVERYONE],
    ['hooks', EVERYONE],
    ['results', EVERYONE],
    ['standings', EVERYONE],
    ['sponsors', EVERYONE],
    ['hookRevisions', STAFF],
    ['staffUsers', STAFF],
    ['unknown', []],
  ])('%s', (path, expectedUids) => {
    test(`get of a missing document is allowed for [${expectedUids}]`, async () => {
      expect(await listGetters(() => `${path}/missing`)).toEqual(expectedUids);
    });

    test(`list is allowed for [${expectedUids}]`, async () => {
      expect(await listListers(path)).toEqual(expectedUids);
    });
  });

  test('any signed-in user may get their own staffUsers document', async () => {
    expect(await listGetters((uid) => `staffUsers/${uid}`)).toEqual(SIGNED_IN);
  });
});

describe.each([
  ['seasons', { name: 'Renamed' }],
  ['classes', { name: 'Renamed' }],
  ['events', { name: 'Renamed', updatedAt: FIXED_NOW }],
  ['competitors', { lastName: 'Renamed' }],
  ['vehicles', { name: 'Renamed' }],
  ['entries', { hookOrder: 2 }],
  ['sponsors', { name: 'Renamed' }],
])('%s', (collectionId, change) => {
  const path = `${collectionId}/new`;
  const buildOwned = (ownerUid) => BUILD_NEW_RECORD[collectionId]({ ownerUid });
  const buildForeign = () => buildOwned('colleague');

  test('only staff create', async () => {
    expect(await listWriters(buildOwned)).toEqual(STAFF);
  });

  test('nobody creates with a forged ownerUid', async () => {
    expect(await listWriters(buildForeign)).toEqual([]);
  });

  test('an owner updates only while staff', async () => {
    expect(await listWriters(() => ({ [path]: change }), buildOwned)).toEqual(STAFF);
  });

  test('a non-owner does not update', async () => {
    expect(await listWriters(() => ({ [path]: change }), buildForeign)).toEqual([]);
  });

  test('a non-owner does not take ownership', async () => {
    const buildWrite = (uid) => ({ [path]: { ...change, ownerUid: uid } });
    expect(await listWriters(buildWrite, buildForeign)).toEqual([]);
  });

  test('nobody deletes, not even the owner', async () => {
    expect(await listWriters(() => ({ [path]: null }), buildOwned)).toEqual([]);
  });
});

describe("an event's subcollections", () => {
  const pricePath = 'events/event/admissionPrices/adults';
  const eventClassPath = 'events/event/eventClasses/pro-stock';
  const eventSave = { 'events/event': { updatedAt: FIXED_NOW } };
  const buildOwned = (ownerUid) => ({ ...buildEvent({ ownerUid }), ...buildAdmissionPrice() });

  describe.each([
    ['creates a price', { ...eventSave, ...buildAdmissionPrice({ id: 'children' }) }],
    ['updates a price', { ...eventSave, [pricePath]: { priceCents: 0 } }],
    ['deletes a price', { ...eventSave, [pricePath]: null }],
    ['creates an event class', buildEventClass({ classId: 'new' })],
    ['reorders an event class', { [eventClassPath]: { sort: 3 } }],
  ])('%s', (title, write) => {
    test("the event's owner, while staff", async () => {
      expect(await listWriters(() => write, buildOwned)).toEqual(STAFF);
    });

    test('no non-owner', async () => {
      const buildForeign = () => buildOwned('colleague');
      expect(await listWriters(() => write, buildForeign)).toEqual([]);
    });
  });

  test('nobody deletes an event class', async () => {
    expect(await listWriters(() => ({ [eventClassPath]: null }), buildOwned)).toEqual([]);
  });
});

describe('hooks', () => {
  const buildOwned = (uid) => buildHookWrite({ ownerUid: uid, recordedBy: uid });
  const buildEdit = (uid) => buildHookWrite({ ownerUid: uid, recordedBy: uid, revision: 2 });
  const buildForeign = () => buildOwned('colleague');

  test('only a scorekeeper creates', async () => {
    expect(await listWriters(buildOwned)).toEqual(['scorekeeper']);
  });

  test('nobody creates with a forged ownerUid', async () => {
    const buildWrite = (uid) => buildHookWrite({ ownerUid: 'colleague', recordedBy: uid });
    expect(await listWriters(buildWrite)).toEqual([]);
  });

  test('an owner updates only while a scorekeeper', async () => {
    expect(await listWriters(buildEdit, buildOwned)).toEqual(['scorekeeper']);
  });

  test('a non-owner does not update', async () => {
    const buildWrite = (uid) =>
      buildHookWrite({ ownerUid: 'colleague', recordedBy: uid, revision: 2 });
    expect(await listWriters(buildWrite, buildForeign)).toEqual([]);
  });

  test('a non-owner does not take ownership', async () => {
    expect(await listWriters(buildEdit, buildForeign)).toEqual([]);
  });

  test('nobody deletes', async () => {
    expect(await listWriters(() => ({ 'hooks/entry_1': null }), buildOwned)).toEqual([]);
  });
});

describe.each([
  ['results', { 'results/entry': { points: 22 } }],
  ['standings', { 'standings/pro-stock': { rows: [] } }],
  ['staffUsers', buildStaffUser({ uid: 'friend', email: 'friend@drawbar.test', role: 'staff' })],
  ['hookRevisions without a hook write', buildHookRevision({})],
  ['an unknown collection', { 'notes/note': { text: 'Hello' } }],
])('%s', (title, documents) => {
  const [path] = Object.keys(documents);
  const buildStored = () => documents;

  test('nobody creates', async () => {
    expect(await listWriters(() => documents)).toEqual([]);
  });

  test('nobody updates', async () => {
    expect(await listWriters(() => documents, buildStored)).toEqual([]);
  });

  test('nobody deletes', async () => {
    expect(await listWriters(() => ({ [path]: null }), buildStored)).toEqual([]);
  });
});

test('nobody promotes themselves', async () => {
  const buildWrite = (uid) =>
    buildStaffUser({ uid, email: `${uid}@drawbar.test`, role: 'scorekeeper' });
  expect(await listWriters(buildWrite)).toEqual([]);
});
