import { isDeepStrictEqual } from 'node:util';

import { createTestAccounts } from '../emulators/accounts.js';
import { resetDatabase, writeDocuments } from '../emulators/database.js';

// More changes than this take longer to write than a new load does.
const MAX_CHANGE_COUNT = 1000;

let loadedDocuments = null;

function getChanges(documents) {
  const paths = Object.keys({ ...loadedDocuments, ...documents });
  const changedPaths = paths.filter(
    (path) => !isDeepStrictEqual(loadedDocuments[path] ?? null, documents[path] ?? null),
  );
  return Object.fromEntries(changedPaths.map((path) => [path, documents[path] ?? null]));
}

/** Makes the database hold `documents` and the test accounts, by writing only what differs. */
export async function loadSceneDocuments(documents) {
  const changes = loadedDocuments && getChanges(documents);
  if (changes && Object.keys(changes).length <= MAX_CHANGE_COUNT) {
    await writeDocuments(changes);
  } else {
    await resetDatabase(documents);
    await createTestAccounts();
  }
  loadedDocuments = documents;
}

/** Call this when the database may no longer hold what was loaded. */
export function invalidateSceneDocuments() {
  loadedDocuments = null;
}
