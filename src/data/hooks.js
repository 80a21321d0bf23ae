import { useLiveDocuments } from './live/useLiveDocuments';
import { useLiveQuery } from './live/useLiveQuery';

export function useEventHooks(eventId, options) {
  return useLiveQuery(eventId && { path: 'hooks', filters: { eventId } }, options);
}

export function useHooksOfEvents(eventIds) {
  return useLiveDocuments(eventIds.map((eventId) => ({ path: 'hooks', filters: { eventId } })));
}
