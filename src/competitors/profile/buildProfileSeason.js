import { groupBy } from '@domain/collections';
import { compareEventOrder } from '@domain/countedResults';
import { buildPointsHistory } from '@domain/pointsHistory';
import { unpackRecords } from '@domain/standingsRecords';

/**
 * The results that `standings` holds for the competitor's rows, without pulls or a breakdown.
 * Offline, the saved standings can be newer than the saved results. These fill the difference, so
 * that the counted items still add up to the total.
 */
function listRecordedResults(standings, competitorId) {
  return standings.rows
    .filter((row) => row.competitorId === competitorId)
    .flatMap((row) => unpackRecords(row.records, standings.events))
    .map((record) => ({ ...record, classId: standings.classId, outcome: 'recorded', pulls: [] }));
}

/** Keeps the first result of each entry. */
function removeDuplicates(results) {
  return [...groupBy(results, ({ entryId }) => entryId).values()].map(([result]) => result);
}

/** The running total after each event, from the items of one standings row in date order. */
function listTotals(items) {
  return [...groupBy(items, ({ eventId }) => eventId)].map(([eventId, eventItems]) => {
    const { eventDate, runningTotal } = eventItems.at(-1);
    return { eventId, eventDate, points: runningTotal };
  });
}

function buildSummaries({ pullClass, standings, items, competitorId }) {
  const itemsByRowId = groupBy(items, ({ rowId }) => rowId);
  return (standings?.rows ?? [])
    .filter((row) => itemsByRowId.has(row.id))
    .map((row) => ({
      id: `${pullClass.id}/${row.id}`,
      pullClass,
      row,
      isOwn: row.competitorId === competitorId,
      totals: listTotals(itemsByRowId.get(row.id)),
    }));
}

/**
 * One competitor's season. `results` are the stored ones, and `pendingResults` those of
 * buildPendingResults.
 *
 * - `summaries`: a standings `row` for each class, and by vehicle for each vehicle. `isOwn` is false
 *   for someone else's vehicle that the competitor drove.
 * - `upcoming`: entries at scheduled events, earliest first.
 * - `history`: all other entries, latest first, with the fields of buildPointsHistory.
 */
export function buildProfileSeason({
  competitorId,
  classes,
  standingsList,
  results,
  pendingResults,
}) {
  const recordedResults = standingsList.flatMap((standings) =>
    listRecordedResults(standings, competitorId),
  );
  const allResults = removeDuplicates([...results, ...recordedResults, ...pendingResults]);
  const resultsByClassId = groupBy(allResults, ({ classId }) => classId);

  const classSeasons = classes.map((pullClass) => {
    const standings = standingsList.find(({ classId }) => classId === pullClass.id) ?? null;
    const classResults = resultsByClassId.get(pullClass.id) ?? [];
    const items = buildPointsHistory({ standings, results: classResults }).map((item) => ({
      ...item,
      className: pullClass.name,
      countStatus: item.isOutscored ? 'notCounted' : item.countStatus,
    }));
    return { items, summaries: buildSummaries({ pullClass, standings, items, competitorId }) };
  });

  const items = classSeasons.flatMap((classSeason) => classSeason.items);
  return {
    summaries: classSeasons.flatMap(({ summaries }) => summaries),
    upcoming: items.filter(({ stage }) => stage === 'upcoming').sort(compareEventOrder),
    history: items
      .filter(({ stage }) => stage !== 'upcoming')
      .sort((first, second) => compareEventOrder(second, first)),
  };
}
