import { TEST_LOGINS } from '../../dev/testLogins.js';
import { adminAuth, adminFirestore } from './admin.js';

/**
 * Creates an account and returns its login. A role sets the claim and the staffUsers document;
 * `role: null` gives an account that can sign in but is not staff.
 */
export async function createStaffAccount({
  uid,
  role,
  email = `${uid}@drawbar.test`,
  password = TEST_LOGINS.staff.password,
}) {
  await adminAuth.createUser({ uid, email, password });
  if (role) {
    await adminAuth.setCustomUserClaims(uid, { role });
    await adminFirestore.doc(`staffUsers/${uid}`).set({ email, role });
  }
  return { uid, email, password, role };
}

export async function createTestAccounts() {
  await Promise.all(Object.values(TEST_LOGINS).map(createStaffAccount));
}
