import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { openCompetitor } from '@src/navigation/routes';
import { Badge } from '@src/ui/Badge';
import { ListRow } from '@src/ui/ListRow';
import { POSITION_BADGE_SIZE, PositionBadge } from '@src/ui/PositionBadge';
import { Text } from '@src/ui/Text';

import { AnimatedRow } from './AnimatedRow';
import { DistanceBar } from './DistanceBar';
import { renderFigureSlots } from './figureSlots';

const HOOK_NUMBER_WIDTH = 20;
// ListRow's padding before its leading item, and its gap after it.
const LEADING_MARGINS = 22;

const HookNumber = memo(function HookNumber({ value }) {
  return (
    <Text variant="secondaryStrong" color="secondaryText" align="center" style={styles.hookNumber}>
      {value}
    </Text>
  );
});

/** ListRow's `trailing` or `footer`: the distance, or a badge for a row that has none. */
function renderOutcomeSlots({ figure, note, isDisqualified, isNowPulling }, isTextLarge) {
  if (isTextLarge || (figure && !isDisqualified)) {
    return renderFigureSlots({ value: figure, note, isTextLarge });
  }
  if (isDisqualified) return { trailing: <Badge label={figure} tone="accent" /> };
  const appearance = isNowPulling && { tone: 'warning', icon: 'radio' };
  return { trailing: note !== '' && <Badge label={note} style={styles.badge} {...appearance} /> };
}

/** Takes a row of describeEntryRows. The running order leads with the hook number. */
export const EntryRow = memo(function EntryRow({ isLeaderboard, isTextLarge, seasonId, ...row }) {
  const positionBadge = <PositionBadge position={row.position} isShared={row.isShared} />;
  const { trailing, footer } = renderOutcomeSlots(row, isTextLarge);

  return (
    <AnimatedRow isFlashing={row.isFlashing} changeKey={row.changeKey}>
      <ListRow
        title={row.title}
        subtitle={row.subtitle}
        label={row.label}
        isStarred={row.isFavorite}
        leading={isLeaderboard ? positionBadge : <HookNumber value={row.hookNumber} />}
        trailing={
          <>
            {trailing}
            {!isLeaderboard && row.figure !== '' && positionBadge}
          </>
        }
        footer={footer}
        onPress={() => openCompetitor(row.competitorId, seasonId)}
        style={styles.row}
      />
      {row.barPercent !== null && (
        <DistanceBar
          percent={row.barPercent}
          isLeader={row.position === 1}
          style={isLeaderboard ? styles.leaderboardBar : styles.runningOrderBar}
        />
      )}
    </AnimatedRow>
  );
});

const styles = StyleSheet.create({
  // Tall enough for a figure, its note and the bar, so that a new hook moves no other row.
  row: { minHeight: 64, paddingVertical: 9 },
  hookNumber: { minWidth: HOOK_NUMBER_WIDTH },
  badge: { maxWidth: '45%' },
  runningOrderBar: { left: HOOK_NUMBER_WIDTH + LEADING_MARGINS, right: 124 },
  leaderboardBar: { left: POSITION_BADGE_SIZE + LEADING_MARGINS, right: 112 },
});
