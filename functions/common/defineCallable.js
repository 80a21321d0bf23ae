import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { ROLES } from '../domain/enums.js';
import { ERROR_REASONS, RefusalError } from '../domain/errorReasons.js';
import { database } from './database.js';
import { requireRole } from './guards.js';

/** Every other reason is a failed precondition. */
const CODE_BY_REASON = {
  [ERROR_REASONS.notSignedIn]: 'unauthenticated',
  [ERROR_REASONS.notStaff]: 'permission-denied',
  [ERROR_REASONS.notScorekeeper]: 'permission-denied',
  [ERROR_REASONS.notOwner]: 'permission-denied',
  [ERROR_REASONS.ownAccount]: 'permission-denied',
  [ERROR_REASONS.invalidRequest]: 'invalid-argument',
  [ERROR_REASONS.recordNotFound]: 'not-found',
};

/** A token keeps its claim for up to an hour after a role change, so the lower role applies. */
function getEffectiveRole(claimedRole, storedRole) {
  if (!ROLES.includes(claimedRole) || !ROLES.includes(storedRole)) return null;
  return claimedRole === storedRole ? storedRole : 'staff';
}

async function getCaller(auth) {
  if (!auth) throw new RefusalError(ERROR_REASONS.notSignedIn, 'The request has no ID token.');
  const staffUser = await database.getDocument(`staffUsers/${auth.uid}`);
  return { uid: auth.uid, role: getEffectiveRole(auth.token.role, staffUser?.role) };
}

function parseRequest(schema, data) {
  const parsed = schema.safeParse(data);
  if (!parsed.success) {
    throw new RefusalError(ERROR_REASONS.invalidRequest, z.prettifyError(parsed.error));
  }
  return parsed.data;
}

/**
 * A callable that checks `role`, parses the request with `schema` and then runs
 * `handleRequest(request, caller)`. A RefusalError reaches the app with `details.reason`.
 */
export function defineCallable({ role, schema }, handleRequest) {
  return onCall(async ({ auth, data }) => {
    try {
      const caller = await getCaller(auth);
      requireRole(caller, role);
      return await handleRequest(parseRequest(schema, data), caller);
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      const code = CODE_BY_REASON[error.reason] ?? 'failed-precondition';
      throw new HttpsError(code, error.message, { reason: error.reason });
    }
  });
}
