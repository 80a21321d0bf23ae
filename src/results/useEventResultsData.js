import { useMemo } from 'react';

import { isClassClosed } from '@domain/statusMoves';
import { useListedEvent } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useEventResults } from '@src/data/results';
import { useSeasons } from '@src/data/seasons';
import { useContestedClasses } from '@src/events/useContestedClasses';

import { attachResults } from './classResults';

/** All that Event results shows. `classes` are the final and rained-out ones, with their results. */
export function useEventResultsData(eventId) {
  const eventQuery = useListedEvent(eventId);
  const event = eventQuery.data;
  const classesQuery = useContestedClasses(eventId, event?.seasonId);
  const resultsQuery = useEventResults(eventId);
  // The tabs have already loaded this list, so the season's options cost no further read.
  const seasonsQuery = useSeasons();

  const classes = useMemo(
    () =>
      attachResults(
        classesQuery.data.filter(({ status }) => isClassClosed(status)),
        resultsQuery.data ?? [],
      ),
    [classesQuery.data, resultsQuery.data],
  );

  return {
    query: combineQueries(eventQuery, classesQuery, resultsQuery, seasonsQuery),
    event,
    season: seasonsQuery.data?.find(({ id }) => id === event?.seasonId),
    classes,
    unfinishedCount: classesQuery.data.length - classes.length,
  };
}
