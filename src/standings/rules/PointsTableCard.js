import { StyleSheet, View } from 'react-native';

import { formatPosition } from '@src/format/pull';
import { formatCount, joinPhrases } from '@src/format/text';
import { spacing } from '@src/theme/metrics';
import { Card } from '@src/ui/Card';
import { PositionBadge } from '@src/ui/PositionBadge';
import { Text } from '@src/ui/Text';

import { describeTableEnd } from './describeRules';

export function PointsTableCard({ season }) {
  const cells = season.pointsTable.map((points, index) => ({ position: index + 1, points }));
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.grid}>
        {cells.map(({ position, points }) => (
          <View
            key={position}
            accessible
            aria-label={joinPhrases(formatPosition(position), formatCount(points, 'point'))}
            style={styles.cell}
          >
            <PositionBadge position={position} />
            <Text variant="figure">{points}</Text>
          </View>
        ))}
      </View>
      <Text variant="secondary" color="secondaryText">
        {describeTableEnd(season)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { minWidth: '19.9%', alignItems: 'center', gap: spacing.xs },
});
