import { getErrorMessage } from '@src/data/errorMessages';
import { useServices } from '@src/services/ServicesProvider';
import { showErrorToast, showSuccessToast } from '@src/ui/toast';

/** Returns `sendPasswordReset(email)`, which reports its outcome in a toast and never rejects. */
export function usePasswordReset() {
  const { authClient } = useServices();

  return async function sendPasswordReset(email) {
    try {
      await authClient.sendPasswordReset(email);
    } catch (error) {
      // An unknown address gets the same answer, as it does with e-mail enumeration protection.
      if (error.code !== 'auth/user-not-found') {
        showErrorToast(getErrorMessage(error));
        return;
      }
    }
    showSuccessToast(`If ${email} has an account, a reset link is on its way.`);
  };
}
