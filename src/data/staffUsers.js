import { useLiveQuery } from './live/useLiveQuery';

const compareByEmail = (a, b) => a.email.localeCompare(b.email);

export function useStaffUsers() {
  return useLiveQuery({ path: 'staffUsers', isStaffOnly: true }, { compare: compareByEmail });
}

/** Any signed-in account may read its own document. `data` is null without a role. */
export function useStaffUser(uid) {
  return useLiveQuery(uid && { path: `staffUsers/${uid}`, isStaffOnly: true });
}
