import { MAIN_ATTEMPT, listWaitingEntries } from '@domain/pulls';
import { formatOrdinal, joinPhrases } from '@src/format/text';

import { formatTiedDrivers } from '../describeHook';

const MAX_NAMED_DRIVER_COUNT = 4;

function formatDriverNames(entries) {
  const names = entries.slice(0, MAX_NAMED_DRIVER_COUNT).map(({ driverName }) => driverName);
  const remainingCount = entries.length - names.length;
  return `${joinPhrases(...names)}${remainingCount > 0 ? ` and ${remainingCount} more` : ''}`;
}

function describeTie(tie) {
  const position = formatOrdinal(tie.position);
  if (tie.isStarted) {
    return `The pull-off for ${position} isn’t over. Still to pull: ${formatDriverNames(tie.queue)}.`;
  }
  if (tie.kind === 'near') {
    return `Within 0.01 ft for ${position}: ${formatTiedDrivers(tie)}. Without a pull-off, the longer distance wins.`;
  }
  return `Tied for ${position}: ${formatTiedDrivers(tie)}. Without a pull-off, they share the position.`;
}

/** What is unfinished in a class, as sentences. None of it prevents finalizing. */
export function listFinalizeWarnings({ runningOrder, ties }) {
  const waitingEntries = listWaitingEntries(runningOrder, MAIN_ATTEMPT);
  const unpulledWarning =
    waitingEntries.length > 0 && `No hook, so no points: ${formatDriverNames(waitingEntries)}.`;
  return [unpulledWarning, ...ties.map(describeTie)].filter(Boolean);
}
