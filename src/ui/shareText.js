import { Share } from 'react-native';

import { showErrorToast } from './toast';

/** Opens the system share sheet with plain text. */
export async function shareText(message) {
  try {
    await Share.share({ message });
  } catch {
    showErrorToast('Couldn’t open sharing on this phone.');
  }
}
