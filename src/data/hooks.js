import { useLiveQuery } from './live/useLiveQuery';

export function useEventHooks(eventId, options) {
  return useLiveQuery(eventId && { path: 'hooks', filters: { eventId } }, options);
}
