import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { doc, serverTimestamp, setLogLevel, writeBatch } from 'firebase/firestore';

import * as builders from './documents.js';
import { LOOPBACK_HOST, PORTS, TIMESTAMP_FIELDS } from './emulator/index.js';

const RULES_PROJECT_ID = 'demo-drawbar-rules';

/** By uid: the role in the token and the role in staffUsers. The viewer is not signed in. */
const CALLERS = {
  viewer: {},
  'no-role': {},
  staff: { claimedRole: 'staff', storedRole: 'staff' },
  scorekeeper: { claimedRole: 'scorekeeper', storedRole: 'scorekeeper' },
  revoked: { claimedRole: 'scorekeeper' },
  demoted: { claimedRole: 'scorekeeper', storedRole: 'staff' },
  'no-claim': { storedRole: 'scorekeeper' },
};

const adminFirestore = getFirestore(initializeApp({ projectId: RULES_PROJECT_ID }, 'rules'));
let environment;
const firestoreByUid = new Map();

/** A season, class, event, competitor, vehicle and entry that 'scorekeeper' owns. */
function buildBaseDocuments() {
  const staffUsers = Object.entries(CALLERS)
    .filter(([, { storedRole }]) => storedRole)
    .map(([uid, { storedRole }]) =>
      builders.buildStaffUser({ uid, email: `${uid}@drawbar.test`, role: storedRole }),
    );
  return Object.assign(
    builders.buildSeason(),
    builders.buildClass(),
    builders.buildEvent(),
    builders.buildEventClass(),
    builders.buildCompetitor(),
    builders.buildVehicle(),
    builders.buildEntry(),
    ...staffUsers,
  );
}

/** `uid` is a key of CALLERS. */
export function getFirestoreAs(uid) {
  if (!firestoreByUid.has(uid)) {
    const role = CALLERS[uid].claimedRole;
    const context =
      uid === 'viewer'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid, role ? { role } : {});
    firestoreByUid.set(uid, context.firestore());
  }
  return firestoreByUid.get(uid);
}

/** Stores a `{ [path]: data }` map past the rules. */
export async function seedDocuments(documents) {
  const batch = adminFirestore.batch();
  Object.entries(documents).forEach(([path, data]) => batch.set(adminFirestore.doc(path), data));
  await batch.commit();
}

async function resetDocuments() {
  await environment.clearFirestore();
  await seedDocuments(buildBaseDocuments());
}

/** Loads firestore.rules into a project without triggers, and resets it before each test. */
export function setUpRulesTests() {
  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const rules = readFileSync('firestore.rules', 'utf8');
    environment = await initializeTestEnvironment({
      projectId: RULES_PROJECT_ID,
      firestore: { host: LOOPBACK_HOST, port: PORTS.firestore, rules },
    });
  });
  beforeEach(resetDocuments);
  afterAll(() => Promise.all([environment.cleanup(), adminFirestore.terminate()]));
}

/** Resolves with whether the rules allowed `request`, and rejects on any other failure. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** A builder's default timestamps become server timestamps, as in the app. */
function setServerTimestamps(data) {
  const fields = TIMESTAMP_FIELDS.filter((field) => data[field] === builders.FIXED_NOW);
  return { ...data, ...Object.fromEntries(fields.map((field) => [field, serverTimestamp()])) };
}

/** Whether `uid` may write a `{ [path]: data }` map in one commit. Data merges, and null deletes. */
export function canWrite(documents, uid = 'scorekeeper') {
  const firestore = getFirestoreAs(uid);
  const batch = writeBatch(firestore);
  for (const [path, data] of Object.entries(documents)) {
    if (data === null) batch.delete(doc(firestore, path));
    else batch.set(doc(firestore, path), setServerTimestamps(data), { merge: true });
  }
  return isAllowed(batch.commit());
}

/** The uids for which `isAllowedFor(uid)` resolves true. Each starts from the base documents. */
export async function listAllowedCallers(isAllowedFor) {
  const uids = [];
  for (const uid of Object.keys(CALLERS)) {
    if (!(await isAllowedFor(uid))) continue;
    uids.push(uid);
    await resetDocuments();
  }
  return uids;
}
