import { buildStandingsDocument, updateStandingsDocument } from '../domain/standingsDocument.js';

function saveStandings(transaction, standings) {
  const path = `standings/${standings.classId}`;
  if (standings.rows.length === 0) transaction.delete(path);
  else transaction.set(path, standings);
}

/** `results` are all results of the class as they will be after the transaction. */
export function rebuildStandings(transaction, { season, classId, results }) {
  saveStandings(transaction, buildStandingsDocument({ season, classId, results }));
}

/**
 * Replaces one event's results in the standings. The standings document holds what the other
 * events contribute, so the cost does not grow with the number of stored results.
 */
export async function replaceEventInStandings(transaction, { season, classId, eventId, results }) {
  const standings = await transaction.getDocument(`standings/${classId}`);
  saveStandings(
    transaction,
    updateStandingsDocument({ standings, season, classId, eventId, results }),
  );
}
