import { buildScoredClass, listDocuments } from '../support/documents.js';
import { createTestAccounts, readCollection, resetDatabase } from '../support/emulator/index.js';

export const EVENT_CLASS = { eventId: 'event', classId: 'pro-stock' };

/** Resets the database to one event class that nobody has pulled in. Resolves with its entries. */
export async function seedClass({ status = 'pulling', entryCount = 3 } = {}) {
  const documents = buildScoredClass({ status, entries: Array(entryCount).fill([]) });
  await resetDatabase(documents);
  await createTestAccounts();
  return listDocuments(documents, 'entries');
}

/** The distance of every stored revision of an entry's hooks, oldest first. A duplicate shows here. */
export async function readSavedDistances(entry) {
  const revisions = await readCollection('hookRevisions', { entryId: entry.id });
  return revisions
    .sort((a, b) => a.revision - b.revision)
    .map(({ distanceMilliFt }) => distanceMilliFt);
}
