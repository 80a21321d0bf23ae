import { StyleSheet, View } from 'react-native';

import { formatVenue } from '@src/events/eventText';
import { formatDate, formatEventTime } from '@src/format/dateTime';
import { joinDetails } from '@src/format/text';
import { openEvent } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { HeroCard } from '@src/ui/HeroCard';
import { Text } from '@src/ui/Text';

import { Countdown } from './Countdown';

export function NextEventCard({ event }) {
  const startTime = formatEventTime(event, event.startTime);
  return (
    <HeroCard style={styles.card}>
      <View>
        <Text variant="overline" color="onHeroAccent">
          Next pull
        </Text>
        <Text role="heading" variant="title" color="onHero" style={styles.name}>
          {event.name}
        </Text>
        <Text color="onHeroSecondary">
          {joinDetails(formatDate(event.date, 'short'), `Starts ${startTime}`)}
        </Text>
        <Text color="onHeroSecondary">{formatVenue(event)}</Text>
      </View>
      <Countdown event={event} />
      <Button title="View event" variant="heroPrimary" onPress={() => openEvent(event.id)} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  name: { marginVertical: spacing.xs },
});
