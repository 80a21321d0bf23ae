import { MAIN_ATTEMPT } from '@domain/pulls';
import { formatDistanceWithUnit, formatPosition, formatPullWithUnit } from '@src/format/pull';
import { formatCount, joinDetails } from '@src/format/text';

import { hasResult } from './describeHistoryItem';

function describePull(pull, decimalCount) {
  const isMeasuredFullPull = pull.fullPull && !pull.disqualified && pull.distanceMilliFt !== null;
  return joinDetails(
    formatPullWithUnit(pull, decimalCount),
    isMeasuredFullPull && formatDistanceWithUnit(pull.distanceMilliFt, decimalCount),
  );
}

/** The row already shows the main pull, except for the measured distance of a full pull. */
function listPullLines(pulls, decimalCount) {
  const hasSeveralRounds = pulls.some(({ attempt }) => attempt > MAIN_ATTEMPT + 1);
  const getLabel = ({ attempt }) => {
    if (attempt === MAIN_ATTEMPT) return 'Main pull';
    return hasSeveralRounds ? `Pull-off ${attempt - MAIN_ATTEMPT}` : 'Pull-off';
  };
  return pulls
    .filter((pull) => pull.attempt > MAIN_ATTEMPT || (pull.fullPull && pull.distanceMilliFt))
    .map((pull) => ({ label: getLabel(pull), value: describePull(pull, decimalCount) }));
}

function listPointsLines(item) {
  if (item.outcome === 'recorded') return [{ label: 'Points', value: item.points }];
  const { position, isShared, placementPoints, showUpPoints, rainOutPoints } = item;
  return [
    position && { label: formatPosition(position, isShared), value: placementPoints },
    item.outcome === 'disqualified' && { label: 'No place', value: placementPoints },
    showUpPoints > 0 && { label: 'Show-up points', value: showUpPoints },
    rainOutPoints > 0 && { label: 'Rain-out points', value: rainOutPoints },
  ].filter(Boolean);
}

function listTotalLines({ runningTotal, pulls }, { pointsBasis }) {
  if (runningTotal === null) return [];
  const subject = pointsBasis === 'vehicle' ? 'Vehicle total' : 'Season total';
  const label = `${subject} after this ${pulls.length > 0 ? 'pull' : 'event'}`;
  return [{ label, value: runningTotal, isTotal: true }];
}

function explainCount(item, { countedEventLimit }) {
  if (item.exhibition) return 'An exhibition pull takes no place or points.';
  if (item.outcome === 'scratched') return 'A scratched entry earns no points.';
  if (item.stage === 'notRun') return 'This class didn’t run, so there are no points.';
  if (!hasResult(item)) return 'This class hasn’t been scored yet.';
  switch (item.countStatus) {
    case 'provisional':
      return 'Place and points can change until the class is final.';
    case 'notCounted':
      return 'Only the better finish in a class counts at each event.';
    case 'dropped':
      return `The season total keeps only the best ${formatCount(countedEventLimit, 'event')}.`;
    default:
      return item.outcome === 'notPulled' ? 'Points need a hook to the sled.' : '';
  }
}

/** An expanded history row: `lines` of `{ label, value }`, and why its points do not count. */
export function describeBreakdown(item, season) {
  return {
    lines: [
      ...listPullLines(item.pulls, season.distanceDecimalCount),
      ...listPointsLines(item),
      ...listTotalLines(item, season),
    ],
    explanation: explainCount(item, season),
  };
}
