import { splitIntoRuns } from './collections.js';
import { MAX_ATTEMPT } from './limits.js';
import {
  compareHookOrder,
  hasPullAfter,
  hasPullIn,
  listWaitingEntries,
  MAIN_ATTEMPT,
} from './pulls.js';
import { isNearTie, splitIntoTiedGroups, splitIntoTiers } from './rounds.js';

function getTieKind(tiers) {
  if (tiers.length > 1) return 'near';
  return tiers[0].kind === 'fullPull' ? 'fullPull' : 'equal';
}

/** Describes the pull-off, in round `attempt`, between the ranking rows of `tiers`. */
function describeTie(tiers, attempt) {
  const rows = tiers
    .flatMap((tier) => tier.contenders)
    .sort((first, second) => compareHookOrder(first.entry, second.entry));
  const kind = getTieKind(tiers);
  const isStarted = hasPullIn(rows, attempt);
  return {
    kind,
    attempt,
    position: Math.min(...rows.map((row) => row.position)),
    rows,
    queue: listWaitingEntries(rows, attempt),
    isStarted,
    isOpen: kind === 'fullPull' || isStarted,
  };
}

function findTiesAfter(rows, attempt) {
  if (attempt >= MAX_ATTEMPT) return [];

  const tiers = splitIntoTiers(rows, attempt).filter((tier) => tier.kind !== 'notPulled');
  return splitIntoRuns(tiers, isNearTie).flatMap((nearTiers) => {
    const tie = describeTie(nearTiers, attempt + 1);
    if (tie.rows.length < 2) return [];

    // A hook in a later round shows that the track has moved on without the missing entries.
    const isRoundOver = tie.queue.length === 0 || hasPullAfter(tie.rows, tie.attempt);
    if (!isRoundOver) return [tie];
    return splitIntoTiedGroups(tie.rows, attempt).flatMap((group) =>
      findTiesAfter(group, tie.attempt),
    );
  });
}

/**
 * The ties of `ranking` (from rankEntries) on which a pull-off could be run or is under way, best
 * position first. An entry is in at most one. A tie is open, so its entries are called, if it is
 * between full pulls or one of its entries has pulled again.
 * @returns {{ kind: 'fullPull'|'equal'|'near', attempt: number, position: number, rows: object[],
 *   queue: object[], isStarted: boolean, isOpen: boolean }[]}
 */
export function findTies(ranking) {
  return findTiesAfter(
    ranking.filter((row) => row.position !== null),
    MAIN_ATTEMPT,
  );
}
