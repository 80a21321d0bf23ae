import { StyleSheet, View } from 'react-native';

import { formatCount, formatWeight, joinDetails, joinPhrases } from '@src/format/text';
import { spacing } from '@src/theme/metrics';
import { Icon } from '@src/ui/Icon';
import { ListRow } from '@src/ui/ListRow';
import { CLASS_STATUSES, ClassStatusBadge } from '@src/ui/StatusBadge';

const CHEVRON_SIZE = 18;

/** One class of an event. With entries it is a button that shows and hides them. */
export function ClassRow({ pullClass, entries, hasStatus, isExpanded, onToggle }) {
  const { name, vehicleType, weightLimitLb, status } = pullClass;
  const hasEntries = entries.length > 0;
  const activeCount = entries.filter((entry) => !entry.scratched).length;
  const subtitle = joinDetails(
    weightLimitLb === null ? 'No weight limit' : formatWeight(weightLimitLb),
    hasEntries && formatCount(activeCount, 'entry', 'entries'),
  );
  return (
    <ListRow
      icon={vehicleType}
      title={name}
      subtitle={subtitle}
      label={joinPhrases(name, subtitle, hasStatus && CLASS_STATUSES[status].label)}
      aria-expanded={hasEntries ? isExpanded : undefined}
      onPress={hasEntries ? onToggle : undefined}
      trailing={
        <View style={styles.trailing}>
          {hasStatus && <ClassStatusBadge status={status} style={styles.badge} />}
          {hasEntries && (
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={CHEVRON_SIZE}
              color="secondaryText"
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badge: { flexShrink: 1 },
});
