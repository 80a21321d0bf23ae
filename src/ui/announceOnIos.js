import { AccessibilityInfo, Platform } from 'react-native';

/** VoiceOver ignores `aria-live`. With `queue` the message waits for the current speech to end. */
export function announceOnIos(message) {
  if (Platform.OS !== 'ios') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
