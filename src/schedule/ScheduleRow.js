import { memo } from 'react';
import { View } from 'react-native';

import { formatDate } from '@src/format/dateTime';
import { joinPhrases } from '@src/format/text';
import { openEvent, openEventResults } from '@src/navigation/routes';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { Card } from '@src/ui/Card';
import { Icon } from '@src/ui/Icon';
import { EVENT_STATUSES } from '@src/ui/StatusBadge';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

import { DateBlock } from './DateBlock';
import { NO_PRICES_TEXT, formatEventTimes, formatVenue } from './eventText';
import { formatDaysUntilEvent, isEventPast } from './eventTiming';

// The link lies over the row, because a screen reader cannot reach a control inside another one.
// The title leaves this width free, and the link's text stops growing before it needs more.
const RESULTS_LINK_WIDTH = 76;
const RESULTS_LINK_MAX_SCALE = 1.25;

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

function ResultsLink({ event }) {
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      label={`Results of ${event.name}`}
      onPress={() => openEventResults(event.id)}
      style={styles.resultsLink}
    >
      <Text variant="label" color="accent" maxFontSizeMultiplier={RESULTS_LINK_MAX_SCALE}>
        Results
      </Text>
      <Icon name="chevron-forward" size={14} color="accent" />
    </Touchable>
  );
}

/** `isNext` marks the season's next event, which carries a countdown. */
export const ScheduleRow = memo(function ScheduleRow({ event, isNext, nowMs }) {
  const styles = useStyles();
  const isPast = isEventPast(event, nowMs);
  const hasResults = event.status === 'final';
  const color = isPast ? 'secondaryText' : 'text';
  const badge = getBadge(event, isNext, nowMs);
  const notice = isPast ? '' : event.notice;
  const venue = formatVenue(event);
  const times = formatEventTimes(event);
  const admission = event.admissionSummary || NO_PRICES_TEXT;
  const date = formatDate(event.date, 'long');

  return (
    <Card style={[styles.card, isPast && styles.pastCard]}>
      {event.status === 'live' && <View style={[styles.stripe, styles.liveStripe]} />}
      {isNext && <View style={[styles.stripe, styles.nextStripe]} />}
      <Touchable
        label={joinPhrases(event.name, badge?.label, date, venue, times, admission, notice)}
        onPress={() => openEvent(event.id)}
        style={styles.row}
      >
        <DateBlock date={event.date} color={color} hasMonth />
        <View style={styles.body}>
          <View style={[styles.titleLine, hasResults && styles.titleLineBesideLink]}>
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
      {hasResults && <ResultsLink event={event} />}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: spacing.md },
  pastCard: { backgroundColor: colors.mutedSurface },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  liveStripe: { backgroundColor: colors.live },
  nextStripe: { backgroundColor: colors.info },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, padding: spacing.md },
  body: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 6 },
  titleLineBesideLink: { paddingRight: RESULTS_LINK_WIDTH },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  venue: { marginBottom: spacing.xs },
  detailLine: { flexDirection: 'row', alignItems: 'flex-start', gap: 5 },
  detailText: { flex: 1 },
  resultsLink: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 10,
  },
}));
