import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';

import { Dialog } from './Dialog';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

afterEach(() => jest.restoreAllMocks());

test('on iOS a dialog presents no modal, so it can open while another closes', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(<Dialog title="Take over?" />);

  expect(screen.getByText('Take over?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('on iOS a dialog dismisses the keyboard of the screen under it', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  render(<Dialog title="Take over?" />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('Android’s back button closes the dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onClose = jest.fn();
  render(<Dialog title="Take over?" onClose={onClose} />);

  fireEvent(screen.getByText('Take over?'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
