import { useLiveQuery } from './live/useLiveQuery';

export function useEventResults(eventId) {
  return useLiveQuery(eventId && { path: 'results', filters: { eventId } });
}
