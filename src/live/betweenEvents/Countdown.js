import { useIsFocused } from 'expo-router';
import { Duration } from 'luxon';
import { View } from 'react-native';

import { useConnectionProbe } from '@src/data/connection/useConnectionProbe';
import { getEventStartMs } from '@src/events/eventTiming';
import { formatCount, joinPhrases } from '@src/format/text';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';
import { Text } from '@src/ui/Text';
import { useNow } from '@src/ui/useNow';

const SECOND_MS = 1000;
const UNIT_LABELS = { days: 'Days', hours: 'Hours', minutes: 'Min', seconds: 'Sec' };
// Four tiles share a 320-point screen.
const MAX_LABEL_SCALE = 1.2;

function Tile({ value, label }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Text variant="figureLarge" color="onHero" allowFontScaling={false}>
        {String(value).padStart(2, '0')}
      </Text>
      <Text variant="overline" color="onHeroSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
    </View>
  );
}

/** The viewer waits here for the event to go live, which a silent connection would hide. */
function StartingSoon() {
  const styles = useStyles();
  useConnectionProbe(useIsFocused());
  return (
    <View style={styles.message}>
      <Text variant="heading" color="onHero" align="center">
        Starting soon
      </Text>
      <Text variant="secondary" color="onHeroSecondary" align="center">
        Results appear here with the first hook.
      </Text>
    </View>
  );
}

/** The time until `event` starts. Pulls often start late, so past that time it says "soon". */
export function Countdown({ event }) {
  const styles = useStyles();
  const secondCount = Math.ceil((getEventStartMs(event) - useNow(SECOND_MS)) / SECOND_MS);

  if (secondCount <= 0) return <StartingSoon />;

  const units = Object.keys(UNIT_LABELS);
  const remaining = Duration.fromObject({ seconds: secondCount }).shiftTo(...units);
  const spokenTime = joinPhrases(
    formatCount(remaining.days, 'day'),
    formatCount(remaining.hours, 'hour'),
    formatCount(remaining.minutes, 'minute'),
  );
  return (
    <View accessible role="timer" aria-label={`Starts in ${spokenTime}`} style={styles.tiles}>
      {units.map((unit) => (
        <Tile key={unit} value={remaining[unit]} label={UNIT_LABELS[unit]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => {
  const surface = { borderRadius: radii.button, backgroundColor: colors.heroOverlay };
  return {
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tile: {
      ...surface,
      flex: 1,
      alignItems: 'center',
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
    },
    message: { ...surface, padding: spacing.md },
  };
});
