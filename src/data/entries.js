import { useLiveQuery } from './live/useLiveQuery';

const compareByHookOrder = (a, b) => a.hookOrder - b.hookOrder;

export function useEventEntries(eventId, options) {
  const source = eventId && { path: 'entries', filters: { eventId } };
  return useLiveQuery(source, { ...options, compare: compareByHookOrder });
}
