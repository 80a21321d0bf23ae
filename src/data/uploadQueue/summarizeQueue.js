import { ERROR_REASONS } from '@domain/errorReasons';

import { getErrorMessage } from '../errorMessages';
import { findBlockers, findDiscardedOperations } from './dependencies';
import { isAwaitingDecision, isQueued } from './operationList';

function describeProblem(queuedOperations, operation) {
  const { operationId, type, eventId, classId, status, rejection, serverHook, payload } = operation;
  const discardedOperations = findDiscardedOperations(queuedOperations, operationId);
  return {
    operationId,
    type,
    eventId,
    classId,
    status,
    message: rejection && getErrorMessage({ code: rejection.code, details: rejection }),
    canTakeOver: rejection?.reason === ERROR_REASONS.notOwner,
    reason: rejection?.reason ?? null,
    serverHook,
    driverName: payload.driverName ?? payload.entry?.driverName ?? null,
    attempt: payload.attempt ?? null,
    localValues: type === 'saveHook' ? discardedOperations.at(-1).payload.values : null,
    discardCount: discardedOperations.length,
  };
}

/**
 * What screens show of a queue: `queuedOperations`, which the server does not have yet, and
 * `problems`, one for each operation that waits for the scorekeeper's decision. Each queued
 * operation gets `problem`: its own, the one that blocks it, or null.
 */
export function summarizeQueue(operations) {
  const queuedOperations = operations.filter(isQueued);
  const blockers = findBlockers(queuedOperations, isAwaitingDecision);
  const problems = queuedOperations
    .filter(isAwaitingDecision)
    .map((operation) => describeProblem(queuedOperations, operation));

  function findProblem({ operationId }) {
    const blockerId = blockers.get(operationId)?.operationId;
    return problems.find((problem) => problem.operationId === blockerId) ?? null;
  }

  return {
    queuedOperations: queuedOperations.map((operation) => ({
      ...operation,
      problem: findProblem(operation),
    })),
    problems,
  };
}
