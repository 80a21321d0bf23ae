import { StyleSheet } from 'react-native';

import { joinDetails, joinPhrases } from '@src/format/text';
import { spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { ListRow } from '@src/ui/ListRow';
import { Text } from '@src/ui/Text';

import { openRecord } from '../routes';

export function SeasonRow({ record: season }) {
  const subtitle = joinDetails(
    `Points by ${season.pointsBasis}`,
    season.countedEventLimit && `Best ${season.countedEventLimit}`,
  );
  return (
    <ListRow
      leading={<Text variant="figure">{season.year}</Text>}
      title={season.name}
      subtitle={subtitle}
      label={joinPhrases(season.name, season.year, season.isCurrent && 'current season')}
      footer={season.isCurrent && <Badge label="Current" tone="success" style={styles.badge} />}
      hasChevron
      onPress={() => openRecord('seasons', season.id)}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
