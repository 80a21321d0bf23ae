import { ERROR_REASONS } from '@domain/errorReasons';

import { startClass, startEvent, transferOwnership } from '../callables';
import { writeHook } from '../writes/hooks';
import { writeEntryChanges, writeWalkUpEntry } from '../writes/scoringEntries';
import { findDenialReason } from './findDenialReason';

// A transaction is two requests, and the SDK gives each of them 15 s.
const UPLOAD_TIMEOUT_MS = 30000;

const APPLIED = { outcome: 'applied' };
const DENIAL_CODES = ['permission-denied', 'unauthenticated'];
const TOKEN_REASONS = [
  ERROR_REASONS.notSignedIn,
  ERROR_REASONS.notStaff,
  ERROR_REASONS.notScorekeeper,
];

const WRITERS_BY_TYPE = {
  saveHook: writeHook,
  updateEntries: writeEntryChanges,
  addEntry: writeWalkUpEntry,
  startEvent: (firebase, { eventId }) => startEvent(firebase, { eventId }).then(() => APPLIED),
  startClass: (firebase, { eventId, classId }) =>
    startClass(firebase, { eventId, classId }).then(() => APPLIED),
};

function buildRejection({ reason = null, code = null }) {
  return { status: 'rejected', rejection: { reason, code } };
}

function getTakeoverRequest({ type, eventId, classId, payload }) {
  return type === 'saveHook'
    ? { recordType: 'hook', recordId: payload.hookId }
    : { recordType: 'classEntries', eventId, classId };
}

async function writeOperation(firebase, operation, options) {
  const write = () => WRITERS_BY_TYPE[operation.type](firebase, operation, options);
  let result = await write();
  if (result.outcome === ERROR_REASONS.notOwner && operation.shouldTakeOver) {
    await transferOwnership(firebase, getTakeoverRequest(operation));
    result = await write();
  }
  if (result.outcome === 'applied') return { status: 'uploaded' };
  if (result.outcome === 'conflict') return { status: 'conflict', serverHook: result.serverHook };
  return buildRejection({ reason: result.outcome });
}

/** A denial can come from an outdated role claim, or from a write that won a race with this one. */
async function writeWithFreshToken(firebase, user, operation, options) {
  try {
    return await writeOperation(firebase, operation, options);
  } catch (error) {
    const isDenial =
      DENIAL_CODES.includes(error.code) || TOKEN_REASONS.includes(error.details?.reason);
    if (!isDenial) throw error;
    await user.getIdToken(true);
    return writeOperation(firebase, operation, options);
  }
}

/**
 * Sends one operation, and is safe to repeat. Resolves with the server's verdict:
 * `{ status: 'uploaded' }`, `{ status: 'rejected', rejection }` or
 * `{ status: 'conflict', serverHook }`. Rejects if there was none, as without a connection.
 */
export async function uploadOperation(firebase, operation, { timeoutMs = UPLOAD_TIMEOUT_MS } = {}) {
  const user = firebase.auth.currentUser;
  if (user?.uid !== operation.uid) {
    const error = new Error(`The author of operationId=${operation.operationId} is not signed in.`);
    throw Object.assign(error, { code: 'unauthenticated' });
  }

  try {
    return await writeWithFreshToken(firebase, user, operation, { timeoutMs });
  } catch (error) {
    const { code } = error;
    if (error.details?.reason) return buildRejection({ reason: error.details.reason, code });
    // The SDK will never send this operation, and left pending it would hold back later hooks.
    if (code === 'invalid-argument')
      return buildRejection({ reason: ERROR_REASONS.invalidRequest });
    if (code !== 'permission-denied') throw error;
    return buildRejection({
      reason: await findDenialReason(firebase, operation, { timeoutMs }),
      code,
    });
  }
}
