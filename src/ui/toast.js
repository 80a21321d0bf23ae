import Toast from 'react-native-toast-message';

import { announceOnIos } from './announceOnIos';

const ERROR_VISIBILITY_MS = 6000;

export function showSuccessToast(message) {
  Toast.show({ type: 'success', text1: message });
  announceOnIos(message);
}

export function showErrorToast(message) {
  Toast.show({ type: 'error', text1: message, visibilityTime: ERROR_VISIBILITY_MS });
  announceOnIos(message);
}

export function showStorageErrorToast() {
  showErrorToast('Couldn’t save that. Your phone may be out of space.');
}
