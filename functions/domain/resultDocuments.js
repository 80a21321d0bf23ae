import { calculateRainOutResults, calculateResults } from './points.js';

function calculateResultsByStatus({ classStatus, entries, hooks, season }) {
  if (classStatus === 'final') return calculateResults(entries, hooks, season);
  if (classStatus === 'cancelled') return calculateRainOutResults(entries, hooks, season);
  return [];
}

/**
 * The results/{entryId} documents of one event class: scored if it is final, rain-out results if
 * it is cancelled, and none otherwise. `season` and `pullClass` include their `id`.
 */
export function buildResultDocuments({ season, pullClass, event, classStatus, entries, hooks }) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));

  return calculateResultsByStatus({ classStatus, entries, hooks, season }).map((result) => {
    const { vehicleOwnerId, hookOrder, driverName, vehicleName } = entriesById.get(result.entryId);
    return {
      ...result,
      seasonId: season.id,
      classId: pullClass.id,
      className: pullClass.name,
      eventName: event.name,
      eventDate: event.date,
      eventStartTime: event.startTime,
      vehicleOwnerId,
      hookOrder,
      driverName,
      vehicleName,
    };
  });
}

/** The result documents that a pulling class would get if it were finalized now. */
export function buildProvisionalResults({ season, pullClass, event, entries, hooks }) {
  return buildResultDocuments({ season, pullClass, event, classStatus: 'final', entries, hooks });
}
