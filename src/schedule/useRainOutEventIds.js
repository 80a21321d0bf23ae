import { useEventClassesOfEvents } from '@src/data/events';

/**
 * The ids of the cancelled `events` that gave rain-out points. An event cancelled in advance has
 * only pending classes. Nothing is read for a `season` without rain-out points.
 */
export function useRainOutEventIds(season, events) {
  const cancelledEvents =
    season.rainOutPoints > 0 ? events.filter(({ status }) => status === 'cancelled') : [];
  const { data: eventClasses } = useEventClassesOfEvents(cancelledEvents.map(({ id }) => id));
  return eventClasses.filter(({ status }) => status === 'cancelled').map(({ eventId }) => eventId);
}
