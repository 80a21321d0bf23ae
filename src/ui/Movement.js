import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** "up 2" or "down 1" for a row's spoken label, and empty without a change. */
export function describeMovement(movement) {
  if (!movement) return '';
  return `${movement > 0 ? 'up' : 'down'} ${Math.abs(movement)}`;
}

/** Ranks gained (positive) or lost (negative). */
export const Movement = memo(function Movement({ movement }) {
  const color = movement > 0 ? 'success' : 'accent';
  return (
    <View style={styles.movement}>
      {movement ? (
        <>
          <Icon name={movement > 0 ? 'caret-up' : 'caret-down'} size={11} color={color} />
          <Text variant="caption" color={color}>
            {Math.abs(movement)}
          </Text>
        </>
      ) : (
        <Text variant="caption" color="secondaryText">
          –
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  movement: { minWidth: 22, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
