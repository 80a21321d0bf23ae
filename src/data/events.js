import { compareBySort } from './comparators';
import { encodeId } from './live/source';
import { useLiveQuery } from './live/useLiveQuery';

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

export function useEvent(eventId, options) {
  return useLiveQuery(eventId && { path: getEventPath(eventId) }, options);
}

export function useEventClasses(eventId, options) {
  const source = eventId && { path: `${getEventPath(eventId)}/eventClasses` };
  return useLiveQuery(source, { ...options, compare: compareBySort });
}

export function useAdmissionPrices(eventId) {
  const source = eventId && { path: `${getEventPath(eventId)}/admissionPrices` };
  return useLiveQuery(source, { compare: compareBySort });
}
