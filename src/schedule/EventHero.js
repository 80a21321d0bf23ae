import { StyleSheet, View } from 'react-native';

import { formatCountdown } from '@src/events/eventText';
import {
  formatDate,
  formatTime,
  getEventDateTime,
  getZoneAbbreviation,
} from '@src/format/dateTime';
import { joinDetails } from '@src/format/text';
import { openEventResults, openLive } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { Button } from '@src/ui/Button';
import { HeroCard } from '@src/ui/HeroCard';
import { Stat } from '@src/ui/Stat';
import { EventStatusBadge } from '@src/ui/StatusBadge';
import { Text } from '@src/ui/Text';
import { useNow } from '@src/ui/useNow';

const CLOCK_INTERVAL_MS = 15000;

function TimeStat({ event, time, label }) {
  const zone = getZoneAbbreviation(getEventDateTime(event, time));
  return (
    <Stat value={formatTime(time)} label={joinDetails(label, zone)} isOnHero style={styles.stat} />
  );
}

function CountdownBadge({ event }) {
  const countdown = formatCountdown(event, useNow(CLOCK_INTERVAL_MS));
  if (!countdown) return null;
  return <Badge tone="hero" icon="time-outline" label={countdown} style={styles.countdown} />;
}

/** `hasResults` offers Event results: for a final event, and for one that has a finished class. */
export function EventHero({ event, hasResults }) {
  const isLive = event.status === 'live';
  return (
    <HeroCard style={styles.card}>
      <View style={styles.topLine}>
        <Text variant="overline" color="onHeroAccent" style={styles.date}>
          {formatDate(event.date, 'long')}
        </Text>
        <EventStatusBadge status={event.status} />
      </View>
      <Text role="heading" variant="title" color="onHero">
        {event.name}
      </Text>
      <View style={styles.columns}>
        <TimeStat event={event} time={event.gatesOpen} label="Gates open" />
        <TimeStat event={event} time={event.startTime} label="Start" />
      </View>
      <CountdownBadge event={event} />
      {(isLive || hasResults) && (
        <View style={[styles.columns, styles.actions]}>
          {isLive && (
            <Button
              title="Follow live"
              icon="radio"
              variant="heroPrimary"
              isCompact
              onPress={() => openLive({ eventId: event.id })}
              style={styles.action}
            />
          )}
          {hasResults && (
            <Button
              title={isLive ? 'Results so far' : 'See results'}
              icon="podium"
              variant={isLive ? 'heroSecondary' : 'heroPrimary'}
              isCompact
              onPress={() => openEventResults(event.id)}
              style={styles.action}
            />
          )}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  date: { flexShrink: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stat: { flexGrow: 1 },
  countdown: { alignSelf: 'flex-start', marginTop: 6 },
  actions: { marginTop: spacing.sm },
  action: { flexGrow: 1 },
});
