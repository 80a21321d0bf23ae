import { getErrorMessage } from '@src/data/errorMessages';
import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { formatCount } from '@src/format/text';
import { useServices } from '@src/services/ServicesProvider';
import { useConfirm } from '@src/ui/ConfirmProvider';
import { showErrorToast } from '@src/ui/toast';

/** Returns `signOut()`, which asks first if operations are queued. They stay on the phone. */
export function useSignOut() {
  const { authClient } = useServices();
  const { queuedCount } = useUploadQueue();
  const confirm = useConfirm();

  function confirmSignOut() {
    return confirm({
      title: `${formatCount(queuedCount, 'change')} not uploaded yet`,
      message:
        'Your work stays on this phone, but nobody else sees it until you sign in here again and it uploads.',
      confirmTitle: 'Sign out anyway',
      cancelTitle: 'Stay signed in',
    });
  }

  return async function signOut() {
    if (queuedCount > 0 && !(await confirmSignOut())) return;
    await authClient.signOut().catch((error) => showErrorToast(getErrorMessage(error)));
  };
}
