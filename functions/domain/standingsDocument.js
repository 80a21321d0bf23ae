import { compareText, groupBy } from './collections.js';
import { compareEventOrder, compareResultOrder } from './countedResults.js';
import { getRowFields } from './pointsBasis.js';
import { calculateStandings } from './standings.js';
import { packRecords, unpackRecords } from './standingsRecords.js';

function listEvents(results) {
  const resultsByEventId = groupBy([...results].sort(compareResultOrder), ({ eventId }) => eventId);
  return [...resultsByEventId].map(([id, [result]]) => ({
    id,
    name: result.eventName,
    date: result.eventDate,
    startTime: result.eventStartTime,
  }));
}

function omitEvent(results, eventId) {
  return results.filter((result) => result.eventId !== eventId);
}

function indexRows(rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

/** Ranks gained (positive) or lost, or null for a row that had no rank. */
function getMovement(row, previousRow) {
  return previousRow ? previousRow.rank - row.rank : null;
}

function describeRow(rowResults, season) {
  const { profileIdField, titleField, subtitleField } = getRowFields(season);
  const latestFirst = [...rowResults].sort((first, second) => compareEventOrder(second, first));
  const listDistinct = (field) => [...new Set(latestFirst.map((result) => result[field]))];
  return {
    competitorId: latestFirst[0][profileIdField],
    driverIds: listDistinct('competitorId'),
    title: latestFirst[0][titleField],
    subtitleNames: listDistinct(subtitleField),
  };
}

/**
 * The standings/{classId} document, from all result documents of the class in any order.
 * `events` are in date order, and a row's `movement` is that caused by the last of them.
 */
export function buildStandingsDocument({ season, classId, results }) {
  const events = listEvents(results.filter((result) => !result.exhibition));
  const eventIndexes = new Map(events.map((event, index) => [event.id, index]));
  const earlierResults = omitEvent(results, events[events.length - 1]?.id);
  const previousRows = indexRows(calculateStandings(earlierResults, season));
  const rankedRows = calculateStandings(results, season);

  const rows = rankedRows
    .map((row) => ({
      id: row.id,
      ...describeRow(row.results, season),
      rank: row.rank,
      isShared: row.isShared,
      points: row.points,
      behind: rankedRows[0].points - row.points,
      eventCount: row.eventCount,
      winCount: row.winCount,
      fullPull: row.fullPull,
      bestDistanceMilliFt: row.bestDistanceMilliFt,
      tieBreak: row.tieBreak,
      movement: getMovement(row, previousRows.get(row.id)),
      records: packRecords(row.results, eventIndexes),
    }))
    .sort((first, second) => first.rank - second.rank || compareText(first.title, second.title));

  return { seasonId: season.id, classId, pointsBasis: season.pointsBasis, events, rows };
}

function listOtherResults(standings, eventId) {
  if (!standings) return [];
  const results = standings.rows.flatMap((row) => unpackRecords(row.records, standings.events));
  return omitEvent(results, eventId);
}

/**
 * Replaces the results of `eventId` in `standings` (a stored document or null) with `results`.
 * The outcome equals buildStandingsDocument over all results of the class.
 */
export function updateStandingsDocument({ standings, season, classId, eventId, results }) {
  const allResults = [...listOtherResults(standings, eventId), ...results];
  return buildStandingsDocument({ season, classId, results: allResults });
}

/**
 * updateStandingsDocument for Live, where `results` are provisional. `movement` is that caused by
 * `eventId`, even if a later event is already final. Each row gains `today`: null if it is not
 * entered, else its better result's `points` and `outcome`, and the `gainedPoints` of its total,
 * which are fewer when a result is dropped.
 */
export function projectStandings({ standings, season, classId, eventId, results }) {
  const otherResults = listOtherResults(standings, eventId);
  const projected = buildStandingsDocument({
    season,
    classId,
    results: [...otherResults, ...results],
  });
  const previousRows = indexRows(calculateStandings(otherResults, season));
  const enteredResults = results.filter((result) => result.outcome !== 'scratched');
  const todayRows = indexRows(calculateStandings(enteredResults, season));

  const rows = projected.rows.map((row) => {
    const previousRow = previousRows.get(row.id);
    const result = todayRows.get(row.id)?.results[0];
    const gainedPoints = row.points - (previousRow?.points ?? 0);
    return {
      ...row,
      movement: getMovement(row, previousRow),
      today: result ? { points: result.points, outcome: result.outcome, gainedPoints } : null,
    };
  });
  return { ...projected, rows };
}
