const isOpenEvent = ({ status }) => status === 'scheduled' || status === 'live';

/**
 * True once no event can be added to `season` or is left to pull: its year has ended, or staff
 * have made a later season current. A schedule without an open event is not enough, because it may
 * be only partly entered. `events` and `currentSeason` are undefined until they have loaded.
 */
export function isSeasonFinished({ season, events, currentSeason, currentYear }) {
  // Events fall within the season's year, so one still scheduled after it will never run.
  if (season.year < currentYear) return !events?.some(({ status }) => status === 'live');
  const isSuperseded = Boolean(currentSeason) && currentSeason.year > season.year;
  return isSuperseded && Boolean(events) && !events.some(isOpenEvent);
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
