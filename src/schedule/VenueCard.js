import { StyleSheet, View } from 'react-native';

import { VenueMapCard } from '@src/events/VenueMapCard';
import { formatAddress } from '@src/events/eventText';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { Text } from '@src/ui/Text';

import { openDirections } from './directions';

/** The address and Directions show whether or not the map does. */
export function VenueCard({ event }) {
  return (
    <VenueMapCard lat={event.lat} lng={event.lng} title={event.venueName}>
      <View style={styles.footer}>
        <View style={styles.address}>
          <Text variant="bodyStrong">{event.venueName}</Text>
          <Text variant="secondary" color="secondaryText" selectable>
            {formatAddress(event)}
          </Text>
        </View>
        <Button
          title="Directions"
          icon="navigate"
          isCompact
          onPress={() => openDirections(event)}
          style={styles.button}
        />
      </View>
    </VenueMapCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  // The address takes the free width. The button fills a line only when it wraps to its own.
  address: { flexGrow: 100, flexBasis: 170 },
  button: { flexGrow: 1 },
});
