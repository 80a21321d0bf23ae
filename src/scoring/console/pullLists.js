import { MAIN_ATTEMPT } from '@domain/pulls';

import { isCounted } from '../scoringClass';

/** The last `count` pulls that count, oldest first. */
export function listRecentPulls({ entries, hooks }, count) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  // A queued hook has the phone's time, which can be behind the server's.
  const isQueued = (hook) => Number(hook.upload.status === 'pending');
  return hooks
    .filter((hook) => isCounted(hook) && entriesById.has(hook.entryId))
    .sort((a, b) => isQueued(a) - isQueued(b) || a.recordedAt - b.recordedAt)
    .slice(-count)
    .map(({ entryId, attempt }) => ({ entry: entriesById.get(entryId), attempt }));
}

/** Every round as `{ attempt, entries }`, latest first. A pull-off has those who ran or are due. */
export function listRounds({ entries, hooks, progress }) {
  const pullOffs = [
    ...hooks.filter(({ attempt }) => attempt > MAIN_ATTEMPT),
    ...progress.ties
      .filter(({ isOpen }) => isOpen)
      .flatMap(({ attempt, queue }) => queue.map(({ id }) => ({ entryId: id, attempt }))),
  ];
  const attempts = [...new Set(pullOffs.map(({ attempt }) => attempt))].sort((a, b) => b - a);
  const listEntries = (attempt) =>
    entries.filter(({ id }) =>
      pullOffs.some((pullOff) => pullOff.entryId === id && pullOff.attempt === attempt),
    );
  return [
    ...attempts.map((attempt) => ({ attempt, entries: listEntries(attempt) })),
    { attempt: MAIN_ATTEMPT, entries },
  ];
}

/** The 1-based number of `entry` in the running order. Unlike hookOrder, it has no gaps. */
export function getHookNumber({ entries }, entry) {
  return entries.findIndex(({ id }) => id === entry.id) + 1;
}
