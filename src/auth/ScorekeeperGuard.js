import { router } from 'expo-router';

import { EmptyState } from '@src/ui/EmptyState';
import { StackScreen } from '@src/ui/Screen';

import { KeptChangesNotice } from './KeptChangesNotice';
import { useSession } from './SessionProvider';

const STAFF_HOME_ACTION = { title: 'Go to Staff home', onPress: () => router.dismissTo('/staff') };

/** Shows `children` to a scorekeeper only. It belongs inside the staff layout. */
export function ScorekeeperGuard({ children }) {
  const { role } = useSession();
  if (role === 'scorekeeper') return children;
  return (
    <StackScreen title="Staff">
      <KeptChangesNotice />
      <EmptyState
        icon="lock-closed-outline"
        title="Scorekeepers only"
        message="Scoring and the team are for scorekeepers. Ask one to change your role."
        action={STAFF_HOME_ACTION}
      />
    </StackScreen>
  );
}
