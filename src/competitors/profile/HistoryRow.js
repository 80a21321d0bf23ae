import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { CardSlice } from '@src/ui/Card';
import { Icon } from '@src/ui/Icon';
import { ListRow } from '@src/ui/ListRow';
import { POSITION_BADGE_SIZE, PositionBadge } from '@src/ui/PositionBadge';
import { Text } from '@src/ui/Text';

import { PointsBreakdown } from './PointsBreakdown';
import { describeHistoryItem } from './describeHistoryItem';

const OUTCOME_ICONS = {
  entered: 'calendar-outline',
  rainedOut: 'rainy-outline',
  cancelled: 'close-circle-outline',
};

function OutcomeBadge({ item: { outcome, position, isShared } }) {
  if (!OUTCOME_ICONS[outcome]) return <PositionBadge position={position} isShared={isShared} />;
  return (
    <View style={styles.outcomeIcon}>
      <Icon name={OUTCOME_ICONS[outcome]} size={22} color="secondaryText" />
    </View>
  );
}

/** Points that are left out of the total are in parentheses, as on a printed points sheet. */
function formatPoints(points, countStatus) {
  if (countStatus === 'dropped' || countStatus === 'notCounted') return `(${points})`;
  return points === 0 ? '0' : `+${points}`;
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
        leading={<OutcomeBadge item={item} />}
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
            {points !== null && (
              <Text
                variant="figure"
                color={item.countStatus === 'counted' ? 'text' : 'secondaryText'}
              >
                {formatPoints(points, item.countStatus)}
              </Text>
            )}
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
  outcomeIcon: { width: POSITION_BADGE_SIZE, alignItems: 'center' },
});
