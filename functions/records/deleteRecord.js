import { runTransaction } from '../common/database.js';
import { defineCallable } from '../common/defineCallable.js';
import { getOwnedDocument, getRequiredDocument, requireNoDocuments } from '../common/guards.js';
import { ERROR_REASONS } from '../domain/errorReasons.js';
import { deleteRequestSchema } from '../domain/requestSchemas.js';
import { updatePointsLock } from '../scoring/pointsLock.js';
import { deleteDocuments } from './deleteDocuments.js';
import { prepareEventDeletion, removeEventClass } from './eventDeletion.js';
import { getRecordPath } from './recordPaths.js';

/** The documents that keep a record from being deleted: [collection, field, reason], in order. */
const GUARDS_BY_RECORD_TYPE = {
  season: [['events', 'seasonId', ERROR_REASONS.seasonHasEvents]],
  class: [['entries', 'classId', ERROR_REASONS.classHasEntries]],
  competitor: [
    ['results', 'competitorId', ERROR_REASONS.competitorHasResults],
    ['entries', 'competitorId', ERROR_REASONS.competitorHasEntries],
    ['entries', 'vehicleOwnerId', ERROR_REASONS.competitorVehicleHasEntries],
  ],
  vehicle: [['entries', 'vehicleId', ERROR_REASONS.vehicleHasEntries]],
  entry: [['hooks', 'entryId', ERROR_REASONS.entryHasHooks]],
};

function prepareSeasonDeletion(transaction, season) {
  return deleteDocuments(transaction, 'classes', { seasonId: season.id });
}

async function prepareClassDeletion(transaction, pullClass) {
  const { seasonId } = pullClass;
  const events = await transaction.getDocuments('events', { seasonId });
  const changes = await Promise.all(
    events.map((event) => removeEventClass(transaction, event, pullClass.id)),
  );
  await updatePointsLock(transaction, seasonId, changes);
}

function prepareCompetitorDeletion(transaction, competitor) {
  return deleteDocuments(transaction, 'vehicles', { competitorId: competitor.id });
}

/** Each deletes what belongs to the record. onEntryWrite removes the result of a deleted entry. */
const PREPARE_DELETION_BY_RECORD_TYPE = {
  season: prepareSeasonDeletion,
  class: prepareClassDeletion,
  event: prepareEventDeletion,
  competitor: prepareCompetitorDeletion,
};

async function deleteOwnedRecord(transaction, request, caller) {
  const path = getRecordPath(request);
  const record = await getOwnedDocument(transaction, path, caller);
  for (const [collectionId, field, reason] of GUARDS_BY_RECORD_TYPE[request.recordType] ?? []) {
    await requireNoDocuments(transaction, collectionId, { [field]: record.id }, reason);
  }
  await PREPARE_DELETION_BY_RECORD_TYPE[request.recordType]?.(transaction, record, request);
  transaction.delete(path);
}

/** An event class belongs to the owner of its event. */
async function deleteEventClass(transaction, { eventId, classId }, caller) {
  const event = await getOwnedDocument(transaction, `events/${eventId}`, caller);
  await getRequiredDocument(transaction, `events/${eventId}/eventClasses/${classId}`);
  const filters = { eventId, classId };
  await requireNoDocuments(transaction, 'hooks', filters, ERROR_REASONS.eventClassHasHooks);
  const change = await removeEventClass(transaction, event, classId);
  await updatePointsLock(transaction, event.seasonId, [change]);
}

export const deleteRecord = defineCallable(
  { role: 'staff', schema: deleteRequestSchema },
  (request, caller) =>
    runTransaction((transaction) =>
      request.recordType === 'eventClass'
        ? deleteEventClass(transaction, request, caller)
        : deleteOwnedRecord(transaction, request, caller),
    ),
);
