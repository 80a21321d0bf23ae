import { isDeepStrictEqual } from 'node:util';

import { database, runTransaction } from '../common/database.js';
import { buildResultDocuments } from '../domain/resultDocuments.js';
import { isClassClosed } from '../domain/statusMoves.js';
import { replaceEventInStandings } from './saveStandings.js';

/** Writes only the results that differ from the stored ones, and returns how many did. */
function saveChangedResults(transaction, storedResults, results) {
  const storedResultById = new Map(storedResults.map(({ id, ...fields }) => [id, fields]));
  const entryIds = new Set(results.map((result) => result.entryId));
  const removedResults = storedResults.filter((result) => !entryIds.has(result.id));
  const changedResults = results.filter(
    (result) => !isDeepStrictEqual(result, storedResultById.get(result.entryId)),
  );

  removedResults.forEach((result) => transaction.delete(`results/${result.id}`));
  changedResults.forEach((result) => transaction.set(`results/${result.entryId}`, result));
  return removedResults.length + changedResults.length;
}

/**
 * Brings the results of an event class, and the standings of its class, in line with its entries
 * and hooks. `classStatus` is the status that the class has after the transaction.
 */
export async function recomputeEventClass(transaction, { event, classId, classStatus }) {
  const eventId = event.id;
  const [season, pullClass, entries, hooks, storedResults] = await Promise.all([
    transaction.getDocument(`seasons/${event.seasonId}`),
    transaction.getDocument(`classes/${classId}`),
    transaction.getDocuments('entries', { eventId, classId }),
    transaction.getDocuments('hooks', { eventId, classId }),
    transaction.getDocuments('results', { eventId, classId }),
  ]);
  // Rules cannot look up every class of an event form, so an event class may name a deleted class.
  const results = pullClass
    ? buildResultDocuments({ season, pullClass, event, classStatus, entries, hooks })
    : [];

  if (saveChangedResults(transaction, storedResults, results) > 0) {
    await replaceEventInStandings(transaction, { season, classId, eventId, results });
  }
}

/**
 * Recomputes after a change to a hook, an entry or the season, and returns whether the class was
 * closed.
 *
 * An open class costs one read and no lock. That cannot lose a change that races with
 * finalizeClass: either the change commits first and that transaction reads it, or it commits
 * second and the read here sees the final status.
 */
export async function recomputeIfClosed({ eventId, classId }) {
  const eventClassPath = `events/${eventId}/eventClasses/${classId}`;
  if (!isClassClosed((await database.getDocument(eventClassPath))?.status)) return false;

  await runTransaction(async (transaction) => {
    const [event, eventClass] = await Promise.all([
      transaction.getDocument(`events/${eventId}`),
      transaction.getDocument(eventClassPath),
    ]);
    if (!event || !eventClass) return;
    await recomputeEventClass(transaction, { event, classId, classStatus: eventClass.status });
  });
  return true;
}
