import { runTransaction } from '../common/database.js';
import { defineCallable } from '../common/defineCallable.js';
import { getRequiredDocument, requireRole } from '../common/guards.js';
import { transferRequestSchema } from '../domain/requestSchemas.js';
import { getRecordPath } from './recordPaths.js';

export async function transferClassEntries(transaction, { eventId, classId }, caller) {
  const entries = await transaction.getDocuments('entries', { eventId, classId }, ['ownerUid']);
  entries
    .filter((entry) => entry.ownerUid !== caller.uid)
    .forEach((entry) => transaction.update(`entries/${entry.id}`, { ownerUid: caller.uid }));
}

async function transferRecords(transaction, request, caller) {
  if (request.recordType === 'classEntries') {
    const { eventId, classId } = request;
    await getRequiredDocument(transaction, `events/${eventId}/eventClasses/${classId}`);
    await transferClassEntries(transaction, request, caller);
    return;
  }
  if (request.recordType === 'hook') requireRole(caller, 'scorekeeper');
  const path = getRecordPath(request);
  await getRequiredDocument(transaction, path);
  transaction.update(path, { ownerUid: caller.uid });
}

/** Makes the caller the owner of one record, or of all entries of an event class. */
export const transferOwnership = defineCallable(
  { role: 'staff', schema: transferRequestSchema },
  (request, caller) =>
    runTransaction((transaction) => transferRecords(transaction, request, caller)),
);
