import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '@src/theme/metrics';

// Fits "Wed, May 20, 2026" and its icon.
const DEFAULT_MIN_COLUMN_WIDTH = 170;

/** Fields side by side, which stack on a narrow phone or with large text. */
export function FieldRow({ minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH, children }) {
  const flexBasis = minColumnWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.column, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
