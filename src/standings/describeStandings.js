import { formatCount, formatOrdinal, joinDetails, preventWrap } from '@src/format/text';

import { countSeasonEvents } from './seasonProgress';

const TIE_BREAK_REASONS = { wins: 'more wins', fullPull: 'a full pull', distance: 'a longer pull' };

const MAX_NAME_COUNT = 3;

/** "Ann, Bo, Cy", or "Ann, Bo and 2 more". */
function formatNames(names, separator = ', ') {
  if (names.length <= MAX_NAME_COUNT) return names.join(separator);
  const listedNames = names.slice(0, MAX_NAME_COUNT - 1);
  return `${listedNames.join(', ')} and ${names.length - listedNames.length} more`;
}

function describeGap({ rank, behind }) {
  if (rank === 1) return '';
  return behind === 0 ? 'Tied on points' : `${behind} behind`;
}

/** The words of one row of a standings document. Each is empty where it does not apply. */
export function describeRow(row) {
  return {
    rank: `${row.isShared ? 'Tied for ' : ''}${formatOrdinal(row.rank)}`,
    names: formatNames(row.subtitleNames),
    gap: describeGap(row),
    tieBreak: row.tieBreak ? `Tie-break: ${TIE_BREAK_REASONS[row.tieBreak]}` : '',
    events: formatCount(row.eventCount, 'event'),
    wins: formatCount(row.winCount, 'win'),
  };
}

function describeMargin(leader, runnerUp, isFinished) {
  if (!runnerUp) return '';
  const verb = isFinished ? 'won' : 'leads';
  if (leader.tieBreak) return `${verb} on ${TIE_BREAK_REASONS[leader.tieBreak]}`;
  return `${verb} by ${runnerUp.behind}`;
}

function describeProgress(events, standings) {
  if (!events) return '';
  const { completedCount, totalCount } = countSeasonEvents(events, standings);
  // "3 of 3 events" would claim that the season is over.
  const prefix = completedCount < totalCount ? `${completedCount} of` : 'after';
  return preventWrap(`${prefix} ${formatCount(totalCount, 'event')}`);
}

/** The words of the leader card, for `standings` with at least one row. */
export function describeLeader({ standings, season, events, isFinished }) {
  const leaders = standings.rows.filter(({ rank }) => rank === 1);
  const [leader] = leaders;
  const { isShared } = leader;

  const championLabel = `${season.year} ${isShared ? 'co-champions' : 'champion'}`;
  const leaderLabel = isShared ? 'Tied for the lead' : 'Points leader';
  const margin = describeMargin(leader, standings.rows[1], isFinished);
  return {
    overline: isFinished
      ? championLabel
      : joinDetails(leaderLabel, describeProgress(events, standings)),
    title: formatNames(
      leaders.map(({ title }) => title),
      ' & ',
    ),
    subtitle: isShared
      ? 'Even on points, wins and best pull'
      : joinDetails(formatNames(leader.subtitleNames), margin),
    points: leader.points,
  };
}
