import { matchesConfirmationName } from '../domain/confirmationName.js';
import { ERROR_REASONS, RefusalError } from '../domain/errorReasons.js';
import { applyRemoveClass } from '../domain/statusMoves.js';
import { getStatuses, saveEventStatus } from '../scoring/moveStatuses.js';
import { updatePointsLock } from '../scoring/pointsLock.js';
import { replaceEventInStandings } from '../scoring/saveStandings.js';
import { deleteDocuments } from './deleteDocuments.js';

/** Deletes the matching results and takes their points out of the standings. */
async function deleteResults(transaction, event, filters) {
  const [season, results] = await Promise.all([
    transaction.getDocument(`seasons/${event.seasonId}`),
    transaction.getDocuments('results', filters, ['classId']),
  ]);
  results.forEach((result) => transaction.delete(`results/${result.id}`));

  const classIds = [...new Set(results.map((result) => result.classId))];
  await Promise.all(
    classIds.map((classId) =>
      replaceEventInStandings(transaction, { season, classId, eventId: event.id, results: [] }),
    ),
  );
}

function requireConfirmation(event, confirmationName) {
  if (!confirmationName) {
    throw new RefusalError(
      ERROR_REASONS.confirmationRequired,
      `Event ${event.id} has hooks, so confirmationName is required.`,
    );
  }
  if (!matchesConfirmationName(confirmationName, event.name)) {
    throw new RefusalError(
      ERROR_REASONS.confirmationMismatch,
      `confirmationName "${confirmationName}" does not match "${event.name}".`,
    );
  }
}

/**
 * Everything goes in the transaction that deletes the event. A hook upload therefore commits
 * before it and is deleted too, or after it and is refused by the rules for its missing entry.
 */
export async function prepareEventDeletion(transaction, event, { confirmationName }) {
  const filters = { eventId: event.id };
  if (await transaction.hasDocuments('hooks', filters))
    requireConfirmation(event, confirmationName);

  await Promise.all([
    deleteDocuments(transaction, `events/${event.id}/admissionPrices`),
    deleteDocuments(transaction, `events/${event.id}/eventClasses`),
    deleteDocuments(transaction, 'entries', filters),
    deleteDocuments(transaction, 'hooks', filters),
    deleteDocuments(transaction, 'hookRevisions', filters),
    deleteResults(transaction, event, filters),
    updatePointsLock(transaction, event.seasonId, [{ event, nextStatus: null }]),
  ]);
}

/**
 * Removes a class without hooks from an event, with its entries and results. Returns the event's
 * change for updatePointsLock, which the caller runs once per transaction.
 */
export async function removeEventClass(transaction, event, classId) {
  const statuses = await getStatuses(transaction, event);
  if (!Object.hasOwn(statuses.classStatuses, classId)) return { event, nextStatus: event.status };

  const filters = { eventId: event.id, classId };
  await deleteDocuments(transaction, 'entries', filters);
  await deleteResults(transaction, event, filters);
  transaction.delete(`events/${event.id}/eventClasses/${classId}`);

  const nextStatus = applyRemoveClass(statuses, classId).eventStatus;
  saveEventStatus(transaction, event, nextStatus);
  return { event, nextStatus };
}
