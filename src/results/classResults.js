import { groupBy } from '@domain/collections';
import { MAIN_ATTEMPT, findPull } from '@domain/pulls';
import { formatDistanceWithUnit, formatPullWithUnit } from '@src/format/pull';
import { formatCount, joinDetails } from '@src/format/text';

const OUTCOME_ORDER = [
  'positioned',
  'rainedOut',
  'exhibition',
  'disqualified',
  'notPulled',
  'scratched',
];

/** Leaderboard order. Firestore returns results in the order of their ids. */
function compareResults(a, b) {
  return (
    OUTCOME_ORDER.indexOf(a.outcome) - OUTCOME_ORDER.indexOf(b.outcome) ||
    a.position - b.position ||
    a.hookOrder - b.hookOrder
  );
}

/** Adds to each of `classes` its `results` in leaderboard order, and the `winners` among them. */
export function attachResults(classes, eventResults) {
  const resultsByClassId = groupBy(eventResults, (result) => result.classId);
  return classes.map((pullClass) => {
    const results = (resultsByClassId.get(pullClass.id) ?? []).sort(compareResults);
    return { ...pullClass, results, winners: results.filter(({ position }) => position === 1) };
  });
}

export function formatWinnerNames(winners) {
  return winners.map((winner) => winner.driverName).join(' & ');
}

function describeMargin(winner, runnerUp, decimalCount) {
  if (winner.pulls.some((pull) => pull.attempt > MAIN_ATTEMPT)) return 'won the pull-off';
  const winningPull = findPull(winner, MAIN_ATTEMPT);
  if (winningPull.fullPull) return 'won with a full pull';
  if (!runnerUp?.position) return formatPullWithUnit(winningPull, decimalCount);
  const marginMilliFt =
    winningPull.distanceMilliFt - findPull(runnerUp, MAIN_ATTEMPT).distanceMilliFt;
  return `won by ${formatDistanceWithUnit(marginMilliFt, decimalCount)}`;
}

/** How a class that has a winner was won: "Red Menace · won by 2.10 ft". */
export function describeWin({ results, winners }, decimalCount) {
  if (winners.length > 1) return 'Tied for first place';
  const [winner, runnerUp] = results;
  return joinDetails(winner.vehicleName, describeMargin(winner, runnerUp, decimalCount));
}

/** Why a finished class has no winner, and what its entries received. */
export function describeMissingWinner({ status, results }) {
  if (status === 'cancelled') {
    const points = results.find(({ outcome }) => outcome === 'rainedOut')?.rainOutPoints;
    return points
      ? `Each entry gets ${formatCount(points, 'rain-out point')}.`
      : 'No points were awarded.';
  }
  return results.length === 0 ? 'Nobody entered this class.' : 'No pull earned a position.';
}
