import { randomBytes } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';

import { adminApp } from '../common/adminApp.js';
import { database, runTransaction } from '../common/database.js';

const auth = getAuth(adminApp);

/** `identifier` is `{ uid }` or `{ email }`. */
async function findAccount(identifier) {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** Matches the listed address, or the sign-in address if the colleague has changed it since. */
export async function findStaffUser(email) {
  const [listedStaffUser] = await database.getDocuments('staffUsers', { email });
  if (listedStaffUser) return listedStaffUser;
  const account = await findAccount({ email });
  return account && database.getDocument(`staffUsers/${account.uid}`);
}

/**
 * Anyone can register any address through the Auth API, so an existing account is not trusted.
 * Nobody learns the new password: the colleague sets one from Firebase's reset e-mail.
 */
async function replaceAccount(email) {
  const existingAccount = await findAccount({ email });
  if (existingAccount) await auth.deleteUser(existingAccount.uid);
  // The suffix satisfies a password policy that requires each character class.
  return auth.createUser({ email, password: `${randomBytes(24).toString('base64url')}aA1!` });
}

/** Gives `role` to the account of `email`, and creates the account unless it is staff already. */
export async function grantRole(email, role) {
  const staffUser = await findStaffUser(email);
  const staffAccount = staffUser && (await findAccount({ uid: staffUser.id }));
  const account = staffAccount ?? (await replaceAccount(email));

  await auth.setCustomUserClaims(account.uid, { role });
  await runTransaction((transaction) => {
    // An administrator deleted the account in the Firebase console and left its document.
    if (staffUser && !staffAccount) transaction.delete(`staffUsers/${staffUser.id}`);
    transaction.set(`staffUsers/${account.uid}`, { email: account.email, role });
  });
  return { isNewAccount: !staffAccount };
}

/** Deleting the document ends access at once, while issued tokens still carry the claim. */
export async function revokeRole(uid) {
  await runTransaction((transaction) => transaction.delete(`staffUsers/${uid}`));
  if (await findAccount({ uid })) await auth.setCustomUserClaims(uid, null);
}
