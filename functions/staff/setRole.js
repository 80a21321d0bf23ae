import { defineCallable } from '../common/defineCallable.js';
import { ERROR_REASONS, RefusalError } from '../domain/errorReasons.js';
import { roleRequestSchema } from '../domain/requestSchemas.js';
import { findStaffUser, grantRole, revokeRole } from './staffAccounts.js';

/** Adds a colleague, changes their role, or removes it when `role` is null. */
export const setRole = defineCallable(
  { role: 'scorekeeper', schema: roleRequestSchema },
  async ({ email, role }, caller) => {
    const staffUser = await findStaffUser(email);
    if (staffUser?.id === caller.uid) {
      throw new RefusalError(ERROR_REASONS.ownAccount, `${email} is the caller's own account.`);
    }
    if (role !== null) return grantRole(email, role);
    if (staffUser) await revokeRole(staffUser.id);
    return { isNewAccount: false };
  },
);
