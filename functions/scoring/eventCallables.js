import { runTransaction } from '../common/database.js';
import { defineCallable } from '../common/defineCallable.js';
import { getOwnedDocument, getRequiredDocument } from '../common/guards.js';
import { eventRequestSchema } from '../domain/requestSchemas.js';
import {
  applyCancelEvent,
  applyEndEvent,
  applyRestoreEvent,
  applyStartEvent,
} from '../domain/statusMoves.js';
import { moveStatuses } from './moveStatuses.js';

function defineScorekeeperMove(applyMove) {
  return defineCallable({ role: 'scorekeeper', schema: eventRequestSchema }, ({ eventId }) =>
    runTransaction(async (transaction) => {
      const event = await getRequiredDocument(transaction, `events/${eventId}`);
      await moveStatuses(transaction, event, applyMove);
    }),
  );
}

function defineOwnerMove(applyMove) {
  return defineCallable({ role: 'staff', schema: eventRequestSchema }, ({ eventId }, caller) =>
    runTransaction(async (transaction) => {
      const event = await getOwnedDocument(transaction, `events/${eventId}`, caller);
      await moveStatuses(transaction, event, applyMove);
    }),
  );
}

export const startEvent = defineScorekeeperMove(applyStartEvent);
export const endEvent = defineScorekeeperMove(applyEndEvent);
export const cancelEvent = defineOwnerMove(applyCancelEvent);
export const restoreEvent = defineOwnerMove(applyRestoreEvent);
