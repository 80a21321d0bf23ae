import { StyleSheet, View } from 'react-native';

import { formatDate } from '@src/format/dateTime';

import { Text } from './Text';

// The block sits beside text that wraps, so it grows less than that text does.
const MAX_LABEL_SCALE = 1.3;

function DateLabel({ children }) {
  return (
    <Text variant="overline" color="secondaryText" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
      {children}
    </Text>
  );
}

/** A `YYYY-MM-DD` date as its weekday above its day, and with `hasMonth` the month under both. */
export function DateBlock({ date, hasMonth, color }) {
  return (
    <View style={styles.block}>
      <DateLabel>{formatDate(date, 'weekday')}</DateLabel>
      <Text variant="heading" color={color}>
        {formatDate(date, 'day')}
      </Text>
      {hasMonth && <DateLabel>{formatDate(date, 'shortMonth')}</DateLabel>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 34, alignItems: 'center' },
});
