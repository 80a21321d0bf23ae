/** Entries, results and standings hold copies of names and dates, so that a row costs no lookup. */
import { database, runTransaction } from '../common/database.js';
import { getFullName } from '../domain/competitorNames.js';
import { rebuildStandings } from '../scoring/saveStandings.js';

/** `idField` is the field by which entries and results refer to a document of the source. */
export const COPY_SOURCES = {
  competitor: {
    collectionId: 'competitors',
    idField: 'competitorId',
    isCopiedToEntries: true,
    getCopies: (competitor) => ({ driverName: getFullName(competitor) }),
  },
  vehicle: {
    collectionId: 'vehicles',
    idField: 'vehicleId',
    isCopiedToEntries: true,
    getCopies: ({ name, competitorId }) => ({ vehicleName: name, vehicleOwnerId: competitorId }),
  },
  pullClass: {
    collectionId: 'classes',
    idField: 'classId',
    isCopiedToEntries: false,
    getCopies: ({ name }) => ({ className: name }),
  },
  event: {
    collectionId: 'events',
    idField: 'eventId',
    isCopiedToEntries: false,
    getCopies: ({ name, date, startTime }) => ({
      eventName: name,
      eventDate: date,
      eventStartTime: startTime,
    }),
  },
};

export function hasStaleCopies(document, copies) {
  return Object.entries(copies).some(([field, value]) => document[field] !== value);
}

/** Empty if the source document has been deleted. */
async function getCurrentCopies(reader, source, sourceId) {
  const document = await reader.getDocument(`${source.collectionId}/${sourceId}`);
  return document ? source.getCopies(document) : {};
}

async function updateEntries(transaction, filters, copies) {
  const entries = await transaction.getDocuments('entries', filters);
  entries
    .filter((entry) => hasStaleCopies(entry, copies))
    .forEach((entry) => transaction.update(`entries/${entry.id}`, copies));
}

async function updateResults(transaction, { classId, idField, sourceId }, copies) {
  const isStale = (result) => result[idField] === sourceId && hasStaleCopies(result, copies);
  const storedResults = await transaction.getDocuments('results', { classId });
  const staleResults = storedResults.filter(isStale);
  if (staleResults.length === 0) return;

  staleResults.forEach((result) => transaction.update(`results/${result.id}`, copies));
  const season = await transaction.getDocument(`seasons/${staleResults[0].seasonId}`);
  const results = storedResults.map((result) =>
    isStale(result) ? { ...result, ...copies } : result,
  );
  rebuildStandings(transaction, { season, classId, results });
}

/** Updates every copy of one source document, with one transaction and standings write per class. */
export async function propagateCopies(source, sourceId) {
  const { idField } = source;
  const entries = await database.getDocuments('entries', { [idField]: sourceId }, ['classId']);

  for (const classId of new Set(entries.map((entry) => entry.classId))) {
    await runTransaction(async (transaction) => {
      const copies = await getCurrentCopies(transaction, source, sourceId);
      if (source.isCopiedToEntries) {
        await updateEntries(transaction, { classId, [idField]: sourceId }, copies);
      }
      await updateResults(transaction, { classId, idField, sourceId }, copies);
    });
  }
}

async function getEntryCopies(reader, entry) {
  const [competitorCopies, vehicleCopies] = await Promise.all([
    getCurrentCopies(reader, COPY_SOURCES.competitor, entry.competitorId),
    getCurrentCopies(reader, COPY_SOURCES.vehicle, entry.vehicleId),
  ]);
  return { ...competitorCopies, ...vehicleCopies };
}

/** Corrects the copies that a phone wrote, which are stale if it was offline during a rename. */
export async function refreshEntryCopies(writtenEntry) {
  if (!hasStaleCopies(writtenEntry, await getEntryCopies(database, writtenEntry))) return;

  await runTransaction(async (transaction) => {
    const path = `entries/${writtenEntry.id}`;
    const entry = await transaction.getDocument(path);
    if (!entry) return;
    const copies = await getEntryCopies(transaction, entry);
    if (hasStaleCopies(entry, copies)) transaction.update(path, copies);
  });
}
