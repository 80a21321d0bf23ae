/**
 * A change is one action of the scorekeeper, as plain data:
 * `{ hookChanges: [{ entry, attempt, values }], entryChanges: [{ entryId, hookOrder?, scratched? }] }`.
 * Either list may be left out.
 */
import { pickHookValues } from '@domain/hookValues';
import { compareHookOrder, getNextHookOrder } from '@domain/pulls';
import {
  buildSaveHook,
  buildStartClass,
  buildUpdateEntries,
} from '@src/data/uploadQueue/operations';

import { findHook, isCounted } from '../scoringClass';

function findEntry({ entries }, entryId) {
  return entries.find(({ id }) => id === entryId);
}

export function hasFieldValues(record, fields) {
  return Object.entries(fields).every(([field, value]) => record?.[field] === value);
}

/** Puts `entry` ahead of the `waitingEntries`, which keep their order and reuse their numbers. */
export function planMoveToFront(entry, waitingEntries) {
  const reordered = [entry, ...waitingEntries.filter(({ id }) => id !== entry.id)];
  const hookOrders = [...reordered].sort(compareHookOrder).map(({ hookOrder }) => hookOrder);
  // Two offline phones can give walk-ups the same hookOrder, which could not express the move.
  for (let index = 1; index < hookOrders.length; index += 1) {
    hookOrders[index] = Math.max(hookOrders[index], hookOrders[index - 1] + 1);
  }
  return reordered
    .map(({ id }, index) => ({ entryId: id, hookOrder: hookOrders[index] }))
    .filter(({ hookOrder }, index) => hookOrder !== reordered[index].hookOrder);
}

export function planDropToLast(entry, entries) {
  return [{ entryId: entry.id, hookOrder: getNextHookOrder(entries) }];
}

export function planVoiding(scoringClass, hooks, { voided = true } = {}) {
  return hooks
    .map((hook) => ({
      entry: findEntry(scoringClass, hook.entryId),
      attempt: hook.attempt,
      values: { ...pickHookValues(hook), voided },
    }))
    .filter(({ entry }) => entry);
}

/** The change that restores `scoringClass`, as it is before `change`. A new hook is voided. */
export function invertChange(scoringClass, { hookChanges = [], entryChanges = [] }) {
  return {
    hookChanges: hookChanges.map((hookChange) => {
      const hook = findHook(scoringClass, hookChange);
      const values = isCounted(hook)
        ? pickHookValues(hook)
        : { ...hookChange.values, voided: true };
      return { ...hookChange, values };
    }),
    entryChanges: entryChanges.map(({ entryId, ...fields }) => {
      const entry = findEntry(scoringClass, entryId);
      const previousValues = Object.keys(fields).map((field) => [field, entry?.[field]]);
      return { entryId, ...Object.fromEntries(previousValues) };
    }),
  };
}

/** False once a colleague or a rejection has altered what `change` set, so Undo would be wrong. */
export function isChangeIntact(scoringClass, { hookChanges = [], entryChanges = [] }) {
  const isIntact = (record, fields) => hasFieldValues(record, fields) && !record.upload.problem;
  return (
    hookChanges.every((change) => isIntact(findHook(scoringClass, change), change.values)) &&
    entryChanges.every(({ entryId, ...fields }) =>
      isIntact(findEntry(scoringClass, entryId), fields),
    )
  );
}

/**
 * The uid of a colleague whose record `change` takes over, or undefined. A voided hook has nothing
 * to protect, and starting a class transfers its entries anyway.
 */
export function findColleagueUid(scoringClass, { hookChanges = [], entryChanges = [] }, uid) {
  const hooks = hookChanges.map((change) => findHook(scoringClass, change)).filter(isCounted);
  const entries =
    scoringClass.status === 'pending'
      ? []
      : entryChanges.map(({ entryId }) => findEntry(scoringClass, entryId));
  return [...hooks, ...entries].find((record) => record && record.ownerUid !== uid)?.ownerUid;
}

/** The upload queue drafts of `change`. The first change to a pending class also starts it. */
export function buildDrafts(scoringClass, { hookChanges = [], entryChanges = [] }, uid) {
  const { eventId, classId, status } = scoringClass;
  // Hooks go first, so that they never wait for a function's cold start.
  const drafts = hookChanges.map((hookChange) => {
    const hook = findHook(scoringClass, hookChange);
    const shouldTakeOver = hook !== undefined && hook.ownerUid !== uid;
    return buildSaveHook({ ...hookChange, baseRevision: hook?.revision ?? 0, shouldTakeOver });
  });
  if (status === 'pending') drafts.push(buildStartClass({ eventId, classId }));
  if (entryChanges.length > 0) {
    const shouldTakeOver = findColleagueUid(scoringClass, { entryChanges }, uid) !== undefined;
    drafts.push(buildUpdateEntries({ eventId, classId, changes: entryChanges, shouldTakeOver }));
  }
  return drafts;
}
