import { MAIN_ATTEMPT, findPull } from '@domain/pulls';
import { formatDate } from '@src/format/dateTime';
import { describeResult } from '@src/format/describeResult';
import { formatPosition, formatPullWithUnit } from '@src/format/pull';
import { formatCount, joinDetails, joinPhrases, preventWrap } from '@src/format/text';

const PENDING_OUTCOME_LABELS = { entered: 'Entered', cancelled: 'Event cancelled' };

const COUNT_STATUS_BADGES = {
  dropped: { label: 'Dropped', tone: 'neutral' },
  notCounted: { label: 'Not counted', tone: 'neutral' },
  exhibition: { label: 'Exhibition', tone: 'info' },
  provisional: { label: 'Provisional', tone: 'warning', icon: 'radio' },
};

/** False for an entry whose class has not run. A stored result has no `stage`. */
export function hasResult({ stage }) {
  return stage === undefined || stage === 'pulling';
}

function describeOutcome(item, decimalCount) {
  const { figure, note } = describeResult(item, decimalCount);
  if (figure) return formatPullWithUnit(findPull(item, MAIN_ATTEMPT), decimalCount);
  if (item.stage === 'pulling' && item.outcome !== 'scratched') return 'Yet to pull';
  return PENDING_OUTCOME_LABELS[item.outcome] ?? (item.exhibition ? 'Did not pull' : note);
}

function describeVehicle(item, { competitorId, season, hasSeveralVehicles }) {
  if (item.competitorId !== competitorId)
    return `${item.vehicleName}, driven by ${item.driverName}`;
  if (season.pointsBasis === 'vehicle' && item.vehicleOwnerId !== competitorId) {
    return `For ${item.vehicleName}`;
  }
  return hasSeveralVehicles || item.outcome === 'disqualified' ? item.vehicleName : '';
}

/** The points at the end of the row, or null for an item that has none to show yet. */
function getDisplayedPoints(item) {
  if (item.countStatus === 'counted') return item.countedPoints;
  if (item.exhibition || !hasResult(item)) return null;
  return item.stage === 'pulling' && item.pulls.length === 0 ? null : item.points;
}

/**
 * The words of a collapsed history row. `context` has the profile's `competitorId`, its `season`
 * and `hasSeveralVehicles`.
 */
export function describeHistoryItem(item, context) {
  const decimalCount = context.season.distanceDecimalCount;
  const date = formatDate(item.eventDate, 'monthDay');
  const outcome = describeOutcome(item, decimalCount);
  const vehicle = describeVehicle(item, context);
  const { dqReason } = describeResult(item, decimalCount);
  const badge = hasResult(item) || item.exhibition ? COUNT_STATUS_BADGES[item.countStatus] : null;
  const points = getDisplayedPoints(item);

  return {
    subtitle: joinDetails(date, item.className, preventWrap(outcome)),
    note: joinDetails(vehicle, dqReason),
    badge,
    points,
    label: joinPhrases(
      item.eventName,
      date,
      item.className,
      vehicle,
      item.position && formatPosition(item.position, item.isShared),
      outcome,
      dqReason,
      points !== null && formatCount(points, 'point'),
      badge?.label,
    ),
  };
}
