import { getHookId } from '@domain/hookId';
import { EMPTY_HOOK_VALUES } from '@domain/hookValues';
import { writeHook } from '@src/data/writes/hooks';

import { addDerivedDocuments, listDocuments } from './documents.js';
import {
  TEST_LOGINS,
  adminFirestore,
  createClient,
  createTestAccounts,
  readCollection,
  readDocument,
  resetDatabase,
  waitUntil,
} from './emulator/index.js';

const SOURCE_COLLECTIONS = ['seasons', 'classes', 'events', 'entries', 'hooks'];

/** Replaces the database and returns a client of the scorekeeper, who owns the fixtures. */
export async function setUpDatabase(documents) {
  await resetDatabase(documents);
  await createTestAccounts();
  return createClient(TEST_LOGINS.scorekeeper);
}

/** The reason for which a callable refused, or null if it succeeded. Other failures reject. */
export async function getRefusalReason(call) {
  try {
    await call;
    return null;
  } catch (error) {
    if (!error.details?.reason) throw error;
    return error.details.reason;
  }
}

/** Changes fields past the rules. Triggers fire. */
export function updateDocument(path, fields) {
  return adminFirestore.doc(path).update(fields);
}

/** Saves a measured main pull in the default event class, as the app does. */
export function saveMainPull(client, { entryId, baseRevision, distanceMilliFt }) {
  const values = { ...EMPTY_HOOK_VALUES, distanceMilliFt };
  return writeHook(client, {
    operationId: 'operation',
    uid: client.auth.currentUser.uid,
    eventId: 'event',
    classId: 'pro-stock',
    baseRevision,
    payload: { hookId: getHookId(entryId, 1), entryId, attempt: 1, values },
  });
}

/** Runs a trigger in this process on `{ before, after }` snapshots. */
export function runTrigger(triggerName, data) {
  // Loaded late, so that the functions share the Admin app that points at the emulator.
  const functions = jest.requireActual('../../functions/index.js');
  return functions[triggerName].run({ data });
}

export async function readField(path, field) {
  return (await readDocument(path))?.[field];
}

export async function readIds(path, filters) {
  return (await readCollection(path, filters)).map(({ id }) => id);
}

/** `[title, points]` of each standings row, in rank order. */
export async function readStandings(classId = 'pro-stock') {
  const rows = (await readField(`standings/${classId}`, 'rows')) ?? [];
  return rows.map(({ title, points }) => [title, points]);
}

export function waitForStandings(expectedRows, classId) {
  return waitUntil(async () => expect(await readStandings(classId)).toEqual(expectedRows));
}

async function readSourceDocuments() {
  const snapshots = await Promise.all([
    ...SOURCE_COLLECTIONS.map((path) => adminFirestore.collection(path).get()),
    adminFirestore.collectionGroup('eventClasses').get(),
  ]);
  const documents = snapshots.flatMap((snapshot) => snapshot.docs);
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}

function indexById(documents) {
  return Object.fromEntries(documents.map((document) => [document.id, document]));
}

/** Compares the stored results and standings with those calculated from the stored hooks. */
export async function expectResultsFromScratch() {
  const expectedDocuments = addDerivedDocuments(await readSourceDocuments());
  for (const path of ['results', 'standings']) {
    expect(indexById(await readCollection(path))).toEqual(
      indexById(listDocuments(expectedDocuments, path)),
    );
  }
}
