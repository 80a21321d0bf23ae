import { View } from 'react-native';

import { openEvent, openEventResults, openLive } from '@src/navigation/routes';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { POSITION_BADGE_SIZE } from '@src/ui/PositionBadge';
import { Text } from '@src/ui/Text';

import { describeBreakdown } from './describeBreakdown';
import { hasResult } from './describeHistoryItem';

function getEventLink(item) {
  const { eventId, classId } = item;
  if (item.stage === 'pulling') {
    return { title: 'Follow on Live', onPress: () => openLive({ eventId, classId }) };
  }
  if (hasResult(item) && item.outcome !== 'rainedOut') {
    return { title: 'See event results', onPress: () => openEventResults(eventId, classId) };
  }
  return { title: 'View event', onPress: () => openEvent(eventId) };
}

export function PointsBreakdown({ item, season }) {
  const styles = useStyles();
  const { lines, explanation } = describeBreakdown(item, season);
  return (
    <View style={styles.breakdown}>
      {lines.map(({ label, value, isTotal }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.line}>
          <Text color={isTotal ? 'text' : 'secondaryText'} style={styles.label}>
            {label}
          </Text>
          <Text variant="bodyStrong" align="right" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
      {Boolean(explanation) && (
        <Text variant="secondary" color="secondaryText">
          {explanation}
        </Text>
      )}
      <Button variant="link" isCompact style={styles.link} {...getEventLink(item)} />
    </View>
  );
}

// The lines start under the row's title, and their values end under its points.
const TITLE_OFFSET = spacing.md + POSITION_BADGE_SIZE + 10;
const POINTS_OFFSET = 40;

const useStyles = createThemedStyles((colors) => ({
  breakdown: {
    gap: 6,
    paddingTop: spacing.md,
    paddingLeft: TITLE_OFFSET,
    paddingRight: POINTS_OFFSET,
    backgroundColor: colors.mutedSurface,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  // A long label wraps beside its value, and a long value moves under its label.
  label: { maxWidth: '78%' },
  value: { flexGrow: 1, flexShrink: 1 },
  link: { alignSelf: 'flex-start', marginTop: -6, paddingHorizontal: 0 },
}));
