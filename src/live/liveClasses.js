import { getClassProgress } from '@domain/classProgress';
import { groupBy } from '@domain/collections';
import { formatAttempt } from '@src/format/pull';
import { CLASS_STATUSES } from '@src/ui/StatusBadge';

import { getLastHookAt } from './hookAge';

/**
 * A class of the season, joined with its state at one event.
 *
 * @typedef {object} LiveClass
 * @property {string} id
 * @property {string} name
 * @property {'pending' | 'pulling' | 'final' | 'cancelled'} status
 * @property {object[]} entries
 * @property {object[]} hooks
 * @property {object} progress The result of getClassProgress.
 * @property {number | null} lastHookAt Epoch milliseconds.
 */

/** @returns {LiveClass[]} in the order of `eventClasses` */
export function buildLiveClasses({ classes, eventClasses, entries, hooks }) {
  const classesById = new Map(classes.map((pullClass) => [pullClass.id, pullClass]));
  const entriesByClassId = groupBy(entries, (entry) => entry.classId);
  const hooksByClassId = groupBy(hooks, (hook) => hook.classId);

  // A new class and its event class arrive through two listeners, in either order.
  return eventClasses
    .filter(({ classId }) => classesById.has(classId))
    .map(({ classId, status }) => {
      const classEntries = entriesByClassId.get(classId) ?? [];
      const classHooks = hooksByClassId.get(classId) ?? [];
      return {
        id: classId,
        name: classesById.get(classId).name,
        status,
        entries: classEntries,
        hooks: classHooks,
        progress: getClassProgress(classEntries, classHooks),
        lastHookAt: getLastHookAt(classHooks),
      };
    });
}

function describeProgress({ attempt, isPullOff, pulledCount, totalCount }) {
  if (totalCount === 0) return 'Pulling';
  const round = isPullOff ? formatAttempt(attempt) : 'Pulling';
  return `${round} · ${pulledCount} of ${totalCount}`;
}

/** The options of the class chips, with details such as "Pulling · 4 of 12" and "Up next". */
export function listClassOptions(liveClasses) {
  const nextClass = liveClasses.find(({ status }) => status === 'pending');

  function describeStatus(liveClass) {
    if (liveClass.status === 'pulling') return describeProgress(liveClass.progress);
    if (liveClass.status === 'pending') return liveClass === nextClass ? 'Up next' : 'Later';
    return CLASS_STATUSES[liveClass.status].label;
  }

  return liveClasses.map((liveClass) => ({
    value: liveClass.id,
    label: liveClass.name,
    detail: describeStatus(liveClass),
  }));
}
