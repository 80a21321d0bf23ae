import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

/** The number at the end of a row, with an optional note under it. */
export const Figure = memo(function Figure({ value, note, color }) {
  return (
    <View style={styles.figure}>
      <Text variant="figure" color={color}>
        {value}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" color="secondaryText" align="right">
          {note}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-end', maxWidth: '45%' },
});
