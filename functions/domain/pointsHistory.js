import { compareResultOrder, getCountedPoints } from './countedResults.js';
import { getRowFields } from './pointsBasis.js';
import { unpackRecords } from './standingsRecords.js';

/** Maps the entryId of each result in the rows that `results` belong to, to its contribution. */
function indexContributions(standings, results) {
  const { idField } = getRowFields(standings);
  const rowIds = new Set(results.map((result) => result[idField]));
  const contributions = new Map();

  for (const row of standings.rows.filter(({ id }) => rowIds.has(id))) {
    let runningTotal = 0;
    for (const record of unpackRecords(row.records, standings.events)) {
      const { entryId, countStatus } = record;
      const countedPoints = getCountedPoints(record);
      runningTotal += countedPoints;
      contributions.set(entryId, { rowId: row.id, countStatus, countedPoints, runningTotal });
    }
  }
  return contributions;
}

function describeUnlistedResult(result) {
  const countStatus = result.exhibition ? 'exhibition' : 'provisional';
  return { rowId: null, countStatus, countedPoints: 0, runningTotal: null };
}

/**
 * Adds `rowId`, `countStatus`, `countedPoints` and `runningTotal` to a competitor's result
 * documents of one class, in date order. They come from `standings` (a document or null), so they
 * agree with its totals. By vehicle, the running total is the vehicle's, whoever drove it.
 * A result that the standings do not hold is 'exhibition' or 'provisional'.
 */
export function buildPointsHistory({ standings, results }) {
  const contributions = standings ? indexContributions(standings, results) : new Map();
  return [...results].sort(compareResultOrder).map((result) => ({
    ...result,
    ...(contributions.get(result.entryId) ?? describeUnlistedResult(result)),
  }));
}
