import { compareHookOrder } from '@domain/pulls';

import { splitFilterValues } from './live/source';
import { useLiveDocuments } from './live/useLiveDocuments';
import { useLiveQuery } from './live/useLiveQuery';

export function useEventEntries(eventId, options) {
  const source = eventId && { path: 'entries', filters: { eventId } };
  return useLiveQuery(source, { ...options, compare: compareHookOrder });
}

/** A class's entries at every event of its season. */
export function useSeasonClassEntries(classId) {
  const source = { path: 'entries', filters: { classId }, isStaffOnly: true };
  return useLiveQuery(source, { compare: compareHookOrder });
}

/** Whether any entry holds `id` in `idField`. It is false while loading and without an `id`. */
export function useHasEntries(idField, id) {
  const source = id && { path: 'entries', filters: { [idField]: id }, limit: 1, isStaffOnly: true };
  return useLiveQuery(source).data?.length > 0;
}

export function useEntriesOfEvents(eventIds) {
  return useLiveDocuments(eventIds.map((eventId) => ({ path: 'entries', filters: { eventId } })));
}

/**
 * The entries that hold `competitorId` in any of `idFields`. An entry has no seasonId, so a
 * season's `classIds` keep the other seasons from being read.
 */
export function useCompetitorEntries({ competitorId, idFields, classIds }) {
  const sources = idFields.flatMap((idField) =>
    splitFilterValues(classIds).map((classId) => ({
      path: 'entries',
      filters: { [idField]: competitorId, classId },
    })),
  );
  return useLiveDocuments(sources);
}
