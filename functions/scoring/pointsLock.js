/**
 * Keeps `pointsLocked` true exactly while the season has a final event. Each of `changes` is
 * `{ event, nextStatus }` for an event that this transaction changes; null means deleted.
 */
export async function updatePointsLock(transaction, seasonId, changes) {
  const isAnyFinal = changes.some(({ nextStatus }) => nextStatus === 'final');
  const wasAnyFinal = changes.some(({ event }) => event.status === 'final');
  if (isAnyFinal === wasAnyFinal) return;

  const finalEvents = await transaction.getDocuments('events', { seasonId, status: 'final' }, []);
  const changedEventIds = new Set(changes.map(({ event }) => event.id));
  const pointsLocked = isAnyFinal || finalEvents.some(({ id }) => !changedEventIds.has(id));
  transaction.update(`seasons/${seasonId}`, { pointsLocked });
}
