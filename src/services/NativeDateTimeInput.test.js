import '../../tests/support/screens/registerPickerModules';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { buildEvent, buildSeason } from '../../tests/support/documents';
import { pressControl } from '../../tests/support/screens/controls';
import { renderStaffRoute } from '../../tests/support/screens/staffForms';
import { NativeDateTimeInput } from './NativeDateTimeInput';

/** What a user does with each platform's picker, from the field named `buttonName`. */
const DRIVERS = {
  ios: {
    async selectDate(buttonName, date) {
      await pressControl(buttonName);
      const nativePicker = screen.UNSAFE_getByType('RNDateTimePicker');
      fireEvent(nativePicker, 'change', { nativeEvent: { timestamp: date.getTime() } });
      await pressControl('Done');
    },
    async dismissPicker(buttonName) {
      await pressControl(buttonName);
      await pressControl('Close');
    },
    async readPickerProps(buttonName) {
      await pressControl(buttonName);
      return screen.UNSAFE_getByType(DateTimePicker).props;
    },
  },
  android: {
    async selectDate(buttonName, date) {
      mockAndroidDialogDateChange(date);
      await pressControl(buttonName);
    },
    async dismissPicker(buttonName) {
      mockAndroidDialogDismissal();
      await pressControl(buttonName);
    },
    async readPickerProps(buttonName) {
      const openSpy = jest.spyOn(DateTimePickerAndroid, 'open');
      await this.dismissPicker(buttonName);
      return openSpy.mock.lastCall[0];
    },
  },
};
const driver = DRIVERS[Platform.OS];

function openEventForm(eventId = 'event') {
  return renderStaffRoute(
    `/staff/events/${eventId}`,
    { ...buildSeason(), ...buildEvent() },
    { services: { DateTimeInput: NativeDateTimeInput } },
  );
}

test('a date picked late in the evening stays on its day', async () => {
  await openEventForm();

  await driver.selectDate(/^Date/, new Date(2026, 7, 1, 23, 30));

  expect(screen.getByRole('button', { name: 'Date, Sat, Aug 1, 2026' })).toBeOnTheScreen();
});

test('a picked time is shown on a 12-hour clock', async () => {
  await openEventForm();

  await driver.selectDate(/^Start time/, new Date(2001, 0, 15, 18, 30));

  expect(screen.getByRole('button', { name: 'Start time, 6:30 PM' })).toBeOnTheScreen();
});

test('a dismissed picker leaves an empty field empty', async () => {
  await openEventForm('new');

  await driver.dismissPicker('Date');

  expect(screen.getByRole('button', { name: 'Date' })).toBeOnTheScreen();
});

test('the picker opens on the field’s value', async () => {
  await openEventForm();

  const { value } = await driver.readPickerProps(/^Gates open/);

  expect([value.getHours(), value.getMinutes()]).toEqual([17, 0]);
});

test('the calendar offers only the season’s year', async () => {
  await openEventForm();

  const { minimumDate, maximumDate } = await driver.readPickerProps(/^Date/);

  expect(minimumDate).toEqual(new Date(2026, 0, 1));
  expect(maximumDate).toEqual(new Date(2026, 11, 31, 23, 59, 59, 999));
});
