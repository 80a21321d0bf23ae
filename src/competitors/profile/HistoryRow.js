import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { CardSlice } from '@src/ui/Card';
import { Icon } from '@src/ui/Icon';
import { ListRow } from '@src/ui/ListRow';
import { PositionBadge } from '@src/ui/PositionBadge';
import { Text } from '@src/ui/Text';

import { PointsBreakdown } from './PointsBreakdown';
import { describeHistoryItem } from './describeHistoryItem';

function Points({ points, countStatus }) {
  const isExcluded = countStatus === 'dropped' || countStatus === 'notCounted';
  return (
    <Text
      variant="figure"
      color={countStatus === 'counted' ? 'text' : 'secondaryText'}
      style={isExcluded && styles.excludedPoints}
    >
      {isExcluded || points === 0 ? points : `+${points}`}
    </Text>
  );
}

/** One entry of the profile, which expands to its points. See describeHistoryItem for `context`. */
export const HistoryRow = memo(function HistoryRow({
  item,
  context,
  isFirst,
  isLast,
  isExpanded,
  onToggle,
}) {
  const { subtitle, note, badge, points, label } = describeHistoryItem(item, context);
  return (
    <CardSlice isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={item.eventName}
        subtitle={subtitle}
        label={label}
        aria-expanded={isExpanded}
        onPress={() => onToggle(item.entryId)}
        leading={<PositionBadge position={item.position} isShared={item.isShared} />}
        footer={
          <>
            {Boolean(note) && (
              <Text variant="secondary" color="secondaryText">
                {note}
              </Text>
            )}
            {badge && <Badge {...badge} style={styles.badge} />}
          </>
        }
        trailing={
          <>
            {points !== null && <Points points={points} countStatus={item.countStatus} />}
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="secondaryText"
            />
          </>
        }
      />
      {isExpanded && <PointsBreakdown item={item} season={context.season} />}
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
  excludedPoints: { textDecorationLine: 'line-through' },
});
