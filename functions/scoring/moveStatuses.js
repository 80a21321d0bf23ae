import { FieldValue } from 'firebase-admin/firestore';

import { isClassClosed } from '../domain/statusMoves.js';
import { updatePointsLock } from './pointsLock.js';
import { recomputeEventClass } from './recomputeEventClass.js';

/** The input of the moves in domain/statusMoves.js. */
export async function getStatuses(transaction, event) {
  const eventClasses = await transaction.getDocuments(`events/${event.id}/eventClasses`);
  const classStatuses = Object.fromEntries(eventClasses.map(({ id, status }) => [id, status]));
  return { eventStatus: event.status, classStatuses };
}

export function saveEventStatus(transaction, event, status) {
  if (status === event.status) return;
  transaction.update(`events/${event.id}`, { status, updatedAt: FieldValue.serverTimestamp() });
}

/** Stores what `applyMove(statuses)` returns, with the results and points lock that follow. */
export async function moveStatuses(transaction, event, applyMove) {
  const statuses = await getStatuses(transaction, event);
  const nextStatuses = applyMove(statuses);

  for (const [classId, classStatus] of Object.entries(nextStatuses.classStatuses)) {
    const previousStatus = statuses.classStatuses[classId];
    if (classStatus === previousStatus) continue;
    transaction.update(`events/${event.id}/eventClasses/${classId}`, { status: classStatus });
    if (isClassClosed(classStatus) || isClassClosed(previousStatus)) {
      await recomputeEventClass(transaction, { event, classId, classStatus });
    }
  }

  const nextStatus = nextStatuses.eventStatus;
  saveEventStatus(transaction, event, nextStatus);
  await updatePointsLock(transaction, event.seasonId, [{ event, nextStatus }]);
}
