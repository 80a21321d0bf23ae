import { useMemo } from 'react';

import { getRowFields } from '@domain/pointsBasis';
import { useSeasonClasses } from '@src/data/classes';
import { useCompetitorEntries } from '@src/data/entries';
import { useSeasonEvents } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useCompetitorResults } from '@src/data/results';
import { useStandingsOfClasses } from '@src/data/standings';

import { buildProfileSeason } from './buildProfileSeason';
import { usePendingResults } from './usePendingResults';

const NO_DOCUMENTS = [];

/**
 * A query whose `data` is that of buildProfileSeason. It reads within `season` only, and is empty
 * without one. By vehicle it also covers the competitor's vehicles under other drivers.
 */
export function useProfileSeason(competitorId, season) {
  const classesQuery = useSeasonClasses(season?.id);
  const eventsQuery = useSeasonEvents(season?.id);
  const classes = classesQuery.data ?? NO_DOCUMENTS;
  const events = eventsQuery.data ?? NO_DOCUMENTS;

  const idFields = season ? ['competitorId', getRowFields(season).profileIdField] : [];
  const classIds = classes.map(({ id }) => id);
  const resultsQuery = useCompetitorResults({ competitorId, idFields, seasonId: season?.id });
  const entriesQuery = useCompetitorEntries({ competitorId, idFields, classIds });
  const results = resultsQuery.data;
  const entries = entriesQuery.data;

  // The entries' classes are included so that a first result in a class needs no new listener.
  const standingsQuery = useStandingsOfClasses(
    [...results, ...entries].map(({ classId }) => classId),
  );
  const standingsList = standingsQuery.data;

  // Until the results arrive every entry lacks one, and each would cost a read.
  const pendingResults = usePendingResults({
    season,
    events,
    results,
    entries: resultsQuery.status === 'ready' ? entries : NO_DOCUMENTS,
  });

  const data = useMemo(
    () => buildProfileSeason({ competitorId, classes, standingsList, results, pendingResults }),
    [competitorId, classes, standingsList, results, pendingResults],
  );
  return {
    ...combineQueries(classesQuery, eventsQuery, resultsQuery, entriesQuery, standingsQuery),
    data,
  };
}
