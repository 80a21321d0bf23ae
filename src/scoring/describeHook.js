import { formatDistanceWithUnit, formatPullWithUnit } from '@src/format/pull';
import { joinPhrases } from '@src/format/text';

/** All that was entered for a hook: "312.45 ft", "Full pull, 321.00 ft", "Voided (was 290.00 ft)". */
export function describeHookValues(values, decimalCount) {
  const hasExtraDistance =
    (values.fullPull || values.disqualified) && values.distanceMilliFt !== null;
  const description = joinPhrases(
    formatPullWithUnit(values, decimalCount),
    values.dqReason,
    hasExtraDistance && formatDistanceWithUnit(values.distanceMilliFt, decimalCount),
  );
  return values.voided ? `Voided (was ${description})` : description;
}

/** The drivers of a tie from getClassProgress. */
export function formatTiedDrivers(tie) {
  return joinPhrases(...tie.rows.map((row) => row.entry.driverName));
}
