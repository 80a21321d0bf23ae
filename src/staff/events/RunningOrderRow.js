import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { IconButton } from '@src/ui/IconButton';
import { ClassStatusBadge } from '@src/ui/StatusBadge';
import { Text } from '@src/ui/Text';

/** A class that has started stays in the event. Without `onMove` the row is read-only. */
export function RunningOrderRow({ name, status, index, count, onMove, onRemove }) {
  const isPending = status === 'pending';
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Text variant="figure" color="secondaryText" align="center" style={styles.number}>
          {index + 1}
        </Text>
        <View style={styles.name}>
          <Text variant="name">{name}</Text>
          {!isPending && <ClassStatusBadge status={status} />}
        </View>
      </View>
      {onMove && (
        <View style={styles.controls}>
          <IconButton
            icon="chevron-up"
            label={`Move ${name} up`}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="chevron-down"
            label={`Move ${name} down`}
            disabled={index === count - 1}
            onPress={() => onMove(index + 1)}
          />
          <IconButton
            icon="remove-circle-outline"
            color="secondaryText"
            label={`Remove ${name}`}
            disabled={!isPending}
            onPress={onRemove}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The controls wrap under a name that needs the whole width.
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  number: { minWidth: 28 },
  name: { flexShrink: 1, alignItems: 'flex-start', gap: 2 },
  controls: { flexDirection: 'row' },
});
