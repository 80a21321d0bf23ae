import { getClassProgress } from '@domain/classProgress';
import { isClassClosed } from '@domain/statusMoves';

/**
 * One class of the data of useScoringEvent, or null if the event does not have it.
 * `isClosed` is true when nobody is called to pull: it is final, rained out or cancelled in advance.
 */
export function selectScoringClass(scoringEvent, classId) {
  const { event, season } = scoringEvent;
  const isInClass = (record) => record.classId === classId;
  const eventClass = scoringEvent.eventClasses.find(isInClass);
  const pullClass = scoringEvent.classes?.find(({ id }) => id === classId);
  if (!event || !season || !eventClass || !pullClass) return null;

  const entries = scoringEvent.entries.filter(isInClass);
  const hooks = scoringEvent.hooks.filter(isInClass);
  return {
    eventId: event.id,
    classId,
    event,
    season,
    pullClass,
    status: eventClass.status,
    isClosed: isClassClosed(eventClass.status) || event.status === 'cancelled',
    decimalCount: season.distanceDecimalCount,
    entries,
    hooks,
    progress: getClassProgress(entries, hooks),
  };
}

/** The hook of `entry` in round `attempt`, voided or not. */
export function findHook({ hooks }, { entry, attempt }) {
  return hooks.find((hook) => hook.entryId === entry.id && hook.attempt === attempt);
}

export function isCounted(hook) {
  return hook !== undefined && !hook.voided;
}
