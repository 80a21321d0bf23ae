import { memo } from 'react';
import { View } from 'react-native';

import { NO_PRICES_TEXT, formatEventTimes, formatVenue } from '@src/events/eventText';
import { formatDaysUntilEvent, isEventPast } from '@src/events/eventTiming';
import { formatDate } from '@src/format/dateTime';
import { joinPhrases } from '@src/format/text';
import { openEvent } from '@src/navigation/routes';
import { createThemedStyles, useTheme } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { Card } from '@src/ui/Card';
import { DateBlock } from '@src/ui/DateBlock';
import { Icon } from '@src/ui/Icon';
import { EVENT_STATUSES } from '@src/ui/StatusBadge';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';
import { useIsTextLarge } from '@src/ui/useIsTextLarge';

import { RESULTS_LINK_WIDTH, ResultsLink } from './ResultsLink';

function getBadge(event, isNext, nowMs) {
  if (event.status === 'live' || event.status === 'cancelled') return EVENT_STATUSES[event.status];
  return isNext ? { label: formatDaysUntilEvent(event, nowMs), tone: 'info' } : null;
}

function DetailLine({ icon, text, color }) {
  const styles = useStyles();
  return (
    <View style={styles.detailLine}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="secondaryStrong" color={color} style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

/** `isNext` marks the season's next event, which carries a countdown. */
export const ScheduleRow = memo(function ScheduleRow({ event, isNext, hasResults, nowMs }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isTextLarge = useIsTextLarge();
  const isPast = isEventPast(event, nowMs);
  const color = isPast ? 'secondaryText' : 'text';
  const badge = getBadge(event, isNext, nowMs);
  const hasCornerLink = hasResults && !badge && !isTextLarge;
  const notice = isPast ? '' : event.notice;
  const venue = formatVenue(event);
  const times = formatEventTimes(event);
  const admission = event.admissionSummary || NO_PRICES_TEXT;
  const date = formatDate(event.date, 'long');

  return (
    <Card style={[styles.card, isPast && (isDark ? styles.darkPastCard : styles.pastCard)]}>
      {event.status === 'live' && <View style={[styles.stripe, styles.liveStripe]} />}
      {isNext && <View style={[styles.stripe, styles.nextStripe]} />}
      <Touchable
        label={joinPhrases(event.name, badge?.label, date, venue, times, admission, notice)}
        onPress={() => openEvent(event.id)}
        style={styles.row}
      >
        <DateBlock date={event.date} color={color} hasMonth />
        <View style={styles.body}>
          <View
            style={[
              styles.titleLine,
              isTextLarge && styles.stackedTitleLine,
              hasCornerLink && styles.titleLineBesideLink,
            ]}
          >
            <Text variant="name" color={color} style={styles.title}>
              {event.name}
            </Text>
            {badge && <Badge {...badge} />}
          </View>
          <Text variant="secondary" color="secondaryText" style={styles.venue}>
            {venue}
          </Text>
          <DetailLine icon="time-outline" text={times} color={color} />
          <DetailLine
            icon="ticket-outline"
            text={admission}
            color={event.admissionSummary ? color : 'secondaryText'}
          />
          {notice !== '' && <DetailLine icon="megaphone-outline" text={notice} color="warning" />}
        </View>
      </Touchable>
      {hasResults && <ResultsLink event={event} isInCorner={hasCornerLink} />}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: spacing.md },
  pastCard: { backgroundColor: colors.mutedSurface },
  // The dark theme's muted surface is lighter than a card, and would make past events stand out.
  darkPastCard: { backgroundColor: colors.background },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  liveStripe: { backgroundColor: colors.live },
  nextStripe: { backgroundColor: colors.info },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    paddingRight: 10,
  },
  body: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  stackedTitleLine: { flexDirection: 'column' },
  titleLineBesideLink: { paddingRight: RESULTS_LINK_WIDTH },
  title: { flexShrink: 1 },
  venue: { marginBottom: spacing.xs },
  detailLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  detailText: { flex: 1 },
}));
