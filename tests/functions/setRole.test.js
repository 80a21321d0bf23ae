import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { setRole } from '@src/data/callables';

import { buildSponsor } from '../support/documents.js';
import {
  adminAuth,
  createClient,
  PROJECT_ID,
  readCollection,
  readDocument,
  TEST_LOGINS,
} from '../support/emulator/index.js';
import { getRefusalReason, readIds, setUpDatabase } from '../support/functions.js';

const { noRole, scorekeeper, staff } = TEST_LOGINS;

// The SDK logs every denied write.
setLogLevel('silent');

let client;

beforeEach(async () => {
  client = await setUpDatabase({});
});

/** The role in the account's claims and in its staffUsers document. */
async function readRoles(email) {
  const account = await adminAuth.getUserByEmail(email);
  const staffUser = await readDocument(`staffUsers/${account.uid}`);
  return [account.customClaims?.role ?? null, staffUser?.role ?? null];
}

describe('setRole', () => {
  test('creates an account for a new address, however it is typed', async () => {
    const response = await setRole(client, { email: ' Pat@Drawbar.TEST ', role: 'staff' });
    expect(response).toEqual({ isNewAccount: true });
    expect(await readRoles('pat@drawbar.test')).toEqual(['staff', 'staff']);
  });

  test('replaces a self-registered account, so its password grants nothing', async () => {
    await setRole(client, { email: noRole.email, role: 'staff' });
    expect(await readDocument(`staffUsers/${noRole.uid}`)).toBeNull();
    await expect(createClient(noRole)).rejects.toMatchObject({ code: 'auth/wrong-password' });
  });

  test("changes a colleague's role and keeps their account", async () => {
    const response = await setRole(client, { email: staff.email, role: 'scorekeeper' });
    expect(response).toEqual({ isNewAccount: false });
    expect(await readRoles(staff.email)).toEqual(['scorekeeper', 'scorekeeper']);
  });

  test('removes a role', async () => {
    await setRole(client, { email: staff.email, role: null });
    expect(await readRoles(staff.email)).toEqual([null, null]);
  });

  test('ends access at once, while the token still has its claim', async () => {
    const { firestore } = await createClient(staff);
    const [sponsor] = Object.values(buildSponsor({ ownerUid: staff.uid }));
    await setDoc(doc(firestore, 'sponsors/before'), sponsor);
    await setRole(client, { email: staff.email, role: null });
    await expect(setDoc(doc(firestore, 'sponsors/after'), sponsor)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('removes a colleague who has changed their sign-in address', async () => {
    await adminAuth.updateUser(staff.uid, { email: 'changed@drawbar.test' });
    await setRole(client, { email: staff.email, role: null });
    expect(await readRoles('changed@drawbar.test')).toEqual([null, null]);
  });

  test('lists a colleague once after their account was deleted and added again', async () => {
    await adminAuth.deleteUser(staff.uid);
    await setRole(client, { email: staff.email, role: 'staff' });
    expect(await readIds('staffUsers', { email: staff.email })).toHaveLength(1);
  });

  test('accepts the removal of an address that is not staff', async () => {
    const call = setRole(client, { email: 'nobody@drawbar.test', role: null });
    expect(await getRefusalReason(call)).toBeNull();
  });

  test.each(['staff', null])("refuses the role %s for the caller's own account", async (role) => {
    const call = setRole(client, { email: scorekeeper.email.toUpperCase(), role });
    expect(await getRefusalReason(call)).toBe('ownAccount');
  });

  test.each([
    { email: 'not an address', role: 'staff' },
    { email: 'pat@drawbar.test', role: 'admin' },
  ])('refuses %j', async (request) => {
    expect(await getRefusalReason(setRole(client, request))).toBe('invalidRequest');
  });
});

describe('scripts/createFirstAccount.js', () => {
  function runScript(email) {
    const env = { ...process.env, GOOGLE_CLOUD_PROJECT: PROJECT_ID };
    return promisify(execFile)('node', ['scripts/createFirstAccount.js', email], { env });
  }

  test('creates a scorekeeper and prints a password link', async () => {
    const { stdout } = await runScript('First@Drawbar.test');
    expect(stdout).toContain('mode=resetPassword');
    expect(await readRoles('first@drawbar.test')).toEqual(['scorekeeper', 'scorekeeper']);
  });

  test('refuses a malformed address', async () => {
    await expect(runScript('first')).rejects.toMatchObject({ code: 2 });
    expect(await readCollection('staffUsers')).toHaveLength(3);
  });
});
