import { View } from 'react-native';

import { formatCity } from '@src/events/eventText';
import { formatDate } from '@src/format/dateTime';
import { joinDetails } from '@src/format/text';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { HeroCard, HeroTitle } from '@src/ui/HeroCard';
import { Text } from '@src/ui/Text';

import { openEntries, openRecord } from '../routes';

/** As tall as the card, so that the rows under it do not move when it loads. */
export function NextEventPlaceholder() {
  const styles = useStyles();
  return <View accessible role="progressbar" aria-label="Loading" style={styles.placeholder} />;
}

export function NextEventCard({ event }) {
  const styles = useStyles();
  return (
    <HeroCard style={styles.hero}>
      <HeroTitle
        overline={event.status === 'live' ? 'Live now' : 'Next event'}
        title={event.name}
        variant="heading"
      />
      <Text color="onHeroSecondary">
        {joinDetails(formatDate(event.date, 'short'), formatCity(event))}
      </Text>
      <View style={styles.actions}>
        <Button
          title="Entries"
          icon="list"
          variant="heroPrimary"
          isCompact
          onPress={() => openEntries(event.id)}
          style={styles.action}
        />
        <Button
          title="Edit event"
          icon="create-outline"
          variant="heroSecondary"
          isCompact
          onPress={() => openRecord('events', event.id)}
          style={styles.action}
        />
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeholder: { height: 167, borderRadius: radii.card, backgroundColor: colors.border },
  hero: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
}));
