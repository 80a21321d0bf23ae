import { compareHookOrder } from '@domain/pulls';

import { isQueued } from './operationList';
import { summarizeQueue } from './summarizeQueue';

/**
 * Pure functions that show operations as if the server had them. Each takes a snapshot,
 * `{ data, receivedAt }`, and the operations in queue order, uploaded ones included: those bridge
 * the time until a snapshot contains them. A snapshot without data yields undefined.
 */

// A snapshot that arrives this soon after an upload can still predate it.
const LISTENER_LAG_MS = 5000;
// Hooks can allow for a far slower listener, because their revisions tell which value is newer.
const HOOK_LISTENER_LAG_MS = 60000;

const SAVED = { status: 'saved', problem: null };

function selectUndelivered(operations, { receivedAt }, lagMs = LISTENER_LAG_MS) {
  return operations.filter(
    (operation) => isQueued(operation) || receivedAt < operation.uploadedAtMs + lagMs,
  );
}

/** Returns `getUpload(row, operation)`. A row keeps an earlier problem until it is decided. */
function createUploadLookup(operations) {
  const { queuedOperations } = summarizeQueue(operations);
  const problemsById = new Map(queuedOperations.map((item) => [item.operationId, item.problem]));
  return (row, operation) => {
    if (!isQueued(operation)) return row?.upload ?? SAVED;
    const problem = row?.upload.problem ?? problemsById.get(operation.operationId);
    return { status: problem?.status ?? 'pending', problem };
  };
}

function indexRows(rows) {
  return new Map(rows.map((row) => [row.id, { ...row, upload: SAVED }]));
}

export function overlayEvent(snapshot, operations) {
  const event = snapshot.data;
  if (event?.status !== 'scheduled') return event;
  const isStarted = selectUndelivered(operations, snapshot).some(({ type }) =>
    ['startEvent', 'startClass'].includes(type),
  );
  return isStarted ? { ...event, status: 'live' } : event;
}

export function overlayEventClasses(snapshot, operations) {
  const startedClassIds = selectUndelivered(operations, snapshot)
    .filter(({ type }) => type === 'startClass')
    .map(({ classId }) => classId);
  return snapshot.data?.map((eventClass) =>
    eventClass.status === 'pending' && startedClassIds.includes(eventClass.classId)
      ? { ...eventClass, status: 'pulling' }
      : eventClass,
  );
}

/** Returns the entries in hook order, each with `upload`. */
export function overlayEntries(snapshot, operations) {
  if (!snapshot.data) return undefined;
  const entries = indexRows(snapshot.data);
  const getUpload = createUploadLookup(operations);

  function takeOverClass({ classId, uid }) {
    for (const entry of entries.values()) {
      if (entry.classId === classId) entries.set(entry.id, { ...entry, ownerUid: uid });
    }
  }

  function addEntry(operation) {
    const { entry } = operation.payload;
    const row = entries.get(entry.id) ?? { ...entry, ownerUid: operation.uid };
    entries.set(entry.id, { ...row, upload: getUpload(null, operation) });
  }

  function updateEntries(operation) {
    if (operation.shouldTakeOver) takeOverClass(operation);
    for (const { entryId, ...fields } of operation.payload.changes) {
      const row = entries.get(entryId);
      if (row) entries.set(entryId, { ...row, ...fields, upload: getUpload(row, operation) });
    }
  }

  for (const operation of selectUndelivered(operations, snapshot)) {
    if (operation.type === 'startClass') takeOverClass(operation);
    if (operation.type === 'addEntry') addEntry(operation);
    if (operation.type === 'updateEntries') updateEntries(operation);
  }
  return [...entries.values()].sort(compareHookOrder);
}

function buildHook({ operationId, uid, eventId, classId, baseRevision, createdAtMs, payload }) {
  return {
    id: payload.hookId,
    entryId: payload.entryId,
    attempt: payload.attempt,
    eventId,
    classId,
    ...payload.values,
    revision: baseRevision + 1,
    operationId,
    recordedBy: uid,
    recordedAt: createdAtMs,
    ownerUid: uid,
  };
}

/** Returns the hooks, each with `upload`. */
export function overlayHooks(snapshot, operations) {
  if (!snapshot.data) return undefined;
  const hooks = indexRows(snapshot.data);
  const getUpload = createUploadLookup(operations);
  const undelivered = selectUndelivered(operations, snapshot, HOOK_LISTENER_LAG_MS);
  for (const operation of undelivered.filter(({ type }) => type === 'saveHook')) {
    const row = hooks.get(operation.payload.hookId);
    const isDelivered = !isQueued(operation) && row?.revision > operation.baseRevision;
    if (!isDelivered) {
      hooks.set(operation.payload.hookId, {
        ...buildHook(operation),
        upload: getUpload(row, operation),
      });
    }
  }
  return [...hooks.values()];
}

function overlayRoster(snapshot, operations, payloadField) {
  if (!snapshot.data) return undefined;
  const storedIds = new Set(snapshot.data.map(({ id }) => id));
  const additions = selectUndelivered(operations, snapshot)
    .map(({ payload }) => payload[payloadField])
    .filter((record) => record && !storedIds.has(record.id));
  return [...snapshot.data, ...additions];
}

export function overlayCompetitors(snapshot, operations) {
  return overlayRoster(snapshot, operations, 'newCompetitor');
}

export function overlayVehicles(snapshot, operations) {
  return overlayRoster(snapshot, operations, 'newVehicle');
}
