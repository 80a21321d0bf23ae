import { groupBy } from '@domain/collections';
import { getRowFields } from '@domain/pointsBasis';
import { buildProvisionalResults, buildResultDocuments } from '@domain/resultDocuments';
import { projectStandings } from '@domain/standingsDocument';
import { formatPosition } from '@src/format/pull';
import { formatCount, joinPhrases } from '@src/format/text';
import { describeMovement } from '@src/ui/Movement';

function buildTodayResults({ season, event, liveClass }) {
  const { entries, hooks, status } = liveClass;
  const input = { season, event, pullClass: liveClass, entries, hooks };
  return status === 'cancelled'
    ? buildResultDocuments({ ...input, classStatus: status })
    : buildProvisionalResults(input);
}

/** A row gains fewer points than it earned when the season counts only its best results. */
function describeToday(today, classStatus) {
  if (today === null) return '';
  if (today.outcome === 'notPulled')
    return classStatus === 'final' ? 'Did not pull' : 'Yet to pull';
  if (today.gainedPoints < today.points) return `+${today.gainedPoints} of ${today.points} today`;
  return `+${today.points} today`;
}

/**
 * The props of each PointsRow: the stored `standings` (or null) with today's class added.
 * All values are primitive, so that a new hook renders only the rows that it changed.
 */
export function describePointsRows({ standings, season, event, liveClass, favoriteIds }) {
  const results = buildTodayResults({ season, event, liveClass });
  const resultsByRowId = groupBy(results, (result) => result[getRowFields(season).idField]);
  const { rows } = projectStandings({
    standings,
    season,
    classId: liveClass.id,
    eventId: event.id,
    results,
  });

  return rows.map((row) => {
    // Before a season's first hook, every row would otherwise share first place.
    const rank = row.points > 0 ? row.rank : null;
    const subtitle = row.subtitleNames.join(', ');
    const note = describeToday(row.today, liveClass.status);
    const pulls = (resultsByRowId.get(row.id) ?? []).flatMap((result) => result.pulls);
    return {
      id: row.id,
      competitorId: row.competitorId,
      title: row.title,
      subtitle,
      label: joinPhrases(
        row.title,
        subtitle,
        rank && formatPosition(rank, row.isShared),
        describeMovement(row.movement),
        formatCount(row.points, 'point'),
        note,
      ),
      position: rank,
      isShared: row.isShared,
      movement: row.movement,
      points: row.points,
      note,
      isFavorite: row.driverIds.some((driverId) => favoriteIds.has(driverId)),
      changeKey: JSON.stringify(pulls),
    };
  });
}
