/**
 * Status moves. Each takes `{ eventStatus, classStatuses }`, where `classStatuses` maps class ids
 * to statuses, and returns the next such value or throws a RefusalError. Repeating a move changes
 * nothing, so a request whose response was lost can be sent again.
 */
import { ERROR_REASONS, RefusalError } from './errorReasons.js';

/** A final or cancelled (rained-out) event class is closed. Only a closed class has results. */
export function isClassClosed(classStatus) {
  return classStatus === 'final' || classStatus === 'cancelled';
}

/** Tells an event that was rained out from one that was cancelled in advance. */
function hasStartedClass({ classStatuses }) {
  return Object.values(classStatuses).some((status) => status !== 'pending');
}

function createRefusal(reason, statuses, classId) {
  const classDetail = classId ? `, class ${classId} is ${statuses.classStatuses[classId]}` : '';
  return new RefusalError(reason, `${reason}: event is ${statuses.eventStatus}${classDetail}.`);
}

function setClassStatus(statuses, classId, classStatus) {
  return { ...statuses, classStatuses: { ...statuses.classStatuses, [classId]: classStatus } };
}

/** Once every class is closed, the event is final if any class is, and otherwise cancelled. */
function closeEventIfDone(statuses) {
  const classStatuses = Object.values(statuses.classStatuses);
  if (!classStatuses.every(isClassClosed)) return statuses;
  return { ...statuses, eventStatus: classStatuses.includes('final') ? 'final' : 'cancelled' };
}

export function applyStartEvent(statuses) {
  if (statuses.eventStatus === 'cancelled' && !hasStartedClass(statuses)) {
    throw createRefusal(ERROR_REASONS.eventCancelled, statuses);
  }
  if (statuses.eventStatus !== 'scheduled') return statuses;
  if (Object.keys(statuses.classStatuses).length === 0) {
    throw createRefusal(ERROR_REASONS.eventHasNoClasses, statuses);
  }
  return { ...statuses, eventStatus: 'live' };
}

/** Cancels the classes that are still pending or pulling. */
export function applyEndEvent(statuses) {
  if (statuses.eventStatus === 'scheduled') {
    throw createRefusal(ERROR_REASONS.eventNotLive, statuses);
  }
  if (statuses.eventStatus !== 'live') return statuses;
  const classStatuses = Object.fromEntries(
    Object.entries(statuses.classStatuses).map(([classId, status]) => [
      classId,
      status === 'final' ? 'final' : 'cancelled',
    ]),
  );
  return closeEventIfDone({ ...statuses, classStatuses });
}

export function applyCancelEvent(statuses) {
  if (statuses.eventStatus === 'live' || statuses.eventStatus === 'final') {
    throw createRefusal(ERROR_REASONS.eventAlreadyStarted, statuses);
  }
  return { ...statuses, eventStatus: 'cancelled' };
}

export function applyRestoreEvent(statuses) {
  if (statuses.eventStatus === 'live' || statuses.eventStatus === 'final') {
    throw createRefusal(ERROR_REASONS.eventAlreadyStarted, statuses);
  }
  if (hasStartedClass(statuses)) throw createRefusal(ERROR_REASONS.eventRainedOut, statuses);
  return { ...statuses, eventStatus: 'scheduled' };
}

/** Leaves a closed class closed, because the request may have waited in an upload queue. */
export function applyStartClass(statuses, classId) {
  if (statuses.classStatuses[classId] !== 'pending') return statuses;
  if (statuses.eventStatus === 'cancelled') {
    throw createRefusal(ERROR_REASONS.eventCancelled, statuses, classId);
  }
  return { ...setClassStatus(statuses, classId, 'pulling'), eventStatus: 'live' };
}

export function applyFinalizeClass(statuses, classId) {
  const classStatus = statuses.classStatuses[classId];
  if (classStatus === 'pending') {
    throw createRefusal(ERROR_REASONS.classNotStarted, statuses, classId);
  }
  if (classStatus === 'cancelled') {
    throw createRefusal(ERROR_REASONS.classCancelled, statuses, classId);
  }
  return closeEventIfDone(setClassStatus(statuses, classId, 'final'));
}

export function applyCancelClass(statuses, classId) {
  const classStatus = statuses.classStatuses[classId];
  if (classStatus === 'cancelled') return statuses;
  if (classStatus === 'final') throw createRefusal(ERROR_REASONS.classFinal, statuses, classId);
  if (statuses.eventStatus !== 'live') {
    throw createRefusal(ERROR_REASONS.eventNotLive, statuses, classId);
  }
  return closeEventIfDone(setClassStatus(statuses, classId, 'cancelled'));
}

export function applyReopenClass(statuses, classId) {
  if (statuses.classStatuses[classId] === 'pending') {
    throw createRefusal(ERROR_REASONS.classNotStarted, statuses, classId);
  }
  return { ...setClassStatus(statuses, classId, 'pulling'), eventStatus: 'live' };
}

/** An event that loses its last class is scheduled again, unless it was cancelled. */
export function applyRemoveClass(statuses, classId) {
  const { [classId]: removedStatus, ...classStatuses } = statuses.classStatuses;
  if (Object.keys(classStatuses).length > 0)
    return closeEventIfDone({ ...statuses, classStatuses });
  const eventStatus = statuses.eventStatus === 'cancelled' ? 'cancelled' : 'scheduled';
  return { eventStatus, classStatuses };
}
