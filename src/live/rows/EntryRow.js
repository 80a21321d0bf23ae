import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { openCompetitor } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { Figure } from '@src/ui/Figure';
import { ListRow } from '@src/ui/ListRow';
import { POSITION_BADGE_SIZE, PositionBadge } from '@src/ui/PositionBadge';
import { Text } from '@src/ui/Text';

import { AnimatedRow } from './AnimatedRow';
import { DistanceBar } from './DistanceBar';

const HookNumber = memo(function HookNumber({ value }) {
  return (
    <Text variant="secondaryStrong" color="secondaryText" align="center" style={styles.hookNumber}>
      {value}
    </Text>
  );
});

const Outcome = memo(function Outcome({ figure, note, isDisqualified, isNowPulling, style }) {
  if (isDisqualified) return <Badge label="DQ" tone="accent" />;
  if (figure) return <Figure value={figure} note={note} />;
  if (isNowPulling) return <Badge label={note} tone="warning" icon="radio" style={style} />;
  return Boolean(note) && <Badge label={note} style={style} />;
});

/** Takes a row of describeEntryRows. The running order leads with the hook number. */
export const EntryRow = memo(function EntryRow({ isLeaderboard, isTextLarge, seasonId, ...row }) {
  const positionBadge = <PositionBadge position={row.position} isShared={row.isShared} />;
  const outcome = (
    <Outcome
      figure={row.figure}
      note={row.note}
      isDisqualified={row.isDisqualified}
      isNowPulling={row.isNowPulling}
      style={!isTextLarge && styles.badge}
    />
  );
  const result = (
    <>
      {outcome}
      {!isLeaderboard && Boolean(row.figure) && positionBadge}
    </>
  );

  return (
    <AnimatedRow changeKey={row.changeKey}>
      <ListRow
        title={row.title}
        subtitle={row.subtitle}
        label={row.label}
        isStarred={row.isFavorite}
        leading={isLeaderboard ? positionBadge : <HookNumber value={row.hookNumber} />}
        trailing={!isTextLarge && result}
        footer={isTextLarge && <View style={styles.stackedResult}>{result}</View>}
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

const HOOK_NUMBER_WIDTH = 20;
// ListRow's padding before its leading item, and its gap after it.
const LEADING_MARGINS = 22;

const styles = StyleSheet.create({
  // Tall enough for a figure, its note and the bar, so that a new hook moves no other row.
  row: { minHeight: 64, paddingVertical: 9 },
  hookNumber: { minWidth: HOOK_NUMBER_WIDTH },
  badge: { maxWidth: '45%' },
  stackedResult: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  runningOrderBar: { left: HOOK_NUMBER_WIDTH + LEADING_MARGINS, right: 124 },
  leaderboardBar: { left: POSITION_BADGE_SIZE + LEADING_MARGINS, right: 112 },
});
