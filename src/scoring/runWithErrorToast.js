import { getErrorMessage } from '@src/data/errorMessages';
import { showErrorToast } from '@src/ui/toast';

/** Runs `action` and resolves with whether it succeeded. A failure is shown in a toast. */
export async function runWithErrorToast(action) {
  try {
    await action();
    return true;
  } catch (error) {
    showErrorToast(getErrorMessage(error));
    return false;
  }
}
