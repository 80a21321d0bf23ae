import { useMemo } from 'react';

import { useSeasonClasses } from '@src/data/classes';
import { useEventClasses } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';

function joinClasses(eventClasses, seasonClasses) {
  const classesById = new Map(seasonClasses.map((pullClass) => [pullClass.id, pullClass]));
  return eventClasses
    .filter(({ classId }) => classesById.has(classId))
    .map(({ classId, status }) => ({ ...classesById.get(classId), status }));
}

/**
 * A live query of the event's classes in running order, each with its `status` at this event.
 * `data` is empty until both of its sources have loaded.
 */
export function useContestedClasses(eventId, seasonId) {
  const eventClassesQuery = useEventClasses(eventId);
  const seasonClassesQuery = useSeasonClasses(seasonId);
  const data = useMemo(
    () => joinClasses(eventClassesQuery.data ?? [], seasonClassesQuery.data ?? []),
    [eventClassesQuery.data, seasonClassesQuery.data],
  );
  return { ...combineQueries(eventClassesQuery, seasonClassesQuery), data };
}
