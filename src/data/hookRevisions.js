import { useLiveQuery } from './live/useLiveQuery';

/** Every stored revision of one hook, in no particular order. It needs a connection. */
export function useHookRevisions(hookId) {
  return useLiveQuery({ path: 'hookRevisions', filters: { hookId }, isStaffOnly: true });
}
