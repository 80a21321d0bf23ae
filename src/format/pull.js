import { MILLI_FT_PER_FT } from '@domain/distance';
import { MAIN_ATTEMPT } from '@domain/pulls';

import { formatOrdinal } from './text';

/** 312450 is "312.45". A stored thousandth is always shown, so two distances never look tied. */
export function formatDistance(distanceMilliFt, decimalCount) {
  const hasThousandths = distanceMilliFt % 10 !== 0;
  return (distanceMilliFt / MILLI_FT_PER_FT).toFixed(hasThousandths ? 3 : decimalCount);
}

/** 312450 is "312.45 ft". */
export function formatDistanceWithUnit(distanceMilliFt, decimalCount) {
  return `${formatDistance(distanceMilliFt, decimalCount)} ft`;
}

/** A hook's figure: "DQ", "Full pull" or "312.45". */
export function formatPull(pull, decimalCount) {
  if (pull.disqualified) return 'DQ';
  if (pull.fullPull) return 'Full pull';
  return formatDistance(pull.distanceMilliFt, decimalCount);
}

/** A hook in running text: "Disqualified", "Full pull" or "312.45 ft". */
export function formatPullWithUnit(pull, decimalCount) {
  if (pull.disqualified) return 'Disqualified';
  if (pull.fullPull) return 'Full pull';
  return formatDistanceWithUnit(pull.distanceMilliFt, decimalCount);
}

/** The pull-off rounds among an entry's pulls: "Pull-off FP, 295.00". Empty when there is none. */
export function formatPullOffs(pulls, decimalCount) {
  const figures = pulls
    .filter((pull) => pull.attempt > MAIN_ATTEMPT)
    .map((pull) => (pull.fullPull && !pull.disqualified ? 'FP' : formatPull(pull, decimalCount)));
  return figures.length === 0 ? '' : `Pull-off ${figures.join(', ')}`;
}

/** "2nd place" or "Tied for 2nd place". */
export function formatPosition(position, isShared) {
  return `${isShared ? 'Tied for ' : ''}${formatOrdinal(position)} place`;
}

/** "2", or "T2" when shared. */
export function formatShortPosition(position, isShared) {
  return `${isShared ? 'T' : ''}${position}`;
}

/** "Main pull", "Pull-off", "Pull-off 2". */
export function formatAttempt(attempt) {
  const pullOffNumber = attempt - MAIN_ATTEMPT;
  if (pullOffNumber === 0) return 'Main pull';
  return pullOffNumber === 1 ? 'Pull-off' : `Pull-off ${pullOffNumber}`;
}
