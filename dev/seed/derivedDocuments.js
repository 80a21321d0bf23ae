import { groupBy } from '@domain/collections.js';
import { buildResultDocuments } from '@domain/resultDocuments.js';
import { buildStandingsDocument } from '@domain/standingsDocument.js';

import { listDocuments } from './documents.js';

function getDocument(documents, collection, id) {
  const data = documents[`${collection}/${id}`];
  if (!data) throw new Error(`Results need the missing document ${collection}/${id}`);
  return { id, ...data };
}

function getEventClassPath({ eventId, classId }) {
  return `events/${eventId}/eventClasses/${classId}`;
}

function deriveResults(documents) {
  const entriesByPath = groupBy(listDocuments(documents, 'entries'), getEventClassPath);
  const hooksByPath = groupBy(listDocuments(documents, 'hooks'), getEventClassPath);

  return [...entriesByPath].flatMap(([path, entries]) => {
    const event = getDocument(documents, 'events', entries[0].eventId);
    return buildResultDocuments({
      season: getDocument(documents, 'seasons', event.seasonId),
      pullClass: getDocument(documents, 'classes', entries[0].classId),
      event,
      classStatus: documents[path]?.status,
      entries,
      hooks: hooksByPath.get(path) ?? [],
    });
  });
}

/** `documents` plus what the server derives from them: results, standings and `pointsLocked`. */
export function addDerivedDocuments(documents) {
  const derived = {};
  const results = deriveResults(documents);
  for (const result of results) derived[`results/${result.entryId}`] = result;

  for (const [classId, classResults] of groupBy(results, (result) => result.classId)) {
    const season = getDocument(documents, 'seasons', classResults[0].seasonId);
    const standings = buildStandingsDocument({ season, classId, results: classResults });
    derived[`standings/${classId}`] = standings;
  }

  for (const { status, seasonId } of listDocuments(documents, 'events')) {
    const path = `seasons/${seasonId}`;
    if (status === 'final') derived[path] = { ...documents[path], pointsLocked: true };
  }
  return { ...documents, ...derived };
}
