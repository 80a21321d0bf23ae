import { useMutation } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { usePasswordReset } from '@src/auth/usePasswordReset';
import { setRole } from '@src/data/callables';
import { getErrorMessage } from '@src/data/errorMessages';
import { useServices } from '@src/services/ServicesProvider';
import { useTheme } from '@src/theme/ThemeProvider';
import { useConfirm } from '@src/ui/ConfirmProvider';
import { ListRow } from '@src/ui/ListRow';
import { showErrorToast, showSuccessToast } from '@src/ui/toast';
import { useDisclosure } from '@src/ui/useDisclosure';

import { ColleagueSheet } from './ColleagueSheet';
import { getRoleOption } from './roles';

function describeChange(email, role) {
  return role ? `${email}: role changed to ${getRoleOption(role).label}.` : `${email} was removed.`;
}

export function ColleagueRow({ colleague }) {
  const { email } = colleague;
  const { firebase } = useServices();
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const confirm = useConfirm();
  const sendPasswordReset = usePasswordReset();
  const roleChange = useMutation({
    mutationFn: (role) => setRole(firebase, { email, role }),
    onSuccess: (_, role) => showSuccessToast(describeChange(email, role)),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  function changeRole(role) {
    if (role !== colleague.role) roleChange.mutate(role);
  }

  async function removeColleague() {
    const isConfirmed = await confirm({
      title: 'Remove from the team?',
      message: `${email} loses access at once. Their records stay, but hooks that are still on their phone can’t upload.`,
      confirmTitle: 'Remove',
    });
    if (isConfirmed) roleChange.mutate(null);
  }

  const { label, icon } = getRoleOption(colleague.role);
  return (
    <>
      <ListRow
        icon={icon}
        title={email}
        subtitle={label}
        trailing={roleChange.isPending && <ActivityIndicator color={colors.secondaryText} />}
        hasChevron={!roleChange.isPending}
        disabled={roleChange.isPending}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ColleagueSheet
          colleague={colleague}
          onChangeRole={changeRole}
          onSendReset={() => sendPasswordReset(email)}
          onRemove={removeColleague}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
