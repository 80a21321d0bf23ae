import { StyleSheet } from 'react-native';

import { formatCount, joinDetails, joinPhrases } from '@src/format/text';
import { openCompetitor } from '@src/navigation/routes';
import { describeRow } from '@src/standings/describeStandings';
import { spacing } from '@src/theme/metrics';
import { Card } from '@src/ui/Card';
import { Figure } from '@src/ui/Figure';
import { ListRow } from '@src/ui/ListRow';
import { PositionBadge } from '@src/ui/PositionBadge';

const SUBTITLE = 'Points go to the vehicle. See its owner for the full season.';

/** The standing of another owner's vehicle that the competitor drove, in a season by vehicle. */
export function GuestDriveCard({ summary: { pullClass, row }, season }) {
  const title = joinDetails(pullClass.name, row.title);
  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={SUBTITLE}
        label={joinPhrases(
          title,
          describeRow(row).rank,
          formatCount(row.points, 'point'),
          SUBTITLE,
        )}
        leading={<PositionBadge position={row.rank} isShared={row.isShared} />}
        trailing={<Figure value={row.points} note="pts" />}
        hasChevron
        onPress={() => openCompetitor(row.competitorId, season.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
});
