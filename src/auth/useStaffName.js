import { useStaffUsers } from '@src/data/staffUsers';

import { useSession } from './SessionProvider';

/** Returns `getStaffName(uid)`: "you", an e-mail address, or "a colleague" while offline. */
export function useStaffName() {
  const { user } = useSession();
  const { data: staffUsers } = useStaffUsers();
  return function getStaffName(uid) {
    if (uid === user?.uid) return 'you';
    return staffUsers?.find(({ id }) => id === uid)?.email ?? 'a colleague';
  };
}
