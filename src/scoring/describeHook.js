import { MAIN_ATTEMPT } from '@domain/pulls';
import { formatDistance, formatPullWithUnit } from '@src/format/pull';
import { joinPhrases } from '@src/format/text';

/** "Main pull", "Pull-off", "Pull-off 2". */
export function describeAttempt(attempt) {
  const pullOffNumber = attempt - MAIN_ATTEMPT;
  if (pullOffNumber === 0) return 'Main pull';
  return pullOffNumber === 1 ? 'Pull-off' : `Pull-off ${pullOffNumber}`;
}

/** All that was entered for a hook: "312.45 ft", "Full pull, 321.00 ft", "Voided (was 290.00 ft)". */
export function describeHookValues(values, decimalCount) {
  const hasExtraDistance =
    (values.fullPull || values.disqualified) && values.distanceMilliFt !== null;
  const description = joinPhrases(
    formatPullWithUnit(values, decimalCount),
    values.dqReason,
    hasExtraDistance && `${formatDistance(values.distanceMilliFt, decimalCount)} ft`,
  );
  return values.voided ? `Voided (was ${description})` : description;
}

/** The drivers of a tie from getClassProgress. */
export function listTiedDrivers(tie) {
  return joinPhrases(...tie.rows.map((row) => row.entry.driverName));
}
