import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

const ERROR_VISIBILITY_MS = 6000;

/** VoiceOver ignores `aria-live`. With `queue` the message waits for the current speech to end. */
function announceOnIos(message) {
  if (Platform.OS !== 'ios') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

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
