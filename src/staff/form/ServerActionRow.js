import { ActivityIndicator } from 'react-native';

import { getErrorMessage } from '@src/data/errorMessages';
import { useTheme } from '@src/theme/ThemeProvider';
import { useConfirm } from '@src/ui/ConfirmProvider';
import { ListRow } from '@src/ui/ListRow';
import { showErrorToast, showSuccessToast } from '@src/ui/toast';

import { useServerAction } from './useServerAction';

/** A row that asks `question` (see useConfirm), then sends `request` to `callable`. */
export function ServerActionRow({ callable, request, question, successMessage, ...props }) {
  const { colors } = useTheme();
  const confirm = useConfirm();
  const action = useServerAction(callable);

  async function runAction() {
    if (!(await confirm(question))) return;
    action.run(request, {
      onSuccess: () => showSuccessToast(successMessage),
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <ListRow
      disabled={action.isPending}
      trailing={action.isPending && <ActivityIndicator color={colors.accent} />}
      onPress={runAction}
      {...props}
    />
  );
}
