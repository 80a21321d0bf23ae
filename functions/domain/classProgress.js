import { compareHookOrder, findPull, listWaitingEntries, MAIN_ATTEMPT } from './pulls.js';
import { rankEntries } from './ranking.js';
import { splitIntoTiers } from './rounds.js';
import { findTies } from './ties.js';

/** Main pulls come first, then a pull-off under way, then the earliest open round. */
function selectRound(runningOrder, ties) {
  const mainRound = { attempt: MAIN_ATTEMPT, rows: runningOrder };
  if (listWaitingEntries(runningOrder, MAIN_ATTEMPT).length > 0) return mainRound;

  const openTies = ties
    .filter((tie) => tie.isOpen)
    .sort((first, second) => first.attempt - second.attempt);
  return openTies.find((tie) => tie.isStarted) ?? openTies[0] ?? mainRound;
}

function getRoundPull(row, attempt) {
  return { entry: row.entry, ...findPull(row, attempt) };
}

function findPullToBeat(pulledRows, attempt) {
  const eligibleRows = pulledRows.filter((row) => row.position !== null);
  const [bestTier] = splitIntoTiers(eligibleRows, attempt);
  if (bestTier === undefined || bestTier.kind === 'disqualified') return null;
  return getRoundPull(bestTier.contenders[0], attempt);
}

/**
 * Derives the state of an event class from its entries and hooks, whatever its status.
 * `queue`, the counts, `roundPulls` and `toBeat` describe the current round: the main pulls or one
 * tie's pull-off. With nobody left to pull, `isComplete` is true and they describe the main pulls.
 */
export function getClassProgress(entries, hooks) {
  const ranking = rankEntries(entries, hooks);
  const runningOrder = [...ranking].sort((first, second) =>
    compareHookOrder(first.entry, second.entry),
  );
  const ties = findTies(ranking);
  const { attempt, rows } = selectRound(runningOrder, ties);
  const queue = listWaitingEntries(rows, attempt);
  const pulledRows = rows.filter((row) => findPull(row, attempt) !== null);

  return {
    ranking,
    runningOrder,
    ties,
    attempt,
    isPullOff: attempt > MAIN_ATTEMPT,
    isComplete: queue.length === 0,
    queue,
    nowPulling: queue[0] ?? null,
    pulledCount: pulledRows.length,
    totalCount: pulledRows.length + queue.length,
    roundPulls: pulledRows.map((row) => getRoundPull(row, attempt)),
    toBeat: findPullToBeat(pulledRows, attempt),
  };
}

/** The hooks before `entryId` pulls: 0 when it is now pulling, null when it is not in the queue. */
export function countHooksUntil(progress, entryId) {
  const index = progress.queue.findIndex((entry) => entry.id === entryId);
  return index === -1 ? null : index;
}
