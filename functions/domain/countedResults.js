import { compareText, groupBy } from './collections.js';

const NO_POSITION = Number.MAX_SAFE_INTEGER;

/** Orders results by their event, earliest first. Results without a date order by eventId. */
export function compareEventOrder(first, second) {
  return (
    compareText(first.eventDate, second.eventDate) ||
    compareText(first.eventStartTime, second.eventStartTime) ||
    compareText(first.eventId, second.eventId)
  );
}

/** Orders results by their event, and within an event the better result first. */
export function compareResultOrder(first, second) {
  return (
    compareEventOrder(first, second) ||
    second.points - first.points ||
    (first.position ?? NO_POSITION) - (second.position ?? NO_POSITION) ||
    compareText(first.entryId, second.entryId)
  );
}

/**
 * Decides which results of one standings row count. In each event all but the best result are
 * 'notCounted'. Events beyond the best `countedEventLimit` are 'dropped', the later one first when
 * points are equal.
 * @returns {object[]} the results in event order, each with its `countStatus`
 */
export function assignCountStatuses(rowResults, { countedEventLimit }) {
  const results = [...rowResults].sort(compareResultOrder);
  const resultsByEventId = groupBy(results, (result) => result.eventId);
  const eventBests = [...resultsByEventId.values()]
    .map(([bestResult]) => bestResult)
    .sort((first, second) => second.points - first.points || compareEventOrder(first, second));

  const countedCount = countedEventLimit ?? eventBests.length;
  const statuses = new Map(
    eventBests.map((result, index) => [result, index < countedCount ? 'counted' : 'dropped']),
  );
  return results.map((result) => ({
    ...result,
    countStatus: statuses.get(result) ?? 'notCounted',
  }));
}

/** The points that a result with a `countStatus` adds to its row. */
export function getCountedPoints({ countStatus, points }) {
  return countStatus === 'counted' ? points : 0;
}
