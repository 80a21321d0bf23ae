import { useMemo } from 'react';

import { useEntriesOfEvents } from '@src/data/entries';
import { useEventClassesOfEntries } from '@src/data/events';
import { useHooksOfEvents } from '@src/data/hooks';

import { buildPendingResults } from './buildPendingResults';

/**
 * buildPendingResults for those of `entries` that are not among `results`. It waits for nothing:
 * an entry reads "Entered" until the status and hooks of its class arrive.
 */
export function usePendingResults({ season, events, entries, results }) {
  const pendingEntries = useMemo(() => {
    const scoredEntryIds = new Set(results.map(({ entryId }) => entryId));
    return entries.filter(({ id }) => !scoredEntryIds.has(id));
  }, [entries, results]);

  // All classes of a scheduled event are pending, so their status needs no read.
  const startedEvents = events.filter(({ status }) => status !== 'scheduled');
  const { data: eventClasses } = useEventClassesOfEntries(
    pendingEntries.filter(({ eventId }) => startedEvents.some(({ id }) => id === eventId)),
  );

  const pullingEventIds = eventClasses
    .filter(({ status }) => status === 'pulling')
    .map(({ eventId }) => eventId);
  const entriesQuery = useEntriesOfEvents(pullingEventIds);
  const hooksQuery = useHooksOfEvents(pullingEventIds);

  return useMemo(() => {
    const isLoaded = entriesQuery.status === 'ready' && hooksQuery.status === 'ready';
    const liveData = isLoaded ? { entries: entriesQuery.data, hooks: hooksQuery.data } : null;
    return buildPendingResults({ entries: pendingEntries, season, events, eventClasses, liveData });
  }, [pendingEntries, season, events, eventClasses, entriesQuery, hooksQuery]);
}
