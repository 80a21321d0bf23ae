/**
 * Makes an e-mail address a scorekeeper and prints a link that sets its password.
 * Needs administrator credentials in GOOGLE_APPLICATION_CREDENTIALS.
 */
import { getAuth } from 'firebase-admin/auth';

import { adminApp } from '../functions/common/adminApp.js';
import { roleRequestSchema } from '../functions/domain/requestSchemas.js';
import { grantRole } from '../functions/staff/staffAccounts.js';

const request = roleRequestSchema.safeParse({ email: process.argv[2], role: 'scorekeeper' });
if (!request.success) {
  console.error(`Expected an e-mail address, received ${JSON.stringify(process.argv[2])}.`);
  console.error('Usage: node scripts/createFirstAccount.js <email>');
  process.exit(2);
}

const { email, role } = request.data;
await grantRole(email, role);
console.log(`${email} is a scorekeeper. Set the password here:`);
console.log(await getAuth(adminApp).generatePasswordResetLink(email));
