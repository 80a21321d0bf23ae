import { useEventClassesOfEvents, useSeasonEvents } from '@src/data/events';
import { useSeasons } from '@src/data/seasons';
import { useNow } from '@src/ui/useNow';

import { isSeasonFinished } from './seasonProgress';

const CLOCK_INTERVAL_MS = 60 * 60 * 1000;

/**
 * The season's `events`, whether it `isFinished`, and the `pullingEvent` at which the class
 * `classId` is pulling. The standings draw without waiting for any of them.
 */
export function useSeasonProgress(season, classId) {
  const currentYear = new Date(useNow(CLOCK_INTERVAL_MS)).getFullYear();
  const { data: events } = useSeasonEvents(season.id);
  const currentSeason = useSeasons().data?.find(({ isCurrent }) => isCurrent);
  const liveEvents = events?.filter(({ status }) => status === 'live') ?? [];
  const { data: eventClasses } = useEventClassesOfEvents(liveEvents.map(({ id }) => id));
  const pullingClass = eventClasses.find(
    (eventClass) => eventClass.classId === classId && eventClass.status === 'pulling',
  );

  return {
    events,
    isFinished: isSeasonFinished({ season, events, currentSeason, currentYear }),
    pullingEvent: liveEvents.find(({ id }) => id === pullingClass?.eventId),
  };
}
