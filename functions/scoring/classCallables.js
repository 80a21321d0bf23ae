import { runTransaction } from '../common/database.js';
import { defineCallable } from '../common/defineCallable.js';
import { getRequiredDocument } from '../common/guards.js';
import { eventClassRequestSchema } from '../domain/requestSchemas.js';
import {
  applyCancelClass,
  applyFinalizeClass,
  applyReopenClass,
  applyStartClass,
  isClassClosed,
} from '../domain/statusMoves.js';
import { transferClassEntries } from '../records/transferOwnership.js';
import { moveStatuses } from './moveStatuses.js';

const CALLABLE_OPTIONS = { role: 'scorekeeper', schema: eventClassRequestSchema };

/** Returns the status that the class had before the move. */
async function moveClass(transaction, { eventId, classId }, applyMove) {
  const [event, eventClass] = await Promise.all([
    getRequiredDocument(transaction, `events/${eventId}`),
    getRequiredDocument(transaction, `events/${eventId}/eventClasses/${classId}`),
  ]);
  await moveStatuses(transaction, event, (statuses) => applyMove(statuses, classId));
  return eventClass.status;
}

function defineClassMove(applyMove) {
  return defineCallable(CALLABLE_OPTIONS, async (request) => {
    await runTransaction((transaction) => moveClass(transaction, request, applyMove));
  });
}

/** Also transfers the entries, so that the scorekeeper can reorder and scratch them. */
export const startClass = defineCallable(CALLABLE_OPTIONS, (request, caller) =>
  runTransaction(async (transaction) => {
    const previousStatus = await moveClass(transaction, request, applyStartClass);
    if (!isClassClosed(previousStatus)) await transferClassEntries(transaction, request, caller);
  }),
);

export const finalizeClass = defineClassMove(applyFinalizeClass);
export const reopenClass = defineClassMove(applyReopenClass);
export const cancelClass = defineClassMove(applyCancelClass);
