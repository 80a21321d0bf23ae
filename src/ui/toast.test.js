import { AccessibilityInfo, Platform } from 'react-native';

import { showErrorToast } from './toast';

test('VoiceOver speaks a toast', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  showErrorToast('Couldn’t save that.');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Couldn’t save that.',
    { queue: true },
  );
});
