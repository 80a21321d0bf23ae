import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Sheet } from './Sheet';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

test('Android’s back button closes the sheet and not the screen under it', () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  render(<Sheet isOpen title="Choose a class" onClose={onClose} />, {
    wrapper: BottomSheetModalProvider,
  });
  const [, handleBackPress] = addListener.mock.lastCall;

  const isHandled = handleBackPress();

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(isHandled).toBe(true);
});
