import { findBlockers, findDiscardedOperations } from './dependencies';

/** Pure transitions of the stored list of operations, which is in the order of entry. */

// An uploaded operation stays this long, for a saved copy that does not include it yet.
const UPLOADED_RETENTION_MS = 24 * 60 * 60 * 1000;

const PENDING_FIELDS = { status: 'pending', rejection: null, serverHook: null, uploadedAtMs: null };

export function isQueued(operation) {
  return operation.status !== 'uploaded';
}

export function isAwaitingDecision(operation) {
  return operation.status === 'rejected' || operation.status === 'conflict';
}

function findLastEdit(operations, hookId) {
  return operations
    .filter((operation) => isQueued(operation) && operation.payload.hookId === hookId)
    .at(-1);
}

function getBaseRevision(operations, draft) {
  const predecessor = draft.type === 'saveHook' && findLastEdit(operations, draft.payload.hookId);
  return predecessor ? predecessor.baseRevision + 1 : draft.baseRevision;
}

/** `additions` are drafts with `operationId`, `uid` and `createdAtMs`. */
export function appendOperations(operations, additions) {
  const result = [...operations];
  for (const addition of additions) {
    result.push({
      ...addition,
      ...PENDING_FIELDS,
      baseRevision: getBaseRevision(result, addition),
    });
  }
  return result;
}

export function updateOperation(operations, operationId, fields) {
  return operations.map((operation) =>
    operation.operationId === operationId ? { ...operation, ...fields } : operation,
  );
}

export function removeExpiredOperations(operations, nowMs) {
  return operations.filter(
    (operation) => isQueued(operation) || nowMs - operation.uploadedAtMs < UPLOADED_RETENTION_MS,
  );
}

/** The first pending operation that waits neither for a decision nor for one in `skippedIds`. */
export function findNextOperation(operations, skippedIds) {
  const queuedOperations = operations.filter(isQueued);
  const blockers = findBlockers(
    queuedOperations,
    (operation) => isAwaitingDecision(operation) || skippedIds.has(operation.operationId),
  );
  return queuedOperations.find((operation) => !blockers.has(operation.operationId));
}

/** Makes the rejected operations among `operationIds` pending again. */
export function retryOperations(operations, operationIds, { shouldTakeOver }) {
  return operations.map((operation) =>
    operation.status === 'rejected' && operationIds.includes(operation.operationId)
      ? {
          ...operation,
          ...PENDING_FIELDS,
          shouldTakeOver: operation.shouldTakeOver || shouldTakeOver,
        }
      : operation,
  );
}

/** A pending operation cannot be discarded, because the server may already have it. */
export function discardOperation(operations, operationId) {
  const target = operations.find((operation) => operation.operationId === operationId);
  if (!target || !isAwaitingDecision(target)) return operations;
  const discarded = findDiscardedOperations(operations.filter(isQueued), operationId);
  return operations.filter((operation) => !discarded.includes(operation));
}

/** Replaces all queued edits of a hook in conflict by the last one, based on the server's hook. */
export function keepLocalHook(operations, operationId) {
  const target = operations.find((operation) => operation.operationId === operationId);
  if (target?.status !== 'conflict') return operations;
  const lastEdit = findLastEdit(operations, target.payload.hookId);
  const replacement = {
    ...lastEdit,
    ...PENDING_FIELDS,
    baseRevision: target.serverHook.revision,
    shouldTakeOver: true,
  };
  return [...discardOperation(operations, operationId), replacement];
}
