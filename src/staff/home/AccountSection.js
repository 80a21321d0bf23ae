import { router } from 'expo-router';

import { useSession } from '@src/auth/SessionProvider';
import { usePasswordReset } from '@src/auth/usePasswordReset';
import { useSignOut } from '@src/auth/useSignOut';
import { joinDetails } from '@src/format/text';
import { RowGroup } from '@src/ui/Card';
import { useConfirm } from '@src/ui/ConfirmProvider';
import { ListRow } from '@src/ui/ListRow';
import { SectionHeader } from '@src/ui/SectionHeader';

import { getRoleOption } from '../team/roles';

export function AccountSection() {
  const { user, role } = useSession();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const sendPasswordReset = usePasswordReset();

  async function requestPasswordReset() {
    const isConfirmed = await confirm({
      title: 'Reset your password?',
      message: `We’ll e-mail a link to ${user.email}.`,
      confirmTitle: 'Send link',
    });
    if (isConfirmed) await sendPasswordReset(user.email);
  }

  return (
    <>
      <SectionHeader title="Account" />
      <RowGroup>
        {role === 'scorekeeper' && (
          <ListRow
            icon="shield-checkmark-outline"
            title="Team"
            subtitle="Who can sign in, and their roles"
            hasChevron
            onPress={() => router.push('/staff/team')}
          />
        )}
        <ListRow icon="key-outline" title="Reset password" onPress={requestPasswordReset} />
        <ListRow
          icon="log-out-outline"
          title="Sign out"
          subtitle={joinDetails(user.email, getRoleOption(role).label)}
          onPress={signOut}
        />
      </RowGroup>
    </>
  );
}
