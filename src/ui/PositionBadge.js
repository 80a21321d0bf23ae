import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatShortPosition } from '@src/format/pull';
import { useTheme } from '@src/theme/ThemeProvider';
import { radii } from '@src/theme/metrics';

import { Text } from './Text';

export const POSITION_BADGE_SIZE = 32;

/** The theme's color names for the first three positions. */
const MEDAL_COLORS = { 1: 'first', 2: 'second', 3: 'third' };

/** A position or rank in a circle: "3", "T1" when shared, and a dash for none. */
export const PositionBadge = memo(function PositionBadge({ position, isShared }) {
  const { colors } = useTheme();
  const medalColor = MEDAL_COLORS[position];
  return (
    <View style={[styles.badge, { backgroundColor: colors[medalColor ?? 'mutedSurface'] }]}>
      <Text variant="label" color={medalColor ? 'onMedal' : 'text'}>
        {position ? formatShortPosition(position, isShared) : '–'}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    minWidth: POSITION_BADGE_SIZE,
    minHeight: POSITION_BADGE_SIZE,
    paddingHorizontal: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
