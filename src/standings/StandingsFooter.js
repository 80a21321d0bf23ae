import { StyleSheet, View } from 'react-native';

import { formatDate } from '@src/format/dateTime';
import { spacing } from '@src/theme/metrics';
import { Text } from '@src/ui/Text';

import { PointsRulesLink } from './rules/PointsRulesLink';

export function StandingsFooter({ standings, season }) {
  const lastEvent = standings.events.at(-1);
  const hasMovement = standings.rows.some((row) => row.movement);
  return (
    <View style={styles.footer}>
      <Text variant="secondary" color="secondaryText" style={styles.note}>
        Points through {lastEvent.name}, {formatDate(lastEvent.date, 'monthDay')}.
        {hasMovement && ' Arrows show places gained or lost at that event.'}
      </Text>
      <PointsRulesLink season={season} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingTop: spacing.md },
  note: { paddingHorizontal: spacing.xs },
});
