import { database, runTransaction } from '../common/database.js';
import { recomputeIfClosed } from './recomputeEventClass.js';
import { rebuildStandings } from './saveStandings.js';

function recomputeStandings(seasonId, classId) {
  return runTransaction(async (transaction) => {
    const [season, results] = await Promise.all([
      transaction.getDocument(`seasons/${seasonId}`),
      transaction.getDocuments('results', { classId }),
    ]);
    rebuildStandings(transaction, { season, classId, results });
  });
}

/** Applies the season's current points and options to every class that already has results. */
export async function recomputeSeason(seasonId) {
  const events = await database.getDocuments('events', { seasonId }, ['status']);
  const closedClassIds = new Set();

  for (const event of events.filter(({ status }) => status !== 'scheduled')) {
    for (const eventClass of await database.getDocuments(`events/${event.id}/eventClasses`)) {
      if (await recomputeIfClosed(eventClass)) closedClassIds.add(eventClass.classId);
    }
  }
  // Options such as pointsBasis change the standings without changing any result.
  for (const classId of closedClassIds) await recomputeStandings(seasonId, classId);
}
