// Usage: npm run replay -- <results file>
// Scores a club's published results as a scorekeeper would, and compares the stored positions.
import { finalizeClass } from '@src/data/callables';
import { buildSaveHook, buildStartClass } from '@src/data/uploadQueue/operations';

import { TEST_LOGINS } from '../dev/testLogins.js';
import { createTestAccounts } from './emulators/accounts.js';
import { closeClients, createClient } from './emulators/client.js';
import { readCollection, resetDatabase } from './emulators/database.js';
import { runWithSuite } from './emulators/suite.js';
import { uploadDrafts } from './emulators/uploadDrafts.js';
import {
  buildUnscoredDocuments,
  getHookValues,
  planEventClasses,
} from './results/resultsDocuments.js';
import { readResultsFile } from './results/resultsFile.js';

const PROGRESS_INTERVAL = 25;

async function scoreClass(firebase, { eventId, classId, rows }) {
  const hookDrafts = rows.map((row) =>
    buildSaveHook({
      entry: { id: row.entryId, eventId, classId, driverName: row.driver },
      attempt: 1,
      values: getHookValues(row),
      baseRevision: 0,
    }),
  );
  await uploadDrafts(firebase, [buildStartClass({ eventId, classId }), ...hookDrafts]);
  await finalizeClass(firebase, { eventId, classId });
}

async function scoreClasses(eventClasses) {
  await resetDatabase(buildUnscoredDocuments(eventClasses));
  await createTestAccounts();
  const firebase = await createClient(TEST_LOGINS.scorekeeper);
  for (const [index, eventClass] of eventClasses.entries()) {
    await scoreClass(firebase, eventClass);
    if ((index + 1) % PROGRESS_INTERVAL === 0) console.log(`Finalized ${index + 1} classes`);
  }
  await closeClients();
  return { hooks: await readCollection('hooks'), results: await readCollection('results') };
}

function listMismatches({ year, event, class: className, rows }, positionsByEntryId) {
  return rows
    .filter((row) => positionsByEntryId.get(row.entryId) !== row.publishedPosition)
    .map(
      (row) =>
        `${year} ${event}, ${className}, ${row.driver}: ` +
        `stored ${positionsByEntryId.get(row.entryId)}, published ${row.publishedPosition}`,
    );
}

const [filePath] = process.argv.slice(2);
if (!filePath) throw new Error('Usage: npm run replay -- <results file>');
const eventClasses = planEventClasses(readResultsFile(filePath));
if (eventClasses.some(({ rows }) => rows.some((row) => row.publishedPosition === undefined))) {
  throw new Error(`${filePath} has rows without a publishedPosition to compare with.`);
}

const { hooks, results } = await runWithSuite(() => scoreClasses(eventClasses));
const positionsByEntryId = new Map(results.map(({ id, position }) => [id, position]));
const mismatchesByClass = eventClasses.map((item) => listMismatches(item, positionsByEntryId));
const matchCount = mismatchesByClass.filter((mismatches) => mismatches.length === 0).length;

mismatchesByClass.flat().forEach((mismatch) => console.error(mismatch));
console.log(
  `${hooks.length} hooks saved. The stored positions of ${matchCount} of ${eventClasses.length} ` +
    'classes equal the published ones.',
);
if (matchCount < eventClasses.length) process.exitCode = 1;
