/**
 * An operation depends on an earlier one that provides a key which it requires. Hooks require
 * neither a started class nor a hook order, because the rules accept them without either.
 */
const KEYS_BY_TYPE = {
  startEvent: ({ eventId }) => ({
    provided: [`eventStart/${eventId}`],
    required: [],
  }),
  startClass: ({ eventId, classId }) => ({
    provided: [`classStart/${eventId}/${classId}`],
    required: [`eventStart/${eventId}`],
  }),
  updateEntries: ({ eventId, classId, payload: { changes } }) => ({
    provided: changes.map(({ entryId }) => `entryChange/${entryId}`),
    required: [
      `classStart/${eventId}/${classId}`,
      ...changes.flatMap(({ entryId }) => [`entry/${entryId}`, `entryChange/${entryId}`]),
    ],
  }),
  addEntry: ({ payload: { entry, newCompetitor, newVehicle } }) => ({
    provided: [
      `entry/${entry.id}`,
      ...(newCompetitor ? [`competitor/${newCompetitor.id}`] : []),
      ...(newVehicle ? [`vehicle/${newVehicle.id}`] : []),
    ],
    required: [`competitor/${entry.competitorId}`, `vehicle/${entry.vehicleId}`],
  }),
  saveHook: ({ payload: { hookId, entryId } }) => ({
    provided: [`hook/${hookId}`],
    required: [`entry/${entryId}`, `hook/${hookId}`],
  }),
};

/**
 * Maps the id of each operation for which `isBlocker` holds, and of each one that depends on such
 * an operation directly or indirectly, to that blocker. `operations` is in queue order.
 */
export function findBlockers(operations, isBlocker) {
  const blockersByOperationId = new Map();
  const blockersByKey = new Map();
  for (const operation of operations) {
    const { provided, required } = KEYS_BY_TYPE[operation.type](operation);
    const inheritedBlocker = required.map((key) => blockersByKey.get(key)).find(Boolean);
    const blocker = isBlocker(operation) ? operation : inheritedBlocker;
    if (blocker) {
      blockersByOperationId.set(operation.operationId, blocker);
      provided.forEach((key) => blockersByKey.set(key, blocker));
    }
  }
  return blockersByOperationId;
}

/**
 * The operation itself and those that mean nothing without it: later edits of its hook, and the
 * entries and hooks that refer to a record which it creates.
 */
export function findDiscardedOperations(operations, operationId) {
  const isTarget = (operation) => operation.operationId === operationId;
  const candidates = operations.filter(
    (operation) => isTarget(operation) || ['saveHook', 'addEntry'].includes(operation.type),
  );
  const blockers = findBlockers(candidates, isTarget);
  return candidates.filter((operation) => blockers.has(operation.operationId));
}
