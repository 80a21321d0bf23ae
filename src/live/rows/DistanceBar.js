import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { radii } from '@src/theme/metrics';

/**
 * A pull's share of the track, along the bottom of its row. It is positioned against the row and
 * not against the text, so that every row's bar has the same width and scale.
 */
export const DistanceBar = memo(function DistanceBar({ percent, isLeader, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, style]}>
      <View
        testID="distance-bar"
        style={[styles.bar, isLeader && styles.leaderBar, { width: `${percent}%` }]}
      />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  track: { position: 'absolute', bottom: 5, pointerEvents: 'none' },
  bar: { height: 3, borderRadius: radii.round, backgroundColor: colors.strongBorder, opacity: 0.5 },
  leaderBar: { backgroundColor: colors.first, opacity: 1 },
}));
