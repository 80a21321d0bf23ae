import { doc, serverTimestamp } from 'firebase/firestore';

import { HOOK_VALUE_FIELDS, pickHookValues } from '@domain/hookValues';

import { runWriteTransaction } from './runWriteTransaction';

function hasSameValues(hook, values) {
  return HOOK_VALUE_FIELDS.every((field) => hook[field] === values[field]);
}

function setHookAndRevision(transaction, firestore, operation) {
  const { operationId, uid, eventId, classId, baseRevision, payload } = operation;
  const { hookId, entryId, attempt, values } = payload;
  const fields = {
    entryId,
    attempt,
    eventId,
    classId,
    ...values,
    revision: baseRevision + 1,
    recordedBy: uid,
    recordedAt: serverTimestamp(),
  };
  transaction.set(doc(firestore, 'hooks', hookId), { ...fields, operationId, ownerUid: uid });
  transaction.set(doc(firestore, 'hookRevisions', operationId), { ...fields, hookId });
}

/**
 * Writes revision 1 without reading first, which halves the round trips of almost every hook. It
 * cannot overwrite one, because the rules accept revision 1 only where no hook exists. Resolves
 * with whether they accepted it.
 */
async function createHook(firebase, operation, options) {
  const setHook = async (transaction) =>
    setHookAndRevision(transaction, firebase.firestore, operation);
  try {
    await runWriteTransaction(firebase, setHook, options);
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

function compareAndWriteHook(firebase, operation, options) {
  const { firestore } = firebase;
  const { operationId, uid, baseRevision, payload } = operation;

  async function updateHook(transaction) {
    const storedHook = (await transaction.get(doc(firestore, 'hooks', payload.hookId))).data();

    if ((storedHook?.revision ?? 0) === baseRevision) {
      if (storedHook && storedHook.ownerUid !== uid) return { outcome: 'notOwner' };
      setHookAndRevision(transaction, firestore, operation);
      return { outcome: 'applied' };
    }
    if (!storedHook) return { outcome: 'recordNotFound' };
    // Equal values, from a lost acknowledgement or a second scorekeeper, leave nothing to decide.
    if (hasSameValues(storedHook, payload.values)) return { outcome: 'applied' };
    const ownRevision = await transaction.get(doc(firestore, 'hookRevisions', operationId));
    if (ownRevision.exists()) return { outcome: 'applied' };

    const { revision, recordedBy } = storedHook;
    const serverHook = { ...pickHookValues(storedHook), revision, recordedBy };
    return { outcome: 'conflict', serverHook };
  }

  return runWriteTransaction(firebase, updateHook, options);
}

/**
 * Applies a 'saveHook' operation at most once. Resolves with `{ outcome }`: 'applied' (now or
 * earlier), 'notOwner', 'recordNotFound', or 'conflict' together with `serverHook`.
 */
export async function writeHook(firebase, operation, options) {
  const isCreated =
    operation.baseRevision === 0 && (await createHook(firebase, operation, options));
  return isCreated ? { outcome: 'applied' } : compareAndWriteHook(firebase, operation, options);
}
