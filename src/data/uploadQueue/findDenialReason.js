import { doc } from 'firebase/firestore';

import { ERROR_REASONS } from '@domain/errorReasons';

import { runWriteTransaction } from '../writes/runWriteTransaction';

function getParentPath({ type, eventId, classId, payload }) {
  return type === 'saveHook'
    ? `entries/${payload.entryId}`
    : `events/${eventId}/eventClasses/${classId}`;
}

/**
 * Rules do not say why they denied a write, so this reads the likely causes. Resolves with a value
 * of ERROR_REASONS, or null. It reads in a transaction because `getDocFromServer` answers from the
 * cache of an active listener.
 */
export function findDenialReason(firebase, operation, options) {
  async function readCauses(transaction) {
    const [staffUser, parent] = await Promise.all([
      transaction.get(doc(firebase.firestore, 'staffUsers', operation.uid)),
      transaction.get(doc(firebase.firestore, getParentPath(operation))),
    ]);
    if (!staffUser.exists()) return ERROR_REASONS.notStaff;
    if (!parent.exists()) return ERROR_REASONS.recordNotFound;
    return staffUser.get('role') === 'scorekeeper' ? null : ERROR_REASONS.notScorekeeper;
  }

  return runWriteTransaction(firebase, readCauses, options);
}
