import { EmptyState } from '@src/ui/EmptyState';
import { StackScreen } from '@src/ui/Screen';

import { KeptChangesNotice } from './KeptChangesNotice';
import { useSession } from './SessionProvider';
import { useSignOut } from './useSignOut';

export function NoRoleScreen() {
  const { user, isRoleKnown } = useSession();
  const signOut = useSignOut();
  const action = { title: 'Sign out', onPress: signOut };
  return (
    <StackScreen title="Staff">
      <KeptChangesNotice />
      {isRoleKnown ? (
        <EmptyState
          icon="lock-closed-outline"
          title="No staff access"
          message={`${user.email} isn’t on the team. Ask a scorekeeper to add you.`}
          action={action}
        />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="No connection"
          message="You’re signed in. The staff screens open as soon as you have a signal."
          action={action}
        />
      )}
    </StackScreen>
  );
}
