import { useMemo } from 'react';

import { useSeasonClasses } from '@src/data/classes';
import { useEventEntries } from '@src/data/entries';
import { useEventClasses } from '@src/data/events';
import { useEventHooks } from '@src/data/hooks';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useSeason } from '@src/data/seasons';

import { getLastHookAt } from './hookAge';
import { buildLiveClasses } from './liveClasses';

/** All that Live shows of one event. The fields beside `query` are set once it is 'ready'. */
export function useLiveEvent(event) {
  const seasonQuery = useSeason(event.seasonId);
  const classesQuery = useSeasonClasses(event.seasonId);
  const eventClassesQuery = useEventClasses(event.id);
  const entriesQuery = useEventEntries(event.id);
  const hooksQuery = useEventHooks(event.id);
  const query = combineQueries(
    seasonQuery,
    classesQuery,
    eventClassesQuery,
    entriesQuery,
    hooksQuery,
  );

  const isReady = query.status === 'ready';
  const { data: classes } = classesQuery;
  const { data: eventClasses } = eventClassesQuery;
  const { data: entries } = entriesQuery;
  const { data: hooks } = hooksQuery;
  const liveClasses = useMemo(
    () => (isReady ? buildLiveClasses({ classes, eventClasses, entries, hooks }) : []),
    [isReady, classes, eventClasses, entries, hooks],
  );

  return { query, season: seasonQuery.data, liveClasses, lastHookAt: getLastHookAt(hooks ?? []) };
}
