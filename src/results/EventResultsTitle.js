import { StyleSheet } from 'react-native';

import { formatCity } from '@src/events/eventText';
import { formatDate } from '@src/format/dateTime';
import { joinDetails, joinPhrases } from '@src/format/text';
import { openEvent } from '@src/navigation/routes';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

export function EventResultsTitle({ event }) {
  const subtitle = joinDetails(formatDate(event.date, 'medium'), formatCity(event));
  return (
    <Touchable
      role="link"
      label={joinPhrases(event.name, subtitle, 'event details')}
      onPress={() => openEvent(event.id)}
      style={styles.title}
    >
      <Text variant="heading" numberOfLines={2}>
        {event.name}
      </Text>
      <Text variant="secondary" color="secondaryText" numberOfLines={2}>
        {subtitle}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: SCREEN_PADDING, marginBottom: spacing.md },
});
