import { useQueryClient } from '@tanstack/react-query';

import { compareBySort } from './comparators';
import { findListedDocument } from './live/findListedDocument';
import { encodeId } from './live/source';
import { useLiveDocuments } from './live/useLiveDocuments';
import { useLiveQuery } from './live/useLiveQuery';

const MAX_SESSIONS_PER_DAY = 3;

const getStart = (event) => `${event.date}T${event.startTime}`;
const compareByStart = (a, b) => getStart(a).localeCompare(getStart(b));

function getEventPath(eventId) {
  return `events/${encodeId(eventId)}`;
}

export function useSeasonEvents(seasonId, options) {
  const source = seasonId && { path: 'events', filters: { seasonId } };
  return useLiveQuery(source, { ...options, compare: compareByStart });
}

export function useEventsByStatus(status, options) {
  const source = status && { path: 'events', filters: { status } };
  return useLiveQuery(source, { ...options, compare: compareByStart });
}

/** The final event that started last. `data` is null when there is none. */
export function useLatestFinalEvent() {
  const source = {
    path: 'events',
    filters: { status: 'final' },
    orderBy: ['date', 'desc'],
    limit: MAX_SESSIONS_PER_DAY,
  };
  const query = useLiveQuery(source, { compare: compareByStart });
  return { ...query, data: query.data && (query.data.at(-1) ?? null) };
}

export function useEvent(eventId, options) {
  return useLiveQuery(eventId && { path: getEventPath(eventId) }, options);
}

/**
 * useEvent for a screen that opens from a list of events. Until the event's own document arrives,
 * `data` is the list's copy, so that a phone without a signal still has the times and the address.
 */
export function useListedEvent(eventId) {
  const queryClient = useQueryClient();
  const query = useEvent(eventId);
  const isWaiting = query.status === 'loading' || query.status === 'offline';
  const listedEvent = isWaiting && findListedDocument(queryClient, 'events', eventId);
  if (!listedEvent) return query;
  return { ...query, data: listedEvent, status: 'ready', isStale: query.status === 'offline' };
}

export function useEventClasses(eventId, options) {
  const source = eventId && { path: `${getEventPath(eventId)}/eventClasses` };
  return useLiveQuery(source, { ...options, compare: compareBySort });
}

export function useAdmissionPrices(eventId) {
  const source = eventId && { path: `${getEventPath(eventId)}/admissionPrices` };
  return useLiveQuery(source, { compare: compareBySort });
}

export function useEventClassesOfEvents(eventIds) {
  return useLiveDocuments(eventIds.map((id) => ({ path: `${getEventPath(id)}/eventClasses` })));
}

export function useEventClassesOfEntries(entries) {
  const sources = entries.map(({ eventId, classId }) => ({
    path: `${getEventPath(eventId)}/eventClasses/${classId}`,
  }));
  return useLiveDocuments(sources);
}
