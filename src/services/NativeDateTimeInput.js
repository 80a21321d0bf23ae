import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useTheme } from '@src/theme/ThemeProvider';
import { Button } from '@src/ui/Button';
import { SelectBox } from '@src/ui/SelectBox';
import { Sheet } from '@src/ui/Sheet';
import { showErrorToast } from '@src/ui/toast';
import { useDisclosure } from '@src/ui/useDisclosure';

import { DATE_TIME_MODES } from './dateTimeModes';

// The pickers work on instants in the phone's zone. On this date no zone skips an hour.
const TIME_REFERENCE_DATE = '2001-01-15';

function convertToDate(mode, value) {
  const isoText = mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`;
  return DateTime.fromISO(isoText).toJSDate();
}

function convertToValue(mode, date) {
  return DateTime.fromJSDate(date).setLocale('en-US').toFormat(DATE_TIME_MODES[mode].valueFormat);
}

function getYearBounds(year) {
  if (!year) return {};
  const start = DateTime.local(year);
  return { minimumDate: start.toJSDate(), maximumDate: start.endOf('year').toJSDate() };
}

/** The iOS picker reports only changes, so Done also accepts the value that it opened on. */
function IosPicker({ pickerProps, onDone }) {
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(pickerProps.value);
  return (
    <>
      <DateTimePicker
        {...pickerProps}
        value={date}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={styles.picker}
      />
      <Button title="Done" onPress={() => onDone(date)} />
    </>
  );
}

/**
 * The `DateTimeInput` service. `value` is `YYYY-MM-DD` in mode 'date', `HH:mm` in mode 'time', or
 * empty. The picker opens on `initialValue` when it is, and offers only the dates of `year`.
 */
export function NativeDateTimeInput({
  mode,
  label,
  value,
  initialValue,
  year,
  hasError,
  disabled,
  onChange,
}) {
  const sheet = useDisclosure();
  const { icon, formatValue } = DATE_TIME_MODES[mode];
  const isValueOffered = value !== '' && (!year || value.startsWith(`${year}-`));
  const pickerProps = {
    mode,
    value: convertToDate(mode, isValueOffered ? value : initialValue),
    ...getYearBounds(year),
  };

  function selectDate(date) {
    sheet.close();
    onChange(convertToValue(mode, date));
  }

  function openAndroidDialog() {
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (_event, date) => selectDate(date),
      onError: () => showErrorToast('Couldn’t open the picker. Try again.'),
    });
  }

  return (
    <>
      <SelectBox
        label={label}
        text={value && formatValue(value)}
        icon={icon}
        hasError={hasError}
        disabled={disabled}
        onPress={Platform.OS === 'android' ? openAndroidDialog : sheet.open}
      />
      <Sheet title={label} hasWheel isOpen={sheet.isOpen} onClose={sheet.close}>
        <IosPicker pickerProps={pickerProps} onDone={selectDate} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
