const isOpenEvent = ({ status }) => status === 'scheduled' || status === 'live';

/**
 * True once `season` has no event left to pull. Events fall within the season's year, so an event
 * still scheduled after it will never run. `events` is undefined until it has loaded.
 */
export function isSeasonFinished({ season, events, currentYear }) {
  if (season.year < currentYear) return !events?.some(({ status }) => status === 'live');
  return Boolean(events?.length) && !events.some(isOpenEvent);
}

/**
 * Counts the season's `events` that are over for the class of `standings`, and those in all.
 * A live event is over once the class is final there. A cancelled one counts if it gave points.
 */
export function countSeasonEvents(events, standings) {
  const scoredEventIds = new Set(standings.events.map(({ id }) => id));
  const isCompleted = (event) => event.status === 'final' || scoredEventIds.has(event.id);
  return {
    completedCount: events.filter(isCompleted).length,
    totalCount: events.filter((event) => isCompleted(event) || isOpenEvent(event)).length,
  };
}
