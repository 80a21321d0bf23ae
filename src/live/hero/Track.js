import { memo } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { createThemedStyles, useTheme } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';
import { Text } from '@src/ui/Text';

import { getTrackPercent, listTicks } from '../trackScale';

const LANE_HEIGHT = 18;
const MARKER_SIZE = 11;
const FLAG_WIDTH = 15;
const FLAG_HEIGHT = 24;
const LABEL_WIDTH = 64;

const Marker = memo(function Marker({ percent }) {
  const styles = useStyles();
  return <View testID="track-marker" style={[styles.marker, { left: `${percent}%` }]} />;
});

const Flag = memo(function Flag({ percent }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View testID="track-flag" style={[styles.marker, styles.flagMarker, { left: `${percent}%` }]}>
      <Svg width={FLAG_WIDTH} height={FLAG_HEIGHT} style={styles.flag}>
        <Path d="M0 0H2L15 5L2 10V24H0Z" fill={colors.first} />
      </Svg>
    </View>
  );
});

const Ticks = memo(function Ticks({ lengthFt }) {
  const styles = useStyles();
  return listTicks(lengthFt).map(({ distanceFt, percent }) => (
    <View key={distanceFt} style={[styles.tick, { left: `${percent}%` }]}>
      <Text
        variant="caption"
        color="onHeroSecondary"
        align="center"
        allowFontScaling={false}
        style={styles.tickLabel}
      >
        {distanceFt}
      </Text>
    </View>
  ));
});

/** A drawing of the track, with a marker for each of `pulls` and a flag at `flaggedPull`. */
export function Track({ pulls, flaggedPull, lengthFt }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={styles.lane}>
        <View style={styles.scale}>
          <Ticks lengthFt={lengthFt} />
          {pulls
            .filter((pull) => !pull.disqualified)
            .map((pull) => (
              <Marker key={pull.entry.id} percent={getTrackPercent(pull, lengthFt)} />
            ))}
          {flaggedPull && <Flag percent={getTrackPercent(flaggedPull, lengthFt)} />}
        </View>
      </View>
      <Text variant="caption" color="onHeroSecondary" allowFontScaling={false}>
        0 ft
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { gap: spacing.xs, marginTop: spacing.lg },
  lane: { height: LANE_HEIGHT, borderRadius: 5, backgroundColor: colors.heroOverlay },
  // A full pull's flag stays inside the card.
  scale: { flex: 1, marginRight: spacing.md },
  tick: {
    position: 'absolute',
    width: 1,
    height: LANE_HEIGHT,
    backgroundColor: colors.heroOverlay,
  },
  tickLabel: {
    position: 'absolute',
    top: LANE_HEIGHT + spacing.xs,
    left: -LABEL_WIDTH / 2,
    width: LABEL_WIDTH,
  },
  marker: {
    position: 'absolute',
    top: (LANE_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.round,
    // The outline separates markers that overlap.
    borderWidth: 1,
    borderColor: colors.heroEnd,
    backgroundColor: colors.onHero,
  },
  flagMarker: { backgroundColor: colors.first },
  flag: { position: 'absolute', bottom: MARKER_SIZE / 2, left: MARKER_SIZE / 2 - 2 },
}));
