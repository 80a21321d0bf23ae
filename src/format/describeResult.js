import { MAIN_ATTEMPT, findPull } from '@domain/pulls';

import { formatPosition, formatPull, formatPullOffs, formatPullWithUnit } from './pull';
import { joinPhrases } from './text';

const OUTCOME_LABELS = {
  exhibition: 'Exhibition',
  notPulled: 'Did not pull',
  scratched: 'Scratched',
  rainedOut: 'Rained out',
};

/**
 * The words for one entry's outcome, from a stored result or a row of rankEntries:
 * `figure` ("312.45", "Full pull", "DQ", or empty without a hook), the `note` under it,
 * `dqReason`, and all of it as a `sentence`.
 */
export function describeResult({ outcome, position, isShared, pulls }, decimalCount) {
  const mainPull = outcome === 'rainedOut' ? null : findPull({ pulls }, MAIN_ATTEMPT);
  const note = OUTCOME_LABELS[outcome] ?? formatPullOffs(pulls, decimalCount);
  const dqReason = mainPull?.disqualified ? mainPull.dqReason : '';
  return {
    figure: mainPull ? formatPull(mainPull, decimalCount) : '',
    note,
    dqReason,
    sentence: joinPhrases(
      position && formatPosition(position, isShared),
      mainPull && formatPullWithUnit(mainPull, decimalCount),
      dqReason,
      note,
    ),
  };
}
